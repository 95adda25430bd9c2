import { filterParams, type PlaceFilter } from '@/domain/filter';
import type { Point } from '@/domain/geo';
import { searchReplySchema } from '@/domain/replies';
import { http } from '@/lib/api';

const matchesSchema = searchReplySchema.pick({ places: true, towns: true });

export interface SearchQuery {
  text: string;
  filter: PlaceFilter;
  near?: Point;
}

export async function fetchMatches({ text, filter, near }: SearchQuery, signal?: AbortSignal) {
  const params = { q: text, near: near && `${near.lat},${near.lon}`, ...filterParams(filter) };
  const { data } = await http.get('/search', { params, signal });
  return matchesSchema.parse(data);
}
