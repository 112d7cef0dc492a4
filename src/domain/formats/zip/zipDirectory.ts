// fflate's own reader exposes neither checksums nor compressed bytes, which
// extraction needs in order to be verified, bounded and cancellable.
import { ImportError } from '../ImportError';
import { createDataView, decodeText } from '../sourceFile';

const Signature = { entry: 0x02014b50, end: 0x06054b50, zip64End: 0x06064b50 };
const Flag = { encrypted: 1, utf8Name: 0x800 };
const END_RECORD_SIZE = 22;
const ZIP64_LOCATOR_SIZE = 20;
const ENTRY_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_EXTRA_ID = 1;

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  isEncrypted: boolean;
  crc32: number;
  /** The declared size after decompression. */
  sizeBytes: number;
  compressedBytes: Uint8Array;
}

function readUint64(view: DataView, offset: number): number {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}

function findDirectoryOffset(view: DataView): number {
  let endOffset = view.byteLength - END_RECORD_SIZE;
  const minOffset = endOffset - MAX_COMMENT_SIZE;
  while (view.getUint32(endOffset, true) !== Signature.end) {
    if (--endOffset < minOffset) {
      throw new RangeError(
        'The archive has no end of central directory record',
      );
    }
  }
  const offset = view.getUint32(endOffset + 16, true);
  return offset === ZIP64_MARKER
    ? readUint64(
        view,
        readUint64(view, endOffset - ZIP64_LOCATOR_SIZE + 8) + 48,
      )
    : offset;
}

/** Replaces each marker among `values` with its 64-bit value from the extra fields at `extraOffset`. */
function resolveZip64Values(
  view: DataView,
  values: number[],
  extraOffset: number,
): number[] {
  if (!values.includes(ZIP64_MARKER)) {
    return values;
  }
  let offset = extraOffset;
  while (view.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  let valueIndex = 0;
  return values.map(value =>
    value === ZIP64_MARKER
      ? readUint64(view, offset + 4 + 8 * valueIndex++)
      : value,
  );
}

function readEntries(bytes: Uint8Array, nameEncoding: string): ZipEntry[] {
  const view = createDataView(bytes);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  const entries: ZipEntry[] = [];
  let offset = findDirectoryOffset(view);
  while (readUint32(offset) === Signature.entry) {
    const flags = readUint16(offset + 8);
    const extraOffset = offset + ENTRY_HEADER_SIZE + readUint16(offset + 28);
    const [sizeBytes, compressedSizeBytes, localOffset] = resolveZip64Values(
      view,
      [
        readUint32(offset + 24),
        readUint32(offset + 20),
        readUint32(offset + 42),
      ],
      extraOffset,
    );
    const dataOffset =
      localOffset +
      LOCAL_HEADER_SIZE +
      readUint16(localOffset + 26) +
      readUint16(localOffset + 28);
    const nameBytes = bytes.subarray(offset + ENTRY_HEADER_SIZE, extraOffset);
    entries.push({
      path: decodeText(
        nameBytes,
        flags & Flag.utf8Name ? 'UTF-8' : nameEncoding,
      ).replace(/\\/g, '/'),
      compressionMethod: readUint16(offset + 10),
      isEncrypted: (flags & Flag.encrypted) !== 0,
      crc32: view.getInt32(offset + 16, true),
      sizeBytes,
      compressedBytes: bytes.subarray(
        dataOffset,
        dataOffset + compressedSizeBytes,
      ),
    });
    offset = extraOffset + readUint16(offset + 30) + readUint16(offset + 32);
  }
  if (![Signature.end, Signature.zip64End].includes(readUint32(offset))) {
    throw new RangeError(
      `The central directory has no valid record at offset ${offset}`,
    );
  }
  return entries;
}

/** Lists the entries of an archive. Names that are not marked as UTF-8 are read as `nameEncoding`. */
export function readZipDirectory(
  bytes: Uint8Array,
  nameEncoding: string,
): ZipEntry[] {
  try {
    return readEntries(bytes, nameEncoding);
  } catch {
    throw new ImportError('damagedFile');
  }
}
