import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MissingPlace } from '@/components/place/MissingPlace';
import { PlaceDetail } from '@/components/place/PlaceDetail';
import { FailureState, LoadingState, Screen } from '@/components/ui';
import { inLanguage } from '@/domain/language';
import { useLanguage } from '@/hooks/useLanguage';
import { usePlace } from '@/hooks/usePlaces';
import { failureStatus } from '@/lib/failure';

export default function PlaceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: place, error, refetch } = usePlace(id);
  const status = failureStatus(error);
  // A mistyped link is refused as malformed; to the reader it is just as missing.
  const missing = status === 404 || status === 400;
  return (
    <Screen title={place ? inLanguage(place, language).title : t('place.title')} backTo="/">
      {place ? (
        <PlaceDetail place={place} />
      ) : missing ? (
        <MissingPlace />
      ) : error ? (
        <FailureState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
