import fs from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { CatalogEntry, CatalogName } from '@furrowline/contracts';
import { parseCatalog } from './parseCatalog';

const MAX_FILE_SIZE_BYTES = 16 * 1024 * 1024;

/** A byte order mark in the file overrides `encoding`. */
export async function readCatalogFile(
  name: CatalogName,
  filePath: string,
  encoding = 'utf-8',
): Promise<CatalogEntry[]> {
  const { size } = await fs.stat(filePath);
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new Error(
      `file size must be at most ${MAX_FILE_SIZE_BYTES} bytes, received ${size}`,
    );
  }
  const text = legacyHookDecode(await fs.readFile(filePath), encoding);
  if (text.includes('\ufffd')) {
    throw new Error(
      `file is not ${encoding} text: save it as "CSV UTF-8", or pass --encoding shift_jis or --encoding euc-kr`,
    );
  }
  return parseCatalog(name, text);
}
