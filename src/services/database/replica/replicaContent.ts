// Job snapshots and tracks on their way to and from the backend.
import { trimTrackChunks, type RevisedSnapshot } from '@furrowline/contracts';
import {
  listUnsealedJobIds,
  readSnapshot,
  readSnapshotRevision,
  sealJob,
  writeContents,
  type ContentWrite,
} from '../jobContent';
import type { Transaction } from '../sqlStore';
import { readReplicaRecords } from './replicaRecords';

export async function sealTracks(transaction: Transaction): Promise<void> {
  transaction.isSilent = true;
  for (const jobId of await listUnsealedJobIds(transaction)) {
    await sealJob(transaction, jobId);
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

/** Stores each later snapshot, and the chunks that continue the sealed track of a job that is not being recorded here. */
export async function saveMissingContents(
  transaction: Transaction,
  downloads: ContentWrite[],
): Promise<void> {
  const jobIds = downloads.map(({ jobId }) => jobId);
  const jobs = await readReplicaRecords(transaction, 'jobs', jobIds);
  const unsealedJobIds = await listUnsealedJobIds(transaction);
  const writes: ContentWrite[] = [];
  for (const job of jobs.filter(({ record }) => record.deletedAt === null)) {
    const {
      jobId,
      snapshot,
      chunks = [],
    } = downloads[jobIds.indexOf(job.record.id)];
    if (snapshot && snapshot.revision > job.snapshotRevision) {
      writes.push({ jobId, snapshot });
    }
    const newChunks = trimTrackChunks(chunks, job.pointCount);
    if (
      newChunks[0]?.firstSequenceNumber === job.pointCount &&
      !unsealedJobIds.includes(jobId)
    ) {
      writes.push({ jobId, chunks: newChunks });
      transaction.writtenValues.push(['tracks', jobId]);
    }
  }
  writeContents(transaction, writes);
}
