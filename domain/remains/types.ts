import type { Period } from '../periods';
import { CORE_THEMES, type PinKind, type Theme } from '../themes';
import { TYPE_TABLE } from './typeTable';

export interface RemainType {
  code: string;
  /** The register's own name, lamningstyp. */
  sv: string;
  en: string;
  themes: Theme[];
  /** Typical for the type, never a fact about one site. Empty when the type does not tell. */
  periods: Period[];
  pin: PinKind;
}

const THEME_PINS = {
  runeStones: 'runeStone',
  graves: 'grave',
  rockArt: 'rockArt',
  settlements: 'settlement',
  forts: 'fort',
} as const satisfies Record<(typeof CORE_THEMES)[number], PinKind>;

function pinOf(themes: Theme[]): PinKind {
  const core = CORE_THEMES.find((theme) => themes.includes(theme));
  return core ? THEME_PINS[core] : 'other';
}

export const REMAIN_TYPES: readonly RemainType[] = TYPE_TABLE.map(([code, sv, en, themes = [], periods = [], pin]) => ({
  code,
  sv,
  en,
  themes,
  periods,
  pin: pin ?? pinOf(themes),
}));

const BY_NAME = new Map(REMAIN_TYPES.map((type) => [type.sv, type]));
const BY_CODE = new Map(REMAIN_TYPES.map((type) => [type.code, type]));

/** The code of a type that is new to us carries its name, escaped to be safe in a comma-joined filter. */
const UNLISTED = 'unlisted:';

function unlistedType(name: string): RemainType {
  return { code: UNLISTED + name.replaceAll(',', '%2C'), sv: name, en: name, themes: [], periods: [], pin: 'other' };
}

/** A type that is new to us is kept under its own name. */
export function remainTypeByName(name: string): RemainType {
  return BY_NAME.get(name) ?? unlistedType(name);
}

export function remainTypeByCode(code: string): RemainType | undefined {
  if (!code.startsWith(UNLISTED)) return BY_CODE.get(code);
  return unlistedType(code.slice(UNLISTED.length).replaceAll('%2C', ','));
}
