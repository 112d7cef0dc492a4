import {
  alignVersions,
  areValuesEqual,
  compareGroupVectors,
  GEOMETRY_GROUP,
  getGroupVector,
  hasGeometryConflict,
  isProgressAhead,
  isRestoredTombstone,
  joinVectors,
  mergeRecord,
  PROGRESS_GROUP,
  SyncErrorCode,
  type AccountRecord,
  type Attributes,
  type RemoteRecord,
  type Resource,
} from '@furrowline/contracts';
import { upsertRows } from '../insertRows';
import { deleteJobContent } from '../jobContent';
import { convertRecordToRow, type LocalRecord } from '../recordRows';
import type { Transaction } from '../sqlStore';
import { copyConflictingRecord } from './conflicts';
import type { RemoteState, ReplicaRecord } from './Replica';
import { getUploadStep, readReplicaRecords } from './replicaRecords';

function extractRemoteState(remote: RemoteRecord): RemoteState {
  const { vectors, snapshotRevision, pointCount } = remote;
  const isDeleted = remote.record.deletedAt !== null;
  return { vectors, snapshotRevision, pointCount, isDeleted };
}

/** Keeps this device's unsent edits. A conflicting geometry moves to a copy of the record. */
async function mergeRemoteRecord(
  transaction: Transaction,
  resource: Resource,
  stored: LocalRecord | undefined,
  received: RemoteRecord,
): Promise<LocalRecord> {
  if (
    !stored ||
    isRestoredTombstone(stored.vectors) ||
    received.record.deletedAt !== null
  ) {
    return {
      record: received.record as AccountRecord,
      vectors: received.vectors,
    };
  }
  const { record } = stored;
  if (record.deletedAt !== null) {
    return stored;
  }
  const [local, remote] = alignVersions(stored, received);
  let { vectors } = local;
  if (hasGeometryConflict(resource, local, remote)) {
    await copyConflictingRecord(transaction, resource, local, 'copiedLocal');
    vectors = { ...vectors, [GEOMETRY_GROUP]: {} };
  }
  if (
    isProgressAhead(record, remote.record) &&
    compareGroupVectors(PROGRESS_GROUP, vectors, remote.vectors) !== 'newer'
  ) {
    // Progress from a backup file becomes an edit that supersedes the backend's.
    const vector = joinVectors(
      getGroupVector(vectors, PROGRESS_GROUP),
      getGroupVector(remote.vectors, PROGRESS_GROUP),
    );
    vectors = transaction.stampEdit(
      record.id,
      { ...vectors, [PROGRESS_GROUP]: vector },
      [PROGRESS_GROUP],
    );
  }
  return mergeRecord(
    resource,
    { record, vectors },
    remote,
    order => order === 'newer' || order === 'equal',
  );
}

/** Whether a screen would show, or download, something new after the merge. */
function isVisibleChange(
  local: ReplicaRecord,
  merged: Attributes,
  remote: RemoteState,
): boolean {
  const previous: Attributes = local.record;
  return (
    remote.snapshotRevision > local.snapshotRevision ||
    remote.pointCount > local.pointCount ||
    Object.keys(merged).some(
      name => !areValuesEqual(merged[name], previous[name]),
    )
  );
}

export function removeFromOutbox(
  transaction: Transaction,
  resource: Resource,
  ids: string[],
): void {
  transaction.addStatement(
    'DELETE FROM outbox WHERE resource = ? AND record_id IN (SELECT value FROM json_each(?))',
    [resource, JSON.stringify(ids)],
  );
}

/** Merges records from the backend. Removes the outbox entries that they fulfil, and returns their ids. */
export async function applyRemoteRecords(
  transaction: Transaction,
  resource: Resource,
  remoteRecords: RemoteRecord[],
): Promise<string[]> {
  if (remoteRecords.length === 0) {
    return [];
  }
  const ids = remoteRecords.map(({ record }) => record.id);
  const localRecords = await readReplicaRecords(transaction, resource, ids);
  const localById = new Map(
    localRecords.map(local => [local.record.id, local]),
  );
  const rows = [];
  const settledIds = [];
  const deletedIds = [];
  for (const remoteRecord of remoteRecords) {
    const { id } = remoteRecord.record;
    const local = localById.get(id);
    const remote = extractRemoteState(remoteRecord);
    const merged = await mergeRemoteRecord(
      transaction,
      resource,
      local,
      remoteRecord,
    );
    rows.push({
      ...convertRecordToRow(resource, merged),
      version: remoteRecord.version,
      remote_state: JSON.stringify(remote),
    });
    if (!local || isVisibleChange(local, merged.record, remote)) {
      transaction.markChanged(resource, id);
    }
    if (local && !getUploadStep(resource, { ...local, ...merged, remote })) {
      settledIds.push(id);
    }
    if (local && remote.isDeleted) {
      deletedIds.push(id);
    }
  }
  upsertRows(transaction, resource, rows);
  if (settledIds.length > 0) {
    removeFromOutbox(transaction, resource, settledIds);
  }
  if (resource === 'jobs' && deletedIds.length > 0) {
    deleteJobContent(transaction, deletedIds);
  }
  if (resource !== 'jobs' && ids.some(id => !localById.get(id)?.remote)) {
    // The backend has gained a record that a rejected entry may refer to.
    transaction.addStatement(
      'UPDATE outbox SET rejection_code = NULL WHERE rejection_code = ?',
      [SyncErrorCode.unknownReference],
    );
  }
  return settledIds;
}
