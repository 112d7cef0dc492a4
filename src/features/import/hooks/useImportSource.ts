import { useState } from 'react';
import { ImportError } from '../../../domain/formats/ImportError';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportContent,
  type ImportOptions,
} from '../../../domain/formats/types';
import type { RunTaskOptions } from '../../../domain/tasks';
import type { PickedFile } from '../../../platform/ports/files';
import {
  readEarlierPath,
  type EarlierPath,
} from '../../../services/import/earlierPaths';
import {
  isBackupFile,
  readBackup,
  type Backup,
} from '../../../services/import/readBackup';
import { readImportFiles } from '../../../services/import/readImportFiles';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';
import { useProgressTask } from '../../../shared/export/useProgressTask';
import { useAction } from '../../../shared/hooks/useAction';

type ReadResult =
  | { kind: 'items'; content: ImportContent; sourceName: string }
  | { kind: 'backup'; backup: Backup }
  | { kind: 'refusal'; error: ImportError };

export interface ImportSource {
  result: ReadResult | null;
  options: ImportOptions;
  /** Null unless a source is being read. */
  progress: number | null;
  pickFiles: () => void;
  openEarlierPath: (path: EarlierPath) => void;
  /** Reads the picked files again with `changes`. */
  changeOptions: (changes: Partial<ImportOptions>) => void;
  cancelReading: () => void;
  clearResult: () => void;
}

export function useImportSource(): ImportSource {
  const platform = usePlatform();
  const services = useServices();
  const task = useProgressTask();
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const [result, setResult] = useState<ReadResult | null>(null);

  async function readSource(
    read: (taskOptions: RunTaskOptions) => Promise<ReadResult>,
  ): Promise<void> {
    setResult(null);
    try {
      await task.run(async taskOptions => setResult(await read(taskOptions)));
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      setResult({ kind: 'refusal', error });
    }
  }

  async function readFiles(
    newFiles: PickedFile[],
    newOptions: ImportOptions,
  ): Promise<void> {
    setFiles(newFiles);
    setOptions(newOptions);
    if (newFiles.length === 0) {
      return;
    }
    await readSource(async taskOptions => {
      if (newFiles.length === 1 && (await isBackupFile(newFiles[0]))) {
        return {
          kind: 'backup',
          backup: await readBackup(newFiles[0], taskOptions),
        };
      }
      const content = await readImportFiles(newFiles, newOptions, taskOptions);
      return {
        kind: 'items',
        content,
        sourceName: newFiles.map(({ name }) => name).join(', '),
      };
    });
  }

  const pickFiles = useAction(async () => {
    const pickedFiles = await platform.files.pickFiles();
    if (pickedFiles.length > 0) {
      await readFiles(pickedFiles, { ...options, assumeWgs84: false });
    }
  });
  const changeOptions = useAction((changes: Partial<ImportOptions>) =>
    readFiles(files, { ...options, ...changes }),
  );
  const openEarlierPath = useAction((path: EarlierPath) => {
    setFiles([]);
    return readSource(async () => ({
      kind: 'items',
      content: await readEarlierPath(services, path),
      sourceName: `${path.fieldName} / ${path.name}`,
    }));
  });

  return {
    result,
    options,
    progress: task.progress,
    pickFiles: pickFiles.run,
    openEarlierPath: openEarlierPath.run,
    changeOptions: changeOptions.run,
    cancelReading: task.cancel,
    clearResult() {
      setFiles([]);
      setResult(null);
    },
  };
}
