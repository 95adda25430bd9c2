export const LANGUAGES = ['sv', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/**
 * Texts travel in both languages, so one cached reply serves either. An entity's own
 * fields are Swedish, and its `en` holds the English of those that have one.
 */
export function inLanguage<T extends { en?: object }>(entity: T, language: Language): T {
  if (language === 'sv' || !entity.en) return entity;
  const translated = Object.entries(entity.en).filter(([, text]) => text);
  return { ...entity, ...Object.fromEntries(translated) };
}
