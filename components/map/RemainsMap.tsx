import { useIsFocused } from '@react-navigation/native';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { Txt } from '@/components/ui';
import type { Bounds } from '@/domain/geo';
import type { PlacePointProperties } from '@/domain/tiles';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLocation } from '@/hooks/useLocation';
import type { MapAssetUrls } from '@/services/mapAssets';
import { useMapRequest } from '@/stores/mapRequest';
import { useMapView } from '@/stores/mapView';
import { BASE_ATTRIBUTION, baseStyle } from './baseStyle';
import { MAX_ZOOM, type MapCanvasHandle } from './canvas';
import { LocateButton } from './LocateButton';
import { MapCanvas } from './MapCanvas';
import { MapStatus } from './MapStatus';
import { PlaceCard } from './PlaceCard';
import { SpotChooser } from './SpotChooser';

const WALKING_ZOOM = 14;
const CREDITS = `Riksantikvarieämbetet · ${BASE_ATTRIBUTION}`;

export function RemainsMap({ assets }: { assets: MapAssetUrls }) {
  const { t } = useTranslation();
  const { health, tilesUrl } = useCatalogue();
  const { fix } = useLocation();
  const canvas = useRef<MapCanvasHandle>(null);
  const background = useMemo(() => baseStyle(assets), [assets]);
  const [initialView] = useState(() => {
    const { center, zoom = WALKING_ZOOM } = useMapRequest.getState();
    return center ? { center, zoom } : useMapView.getState().view;
  });
  const [selectedId, select] = useState<string>();
  const [spot, setSpot] = useState<Bounds>();

  const request = useMapRequest();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || !request.center) return;
    canvas.current?.showPoint(request.center, request.zoom ?? WALKING_ZOOM);
    useMapRequest.setState({}, true);
  }, [focused, request]);

  // Android's back button closes the card before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (!selectedId || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        select(undefined);
        return true;
      });
      return () => listener.remove();
    }, [selectedId]),
  );

  function handleTap(hit: PlacePointProperties | undefined) {
    select(hit && 'id' in hit ? hit.id : undefined);
    if (!hit || 'id' in hit) return;
    const members = hit.bounds.split(',').map(Number) as Bounds;
    const zoom = useMapView.getState().view?.zoom ?? 0;
    if (zoom > MAX_ZOOM - 0.01) setSpot(members);
    else canvas.current?.showBounds(members);
  }

  return (
    <View className="flex-1">
      <MapCanvas
        ref={canvas}
        label={t('map.label')}
        background={background}
        tilesUrl={tilesUrl}
        initialView={initialView}
        selectedId={selectedId}
        position={fix}
        onTap={handleTap}
        onSettle={(view) => useMapView.setState({ view })}
      />
      <Txt
        look="fine"
        tone="muted"
        className="absolute bottom-0 right-0 rounded-tl-md bg-vellum px-1.5"
        style={{ fontSize: 11 }}
      >
        {CREDITS}
      </Txt>
      <MapStatus health={health} />
      <LocateButton onLocate={({ lon, lat }) => canvas.current?.showPoint([lon, lat], WALKING_ZOOM)} />
      {selectedId && <PlaceCard id={selectedId} onClose={() => select(undefined)} />}
      {spot && (
        <SpotChooser
          bounds={spot}
          onClose={() => setSpot(undefined)}
          onChoose={(id) => {
            setSpot(undefined);
            select(id);
          }}
        />
      )}
    </View>
  );
}
