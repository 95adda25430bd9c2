import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { filterParams, type PlaceFilter } from '@/domain/filter';
import { fetchFilterCounts } from '@/repositories/counts';

export function useFilterCounts(filter: PlaceFilter) {
  return useQuery({
    queryKey: ['places', 'counts', filterParams(filter)],
    queryFn: ({ signal }) => fetchFilterCounts(filter, signal),
    placeholderData: keepPreviousData,
  });
}
