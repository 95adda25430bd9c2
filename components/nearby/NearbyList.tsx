import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceRow } from '@/components/place/PlaceRow';
import { FailureState, LoadingState, OfflineBanner, SectionTitle } from '@/components/ui';
import type { Point } from '@/domain/geo';
import { useLanguage } from '@/hooks/useLanguage';
import { formatCount, formatDistance } from '@/lib/format';
import { OriginBanner } from './OriginBanner';
import { SparseArea } from './SparseArea';
import { useNearbyPlaces } from './useNearbyPlaces';

export function NearbyList({ origin, town }: { origin: Point; town?: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { query, places, from, radiusM, widen } = useNearbyPlaces(origin);
  const [pulled, setPulled] = useState(false);
  const total = query.data?.total ?? 0;

  function refresh() {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  function footer() {
    if (query.isPending || query.isFetchingNextPage) return <LoadingState />;
    if (query.isError) {
      return (
        <FailureState error={query.error} onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch} />
      );
    }
    return total === 0 ? <SparseArea radiusM={radiusM} onWiden={widen} /> : null;
  }

  const header = (
    <View className="gap-3 px-4 pb-2">
      {total > 0 && <OfflineBanner />}
      {town ? <OriginBanner town={town} /> : null}
      {total > 0 && (
        <SectionTitle>
          {t('nearby.within', { radius: formatDistance(radiusM, language), total: formatCount(total, language) })}
        </SectionTitle>
      )}
    </View>
  );

  return (
    <FlashList
      data={places}
      extraData={from}
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => (
        <View className="px-4 pb-2">
          <PlaceRow place={item} origin={from} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer()}
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={loadMore}
    />
  );
}
