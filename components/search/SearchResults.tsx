import { useTranslation } from 'react-i18next';
import { PlaceRow } from '@/components/place/PlaceRow';
import { EmptyState, FailureState, IconTile, LoadingState, SectionTitle, TileRow } from '@/components/ui';
import type { Town } from '@/domain/replies';
import { useOrigin } from '@/hooks/useLocation';
import { isSearchable, useSearch } from '@/hooks/useSearch';

interface Props {
  text: string;
  scope: 'all' | 'towns';
  onTown(town: Town): void;
}

export function SearchResults({ text, scope, onTown }: Props) {
  const { t } = useTranslation();
  const origin = useOrigin();
  const { data, error, refetch } = useSearch(text, origin);

  if (!isSearchable(text)) {
    return <EmptyState icon="search" title={t(`search.${scope}.invitation`)} hint={t(`search.${scope}.hint`)} />;
  }
  if (!data) return error ? <FailureState error={error} onRetry={refetch} /> : <LoadingState />;

  const { towns } = data;
  const places = scope === 'all' ? data.places : [];
  if (towns.length + places.length === 0) {
    return <EmptyState icon="search" title={t('search.noMatch')} hint={t(`search.${scope}.noMatchHint`)} />;
  }
  return (
    <>
      {towns.length > 0 && <SectionTitle>{t('search.townsHeading')}</SectionTitle>}
      {towns.map((town) => (
        <TileRow
          key={[town.kind, town.name, town.lat, town.lon].join()}
          tile={<IconTile icon="business-outline" />}
          title={town.name}
          detail={[t(`search.kinds.${town.kind}`), town.municipality].filter(Boolean).join(' · ')}
          onPress={() => onTown(town)}
        />
      ))}
      {places.length > 0 && <SectionTitle>{t('search.placesHeading')}</SectionTitle>}
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} origin={origin} />
      ))}
    </>
  );
}
