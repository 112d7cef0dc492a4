import type { Task } from '../tasks';
import { parseAgOpenGps } from './agopengps/parseAgOpenGps';
import { isBackupHeader } from './backup/backupFormat';
import { parseCsv } from './csv/parseCsv';
import type { Dataset } from './datasets';
import { ImportError } from './ImportError';
import type { ItemCollector } from './ItemCollector';
import { parseJson } from './json/parseJson';
import { parseShapefile } from './shapefile/parseShapefile';
import {
  decodeText,
  findSibling,
  getBaseName,
  selectEncoding,
} from './sourceFile';
import type { ImportOptions, SourceFile } from './types';
import { parseXml } from './xml/parseXml';
import { readDeclaredEncoding } from './xml/xmlTree';

const SIGNATURE_LENGTH = 1024;
/** A PDF, an NMEA log or any binary file. */
// eslint-disable-next-line no-control-regex
const UNSUPPORTED_SIGNATURE = /^%PDF|^\$G[A-Z]{4},|\x00.*\x00/s;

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

export function parseDataset(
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
