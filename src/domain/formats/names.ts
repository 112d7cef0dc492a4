import { MAX_NAME_LENGTH } from '@furrowline/contracts';

/** Returns `text` on one line and within `maxLength` code units, without splitting a surrogate pair. */
export function normalizeName(
  text: string,
  maxLength = MAX_NAME_LENGTH,
): string {
  return (
    text
      .normalize('NFC')
      // eslint-disable-next-line no-control-regex
      .replace(/[\s\x00-\x1f]+/g, ' ')
      .trim()
      .slice(0, maxLength)
      .replace(/[\ud800-\udfff]/gu, '')
      .trim()
  );
}

/** Appends the lowest number from 2 that makes `name` unused, where it is in use. */
export function createUniqueName(
  name: string,
  isUsed: (name: string) => boolean,
): string {
  let uniqueName = name;
  for (let number = 2; isUsed(uniqueName); number++) {
    const suffix = ` (${number})`;
    uniqueName = normalizeName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}

/** Returns a file name that Windows, iOS and Android accept. */
export function createFileName(baseName: string, extension: string): string {
  const safeName = normalizeName(baseName, 2 * MAX_NAME_LENGTH).replace(
    /[\\/:*?"<>|%]|^\./g,
    '_',
  );
  return `${safeName}.${extension}`;
}
