import type { LatLon } from '@furrowline/contracts';
import { isValidPosition, parseDegrees, type Axis } from '../coordinates';
import type { CsvRow } from './csvRows';

/** Consecutive positions of a path differ by less than this; counters and metres do not. */
const MAX_STEP_DEG = 0.05;
const INTEGER = /^\s*-?\d+\s*$/;
const MINUTES_OR_SECONDS = /^\s*[0-5]?\d([.,]\d+)?\s*$/;

/** The index of each coordinate's first column. */
export interface AxisColumns extends Record<Axis, number> {
  /** Columns per coordinate: 1, or 2 with minutes, or 3 with seconds too. */
  partCount: number;
}

export function getCoordinateText(
  cells: readonly string[],
  index: number,
  partCount: number,
): string {
  return partCount === 1
    ? cells[index] ?? ''
    : // The marker makes a missing part invalid, where a blank would shift the others.
      Array.from(
        { length: partCount },
        (_, offset) => cells[index + offset]?.trim() || '?',
      ).join(' ');
}

export function isIntegerColumn(
  rows: readonly CsvRow[],
  index: number,
): boolean {
  return rows.every(({ cells }) => INTEGER.test(cells[index] ?? ''));
}

/** Returns whether at least half of the cells in column `index` satisfy `predicate`. */
export function isMajority(
  rows: readonly CsvRow[],
  index: number,
  predicate: (cell: string) => boolean,
): boolean {
  const matches = rows.filter(({ cells }) => predicate(cells[index] ?? ''));
  return matches.length * 2 >= rows.length;
}

/** Counts the columns of whole degrees, minutes and seconds that start at both `lat` and `lon`. */
export function countParts(
  rows: readonly CsvRow[],
  { lat, lon }: Record<Axis, number>,
): number {
  const hasPart = (offset: number): boolean =>
    offset < Math.abs(lat - lon) &&
    [lat + offset, lon + offset].every(
      index =>
        isMajority(rows, index - 1, cell => INTEGER.test(cell)) &&
        !rows.some(({ cells }) => /\d[.,]\d/.test(cells[index - 1] ?? '')) &&
        isMajority(rows, index, cell => MINUTES_OR_SECONDS.test(cell)),
    );
  if (!hasPart(1)) {
    return 1;
  }
  return hasPart(2) ? 3 : 2;
}

export function readValidPositions(
  rows: readonly CsvRow[],
  columns: AxisColumns,
): LatLon[] {
  const readDegrees = (cells: string[], axis: Axis): number =>
    parseDegrees(
      getCoordinateText(cells, columns[axis], columns.partCount),
      axis,
    );
  return rows
    .map(({ cells }) => ({
      lat: readDegrees(cells, 'lat'),
      lon: readDegrees(cells, 'lon'),
    }))
    .filter(({ lat, lon }) => isValidPosition(lat, lon));
}

/** Swaps `columns` where no row is valid in their order and most are in the other. */
export function orientAxes(
  rows: readonly CsvRow[],
  columns: AxisColumns,
): AxisColumns {
  const swappedColumns = { ...columns, lat: columns.lon, lon: columns.lat };
  const isSwapped =
    readValidPositions(rows, columns).length === 0 &&
    readValidPositions(rows, swappedColumns).length * 2 > rows.length;
  return isSwapped ? swappedColumns : columns;
}

export function isContinuous(positions: readonly LatLon[]): boolean {
  const smallSteps = positions
    .slice(1)
    .filter(
      ({ lat, lon }, index) =>
        Math.hypot(lat - positions[index].lat, lon - positions[index].lon) <
        MAX_STEP_DEG,
    );
  return positions.length > 1 && smallSteps.length * 2 >= positions.length - 1;
}
