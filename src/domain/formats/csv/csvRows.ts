import Papa from 'papaparse';
import { parseDegrees } from '../coordinates';
import { ImportError } from '../ImportError';

/** In order of preference: a file with semicolons or tabs may also hold decimal commas. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 100;
const CHUNK_LENGTH = 64 * 1024;

export interface CsvRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  /** Without trailing blank cells. */
  cells: string[];
}

interface CsvChunk {
  /** Without blank rows. */
  rows: CsvRow[];
  progress: number;
}

/** Returns whether `text` holds bytes that are invalid in the selected encoding. */
export function hasUndecodedText(text: string): boolean {
  return text.includes('\ufffd');
}

export function isCoordinateCell(cell: string): boolean {
  return (
    !Number.isNaN(parseDegrees(cell, 'lat')) ||
    !Number.isNaN(parseDegrees(cell, 'lon'))
  );
}

/**
 * Returns the delimiter that gives the most rows two coordinates, or null when
 * none does: the rows are then separated by spaces, or quoted whole.
 */
function selectDelimiter(text: string): string | null {
  const sample = text.slice(0, CHUNK_LENGTH);
  const scores = DELIMITERS.map(delimiter =>
    Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROW_COUNT,
    })
      .data.filter(cells => cells.length > 1)
      .reduce(
        (score, cells) =>
          score + Math.min(2, cells.filter(isCoordinateCell).length),
        0,
      ),
  );
  const maxScore = Math.max(...scores);
  // Half the best score is enough, so that invalid rows in a semicolon file do not select the comma.
  return DELIMITERS.find((_, index) => scores[index] > maxScore / 2) ?? null;
}

function normalizeCells(cells: string[], hasDelimiter: boolean): string[] {
  while (cells.length > 0 && cells[cells.length - 1].trim() === '') {
    cells.pop();
  }
  if (cells.length !== 1) {
    return cells;
  }
  const text = cells[0].trim();
  const typedCells = text.split(/[，、]/);
  if (typedCells.length > 1 || hasDelimiter) {
    return typedCells;
  }
  return text.split(/\s/.test(text) ? /,?\s+/ : /[,;]/);
}

/** Splits `text`, whose line ending is `\n`, into rows, a chunk at a time. */
export function* readCsvChunks(text: string): Generator<CsvChunk, void, void> {
  const delimiter = selectDelimiter(text.trimStart());
  let rowCount = 0;
  let offset = 0;
  let chunkLength = CHUNK_LENGTH;
  while (offset < text.length) {
    const newlineIndex = text.indexOf('\n', offset + chunkLength);
    const endOffset = newlineIndex < 0 ? text.length : newlineIndex;
    const { data, errors } = Papa.parse<string[]>(
      text.slice(offset, endOffset),
      {
        delimiter: delimiter ?? ',',
        newline: '\n',
      },
    );
    if (errors[0]?.code === 'MissingQuotes' && endOffset < text.length) {
      // The chunk ends inside a quoted cell.
      chunkLength *= 2;
      continue;
    }
    const validRowCount = errors[0]?.row ?? data.length;
    const rows: CsvRow[] = [];
    for (let index = 0; index < validRowCount; index++) {
      const cells = normalizeCells(data[index], delimiter !== null);
      rowCount++;
      if (cells.length > 0) {
        rows.push({ rowNumber: rowCount, cells });
      }
    }
    if (errors.length > 0) {
      throw new ImportError('unbalancedQuote', {}, { rowNumber: rowCount + 1 });
    }
    yield { rows, progress: endOffset / text.length };
    offset = endOffset + 1;
    chunkLength = CHUNK_LENGTH;
  }
}
