import { randomUUID } from 'node:crypto';
import type { Credentials } from '@furrowline/contracts';
import { hash, verify } from '@node-rs/argon2';
import { HttpError } from '../http/HttpError';
import type { StoredAccount } from '../repositories/AccountRepository';
import { createRateLimiter } from './rateLimiter';
import type { ServiceContext } from './ServiceContext';

export interface PasswordService {
  registerAccount(credentials: Credentials): Promise<StoredAccount>;
  /** Resolves to null when the email or the password is wrong. Attempts are rate-limited. */
  verifyCredentials(credentials: Credentials): Promise<StoredAccount | null>;
  clearAttempts(email: string): Promise<unknown>;
}

/** Hashes with argon2id, the library's default algorithm. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });
}

export function createPasswordService({
  repositories,
  config,
}: ServiceContext): PasswordService {
  const { accounts } = repositories;
  const { countAttempt, clearAttempts } = createRateLimiter(
    repositories,
    config.rateLimits,
    'passwordAttemptsPerEmail',
  );
  return {
    clearAttempts,

    async registerAccount({ email, password }) {
      const account = {
        id: randomUUID(),
        email,
        passwordHash: await hashPassword(password),
      };
      if (!(await accounts.insertAccount(account))) {
        throw new HttpError(409, 'email_in_use', 'email is already registered');
      }
      return account;
    },

    async verifyCredentials({ email, password }) {
      await countAttempt(email);
      const account = await accounts.findByEmail(email);
      if (!account?.passwordHash) {
        // Takes as long as a verification would.
        await hashPassword(password);
        return null;
      }
      if (!(await verify(account.passwordHash, password))) {
        return null;
      }
      await clearAttempts(email);
      return account;
    },
  };
}
