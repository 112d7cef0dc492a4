import { randomInt } from 'node:crypto';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type PasswordResetRequest,
  type ResetCodeRequest,
} from '@furrowline/contracts';
import { HttpError, UnavailableError } from '../http/HttpError';
import type { StoredAccount } from '../repositories/AccountRepository';
import { hashPassword, type PasswordService } from './passwordService';
import { createRateLimiter } from './rateLimiter';
import { composeResetMail } from './resetMail';
import type { ServiceContext } from './ServiceContext';

export interface PasswordResetService {
  /** Resolves whether or not the email has an account. */
  sendCode(request: ResetCodeRequest): Promise<void>;
  resetPassword(request: PasswordResetRequest): Promise<StoredAccount>;
}

export function createPasswordResetService(
  { repositories, config, mailer, signer, getTimeMs }: ServiceContext,
  passwords: PasswordService,
): PasswordResetService {
  const { accounts } = repositories;
  const [mailLimiter, attemptLimiter] = (
    ['resetMailsPerEmail', 'resetAttemptsPerEmail'] as const
  ).map(name => createRateLimiter(repositories, config.rateLimits, name));

  // Keyed, because a plain hash of a few digits is reversed by trying them all.
  function hashCode(accountId: string, code: string): string {
    return signer.computeHmac('password-reset', `${accountId}:${code}`);
  }

  return {
    async sendCode(request) {
      await mailLimiter.countAttempt(request.email);
      const account = await accounts.findByEmail(request.email);
      if (!account) {
        return;
      }
      const code = Array.from({ length: RESET_CODE_LENGTH }, () =>
        randomInt(10),
      ).join('');
      await mailer
        .sendMail(composeResetMail(request, code, RESET_CODE_LIFETIME_MINUTES))
        .catch(cause => {
          throw new UnavailableError('mail', cause);
        });
      // Saved after sending, so a failed resend leaves the earlier code valid.
      await accounts.saveResetCode({
        accountId: account.id,
        codeHash: hashCode(account.id, code),
        expiresAt: new Date(getTimeMs() + RESET_CODE_LIFETIME_MINUTES * 60_000),
      });
    },

    async resetPassword({ email, code, password }) {
      await attemptLimiter.countAttempt(email);
      const passwordHash = await hashPassword(password);
      const account = await accounts.findByEmail(email);
      const isReset =
        account &&
        (await accounts.resetPassword({
          accountId: account.id,
          codeHash: hashCode(account.id, code),
          passwordHash,
          requestedAt: new Date(getTimeMs()),
        }));
      if (!isReset) {
        throw new HttpError(
          400,
          'invalid_reset_code',
          'code is incorrect, used or expired',
        );
      }
      await passwords.clearAttempts(email);
      return { ...account, passwordHash };
    },
  };
}
