import type {
  OpenDatabase,
  SqlConnection,
} from '../../platform/ports/database';
import type { StorageReserve } from './AccountDatabase';
import type { SqlStore } from './sqlStore';
import { createTaskQueue } from './taskQueue';

/** Holds only zeros, so the accounts of a device share it. */
export const RESERVE_FILE_NAME = 'reserve.sqlite';
export const RESERVE_BYTE_COUNT = 4 * 2 ** 20;
/** More than the pages that deleting the reserve writes to the journal. */
const JOURNAL_BYTE_COUNT = 2 ** 18;
/** SQLite's default. */
const CHECKPOINT_PAGE_COUNT = 1000;

// Deleting the row truncates the file, and the journal that this needs stays allocated.
const SETUP_STATEMENTS = [
  'PRAGMA auto_vacuum = FULL',
  'CREATE TABLE IF NOT EXISTS reserve (id INTEGER PRIMARY KEY, bytes BLOB)',
  `INSERT OR IGNORE INTO reserve VALUES (1, zeroblob(${JOURNAL_BYTE_COUNT}))`,
];
// Reusing the pages of the small row grows the journal to its size.
const ALLOCATION_STATEMENTS = [
  `DELETE FROM reserve WHERE length(bytes) <> ${RESERVE_BYTE_COUNT}`,
  `INSERT OR IGNORE INTO reserve VALUES (1, zeroblob(${RESERVE_BYTE_COUNT}))`,
];

/**
 * The reserve is a file of its own, opened on first use. Free pages inside the account's
 * database would not suffice: releasing or filling them needs room for its write-ahead log.
 */
export function createStorageReserve(
  openDatabase: OpenDatabase,
  store: SqlStore,
): StorageReserve & { close(): Promise<void> } {
  const queue = createTaskQueue();
  let connection: SqlConnection | null = null;
  let isAllocated = false;

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openDatabase(RESERVE_FILE_NAME);
    await connection.execute('PRAGMA journal_mode = PERSIST');
    await connection.execute('PRAGMA secure_delete = OFF');
    return connection;
  }

  async function allocateFile(): Promise<void> {
    if (!isAllocated) {
      const { execute, executeBatch } = await getConnection();
      for (const sql of SETUP_STATEMENTS) {
        await execute(sql);
      }
      await executeBatch(ALLOCATION_STATEMENTS.map(sql => [sql, []]));
      isAllocated = true;
    }
  }

  return {
    allocate: () => queue.enqueue(allocateFile),
    releaseFor: write =>
      queue.enqueue(async () => {
        isAllocated = false;
        // A checkpoint would copy the log into the space that is released.
        await store.commitStatement('PRAGMA wal_autocheckpoint = 0');
        try {
          await (await getConnection()).execute('DELETE FROM reserve');
          await write();
        } finally {
          await store.commitStatement(
            `PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`,
          );
        }
      }),
    close: () =>
      queue.enqueue(async () => {
        await connection?.close();
        connection = null;
      }),
  };
}
