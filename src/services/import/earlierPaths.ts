import type { Job } from '@furrowline/contracts';
import {
  getPathLine,
  getSnapshotLine,
  type PathLine,
} from '../../domain/formats/export/pathLine';
import { ImportError } from '../../domain/formats/ImportError';
import { ItemCollector } from '../../domain/formats/ItemCollector';
import type { ImportContent } from '../../domain/formats/types';
import { validateItems } from '../../domain/formats/validateItems';
import { runTask } from '../../domain/tasks';
import type { AccountDatabase } from '../database/AccountDatabase';
import { tryDownloadJobs, type JobSource } from '../export/jobContent';

/** A path that the account already holds, saved in a field or in the snapshot of a job. */
export interface EarlierPath {
  /** Id of the path, or of the job where `drivenAt` is set. */
  id: string;
  name: string;
  fieldName: string;
  drivenAt: string | null;
}

/** Lists the paths of fields other than `excludedFieldId`, then the latest job of each path. */
export async function listEarlierPaths(
  database: AccountDatabase,
  excludedFieldId?: string,
): Promise<EarlierPath[]> {
  const [fields, paths, jobs] = await Promise.all([
    database.fields.list(),
    database.paths.list(),
    database.jobs.list(),
  ]);
  const fieldNames = new Map(fields.map(({ id, name }) => [id, name]));
  const latestJobs = new Map<string, Job>();
  for (const job of jobs) {
    latestJobs.set(job.pathId, latestJobs.get(job.pathId) ?? job);
  }
  return [
    ...paths
      .filter(({ fieldId }) => fieldId !== excludedFieldId)
      .map(({ id, name, fieldId }) => ({
        id,
        name,
        fieldName: fieldNames.get(fieldId) ?? '',
        drivenAt: null,
      })),
    ...Array.from(
      latestJobs.values(),
      ({ id, pathName, fieldName, startedAt }) => ({
        id,
        name: pathName,
        fieldName,
        drivenAt: startedAt,
      }),
    ),
  ];
}

async function readLine(
  source: JobSource,
  { id, name, drivenAt }: EarlierPath,
): Promise<PathLine | null> {
  if (drivenAt === null) {
    const path = await source.database.paths.get(id);
    return path && getPathLine(path);
  }
  await tryDownloadJobs(source, id);
  const snapshot = await source.database.jobs.getSnapshot(id);
  return snapshot && getSnapshotLine(name, snapshot);
}

/** Returns `earlierPath` in the form in which a file is previewed. */
export async function readEarlierPath(
  source: JobSource,
  earlierPath: EarlierPath,
): Promise<ImportContent> {
  const line = await readLine(source, earlierPath);
  if (!line) {
    throw new ImportError('jobUnavailable');
  }
  const collector = new ItemCollector(line.name);
  collector.addPath(line);
  return runTask(validateItems([collector]));
}
