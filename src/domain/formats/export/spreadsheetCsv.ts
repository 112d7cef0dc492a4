import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';
/** Text that Excel would evaluate, or turn into a number or a date, as it does the lot number `3-15`. */
const CONVERTIBLE_TEXT =
  /^[\t\r]|^\s*[=+\-@＝＋－＠]|^[\d０-９][\d０-９\s/:.,%eE－-]*$/;

/** A string is text and stays text. `{ literal }` is written for the spreadsheet to interpret. */
export type SpreadsheetCell = string | { literal: string };

function formatCell(cell: SpreadsheetCell): string {
  if (typeof cell !== 'string') {
    return cell.literal;
  }
  return CONVERTIBLE_TEXT.test(cell) ? `'${cell}` : cell;
}

/** Formats a CSV file for Excel, which reads it in the system's code page unless it has a byte order mark. */
export function formatSpreadsheetCsv(
  rows: readonly SpreadsheetCell[][],
): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(
    rows.map(cells => cells.map(formatCell)),
  )}\r\n`;
}
