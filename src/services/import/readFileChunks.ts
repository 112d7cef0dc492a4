import { TaskAbortedError } from '../../domain/tasks';
import type { PickedFile } from '../../platform/ports/files';

const READ_SIZE_BYTES = 512 * 1024;

/** Passes `file` to `onChunk` in parts, so that no single read blocks the UI thread. */
export async function readFileChunks(
  file: PickedFile,
  signal: AbortSignal | undefined,
  onChunk: (chunk: Uint8Array, offset: number) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < file.sizeBytes; offset += READ_SIZE_BYTES) {
    if (signal?.aborted) {
      throw new TaskAbortedError();
    }
    await onChunk(await file.readBytes(offset, READ_SIZE_BYTES), offset);
  }
}
