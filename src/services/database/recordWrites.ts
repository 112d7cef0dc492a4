// Edits made on this device. Each adds the record and its outbox entry to one transaction.
import {
  areValuesEqual,
  createRestoredVectors,
  createTombstone,
  getAttributeGroup,
  listChangedPartGroups,
  normalizeMachineName,
  pickAttributes,
  RECORD_SCHEMAS,
  type Attributes,
  type Machine,
  type RecordByResource,
  type Resource,
} from '@furrowline/contracts';
import { v4 as generateUuid } from 'uuid';
import type { InsertOptions } from './AccountDatabase';
import { DuplicateMachineNameError } from './errors';
import { insertRows, upsertRows } from './insertRows';
import {
  convertRecordToRow,
  listLiveRecords,
  readLocalRecord,
  type LocalRecord,
} from './recordRows';
import type { SqlReader, Transaction } from './sqlStore';

function parseRecord<R extends Resource>(
  resource: R,
  attributes: Attributes,
): RecordByResource[R] {
  return RECORD_SCHEMAS[resource].parse(attributes) as RecordByResource[R];
}

/** Queues records for upload. An entry that the backend rejected gets another attempt. */
export function addToOutbox(
  transaction: Transaction,
  resource: Resource,
  ids: string[],
): void {
  upsertRows(
    transaction,
    'outbox',
    ids.map(id => ({ resource, record_id: id, rejection_code: null })),
  );
}

/** Validates and inserts records, generating the base attributes that they lack. */
export function insertRecords<R extends Resource>(
  transaction: Transaction,
  resource: R,
  inputs: Attributes[],
  { isRestored }: InsertOptions = {},
): RecordByResource[R][] {
  if (inputs.length === 0) {
    return [];
  }
  const records = inputs.map(input =>
    parseRecord(resource, {
      createdAt: transaction.timestamp,
      deletedAt: null,
      ...input,
      id: input.id ?? generateUuid(),
    }),
  );
  const vectors = transaction.stampCreation();
  insertRows(
    transaction,
    resource,
    records.map(record =>
      convertRecordToRow(resource, {
        record,
        vectors: isRestored ? createRestoredVectors(record) : vectors,
      }),
    ),
  );
  addToOutbox(
    transaction,
    resource,
    records.map(record => record.id),
  );
  records.forEach(({ id }) => transaction.markChanged(resource, id));
  return records;
}

/** Validates and writes the attributes of `changes` that differ from `local`. */
export function updateRecord<R extends Resource>(
  transaction: Transaction,
  resource: R,
  local: LocalRecord<R>,
  changes: Attributes,
): RecordByResource[R] {
  const { id, createdAt, deletedAt } = local.record;
  const record = parseRecord(resource, {
    ...local.record,
    ...pickAttributes(changes, name => changes[name] !== undefined),
    id,
    createdAt,
    deletedAt,
  });
  const [previous, next]: Attributes[] = [local.record, record];
  const groups = Object.keys(changes)
    .filter(name => name in next && !areValuesEqual(previous[name], next[name]))
    .flatMap(name => [
      getAttributeGroup(resource, name),
      ...listChangedPartGroups(name, previous[name], next[name]),
    ]);
  if (groups.length > 0) {
    replaceRecord(transaction, resource, {
      // Keeps attributes that a later version of the app added on another device.
      record: { ...local.record, ...record },
      vectors: transaction.stampEdit(id, local.vectors, groups),
    });
  }
  return record;
}

/** Writes a tombstone, unless the record is absent or has one. */
export async function deleteRecord(
  transaction: Transaction,
  resource: Resource,
  id: string,
): Promise<void> {
  const local = await readLocalRecord(transaction, resource, id);
  if (local?.record.deletedAt === null) {
    replaceRecord(transaction, resource, {
      record: createTombstone(local.record, transaction.timestamp),
      vectors: local.vectors,
    });
    transaction.hasLocalEdit = true;
  }
}

export function replaceRecord<R extends Resource>(
  transaction: Transaction,
  resource: R,
  local: LocalRecord<R>,
): void {
  upsertRows(transaction, resource, [convertRecordToRow(resource, local)]);
  addToOutbox(transaction, resource, [local.record.id]);
  transaction.markChanged(resource, local.record.id);
}

/** Throws when a name of `candidates` repeats among them or belongs to another live machine. */
export async function assertUniqueMachineNames(
  reader: SqlReader,
  candidates: Machine[],
): Promise<void> {
  const machines = await listLiveRecords(reader, 'machines');
  const nameKeys = new Set(
    machines
      .filter(machine => !candidates.some(({ id }) => id === machine.id))
      .map(machine => normalizeMachineName(machine.name)),
  );
  for (const { name } of candidates.filter(({ deletedAt }) => !deletedAt)) {
    const nameKey = normalizeMachineName(name);
    if (nameKeys.has(nameKey)) {
      throw new DuplicateMachineNameError(name);
    }
    nameKeys.add(nameKey);
  }
}
