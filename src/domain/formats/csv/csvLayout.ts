import { findAxisIndices, isSexagesimalLabel } from '../axisNames';
import { parseDecimal, type Axis } from '../coordinates';
import { ImportError, locateError } from '../ImportError';
import type { ImportNotice } from '../types';
import {
  countParts,
  isContinuous,
  orientAxes,
  readValidPositions,
  type AxisColumns,
} from './csvColumns';
import { hasUndecodedText, type CsvRow } from './csvRows';
import { checkDatumColumn } from './declaredDatum';
import { inferColumns } from './inferColumns';
import { isAnnotationRow, isMostlyDigits, isTitleRow } from './rowKinds';

const SAMPLE_ROW_COUNT = 60;
const PROJECTED_LABEL = /^\s*(easting|northing)\b/i;
const UNIT_LABEL = /^[\s([]*(-|°|(decimal )?deg(rees?)?|dd|度|도)[\s)\]]*$/i;
const GROUP_LABEL =
  /^\s*(field([ _]?(name|id))?|(path|line)[ _]?name|(圃場|ほ場)(名|番号)?|経路名|필지\s?(명|번호)?|경로명)\s*$/i;
const XY_LABEL =
  /^(?:point_|(?:座標|좌표)[ _(]?)?([xy])\)?(?:[ _]?(?:coord(?:inate)?|座標|좌표))?\s*(?:\(.*\))?$/i;

export interface CsvLayout extends AxisColumns {
  firstDataRowNumber: number;
  /** Cells in the header, or in the narrowest row of a file that has none. */
  columnCount: number;
  /** The column that names the field or path of each point, or -1. */
  groupIndex: number;
  notices: ImportNotice[];
}

/** Refuses `43.0336` under a label that announces minutes and seconds: it may mean 43°03′36″. */
function checkUnpacked(
  header: CsvRow,
  dataRows: readonly CsvRow[],
  index: number,
): void {
  const row =
    isSexagesimalLabel(header.cells[index]) &&
    dataRows.find(({ cells }) => !Number.isNaN(parseDecimal(cells[index])));
  if (row) {
    throw new ImportError(
      'packedDegrees',
      { value: row.cells[index] },
      { rowNumber: row.rowNumber },
    );
  }
}

function findGroupIndex(header: CsvRow): number {
  return header.cells.findIndex(cell => GROUP_LABEL.test(cell));
}

function createNamedLayout(
  header: CsvRow,
  nextRows: readonly CsvRow[],
  indices: Record<Axis, number>,
): CsvLayout {
  const hasUnitRow = Object.values(indices).every(index =>
    UNIT_LABEL.test(nextRows[0]?.cells[index] ?? ''),
  );
  const lastHeaderRow = hasUnitRow ? nextRows[0] : header;
  const dataRows = nextRows
    .slice(hasUnitRow ? 1 : 0)
    .filter(row => !isAnnotationRow(row));
  const partCount = countParts(dataRows, indices);
  if (partCount === 1) {
    checkUnpacked(header, dataRows, indices.lat);
  }
  return {
    ...indices,
    partCount,
    firstDataRowNumber: lastHeaderRow.rowNumber + 1,
    columnCount: Math.max(
      header.cells.length,
      Math.max(indices.lat, indices.lon) + partCount,
    ),
    groupIndex: findGroupIndex(header),
    notices: [],
  };
}

function findXyLayout(
  header: CsvRow,
  dataRows: readonly CsvRow[],
): CsvLayout | null {
  const letters = header.cells.map(cell =>
    XY_LABEL.exec(cell.normalize('NFKC').trim())?.[1].toLowerCase(),
  );
  const [lon, lat] = [letters.indexOf('x'), letters.indexOf('y')];
  if (lon < 0 || lat < 0) {
    return null;
  }
  // X is east in a GIS, and north in Japanese and Korean surveys.
  const columns = orientAxes(dataRows, { lat, lon, partCount: 1 });
  const positions = readValidPositions(dataRows, columns);
  // Metres from a local origin can be within the range of degrees.
  if (positions.length > 1 && !isContinuous(positions)) {
    throw new ImportError('projectedCoordinates', {
      value: header.cells.join(', '),
    });
  }
  return {
    ...columns,
    firstDataRowNumber: header.rowNumber + 1,
    columnCount: header.cells.length,
    groupIndex: findGroupIndex(header),
    notices: ['columnsAssumed'],
  };
}

function findHeaderLayout(
  header: CsvRow,
  nextRows: readonly CsvRow[],
): CsvLayout | null {
  const indices = findAxisIndices(header.cells);
  if (!indices) {
    return findXyLayout(header, nextRows);
  }
  // A title, or a header in another language, may name the axes above the last header.
  const nextCells = nextRows[0]?.cells ?? [];
  return !/\d/.test(nextCells.join('').normalize('NFKC')) &&
    findAxisIndices(nextCells)
    ? null
    : createNamedLayout(header, nextRows, indices);
}

function createHeaderError({ cells, rowNumber }: CsvRow): ImportError {
  const value = cells.join(', ');
  if (cells.some(cell => PROJECTED_LABEL.test(cell))) {
    return new ImportError('projectedCoordinates', { value }, { rowNumber });
  }
  const code = hasUndecodedText(value) ? 'wrongEncoding' : 'columnsNotFound';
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
  const unknownHeader = dataRows.find(
    ({ cells }, index) =>
      (index === 0 || cells.some(hasUndecodedText)) &&
      !cells.some(isMostlyDigits),
  );
  if (unknownHeader) {
    throw createHeaderError(unknownHeader);
  }
  const columns = inferColumns(dataRows);
  const columnCount = Math.max(
    Math.min(...dataRows.map(({ cells }) => cells.length)),
    Math.max(columns.lat, columns.lon) + columns.partCount,
  );
  const notices: ImportNotice[] = columnCount > 2 ? ['columnsAssumed'] : [];
  return {
    ...columns,
    firstDataRowNumber: dataRows[0].rowNumber,
    columnCount,
    groupIndex: -1,
    notices: columns.lat > columns.lon ? ['axesSwapped'] : notices,
  };
}

/** Determines where the positions are from the first rows of a file, of which there is at least one. */
export function findCsvLayout(firstRows: readonly CsvRow[]): CsvLayout {
  const rows = firstRows.slice(0, SAMPLE_ROW_COUNT);
  for (const [index, row] of rows.entries()) {
    if (
      readValidPositions([row], { lat: 0, lon: 1, partCount: 1 }).length > 0
    ) {
      break;
    }
    const nextRows = rows.slice(index + 1);
    checkDatumColumn(row, nextRows);
    try {
      const layout = findHeaderLayout(row, nextRows);
      if (layout) {
        return layout;
      }
    } catch (error) {
      throw locateError(error, { rowNumber: row.rowNumber });
    }
  }
  return inferLayout(rows);
}
