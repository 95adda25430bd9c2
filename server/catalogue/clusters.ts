import type { Bounds } from '@/domain/geo';
import { PIN_KINDS, type PinKind } from '@/domain/themes';
import { PIN_SPACING_PX } from '@/domain/tiles';
import { CELL_LEVELS, cellSpan, worldX } from './grid';
import type { PointIndex } from './pointIndex';

export const TILE_EXTENT = 4096;
const TILE_PX = 512;
const CELLS_ACROSS = 2 ** CELL_LEVELS;
const CELL_SIZE = TILE_EXTENT / CELLS_ACROSS;
const SPACING = (PIN_SPACING_PX * TILE_EXTENT) / TILE_PX;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** In tile units, from the tile's north-west corner. */
type Spot = [x: number, y: number];

interface Members {
  count: number;
  pin: PinKind;
  bounds: Bounds;
  /** The index position of one of them. */
  position: number;
}

export interface Cluster extends Members {
  spot: Spot;
}

interface Cell {
  column: number;
  row: number;
  members: Members;
  centroid: Spot;
  /** The nearest spot to the centroid that is half the spacing away from the cell's edges. */
  retreat: Spot;
}

const LEFT_OUT = -1;

function tally({ classId, lat, lon, y }: PointIndex, pinOfClass: Int8Array, start: number, end: number) {
  const pinCounts = new Uint32Array(PIN_KINDS.length);
  let count = 0;
  let position = start;
  let lonSum = 0;
  let ySum = 0;
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let at = start; at < end; at++) {
    const pin = pinOfClass[classId[at]];
    if (pin === LEFT_OUT) continue;
    pinCounts[pin]++;
    count++;
    position = at;
    lonSum += lon[at];
    ySum += y[at];
    if (lon[at] < west) west = lon[at];
    if (lon[at] > east) east = lon[at];
    if (lat[at] < south) south = lat[at];
    if (lat[at] > north) north = lat[at];
  }
  if (count === 0) return undefined;
  const pin = PIN_KINDS[pinCounts.indexOf(Math.max(...pinCounts))];
  const members: Members = { count, pin, position, bounds: [west, south, east, north] };
  return { members, meanX: worldX(lonSum / count), meanY: ySum / count };
}

const withinCell = (value: number, cell: number, margin: number) =>
  Math.min(Math.max(value, cell * CELL_SIZE + margin), (cell + 1) * CELL_SIZE - margin);

/** The tile's occupied cells, and those of the ring around it. */
function occupiedCells(index: PointIndex, matching: Uint8Array, { z, x, y }: TileAddress): Cell[] {
  const pinOfClass = Int8Array.from(index.classes, ({ pin }, id) => (matching[id] ? PIN_KINDS.indexOf(pin) : LEFT_OUT));
  const inTile = (share: number, tile: number) => Math.floor((share * 2 ** z - tile) * TILE_EXTENT);
  const cells: Cell[] = [];
  for (let row = -1; row <= CELLS_ACROSS; row++) {
    for (let column = -1; column <= CELLS_ACROSS; column++) {
      const span = cellSpan(index.key, z + CELL_LEVELS, x * CELLS_ACROSS + column, y * CELLS_ACROSS + row);
      const found = tally(index, pinOfClass, ...span);
      if (!found) continue;
      const centroid: Spot = [inTile(found.meanX, x), inTile(found.meanY, y)];
      const retreat: Spot = [withinCell(centroid[0], column, SPACING / 2), withinCell(centroid[1], row, SPACING / 2)];
      cells.push({ column, row, members: found.members, centroid, retreat });
    }
  }
  return cells;
}

const tooClose = (a: Spot, b: Spot) => Math.hypot(a[0] - b[0], a[1] - b[1]) < SPACING;

/**
 * One point for each occupied 64 px cell. It sits at its members' centroid, unless a neighbour could then cover it,
 * whether that one stays or retreats. Only adjacent cells decide this, so the spacing also holds between tiles.
 */
export function clusterTile(index: PointIndex, matching: Uint8Array, address: TileAddress): Cluster[] {
  const cells = occupiedCells(index, matching, address);
  return cells
    .filter(({ column, row }) => Math.min(column, row) >= 0 && Math.max(column, row) < CELLS_ACROSS)
    .map((cell) => {
      const crowded = cells.some(
        (other) =>
          other !== cell && (tooClose(cell.centroid, other.centroid) || tooClose(cell.centroid, other.retreat)),
      );
      return { ...cell.members, spot: crowded ? cell.retreat : cell.centroid };
    });
}
