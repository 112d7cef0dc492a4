import { tokensSchema, type Tokens } from '@furrowline/contracts';
import type { ApiClient, ApiRequest } from '../../platform/ports/apiClient';
import type { Clock } from '../../platform/ports/common';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { createLinkedController } from '../api/createLinkedController';
import type { SessionStorage } from './sessionStorage';

/** A 401 for an older token ends no session: the app may have been suspended since its refresh. */
const MAX_FRESH_TOKEN_AGE_MS = 5 * 60_000;

/** Sends requests with the bearer token of one sign-in. */
export interface SessionClient extends ApiClient {
  /** Cancels pending requests and refuses new ones. */
  close(): void;
}

interface SessionClientOptions {
  accountId: string;
  apiClient: ApiClient;
  clock: Clock;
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
  clock,
  storage,
  onExpired,
}: SessionClientOptions): SessionClient {
  const pendingControllers = new Set<AbortController>();
  let tokens: Tokens | null = null;
  let pendingRefresh: Promise<Tokens> | null = null;
  let refreshStartTimeMs = 0;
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

  function expireIfUnauthorized(error: unknown): never {
    if (error instanceof ApiError && error.status === 401) {
      expireSession();
    }
    throw error;
  }

  async function getTokens(): Promise<Tokens> {
    if (!tokens) {
      const storedTokens = await storage.loadTokens(accountId);
      tokens ??= storedTokens;
    }
    return tokens ?? expireSession();
  }

  async function rotateTokens({ refreshToken }: Tokens): Promise<Tokens> {
    // Wall time, because monotonic time stops while a device sleeps.
    refreshStartTimeMs = clock.getWallTimeMs();
    const newTokens = tokensSchema.parse(
      await sendCancellable({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken },
      }).catch(expireIfUnauthorized),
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

  async function sendRequest<Body>(request: ApiRequest): Promise<Body> {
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
    const tokenTimeMs = refreshStartTimeMs;
    try {
      return await sendCancellable<Body>({ ...request, accessToken });
    } catch (error) {
      const mayHaveExpired =
        clock.getWallTimeMs() - tokenTimeMs > MAX_FRESH_TOKEN_AGE_MS;
      return mayHaveExpired && hasErrorCode(error, 'invalid_token')
        ? sendRequest(request)
        : expireIfUnauthorized(error);
    }
  }

  return {
    sendRequest,
    close() {
      endReason = createSignedOutError(accountId);
      pendingControllers.forEach(controller => controller.abort());
    },
  };
}
