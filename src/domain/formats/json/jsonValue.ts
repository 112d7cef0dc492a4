import { ImportError } from '../ImportError';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function parseJsonText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const detail = error instanceof Error ? error.message : '';
    // Only some engines report the position.
    const offset = /position (\d+)/.exec(detail)?.[1];
    const location = offset
      ? { rowNumber: text.slice(0, Number(offset)).split('\n').length }
      : {};
    throw new ImportError(
      'invalidJson',
      { detail: detail.replace(/\s+/g, ' ') },
      location,
    );
  }
}

/** Returns a string or number as text, and an empty string for any other value. */
export function toScalarText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : '';
}

export function toOptionalBoolean(value: unknown): boolean | undefined {
  return typeof value === 'boolean' ? value : undefined;
}

/** Describes `value` for a message, without descending into it. */
export function describeValue(value: unknown): string {
  return Array.isArray(value)
    ? `[${value
        .slice(0, 4)
        .map(element => toScalarText(element) || '…')
        .join(', ')}]`
    : toScalarText(value) ||
        (isJsonObject(value) ? `{${Object.keys(value).join(', ')}}` : 'null');
}

/** Throws unless this app can read `version` of a format whose newest version is `currentVersion`. */
export function checkFormatVersion(
  version: unknown,
  currentVersion: number,
): void {
  const versionNumber = Number(toScalarText(version));
  if (versionNumber > currentVersion) {
    throw new ImportError('newerVersion', { value: versionNumber });
  }
  if (!(versionNumber >= 1)) {
    throw new ImportError('invalidValue', {
      value: `version: ${describeValue(version)}`,
    });
  }
}
