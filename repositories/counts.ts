import { filterParams, type PlaceFilter } from '@/domain/filter';
import { filterCountsSchema } from '@/domain/replies';
import { http } from '@/lib/api';

export async function fetchFilterCounts(filter: PlaceFilter, signal?: AbortSignal) {
  const { data } = await http.get('/places/counts', { params: filterParams(filter), signal });
  return filterCountsSchema.parse(data);
}
