import type { Place, Source } from '../place';
import type { RemainRecord } from './record';
import { firstArea, remainTitles } from './title';
import { remainTypeByName } from './types';

const REGISTER_CREDIT = 'Riksantikvarieämbetets Kulturmiljöregister';
const REMAIN_PAGE = 'https://pub.raa.se/visa/objekt/lamning/';

function registerSource({ id, facts: { extractDate } }: RemainRecord): Source {
  return {
    title: extractDate ? `${REGISTER_CREDIT}. ${extractDate}` : REGISTER_CREDIT,
    url: REMAIN_PAGE + id.slice('r-'.length),
  };
}

export function remainToPlace(record: RemainRecord): Place {
  const { facts } = record;
  const type = remainTypeByName(facts.typeName);
  const titles = remainTitles(facts, type);
  return {
    id: record.id,
    kind: 'remain',
    title: titles.sv,
    summary: type.sv,
    story: facts.description ?? '',
    en: { title: titles.en, summary: type.en },
    lat: record.lat,
    lon: record.lon,
    periods: type.periods,
    themes: type.themes,
    dating: type.periods.length > 0 ? 'typical' : 'unknown',
    pin: type.pin,
    visibility: record.visibility,
    region: firstArea(facts.municipality) || firstArea(facts.county),
    adventure: false,
    remainTypeCode: type.code,
    registerId: record.registerId,
    images: [],
    historicalPhotos: [],
    sources: [registerSource(record)],
    updatedAt: facts.extractDate ?? '',
    register: facts,
    outline: record.outline,
  };
}
