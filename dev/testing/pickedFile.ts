import type { PickedFile } from '../../src/platform/ports/files';

export function createPickedFile(
  name: string,
  content: Blob | string,
): PickedFile {
  const blob = typeof content === 'string' ? new Blob([content]) : content;
  return {
    name,
    sizeBytes: blob.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(
        await blob.slice(offset, offset + byteCount).arrayBuffer(),
      ),
  };
}
