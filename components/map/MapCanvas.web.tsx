import 'maplibre-gl/dist/maplibre-gl.css';
import { Asset } from 'expo-asset';
import { Map as WebMap, ScaleControl, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type PointerEvent } from 'react';
import { SWEDEN_BOUNDS } from '@/domain/geo';
import { TapJudge, type Pixel } from '@/domain/tapRule';
import { PLACE_TILE_MAX_ZOOM } from '@/domain/tiles';
import { CAMERA_MS, FIT_PADDING, hitBox, MAX_ZOOM, MIN_ZOOM, pickPin, type MapCanvasProps } from './canvas';
import { PIN_IMAGES } from './pinImages';
import {
  PLACE_SOURCE,
  placeLayers,
  POSITION_SOURCE,
  positionData,
  positionLayer,
  TAPPABLE_LAYERS,
} from './placeLayers';

function sample(event: PointerEvent) {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top, ms: event.timeStamp };
}

const addPinImages = (map: WebMap) =>
  Promise.allSettled(
    Object.entries(PIN_IMAGES).map(async ([kind, image]) => {
      map.addImage(kind, (await map.loadImage(Asset.fromModule(image).uri)).data);
    }),
  );

export function MapCanvas(props: MapCanvasProps) {
  const { ref, label, background, tilesUrl, initialView, selectedId, position, onTap, onSettle } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap>();
  const [busy, setBusy] = useState(true);
  const [judge] = useState(() => new TapJudge());
  const settle = useEffectEvent(onSettle);

  useEffect(() => {
    const created = new WebMap({
      container: container.current!,
      style: background,
      ...(initialView ?? { bounds: SWEDEN_BOUNDS, fitBoundsOptions: { padding: 12 } }),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.addControl(new ScaleControl(), 'top-left');
    created.on('moveend', () => settle({ center: created.getCenter().toArray(), zoom: created.getZoom() }));
    created.on('movestart', () => setBusy(true));
    created.on('dataloading', () => setBusy(true));
    created.on('idle', () => setBusy(!created.getSource(PLACE_SOURCE)));
    created.once('style.load', async () => {
      created.addSource(POSITION_SOURCE, { type: 'geojson', data: positionData() }).addLayer(positionLayer);
      await addPinImages(created);
      setMap(created);
    });
    return () => created.remove();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `settle` is an effect event, which this rule predates
  }, [background, initialView]);

  useEffect(() => {
    if (!map || !tilesUrl) return;
    if (map.getSource(PLACE_SOURCE)) {
      for (const { id } of placeLayers()) map.removeLayer(id);
      map.removeSource(PLACE_SOURCE);
    }
    map.addSource(PLACE_SOURCE, { type: 'vector', tiles: [tilesUrl], maxzoom: PLACE_TILE_MAX_ZOOM });
    for (const layer of placeLayers()) map.addLayer(layer, positionLayer.id);
  }, [map, tilesUrl]);

  useEffect(() => {
    if (tilesUrl) for (const { id, filter } of placeLayers(selectedId)) map?.setFilter(id, filter);
  }, [map, tilesUrl, selectedId]);

  useEffect(
    () => void map?.getSource<GeoJSONSource>(POSITION_SOURCE)?.setData(positionData(position)),
    [map, position],
  );
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);

  useImperativeHandle(ref, () => ({
    showPoint: (center, zoom) => map?.easeTo({ center, zoom, duration: CAMERA_MS }),
    showBounds: (bounds) => map?.fitBounds(bounds, { padding: FIT_PADDING, duration: CAMERA_MS }),
  }));

  async function reportTap(tap: Pixel | undefined) {
    if (!tap || !map?.getSource(PLACE_SOURCE)) return;
    const features = map.queryRenderedFeatures(hitBox(tap), { layers: TAPPABLE_LAYERS });
    const hit = await pickPin(tap, features, (at) => map.project(at));
    // MapLibre ends the same touch on its next frame, which stops any camera move begun before then.
    map.once('render', () => setTimeout(() => onTap(hit)));
    map.triggerRepaint();
  }

  return (
    <div
      ref={container}
      data-testid="map"
      aria-busy={busy}
      style={{ flex: 1 }}
      onPointerDown={(event) =>
        judge.down(sample(event), { alone: event.isPrimary && event.button === 0, mapMoving: map?.isMoving() ?? true })
      }
      onPointerMove={(event) => judge.move(sample(event))}
      onPointerCancel={() => judge.cancel()}
      onPointerUp={(event) => void reportTap(judge.up(sample(event)))}
    />
  );
}
