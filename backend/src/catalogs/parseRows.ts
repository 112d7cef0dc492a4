import Papa from 'papaparse';
import { z } from 'zod';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title or notes may precede the header row. */
const MAX_HEADER_ROW_NUMBER = 20;

const COLUMN_ALIASES = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lon'],
  ['lng', 'lon'],
  ['e-mail', 'email'],
]);

export interface SourceRow {
  /** Identifies the row in an error message. */
  location: string;
  /** Values by normalised column name. */
  cells: Record<string, unknown>;
}

function normalizeColumnName(name: string): string {
  const normalizedName = name.normalize('NFKC').trim().toLowerCase();
  return COLUMN_ALIASES.get(normalizedName) ?? normalizedName;
}

function findHeader(
  text: string,
  columnNames: string[],
): { delimiter: string; headerIndex: number } {
  let missingNames = columnNames;
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, preview: MAX_HEADER_ROW_NUMBER };
    const { data } = Papa.parse<string[]>(text, options);
    for (const [headerIndex, row] of data.entries()) {
      const header = row.map(normalizeColumnName);
      const absentNames = columnNames.filter(name => !header.includes(name));
      if (absentNames.length === 0) {
        return { delimiter, headerIndex };
      }
      if (absentNames.length < missingNames.length) {
        missingNames = absentNames;
      }
    }
  }
  const names = missingNames.join(', ');
  throw new Error(
    `file does not start as JSON, and its CSV header row lacks the columns: ${names}`,
  );
}

/** Skips blank rows. Row numbers are those that a spreadsheet shows. */
export function parseCsvRows(text: string, columnNames: string[]): SourceRow[] {
  const unixText = text.replace(/\r\n?/g, '\n');
  const { delimiter, headerIndex } = findHeader(unixText, columnNames);
  const { data, errors } = Papa.parse<string[]>(unixText, { delimiter });
  if (errors.length > 0) {
    const [{ row = 0, message }] = errors;
    throw new Error(`row ${row + 1}: ${message}`);
  }
  const header = data[headerIndex].map(normalizeColumnName);
  const repeatedName = columnNames.find(
    name => header.indexOf(name) !== header.lastIndexOf(name),
  );
  if (repeatedName) {
    throw new Error(`header row repeats the column ${repeatedName}`);
  }
  return data.flatMap((row, index) => {
    const location = `row ${index + 1}`;
    const cellCount = row.findLastIndex(cell => cell.trim() !== '') + 1;
    if (index <= headerIndex || cellCount === 0) {
      return [];
    }
    if (cellCount > header.length) {
      throw new Error(
        `${location}: has ${cellCount} cells and the header has ${header.length}; quote a value that contains "${delimiter}"`,
      );
    }
    const cells = header.map((name, columnIndex) => [name, row[columnIndex]]);
    return { location, cells: Object.fromEntries(cells) };
  });
}

export function parseJsonRows(text: string): SourceRow[] {
  const { data } = z.array(z.looseObject({})).safeParse(JSON.parse(text));
  if (!data) {
    throw new Error('JSON must be an array of objects');
  }
  return data.map((entry, index) => ({
    location: `entry ${index + 1}`,
    cells: Object.fromEntries(
      Object.entries(entry).map(([name, value]) => [
        normalizeColumnName(name),
        value,
      ]),
    ),
  }));
}
