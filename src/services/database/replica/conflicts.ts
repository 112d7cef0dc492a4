import {
  GEOMETRY_GROUP,
  getGroupVector,
  MAX_NAME_LENGTH,
  normalizeMachineName,
  type Resource,
} from '@furrowline/contracts';
import { v5 as deriveUuid } from 'uuid';
import { upsertRows } from '../insertRows';
import { readLocalRecord, type LocalRecord } from '../recordRows';
import { replaceRecord, updateRecord } from '../recordWrites';
import type { SqlReader, Transaction } from '../sqlStore';
import type { ReplicaRecord, SyncConflict } from './Replica';
import { readReplicaRecord } from './replicaRecords';

/** Returns `name (suffix)`, dropping characters from the end of `name` until that fits. */
function appendSuffix(name: string, suffix: string | number): string {
  const characters = Array.from(name);
  const ending = ` (${suffix})`;
  while (characters.join('').length + ending.length > MAX_NAME_LENGTH) {
    characters.pop();
  }
  return characters.join('').trimEnd() + ending;
}

function findUnusedName(name: string, usedNameKeys: Set<string>): string {
  for (let suffix = 2; ; suffix++) {
    const candidate = appendSuffix(name, suffix);
    if (!usedNameKeys.has(normalizeMachineName(candidate))) {
      return candidate;
    }
  }
}

async function readOtherNameKeys(
  reader: SqlReader,
  resource: Resource,
  id: string,
): Promise<Set<string>> {
  const rows = await reader.select<{ name: string }>(
    `SELECT data ->> 'name' AS name FROM ${resource} WHERE deleted_at IS NULL AND id != ?`,
    [id],
  );
  return new Set(rows.map(row => normalizeMachineName(row.name)));
}

function saveConflict(transaction: Transaction, conflict: SyncConflict): void {
  upsertRows(transaction, 'sync_conflicts', [
    {
      record_id: conflict.id,
      resource: conflict.resource,
      kind: conflict.kind,
      original_name: conflict.originalName,
      new_name: conflict.newName,
    },
  ]);
}

/**
 * Stores `local` as a new record. The copy's id and vectors derive from the
 * version of its geometry, so every device that holds it makes the same copy.
 */
export async function copyConflictingRecord(
  transaction: Transaction,
  resource: Resource,
  local: LocalRecord,
  kind: 'copiedLocal' | 'copiedRemote',
): Promise<void> {
  const { record, vectors } = local as LocalRecord<'fields' | 'paths'>;
  const vector = getGroupVector(vectors, GEOMETRY_GROUP);
  const id = deriveUuid(Object.entries(vector).sort().join(), record.id);
  if (await readLocalRecord(transaction, resource, id)) {
    return;
  }
  const originalName = record.name;
  const usedNameKeys = await readOtherNameKeys(transaction, resource, id);
  const newName = findUnusedName(originalName, usedNameKeys);
  replaceRecord(transaction, resource, {
    record: { ...record, id, name: newName },
    vectors: { id: vector },
  });
  saveConflict(transaction, { resource, id, kind, originalName, newName });
}

export async function resolveNameConflict(
  transaction: Transaction,
  id: string,
): Promise<ReplicaRecord | null> {
  const resource = 'machines';
  const local = await readReplicaRecord(transaction, { resource, id });
  if (!local || local.record.deletedAt !== null || !('name' in local.record)) {
    return null;
  }
  const { record, vectors } = local;
  const originalName = record.name;
  const usedNameKeys = await readOtherNameKeys(transaction, resource, id);
  if (usedNameKeys.has(normalizeMachineName(originalName))) {
    const newName = findUnusedName(originalName, usedNameKeys);
    updateRecord(transaction, resource as Resource, local, { name: newName });
    saveConflict(transaction, {
      resource,
      id,
      kind: 'renamed',
      originalName,
      newName,
    });
    return null;
  }
  // The real name becomes a later edit than the interim one, so it follows in any case.
  replaceRecord(transaction, resource as Resource, {
    record,
    vectors: transaction.stampEdit(id, vectors, ['name']),
  });
  const interimName = appendSuffix(originalName, id.slice(0, 8));
  return { ...local, record: { ...record, name: interimName } };
}
