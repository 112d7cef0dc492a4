import { checkImportSize } from '../../domain/formats/limits';
import { parseFiles } from '../../domain/formats/parseFiles';
import type {
  ImportContent,
  ImportOptions,
  SourceFile,
} from '../../domain/formats/types';
import {
  runTask,
  TaskAbortedError,
  type RunTaskOptions,
} from '../../domain/tasks';
import type { PickedFile } from '../../platform/ports/files';

const READ_SIZE_BYTES = 512 * 1024;

/** Passes `file` to `onChunk` in parts, so that no single read blocks the screen. */
export async function readChunks(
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

/** Reads and parses `files` without saving anything. Rejects with an `ImportError` or a `TaskAbortedError`. */
export async function readImportFiles(
  files: readonly PickedFile[],
  options?: ImportOptions,
  taskOptions: RunTaskOptions = {},
): Promise<ImportContent> {
  checkImportSize(files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  const sourceFiles: SourceFile[] = [];
  for (const file of files) {
    const bytes = new Uint8Array(file.sizeBytes);
    await readChunks(file, taskOptions.signal, (chunk, offset) =>
      bytes.set(chunk, offset),
    );
    sourceFiles.push({ path: file.name, bytes });
  }
  return runTask(parseFiles(sourceFiles, options), taskOptions);
}
