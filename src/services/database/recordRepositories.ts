import {
  isGeometryChanged,
  type Field,
  type Machine,
  type RecordByResource,
  type Resource,
} from '@furrowline/contracts';
import type { PathRepository, RecordRepository } from './AccountDatabase';
import { createCachedLister } from './listCache';
import {
  listLiveRecords,
  readLocalRecord,
  requireLiveRecord,
  selectJson,
} from './recordRows';
import {
  assertUniqueMachineNames,
  deleteRecord,
  insertRecords,
  updateRecord,
} from './recordWrites';
import { copyConflictingRecord } from './replica/conflicts';
import type { SqlReader, SqlStore } from './sqlStore';

/** Also excludes a path that one device added to a field while another deleted that field. */
const IS_LIVE_PATH = `deleted_at IS NULL
  AND field_id NOT IN (SELECT id FROM fields WHERE deleted_at IS NOT NULL)`;

function createRecordRepository<R extends Resource>(
  store: SqlStore,
  resource: R,
  assertValidNames?: (
    reader: SqlReader,
    records: RecordByResource[R][],
  ) => Promise<void>,
): RecordRepository<RecordByResource[R]> {
  return {
    list: () => listLiveRecords(store, resource),
    get: async id =>
      (await readLocalRecord(store, resource, id))?.record ?? null,
    create: input =>
      store.runTransaction(async transaction => {
        const records = insertRecords(transaction, resource, [input]);
        await assertValidNames?.(transaction, records);
        return records[0];
      }),
    update: (id, changes, baseRecord) =>
      store.runTransaction(async transaction => {
        const local = await requireLiveRecord(transaction, resource, id);
        const record = updateRecord(transaction, resource, local, changes);
        if ('name' in changes) {
          await assertValidNames?.(transaction, [record]);
        }
        if (
          baseRecord &&
          isGeometryChanged(resource, baseRecord, local.record) &&
          isGeometryChanged(resource, local.record, record)
        ) {
          await copyConflictingRecord(
            transaction,
            resource,
            local,
            'copiedRemote',
          );
        }
        return record;
      }),
    delete: id =>
      store.runTransaction(transaction =>
        deleteRecord(transaction, resource, id),
      ),
  };
}

export function createMachineRepository(
  store: SqlStore,
): RecordRepository<Machine> {
  return createRecordRepository(store, 'machines', assertUniqueMachineNames);
}

export function createFieldRepository(
  store: SqlStore,
): RecordRepository<Field> {
  return {
    ...createRecordRepository(store, 'fields'),
    list: createCachedLister(store, 'fields'),
    delete: id =>
      store.runTransaction(async transaction => {
        const paths = await transaction.select<{ id: string }>(
          'SELECT id FROM paths WHERE deleted_at IS NULL AND field_id = ?',
          [id],
        );
        for (const path of paths) {
          await deleteRecord(transaction, 'paths', path.id);
        }
        await deleteRecord(transaction, 'fields', id);
      }),
  };
}

export function createPathRepository(store: SqlStore): PathRepository {
  return {
    ...createRecordRepository(store, 'paths'),
    list: () =>
      selectJson(
        store,
        `SELECT data FROM paths WHERE ${IS_LIVE_PATH} ORDER BY created_at, rowid`,
      ),
    listByField: fieldId =>
      selectJson(
        store,
        `SELECT data FROM paths WHERE ${IS_LIVE_PATH} AND field_id = ?
         ORDER BY created_at, rowid`,
        [fieldId],
      ),
    async countByField() {
      const rows = await store.select<{ fieldId: string; pathCount: number }>(
        `SELECT field_id AS fieldId, count(*) AS pathCount FROM paths
         WHERE ${IS_LIVE_PATH} GROUP BY field_id`,
      );
      return Object.fromEntries(rows.map(row => [row.fieldId, row.pathCount]));
    },
  };
}
