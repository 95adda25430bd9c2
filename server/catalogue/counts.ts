import { matchesFilter, type PlaceFilter } from '@/domain/filter';
import { PERIODS } from '@/domain/periods';
import type { FilterCounts } from '@/domain/replies';
import { THEMES } from '@/domain/themes';
import type { PointIndex } from './pointIndex';

const countEach = <K extends string>(keys: readonly K[], count: (key: K) => number) =>
  Object.fromEntries(keys.map((key) => [key, count(key)])) as Record<K, number>;

export function countPlaces(index: PointIndex, filter: PlaceFilter): FilterCounts {
  const sizes = new Uint32Array(index.classes.length);
  for (const classId of index.classId) sizes[classId]++;
  const classes = index.classes.map((traits, id) => ({ traits, size: sizes[id] }));
  const undated = classes.filter(({ traits }) => traits.periods.length === 0);

  function count(change: Partial<PlaceFilter>, among = classes): number {
    const changed = { ...filter, ...change };
    return among.reduce((sum, { traits, size }) => sum + (matchesFilter(traits, changed) ? size : 0), 0);
  }

  return {
    total: count({}),
    periods: countEach(PERIODS, (period) => count({ periods: [period] })),
    themes: countEach(THEMES, (theme) => count({ themes: [theme] })),
    undatedHidden: filter.periods.length > 0 ? count({ periods: [] }, undated) : 0,
  };
}
