import { create } from 'zustand';
import type { MapViewpoint } from './mapView';

/** Another screen sets this to send the map somewhere. */
export const useMapRequest = create<Partial<MapViewpoint>>(() => ({}));
