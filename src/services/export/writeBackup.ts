import type { BaseRecord } from '@furrowline/contracts';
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

/** Writes the whole account. */
export async function writeBackup(
  source: JobSource,
  { createdAt, appendText, signal, onProgress }: BackupOptions,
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
  let incompleteJobCount = 0;
  for (const [index, record] of jobs.entries()) {
    const { snapshot, track, isComplete } = await loadJobContent(
      source,
      record,
    );
    if (signal?.aborted) {
      throw new TaskAbortedError();
    }
    if (snapshot) {
      await writeEntry({ type: 'job', record, snapshot, track });
    }
    if (!isComplete) {
      incompleteJobCount++;
    }
    onProgress?.((index + 1) / jobs.length);
  }
  await writeEntry({ type: 'trailer', entryCount });
  return { incompleteJobCount };
}

/** Writes what this device holds of an account that is not signed in. */
export async function writeLocalBackup(
  databaseOptions: AccountDatabaseOptions,
  options: BackupOptions,
): Promise<BackupResult> {
  const database = await openAccountDatabase(databaseOptions);
  const sync = { downloadJob: () => Promise.resolve() };
  return writeBackup({ database, sync }, options).finally(database.close);
}
