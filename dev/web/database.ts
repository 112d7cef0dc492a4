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
    return connection;
  }, isStorageFull);
}
