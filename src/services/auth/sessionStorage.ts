import {
  accountSchema,
  accountStatusSchema,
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
const ORPHANS_KEY = 'orphanedAccounts.2';
/** App version 1.0 lists here, without a `status`, the accounts that it offers to export. */
const VERSION_1_ORPHANS_KEY = 'orphanedAccounts';

const storedTokensSchema = tokensSchema.extend({ accountId: idSchema });
const orphanSchema = accountSchema.extend({
  status: accountStatusSchema.default('lost'),
});

/** An account with a database but no session on this device, and its last known `status`. */
export type OrphanedAccount = z.infer<typeof orphanSchema>;

export interface SessionStorage {
  loadAccount(): Promise<Account | null>;
  /** Resolves to null unless the stored tokens belong to `accountId`. */
  loadTokens(accountId: string): Promise<Tokens | null>;
  saveTokens(accountId: string, tokens: Tokens): Promise<void>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
  loadOrphanedAccounts(): Promise<OrphanedAccount[]>;
  saveOrphanedAccounts(accounts: OrphanedAccount[]): Promise<void>;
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
      const json =
        (await preferences.getItem(ORPHANS_KEY)) ??
        (await preferences.getItem(VERSION_1_ORPHANS_KEY));
      return parseStoredValue(orphanSchema.array(), json) ?? [];
    },

    async saveOrphanedAccounts(accounts) {
      await preferences.setItem(ORPHANS_KEY, JSON.stringify(accounts));
      await preferences.removeItem(VERSION_1_ORPHANS_KEY);
    },
  };
}
