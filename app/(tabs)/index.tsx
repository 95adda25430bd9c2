import { useTranslation } from 'react-i18next';
import { LoadingState, Screen } from '@/components/ui';

export default function MapTab() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.map')} layout="full">
      <LoadingState />
    </Screen>
  );
}
