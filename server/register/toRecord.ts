import { boundsContain, type Bounds } from '@/domain/geo';
import { placeIdSchema, type RegisterFacts } from '@/domain/place';
import type { RemainRecord } from '@/domain/remains/record';
import { remainVisibility } from '@/domain/remains/status';
import type { RegisterEntry } from './geopackage';
import { pinOn } from './pin';
import { toLonLat } from './projection';
import { readShapes } from './shapes';

export type SkipReason =
  | 'withdrawn'
  | 'not a heritage remain'
  | 'without id or type'
  | 'without a readable position'
  | 'outside Sweden'
  | 'duplicate';

/** Wider than the land, since the register holds wrecks far out at sea. */
const PLAUSIBLE_BOUNDS: Bounds = [8, 54, 26, 70];

const text = (value: unknown) => (typeof value === 'string' && value.trim()) || undefined;
const unlessEmpty = <T>(items: T[]) => (items.length > 0 ? items : undefined);

function numeric(value: unknown): number | undefined {
  const parsed = Number.parseFloat(String(value));
  return Number.isFinite(parsed) ? parsed : undefined;
}

function factsOf({ remain, components, properties, uncertainty }: RegisterEntry, typeName: string): RegisterFacts {
  return {
    typeName,
    name: text(remain.lamningsnamn),
    description: text(remain.beskrivning) && String(remain.beskrivning),
    raaNumber: text(remain.raa_nummer),
    assessment: text(remain.antikvariskbedomning),
    damage: text(remain.skadestatus),
    investigation: text(remain.undersokningsstatus),
    placement: text(remain.placering),
    terrain: text(remain.terrang),
    orientation: text(remain.orientering),
    tradition: text(remain.tradition),
    county: text(remain.lan),
    municipality: text(remain.kommun),
    parish: text(remain.socken),
    components: unlessEmpty(
      components.flatMap((row) => {
        const [name, count] = [text(row.lamningstyp), numeric(row.antal)];
        return name ? [{ typeName: name, count: Number.isInteger(count) ? count : undefined }] : [];
      }),
    ),
    properties: unlessEmpty(
      properties.flatMap((row) => {
        const [name, value] = [text(row.typ), text(String(row.varde ?? ''))];
        return name && value && !row.ingaendelamning_id ? [{ name, value }] : [];
      }),
    ),
    uncertaintyM: numeric(uncertainty[0]?.lagesosakerhet_i_meter),
    extractDate: text(remain.uttagsdatum)?.match(/^\d{4}-\d\d-\d\d/)?.[0],
  };
}

/** The record to store, or the reason to leave the row out. */
export function toRecord(entry: RegisterEntry): RemainRecord | SkipReason {
  const { remain } = entry;
  const [uuid, typeName, status] = [text(remain.uuid), text(remain.lamningstyp), text(remain.aktualitetstatus)];
  if (status && /^(Utgår|Överförd)/i.test(status)) return 'withdrawn';
  if (text(remain.antikvariskbedomning) === 'Ej kulturhistorisk lämning') return 'not a heritage remain';
  const id = `r-${uuid}`;
  if (!uuid || !typeName || !placeIdSchema.safeParse(id).success) return 'without id or type';

  const shapes = readShapes(entry.geometries);
  const pin = pinOn(shapes);
  if (!pin) return 'without a readable position';
  const [lon, lat] = toLonLat(pin);
  if (!boundsContain(PLAUSIBLE_BOUNDS, { lat, lon })) return 'outside Sweden';

  const polygons = shapes.polygons.map((rings) => rings.map((ring) => ring.map(toLonLat)));
  const lines = shapes.lines.map((line) => line.map(toLonLat));
  const facts = factsOf(entry, typeName);
  return {
    id,
    registerId: text(remain.lamningsnummer),
    lat,
    lon,
    outline: polygons.length + lines.length > 0 ? { polygons, lines } : undefined,
    facts,
    visibility: remainVisibility({ ...facts, status }),
  };
}
