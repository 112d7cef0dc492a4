import type { Job } from '@furrowline/contracts';
import type { AccountDatabase } from '../database/AccountDatabase';
import { isLive } from './currentRecords';
import type { JobTrack } from './JobController';

/** Returns job `jobId` and the jobs that it continues, oldest first, without the deleted ones. */
export async function readJobChain(
  database: AccountDatabase,
  jobId: string | null,
): Promise<Job[]> {
  const chain = new Map<string, Job | null>();
  for (let id = jobId; id !== null && !chain.has(id); ) {
    const job: Job | null = await database.jobs.get(id);
    chain.set(id, job);
    id = job && job.continuedJobId;
  }
  return [...chain.values()].filter(isLive).reverse();
}

export async function readInheritedTracks(
  database: AccountDatabase,
  continuedJobId: string | null,
): Promise<JobTrack[]> {
  const chain = await readJobChain(database, continuedJobId);
  return Promise.all(
    chain.map(async ({ id, implementWidthM }) => ({
      implementWidthM,
      ...(await database.tracks.readTrack(id)),
    })),
  );
}
