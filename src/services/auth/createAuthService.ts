import {
  sessionSchema,
  type Account,
  type Credentials,
} from '@furrowline/contracts';
import { EventEmitter } from 'eventemitter3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../platform/ports/apiClient';
import type { KeyValueStorage } from '../../platform/ports/common';
import {
  createSessionClient,
  createSignedOutError,
  type SessionClient,
} from './sessionClient';
import { createSessionStorage } from './sessionStorage';

export interface AuthState {
  account: Account | null;
  /**
   * The backend has refused the session. `account` stays set until `signOut`,
   * so a running job continues, and the flag stays set until the next sign-in.
   */
  isSessionExpired: boolean;
  /** The address of the account that last signed out, for the sign-in form. */
  lastEmail: string | null;
}

interface AuthEvents {
  /** Emitted just before `account` becomes null. */
  accountDeleted: [accountId: string];
}

export interface AuthService {
  store: Omit<StoreApi<AuthState>, 'setState'>;
  events: EventEmitter<AuthEvents>;
  /** Returns a client that is authorised as `accountId`, and only while that account is signed in. */
  getAccountClient(accountId: string): ApiClient;
  signIn(credentials: Credentials): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  /** Cancels pending requests and removes the tokens. It does not wait for the network. */
  signOut(): Promise<void>;
  dispose(): void;
}

interface AuthDependencies {
  apiClient: ApiClient;
  preferences: KeyValueStorage;
  secureStorage: KeyValueStorage;
}

/** Restores the stored account without reading the keychain or the network. */
export async function createAuthService(
  dependencies: AuthDependencies,
): Promise<AuthService> {
  const { apiClient } = dependencies;
  const storage = createSessionStorage(dependencies);
  const events = new EventEmitter<AuthEvents>();
  const store = createStore<AuthState>(() => ({
    account: null,
    isSessionExpired: false,
    lastEmail: null,
  }));
  let sessionClient: SessionClient | null = null;

  function postJson(path: string, body: object): Promise<unknown> {
    return apiClient.sendRequest({ method: 'POST', path, body });
  }

  function activateAccount(account: Account): void {
    sessionClient?.close();
    sessionClient = createSessionClient({
      accountId: account.id,
      apiClient,
      storage,
      onExpired: () => store.setState({ isSessionExpired: true }),
    });
    store.setState({ account, isSessionExpired: false });
  }

  async function openSession(path: string, body: object): Promise<void> {
    const session = sessionSchema.parse(await postJson(path, body));
    await storage.saveSession(session);
    activateAccount(session.account);
  }

  async function closeSession(lastEmail: string | null): Promise<void> {
    sessionClient?.close();
    try {
      await storage.clearSession();
    } finally {
      store.setState({ account: null, lastEmail });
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

  const storedAccount = await storage.loadAccount();
  if (storedAccount) {
    activateAccount(storedAccount);
  }

  return {
    store,
    events,
    getAccountClient,
    signIn: credentials => openSession('/auth/login', credentials),
    signUp: credentials => openSession('/auth/register', credentials),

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
