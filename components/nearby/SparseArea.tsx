import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { resetChoices } from '@/components/filter/choices';
import { EmptyState, PushButton } from '@/components/ui';
import { filterParams } from '@/domain/filter';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDistance } from '@/lib/format';
import { useSettings } from '@/stores/settings';
import { WIDE_RADIUS_M } from './useNearbyPlaces';

/** Nothing within the radius, and the ways on from there. */
export function SparseArea({ radiusM, onWiden }: { radiusM: number; onWiden?(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const filtered = useSettings(({ filter }) => Object.keys(filterParams(filter)).length > 0);
  const hint = t(filtered ? 'nearby.sparseFiltered' : 'nearby.sparse.hint', {
    radius: formatDistance(radiusM, language),
  });
  return (
    <EmptyState icon="compass-outline" title={t('nearby.sparse.title')} hint={hint}>
      {onWiden ? (
        <PushButton label={t('nearby.widen', { radius: formatDistance(WIDE_RADIUS_M, language) })} onPress={onWiden} />
      ) : (
        <PushButton icon="map-outline" label={t('nearby.openMap')} onPress={() => router.navigate('/')} />
      )}
      {filtered && <PushButton kind="second" label={t('nearby.clearFilter')} onPress={resetChoices} />}
    </EmptyState>
  );
}
