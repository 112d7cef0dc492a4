import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AuthService } from '../services/auth/createAuthService';
import { UnsupportedSchemaVersionError } from '../services/database/errors';
import type { OpenedAccount } from './openAccount';

export interface SessionState {
  /** `appOutdated`: a later app version wrote the account's database. */
  status: 'loading' | 'signedOut' | 'failed' | 'appOutdated' | 'ready';
  /** Set while `status` is `ready`. */
  account: OpenedAccount | null;
}

export interface Session {
  store: Omit<StoreApi<SessionState>, 'setState'>;
  /** Opens the account again after a failure. */
  retry(): void;
}

interface SessionDependencies {
  auth: AuthService;
  openAccount(accountId: string): Promise<OpenedAccount>;
  eraseAccount(accountId: string): Promise<void>;
  onError(error: unknown): void;
}

/** Keeps the services of exactly the signed-in account open. */
export function createSession({
  auth,
  openAccount,
  eraseAccount,
  onError,
}: SessionDependencies): Session {
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    account: null,
  }));
  let openedAccount: OpenedAccount | null = null;
  let queue = Promise.resolve();

  function queueTask(task: () => Promise<void>): void {
    queue = queue.then(task).catch(onError);
  }

  function getAccountId(): string | undefined {
    return auth.store.getState().account?.id;
  }

  async function closeAccount(): Promise<void> {
    const account = openedAccount;
    openedAccount = null;
    await account?.close();
  }

  async function loadAccount(accountId: string): Promise<void> {
    let status: SessionState['status'] = 'ready';
    try {
      openedAccount = await openAccount(accountId);
    } catch (error) {
      status =
        error instanceof UnsupportedSchemaVersionError
          ? 'appOutdated'
          : 'failed';
      throw error;
    } finally {
      if (getAccountId() === accountId) {
        store.setState({ status, account: openedAccount });
      }
    }
  }

  function switchAccount(): void {
    const accountId = getAccountId();
    store.setState({
      status: accountId ? 'loading' : 'signedOut',
      account: null,
    });
    queueTask(closeAccount);
    if (accountId) {
      queueTask(() => loadAccount(accountId));
    }
  }

  auth.store.subscribe((state, previousState) => {
    if (state.account?.id !== previousState.account?.id) {
      switchAccount();
    }
  });
  auth.events.on('accountDeleted', accountId => {
    queueTask(closeAccount);
    queueTask(async () => {
      await eraseAccount(accountId);
      await auth.removeOrphanedAccount(accountId);
    });
  });
  switchAccount();
  return { store, retry: switchAccount };
}
