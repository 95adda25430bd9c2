import path from 'node:path';
import Database from 'better-sqlite3';
import proj4 from 'proj4';
import wkx from 'wkx';
import { scratchFolder } from './scratch';

const SWEREF = '+proj=utm +zone=33 +ellps=GRS80 +units=m';
const HEADER = Buffer.from('47500001be0b0000', 'hex');
const SHAPE_TABLES = ['point', 'linestring', 'polygon'];
const DEFAULTS = {
  uuid: null,
  lamningsnummer: null,
  raa_nummer: null,
  lamningstyp: 'Stensättning',
  lamningsnamn: null,
  beskrivning: null,
  uttagsdatum: '2026-09-01',
  antikvariskbedomning: 'Fornlämning',
  aktualitetstatus: 'Bekräftad i fält',
  skadestatus: 'Ej skadad',
  undersokningsstatus: 'Ej undersökt',
  placering: 'Synlig ovan mark',
  lan: 'Uppsala',
  kommun: 'Knivsta',
  socken: null,
};

/** Shapes around a position, given in metres east and north of it. */
export function shapesAt({ lat, lon }) {
  const [east, north] = proj4('WGS84', SWEREF, [lon, lat]);
  const move = ([x, y]) => [east + x, north + y];
  const polygon = (...rings) => ({ type: 'Polygon', coordinates: rings.map((ring) => [...ring, ring[0]].map(move)) });
  return {
    point: () => ({ type: 'Point', coordinates: [east, north] }),
    line: (points) => ({ type: 'LineString', coordinates: points.map(move) }),
    polygon,
    square: (half) =>
      polygon([
        [-half, -half],
        [half, -half],
        [half, half],
        [-half, half],
      ]),
  };
}

/** Writes a file in the provider's layout. A remain is its `lamning` columns, `shapes`, `components` and `properties`. */
export function writeGeoPackage(remains, file = path.join(scratchFolder(), 'register.gpkg')): string {
  const db = new Database(file);
  const columns = Object.keys(DEFAULTS);
  db.exec(`BEGIN;
    CREATE TABLE lamning (fid INTEGER PRIMARY KEY, ${columns.map((name) => `${name} TEXT`)});
    CREATE TABLE ingaendelamning (lamning_uuid TEXT, lamningstyp TEXT, antal INTEGER);
    CREATE TABLE egenskap (lamning_uuid TEXT, typ TEXT, varde TEXT);
    CREATE TABLE gpkg_geometry_columns (table_name TEXT, srs_id INTEGER)`);
  for (const table of SHAPE_TABLES) {
    db.exec(`CREATE TABLE ${table} (fid INTEGER PRIMARY KEY, geometri BLOB, lamning_uuid TEXT);
      INSERT INTO gpkg_geometry_columns VALUES ('${table}', 3006)`);
  }
  const insert = db.prepare(`INSERT INTO lamning (${columns}) VALUES (${columns.map((name) => `@${name}`)})`);
  for (const { shapes = [], components = [], properties = [], ...row } of remains) {
    insert.run({ ...DEFAULTS, ...row });
    for (const shape of shapes) {
      const table = shape.type.replace('Multi', '').toLowerCase();
      const blob = Buffer.concat([HEADER, wkx.Geometry.parseGeoJSON(shape).toWkb()]);
      db.prepare(`INSERT INTO ${table} (geometri, lamning_uuid) VALUES (?, ?)`).run(blob, row.uuid);
    }
    for (const pair of components) db.prepare('INSERT INTO ingaendelamning VALUES (?, ?, ?)').run(row.uuid, ...pair);
    for (const pair of properties) db.prepare('INSERT INTO egenskap VALUES (?, ?, ?)').run(row.uuid, ...pair);
  }
  db.exec('COMMIT').close();
  return file;
}
