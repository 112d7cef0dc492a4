import {
  sessionSchema,
  ssoChallengeSchema,
  type Account,
  type AccountStatus,
  type Credentials,
  type PasswordResetRequest,
  type Reauthentication,
  type ResetCodeRequest,
  type SsoProof,
  type SsoRequest,
} from '@furrowline/contracts';
import { EventEmitter } from 'eventemitter3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../platform/ports/apiClient';
import type { Clock, KeyValueStorage } from '../../platform/ports/common';
import type { SingleSignOn } from '../../platform/ports/singleSignOn';
import { ApiError } from '../api/ApiError';
import { createOrphanList } from './orphanedAccounts';
import {
  createSessionClient,
  createSignedOutError,
  type SessionClient,
} from './sessionClient';
import { createSessionStorage, type OrphanedAccount } from './sessionStorage';

export interface AuthState {
  account: Account | null;
  /**
   * The backend has refused the session. `account` stays set until `signOut`,
   * so a running job continues, and the flag stays set until the next sign-in.
   */
  isSessionExpired: boolean;
  /** The address of the account that last signed out, for the sign-in form. */
  lastEmail: string | null;
  orphanedAccounts: OrphanedAccount[];
}

interface AuthEvents {
  /** The account's database is to be erased. `account` is null, or about to be. */
  accountDeleted: [accountId: string];
}

export interface AuthService {
  store: Omit<StoreApi<AuthState>, 'setState'>;
  events: EventEmitter<AuthEvents>;
  /** Returns a client that is authorised as `accountId`, and only while that account is signed in. */
  getAccountClient(accountId: string): ApiClient;
  signIn(credentials: Credentials): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  /** Sends the user to the identity provider. The proof signs in or confirms a deletion. */
  requestSsoProof(): Promise<SsoProof>;
  signInWithSso(request: SsoRequest): Promise<void>;
  requestResetCode(request: ResetCodeRequest): Promise<unknown>;
  /** Sets the password and signs in. */
  resetPassword(request: PasswordResetRequest): Promise<void>;
  deleteAccount(
    accountId: string,
    reauthentication: Reauthentication,
  ): Promise<void>;
  /** Asks the backend for the status. Resolves to undefined when it does not answer. */
  refreshOrphanStatus(accountId: string): Promise<AccountStatus | undefined>;
  /** Has no effect on an `active` account, or while any account is signed in. */
  eraseOrphanedAccount(accountId: string): void;
  /** Call once the account's database has been erased. */
  removeOrphanedAccount(accountId: string): Promise<void>;
  /** Cancels pending requests and removes the tokens. It does not wait for the network. */
  signOut(): Promise<void>;
  dispose(): void;
}

interface AuthDependencies {
  apiClient: ApiClient;
  clock: Clock;
  preferences: KeyValueStorage;
  secureStorage: KeyValueStorage;
  singleSignOn: SingleSignOn;
}

/** Restores the stored account without reading the keychain or the network. */
export async function createAuthService(
  dependencies: AuthDependencies,
): Promise<AuthService> {
  const { apiClient, clock, singleSignOn } = dependencies;
  const storage = createSessionStorage(dependencies);
  const events = new EventEmitter<AuthEvents>();
  const store = createStore<AuthState>(() => ({
    account: null,
    isSessionExpired: false,
    lastEmail: null,
    orphanedAccounts: [],
  }));
  const orphans = createOrphanList(store, storage, apiClient);
  let sessionClient: SessionClient | null = null;

  function postJson(path: string, body: object): Promise<unknown> {
    return apiClient.sendRequest({ method: 'POST', path, body });
  }

  function activateAccount(account: Account): void {
    sessionClient?.close();
    sessionClient = createSessionClient({
      accountId: account.id,
      apiClient,
      clock,
      storage,
      onExpired: () => store.setState({ isSessionExpired: true }),
    });
    store.setState({ account, isSessionExpired: false });
  }

  async function openSession(path: string, body: object): Promise<void> {
    const session = sessionSchema.parse(await postJson(path, body));
    await storage.saveSession(session);
    activateAccount(session.account);
    await orphans.removeAccount(session.account.id);
  }

  async function closeSession(lastEmail: string | null): Promise<void> {
    const { account } = store.getState();
    sessionClient?.close();
    try {
      // Listed first, so that a crash leaves no database unlisted.
      if (account) {
        await orphans.addAccount(account);
      }
    } finally {
      await storage
        .clearSession()
        .finally(() => store.setState({ account: null, lastEmail }));
    }
  }

  function getAccountClient(accountId: string): ApiClient {
    return {
      sendRequest: request =>
        sessionClient && store.getState().account?.id === accountId
          ? sessionClient.sendRequest(request)
          : Promise.reject(createSignedOutError(accountId)),
    };
  }

  store.setState({ orphanedAccounts: await storage.loadOrphanedAccounts() });
  const storedAccount = await storage.loadAccount();
  if (storedAccount) {
    activateAccount(storedAccount);
  }

  return {
    store,
    events,
    getAccountClient,
    refreshOrphanStatus: orphans.refreshStatus,
    removeOrphanedAccount: orphans.removeAccount,
    signIn: credentials => openSession('/auth/login', credentials),
    signUp: credentials => openSession('/auth/register', credentials),
    signInWithSso: request => openSession('/auth/sso', request),
    requestResetCode: request => postJson('/auth/password-reset/code', request),
    resetPassword: request => openSession('/auth/password-reset', request),

    async requestSsoProof() {
      const { ticket, ...request } = ssoChallengeSchema.parse(
        await postJson('/auth/sso/challenge', {}),
      );
      try {
        return { ticket, idToken: await singleSignOn.requestIdToken(request) };
      } catch (error) {
        // The native library reports a cancellation and a failure with the same code.
        throw new ApiError({ code: 'sso_incomplete', message: String(error) });
      }
    },

    async deleteAccount(accountId, reauthentication) {
      await getAccountClient(accountId).sendRequest({
        method: 'POST',
        path: '/account/deletion',
        body: reauthentication,
      });
      events.emit('accountDeleted', accountId);
      store.setState({ isSessionExpired: false });
      await closeSession(null);
    },

    eraseOrphanedAccount(accountId) {
      const status = orphans.getStatus(accountId) ?? 'active';
      if (status !== 'active' && !store.getState().account) {
        events.emit('accountDeleted', accountId);
      }
    },

    async signOut() {
      const { account } = store.getState();
      if (!account) {
        return;
      }
      // Revocation is best effort: offline, the only copy of the token is still destroyed.
      const tokens = await storage.loadTokens(account.id).catch(() => null);
      if (tokens) {
        const { refreshToken } = tokens;
        sessionClient?.close();
        postJson('/auth/logout', { refreshToken }).catch(() => {});
      }
      await closeSession(account.email);
    },

    dispose() {
      sessionClient?.close();
      events.removeAllListeners();
    },
  };
}
