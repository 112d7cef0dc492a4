import { scaleProgress, type Task } from '../tasks';
import { groupDatasets } from './datasets';
import { ImportError, locateError, type ImportErrorCode } from './ImportError';
import { ItemCollector } from './ItemCollector';
import { parseDataset } from './parseDataset';
import { getBaseName, getFileName } from './sourceFile';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportContent,
  type ImportOptions,
  type SkippedItem,
  type SourceFile,
} from './types';
import { validateItems } from './validateItems';
import { extractArchives, isArchive } from './zip/extractArchives';

const UNRELATED_FILE_CODES: ImportErrorCode[] = [
  'unsupportedFormat',
  'spreadsheet',
  'emptyFile',
  'columnsNotFound',
  'wrongEncoding',
];
const VALIDATION_START_PROGRESS = 0.75;

/** Explains an import without items. Returns undefined where the `skipped` list does that better. */
function selectMainError(
  errors: readonly ImportError[],
  skipped: readonly SkippedItem[],
): ImportError | undefined {
  const dataFileError = errors.find(
    ({ code }) => !UNRELATED_FILE_CODES.includes(code),
  );
  return dataFileError || skipped.length > 0
    ? dataFileError
    : errors[0] ?? new ImportError('nothingToImport');
}

/**
 * Reads the fields and paths of `sourceFiles`. A refused file contributes
 * nothing, and is listed as skipped when another file has an item; otherwise the
 * task throws its `ImportError`.
 */
export function* parseFiles(
  sourceFiles: readonly SourceFile[],
  options: ImportOptions = DEFAULT_IMPORT_OPTIONS,
): Task<ImportContent> {
  const startProgress = sourceFiles.some(isArchive) ? 0.4 : 0;
  const files = yield* scaleProgress(
    extractArchives(sourceFiles, options.encoding),
    0,
    startProgress,
  );
  const datasets = groupDatasets(files);
  const datasetProgress =
    (VALIDATION_START_PROGRESS - startProgress) / datasets.length;
  const counters = { itemCount: 0, pointCount: 0 };
  const collectors: ItemCollector[] = [];
  const errors: ImportError[] = [];
  for (const [index, dataset] of datasets.entries()) {
    const { path } = dataset.mainFile;
    const collector = new ItemCollector(
      dataset.format === 'agOpenGps' ? 'AgOpenGPS' : getBaseName(path),
      counters,
    );
    const progress = startProgress + index * datasetProgress;
    try {
      yield* scaleProgress(
        parseDataset(dataset, files, options, collector),
        progress,
        progress + datasetProgress,
      );
      collectors.push(collector);
    } catch (error) {
      if (!(error instanceof ImportError) || error.code === 'tooManyPoints') {
        throw error;
      }
      locateError(error, { fileName: getFileName(path) });
      errors.push(error);
    }
  }
  const { fields, paths, skipped } = yield* scaleProgress(
    validateItems(collectors),
    VALIDATION_START_PROGRESS,
    1,
  );
  const mainError =
    fields.length + paths.length === 0 && selectMainError(errors, skipped);
  if (mainError) {
    throw mainError;
  }
  const refusedFiles = errors.map(error => ({
    name: error.location.fileName ?? '',
    reason: 'invalidFile' as const,
    error,
  }));
  return { fields, paths, skipped: [...refusedFiles, ...skipped] };
}
