import { randomBytes } from 'node:crypto';
import {
  DEFAULT_RATE_LIMITS,
  type ServerConfig,
} from '../../backend/src/config';

/** Sessions survive a new secret: refresh tokens are checked against their stored hashes. */
export function createDevConfig(): ServerConfig {
  return {
    tokenSecret: randomBytes(32).toString('hex'),
    singleSignOn: null,
    trustedProxies: [],
    rateLimits: {
      ...DEFAULT_RATE_LIMITS,
      // Every browser and test connects from the loopback address.
      requestsPerAddress: { maxCount: 1_000_000, windowS: 60 },
    },
  };
}
