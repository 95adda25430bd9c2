import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceHeadline } from '@/components/place/PlaceHeadline';
import { FailureState, floatingShadow, IconButton, LoadingState, Panel, PushButton } from '@/components/ui';
import { usePlace } from '@/hooks/usePlaces';

/** The selected place: along the bottom on a phone, at the side of a wide screen. */
export function PlaceCard({ id, onClose }: { id: string; onClose(): void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: place, error, refetch } = usePlace(id);
  return (
    <Panel
      role="region"
      aria-label={t('map.selected')}
      style={floatingShadow}
      className="absolute bottom-6 left-3 right-3 lg:bottom-auto lg:left-auto lg:top-3 lg:w-[380px]"
    >
      <View className="flex-row items-start">
        <View className="flex-1">
          {place ? (
            <PlaceHeadline place={place} />
          ) : error ? (
            <FailureState error={error} onRetry={refetch} />
          ) : (
            <LoadingState />
          )}
        </View>
        <IconButton icon="close" className="-mr-2 -mt-2" label={t('common.close')} onPress={onClose} />
      </View>
      {place && (
        <PushButton icon="book-outline" label={t('map.readMore')} onPress={() => router.push(`/place/${id}`)} />
      )}
    </Panel>
  );
}
