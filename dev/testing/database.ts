import { open } from '@op-engineering/op-sqlite';
import { createDatabaseOpener } from '../../src/platform/native/database';
import type { Clock } from '../../src/platform/ports/common';
import type { OpenDatabase } from '../../src/platform/ports/database';
import { systemClock } from '../../src/platform/systemClock';
import type { AccountDatabase } from '../../src/services/database/AccountDatabase';
import { openAccountDatabase } from '../../src/services/database/openAccountDatabase';

export const TEST_ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';

/** Opens op-sqlite's Node build, with its files in `directory`, or in memory by default. */
export function createNodeDatabaseOpener(directory = ':memory:'): OpenDatabase {
  return createDatabaseOpener({
    async openAsync({ name }) {
      const database = open({ name, location: directory });
      // The Node build lacks `closeAsync`.
      return Object.assign(database, {
        closeAsync: async () => database.close(),
      });
    },
  });
}

/** Opens an account database, by default an empty one in memory. */
export function openTestDatabase(
  options: {
    openDatabase?: OpenDatabase;
    clock?: Clock;
    accountId?: string;
  } = {},
): Promise<AccountDatabase> {
  return openAccountDatabase({
    openDatabase: createNodeDatabaseOpener(),
    clock: systemClock,
    accountId: TEST_ACCOUNT_ID,
    ...options,
  });
}
