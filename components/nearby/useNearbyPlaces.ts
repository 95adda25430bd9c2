import { useMemo, useState } from 'react';
import { distanceM, roundPoint, type Point } from '@/domain/geo';
import { usePlaceList } from '@/hooks/usePlaces';
import { useSettings } from '@/stores/settings';
import { useSteadyPoint } from './useSteadyPoint';

const WALKING_RADIUS_M = 5000;
export const WIDE_RADIUS_M = 25_000;
const RELOAD_AFTER_M = 250;
const REMEASURE_AFTER_M = 15;

/** About 100 m, which is all the server needs to know. */
const ORIGIN_DECIMALS = 3;

/** The filtered places around an origin, nearest first. A widened search lasts while the origin stays in its area. */
export function useNearbyPlaces(origin: Point) {
  const filter = useSettings((settings) => settings.filter);
  const centre = useSteadyPoint(origin, RELOAD_AFTER_M);
  const from = useSteadyPoint(origin, REMEASURE_AFTER_M);
  const [widenedAt, setWidenedAt] = useState<Point>();
  const wide = widenedAt !== undefined && distanceM(widenedAt, centre) < WALKING_RADIUS_M;
  const radiusM = wide ? WIDE_RADIUS_M : WALKING_RADIUS_M;
  const query = usePlaceList({ filter, radiusM, near: roundPoint(centre, ORIGIN_DECIMALS) });
  const loaded = query.data?.places;
  const places = useMemo(
    () => [...(loaded ?? [])].sort((a, b) => distanceM(from, a) - distanceM(from, b)),
    [loaded, from],
  );
  return { query, places, from, radiusM, widen: wide ? undefined : () => setWidenedAt(centre) };
}
