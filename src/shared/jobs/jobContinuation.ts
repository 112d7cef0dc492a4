import type { Job } from '@furrowline/contracts';
import type { AccountDatabase } from '../../services/database/AccountDatabase';
import { useDatabaseQuery, useRecord } from '../hooks/useRecords';

type JobReference = Pick<Job, 'id' | 'machineId' | 'fieldId'>;

interface JobContinuation {
  continuingJob: Job | null | undefined;
  /** False once a job continues it: a second one would count the same ground again. */
  canContinue: boolean;
}

/** Returns the job whose `continuedJobId` is `id`. */
export async function findContinuingJob(
  database: AccountDatabase,
  { id, machineId, fieldId }: JobReference,
): Promise<Job | null> {
  const jobs = await database.jobs.list({ machineId, fieldId });
  return jobs.find(job => job.continuedJobId === id) ?? null;
}

export function useJobContinuation(job: JobReference): JobContinuation {
  const machine = useRecord('machines', job.machineId).data;
  const field = useRecord('fields', job.fieldId).data;
  const continuingJob = useDatabaseQuery(
    ['jobs', 'continuing', job.id],
    database => findContinuingJob(database, job),
  ).data;
  return {
    continuingJob,
    canContinue: !!machine && !!field && continuingJob === null,
  };
}
