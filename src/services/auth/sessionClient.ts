import { tokensSchema, type Tokens } from '@furrowline/contracts';
import type { ApiClient, ApiRequest } from '../../platform/ports/apiClient';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { createLinkedController } from '../api/createLinkedController';
import type { SessionStorage } from './sessionStorage';

/** Sends requests with the bearer token of one sign-in. */
export interface SessionClient extends ApiClient {
  /** Cancels pending requests and refuses new ones. */
  close(): void;
}

interface SessionClientOptions {
  accountId: string;
  apiClient: ApiClient;
  storage: SessionStorage;
  onExpired: () => void;
}

export function createSignedOutError(accountId: string): ApiError {
  const message = `Account ${accountId} is signed out`;
  return new ApiError({ code: 'cancelled', message });
}

export function createSessionClient({
  accountId,
  apiClient,
  storage,
  onExpired,
}: SessionClientOptions): SessionClient {
  const pendingControllers = new Set<AbortController>();
  let tokens: Tokens | null = null;
  let pendingRefresh: Promise<Tokens> | null = null;
  /** Set once the session is closed or expired. */
  let endReason: ApiError | null = null;

  function assertActive(): void {
    if (endReason) {
      throw endReason;
    }
  }

  function expireSession(): never {
    assertActive();
    const message = `Session of account ${accountId} has expired`;
    endReason = new ApiError({ code: 'session_expired', message }, 401);
    onExpired();
    throw endReason;
  }

  async function sendCancellable<Body>(request: ApiRequest): Promise<Body> {
    assertActive();
    const { controller, unlinkSignal } = createLinkedController(request.signal);
    pendingControllers.add(controller);
    try {
      const { signal } = controller;
      return await apiClient.sendRequest<Body>({ ...request, signal });
    } finally {
      pendingControllers.delete(controller);
      unlinkSignal();
    }
  }

  async function sendOrExpire<Body>(request: ApiRequest): Promise<Body> {
    try {
      return await sendCancellable<Body>(request);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        expireSession();
      }
      throw error;
    }
  }

  async function getTokens(): Promise<Tokens> {
    if (!tokens) {
      const storedTokens = await storage.loadTokens(accountId);
      tokens ??= storedTokens;
    }
    return tokens ?? expireSession();
  }

  async function rotateTokens({ refreshToken }: Tokens): Promise<Tokens> {
    const newTokens = tokensSchema.parse(
      await sendOrExpire({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken },
      }),
    );
    assertActive();
    // Saved before use: the stored token stays valid until its successor is presented.
    await storage.saveTokens(accountId, newTokens);
    tokens = newTokens;
    return newTokens;
  }

  /** Requests that were refused with the same tokens share one refresh. */
  function replaceTokens(refusedTokens: Tokens): Promise<Tokens> {
    if (tokens === refusedTokens) {
      pendingRefresh ??= rotateTokens(refusedTokens).finally(() => {
        pendingRefresh = null;
      });
    }
    return pendingRefresh ?? getTokens();
  }

  return {
    async sendRequest<Body>(request: ApiRequest) {
      const initialTokens = await getTokens();
      try {
        const { accessToken } = initialTokens;
        return await sendCancellable<Body>({ ...request, accessToken });
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_token')) {
          throw error;
        }
      }
      const { accessToken } = await replaceTokens(initialTokens);
      return sendOrExpire<Body>({ ...request, accessToken });
    },

    close() {
      endReason = createSignedOutError(accountId);
      pendingControllers.forEach(controller => controller.abort());
    },
  };
}
