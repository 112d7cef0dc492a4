import { ImportError } from '../ImportError';
import type { CsvRow } from './csvRows';

const TOKYO_DATUM =
  /tokyo[ _]?datum|datum\W+tokyo|\(tokyo\)|EPSG:?4301|bessel|ベッセル|베셀|日本測地系(?!\s*[(（]?20)|旧測地系|동경\s?측지계/i;
const DATUM_LABEL = /^\s*(datum|crs|測地系|座標系|측지계|좌표계)\s*$/i;

/** Refuses a title, header or comment that names the Tokyo Datum or its ellipsoid. */
export function checkDeclaredDatum({ cells, rowNumber }: CsvRow): void {
  const name = TOKYO_DATUM.exec(cells.join(' '))?.[0];
  if (name) {
    throw new ImportError('tokyoDatum', { name }, { rowNumber });
  }
}

/** Refuses `dataRows` that name the Tokyo Datum in the column that `header` labels as the datum. */
export function checkDatumColumn(
  header: CsvRow,
  dataRows: readonly CsvRow[],
): void {
  const index = header.cells.findIndex(cell => DATUM_LABEL.test(cell));
  for (const { cells, rowNumber } of index < 0 ? [] : dataRows) {
    checkDeclaredDatum({ cells: ['datum', cells[index]], rowNumber });
  }
}
