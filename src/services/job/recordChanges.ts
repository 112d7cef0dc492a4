import type { AccountDatabase } from '../database/AccountDatabase';
import { RecordNotFoundError } from '../database/errors';
import { applyJobInputs, isSameJson, readJobInputs } from './currentRecords';
import { readSelection } from './jobLoader';
import type { JobSession } from './jobSession';

/** `stale`: a `ready` job would now be planned or named differently. */
export type RecordOutcome = 'valid' | 'stale' | 'deleted';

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
): Promise<RecordOutcome> {
  const { job, record } = session;
  applyJobInputs(session, await readJobInputs(database, job));
  if (session.status.state !== 'ready') {
    return (await database.jobs.get(job.id))?.deletedAt ? 'deleted' : 'valid';
  }
  return record.continuedJobId ? 'valid' : checkSelection(database, session);
}
