import { scaleProgress, type Task } from '../tasks';
import { parseAgOpenGps } from './agopengps/parseAgOpenGps';
import { isBackupHeader } from './backup/backupFormat';
import { parseCsv } from './csv/parseCsv';
import { groupDatasets, type Dataset } from './datasets';
import { ImportError, locateError, type ImportErrorCode } from './ImportError';
import { ItemCollector } from './ItemCollector';
import { parseJson } from './json/parseJson';
import { parseShapefile } from './shapefile/parseShapefile';
import {
  decodeText,
  findSibling,
  getBaseName,
  getFileName,
  selectEncoding,
} from './sourceFile';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportContent,
  type ImportOptions,
  type SkippedItem,
  type SourceFile,
} from './types';
import { validateItems } from './validateItems';
import { parseXml } from './xml/parseXml';
import { readDeclaredEncoding } from './xml/xmlTree';
import { extractArchives, isArchive } from './zip/extractArchives';

const SIGNATURE_LENGTH = 1024;
/** A PDF, an NMEA log or any binary file. */
// eslint-disable-next-line no-control-regex
const UNSUPPORTED_SIGNATURE = /^%PDF|^\$G[A-Z]{4},|\x00.*\x00/s;
const UNRELATED_FILE_CODES: ImportErrorCode[] = [
  'unsupportedFormat',
  'spreadsheet',
  'emptyFile',
  'columnsNotFound',
  'wrongEncoding',
];
const VALIDATION_START_PROGRESS = 0.75;

/** Chooses the parser by content, because pickers and mail clients change extensions. */
function parseTextFile(
  file: SourceFile,
  files: readonly SourceFile[],
  options: ImportOptions,
  collector: ItemCollector,
): Task<void> {
  const { path, bytes } = file;
  if (/\.(xlsx?|xlsm|ods|numbers)$/i.test(path)) {
    throw new ImportError('spreadsheet');
  }
  if (/\.(shx|dbf|prj|cpg)$/i.test(path)) {
    throw new ImportError('missingFile', { name: `${getBaseName(path)}.shp` });
  }
  if (isBackupHeader(bytes)) {
    throw new ImportError('backupNotAlone');
  }
  const text = decodeText(
    bytes,
    selectEncoding(options.encoding, readDeclaredEncoding(bytes)),
  );
  const signature = text.trimStart().slice(0, SIGNATURE_LENGTH);
  if (signature === '') {
    throw new ImportError('emptyFile');
  }
  if (UNSUPPORTED_SIGNATURE.test(signature)) {
    throw new ImportError('unsupportedFormat');
  }
  // A title such as `[North field]` or `<2024>` does not make a CSV file JSON or XML.
  const isCsv =
    /\.[ct]sv$/i.test(path) && !/^(<\?xml|[[\s]*\{\s*")/.test(signature);
  if (!isCsv && signature.startsWith('<')) {
    return parseXml(
      text,
      fileName => findSibling(files, file, fileName) !== undefined,
      collector,
    );
  }
  return !isCsv && (/^[[{]/.test(signature) || /json$/i.test(path))
    ? parseJson(text, collector)
    : parseCsv(text, collector);
}

function parseDataset(
  { format, mainFile, members }: Dataset,
  files: readonly SourceFile[],
  options: ImportOptions,
  collector: ItemCollector,
): Task<void> {
  switch (format) {
    case 'agOpenGps':
      return parseAgOpenGps(mainFile, members, options, collector);
    case 'shapefile':
      return parseShapefile(mainFile, members, options, collector);
    case 'text':
      return parseTextFile(mainFile, files, options, collector);
  }
}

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
