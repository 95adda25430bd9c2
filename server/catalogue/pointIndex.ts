import type Database from 'better-sqlite3';
import { matchesFilter, type FilterTraits, type PlaceFilter } from '@/domain/filter';
import type { Point } from '@/domain/geo';
import type { PinKind } from '@/domain/themes';
import { readPart, writePart } from './file';
import { cellAt, FINEST_LEVEL, mortonKey, worldX, worldY } from './grid';

/** Remains that no filter and no pin tells apart share a class. */
export interface RemainClass extends FilterTraits {
  pin: PinKind;
}

export interface IndexEntry extends Point {
  row: number;
  classId: number;
}

/** Every remain, in Morton order, as parallel columns. */
export interface PointIndex {
  classes: RemainClass[];
  key: Float64Array;
  lat: Float64Array;
  lon: Float64Array;
  /** `worldY` of `lat`. */
  y: Float64Array;
  row: Uint32Array;
  classId: Uint32Array;
}

export function buildIndex(entries: IndexEntry[], classes: RemainClass[]): PointIndex {
  const keys = Float64Array.from(entries, ({ lat, lon }) =>
    mortonKey(cellAt(worldX(lon), FINEST_LEVEL), cellAt(worldY(lat), FINEST_LEVEL)),
  );
  const order = entries.map((_, at) => at).sort((a, b) => keys[a] - keys[b]);
  return {
    classes,
    key: Float64Array.from(order, (at) => keys[at]),
    lat: Float64Array.from(order, (at) => entries[at].lat),
    lon: Float64Array.from(order, (at) => entries[at].lon),
    y: Float64Array.from(order, (at) => worldY(entries[at].lat)),
    row: Uint32Array.from(order, (at) => entries[at].row),
    classId: Uint32Array.from(order, (at) => entries[at].classId),
  };
}

export function writeIndex(db: Database.Database, { classes, ...columns }: PointIndex): void {
  writePart(db, 'classes', Buffer.from(JSON.stringify(classes)));
  for (const [name, column] of Object.entries(columns)) writePart(db, name, Buffer.from(column.buffer));
}

export function readIndex(db: Database.Database): PointIndex {
  // Copied, since a Buffer need not be aligned for wider elements.
  const bytes = (name: string) => new Uint8Array(readPart(db, name)).buffer;
  return {
    classes: JSON.parse(readPart(db, 'classes').toString()),
    key: new Float64Array(bytes('key')),
    lat: new Float64Array(bytes('lat')),
    lon: new Float64Array(bytes('lon')),
    y: new Float64Array(bytes('y')),
    row: new Uint32Array(bytes('row')),
    classId: new Uint32Array(bytes('classId')),
  };
}

/** For each class, 1 when the filter lets it through. */
export const classesMatching = (index: PointIndex, filter: PlaceFilter) =>
  Uint8Array.from(index.classes, (traits) => Number(matchesFilter(traits, filter)));
