import type { BaseRecord, Job } from '@furrowline/contracts';
import {
  formatBackupLine,
  type BackupEntry,
} from '../../domain/formats/backup/backupFormat';
import { TaskAbortedError, type RunTaskOptions } from '../../domain/tasks';
import type { RecordRepository } from '../database/AccountDatabase';
import {
  openAccountDatabase,
  type AccountDatabaseOptions,
} from '../database/openAccountDatabase';
import { loadJobContent, type JobSource } from './jobContent';

const FLUSH_LENGTH = 256 * 1024;
/** Jobs that are downloaded concurrently, and held in memory together. */
const JOB_BATCH_SIZE = 8;
/** Bounds the wait for an unreachable backend, where each download can take a whole timeout. */
export const MAX_FAILED_DOWNLOAD_COUNT = 2 * JOB_BATCH_SIZE;
const NO_DOWNLOADS: JobSource['sync'] = {
  downloadJob: () => Promise.resolve(),
};

export interface BackupOptions extends RunTaskOptions {
  createdAt: string;
  appendText: (text: string) => Promise<void>;
}

export interface BackupResult {
  /** Jobs of other devices that are left out, or lack the end of their track. */
  incompleteJobCount: number;
}

/** Returns the live records, after the tombstones of `referencedIds`: the backend refuses a job without its parents. */
async function listWithReferenced<T extends BaseRecord>(
  repository: RecordRepository<T>,
  referencedIds: string[],
): Promise<T[]> {
  const records = await repository.list();
  const missingIds = new Set(referencedIds);
  records.forEach(({ id }) => missingIds.delete(id));
  const tombstones = await Promise.all(
    Array.from(missingIds, id => repository.get(id)),
  );
  return [...tombstones.filter(record => record !== null), ...records];
}

async function writeJobs(
  { database, sync }: JobSource,
  jobs: Job[],
  writeEntry: (entry: BackupEntry) => Promise<void>,
  { signal, onProgress }: RunTaskOptions,
): Promise<BackupResult> {
  let incompleteJobCount = 0;
  let failedDownloadCount = 0;
  for (let start = 0; start < jobs.length; start += JOB_BATCH_SIZE) {
    const batch = jobs.slice(start, start + JOB_BATCH_SIZE);
    const source = {
      database,
      sync:
        failedDownloadCount < MAX_FAILED_DOWNLOAD_COUNT ? sync : NO_DOWNLOADS,
    };
    const contents = await Promise.all(
      batch.map(job => loadJobContent(source, job)),
    );
    for (const [index, content] of contents.entries()) {
      const { snapshot, track } = content;
      if (signal?.aborted) {
        throw new TaskAbortedError();
      }
      if (snapshot) {
        await writeEntry({
          type: 'job',
          record: batch[index],
          snapshot,
          track,
        });
      }
      incompleteJobCount += Number(!content.isComplete);
      failedDownloadCount += Number(content.isDownloadFailed);
      onProgress?.((start + index + 1) / jobs.length);
    }
  }
  return { incompleteJobCount };
}

/** Writes the whole account. */
export async function writeBackup(
  source: JobSource,
  { createdAt, appendText, ...options }: BackupOptions,
): Promise<BackupResult> {
  const { database } = source;
  let pendingText = '';
  let entryCount = 0;
  async function writeEntry(entry: BackupEntry): Promise<void> {
    pendingText += formatBackupLine(entry);
    entryCount++;
    if (pendingText.length >= FLUSH_LENGTH || entry.type === 'trailer') {
      await appendText(pendingText);
      pendingText = '';
    }
  }

  const jobs = (await database.jobs.list()).reverse();
  await writeEntry({ type: 'header', createdAt });
  for (const record of await listWithReferenced(
    database.machines,
    jobs.map(job => job.machineId),
  )) {
    await writeEntry({ type: 'machine', record });
  }
  const paths = await listWithReferenced(
    database.paths,
    jobs.map(job => job.pathId),
  );
  for (const record of await listWithReferenced(
    database.fields,
    [...jobs, ...paths].map(({ fieldId }) => fieldId),
  )) {
    await writeEntry({ type: 'field', record });
  }
  for (const record of paths) {
    await writeEntry({ type: 'path', record });
  }
  const result = await writeJobs(source, jobs, writeEntry, options);
  await writeEntry({ type: 'trailer', entryCount });
  return result;
}

/** Writes what this device holds of an account that is not signed in. */
export async function writeLocalBackup(
  databaseOptions: AccountDatabaseOptions,
  options: BackupOptions,
): Promise<BackupResult> {
  const database = await openAccountDatabase(databaseOptions);
  return writeBackup({ database, sync: NO_DOWNLOADS }, options).finally(
    database.close,
  );
}
