import type { TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import type { PlaceSummary } from '@/domain/place';
import { remainTypeByCode } from '@/domain/remains/types';

export const typeLabel = ({ remainTypeCode }: PlaceSummary, language: Language) =>
  remainTypeCode ? remainTypeByCode(remainTypeCode)?.[language] : undefined;

/** The periods with their basis, so that a guess from the type never reads as a dating. */
export function datingLabel({ periods, dating }: PlaceSummary, t: TFunction): string {
  if (dating === 'unknown' || periods.length === 0) return t('place.dating.unknown');
  return t(`place.dating.${dating}`, { periods: periods.map((period) => t(`common.periods.${period}`)).join(', ') });
}
