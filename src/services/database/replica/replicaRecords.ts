import {
  pickChangedAttributes,
  type Attributes,
  type ContentState,
  type Resource,
} from '@furrowline/contracts';
import type { SqlReader } from '../sqlStore';
import type { RecordKey, ReplicaRecord } from './Replica';

/** The next request that brings the backend's copy of a record closer to this device's. */
export type UploadStep =
  | { kind: 'create' | 'delete' | 'snapshot' }
  | { kind: 'update'; changes: Attributes }
  | { kind: 'track'; from: number };

interface ReplicaRow extends ContentState {
  data: string;
  vectors: string;
  remote_state: string | null;
}

const JOB_CONTENT_COLUMNS = `
  (SELECT total(revision) FROM job_snapshots WHERE job_id = id) AS snapshotRevision,
  (SELECT total(point_count) FROM track_chunks WHERE job_id = id) AS pointCount`;

/** Returns the records among `ids` that this device holds. */
export async function readReplicaRecords(
  reader: SqlReader,
  resource: Resource,
  ids: string[],
): Promise<ReplicaRecord[]> {
  const contentColumns =
    resource === 'jobs'
      ? JOB_CONTENT_COLUMNS
      : '0 AS snapshotRevision, 0 AS pointCount';
  const rows = await reader.select<ReplicaRow>(
    `SELECT data, vectors, remote_state, ${contentColumns} FROM ${resource}
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return rows.map(row => ({
    record: JSON.parse(row.data),
    vectors: JSON.parse(row.vectors),
    remote: row.remote_state === null ? null : JSON.parse(row.remote_state),
    snapshotRevision: row.snapshotRevision,
    pointCount: row.pointCount,
  }));
}

export async function readReplicaRecord(
  reader: SqlReader,
  { resource, id }: RecordKey,
): Promise<ReplicaRecord | null> {
  return (await readReplicaRecords(reader, resource, [id]))[0] ?? null;
}

/** Returns null when the backend holds everything that `local` does. */
export function getUploadStep(
  resource: Resource,
  local: ReplicaRecord,
): UploadStep | null {
  const { remote } = local;
  if (!remote) {
    return { kind: 'create' };
  }
  if (local.record.deletedAt !== null) {
    return remote.isDeleted ? null : { kind: 'delete' };
  }
  if (local.snapshotRevision > remote.snapshotRevision) {
    return { kind: 'snapshot' };
  }
  if (local.pointCount > remote.pointCount) {
    return { kind: 'track', from: remote.pointCount };
  }
  const changes = pickChangedAttributes(resource, local, remote.vectors);
  return Object.keys(changes).length > 0 ? { kind: 'update', changes } : null;
}
