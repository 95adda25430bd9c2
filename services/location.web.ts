import type { Fix, LocationPermission } from '@/domain/fix';

const STILL_REFRESH_MS = 20_000;

export async function readLocationPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export function askLocationPermission(): Promise<LocationPermission> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { timeout: 10_000, maximumAge: Infinity },
    );
  });
}

export function watchFixes(onFix: (fix: Fix) => void): () => void {
  const report = ({ coords, timestamp }: GeolocationPosition) =>
    onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, at: timestamp });
  const start = () => navigator.geolocation.watchPosition(report, undefined, { enableHighAccuracy: true });

  // Browsers report only movement, so a new watch keeps the fix fresh for someone standing still.
  let watch = start();
  const timer = setInterval(() => {
    navigator.geolocation.clearWatch(watch);
    watch = start();
  }, STILL_REFRESH_MS);
  return () => {
    navigator.geolocation.clearWatch(watch);
    clearInterval(timer);
  };
}
