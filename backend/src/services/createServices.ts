import { createPasswordService, type PasswordService } from './passwordService';
import { createRateLimiter, type RateLimiter } from './rateLimiter';
import type { ServiceContext } from './ServiceContext';
import { createSessionService, type SessionService } from './sessionService';

export interface Services {
  addressLimiter: RateLimiter;
  passwords: PasswordService;
  sessions: SessionService;
}

export function createServices(context: ServiceContext): Services {
  const passwords = createPasswordService(context);
  return {
    addressLimiter: createRateLimiter(
      context.repositories,
      context.config.rateLimits,
      'requestsPerAddress',
    ),
    passwords,
    sessions: createSessionService(context),
  };
}
