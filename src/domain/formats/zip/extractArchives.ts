import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { scaleProgress, type Task } from '../../tasks';
import { ImportError, locateError } from '../ImportError';
import { checkImportSize } from '../limits';
import { getFileName } from '../sourceFile';
import type { SourceFile } from '../types';
import { readZipDirectory, type ZipEntry } from './zipDirectory';

const CompressionMethod = { stored: 0, deflate: 8 };
const INPUT_CHUNK_SIZE = 16 * 1024;
const MAX_NESTING_DEPTH = 3;
/** Directories, and what macOS and Windows add to them. */
const SYSTEM_ENTRY =
  /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;
/** Office documents are zip archives too. */
const OFFICE_DOCUMENT = /\.(xlsx|xlsm|ods|numbers|docx|pptx)$/i;

export function isArchive({ path, bytes }: SourceFile): boolean {
  const hasSignature = bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 8;
  return hasSignature && !OFFICE_DOCUMENT.test(path);
}

function* inflateEntry({
  compressedBytes,
  sizeBytes,
}: ZipEntry): Task<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  let writtenSize = 0;
  const inflater = new Inflate(chunk => {
    // Throws as soon as the entry outgrows its declared size.
    bytes.set(chunk, writtenSize);
    writtenSize += chunk.length;
  });
  for (
    let offset = 0;
    offset < compressedBytes.length;
    offset += INPUT_CHUNK_SIZE
  ) {
    const endOffset = offset + INPUT_CHUNK_SIZE;
    try {
      inflater.push(
        compressedBytes.subarray(offset, endOffset),
        endOffset >= compressedBytes.length,
      );
    } catch {
      throw new ImportError('damagedFile');
    }
    yield offset / compressedBytes.length;
  }
  return bytes;
}

function* extractEntry(entry: ZipEntry): Task<Uint8Array> {
  if (entry.isEncrypted) {
    throw new ImportError('encryptedZip');
  }
  if (!Object.values(CompressionMethod).includes(entry.compressionMethod)) {
    throw new ImportError('unsupportedCompression');
  }
  const bytes =
    entry.compressionMethod === CompressionMethod.stored
      ? entry.compressedBytes
      : yield* scaleProgress(inflateEntry(entry), 0, 0.7);
  let crc32 = 0;
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_SIZE) {
    crc32 = CRC32.buf(bytes.subarray(offset, offset + INPUT_CHUNK_SIZE), crc32);
    yield 0.7 + (0.3 * offset) / bytes.length;
  }
  if (crc32 !== entry.crc32 || bytes.length !== entry.sizeBytes) {
    throw new ImportError('damagedFile');
  }
  return bytes;
}

/** Replaces each archive among `files`, nested ones included, with its entries. */
export function* extractArchives(
  files: readonly SourceFile[],
  nameEncoding: string,
): Task<SourceFile[]> {
  const extractedFiles: SourceFile[] = [];
  let totalSizeBytes = files.reduce((sum, { bytes }) => sum + bytes.length, 0);
  checkImportSize(totalSizeBytes);

  function* extractFile(file: SourceFile, depth: number): Task<void> {
    if (!isArchive(file) || depth === MAX_NESTING_DEPTH) {
      extractedFiles.push(file);
      return;
    }
    try {
      const entries = readZipDirectory(file.bytes, nameEncoding).filter(
        ({ path }) => !SYSTEM_ENTRY.test(path),
      );
      totalSizeBytes += entries.reduce(
        (sum, { sizeBytes }) => sum + sizeBytes,
        -file.bytes.length,
      );
      checkImportSize(totalSizeBytes);
      for (const [index, entry] of entries.entries()) {
        const endProgress = (index + 1) / entries.length;
        const bytes = yield* scaleProgress(
          extractEntry(entry),
          index / entries.length,
          endProgress,
        );
        const entryTask = extractFile(
          { path: `${file.path}/${entry.path}`, bytes },
          depth + 1,
        );
        yield* scaleProgress(entryTask, endProgress, endProgress);
      }
    } catch (error) {
      throw locateError(error, { fileName: getFileName(file.path) });
    }
  }

  for (const [index, file] of files
    .filter(({ path }) => !SYSTEM_ENTRY.test(path))
    .entries()) {
    yield* scaleProgress(
      extractFile(file, 0),
      index / files.length,
      (index + 1) / files.length,
    );
  }
  return extractedFiles;
}
