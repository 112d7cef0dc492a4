import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { errorResponseSchema, type ErrorResponse } from '@furrowline/contracts';
import axios, {
  type AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { ApiClient, ApiRequest } from '../../platform/ports/apiClient';
import { ApiError } from './ApiError';
import { createLinkedController } from './createLinkedController';

const IDLE_TIMEOUT_MS = 10_000;
/** Enforced natively, so it also applies while Android suspends JavaScript timers. */
const TOTAL_TIMEOUT_MS = 10 * 60_000;
const BINARY_CONTENT_TYPE = 'application/octet-stream';

function parseErrorBody({
  config,
  data,
}: AxiosResponse): ErrorResponse | undefined {
  try {
    return errorResponseSchema.parse(
      config.responseType === 'arraybuffer'
        ? JSON.parse(utf8toStringLoose(new Uint8Array(data)))
        : data,
    );
  } catch {
    return undefined;
  }
}

function convertToApiError({ code, message, response }: AxiosError): ApiError {
  if (code === 'ERR_CANCELED') {
    return new ApiError({ code: 'cancelled', message });
  }
  const body = response && parseErrorBody(response);
  if (body) {
    return new ApiError(body, response.status);
  }
  // A reverse proxy enforces its body limit with a response of its own.
  return response?.status === 413
    ? new ApiError({ code: 'body_too_large', message }, 413)
    : new ApiError({ code: 'network', message });
}

function readBinaryBody({ data, headers }: AxiosResponse): Uint8Array {
  const contentType = String(headers['content-type']);
  if (!contentType.startsWith(BINARY_CONTENT_TYPE)) {
    throw new ApiError({
      code: 'network',
      message: `content-type must be ${BINARY_CONTENT_TYPE}, received ${contentType}`,
    });
  }
  return new Uint8Array(data);
}

function createRequestConfig(request: ApiRequest): AxiosRequestConfig {
  const { body, accessToken } = request;
  const isBinary = body instanceof Uint8Array;
  return {
    method: request.method,
    url: request.path,
    params: request.query,
    // axios sends the whole buffer behind a view, so the view is copied.
    data: isBinary ? new Uint8Array(body).buffer : body,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(isBinary && { 'Content-Type': BINARY_CONTENT_TYPE }),
    },
    responseType: request.responseType === 'binary' ? 'arraybuffer' : 'json',
  };
}

export function createApiClient({
  baseUrl,
  idleTimeoutMs = IDLE_TIMEOUT_MS,
}: {
  baseUrl: string;
  /** Time without progress after which a request fails. A large body may take longer on a slow link. */
  idleTimeoutMs?: number;
}): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: TOTAL_TIMEOUT_MS,
    // A captive portal responds with status 200, which is no acknowledgement.
    transitional: { silentJSONParsing: false },
  });
  return {
    async sendRequest<Body>(request: ApiRequest) {
      const { controller, unlinkSignal } = createLinkedController(
        request.signal,
      );
      let idleTimer: ReturnType<typeof setTimeout> | undefined;

      function restartIdleTimer(): void {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(() => controller.abort(), idleTimeoutMs);
      }

      restartIdleTimer();
      try {
        const response = await client.request({
          ...createRequestConfig(request),
          signal: controller.signal,
          onUploadProgress: restartIdleTimer,
          onDownloadProgress: restartIdleTimer,
        });
        return (
          request.responseType === 'binary'
            ? readBinaryBody(response)
            : response.data
        ) as Body;
      } catch (error) {
        if (controller.signal.aborted && !request.signal?.aborted) {
          const message = `No progress within ${idleTimeoutMs} ms`;
          throw new ApiError({ code: 'network', message });
        }
        throw axios.isAxiosError(error) ? convertToApiError(error) : error;
      } finally {
        clearTimeout(idleTimer);
        unlinkSignal();
      }
    },
  };
}
