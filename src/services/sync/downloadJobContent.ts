import {
  getChunkEnd,
  revisedSnapshotSchema,
  trimTrackChunks,
  unpackTrackChunks,
  type TrackChunk,
} from '@furrowline/contracts';
import type { SyncContext } from './syncContext';

async function downloadTrack(
  { replica, sendRequest }: SyncContext,
  jobId: string,
  start: number,
  end: number,
): Promise<void> {
  const chunks: TrackChunk[] = [];
  try {
    for (let from = start; from < end; ) {
      const body = await sendRequest<Uint8Array>({
        method: 'GET',
        path: `/jobs/${jobId}/track`,
        query: { from },
        responseType: 'binary',
      });
      const page = trimTrackChunks(unpackTrackChunks(body), from, end);
      chunks.push(...page);
      // A job that has just been deleted has no chunks.
      from = page.length > 0 ? getChunkEnd(page[page.length - 1]) : end;
    }
  } finally {
    // One commit, so that screens redraw once. After a failure, the next attempt resumes here.
    await replica.saveChunks(jobId, chunks);
  }
}

/** Fetches the snapshot and track points that the last pull announced and this device lacks. */
export async function downloadJobContent(
  context: SyncContext,
  jobId: string,
): Promise<void> {
  const { replica, sendRequest } = context;
  const job = await replica.readRecord({ resource: 'jobs', id: jobId });
  if (!job?.remote || job.record.deletedAt !== null) {
    return;
  }
  if (job.remote.pointCount > job.pointCount) {
    await downloadTrack(context, jobId, job.pointCount, job.remote.pointCount);
  }
  if (job.remote.snapshotRevision > job.snapshotRevision) {
    const body = await sendRequest({
      method: 'GET',
      path: `/jobs/${jobId}/snapshot`,
    });
    await replica.saveSnapshot(jobId, revisedSnapshotSchema.parse(body));
  }
}
