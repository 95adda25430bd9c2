import type { Place } from '@/domain/place';
import { remainToPlace } from '@/domain/remains/toPlace';
import { catalogueStamp, openCatalogueFile, readManifest, readPart } from './file';
import { buildIndex, readIndex, type PointIndex } from './pointIndex';
import { textReader } from './textIndex';
import { townEntry, type TownEntry } from './towns';

/** One version of the catalogue. A swap closes it, so do not keep it across an `await`. */
export interface Snapshot {
  version: string;
  index: PointIndex;
  /** Its municipalities and parishes. */
  areas: TownEntry[];
  /** The positions that hold all of the words, in sets from the best match to the loosest. */
  textMatches(words: string[]): Iterable<number[]>;
  placeById(id: string): Place | undefined;
  /** The id of the remain at a position in the index. */
  idAt(position: number): string;
  placeAt(position: number): Place;
  close(): void;
}

function noSuchPosition(position: number): never {
  throw new RangeError(`The empty catalogue has no position ${position}.`);
}

const EMPTY: Snapshot = {
  version: 'empty',
  index: buildIndex([], []),
  areas: [],
  textMatches: () => [],
  placeById: () => undefined,
  idAt: noSuchPosition,
  placeAt: noSuchPosition,
  close: () => undefined,
};

function openSnapshot(dataDir: string): Snapshot {
  const db = openCatalogueFile(dataDir);
  if (!db) return EMPTY;
  const index = readIndex(db);
  const recordById = db.prepare('SELECT record FROM remains WHERE id = ?').pluck();
  const recordByRow = db.prepare('SELECT record FROM remains WHERE row = ?').pluck();
  const idByRow = db.prepare('SELECT id FROM remains WHERE row = ?').pluck();
  const rowsMatching = textReader(db);
  const positionOfRow = new Uint32Array(index.row.length + 1);
  index.row.forEach((row, position) => (positionOfRow[row] = position));
  const toPlace = (record: unknown) => remainToPlace(JSON.parse(record as string));
  return {
    version: readManifest(db).version,
    index,
    areas: JSON.parse(readPart(db, 'areas').toString()).map(townEntry),
    *textMatches(words) {
      for (const rows of rowsMatching(words)) yield rows.map((row) => positionOfRow[row]);
    },
    placeById(id) {
      const record = recordById.get(id);
      return record ? toPlace(record) : undefined;
    },
    idAt: (position) => idByRow.get(index.row[position]) as string,
    placeAt: (position) => toPlace(recordByRow.get(index.row[position])),
    close: () => void db.close(),
  };
}

/** Follows the catalogue file: `current` costs one `stat`, and opens the file anew when it has been swapped. */
export function followCatalogue(dataDir: string) {
  let stamp: string | undefined;
  let snapshot = EMPTY;
  return {
    current(): Snapshot {
      const latest = catalogueStamp(dataDir);
      if (latest !== stamp) {
        const opened = openSnapshot(dataDir);
        snapshot.close();
        [snapshot, stamp] = [opened, latest];
      }
      return snapshot;
    },
    close: () => snapshot.close(),
  };
}
