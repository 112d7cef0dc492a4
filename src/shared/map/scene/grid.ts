import type { Position } from 'geojson';
import type { MapCamera, MapSource } from '../../../platform/ports/map';
import { MAP_COLORS } from '../../constants/theme';
import { projectToWorld, unprojectFromWorld } from '../projection';
import {
  createLineLayer,
  createLines,
  createSource,
  toPosition,
} from './features';

/** A tile is 512 to 1,024 points wide on screen, so a cell is 64 to 128. */
const CELLS_PER_TILE = 8;
const MARGIN_TILE_COUNT = 3;

const LAYERS = [
  createLineLayer('grid', 'grid', { lineColor: MAP_COLORS.grid, lineWidth: 1 }),
];

interface Tile {
  zoom: number;
  column: number;
  row: number;
}

/** Returns the tile under the camera. The grid changes only when this tile does. */
export function getCentreTile(camera: MapCamera): Tile {
  const zoom = Math.floor(camera.zoom);
  const { x, y } = projectToWorld(camera.centre);
  return {
    zoom,
    column: Math.floor(x * 2 ** zoom),
    row: Math.floor(y * 2 ** zoom),
  };
}

/** Builds the grey grid around a tile. It shows wherever no imagery covers it. */
export function buildGridSource({ zoom, column, row }: Tile): MapSource {
  const toWorld = (tileIndex: number): number =>
    Math.min(1, Math.max(0, tileIndex / 2 ** zoom));
  const getPosition = (columnOffset: number, rowOffset: number): Position =>
    toPosition(
      unprojectFromWorld({
        x: toWorld(column + columnOffset),
        y: toWorld(row + rowOffset),
      }),
    );
  const start = -MARGIN_TILE_COUNT;
  const end = MARGIN_TILE_COUNT + 1;
  const lines: Position[][] = [];
  for (let offset = start; offset <= end; offset += 1 / CELLS_PER_TILE) {
    lines.push(
      [getPosition(offset, start), getPosition(offset, end)],
      [getPosition(start, offset), getPosition(end, offset)],
    );
  }
  return createSource('grid', LAYERS, [createLines('grid', lines)]);
}
