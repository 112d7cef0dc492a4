import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  contentPageSchema,
  getChunkEnd,
  revisedSnapshotSchema,
  trimTrackChunks,
  unpackTrackChunks,
  type TrackChunk,
} from '@furrowline/contracts';
import type { SyncContext } from './syncContext';

/** What the last pull announced of a job and this device lacks. */
interface MissingContent {
  jobId: string;
  isSnapshotMissing: boolean;
  /** Sequence number of the first missing point. */
  start: number;
  /** Exclusive. */
  end: number;
}

async function listMissingContents(
  { replica }: SyncContext,
  jobIds: string[],
): Promise<MissingContent[]> {
  return (await replica.readJobs(jobIds))
    .filter(({ record }) => record.deletedAt === null)
    .map(({ record, remote, snapshotRevision, pointCount }) => ({
      jobId: record.id,
      isSnapshotMissing: (remote?.snapshotRevision ?? 0) > snapshotRevision,
      start: pointCount,
      end: remote?.pointCount ?? 0,
    }))
    .filter(
      ({ isSnapshotMissing, start, end }) => isSnapshotMissing || start < end,
    );
}

async function downloadPages(
  { replica, sendRequest }: SyncContext,
  contents: MissingContent[],
): Promise<void> {
  for (let remaining = contents; remaining.length > 0; ) {
    const body = { jobIds: remaining.map(({ jobId }) => jobId) };
    const page = contentPageSchema.parse(
      await sendRequest({ method: 'POST', path: '/jobs/content', body }),
    );
    await replica.saveContents(
      remaining.slice(0, page.length).map(({ jobId, start, end }, index) => {
        const { snapshot, track } = page[index];
        const chunks = unpackTrackChunks(fromBase64(track));
        return { jobId, snapshot, chunks: trimTrackChunks(chunks, start, end) };
      }),
    );
    remaining = remaining.slice(page.length);
  }
}

async function downloadTrack(
  { replica, sendRequest }: SyncContext,
  { jobId, start, end }: MissingContent,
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
    await replica.saveContents([{ jobId, chunks }]);
  }
}

export async function downloadJobContent(
  context: SyncContext,
  jobIds: string[],
): Promise<void> {
  const { replica, sendRequest } = context;
  let contents = await listMissingContents(context, jobIds);
  // Several jobs share their requests and commits, which leaves only the ends of long tracks.
  if (contents.length > 1) {
    await downloadPages(context, contents);
    contents = await listMissingContents(context, jobIds);
  }
  for (const content of contents) {
    const { jobId } = content;
    if (content.start < content.end) {
      await downloadTrack(context, content);
    }
    if (content.isSnapshotMissing) {
      const snapshot = revisedSnapshotSchema.parse(
        await sendRequest({ method: 'GET', path: `/jobs/${jobId}/snapshot` }),
      );
      await replica.saveContents([{ jobId, snapshot }]);
    }
  }
}
