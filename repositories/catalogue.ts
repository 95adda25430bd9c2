import { filterParams, type PlaceFilter } from '@/domain/filter';
import { healthSchema } from '@/domain/replies';
import { http } from '@/lib/api';
import { SERVER_ADDRESS } from '@/services/serverAddress';

export async function fetchHealth(signal?: AbortSignal) {
  const { data } = await http.get('/health', { signal });
  return healthSchema.parse(data);
}

/** The version makes the map ask again after an import. */
export const placeTilesUrl = (version: string, filter: PlaceFilter) =>
  `${SERVER_ADDRESS}/tiles/places/{z}/{x}/{y}.mvt?${new URLSearchParams({ v: version, ...filterParams(filter) })}`;
