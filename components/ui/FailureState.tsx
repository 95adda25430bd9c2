import { useTranslation } from 'react-i18next';
import { isUnreachable } from '@/lib/failure';
import { EmptyState } from './EmptyState';
import { PushButton } from './PushButton';

/** Tells no signal from a fault, and offers another try. */
export function FailureState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useTranslation();
  const cause = isUnreachable(error) ? 'unreachable' : 'failed';
  return (
    <EmptyState
      icon={cause === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(`common.${cause}.title`)}
      hint={t(`common.${cause}.hint`)}
    >
      <PushButton kind="second" icon="refresh" label={t('common.retry')} onPress={() => void onRetry()} />
    </EmptyState>
  );
}
