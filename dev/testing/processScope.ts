import type { Clock } from '../../src/platform/ports/common';
import type { AccountDatabase } from '../../src/services/database/AccountDatabase';

/** A clock and a database as one app process sees them. */
export interface ProcessScope {
  clock: Clock;
  database: AccountDatabase;
  /** From now on no timer fires, no change is reported and no database call starts. */
  kill(): void;
}

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

export function createProcessScope(
  clock: Clock,
  database: AccountDatabase,
): ProcessScope {
  let isAlive = true;

  function guardRepository<T extends object>(repository: T): T {
    return Object.fromEntries(
      Object.entries(repository).map(
        ([name, method]: [string, AsyncMethod]) => [
          name,
          (...parameters: unknown[]) =>
            isAlive ? method(...parameters) : new Promise(() => {}),
        ],
      ),
    ) as T;
  }

  return {
    clock: {
      ...clock,
      setTimeout: (callback, delayMs) =>
        clock.setTimeout(() => isAlive && callback(), delayMs),
    },
    database: {
      ...database,
      machines: guardRepository(database.machines),
      jobs: guardRepository(database.jobs),
      tracks: guardRepository(database.tracks),
      localValues: guardRepository(database.localValues),
      storageReserve: guardRepository(database.storageReserve),
      subscribe: listener =>
        database.subscribe((...change) => isAlive && listener(...change)),
    },
    kill: () => (isAlive = false),
  };
}
