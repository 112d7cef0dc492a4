import { openAsync } from '@op-engineering/op-sqlite';
import { createDatabaseOpener } from '../../src/platform/native/database';
import type { OpenDatabase } from '../../src/platform/ports/database';
import { injectStorageFault } from '../testing/storageFault';

interface WebDatabase {
  openDatabase: OpenDatabase;
  isBusy: () => boolean;
}

/** Wraps op-sqlite's web build. Writes fail while `isStorageFull()` holds. */
export function createWebDatabase(isStorageFull: () => boolean): WebDatabase {
  const openConnection = createDatabaseOpener({ openAsync });
  let pendingCallCount = 0;

  function trackCall<T>(call: Promise<T>): Promise<T> {
    pendingCallCount += 1;
    return call.finally(() => {
      pendingCallCount -= 1;
    });
  }

  const openDatabase = injectStorageFault(async fileName => {
    const connection = await openConnection(fileName);
    // The browser's file system has no shared memory, which WAL otherwise requires.
    await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
    // Each file access is slow there, so pages are larger and the cache holds 64 MiB.
    await connection.execute('PRAGMA page_size = 32768');
    await connection.execute('PRAGMA cache_size = -65536');
    // Checkpoints at 4 MiB, as on a phone.
    await connection.execute('PRAGMA wal_autocheckpoint = 128');
    return {
      execute: (...args) => trackCall(connection.execute(...args)),
      executeBatch: batch => trackCall(connection.executeBatch(batch)),
      close: connection.close,
    };
  }, isStorageFull);
  return { openDatabase, isBusy: () => pendingCallCount > 0 };
}
