import {
  normalizeMachineName,
  type BaseRecord,
  type Job,
  type Machine,
} from '@furrowline/contracts';
import { createUniqueName } from '../../domain/formats/names';
import type {
  AccountDatabase,
  JobWithContent,
  RecordBatch,
} from '../database/AccountDatabase';
import { planRestore, type RestorePlan, type TablePlan } from './planRestore';
import { readBackupEntries, type Backup } from './readBackup';

/** Text of job entries per transaction, which bounds the memory that their tracks take. */
const MAX_BATCH_LENGTH = 4_000_000;

interface RestoreOptions {
  includeDeleted: boolean;
  onProgress?: (progress: number) => void;
  maxBatchLength?: number;
}

function mapId({ accountIds }: TablePlan, id: string): string {
  return accountIds.get(id) ?? id;
}

function selectInserted<T extends BaseRecord>(
  records: readonly T[],
  plan: TablePlan,
): T[] {
  return records
    .filter(({ id }) => plan.insertedIds.has(id))
    .map(record => ({ ...record, id: mapId(plan, record.id) }));
}

function renameDuplicates(
  machines: readonly Machine[],
  savedMachines: readonly Machine[],
): Machine[] {
  const nameKeys = new Set(
    savedMachines.map(({ name }) => normalizeMachineName(name)),
  );
  return machines.map(machine => {
    if (machine.deletedAt) {
      return machine;
    }
    const name = createUniqueName(machine.name, candidate =>
      nameKeys.has(normalizeMachineName(candidate)),
    );
    nameKeys.add(normalizeMachineName(name));
    return { ...machine, name };
  });
}

function mapJob(job: Job, plan: RestorePlan): Job {
  return {
    ...job,
    id: mapId(plan.jobs, job.id),
    machineId: mapId(plan.machines, job.machineId),
    fieldId: mapId(plan.fields, job.fieldId),
    pathId: mapId(plan.paths, job.pathId),
    continuedJobId: job.continuedJobId && mapId(plan.jobs, job.continuedJobId),
    state: job.state === 'running' ? 'interrupted' : job.state,
  };
}

/**
 * Adds the records and track points of `backup` that the account lacks. Jobs
 * beyond the first batch follow in further transactions; after a failure,
 * another call adds the rest.
 */
export async function restoreBackup(
  database: AccountDatabase,
  backup: Backup,
  {
    includeDeleted,
    onProgress,
    maxBatchLength = MAX_BATCH_LENGTH,
  }: RestoreOptions,
): Promise<void> {
  const plan = await planRestore(database, backup, includeDeleted);
  let parents: RecordBatch = {
    machines: renameDuplicates(
      selectInserted(backup.machines, plan.machines),
      await database.machines.list(),
    ),
    fields: selectInserted(backup.fields, plan.fields),
    paths: selectInserted(backup.paths, plan.paths).map(path => ({
      ...path,
      fieldId: mapId(plan.fields, path.fieldId),
      previewMachineId:
        path.previewMachineId && mapId(plan.machines, path.previewMachineId),
    })),
  };
  const jobs: JobWithContent[] = [];
  let batchLength = 0;
  await readBackupEntries(
    backup.file,
    { onProgress },
    async (entry, lineLength) => {
      if (entry.type === 'job') {
        const { record, snapshot, track } = entry;
        const content = { job: mapJob(record, plan), snapshot, track };
        if (plan.jobs.extendedIds.has(record.id)) {
          await database.jobs.extendTrack(content);
        } else if (plan.jobs.insertedIds.has(record.id)) {
          jobs.push(content);
          batchLength += lineLength;
        }
      }
      if (batchLength >= maxBatchLength || entry.type === 'trailer') {
        await database.insertBatch(
          { ...parents, jobs: jobs.splice(0) },
          { isRestored: true },
        );
        parents = {};
        batchLength = 0;
      }
    },
  );
}
