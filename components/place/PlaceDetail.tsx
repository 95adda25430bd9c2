import { useTranslation } from 'react-i18next';
import { Banner, Panel, Txt } from '@/components/ui';
import { inLanguage } from '@/domain/language';
import type { Place } from '@/domain/place';
import { useLanguage } from '@/hooks/useLanguage';
import { PlaceFacts } from './PlaceFacts';
import { PlaceHeadline } from './PlaceHeadline';
import { PlaceSources } from './PlaceSources';
import { RegisterDescription } from './RegisterDescription';

export function PlaceDetail({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { story } = inLanguage(place, useLanguage());
  return (
    <>
      {place.withdrawn && <Banner icon="information-circle-outline" text={t('place.withdrawn')} />}
      <Panel>
        <PlaceHeadline place={place} />
        {place.kind === 'curated' && story ? <Txt selectable>{story}</Txt> : null}
      </Panel>
      {place.register && <RegisterDescription description={place.register.description} />}
      <PlaceFacts place={place} />
      <PlaceSources sources={place.sources} />
    </>
  );
}
