import { openAsync } from '@op-engineering/op-sqlite';
import { createDatabaseOpener } from '../../src/platform/native/database';
import type { OpenDatabase } from '../../src/platform/ports/database';
import { injectStorageFault } from '../testing/storageFault';

/** Opens op-sqlite's web build. Writes fail while `isStorageFull()` holds. */
export function createWebDatabaseOpener(
  isStorageFull: () => boolean,
): OpenDatabase {
  const openDatabase = createDatabaseOpener({ openAsync });
  return injectStorageFault(async fileName => {
    const connection = await openDatabase(fileName);
    // The browser's file system has no shared memory, which WAL otherwise requires.
    await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
    // Each file access is slow there, so pages are larger and the cache holds 64 MiB.
    await connection.execute('PRAGMA page_size = 32768');
    await connection.execute('PRAGMA cache_size = -65536');
    return connection;
  }, isStorageFull);
}
