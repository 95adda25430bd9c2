import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Fix, LocationPermission } from '@/domain/fix';
import { askLocationPermission, readLocationPermission, watchFixes } from '@/services/location';

/** `permission` is undefined until the system has been asked. */
export const useLocationState = create<{ permission?: LocationPermission; fix?: Fix }>(() => ({}));

let watchers = 0;
let stopWatching: (() => void) | undefined;

/** The GPS runs only while a screen in view wants it. */
function matchGpsToDemand() {
  const { permission } = useLocationState.getState();
  const wanted = watchers > 0 && permission === 'granted' && AppState.currentState !== 'background';
  if (wanted) {
    stopWatching ??= watchFixes((fix) => useLocationState.setState({ fix }));
  } else {
    stopWatching?.();
    stopWatching = undefined;
  }
}

async function adopt(answer: Promise<LocationPermission>) {
  const permission = await answer.catch(() => 'denied' as const);
  useLocationState.setState(permission === 'granted' ? { permission } : { permission, fix: undefined });
  matchGpsToDemand();
  return permission;
}

export const requestLocation = () => adopt(askLocationPermission());

/** Keeps positions coming until the returned function is called. Never prompts. */
export function followLocation(): () => void {
  watchers += 1;
  const recheck = () => void adopt(readLocationPermission());
  const appState = AppState.addEventListener('change', recheck);
  recheck();
  return () => {
    watchers -= 1;
    appState.remove();
    // A pause lets the next screen take over without restarting the GPS.
    setTimeout(matchGpsToDemand, 1000);
  };
}
