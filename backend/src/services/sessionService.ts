import { randomBytes, randomUUID } from 'node:crypto';
import { idSchema, type Session, type Tokens } from '@furrowline/contracts';
import { z } from 'zod';
import { HttpError } from '../http/HttpError';
import type { StoredAccount } from '../repositories/AccountRepository';
import type { SessionKey } from '../repositories/SessionRepository';
import type { ServiceContext } from './ServiceContext';
import { computeSha256 } from './signer';

const ACCESS_TOKEN_LIFETIME_S = 15 * 60;
/** Counted from the last refresh. A tablet may be used in only one season a year. */
const SESSION_LIFETIME_MS = 400 * 24 * 3600 * 1000;

const sessionKeySchema = z.object({ accountId: idSchema, id: idSchema });

export interface SessionService {
  createSession(account: StoredAccount): Promise<Session>;
  refreshSession(refreshToken: string): Promise<Tokens>;
  revokeSession(refreshToken: string): Promise<void>;
  /** Resolves to the account id. Rejects with 401 once the token has expired or its session has ended. */
  verifyAccessToken(accessToken: string): Promise<string>;
}

function formatRefreshToken(key: SessionKey, secret: string): string {
  return [key.accountId, key.id, secret].join('.');
}

function parseSessionKey(refreshToken: string): SessionKey | undefined {
  const [accountId, id] = refreshToken.split('.');
  return sessionKeySchema.safeParse({ accountId, id }).data;
}

export function createSessionService({
  repositories: { accounts, sessions },
  signer,
  getTimeMs,
}: ServiceContext): SessionService {
  function signAccessToken({ accountId, id }: SessionKey): Promise<string> {
    const claims = { sub: accountId, sid: id };
    return signer.signToken('access', claims, ACCESS_TOKEN_LIFETIME_S);
  }

  function getIdleCutoff(): Date {
    return new Date(getTimeMs() - SESSION_LIFETIME_MS);
  }

  async function revokeSession(refreshToken: string): Promise<void> {
    const key = parseSessionKey(refreshToken);
    if (key) {
      await sessions.deleteSession(key);
    }
  }

  return {
    revokeSession,

    async createSession({ id, email, passwordHash }) {
      const key = { accountId: id, id: randomUUID() };
      const secret = randomBytes(32).toString('base64url');
      const refreshToken = formatRefreshToken(key, secret);
      await sessions.deleteIdleSessions(id, getIdleCutoff());
      const session = {
        ...key,
        tokenHash: computeSha256(refreshToken),
        previousTokenHash: null,
        refreshedAt: new Date(getTimeMs()),
      };
      if (!(await sessions.insertSession(session, passwordHash))) {
        throw new HttpError(
          401,
          'invalid_credentials',
          'Account was reset or deleted during sign-in',
        );
      }
      return {
        account: { id, email, hasPassword: passwordHash !== null },
        accessToken: await signAccessToken(key),
        refreshToken,
      };
    },

    // The successor is a function of the presented token, which stays valid
    // until the successor is used. A repeated or reordered request therefore
    // yields the same token. Any older token indicates theft and ends the session.
    async refreshSession(presentedToken) {
      const key = parseSessionKey(presentedToken);
      if (key) {
        const secret = signer.computeHmac('refresh', presentedToken);
        const refreshToken = formatRefreshToken(key, secret);
        const rotatedSession = {
          ...key,
          tokenHash: computeSha256(refreshToken),
          previousTokenHash: computeSha256(presentedToken),
          refreshedAt: new Date(getTimeMs()),
        };
        if (await sessions.rotateToken(rotatedSession, getIdleCutoff())) {
          return { accessToken: await signAccessToken(key), refreshToken };
        }
        // App version 1.0 offers to erase its copy only after this code.
        if (!(await accounts.findById(key.accountId))) {
          const message = `Account ${key.accountId} does not exist`;
          throw new HttpError(401, 'account_not_found', message);
        }
      }
      await revokeSession(presentedToken);
      throw new HttpError(
        401,
        'session_expired',
        'refreshToken is unknown, superseded or expired',
      );
    },

    async verifyAccessToken(accessToken) {
      const claims = await signer.verifyToken<{ sub: string; sid: string }>(
        'access',
        accessToken,
      );
      if (
        claims &&
        (await sessions.hasSession({ accountId: claims.sub, id: claims.sid }))
      ) {
        return claims.sub;
      }
      throw new HttpError(
        401,
        'invalid_token',
        'Bearer token is missing, invalid, expired or revoked',
      );
    },
  };
}
