import type { PinKind } from '../domain/themes';

/** The one list of colours. Tailwind and the map style both read it. */
export const palette = {
  parchment: '#F0E6D2',
  panel: '#E2D1B2',
  sand: '#D9C6A5',
  paper: '#FFFFFF',
  vellum: '#FBF9F5',
  field: '#F7F5F2',
  hairline: '#E8DFD0',
  olive: '#656E55',
  moss: '#4A5D23',
  /** Headings and links on parchment and cards. */
  umber: '#8B5E3C',
  /** The brown for text on sand and panels, where umber falls short of AA contrast. */
  bark: '#5E3D24',
  ink: '#2F2F2F',
  muted: '#6B5D4F',
  /** Accent, never for text. */
  gold: '#A68B5B',
  /** Accent, never for text. */
  sage: '#B7C9A6',
  /** The user's own position, in the blue that every map uses for it. */
  here: '#1A6FD4',
  alert: '#9E2B25',
  blush: '#F8E4DF',
  scrim: 'rgba(47, 37, 26, 0.45)',
} as const;

export const pinColors: Record<PinKind, string> = {
  curated: palette.ink,
  runeStone: '#9E2B25',
  fort: '#5B4470',
  rockArt: '#B5651D',
  graveField: palette.moss,
  settlement: '#2F6470',
  grave: palette.moss,
  other: '#7D7061',
};
