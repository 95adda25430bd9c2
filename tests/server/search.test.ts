import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { beginCatalogue } from '@/server/catalogue/builder';
import { scratchFolder } from '../support/scratch';
import { openServer, serverForTest } from '../support/server';

const remain = (id, lat, facts, rest = {}) => ({
  id: `r-${id}`,
  lat,
  lon: 18,
  visibility: 'visible',
  facts: { typeName: 'Fornborg', ...facts },
  ...rest,
});
const area = { parish: 'Husby-Långhundra', municipality: 'Knivsta' };
const records = [
  remain(
    'broborg',
    60,
    { ...area, name: 'Broborg', raaNumber: 'Husby-Långhundra 156:1' },
    { registerId: 'L1943:7827' },
  ),
  remain('south', 59, area),
  remain('named', 65, { typeName: 'Runristning', name: 'Fornborgsstenen' }),
  remain('undated', 61, { typeName: 'Okänd sort' }),
  remain('gone', 62, { name: 'Rivna skansen' }, { visibility: 'gone' }),
];

let server;
beforeAll(async () => {
  const DATA_DIR = scratchFolder();
  const builder = beginCatalogue(DATA_DIR);
  records.forEach(builder.add);
  builder.commit(['test']);
  server = await openServer({ DATA_DIR });
});
afterAll(() => server.close());

const ask = (q, rest = {}) => server.inject(`/search?${new URLSearchParams({ q, ...rest })}`);
const found = async (q, rest = {}) => (await ask(q, rest)).json().places.map(({ id }) => id.slice(2));

describe('search', () => {
  it.each(['BROB', '"broborg', 'bröborg*', 'L1943:7827', 'langhundra 156:1', 'broborg hill fort knivsta'])(
    'finds Broborg by %s',
    async (q) => {
      expect(await found(q)).toEqual(['broborg']);
    },
  );

  it.each(['', ' * ', 'broborg OR fornborg', 'name:broborg', 'rivna'])('finds no place by "%s"', async (q) => {
    expect(await found(q)).toEqual([]);
  });

  it('puts names before types, then the nearest', async () => {
    expect(await found('fornborg', { near: '59,18' })).toEqual(['named', 'south', 'broborg']);
    expect(await found('fornborg', { near: '61,18' })).toEqual(['named', 'broborg', 'south']);
  });

  it('obeys the filter', async () => {
    expect(await found('fornborg', { themes: 'runeStones' })).toEqual(['named']);
    expect(await found('rivna', { visibility: 'gone' })).toEqual(['gone']);
  });

  it('finds parishes and types', async () => {
    expect((await ask('langhundra')).json().towns).toContainEqual({
      kind: 'parish',
      name: area.parish,
      municipality: 'Knivsta',
      lat: 59.5,
      lon: 18,
    });
    expect((await ask('hill fort')).json().filters).toMatchObject([{ title: 'Fornborg' }]);
  });

  it('finds towns before any import', async () => {
    const { towns } = (await (await serverForTest()).inject('/search?q=goteborg')).json();
    expect(towns[0]).toMatchObject({ kind: 'town', name: 'Göteborg' });
  });

  it('takes any text of up to 200 characters', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
        async (q) => (await ask(q)).statusCode === 200,
      ),
    );
    expect([(await ask('a'.repeat(200))).statusCode, (await ask('a'.repeat(201))).statusCode]).toEqual([200, 400]);
  });
});

it('counts each choice with the other groups as they are', async () => {
  const counts = async (query) => (await server.inject(`/places/counts?${query}`)).json();
  expect(await counts('themes=forts')).toMatchObject({
    total: 2,
    themes: { forts: 2, runeStones: 1, graves: 0 },
    periods: { ironAge: 2, '1900-': 0 },
    undatedHidden: 0,
  });
  expect(await counts('periods=1900-')).toMatchObject({ total: 0, themes: { forts: 0 }, undatedHidden: 1 });
});
