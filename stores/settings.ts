import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { DEFAULT_FILTER, placeFilterSchema } from '@/domain/filter';
import { pointSchema } from '@/domain/geo';
import { LANGUAGES } from '@/domain/language';
import { createPersistedStore } from './persisted';

export const useSettings = createPersistedStore({
  name: 'settings',
  schema: z.object({
    language: z.enum(LANGUAGES),
    filter: placeFilterSchema,
    /** The town that distances are measured from when there is no position. */
    manualOrigin: pointSchema.extend({ label: z.string() }).optional(),
  }),
  initial: { language: getLocales()[0]?.languageCode === 'sv' ? 'sv' : 'en', filter: DEFAULT_FILTER },
});
