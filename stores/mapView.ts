import { z } from 'zod';
import { lonLatSchema } from '@/domain/geo';
import { createPersistedStore } from './persisted';

const viewSchema = z.object({ center: lonLatSchema, zoom: z.number().min(0).max(22) });
export type MapViewpoint = z.infer<typeof viewSchema>;

/** Where the map was left. */
export const useMapView = createPersistedStore({
  name: 'mapView',
  schema: z.object({ view: viewSchema.optional() }),
  initial: {},
});
