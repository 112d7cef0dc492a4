import type { OpenDatabase } from '../../src/platform/ports/database';

/** Wraps `openDatabase` so that every write fails as on a full disk while `isStorageFull()` holds. */
export function injectStorageFault(
  openDatabase: OpenDatabase,
  isStorageFull: () => boolean,
): OpenDatabase {
  function assertFreeSpace(): void {
    if (isStorageFull()) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
  }

  return async fileName => {
    const connection = await openDatabase(fileName);
    return {
      async execute(sql, parameters) {
        if (!/^\s*(SELECT|PRAGMA)/.test(sql)) {
          assertFreeSpace();
        }
        return connection.execute(sql, parameters);
      },
      async executeBatch(statements) {
        assertFreeSpace();
        await connection.executeBatch(statements);
      },
      close: connection.close,
    };
  };
}
