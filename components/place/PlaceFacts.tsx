import { useTranslation } from 'react-i18next';
import { Fact, Panel, SectionTitle, type IconName } from '@/components/ui';
import type { Place, RegisterFacts } from '@/domain/place';
import { useLanguage } from '@/hooks/useLanguage';
import { SwedishText } from './SwedishText';
import { typeLabel } from './wording';

const QUOTED_FACTS = [
  ['terrain', 'leaf-outline'],
  ['orientation', 'compass-outline'],
  ['tradition', 'chatbubble-ellipses-outline'],
  ['assessment', 'shield-checkmark-outline'],
] as const satisfies [keyof RegisterFacts, IconName][];

export function PlaceFacts({ place }: { place: Place }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { register } = place;
  const type = typeLabel(place, language) ?? register?.typeName;
  const parish = register?.parish && t('place.facts.parish', { name: register.parish });
  const area = [parish, register?.municipality, register?.county].filter(Boolean).join(', ') || place.region;
  const numbers = [place.registerId, register?.raaNumber].filter(Boolean).join(' · ');
  return (
    <Panel>
      <SectionTitle>{t('place.facts.title')}</SectionTitle>
      {type ? (
        <Fact icon="shapes-outline" label={t('place.facts.type')}>
          {type}
        </Fact>
      ) : null}
      {area ? (
        <Fact icon="map-outline" label={t('place.facts.area')}>
          {area}
        </Fact>
      ) : null}
      {QUOTED_FACTS.map(([name, icon]) =>
        register?.[name] ? (
          <Fact key={name} icon={icon} label={t(`place.facts.${name}`)}>
            <SwedishText>{register[name]}</SwedishText>
          </Fact>
        ) : null,
      )}
      <Fact icon="location-outline" label={t('place.facts.coordinates')}>
        {`${place.lat.toFixed(5)}, ${place.lon.toFixed(5)}`}
      </Fact>
      {numbers ? (
        <Fact icon="pricetag-outline" label={t('place.facts.number')}>
          {numbers}
        </Fact>
      ) : null}
    </Panel>
  );
}
