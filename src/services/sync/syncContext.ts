import type { ApiClient, ApiRequest } from '../../platform/ports/apiClient';
import type { Replica } from '../database/replica/Replica';

export interface SyncContext {
  replica: Replica;
  /** Adds the cursor, so that a backend that has lost writes refuses the request. */
  sendRequest<Body = unknown>(request: ApiRequest): Promise<Body>;
}

export function createSyncContext(
  replica: Replica,
  apiClient: ApiClient,
  signal: AbortSignal,
): SyncContext {
  return {
    replica,
    async sendRequest(request) {
      const cursor = (await replica.getCursor()) ?? undefined;
      const query = { ...request.query, cursor };
      return apiClient.sendRequest({ ...request, query, signal });
    },
  };
}
