import type { Point } from './geo';

/** A position from the phone's GPS. */
export interface Fix extends Point {
  accuracyM: number;
  /** When it was taken, in milliseconds since 1970. */
  at: number;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';
