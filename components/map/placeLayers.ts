import type { FeatureCollection } from 'geojson';
import type { CircleLayerSpecification, ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { palette, pinColors } from '@/constants/palette';
import type { Point } from '@/domain/geo';
import { PLACE_LAYER } from '@/domain/tiles';
import { MAP_FONT } from './baseStyle';

export const PLACE_SOURCE = 'places';
export const POSITION_SOURCE = 'position';
export const TAPPABLE_LAYERS = ['place-pins', 'place-clusters'];

const fromPlaces = { source: PLACE_SOURCE, 'source-layer': PLACE_LAYER };
const count: ExpressionSpecification = ['get', 'count'];
const isCluster: ExpressionSpecification = ['>', count, 1];
const pinColor = ['match', ['get', 'pin'], ...Object.entries(pinColors).flat(), pinColors.other];
const alwaysDrawn = { 'icon-image': ['get', 'pin'] as ExpressionSpecification, 'icon-allow-overlap': true };

/** Pin images are 96 px, drawn at 32. */
const PIN_SCALE = 1 / 3;

export function placeLayers(selectedId = ''): (CircleLayerSpecification | SymbolLayerSpecification)[] {
  return [
    {
      id: 'place-selection',
      type: 'circle',
      ...fromPlaces,
      filter: ['==', ['get', 'id'], selectedId],
      paint: {
        'circle-radius': 21,
        'circle-color': palette.sand,
        'circle-stroke-color': palette.bark,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'place-clusters',
      type: 'circle',
      ...fromPlaces,
      filter: isCluster,
      paint: {
        'circle-radius': ['step', count, 15, 100, 17.5],
        'circle-color': palette.vellum,
        'circle-stroke-color': pinColor as ExpressionSpecification,
        'circle-stroke-width': ['match', ['get', 'pin'], 'other', 1, 2.5],
      },
    },
    {
      id: 'place-counts',
      type: 'symbol',
      ...fromPlaces,
      filter: isCluster,
      layout: {
        'text-field': ['step', count, ['to-string', count], 10_000, ['concat', ['round', ['/', count, 1000]], 'k']],
        'text-font': [MAP_FONT],
        'text-size': 14,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': palette.ink },
    },
    {
      id: 'place-cluster-kinds',
      type: 'symbol',
      ...fromPlaces,
      filter: ['all', isCluster, ['!=', ['get', 'pin'], 'other']],
      layout: { ...alwaysDrawn, 'icon-size': PIN_SCALE * 0.55, 'icon-offset': [72, -80] },
    },
    {
      id: 'place-pins',
      type: 'symbol',
      ...fromPlaces,
      filter: ['==', count, 1],
      layout: { ...alwaysDrawn, 'icon-size': PIN_SCALE },
    },
  ];
}

export const positionLayer: CircleLayerSpecification = {
  id: 'position',
  type: 'circle',
  source: POSITION_SOURCE,
  paint: {
    'circle-radius': 7,
    'circle-color': palette.here,
    'circle-stroke-color': palette.paper,
    'circle-stroke-width': 3,
  },
};

export const positionData = (position?: Point): FeatureCollection => ({
  type: 'FeatureCollection',
  features: position
    ? [{ type: 'Feature', properties: {}, geometry: { type: 'Point', coordinates: [position.lon, position.lat] } }]
    : [],
});
