import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchPlace, fetchPlacePage, type PlaceListQuery } from '@/repositories/places';

export function usePlace(id: string | undefined) {
  return useQuery({
    queryKey: ['places', 'one', id],
    queryFn: ({ signal }) => fetchPlace(id!, signal),
    enabled: id !== undefined,
  });
}

/** A paged list; `data` is `{places, total}` for all pages so far. */
export function usePlaceList(query: PlaceListQuery | undefined) {
  return useInfiniteQuery({
    queryKey: ['places', 'list', query],
    queryFn: ({ pageParam, signal }) => fetchPlacePage(query!, pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => ({ places: pages.flatMap((page) => page.places), total: pages[0].total }),
    enabled: query !== undefined,
  });
}
