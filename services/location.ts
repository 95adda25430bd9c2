import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { Fix, LocationPermission } from '@/domain/fix';

export async function readLocationPermission(): Promise<LocationPermission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

/** Shows the system's prompt, or its settings once it no longer prompts. */
export async function askLocationPermission(): Promise<LocationPermission> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted && !canAskAgain) await Linking.openSettings();
  return (await Location.requestForegroundPermissionsAsync()).status;
}

/** Reports positions until the returned function is called. */
export function watchFixes(onFix: (fix: Fix) => void): () => void {
  const watching = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.Highest, timeInterval: 2000, distanceInterval: 0 },
    ({ coords, timestamp }) =>
      onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? Infinity, at: timestamp }),
    // With location services switched off there are simply no fixes, which the screens explain.
  ).catch(() => undefined);
  return () => void watching.then((subscription) => subscription?.remove());
}
