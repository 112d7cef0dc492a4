import type { Job, JobSnapshot, Track } from '@furrowline/contracts';
import { ApiError } from '../api/ApiError';
import type { AccountDatabase } from '../database/AccountDatabase';
import type { SyncService } from '../sync/SyncService';

export interface JobSource {
  database: AccountDatabase;
  sync: Pick<SyncService, 'downloadJobs'>;
}

interface JobContent {
  snapshot: JobSnapshot | null;
  track: Track;
  /** False when a part that another device recorded has not been uploaded, or could not be fetched. */
  isComplete: boolean;
}

/** Fetches what this device lacks of each job. Resolves to false when the backend does not provide it. */
export async function tryDownloadJobs(
  { sync }: JobSource,
  ...jobIds: string[]
): Promise<boolean> {
  try {
    await sync.downloadJobs(...jobIds);
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return false;
  }
}

export async function loadJobContent(
  source: JobSource,
  { id: jobId, trackPointCount }: Job,
): Promise<JobContent> {
  await tryDownloadJobs(source, jobId);
  const [snapshot, track] = await Promise.all([
    source.database.jobs.getSnapshot(jobId),
    source.database.tracks.readTrack(jobId),
  ]);
  const isComplete = snapshot !== null && track.pointCount >= trackPointCount;
  return { snapshot, track, isComplete };
}
