import { findAxisIndices } from '../axisNames';
import { isValidPosition, parseDegrees, type Axis } from '../coordinates';
import { ImportError, locateError } from '../ImportError';
import type { ImportNotice } from '../types';
import type { CsvRow } from './csvRows';

const SAMPLE_ROW_COUNT = 60;
/** Consecutive positions of a path differ by less than this; counters and times do not. */
const MAX_STEP_DEG = 0.05;
const TOKYO_DATUM =
  /tokyo[ _]?datum|EPSG:?4301|日本測地系(?!\s*[(（]?20)|旧測地系|동경\s?측지계/i;
const PROJECTED_LABEL = /^\s*(easting|northing)\b/i;
const UNIT_LABEL = /^[\s([]*(-|°|(decimal )?deg(rees?)?|dd|度|도)[\s)\]]*$/i;
const SUMMARY_LABEL = /^(total|sum|average|mean|合計|平均|합계|평균)$/i;
const X_LABEL = /^(point_)?x([ _]?(coord(inate)?|座標|좌표))?\s*(\(.*\))?$/i;
const Y_LABEL = /^(point_)?y([ _]?(coord(inate)?|座標|좌표))?\s*(\(.*\))?$/i;

type AxisIndices = Record<Axis, number>;

export interface CsvLayout extends AxisIndices {
  firstDataRowNumber: number;
  /** Cells in the header, or in the narrowest row of a file that has none. */
  columnCount: number;
  notices: ImportNotice[];
}

/** Returns whether `row` is a comment or a spreadsheet's total or average. */
export function isAnnotationRow({ cells }: CsvRow): boolean {
  // `#1,43.06,141.35` is a numbered point, and `#N/A,#N/A` a failed formula.
  return cells[0][0] === '#'
    ? !/^#[A-Z/0]+[!?]?$|^###+$/.test(cells[0]) &&
        !cells.slice(1).some(isMostlyDigits)
    : SUMMARY_LABEL.test(cells[0]);
}

function isMostlyDigits(cell: string): boolean {
  const text = cell.normalize('NFKC').replace(/[\s.,]/g, '');
  return text !== '' && text.replace(/\D/g, '').length * 2 >= text.length;
}

/** A title has one cell, and does not resemble a position with a mistyped delimiter. */
function isTitleRow(row: CsvRow): boolean {
  const hasWord = /[a-z]{3}|[\u3040-\u9fff\uac00-\ud7af]{2}/i.test(
    row.cells[0],
  );
  return (
    isAnnotationRow(row) ||
    (row.cells.length === 1 && (hasWord || !isMostlyDigits(row.cells[0])))
  );
}

function readValidPairs(
  rows: readonly CsvRow[],
  indices: AxisIndices,
): number[][] {
  return rows
    .map(({ cells }) => [
      parseDegrees(cells[indices.lat] ?? '', 'lat'),
      parseDegrees(cells[indices.lon] ?? '', 'lon'),
    ])
    .filter(([lat, lon]) => isValidPosition(lat, lon));
}

/** Swaps `indices` where no row is valid in their order and most are in the other. */
function orientAxes(
  rows: readonly CsvRow[],
  indices: AxisIndices,
): AxisIndices {
  const swappedIndices = { lat: indices.lon, lon: indices.lat };
  const isSwapped =
    readValidPairs(rows, indices).length === 0 &&
    readValidPairs(rows, swappedIndices).length * 2 > rows.length;
  return isSwapped ? swappedIndices : indices;
}

function isContinuous(pairs: number[][]): boolean {
  const smallSteps = pairs
    .slice(1)
    .filter(
      ([lat, lon], index) =>
        Math.hypot(lat - pairs[index][0], lon - pairs[index][1]) < MAX_STEP_DEG,
    );
  return pairs.length > 1 && smallSteps.length * 2 >= pairs.length - 1;
}

/** Finds the first two adjacent columns that hold a path, which may follow a name, a counter or a time. */
function inferAxisIndices(rows: readonly CsvRow[]): AxisIndices {
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  const candidates = Array.from(
    { length: Math.min(columnCount - 1, SAMPLE_ROW_COUNT) },
    (_, index) => {
      const indices = orientAxes(rows, { lat: index, lon: index + 1 });
      return { indices, pairs: readValidPairs(rows, indices) };
    },
  ).filter(({ pairs }) => pairs.length * 2 >= rows.length);
  const [first, second] = candidates.filter(({ pairs }) => isContinuous(pairs));
  const startsWithLineNumber =
    second?.indices.lat === first?.indices.lon &&
    first?.pairs.every(([lat]) => Number.isInteger(lat));
  return (
    (startsWithLineNumber ? second : first ?? candidates[0])?.indices ?? {
      lat: 0,
      lon: 1,
    }
  );
}

function findHeaderLayout(
  header: CsvRow,
  dataRows: readonly CsvRow[],
): CsvLayout | null {
  const extent = {
    firstDataRowNumber: header.rowNumber + 1,
    columnCount: header.cells.length,
  };
  const namedIndices = findAxisIndices(header.cells);
  if (namedIndices) {
    const [nextRow] = dataRows;
    if (
      Object.values(namedIndices).every(index =>
        UNIT_LABEL.test(nextRow?.cells[index] ?? ''),
      )
    ) {
      extent.firstDataRowNumber = nextRow.rowNumber + 1;
    }
    return { ...namedIndices, ...extent, notices: [] };
  }
  const labels = header.cells.map(cell => cell.normalize('NFKC').trim());
  const lon = labels.findIndex(label => X_LABEL.test(label));
  const lat = labels.findIndex(label => Y_LABEL.test(label));
  // X is east in a GIS, and north in Japanese and Korean surveys.
  return lon >= 0 && lat >= 0
    ? {
        ...orientAxes(dataRows, { lat, lon }),
        ...extent,
        notices: ['columnsAssumed'],
      }
    : null;
}

function createHeaderError({ cells, rowNumber }: CsvRow): ImportError {
  const value = cells.join(', ');
  if (cells.some(cell => PROJECTED_LABEL.test(cell))) {
    return new ImportError('projectedCoordinates', { value }, { rowNumber });
  }
  const code = value.includes('\ufffd') ? 'wrongEncoding' : 'columnsNotFound';
  return new ImportError(code, { value }, { rowNumber });
}

function inferLayout(rows: readonly CsvRow[]): CsvLayout {
  const firstDataIndex = rows.findIndex(row => !isTitleRow(row));
  if (firstDataIndex < 0) {
    throw createHeaderError(rows[0]);
  }
  const dataRows = rows
    .slice(firstDataIndex)
    .filter(row => !isAnnotationRow(row));
  if (!dataRows[0].cells.some(isMostlyDigits)) {
    throw createHeaderError(dataRows[0]);
  }
  const indices = inferAxisIndices(dataRows);
  const columnCount = Math.max(
    Math.min(...dataRows.map(({ cells }) => cells.length)),
    indices.lat + 1,
    indices.lon + 1,
  );
  const notices: ImportNotice[] = columnCount > 2 ? ['columnsAssumed'] : [];
  return {
    ...indices,
    firstDataRowNumber: dataRows[0].rowNumber,
    columnCount,
    notices: indices.lat > indices.lon ? ['axesSwapped'] : notices,
  };
}

/** Determines where the positions are from the first rows of a file, of which there is at least one. */
export function findCsvLayout(firstRows: readonly CsvRow[]): CsvLayout {
  const rows = firstRows.slice(0, SAMPLE_ROW_COUNT);
  for (const [index, row] of rows.entries()) {
    if (readValidPairs([row], { lat: 0, lon: 1 }).length > 0) {
      break;
    }
    try {
      const datumName = TOKYO_DATUM.exec(row.cells.join(' '))?.[0];
      if (datumName) {
        throw new ImportError('tokyoDatum', { name: datumName });
      }
      const layout = findHeaderLayout(row, rows.slice(index + 1));
      if (layout) {
        return layout;
      }
    } catch (error) {
      throw locateError(error, { rowNumber: row.rowNumber });
    }
  }
  return inferLayout(rows);
}
