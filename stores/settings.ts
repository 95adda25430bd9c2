import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { LANGUAGES } from '@/domain/language';
import { createPersistedStore } from './persisted';

export const useSettings = createPersistedStore({
  name: 'settings',
  schema: z.object({
    language: z.enum(LANGUAGES),
  }),
  initial: { language: getLocales()[0]?.languageCode === 'sv' ? 'sv' : 'en' },
});
