import { MAX_POINT_COUNT, type LatLon } from '@furrowline/contracts';
import { computeDistanceM } from '../../geodesy/geodesic';
import type { Task } from '../../tasks';
import { isZeroPosition, parsePosition } from '../coordinates';
import { ImportError, locateError } from '../ImportError';
import type { ItemCollector } from '../ItemCollector';
import { checkPointCount } from '../limits';
import { getCoordinateText } from './csvColumns';
import { findCsvLayout, type CsvLayout } from './csvLayout';
import { hasUndecodedText, readCsvChunks, type CsvRow } from './csvRows';
import { checkDeclaredDatum } from './declaredDatum';
import { isAnnotationRow } from './rowKinds';

const SPLIT_NUMBER = /^\s*[+-]?\d+,\d+\s*$/;
const SPLIT_PAIR = /^\s*[+-]?\d+,\s*\d+\s*,\s*[+-]?\d+,\s*\d+\s*$/;
/** A whole-degree position this close to a fractional one is valid, not split at decimal commas. */
const MAX_NEIGHBOUR_DISTANCE_M = 10_000;
/** Allowance for title rows and multi-line cells when lines are counted in place of rows. */
const MAX_NON_DATA_LINE_COUNT = 1000;

type RowFault = 'splitDecimal' | 'extraCells' | 'zeroPosition';

/** Consecutive points with one field or path name. */
interface PointGroup {
  name: string;
  startIndex: number;
}

function joinCells(cells: string[], startIndex: number, count: number): string {
  return cells
    .slice(startIndex, startIndex + count)
    .join(',')
    .normalize('NFKC');
}

function createRowError(code: RowFault, row: CsvRow): ImportError {
  return new ImportError(
    code,
    { value: row.cells.join(',') },
    { rowNumber: row.rowNumber },
  );
}

function applyHemisphere(
  valueDeg: number,
  cell: string | undefined,
  negativeLetter: string,
): number {
  return cell?.trim() === negativeLetter ? -Math.abs(valueDeg) : valueDeg;
}

function readRow(row: CsvRow, layout: CsvLayout): LatLon {
  const { cells, rowNumber } = row;
  const { partCount } = layout;
  if (
    partCount === 1 &&
    cells.length > layout.columnCount &&
    [layout.lat, layout.lon].some(index =>
      SPLIT_NUMBER.test(joinCells(cells, index, 2)),
    ) &&
    /^[\s\d.+-]+$/.test(
      joinCells(cells, Math.max(layout.lat, layout.lon) + 1, 1),
    )
  ) {
    throw createRowError('splitDecimal', row);
  }
  const latText = getCoordinateText(cells, layout.lat, partCount);
  const lonText = getCoordinateText(cells, layout.lon, partCount);
  try {
    const position = parsePosition(latText, lonText);
    // GNSS loggers write the hemisphere in the next column.
    if (Math.abs(layout.lat - layout.lon) === partCount + 1) {
      position.lat = applyHemisphere(
        position.lat,
        cells[layout.lat + partCount],
        'S',
      );
      position.lon = applyHemisphere(
        position.lon,
        cells[layout.lon + partCount],
        'W',
      );
    }
    return position;
  } catch (error) {
    throw hasUndecodedText(latText + lonText)
      ? new ImportError('wrongEncoding', {}, { rowNumber })
      : locateError(error, { rowNumber });
  }
}

/** Returns the fault that would explain `row` if its `position` turns out to be far from the others. */
function findPossibleFault(
  { cells }: CsvRow,
  position: LatLon,
  layout: CsvLayout,
): RowFault | null {
  if (isZeroPosition(position)) {
    return 'zeroPosition';
  }
  const firstIndex = Math.min(layout.lat, layout.lon);
  if (
    Number.isInteger(position.lat) &&
    [0, firstIndex].some(
      index =>
        index + 4 > firstIndex && SPLIT_PAIR.test(joinCells(cells, index, 4)),
    )
  ) {
    return 'splitDecimal';
  }
  return cells.length > layout.columnCount &&
    Math.max(layout.lat, layout.lon) > 1
    ? 'extraCells'
    : null;
}

/** Refuses an oversized file before its rows are parsed. */
function checkLineCount(text: string): void {
  const linePattern = /\d.*/g;
  let lineCount = 0;
  if (text.length > 4 * MAX_POINT_COUNT) {
    while (linePattern.test(text)) {
      checkPointCount(++lineCount - MAX_NON_DATA_LINE_COUNT);
    }
  }
}

/** Adds a path for each of `groups`, or one for all `points` where the names label single points. */
function collectPaths(
  points: LatLon[],
  groups: readonly PointGroup[],
  notices: CsvLayout['notices'] | undefined,
  collector: ItemCollector,
): void {
  if (groups.length < 2 || groups.length === points.length) {
    collector.addPath({ points, notices });
    return;
  }
  groups.forEach(({ name, startIndex }, index) =>
    collector.addPath({
      name,
      points: points.slice(startIndex, groups[index + 1]?.startIndex),
      notices,
    }),
  );
}

/** Reads one point per row. Any invalid row rejects the file. */
export function* parseCsv(
  rawText: string,
  collector: ItemCollector,
): Task<void> {
  // eslint-disable-next-line no-control-regex
  const text = rawText.replace(/\r\r\n|\r\n?|\x1a$/g, '\n');
  checkLineCount(text);
  const points: LatLon[] = [];
  const groups: PointGroup[] = [];
  const ambiguousRows: {
    code: RowFault;
    row: CsvRow;
    position: LatLon;
  }[] = [];
  let referencePosition: LatLon | undefined;
  let layout: CsvLayout | undefined;
  for (const { rows, progress } of readCsvChunks(text)) {
    for (const row of rows) {
      layout ??= findCsvLayout(rows);
      if (row.rowNumber < layout.firstDataRowNumber || isAnnotationRow(row)) {
        checkDeclaredDatum(row);
        continue;
      }
      const position = readRow(row, layout);
      const code = findPossibleFault(row, position, layout);
      if (code) {
        ambiguousRows.push({ code, row, position });
      } else {
        referencePosition ??= position;
      }
      // A merged spreadsheet cell is saved in its first row only.
      const name =
        layout.groupIndex < 0 ? '' : row.cells[layout.groupIndex]?.trim();
      if (groups.length === 0 || (name && name !== groups.at(-1)?.name)) {
        groups.push({ name, startIndex: points.length });
      }
      points.push(position);
    }
    for (const { code, row, position } of ambiguousRows.splice(0)) {
      if (
        !referencePosition ||
        computeDistanceM(referencePosition, position) > MAX_NEIGHBOUR_DISTANCE_M
      ) {
        throw createRowError(code, row);
      }
    }
    yield progress;
  }
  if (
    points.every(
      ({ lat, lon }) => lat === points[0].lat && lon === points[0].lon,
    )
  ) {
    throw new ImportError('tooFewPoints', {
      value: Math.min(points.length, 1),
    });
  }
  collectPaths(points, groups, layout?.notices, collector);
}
