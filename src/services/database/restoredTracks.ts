// A backup can hold more of a job's track than the account does.
import {
  encodeTrackChunks,
  getAttributeGroup,
  isProgressAhead,
  pickAttributes,
  PROGRESS_GROUP,
  type Resource,
} from '@furrowline/contracts';
import type { JobWithContent } from './AccountDatabase';
import { addToOutbox, updateRecord } from './recordWrites';
import { saveMissingContents } from './replica/replicaContent';
import { readReplicaRecord } from './replica/replicaRecords';
import type { SqlReader, Transaction } from './sqlStore';

export async function readStoredPointCounts(
  reader: SqlReader,
): Promise<Map<string, number>> {
  const rows = await reader.select<{ id: string; pointCount: number }>(
    `SELECT id, max(
       coalesce(remote_state ->> 'pointCount', 0),
       (SELECT total(point_count) FROM track_chunks WHERE job_id = id)
         + (SELECT count(*) FROM track_points WHERE job_id = id)
     ) AS pointCount FROM jobs WHERE deleted_at IS NULL`,
  );
  return new Map(rows.map(({ id, pointCount }) => [id, pointCount]));
}

export async function extendTrack(
  transaction: Transaction,
  { job, snapshot, track }: JobWithContent,
): Promise<void> {
  const { id } = job;
  const local = await readReplicaRecord(transaction, { resource: 'jobs', id });
  if (local?.record.deletedAt !== null) {
    return;
  }
  await saveMissingContents(transaction, [
    {
      jobId: id,
      snapshot: local.remote?.snapshotRevision
        ? undefined
        : { revision: 1, snapshot },
      chunks: encodeTrackChunks(track),
    },
  ]);
  addToOutbox(transaction, 'jobs', [id]);
  transaction.hasLocalEdit = true;
  const progress = pickAttributes(
    { ...job, trackPointCount: track.pointCount },
    name => getAttributeGroup('jobs', name) === PROGRESS_GROUP,
  );
  if (isProgressAhead(progress, local.record)) {
    updateRecord(transaction, 'jobs' as Resource, local, progress);
  }
}
