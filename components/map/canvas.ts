import type { Feature } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';
import type { Ref } from 'react';
import type { Bounds, LonLat, Point } from '@/domain/geo';
import { HIT_RADIUS_PX, nearestPin, type Pixel } from '@/domain/tapRule';
import type { PlacePointProperties } from '@/domain/tiles';
import type { MapViewpoint } from '@/stores/mapView';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
export const CAMERA_MS = 500;
export const FIT_PADDING = { top: 56, right: 56, bottom: 56, left: 56 };

export interface MapCanvasHandle {
  showPoint(center: LonLat, zoom: number): void;
  showBounds(bounds: Bounds): void;
}

/** What the phone's map and the browser's both take. */
export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  label: string;
  /** Must keep its identity: a new style reloads the whole map on Android. */
  background: StyleSpecification;
  tilesUrl?: string;
  /** All of Sweden when left out. */
  initialView?: MapViewpoint;
  selectedId?: string;
  position?: Point;
  /** A deliberate tap, with the pin or cluster that it hit. */
  onTap(hit: PlacePointProperties | undefined): void;
  onSettle(view: MapViewpoint): void;
}

export const hitBox = ({ x, y }: Pixel): [[number, number], [number, number]] => [
  [x - HIT_RADIUS_PX, y - HIT_RADIUS_PX],
  [x + HIT_RADIUS_PX, y + HIT_RADIUS_PX],
];

/** Picks among the features drawn around a tap, given the map's way from a position to a pixel. */
export async function pickPin(tap: Pixel, features: Feature[], project: (at: LonLat) => Pixel | Promise<Pixel>) {
  const pins = features.flatMap(({ geometry, properties }) =>
    geometry.type === 'Point'
      ? [{ at: geometry.coordinates as LonLat, place: properties as PlacePointProperties }]
      : [],
  );
  const placed = await Promise.all(pins.map(async ({ at, place }) => ({ ...(await project(at)), place })));
  return nearestPin(tap, placed)?.place;
}
