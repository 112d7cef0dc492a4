import type { JobSnapshot, Track } from '@furrowline/contracts';
import { ApiError } from '../api/ApiError';
import type { AccountDatabase } from '../database/AccountDatabase';
import type { SyncService } from '../sync/SyncService';

export interface JobSource {
  database: AccountDatabase;
  sync: Pick<SyncService, 'downloadJob'>;
}

interface JobContent {
  snapshot: JobSnapshot | null;
  track: Track;
  /** False when a part that another device recorded could not be fetched. */
  isComplete: boolean;
}

/** Fetches what this device lacks of a job, and resolves to false when the backend cannot be reached. */
export async function tryDownloadJob(
  { sync }: JobSource,
  jobId: string,
): Promise<boolean> {
  try {
    await sync.downloadJob(jobId);
    return true;
  } catch (error) {
    if (error instanceof ApiError) {
      return false;
    }
    throw error;
  }
}

export async function loadJobContent(
  source: JobSource,
  jobId: string,
): Promise<JobContent> {
  const isDownloaded = await tryDownloadJob(source, jobId);
  const [snapshot, track] = await Promise.all([
    source.database.jobs.getSnapshot(jobId),
    source.database.tracks.readTrack(jobId),
  ]);
  return { snapshot, track, isComplete: isDownloaded && snapshot !== null };
}
