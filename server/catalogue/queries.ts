import { z } from 'zod';
import { DEFAULT_FILTER, placeFilterSchema } from '@/domain/filter';
import { latitudeSchema, longitudeSchema } from '@/domain/geo';
import { PLACE_TILE_MAX_ZOOM } from '@/domain/tiles';

const MAX_PAGE_SIZE = 500;
const MAX_SEARCH_LENGTH = 200;

const blankAsAbsent = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema);

const listText = z.string({ error: 'must be given once, as a comma-separated list' });
const splitList = (text: string) => text.split(',').map((item) => item.trim());

const numberList = (shape: string) =>
  listText
    .transform(splitList)
    .refine(
      (items) =>
        items.length === shape.split(',').length && items.every((item) => item && Number.isFinite(Number(item))),
      `must be the numbers ${shape}`,
    )
    .transform((items) => items.map(Number));

const chosen = (fallback: string[] = []) =>
  listText.optional().transform((text) => (text ? splitList(text) : fallback));

const { shape: filter } = placeFilterSchema;

export const filterQuerySchema = z.object({
  periods: chosen().pipe(filter.periods),
  themes: chosen().pipe(filter.themes),
  types: chosen().pipe(filter.types),
  visibility: chosen(DEFAULT_FILTER.visibility).pipe(filter.visibility),
});

const bboxSchema = numberList('west,south,east,north')
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(([west, south, east, north]) => west <= east && south <= north, 'must have west ≤ east and south ≤ north');

const nearSchema = numberList('lat,lon')
  .pipe(z.tuple([latitudeSchema, longitudeSchema]))
  .transform(([lat, lon]) => ({ lat, lon }));

export const listQuerySchema = filterQuerySchema
  .extend({
    bbox: bboxSchema.optional().describe('west,south,east,north'),
    near: nearSchema.optional().describe('lat,lon'),
    radiusM: blankAsAbsent(z.coerce.number().positive().optional()),
    q: z.string().max(0, 'text search is not supported here; use /search').optional(),
    limit: blankAsAbsent(z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50)),
    cursor: z.string().optional(),
  })
  .refine(({ near, radiusM }) => near !== undefined || radiusM === undefined, {
    path: ['radiusM'],
    error: 'needs near=lat,lon',
  });

export const searchQuerySchema = filterQuerySchema.extend({
  q: z.string().max(MAX_SEARCH_LENGTH, `must be at most ${MAX_SEARCH_LENGTH} characters`),
  near: blankAsAbsent(nearSchema.optional()).describe('lat,lon'),
});

export const tileQuerySchema = filterQuerySchema.extend({
  v: z.string().optional().describe('Ignored. A new value makes a map fetch its tiles again.'),
});

const wholeNumber = z
  .string()
  .regex(/^\d{1,9}$/, 'must be a whole number')
  .transform(Number);

export const tileAddressSchema = z
  .object({ z: wholeNumber.pipe(z.number().max(PLACE_TILE_MAX_ZOOM)), x: wholeNumber, y: wholeNumber })
  .refine((tile) => !(Math.max(tile.x, tile.y) >= 2 ** tile.z), 'x and y must be less than 2 to the power of z');
