import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { roundPoint, type Point } from '@/domain/geo';
import { fetchMatches } from '@/repositories/search';
import { useSettings } from '@/stores/settings';

const TYPING_PAUSE_MS = 200;
export const isSearchable = (text: string) => text.trim().length >= 2;

/** To about a kilometre, so that a walker's every step does not search again. */
const ORIGIN_DECIMALS = 2;

/** Searches when the typing pauses, and keeps the last matches in view meanwhile. */
export function useSearch(typed: string, origin?: Point) {
  const filter = useSettings((settings) => settings.filter);
  const [text, setText] = useState(typed.trim());
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const query = { text, filter, near: origin && roundPoint(origin, ORIGIN_DECIMALS) };
  return useQuery({
    queryKey: ['places', 'search', query],
    queryFn: ({ signal }) => fetchMatches(query, signal),
    enabled: isSearchable(text),
    placeholderData: isSearchable(text) ? keepPreviousData : undefined,
  });
}
