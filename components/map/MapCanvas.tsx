import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as NativeMap,
  VectorSource,
  type CameraRef,
  type LayerProps,
  type MapProps,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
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

const sample = ({ nativeEvent: touch }: GestureResponderEvent) => ({
  x: touch.locationX,
  y: touch.locationY,
  ms: touch.timestamp,
});

export function MapCanvas(props: MapCanvasProps) {
  const { ref, label, background, tilesUrl, initialView, selectedId, position, onTap, onSettle } = props;
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const moving = useRef(false);
  const [judge] = useState(() => new TapJudge());

  useImperativeHandle(ref, () => ({
    showPoint: (center, zoom) => camera.current?.easeTo({ center, zoom, duration: CAMERA_MS }),
    showBounds: (bounds) => camera.current?.fitBounds(bounds, { padding: FIT_PADDING, duration: CAMERA_MS }),
  }));

  async function reportTap(tap: Pixel | undefined) {
    const shown = map.current;
    if (!tap || !shown) return;
    const features = await shown.queryRenderedFeatures(hitBox(tap), { layers: TAPPABLE_LAYERS });
    onTap(await pickPin(tap, features, (at) => shown.project(at).then(([x, y]) => ({ x, y }))));
  }

  // The map's own onPress tells neither distance nor duration, so the raw touches are judged here.
  return (
    <View
      testID="map"
      aria-label={label}
      style={{ flex: 1 }}
      onTouchStart={(event) =>
        judge.down(sample(event), { alone: event.nativeEvent.touches.length === 1, mapMoving: moving.current })
      }
      onTouchMove={(event) => judge.move(sample(event))}
      onTouchCancel={() => judge.cancel()}
      onTouchEnd={(event) => void reportTap(judge.up(sample(event)))}
    >
      <NativeMap
        ref={map}
        testID="native-map"
        mapStyle={background as MapProps['mapStyle']}
        touchRotate={false}
        touchPitch={false}
        logo={false}
        attribution={false}
        scaleBar
        scaleBarPosition={{ bottom: 28, left: 10 }}
        onRegionWillChange={() => (moving.current = true)}
        onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
          moving.current = false;
          onSettle({ center, zoom });
        }}
      >
        <Camera
          ref={camera}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
          initialViewState={initialView ?? { bounds: SWEDEN_BOUNDS }}
        />
        <Images images={PIN_IMAGES} />
        <GeoJSONSource id={POSITION_SOURCE} data={positionData(position)}>
          <Layer {...(positionLayer as LayerProps)} />
        </GeoJSONSource>
        {tilesUrl && (
          <VectorSource key={tilesUrl} id={PLACE_SOURCE} tiles={[tilesUrl]} maxzoom={PLACE_TILE_MAX_ZOOM}>
            {placeLayers(selectedId).map((layer) => (
              <Layer key={layer.id} {...(layer as LayerProps)} beforeId={positionLayer.id} />
            ))}
          </VectorSource>
        )}
      </NativeMap>
    </View>
  );
}
