// A deleted record's id is never reused, so the record comes back under an id
// that differs only in its first byte. The rest of the id, its lineage, then
// identifies it in every backup and account, and no restore duplicates it.
import type { BaseRecord, Job } from '@furrowline/contracts';
import type { AccountDatabase, TableName } from '../database/AccountDatabase';
import type { Backup } from './readBackup';

const PREFIX_LENGTH = 2;
const PREFIX_COUNT = 16 ** PREFIX_LENGTH;

export interface TablePlan {
  /** The id in this account, by id in the backup. */
  accountIds: Map<string, string>;
  /** Ids, in the backup, of the records to insert; tombstones included. */
  insertedIds: Set<string>;
  /** Live records that the restore adds. */
  addedCount: number;
  /** Live records that the account already has, and keeps as they are. */
  presentCount: number;
  /** Live records that the account has deleted. */
  deletedCount: number;
}

interface JobPlan extends TablePlan {
  /** Stored jobs whose track is longer in the backup. They count as added. */
  extendedIds: Set<string>;
}

export type RestorePlan = Record<TableName, TablePlan> & { jobs: JobPlan };

function getLineage(id: string): string {
  return id.slice(PREFIX_LENGTH);
}

function findUnusedId(usedIds: Set<string>, id: string): string {
  for (let step = 0; step < PREFIX_COUNT; step++) {
    const prefix =
      (parseInt(id.slice(0, PREFIX_LENGTH), 16) + step) % PREFIX_COUNT;
    const candidateId =
      prefix.toString(16).padStart(PREFIX_LENGTH, '0') + getLineage(id);
    if (!usedIds.has(candidateId)) {
      return candidateId;
    }
  }
  throw new RangeError(
    `All ${PREFIX_COUNT} ids of lineage ${getLineage(id)} are used`,
  );
}

async function planTable(
  database: AccountDatabase,
  table: TableName,
  records: readonly BaseRecord[],
  includeDeleted: boolean,
): Promise<TablePlan> {
  const usedIds = new Set(await database.listIds(table));
  const liveIds = new Map(
    (await database[table].list()).map(({ id }) => [getLineage(id), id]),
  );
  const plan: TablePlan = {
    accountIds: new Map(),
    insertedIds: new Set(),
    addedCount: 0,
    presentCount: 0,
    deletedCount: 0,
  };
  for (const { id, deletedAt } of records) {
    const liveId = liveIds.get(getLineage(id));
    if (liveId) {
      plan.accountIds.set(id, liveId);
      plan.presentCount += deletedAt ? 0 : 1;
      continue;
    }
    const unusedId = findUnusedId(usedIds, id);
    const isDeleted = unusedId !== id && !deletedAt;
    plan.deletedCount += isDeleted ? 1 : 0;
    if (unusedId === id || (isDeleted && includeDeleted)) {
      plan.accountIds.set(id, unusedId);
      plan.insertedIds.add(id);
      plan.addedCount += deletedAt ? 0 : 1;
    }
  }
  return plan;
}

async function planJobs(
  database: AccountDatabase,
  jobs: readonly Job[],
  includeDeleted: boolean,
): Promise<JobPlan> {
  const plan = await planTable(database, 'jobs', jobs, includeDeleted);
  const pointCounts = await database.jobs.getStoredPointCounts();
  const extendedIds = new Set(
    jobs
      .filter(
        job => job.trackPointCount > (pointCounts.get(job.id) ?? Infinity),
      )
      .map(({ id }) => id),
  );
  plan.addedCount += extendedIds.size;
  plan.presentCount -= extendedIds.size;
  return { ...plan, extendedIds };
}

/** A path of a deleted field can lack a tombstone of its own. */
function cascadeFieldDeletions({ fields, paths }: Backup): BaseRecord[] {
  const deletionTimes = new Map(
    fields.map(field => [field.id, field.deletedAt]),
  );
  return paths.map(path => ({
    ...path,
    deletedAt: deletionTimes.get(path.fieldId) ?? path.deletedAt,
  }));
}

/** Decides which records of `backup` the account lacks. `includeDeleted` counts those that it has deleted. */
export async function planRestore(
  database: AccountDatabase,
  backup: Backup,
  includeDeleted: boolean,
): Promise<RestorePlan> {
  const createPlan = (
    table: TableName,
    records: BaseRecord[] = backup[table],
  ): Promise<TablePlan> => planTable(database, table, records, includeDeleted);
  return {
    machines: await createPlan('machines'),
    fields: await createPlan('fields'),
    paths: await createPlan('paths', cascadeFieldDeletions(backup)),
    jobs: await planJobs(database, backup.jobs, includeDeleted),
  };
}
