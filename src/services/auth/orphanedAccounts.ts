import {
  accountStatusResponseSchema,
  type Account,
  type AccountStatus,
} from '@furrowline/contracts';
import type { ApiClient } from '../../platform/ports/apiClient';
import type { OrphanedAccount, SessionStorage } from './sessionStorage';

interface OrphanList {
  addAccount(account: Account): Promise<void>;
  removeAccount(accountId: string): Promise<void>;
  refreshStatus(accountId: string): Promise<AccountStatus | undefined>;
  getStatus(accountId: string): AccountStatus | undefined;
}

/** Maintains `orphanedAccounts` in `store` and in `storage`. */
export function createOrphanList(
  store: {
    getState(): { orphanedAccounts: OrphanedAccount[] };
    setState(state: { orphanedAccounts: OrphanedAccount[] }): void;
  },
  storage: SessionStorage,
  apiClient: ApiClient,
): OrphanList {
  const listAccounts = (): OrphanedAccount[] =>
    store.getState().orphanedAccounts;

  function listOtherAccounts(accountId: string): OrphanedAccount[] {
    return listAccounts().filter(({ id }) => id !== accountId);
  }

  function getStatus(accountId: string): AccountStatus | undefined {
    return listAccounts().find(({ id }) => id === accountId)?.status;
  }

  function saveAccounts(orphanedAccounts: OrphanedAccount[]): Promise<void> {
    store.setState({ orphanedAccounts });
    return storage.saveOrphanedAccounts(orphanedAccounts);
  }

  return {
    getStatus,
    addAccount: account =>
      saveAccounts([
        ...listOtherAccounts(account.id),
        { ...account, status: 'active' },
      ]),
    removeAccount: accountId => saveAccounts(listOtherAccounts(accountId)),

    async refreshStatus(accountId) {
      const body = await apiClient
        .sendRequest({
          method: 'POST',
          path: '/auth/account-status',
          body: { accountId },
        })
        .catch(() => null);
      const status = accountStatusResponseSchema.safeParse(body).data?.status;
      // A restored backend can lack the tombstone of a deletion that it reported earlier.
      if (
        status &&
        !(status === 'lost' && getStatus(accountId) === 'deleted')
      ) {
        await saveAccounts(
          listAccounts().map(account =>
            account.id === accountId ? { ...account, status } : account,
          ),
        );
      }
      return status && getStatus(accountId);
    },
  };
}
