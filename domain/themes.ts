export const THEMES = [
  'buildings',
  'memorials',
  'events',
  'runeStones',
  'graves',
  'rockArt',
  'settlements',
  'forts',
] as const;
export type Theme = (typeof THEMES)[number];

/** The five classes that the map is built around. */
export const CORE_THEMES = ['runeStones', 'graves', 'rockArt', 'settlements', 'forts'] as const satisfies Theme[];

/** How a place is drawn on the map and in lists. */
export const PIN_KINDS = [
  'curated',
  'runeStone',
  'fort',
  'rockArt',
  'graveField',
  'settlement',
  'grave',
  'other',
] as const;
export type PinKind = (typeof PIN_KINDS)[number];
