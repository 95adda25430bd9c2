import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, TileRow, Txt } from '@/components/ui';
import { bearingDeg, compassPoint, distanceM, type Point } from '@/domain/geo';
import { inLanguage } from '@/domain/language';
import type { PlaceSummary } from '@/domain/place';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDistance } from '@/lib/format';
import { PinTile } from './PinTile';
import { datingLabel, typeLabel } from './wording';

/** A place in a list. With an origin it tells how far away it is, and which way. */
export function PlaceRow({ place, origin }: { place: PlaceSummary; origin?: Point }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title } = inLanguage(place, language);
  const detail = [typeLabel(place, language), datingLabel(place, t), origin ? undefined : place.region];
  const way = origin && (
    <View className="items-end">
      <Txt look="strong" tone="moss">
        {formatDistance(distanceM(origin, place), language)}
      </Txt>
      <Txt look="fine" tone="muted">
        {t(`common.compass.${compassPoint(bearingDeg(origin, place))}`)}
      </Txt>
    </View>
  );
  return (
    <TileRow
      tile={<PinTile pin={place.pin} />}
      title={title}
      detail={detail.filter((part) => part && part !== title).join(' · ')}
      figure={way}
      onPress={() => router.push(`/place/${place.id}`)}
    >
      <View className="flex-row flex-wrap gap-1">
        {place.themes.map((theme) => (
          <Tag key={theme} label={t(`common.themes.${theme}`)} />
        ))}
        {place.visibility !== 'unknown' && <Tag label={t(`place.visibility.${place.visibility}`)} />}
      </View>
    </TileRow>
  );
}
