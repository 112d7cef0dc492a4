import { checkImportSize } from '../../domain/formats/limits';
import { parseFiles } from '../../domain/formats/parseFiles';
import type {
  ImportContent,
  ImportOptions,
  SourceFile,
} from '../../domain/formats/types';
import { runTask, type RunTaskOptions } from '../../domain/tasks';
import type { PickedFile } from '../../platform/ports/files';
import { readFileChunks } from './readFileChunks';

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
    await readFileChunks(file, taskOptions.signal, (chunk, offset) =>
      bytes.set(chunk, offset),
    );
    sourceFiles.push({ path: file.name, bytes });
  }
  return runTask(parseFiles(sourceFiles, options), taskOptions);
}
