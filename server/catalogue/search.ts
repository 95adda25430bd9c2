import type { PlaceFilter } from '@/domain/filter';
import { distanceM, type Point } from '@/domain/geo';
import type { PlaceSummary } from '@/domain/place';
import { REMAIN_TYPES } from '@/domain/remains/types';
import type { FilterSuggestion, SearchReply } from '@/domain/replies';
import { placeOfHit, shortlist, type Hit } from './listing';
import { classesMatching } from './pointIndex';
import type { Snapshot } from './snapshot';
import { findTowns, type TownEntry } from './towns';
import { beginsWords, searchWords } from './words';

const MAX_PLACES = 30;
const MAX_FILTERS = 3;

export interface SearchQuery extends PlaceFilter {
  q: string;
  near?: Point;
}

const TYPE_ENTRIES = REMAIN_TYPES.map(({ code, sv, en }) => ({
  words: searchWords(`${sv} ${en}`),
  filter: { title: sv, en: { title: en }, themes: [], types: [code] } satisfies FilterSuggestion,
}));

function findPlaces(snapshot: Snapshot, typed: string[], query: SearchQuery): PlaceSummary[] {
  const { index } = snapshot;
  const { near } = query;
  const matching = classesMatching(index, query);
  const found = new Map<number, Hit>();
  for (const positions of snapshot.textMatches(typed)) {
    const hits = shortlist(MAX_PLACES - found.size);
    for (const position of positions) {
      if (!matching[index.classId[position]] || found.has(position)) continue;
      const point = { lat: index.lat[position], lon: index.lon[position] };
      hits.offer({ position, distance: near ? distanceM(near, point) : 0 });
    }
    for (const hit of hits.first()) found.set(hit.position, hit);
    if (found.size === MAX_PLACES) break;
  }
  return [...found.values()].map((hit) => placeOfHit(snapshot, hit, near));
}

export function searchCatalogue(snapshot: Snapshot, mapTowns: TownEntry[], query: SearchQuery): SearchReply {
  const typed = searchWords(query.q);
  if (typed.length === 0) return { places: [], towns: [], filters: [] };
  return {
    places: findPlaces(snapshot, typed, query),
    towns: findTowns([...mapTowns, ...snapshot.areas], typed, query.near),
    filters: TYPE_ENTRIES.filter(({ words }) => beginsWords(typed, words))
      .slice(0, MAX_FILTERS)
      .map(({ filter }) => filter),
  };
}
