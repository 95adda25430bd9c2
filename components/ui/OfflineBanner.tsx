import { useTranslation } from 'react-i18next';
import { useConnection } from '@/stores/connection';
import { Banner } from './Banner';

/** Draws nothing while the server answers. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  return online ? null : <Banner icon="cloud-offline-outline" text={t('common.offline')} />;
}
