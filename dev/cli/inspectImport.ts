// Prints what the app's importer reads from files or directories.
import { parseArgs } from 'node:util';
import { ImportError } from '../../src/domain/formats/ImportError';
import {
  TEXT_ENCODINGS,
  type ImportContent,
} from '../../src/domain/formats/types';
import { computeFieldAreaM2 } from '../../src/domain/geodesy/geodesic';
import { createI18n } from '../../src/i18n/createI18n';
import {
  describeImportError,
  describeSkipReason,
} from '../../src/services/import/importMessages';
import { isBackupFile, readBackup } from '../../src/services/import/readBackup';
import { readImportFiles } from '../../src/services/import/readImportFiles';
import { getPathLine } from '../../src/domain/formats/export/pathLine';
import { ItemCollector } from '../../src/domain/formats/ItemCollector';
import { validateItems } from '../../src/domain/formats/validateItems';
import { runTaskSync } from '../../src/domain/tasks';
import type { PickedFile } from '../../src/platform/ports/files';
import { openImportFiles } from './openImportFiles';

const USAGE = `Usage: npm run -s inspect-import -- [--encoding ${TEXT_ENCODINGS.join(
  '|',
)}] [--assume-wgs84] FILE_OR_DIRECTORY...`;
const { t } = createI18n('en');

async function readBackupContent(file: PickedFile): Promise<ImportContent> {
  const { fields, paths } = await readBackup(file);
  const collectors = [...fields, ...paths]
    .filter(({ deletedAt }) => !deletedAt)
    .map(record => {
      const collector = new ItemCollector(record.name);
      if ('boundary' in record) {
        collector.addField(record);
      } else {
        collector.addPath(getPathLine(record));
      }
      return collector;
    });
  return runTaskSync(validateItems(collectors));
}

function summarizeContent({ fields, paths, skipped }: ImportContent): object {
  return {
    fields: fields.map(({ name, boundary, obstacles }) => ({
      name,
      areaM2: Number(computeFieldAreaM2(boundary, obstacles).toFixed(2)),
      obstacleCount: obstacles.length,
    })),
    paths: paths.map(({ name, points, lengthM }) => ({
      name,
      pointCount: points.length,
      lengthM: Number(lengthM.toFixed(3)),
      firstPoint: points[0],
    })),
    skipped: skipped.map(item => ({
      name: item.name,
      reason: describeSkipReason(item, t),
    })),
  };
}

async function inspectImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string', default: 'UTF-8' },
      'assume-wgs84': { type: 'boolean', default: false },
    },
  });
  const encoding = TEXT_ENCODINGS.find(
    name => name.toLowerCase() === values.encoding.toLowerCase(),
  );
  if (!encoding || positionals.length === 0) {
    throw new Error(USAGE);
  }
  const files = await openImportFiles(positionals);
  const content =
    files.length === 1 && (await isBackupFile(files[0]))
      ? await readBackupContent(files[0])
      : await readImportFiles(files, {
          encoding,
          assumeWgs84: values['assume-wgs84'],
        });
  for (const { name, notices } of [...content.fields, ...content.paths]) {
    for (const notice of notices.filter(code => code !== 'tracedParcel')) {
      console.error(`${name}: ${t(`import.notice.${notice}`)}`);
    }
  }
  console.log(JSON.stringify(summarizeContent(content), null, 2));
}

inspectImport().catch((error: Error) => {
  console.error(
    error instanceof ImportError
      ? [error.location.fileName, describeImportError(error, t)]
          .filter(Boolean)
          .join(': ')
      : error.message,
  );
  process.exitCode = 1;
});
