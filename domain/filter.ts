import { z } from 'zod';
import { PERIODS, type Period } from './periods';
import { THEMES, type Theme } from './themes';

export const VISIBILITIES = ['visible', 'unknown', 'hidden', 'gone'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const placeFilterSchema = z.object({
  periods: z.array(z.enum(PERIODS)),
  themes: z.array(z.enum(THEMES)),
  /** Remain type codes. */
  types: z.array(z.string()),
  visibility: z.array(z.enum(VISIBILITIES)),
});
export type PlaceFilter = z.infer<typeof placeFilterSchema>;

export const DEFAULT_FILTER: PlaceFilter = {
  periods: [],
  themes: [],
  types: [],
  visibility: ['visible', 'unknown', 'hidden'],
};

/** All that a filter looks at in a place. */
export interface FilterTraits {
  periods: readonly Period[];
  themes: readonly Theme[];
  remainTypeCode?: string;
  visibility: Visibility;
}

const anyOf = <T>(chosen: readonly T[], held: readonly T[]) =>
  chosen.length === 0 || chosen.some((value) => held.includes(value));

/** Any of the chosen periods, and any of the chosen themes, types and visibilities. */
export function matchesFilter(place: FilterTraits, filter: PlaceFilter): boolean {
  return (
    filter.visibility.includes(place.visibility) &&
    anyOf(filter.periods, place.periods) &&
    anyOf(filter.themes, place.themes) &&
    anyOf<string | undefined>(filter.types, [place.remainTypeCode])
  );
}

const listed = (values: readonly string[]) => [...values].sort().join(',');

/** The filter as query parameters. Equal filters give equal parameters, so caches are shared. */
export function filterParams(filter: PlaceFilter): Partial<Record<keyof PlaceFilter, string>> {
  const keys = Object.keys(DEFAULT_FILTER) as (keyof PlaceFilter)[];
  const changed = keys.filter((key) => listed(filter[key]) !== listed(DEFAULT_FILTER[key]));
  return Object.fromEntries(changed.map((key) => [key, listed(filter[key])]));
}
