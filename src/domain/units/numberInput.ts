import { formatNumber, type Unit } from './units';

const INPUT_FRACTION_DIGITS = 3;
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a number as people type it: full-width characters, the punctuation of
 * a Japanese input method, a decimal comma or thousands separators. Returns NaN
 * for anything else.
 */
export function parseNumber(text: string): number {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−ー–]/, '-')
    .replace(/。/g, '.')
    .replace(/、/g, ',');
  if (GROUPED_NUMBER.test(normalizedText)) {
    return Number(normalizedText.replace(/,/g, ''));
  }
  return DECIMAL_NUMBER.test(normalizedText)
    ? Number(normalizedText.replace(',', '.'))
    : NaN;
}

export function formatInputValue(value: number, unit: Unit): string {
  return Number.isFinite(value)
    ? formatNumber(value, {
        ...unit,
        fractionDigits: INPUT_FRACTION_DIGITS,
        isTrimmed: true,
      })
    : '';
}

/**
 * Converts `text`, typed in `unit` with or without its symbol, to the stored
 * unit. A limit of `range` typed as it is displayed yields exactly that limit.
 */
export function parseInputValue(
  text: string,
  unit: Unit,
  range: { min: number; max: number },
): number {
  const symbol = unit.suffix.trim();
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  const typedValue = parseNumber(
    normalizedText.endsWith(symbol)
      ? normalizedText.slice(0, normalizedText.length - symbol.length)
      : normalizedText,
  );
  const matchingLimit = [range.min, range.max].find(
    limit => parseNumber(formatInputValue(limit, unit)) === typedValue,
  );
  return matchingLimit ?? typedValue * unit.size;
}
