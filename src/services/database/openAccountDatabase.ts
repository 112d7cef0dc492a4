import { idSchema } from '@furrowline/contracts';
import type { Clock } from '../../platform/ports/common';
import type { OpenDatabase } from '../../platform/ports/database';
import type { AccountDatabase } from './AccountDatabase';
import { insertBatch } from './insertBatch';
import { createJobRepository } from './jobRepository';
import {
  createLocalValueRepository,
  createRecordingRepository,
} from './localRepositories';
import { migrateDatabase } from './migrations';
import {
  createFieldRepository,
  createMachineRepository,
  createPathRepository,
} from './recordRepositories';
import { createReplica } from './replica/createReplica';
import { createSqlStore, type SqlStore } from './sqlStore';
import { createStorageReserve } from './storageReserve';
import { createTrackRepository } from './trackRepository';

export interface AccountDatabaseOptions {
  openDatabase: OpenDatabase;
  clock: Clock;
  accountId: string;
}

export function getDatabaseFileName(accountId: string): string {
  return `account-${idSchema.parse(accountId)}.sqlite`;
}

async function openSqlStore(
  options: AccountDatabaseOptions,
): Promise<SqlStore> {
  const { openDatabase, clock, accountId } = options;
  const connection = await openDatabase(getDatabaseFileName(accountId));
  try {
    await migrateDatabase(connection);
    const [row] = await connection.execute('SELECT replica_id FROM sync_state');
    return createSqlStore(connection, clock, String(row.replica_id));
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Rejects with `UnsupportedSchemaVersionError` when a later app version wrote the database. */
export async function openAccountDatabase(
  options: AccountDatabaseOptions,
): Promise<AccountDatabase> {
  const store = await openSqlStore(options);
  const storageReserve = createStorageReserve(options.openDatabase, store);
  return {
    storageReserve,
    machines: createMachineRepository(store),
    fields: createFieldRepository(store),
    paths: createPathRepository(store),
    jobs: createJobRepository(store),
    tracks: createTrackRepository(store),
    localValues: createLocalValueRepository(store),
    recordings: createRecordingRepository(store),
    replica: createReplica(store),
    async listIds(table) {
      const rows = await store.select<{ id: string }>(
        `SELECT id FROM ${table}`,
      );
      return rows.map(({ id }) => id);
    },
    insertBatch: (...args) =>
      store.runTransaction(transaction => insertBatch(transaction, ...args)),
    subscribe(listener) {
      store.events.on('change', listener);
      return () => store.events.off('change', listener);
    },
    subscribeToValues(listener) {
      store.events.on('valueWrite', listener);
      return () => store.events.off('valueWrite', listener);
    },
    close: () => storageReserve.close().finally(store.close),
  };
}

/** Empties the closed database of a deleted account, leaving none of its data in the file. */
export async function eraseAccountDatabase({
  openDatabase,
  accountId,
}: Omit<AccountDatabaseOptions, 'clock'>): Promise<void> {
  const connection = await openDatabase(getDatabaseFileName(accountId));
  try {
    const objects = await connection.execute(
      "SELECT type, name FROM sqlite_schema WHERE type IN ('table', 'view')",
    );
    await connection.executeBatch(
      [
        ...objects.map(({ type, name }) => `DROP ${type} ${name}`),
        'PRAGMA user_version = 0',
      ].map(sql => [sql, []]),
    );
    await connection.execute('VACUUM');
  } finally {
    await connection.close();
  }
}
