import {
  createAccountDeletionService,
  type AccountDeletionService,
} from './accountDeletionService';
import {
  createIdentityVerifier,
  type IdentityVerifier,
} from './identityVerifier';
import {
  createPasswordResetService,
  type PasswordResetService,
} from './passwordResetService';
import { createPasswordService, type PasswordService } from './passwordService';
import { createRateLimiter, type RateLimiter } from './rateLimiter';
import type { ServiceContext } from './ServiceContext';
import { createSessionService, type SessionService } from './sessionService';
import {
  createSingleSignOnService,
  type SingleSignOnService,
} from './singleSignOnService';

export interface Services {
  accountDeletion: AccountDeletionService;
  addressLimiter: RateLimiter;
  identityVerifier: IdentityVerifier;
  passwordResets: PasswordResetService;
  passwords: PasswordService;
  sessions: SessionService;
  singleSignOn: SingleSignOnService;
}

export function createServices(context: ServiceContext): Services {
  const passwords = createPasswordService(context);
  const verifier = createIdentityVerifier(context);
  return {
    accountDeletion: createAccountDeletionService(context, passwords, verifier),
    addressLimiter: createRateLimiter(
      context.repositories,
      context.config.rateLimits,
      'requestsPerAddress',
    ),
    identityVerifier: verifier,
    passwordResets: createPasswordResetService(context, passwords),
    passwords,
    sessions: createSessionService(context),
    singleSignOn: createSingleSignOnService(context, passwords, verifier),
  };
}
