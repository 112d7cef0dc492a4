import type { Point } from '@furrowline/contracts';
import {
  computeBounds,
  findCentreIntervals,
  type Interval,
  type Region,
  scanBands,
} from '../geometry';

/** A tile is 128 × 128 cells of one bit each: 128 rows of four 32-bit words. */
const TILE_SHIFT = 7;
const TILE_SIZE = 1 << TILE_SHIFT;
const TILE_WORD_COUNT = TILE_SIZE * 4;
/** Rows whose clip intervals are computed in one sweep of the region's edges. */
const CLIP_BLOCK_SIZE = 512;

/**
 * A sparse set of unit cells inside a region. Cell `column, row` is sampled at
 * exactly those coordinates, and the region has no negative coordinate.
 */
export interface CellGrid {
  getCellCount(): number;
  hasCell(column: number, row: number): boolean;
  fillConvexPolygon(vertices: readonly Point[]): void;
  /** Returns the cell count, then each tile as its key and its words. */
  exportWords(): Int32Array;
  importWords(words: Int32Array): void;
}

function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function createCellGrid(region: Region): CellGrid {
  const { maxX, maxY } = computeBounds(region[0]);
  const tileColumnCount = (maxX >> TILE_SHIFT) + 1;
  const tiles = new Map<number, Int32Array>();
  const clipBlocks: Interval[][][] = [];
  let cellCount = 0;

  /** Returns the half-open column ranges inside the region, for each row of a block. */
  function computeClipBlock(blockIndex: number): Interval[][] {
    return scanBands(region, {
      firstY: blockIndex * CLIP_BLOCK_SIZE,
      spacingM: 1,
      count: CLIP_BLOCK_SIZE,
      halfWidthM: 0,
    }).map(band =>
      findCentreIntervals(band).map(({ start, end }) => ({
        start: Math.ceil(start),
        end: Math.ceil(end),
      })),
    );
  }

  function fillColumns(row: number, start: number, end: number): void {
    const rowKey = (row >> TILE_SHIFT) * tileColumnCount;
    const rowOffset = (row & (TILE_SIZE - 1)) << 2;
    for (let column = start; column < end; column = (column | 31) + 1) {
      const key = rowKey + (column >> TILE_SHIFT);
      let tile = tiles.get(key);
      if (!tile) {
        tile = new Int32Array(TILE_WORD_COUNT);
        tiles.set(key, tile);
      }
      const wordIndex = rowOffset + ((column >> 5) & 3);
      const endMask = end > (column | 31) ? -1 : ~(-1 << (end & 31));
      const addedBits = (-1 << (column & 31)) & endMask & ~tile[wordIndex];
      if (addedBits !== 0) {
        tile[wordIndex] |= addedBits;
        cellCount += countBits(addedBits);
      }
    }
  }

  function fillClippedColumns(row: number, start: number, end: number): void {
    const blockIndex = (row / CLIP_BLOCK_SIZE) | 0;
    clipBlocks[blockIndex] ??= computeClipBlock(blockIndex);
    const intervals = clipBlocks[blockIndex][row % CLIP_BLOCK_SIZE];
    for (let index = 0; index < intervals.length; index++) {
      const inside = intervals[index];
      fillColumns(
        row,
        start > inside.start ? start : inside.start,
        end < inside.end ? end : inside.end,
      );
    }
  }

  function fillConvexPolygon(vertices: readonly Point[]): void {
    const firstRow = Math.max(0, Math.ceil(computeBounds(vertices).minY));
    // Two edges cross each row: the first stores its column and the second fills.
    const columns: number[] = [];
    let previous = vertices[vertices.length - 1];
    for (let index = 0; index < vertices.length; index++) {
      const vertex = vertices[index];
      const low = previous.y < vertex.y ? previous : vertex;
      const high = low === vertex ? previous : vertex;
      const slope = (high.x - low.x) / (high.y - low.y);
      const endY = Math.min(high.y, maxY);
      for (let row = Math.max(0, Math.ceil(low.y)); row < endY; row++) {
        const column = Math.ceil(low.x + (row - low.y) * slope);
        const otherColumn = columns[row - firstRow];
        if (otherColumn === undefined) {
          columns[row - firstRow] = column;
        } else if (column < otherColumn) {
          fillClippedColumns(row, column, otherColumn);
        } else if (column > otherColumn) {
          fillClippedColumns(row, otherColumn, column);
        }
      }
      previous = vertex;
    }
  }

  function hasCell(column: number, row: number): boolean {
    if (column < 0 || column > maxX || row < 0) {
      return false;
    }
    const tile = tiles.get(
      (row >> TILE_SHIFT) * tileColumnCount + (column >> TILE_SHIFT),
    );
    const wordIndex = ((row & (TILE_SIZE - 1)) << 2) + ((column >> 5) & 3);
    return tile !== undefined && (tile[wordIndex] & (1 << (column & 31))) !== 0;
  }

  function exportWords(): Int32Array {
    const words = new Int32Array(1 + tiles.size * (1 + TILE_WORD_COUNT));
    words[0] = cellCount;
    let offset = 1;
    tiles.forEach((tile, key) => {
      words[offset] = key;
      words.set(tile, offset + 1);
      offset += 1 + TILE_WORD_COUNT;
    });
    return words;
  }

  function importWords(words: Int32Array): void {
    tiles.clear();
    cellCount = words[0];
    for (let start = 2; start < words.length; start += 1 + TILE_WORD_COUNT) {
      tiles.set(words[start - 1], words.slice(start, start + TILE_WORD_COUNT));
    }
  }

  return {
    getCellCount: () => cellCount,
    hasCell,
    fillConvexPolygon,
    exportWords,
    importWords,
  };
}
