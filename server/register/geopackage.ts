import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { SWEREF_99_TM } from './projection';

export type Row = Record<string, unknown>;

/** A row of `lamning` with the rows of other tables that belong to it. */
export interface RegisterEntry {
  remain: Row;
  geometries: unknown[];
  components: Row[];
  properties: Row[];
  uncertainty: Row[];
}

const SHAPE_TABLES = ['point', 'linestring', 'polygon'];
const quote = (name: string) => `"${name.replaceAll('"', '""')}"`;

function requireColumns(db: Database.Database, table: string, names: string[]): void {
  const columns = db.prepare('SELECT lower(name) FROM pragma_table_info(?)').pluck().all(table);
  if (columns.length === 0) throw new Error(`it has no table "${table}", so it is not a register extract`);
  const missing = names.filter((name) => !columns.includes(name));
  if (missing.length > 0) throw new Error(`its table "${table}" lacks the column ${missing.join(', ')}`);
}

function checkLayout(db: Database.Database, tables: string[]): void {
  requireColumns(db, 'lamning', ['uuid', 'lamningstyp']);
  const shapeTables = SHAPE_TABLES.filter((table) => tables.includes(table));
  if (shapeTables.length === 0) throw new Error(`it has none of the tables ${SHAPE_TABLES.join(', ')}`);
  for (const table of shapeTables) {
    requireColumns(db, table, ['geometri', 'lamning_uuid']);
    if (!tables.includes('gpkg_geometry_columns')) continue;
    const system = db.prepare('SELECT srs_id FROM gpkg_geometry_columns WHERE table_name = ?').pluck().get(table);
    if (typeof system === 'number' && system > 0 && system !== SWEREF_99_TM) {
      throw new Error(`its table "${table}" is in EPSG:${system}, not in SWEREF 99 TM (EPSG:${SWEREF_99_TM})`);
    }
  }
}

/** The file has no index on `lamning_uuid` and is only read, so the index goes in a temporary table on disk. */
function rowsByRemain(db: Database.Database, table: string): (uuid: unknown) => Row[] {
  requireColumns(db, table, ['lamning_uuid']);
  const index = quote(`${table} by remain`);
  db.exec(`
    CREATE TEMP TABLE ${index} (uuid TEXT, row INTEGER, PRIMARY KEY (uuid, row)) WITHOUT ROWID;
    INSERT INTO ${index} SELECT lamning_uuid, rowid FROM ${quote(table)} WHERE lamning_uuid IS NOT NULL ORDER BY 1, 2`);
  const select = db.prepare<[unknown], Row>(
    `SELECT t.* FROM ${index} i CROSS JOIN ${quote(table)} t ON t.rowid = i.row WHERE i.uuid = ?`,
  );
  return (uuid) => select.all(uuid);
}

/** Streams the file's remains, one in memory at a time. */
export function* readRegister(file: string): Generator<{ entry: RegisterEntry; total: number }> {
  if (!existsSync(file)) {
    throw new Error('there is no such file (an area is written like "Sverige", "Uppsala län" or "Sigtuna kommun")');
  }
  let db: Database.Database | undefined;
  try {
    const opened = (db = new Database(file, { readonly: true }));
    const tables = db.prepare<[], string>("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
    checkLayout(db, tables);
    const related = (wanted: (table: string) => boolean) => {
      const lookups = tables.filter(wanted).map((table) => rowsByRemain(opened, table));
      return (uuid: unknown) => lookups.flatMap((lookup) => lookup(uuid));
    };
    const shapes = related((table) => SHAPE_TABLES.includes(table));
    const components = related((table) => table === 'ingaendelamning');
    const properties = related((table) => table === 'egenskap');
    const uncertainty = related((table) => table.normalize('NFC').endsWith('lägesosäkerhet'));
    const total = Number(db.prepare('SELECT count(*) FROM lamning').pluck().get());

    for (const remain of db.prepare<[], Row>('SELECT * FROM lamning').iterate()) {
      const entry = {
        remain,
        geometries: shapes(remain.uuid).map((row) => row.geometri),
        components: components(remain.uuid),
        properties: properties(remain.uuid),
        uncertainty: uncertainty(remain.uuid),
      };
      yield { entry, total };
    }
  } catch (error) {
    if (error instanceof Database.SqliteError && /NOTADB|CORRUPT/.test(error.code)) {
      throw new Error(`it is not a GeoPackage, or is damaged or cut short (${error.message})`);
    }
    throw error;
  } finally {
    db?.close();
  }
}
