import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { SourceFile, TextEncoding } from './types';

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the directory of `path` with its trailing separator, or an empty string. */
export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** Returns the file name without its extension. */
export function getBaseName(path: string): string {
  return getFileName(path).replace(/(.)\.[^.]*$/, '$1');
}

/** Finds `fileName`, in any case, in the directory of `file`. */
export function findSibling(
  files: readonly SourceFile[],
  file: SourceFile,
  fileName: string,
): SourceFile | undefined {
  const siblingPath = (getDirectory(file.path) + fileName).toLowerCase();
  return files.find(({ path }) => path.toLowerCase() === siblingPath);
}

/** A selection other than the default overrides `declaredEncoding`. */
export function selectEncoding(
  selectedEncoding: TextEncoding,
  declaredEncoding: string | null,
): string {
  return selectedEncoding === 'UTF-8' && declaredEncoding
    ? declaredEncoding
    : selectedEncoding;
}

/** A byte order mark overrides `encoding`. */
export function decodeText(bytes: Uint8Array, encoding = 'UTF-8'): string {
  return legacyHookDecode(bytes, encoding);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
