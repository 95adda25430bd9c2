import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, PushButton } from '@/components/ui';

export function MissingPlace() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState icon="help-outline" title={t('place.missing')} hint={t('common.notFound.hint')}>
      <PushButton label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
