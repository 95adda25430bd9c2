import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui';
import type { Health } from '@/domain/replies';
import { useConnection } from '@/stores/connection';

const ICONS = { offline: 'cloud-offline-outline', importing: 'hourglass-outline', empty: 'map-outline' } as const;

/** Says why the map may be empty, so that it is not read as "nothing here". */
export function MapStatus({ health }: { health?: Health }) {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const state = !online ? 'offline' : health?.importing ? 'importing' : health?.remains === 0 ? 'empty' : undefined;
  if (!state) return null;
  return (
    <View className="absolute left-3 right-3 top-11 max-w-xl">
      <Banner icon={ICONS[state]} text={t(`map.${state}`)} />
    </View>
  );
}
