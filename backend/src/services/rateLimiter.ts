import { RateLimiterRes } from 'rate-limiter-flexible';
import type { RateLimit } from '../config';
import { RateLimitError } from '../http/HttpError';
import type { Repositories } from '../repositories/Repositories';
import { computeSha256 } from './signer';

export interface RateLimiter {
  /** Counts one attempt for `key`, and rejects with a `RateLimitError` past the limit. */
  countAttempt(key: string): Promise<void>;
  clearAttempts(key: string): Promise<unknown>;
}

/** Keys are stored hashed, so the counters hold no readable email or IP address. */
export function createRateLimiter<Name extends string>(
  repositories: Repositories,
  limits: Record<Name, RateLimit>,
  name: Name,
): RateLimiter {
  const store = repositories.createRateLimitStore({
    keyPrefix: name,
    points: limits[name].maxCount,
    duration: limits[name].windowS,
  });
  return {
    async countAttempt(key) {
      try {
        await store.consume(computeSha256(key));
      } catch (reason) {
        throw reason instanceof RateLimiterRes
          ? new RateLimitError(name, Math.ceil(reason.msBeforeNext / 1000))
          : reason;
      }
    },
    clearAttempts: key => store.delete(computeSha256(key)),
  };
}
