import type { PlaceFilter } from '@/domain/filter';
import { boundsContain, distanceM, EARTH_RADIUS_M, type Bounds, type Point } from '@/domain/geo';
import type { PlaceSummary } from '@/domain/place';
import type { PlacePage } from '@/domain/replies';
import { Refusal } from '../http/refusal';
import { cellAt, cellSpan, FINEST_LEVEL, worldX, worldY, type Span } from './grid';
import { classesMatching } from './pointIndex';
import type { Snapshot } from './snapshot';

export interface ListQuery extends PlaceFilter {
  bbox?: Bounds;
  near?: Point;
  radiusM?: number;
  limit: number;
  cursor?: string;
}

/** Lists run by distance, which is 0 without `near`, and then by position in the index. */
export interface Hit {
  distance: number;
  position: number;
}

const WORLD: Bounds = [-180, -90, 180, 90];
const DEGREES = 180 / Math.PI;
const CURSOR = /^([0-9a-z]+)_(\d+(?:\.\d+)?(?:e-\d+)?)_(\d+)$/;

const inOrder = (a: Hit, b: Hit) => a.distance - b.distance || a.position - b.position;

function boundsOfCircle({ lat, lon }: Point, radiusM: number): Bounds {
  const angle = radiusM / EARTH_RADIUS_M;
  const [south, north] = [lat - angle * DEGREES, lat + angle * DEGREES];
  if (south <= -90 || north >= 90) return WORLD;
  const across = Math.asin(Math.sin(angle) / Math.cos(lat / DEGREES)) * DEGREES;
  return Math.abs(lon) + across > 180 ? [-180, south, 180, north] : [lon - across, south, lon + across, north];
}

/** The spans, in order, of at most 9 × 9 cells that cover the box. */
function coveringSpans(keys: Float64Array, [west, south, east, north]: Bounds): Span[] {
  const [left, top, right, bottom] = [worldX(west), worldY(north), worldX(east), worldY(south)];
  const level = Math.min(FINEST_LEVEL, Math.floor(Math.log2(8 / Math.max(right - left, bottom - top))));
  const spans: Span[] = [];
  for (let row = cellAt(top, level); row <= cellAt(bottom, level); row++) {
    for (let column = cellAt(left, level); column <= cellAt(right, level); column++) {
      spans.push(cellSpan(keys, level, column, row));
    }
  }
  return spans.sort((a, b) => a[0] - b[0]);
}

function readCursor(cursor: string, version: string): Hit {
  const parts = CURSOR.exec(cursor);
  if (!parts) throw new Refusal(400, 'invalid_request', 'cursor: must be the nextCursor of an earlier page');
  if (parts[1] !== version) {
    throw new Refusal(400, 'stale_cursor', 'cursor: the catalogue has changed; start again from the first page');
  }
  return { distance: Number(parts[2]), position: Number(parts[3]) };
}

/** Keeps the first `size` of the hits that it is offered, without holding or sorting them all. */
export function shortlist(size: number) {
  let kept: Hit[] = [];
  let last: Hit | undefined;
  const first = () => kept.sort(inOrder).slice(0, size);
  return {
    first,
    offer(hit: Hit) {
      if (last && inOrder(hit, last) > 0) return;
      if (kept.push(hit) < size * 4) return;
      kept = first();
      last = kept[size - 1];
    },
  };
}

export const placeOfHit = (snapshot: Snapshot, { position, distance }: Hit, near?: Point): PlaceSummary => ({
  ...snapshot.placeAt(position),
  ...(near && { distanceM: Math.round(distance * 10) / 10 }),
});

export function listPlaces(snapshot: Snapshot, query: ListQuery): PlacePage {
  const { index, version } = snapshot;
  const { bbox, near, radiusM = Infinity, limit, cursor } = query;
  const after = cursor ? readCursor(cursor, version) : undefined;
  const matching = classesMatching(index, query);
  const hits = shortlist(limit + 1);
  let total = 0;

  for (const [start, end] of coveringSpans(index.key, bbox ?? (near ? boundsOfCircle(near, radiusM) : WORLD))) {
    for (let position = start; position < end; position++) {
      if (!matching[index.classId[position]]) continue;
      const point = { lat: index.lat[position], lon: index.lon[position] };
      if (bbox && !boundsContain(bbox, point)) continue;
      const hit = { distance: near ? distanceM(near, point) : 0, position };
      if (hit.distance > radiusM) continue;
      total++;
      if (!after || inOrder(hit, after) > 0) hits.offer(hit);
    }
  }

  const found = hits.first();
  const page = found.slice(0, limit);
  return {
    places: page.map((hit) => placeOfHit(snapshot, hit, near)),
    total,
    nextCursor: found.length > limit ? `${version}_${page[limit - 1].distance}_${page[limit - 1].position}` : null,
  };
}
