import type { Language } from '../language';
import type { RegisterFacts } from '../place';
import type { RemainType } from './types';

const RUNE_STONE = { sv: 'Runsten', en: 'Rune stone' };
const GENERIC_NAMES = ['fornborg', 'runsten', 'runhäll', 'gravhög', 'gravröse', 'gravfält', 'torp'];

/** Only a signum that directly follows the opening word is surely the stone's own, and not a neighbour's. */
const OWN_SIGNUM =
  /^Run[a-zåäö]+[\s,(]+(U|Sö|Ög|Öl|Sm|Vg|Vs|Nä|Vr|Gs|Hs|M|J|D|G|Bo|DR) ?(\d{1,4})(?=\s*\)|[,.](?!\d)|$)/;

/** The register joins the names of all areas that a remain touches with commas. */
export const firstArea = (areas = '') => areas.split(',', 1)[0].trim();

function properName({ name = '', typeName }: RegisterFacts): string | undefined {
  const trimmed = name.trim();
  const lowered = trimmed.toLowerCase();
  return trimmed && lowered !== typeName.toLowerCase() && !GENERIC_NAMES.includes(lowered) ? trimmed : undefined;
}

/** The remain's own name, or else what it is and where: "Hill fort, Knivsta". */
export function remainTitles(facts: RegisterFacts, type: RemainType): Record<Language, string> {
  const runic = type.code === 'runestone';
  const description = facts.description ?? '';
  const signum = runic ? OWN_SIGNUM.exec(description)?.slice(1).join(' ') : undefined;

  const name = properName(facts);
  if (name) {
    const title = signum && !name.includes(signum) ? `${name} (${signum})` : name;
    return { sv: title, en: title };
  }

  const isStone = runic && /^runsten/i.test(facts.name || description);
  const label = isStone ? RUNE_STONE : type;
  const area = firstArea(facts.parish) || firstArea(facts.municipality) || firstArea(facts.county);
  const suffix = (signum ? ` ${signum}` : '') + (area ? `, ${area}` : '');
  return { sv: label.sv + suffix, en: label.en + suffix };
}
