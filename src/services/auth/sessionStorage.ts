import {
  accountSchema,
  idSchema,
  tokensSchema,
  type Account,
  type Session,
  type Tokens,
} from '@furrowline/contracts';
import type { z } from 'zod';
import type { KeyValueStorage } from '../../platform/ports/common';

const ACCOUNT_KEY = 'account';
const TOKENS_KEY = 'tokens';
const ORPHANED_ACCOUNTS_KEY = 'orphanedAccounts';

const storedTokensSchema = tokensSchema.extend({ accountId: idSchema });

export interface SessionStorage {
  loadAccount(): Promise<Account | null>;
  /** Resolves to null unless the stored tokens belong to `accountId`. */
  loadTokens(accountId: string): Promise<Tokens | null>;
  saveTokens(accountId: string, tokens: Tokens): Promise<void>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
  loadOrphanedAccounts(): Promise<Account[]>;
  saveOrphanedAccounts(accounts: Account[]): Promise<void>;
}

/** Returns null for absent or corrupt `json`, which a new sign-in replaces. */
function parseStoredValue<T>(
  schema: z.ZodType<T>,
  json: string | null,
): T | null {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

/**
 * Keeps tokens in `secureStorage` and the account in `preferences`. Only the
 * latter decides who is signed in, because the iOS keychain survives an uninstall.
 */
export function createSessionStorage({
  preferences,
  secureStorage,
}: {
  preferences: KeyValueStorage;
  secureStorage: KeyValueStorage;
}): SessionStorage {
  function saveTokens(accountId: string, tokens: Tokens): Promise<void> {
    const json = JSON.stringify({ ...tokens, accountId });
    return secureStorage.setItem(TOKENS_KEY, json);
  }

  return {
    saveTokens,
    loadAccount: async () =>
      parseStoredValue(accountSchema, await preferences.getItem(ACCOUNT_KEY)),

    async loadTokens(accountId) {
      const json = await secureStorage.getItem(TOKENS_KEY);
      const tokens = parseStoredValue(storedTokensSchema, json);
      return tokens?.accountId === accountId ? tokens : null;
    },

    async saveSession({ account, accessToken, refreshToken }) {
      await saveTokens(account.id, { accessToken, refreshToken });
      await preferences.setItem(ACCOUNT_KEY, JSON.stringify(account));
    },

    async clearSession() {
      await preferences.removeItem(ACCOUNT_KEY);
      await secureStorage.removeItem(TOKENS_KEY);
    },

    async loadOrphanedAccounts() {
      const json = await preferences.getItem(ORPHANED_ACCOUNTS_KEY);
      return parseStoredValue(accountSchema.array(), json) ?? [];
    },

    saveOrphanedAccounts: accounts =>
      preferences.setItem(ORPHANED_ACCOUNTS_KEY, JSON.stringify(accounts)),
  };
}
