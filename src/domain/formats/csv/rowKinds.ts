import type { CsvRow } from './csvRows';

const SUMMARY_LABEL =
  /^(total|sum|average|avg|mean|min|max|[合総小]\s*計|(平\s*均|最[大小])値?|[합총소]\s*계|(평\s*균|최[대소댓솟])값?)$/i;
const WORD = /[a-z]{3}|[\u3040-\u9fff\uac00-\ud7af]{2}/i;

export function isMostlyDigits(cell: string): boolean {
  const text = cell.normalize('NFKC').replace(/[\s.,]/g, '');
  return text !== '' && text.replace(/\D/g, '').length * 2 >= text.length;
}

/** Returns whether `row` is a comment, or a spreadsheet's summary such as a total or an average. */
export function isAnnotationRow({ cells }: CsvRow): boolean {
  const label = cells[0] || cells.find(Boolean) || '';
  // `#1,43.06,141.35` is a numbered point, and `#N/A,#N/A` a failed formula.
  return label[0] === '#' || label[0] === '※'
    ? !/^#[A-Z/0]+[!?]?$|^###+$/.test(label) &&
        !cells.slice(1).some(isMostlyDigits)
    : SUMMARY_LABEL.test(label);
}

/** A title has one cell, and does not resemble a position with a mistyped delimiter. */
export function isTitleRow(row: CsvRow): boolean {
  const [label = '', ...otherCells] = row.cells.filter(Boolean);
  return (
    isAnnotationRow(row) ||
    (otherCells.length === 0 && (WORD.test(label) || !isMostlyDigits(label)))
  );
}
