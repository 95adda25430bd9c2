import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, PushButton, Screen } from '@/components/ui';

export default function NotFound() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('common.appName')} backTo="/">
      <EmptyState icon="help-outline" title={t('common.notFound.title')} hint={t('common.notFound.hint')}>
        <PushButton label={t('common.notFound.action')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
