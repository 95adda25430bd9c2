import { useFocusEffect } from 'expo-router';
import { followLocation, requestLocation, useLocationState } from '@/stores/location';

/** The live position while the screen is in view. Only `request` ever prompts. */
export function useLocation() {
  useFocusEffect(followLocation);
  return { ...useLocationState(), request: requestLocation };
}
