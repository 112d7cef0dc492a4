import { randomUUID } from 'node:crypto';
import type { Credentials } from '@furrowline/contracts';
import { hash, verify } from '@node-rs/argon2';
import { HttpError } from '../http/HttpError';
import type { StoredAccount } from '../repositories/AccountRepository';
import { createRateLimiter } from './rateLimiter';
import type { ServiceContext } from './ServiceContext';

export interface PasswordService {
  registerAccount(credentials: Credentials): Promise<StoredAccount>;
  /** Resolves to undefined when the email or the password is wrong. Attempts are rate-limited. */
  verifyCredentials(
    credentials: Credentials,
  ): Promise<StoredAccount | undefined>;
  /** Like `verifyCredentials`, but rejects with 401. */
  authenticateAccount(credentials: Credentials): Promise<StoredAccount>;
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

  async function verifyCredentials({
    email,
    password,
  }: Credentials): Promise<StoredAccount | undefined> {
    await countAttempt(email);
    const account = await accounts.findByEmail(email);
    if (!account?.passwordHash) {
      // Takes as long as a verification would.
      await hashPassword(password);
      return undefined;
    }
    if (!(await verify(account.passwordHash, password))) {
      return undefined;
    }
    await clearAttempts(email);
    return account;
  }

  return {
    clearAttempts,
    verifyCredentials,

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

    async authenticateAccount(credentials) {
      const account = await verifyCredentials(credentials);
      if (!account) {
        throw new HttpError(
          401,
          'invalid_credentials',
          'email or password is incorrect',
        );
      }
      return account;
    },
  };
}
