// Job snapshots and tracks on their way to and from the backend.
import {
  trimTrackChunks,
  type RevisedSnapshot,
  type TrackChunk,
} from '@furrowline/contracts';
import {
  insertChunks,
  readSnapshot,
  readSnapshotRevision,
  readUnsealedPoints,
  sealJob,
  writeSnapshot,
} from '../jobContent';
import type { Transaction } from '../sqlStore';
import { readReplicaRecord } from './replicaRecords';

export async function sealTracks(transaction: Transaction): Promise<void> {
  transaction.isSilent = true;
  const rows = await transaction.select<{ job_id: string }>(
    'SELECT DISTINCT job_id FROM track_points',
  );
  for (const row of rows) {
    await sealJob(transaction, row.job_id);
  }
}

export async function readRevisedSnapshot(
  transaction: Transaction,
  jobId: string,
): Promise<RevisedSnapshot | null> {
  const revision = await readSnapshotRevision(transaction, jobId);
  const snapshot = await readSnapshot(transaction, jobId);
  return snapshot && { revision, snapshot };
}

export async function saveDownloadedSnapshot(
  transaction: Transaction,
  id: string,
  { revision, snapshot }: RevisedSnapshot,
): Promise<void> {
  const job = await readReplicaRecord(transaction, { resource: 'jobs', id });
  if (job?.record.deletedAt === null && revision > job.snapshotRevision) {
    writeSnapshot(transaction, id, revision, snapshot);
  }
}

/** Stores the part of `chunks` that continues the sealed track of a job that is not being recorded here. */
export async function saveDownloadedChunks(
  transaction: Transaction,
  id: string,
  chunks: TrackChunk[],
): Promise<void> {
  const job = await readReplicaRecord(transaction, { resource: 'jobs', id });
  const unsealedPoints = await readUnsealedPoints(transaction, id);
  if (job?.record.deletedAt !== null || unsealedPoints.length > 0) {
    return;
  }
  const newChunks = trimTrackChunks(chunks, job.pointCount);
  if (newChunks[0]?.firstSequenceNumber === job.pointCount) {
    insertChunks(transaction, id, newChunks);
    transaction.writtenValues.push(['tracks', id]);
  }
}
