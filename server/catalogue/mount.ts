import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { filterParams, type PlaceFilter } from '@/domain/filter';
import { placeIdSchema, placeSchema } from '@/domain/place';
import { REMAIN_TYPES } from '@/domain/remains/types';
import { filterCountsSchema, healthSchema, placePageSchema, problemSchema, searchReplySchema } from '@/domain/replies';
import { version as release } from '@/package.json';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { countPlaces } from './counts';
import { listPlaces } from './listing';
import { filterQuerySchema, listQuerySchema, searchQuerySchema, tileAddressSchema, tileQuerySchema } from './queries';
import { searchCatalogue } from './search';
import { followCatalogue, type Snapshot } from './snapshot';
import { encodeTile } from './tile';
import { readMapTowns, type TownEntry } from './towns';

export interface CatalogueService {
  /** Set by whoever imports in this process, and shown by /health. */
  importing: boolean;
  /** Opens a swapped file now, rather than at the next request. */
  reload(): void;
}

declare module 'fastify' {
  interface FastifyInstance {
    catalogue: CatalogueService;
  }
}

const CACHED_TILES = 4000;
const KNOWN_TYPES = new Set<string>(REMAIN_TYPES.map(({ code }) => code));

/** The catalogue may hold types that are newer than our table. */
function refuseUnknownTypes({ index }: Snapshot, { types }: PlaceFilter): void {
  const unknown = types.find(
    (code) => !KNOWN_TYPES.has(code) && !index.classes.some(({ remainTypeCode }) => remainTypeCode === code),
  );
  if (unknown !== undefined) {
    throw new Refusal(400, 'invalid_request', `types: "${unknown.slice(0, 80)}" is not a remain type code`);
  }
}

function serveTiles(api: Api, current: () => Snapshot): void {
  const tiles = new LRUCache<string, Buffer>({ max: CACHED_TILES });
  api.get(
    '/tiles/places/:z/:x/:y.mvt',
    { schema: { summary: 'Clustered vector tile', params: tileAddressSchema, querystring: tileQuerySchema } },
    ({ params, query, headers }, reply) => {
      const snapshot = current();
      refuseUnknownTypes(snapshot, query);
      const identity = JSON.stringify([release, snapshot.version, params, filterParams(query)]);
      const tag = `"${createHash('sha256').update(identity).digest('base64url').slice(0, 22)}"`;
      reply.header('etag', `W/${tag}`).header('cache-control', 'public, no-cache');
      if (headers['if-none-match']?.includes(tag)) return reply.status(304).send();
      const tile = tiles.get(tag) ?? encodeTile(snapshot, params, query);
      tiles.set(tag, tile);
      return reply.type('application/vnd.mapbox-vector-tile').send(tile);
    },
  );
}

function serveSearch(api: Api, current: () => Snapshot): void {
  let mapTowns: TownEntry[] | undefined;
  api.get(
    '/search',
    {
      schema: {
        summary: 'Places, towns and types that the words name',
        querystring: searchQuerySchema,
        response: { 200: searchReplySchema, 400: problemSchema },
      },
    },
    ({ query }) => {
      const snapshot = current();
      refuseUnknownTypes(snapshot, query);
      mapTowns ??= readMapTowns();
      return searchCatalogue(snapshot, mapTowns, query);
    },
  );
}

export async function mountCatalogue(api: Api): Promise<void> {
  const { current, close } = followCatalogue(api.settings.DATA_DIR);
  api.decorate('catalogue', { importing: false, reload: () => void current() });
  api.addHook('onClose', async () => close());
  api.catalogue.reload();

  api.get('/health', { schema: { summary: 'State of the server', response: { 200: healthSchema } } }, (_, reply) => {
    const { index, version } = current();
    reply.header('cache-control', 'no-store');
    return { status: 'ok' as const, remains: index.key.length, importing: api.catalogue.importing, version };
  });

  api.get(
    '/places',
    {
      schema: {
        summary: 'Places in a box or near a point',
        querystring: listQuerySchema,
        response: { 200: placePageSchema, 400: problemSchema },
      },
    },
    ({ query }) => {
      const snapshot = current();
      refuseUnknownTypes(snapshot, query);
      return listPlaces(snapshot, query);
    },
  );

  api.get(
    '/places/counts',
    {
      schema: {
        summary: 'How many places a filter and each of its choices match',
        querystring: filterQuerySchema,
        response: { 200: filterCountsSchema, 400: problemSchema },
      },
    },
    ({ query }) => {
      const snapshot = current();
      refuseUnknownTypes(snapshot, query);
      return countPlaces(snapshot.index, query);
    },
  );

  api.get(
    '/places/:id',
    {
      schema: {
        summary: 'One whole place',
        params: z.object({ id: placeIdSchema }),
        response: { 200: placeSchema, 404: problemSchema },
      },
    },
    ({ params }) => {
      const place = current().placeById(params.id);
      if (!place) throw new Refusal(404, 'not_found', `There is no place with the id ${params.id}.`);
      return place;
    },
  );

  serveSearch(api, current);
  serveTiles(api, current);
}
