import type { RecordByResource, Resource } from '@furrowline/contracts';
import { LIVE_OLDEST_FIRST, selectJson } from './recordRows';
import type { SqlStore } from './sqlStore';

/**
 * Returns a function that lists the live records of `resource`, oldest first.
 * It reads only the records that have changed, and the others keep their identity.
 */
export function createCachedLister<R extends Resource>(
  store: SqlStore,
  resource: R,
): () => Promise<RecordByResource[R][]> {
  const recordsById = new Map<string, RecordByResource[R]>();
  store.events.on('change', (changedResource, ids) => {
    if (changedResource === resource) {
      ids.forEach(id => recordsById.delete(id));
    }
  });
  // A transaction, so that no commit falls between a read and its caching.
  return () =>
    store.runTransaction(async transaction => {
      const rows = await transaction.select<{ id: string }>(
        `SELECT id FROM ${resource} WHERE ${LIVE_OLDEST_FIRST}`,
      );
      const ids = rows.map(({ id }) => id);
      const records = await selectJson<RecordByResource[R]>(
        transaction,
        `SELECT data FROM ${resource} WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids.filter(id => !recordsById.has(id)))],
      );
      records.forEach(record => recordsById.set(record.id, record));
      return ids.map(id => recordsById.get(id)!);
    });
}
