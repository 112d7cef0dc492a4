import type { AccountDatabase, TableName } from '../database/AccountDatabase';
import { RecordNotFoundError } from '../database/errors';
import { isSameJson, refreshCurrentRecords } from './currentRecords';
import { readSelection } from './jobLoader';
import type { JobSession } from './jobSession';

/** `stale`: a `ready` job would now be planned or named differently. */
type RecordOutcome = 'valid' | 'stale' | 'deleted';

async function checkSelection(
  database: AccountDatabase,
  { job, record }: JobSession,
): Promise<RecordOutcome> {
  try {
    const { origin, request } = await readSelection(database, job);
    const { field, path, vehicle } = job.snapshot;
    return isSameJson(request, { field, path, vehicle }) &&
      isSameJson(record, { ...record, ...origin })
      ? 'valid'
      : 'stale';
  } catch (error) {
    if (error instanceof RecordNotFoundError) {
      return 'deleted';
    }
    throw error;
  }
}

/** Brings `session.current` up to date, and reports what the stored records mean for the job. */
export async function checkJobRecords(
  database: AccountDatabase,
  session: JobSession,
  changedTable: TableName,
): Promise<RecordOutcome> {
  if (changedTable === 'jobs') {
    const job = await database.jobs.get(session.job.id);
    return job?.deletedAt ? 'deleted' : 'valid';
  }
  await refreshCurrentRecords(database, session);
  return session.status.state === 'ready' && !session.record.continuedJobId
    ? checkSelection(database, session)
    : 'valid';
}
