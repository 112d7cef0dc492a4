import type {
  AccountRepository,
  Identity,
  StoredAccount,
} from '../../../backend/src/repositories/AccountRepository';
import type { AccountEntry, MemoryState } from './MemoryState';

export function createAccountRepository({
  accounts,
  deletedAccountIds,
  records,
}: MemoryState): AccountRepository {
  function findByEmail(email: string | null): StoredAccount | undefined {
    return [...accounts.values()].find(
      ({ account }) => account.passwordHash && account.email === email,
    )?.account;
  }

  function findByIdentity({
    issuer,
    subject,
  }: Identity): StoredAccount | undefined {
    return [...accounts.values()].find(
      ({ identity }) =>
        identity?.issuer === issuer && identity.subject === subject,
    )?.account;
  }

  function updateEntry(id: string, changes: Partial<AccountEntry>): void {
    const entry = accounts.get(id);
    if (entry) {
      Object.assign(entry, changes);
    }
  }

  return {
    async insertAccount(account, identity) {
      if (
        accounts.has(account.id) ||
        (account.passwordHash && findByEmail(account.email)) ||
        (identity && findByIdentity(identity))
      ) {
        return false;
      }
      accounts.set(account.id, { account, identity, sessions: new Map() });
      return true;
    },
    findById: async accountId => accounts.get(accountId)?.account,
    findByEmail: async email => findByEmail(email),
    findByIdentity: async identity => findByIdentity(identity),
    async linkIdentity({ id, passwordHash }, identity) {
      if (accounts.get(id)?.account.passwordHash === passwordHash) {
        updateEntry(id, { identity });
      }
    },
    saveResetCode: async resetCode =>
      updateEntry(resetCode.accountId, { resetCode }),

    async resetPassword({ accountId, codeHash, passwordHash, requestedAt }) {
      const entry = accounts.get(accountId);
      if (
        entry?.resetCode?.codeHash !== codeHash ||
        entry.resetCode.expiresAt <= requestedAt
      ) {
        return false;
      }
      accounts.set(accountId, {
        account: { ...entry.account, passwordHash },
        sessions: new Map(),
      });
      return true;
    },

    async deleteAccount(accountId) {
      accounts.delete(accountId);
      records.delete(accountId);
      deletedAccountIds.add(accountId);
    },
    hasTombstone: async accountId => deletedAccountIds.has(accountId),
  };
}
