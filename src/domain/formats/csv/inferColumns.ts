import type { LatLon } from '@furrowline/contracts';
import { ImportError } from '../ImportError';
import {
  countParts,
  isContinuous,
  isIntegerColumn,
  isMajority,
  orientAxes,
  readValidPositions,
  type AxisColumns,
} from './csvColumns';
import { isCoordinateCell, type CsvRow } from './csvRows';

const MAX_COLUMN_COUNT = 60;
/** Heights, speeds and accuracies have at most this many decimals; measured degrees have more. */
const MAX_MEASUREMENT_DECIMAL_COUNT = 4;
const TIME_OF_DAY = /^\s*([01]?\d|2[0-3]):\d\d[\d:.]*\s*$/;

function hasGnssPrecision(positions: readonly LatLon[]): boolean {
  const isPrecise = (valueDeg: number): boolean =>
    Number(valueDeg.toFixed(MAX_MEASUREMENT_DECIMAL_COUNT)) !== valueDeg;
  return (
    positions.some(({ lat }) => isPrecise(lat)) &&
    positions.some(({ lon }) => isPrecise(lon))
  );
}

function listNumericColumns(rows: readonly CsvRow[]): number[] {
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from(
    { length: Math.min(columnCount, MAX_COLUMN_COUNT) },
    (_, index) => index,
  ).filter(index =>
    isMajority(
      rows,
      index,
      cell => isCoordinateCell(cell) && !TIME_OF_DAY.test(cell),
    ),
  );
}

/** Returns the first of `pairs`. Throws where only a later one has a value that must be a longitude. */
function selectCoarsePair(
  rows: readonly CsvRow[],
  pairs: readonly AxisColumns[],
): AxisColumns {
  const longitudePairIndex = pairs.findIndex(
    columns => Math.abs(readValidPositions(rows, columns)[0].lon) > 90,
  );
  if (longitudePairIndex > 0) {
    const [{ cells, rowNumber }] = rows;
    throw new ImportError(
      'ambiguousColumns',
      { value: cells.join(', ') },
      { rowNumber },
    );
  }
  return pairs[0];
}

/** Finds the coordinates among the names, counters, times and measurements of `rows`, which have no header. */
export function inferColumns(rows: readonly CsvRow[]): AxisColumns {
  const indices = listNumericColumns(rows);
  const listCandidates = (partCount: number): AxisColumns[] =>
    indices
      .slice(partCount)
      .map((lon, offset) =>
        orientAxes(rows, { lat: indices[offset], lon, partCount }),
      );
  const isPath = (columns: AxisColumns): boolean =>
    isContinuous(readValidPositions(rows, columns));
  const hasFractions = ({ lat, lon, partCount }: AxisColumns): boolean =>
    ![lat, lon].some(index => isIntegerColumn(rows, index + partCount - 1));

  const pairs = listCandidates(1);
  // Coarse coordinates resemble measurements, so only counters may precede them.
  const leadingPairs = pairs.filter((_, offset) =>
    indices.slice(0, offset).every(index => isIntegerColumn(rows, index)),
  );
  const pathPairs = pairs.filter(isPath).filter(hasFractions);
  return (
    pathPairs.find(columns =>
      hasGnssPrecision(readValidPositions(rows, columns)),
    ) ??
    (leadingPairs.includes(pathPairs[0])
      ? selectCoarsePair(rows, pathPairs)
      : undefined) ??
    // Whole minutes without seconds could be decimals after a comma.
    [...listCandidates(3), ...listCandidates(2).filter(hasFractions)].find(
      columns =>
        countParts(rows, columns) === columns.partCount && isPath(columns),
    ) ??
    leadingPairs.find(hasFractions) ??
    leadingPairs.find(isPath) ??
    pairs[0] ?? { lat: 0, lon: 1, partCount: 1 }
  );
}
