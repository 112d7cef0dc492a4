import type {
  IRateLimiterOptions,
  RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { AccountRepository } from './AccountRepository';
import type { CatalogRepository } from './CatalogRepository';
import type { RecordRepository } from './RecordRepository';
import type { SessionRepository } from './SessionRepository';

/** All of the backend's state. Instances that share it are interchangeable. */
export interface Repositories {
  accounts: AccountRepository;
  catalogs: CatalogRepository;
  records: RecordRepository;
  sessions: SessionRepository;
  createRateLimitStore(options: IRateLimiterOptions): RateLimiterAbstract;
  /** Rejects when the storage is unreachable. */
  checkConnection(): Promise<unknown>;
}
