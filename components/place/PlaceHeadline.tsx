import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Txt } from '@/components/ui';
import { inLanguage } from '@/domain/language';
import type { PlaceSummary } from '@/domain/place';
import { useLanguage } from '@/hooks/useLanguage';
import { PinTile } from './PinTile';
import { datingLabel, typeLabel } from './wording';

/** What a place is, where and from when. */
export function PlaceHeadline({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title } = inLanguage(place, language);
  const typeAndRegion = [typeLabel(place, language), place.region].filter((part) => part && part !== title).join(' · ');
  return (
    <View className="flex-row items-start gap-3">
      <PinTile pin={place.pin} />
      <View className="flex-1 gap-0.5">
        <Txt look="title" tone="umber">
          {title}
        </Txt>
        {typeAndRegion ? <Txt look="note">{typeAndRegion}</Txt> : null}
        <Txt look="note" tone="muted">
          {datingLabel(place, t)}
        </Txt>
        {place.visibility !== 'unknown' && (
          <View className="pt-1">
            <Tag label={t(`place.visibility.${place.visibility}`)} />
          </View>
        )}
      </View>
    </View>
  );
}
