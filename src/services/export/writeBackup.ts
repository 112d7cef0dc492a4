import {
  MAX_CONTENT_JOB_COUNT,
  type BaseRecord,
  type Job,
} from '@furrowline/contracts';
import {
  formatBackupLine,
  type EncodedBackupEntry,
} from '../../domain/formats/backup/backupFormat';
import { TaskAbortedError, type RunTaskOptions } from '../../domain/tasks';
import type { RecordRepository } from '../database/AccountDatabase';
import {
  openAccountDatabase,
  type AccountDatabaseOptions,
} from '../database/openAccountDatabase';
import { tryDownloadJobs, type JobSource } from './jobContent';

const FLUSH_LENGTH = 256 * 1024;
/** Progress advances once per batch of jobs. */
const MIN_BATCH_COUNT = 20;
const ATTEMPTS_PER_BATCH = 2;
/** Failures in a row. Bounds the wait for an unreachable backend, where each can take a whole timeout. */
export const MAX_FAILED_DOWNLOAD_COUNT = ATTEMPTS_PER_BATCH + 1;
const NO_DOWNLOADS: JobSource['sync'] = {
  downloadJobs: () => Promise.resolve(),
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

/** Returns a function that downloads what it can of a batch, and rejects as soon as `signal` aborts. */
function createDownloader(
  source: JobSource,
  signal: AbortSignal | undefined,
): (jobIds: string[]) => Promise<void> {
  const abortEvent = new Promise(resolve =>
    signal?.addEventListener('abort', resolve),
  );
  let failureCount = 0;

  async function downloadBatch(jobIds: string[]): Promise<void> {
    const maxFailureCount = Math.min(
      failureCount + ATTEMPTS_PER_BATCH,
      MAX_FAILED_DOWNLOAD_COUNT,
    );
    for (; failureCount < maxFailureCount && !signal?.aborted; failureCount++) {
      if (await tryDownloadJobs(source, ...jobIds)) {
        failureCount = 0;
        return;
      }
    }
  }

  return async jobIds => {
    await Promise.race([downloadBatch(jobIds), abortEvent]);
    if (signal?.aborted) {
      throw new TaskAbortedError();
    }
  };
}

async function writeJobs(
  source: JobSource,
  jobs: Job[],
  writeEntry: (entry: EncodedBackupEntry) => Promise<void>,
  { signal, onProgress }: RunTaskOptions,
): Promise<BackupResult> {
  const repository = source.database.jobs;
  const downloadBatch = createDownloader(source, signal);
  const batchSize = Math.min(
    Math.ceil(jobs.length / MIN_BATCH_COUNT),
    MAX_CONTENT_JOB_COUNT,
  );
  let incompleteJobCount = 0;
  for (let start = 0; start < jobs.length; start += batchSize) {
    const batch = jobs.slice(start, start + batchSize);
    const jobIds = batch.map(({ id }) => id);
    await downloadBatch(jobIds);
    const contents = await repository.readContents(jobIds);
    for (const [index, record] of batch.entries()) {
      const track = contents[index].chunks;
      const snapshot =
        contents[index].snapshot ?? (await repository.getSnapshot(record.id));
      if (snapshot) {
        await writeEntry({ type: 'job', record, snapshot, track });
      }
      const pointCount = track.reduce(
        (sum, chunk) => sum + chunk.pointCount,
        0,
      );
      if (!snapshot || pointCount < record.trackPointCount) {
        incompleteJobCount++;
      }
    }
    onProgress?.((start + batch.length) / jobs.length);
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
  async function writeEntry(entry: EncodedBackupEntry): Promise<void> {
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
