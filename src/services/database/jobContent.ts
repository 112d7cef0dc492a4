// The rows that hold a job's content: its snapshot and its track.
import {
  convertPointsToTrack,
  encodeTrackChunks,
  type Attributes,
  type Job,
  type JobSnapshot,
  type RevisedSnapshot,
  type TrackChunk,
  type TrackPoint,
} from '@furrowline/contracts';
import { insertRows, upsertRows } from './insertRows';
import { requireLiveRecord, selectJson, serializeRecord } from './recordRows';
import { addToOutbox, updateRecord } from './recordWrites';
import type { SqlReader, Transaction } from './sqlStore';

export async function readSnapshot(
  reader: SqlReader,
  jobId: string,
): Promise<JobSnapshot | null> {
  const [snapshot] = await selectJson<JobSnapshot>(
    reader,
    'SELECT data FROM job_snapshots WHERE job_id = ?',
    [jobId],
  );
  return snapshot ?? null;
}

/** Returns 0 when this device holds no snapshot of the job. */
export async function readSnapshotRevision(
  reader: SqlReader,
  jobId: string,
): Promise<number> {
  const [row] = await reader.select<{ revision: number }>(
    'SELECT revision FROM job_snapshots WHERE job_id = ?',
    [jobId],
  );
  return row?.revision ?? 0;
}

/** A snapshot that replaces the job's, and chunks that continue its track. */
export interface ContentWrite {
  jobId: string;
  snapshot?: RevisedSnapshot;
  chunks?: TrackChunk[];
}

export function writeContents(
  transaction: Transaction,
  writes: ContentWrite[],
): void {
  const snapshotRows = [];
  const chunkRows = [];
  for (const { jobId, snapshot, chunks = [] } of writes) {
    if (snapshot) {
      const data = serializeRecord(snapshot.snapshot);
      snapshotRows.push({ job_id: jobId, revision: snapshot.revision, data });
      transaction.writtenValues.push(['snapshots', jobId]);
    }
    for (const chunk of chunks) {
      chunkRows.push({
        job_id: jobId,
        first_sequence_number: chunk.firstSequenceNumber,
        point_count: chunk.pointCount,
        bytes: chunk.bytes,
      });
    }
  }
  upsertRows(transaction, 'job_snapshots', snapshotRows);
  insertRows(transaction, 'track_chunks', chunkRows);
}

/** Returns at most `limit` chunks, starting with the one that holds sequence number `from`. */
export function readChunks(
  reader: SqlReader,
  jobId: string,
  from = 0,
  limit = -1,
): Promise<TrackChunk[]> {
  return reader.select(
    `SELECT first_sequence_number AS firstSequenceNumber, point_count AS pointCount, bytes
     FROM track_chunks WHERE job_id = ? AND first_sequence_number + point_count > ?
     ORDER BY first_sequence_number LIMIT ?`,
    [jobId, from, limit],
  );
}

export async function listUnsealedJobIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.select<{ job_id: string }>(
    'SELECT DISTINCT job_id FROM track_points',
  );
  return rows.map(row => row.job_id);
}

export function readUnsealedPoints(
  reader: SqlReader,
  jobId: string,
): Promise<TrackPoint[]> {
  return reader.select(
    `SELECT sequence_number AS sequenceNumber, lat, lon, t,
       cross_track_cm AS crossTrackCm, pass_number AS passNumber, flags
     FROM track_points WHERE job_id = ? ORDER BY sequence_number`,
    [jobId],
  );
}

export async function encodeUnsealedPoints(
  reader: SqlReader,
  jobId: string,
): Promise<TrackChunk[]> {
  const points = await readUnsealedPoints(reader, jobId);
  return encodeTrackChunks(
    convertPointsToTrack(points),
    points[0]?.sequenceNumber,
  );
}

/** Moves a job's unsealed points into chunks, and their metrics and `changes` into its record. */
export async function sealJob(
  transaction: Transaction,
  jobId: string,
  changes: Attributes = {},
): Promise<Job> {
  const local = await requireLiveRecord(transaction, 'jobs', jobId);
  const [metrics] = await selectJson<Attributes>(
    transaction,
    'SELECT metrics AS data FROM unsealed_metrics WHERE job_id = ?',
    [jobId],
  );
  if (metrics) {
    const chunks = await encodeUnsealedPoints(transaction, jobId);
    writeContents(transaction, [{ jobId, chunks }]);
    transaction.addStatement('DELETE FROM track_points WHERE job_id = ?', [
      jobId,
    ]);
    addToOutbox(transaction, 'jobs', [jobId]);
  }
  return updateRecord(transaction, 'jobs', local, { ...metrics, ...changes });
}

export function deleteJobContent(
  transaction: Transaction,
  jobIds: string[],
): void {
  for (const table of ['job_snapshots', 'track_chunks', 'track_points']) {
    transaction.addStatement(
      `DELETE FROM ${table} WHERE job_id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(jobIds)],
    );
  }
}
