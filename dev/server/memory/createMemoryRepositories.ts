import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Repositories } from '../../../backend/src/repositories/Repositories';
import { createAccountRepository } from './accountRepository';
import { createCatalogRepository } from './catalogRepository';
import { createMemoryState } from './MemoryState';
import { createRecordRepository } from './recordRepository';
import { createSessionRepository } from './sessionRepository';

/** The fake server's repositories. They read and change `state` in place. */
export function createMemoryRepositories(
  state = createMemoryState(),
): Repositories {
  return {
    accounts: createAccountRepository(state),
    catalogs: createCatalogRepository(state),
    records: createRecordRepository(state.records),
    sessions: createSessionRepository(state),
    createRateLimitStore: options => new RateLimiterMemory(options),
    checkConnection: async () => {},
  };
}
