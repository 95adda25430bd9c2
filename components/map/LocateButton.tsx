import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import type { Point } from '@/domain/geo';
import { useLocationState } from '@/stores/location';
import { notify } from '@/stores/notices';

/** Shown only with permission. */
export function LocateButton({ onLocate }: { onLocate(position: Point): void }) {
  const { t } = useTranslation();
  const { permission, fix } = useLocationState();
  if (permission !== 'granted') return null;
  return (
    <IconButton
      floating
      icon="locate"
      className="absolute bottom-12 right-3"
      label={t('map.locateMe')}
      onPress={() => (fix ? onLocate(fix) : notify('map.noFix', { tone: 'problem' }))}
    />
  );
}
