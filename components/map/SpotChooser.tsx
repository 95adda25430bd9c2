import { useTranslation } from 'react-i18next';
import { PlaceHeadline } from '@/components/place/PlaceHeadline';
import { FailureState, LoadingState, PushButton, Sheet, Tappable } from '@/components/ui';
import type { Bounds } from '@/domain/geo';
import { usePlaceList } from '@/hooks/usePlaces';
import { useSettings } from '@/stores/settings';

interface Props {
  bounds: Bounds;
  onChoose(id: string): void;
  onClose(): void;
}

/** The members of a cluster that no zoom can split. */
export function SpotChooser({ bounds, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const filter = useSettings((settings) => settings.filter);
  const list = usePlaceList({ filter, bounds });
  return (
    <Sheet title={t('map.chooser')} onClose={onClose}>
      {list.isPending && <LoadingState />}
      {list.data?.places.map((place) => (
        <Tappable
          key={place.id}
          className="rounded-2xl border border-hairline bg-paper p-3"
          onPress={() => onChoose(place.id)}
        >
          <PlaceHeadline place={place} />
        </Tappable>
      ))}
      {list.error && <FailureState error={list.error} onRetry={list.refetch} />}
      {list.hasNextPage && (
        <PushButton kind="second" label={t('map.showMore')} onPress={() => void list.fetchNextPage()} />
      )}
    </Sheet>
  );
}
