import { useTranslation } from 'react-i18next';
import { FilterBar } from '@/components/filter/FilterBar';
import { MapHeaderActions } from '@/components/map/MapHeaderActions';
import { RemainsMap } from '@/components/map/RemainsMap';
import { FailureState, LoadingState, Screen } from '@/components/ui';
import { useMapAssets } from '@/hooks/useMapAssets';

export default function MapTab() {
  const { t } = useTranslation();
  const { data: assets, error, refetch } = useMapAssets();
  return (
    <Screen title={t('common.appName')} layout="full" actions={<MapHeaderActions />}>
      <FilterBar />
      {assets ? (
        <RemainsMap assets={assets} />
      ) : error ? (
        <FailureState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
