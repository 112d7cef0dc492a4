import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { errorResponseSchema, type ErrorResponse } from '@furrowline/contracts';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import type { ApiClient, ApiRequest } from '../../platform/ports/apiClient';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;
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

export function createApiClient({
  baseUrl,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: {
  baseUrl: string;
  timeoutMs?: number;
}): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: timeoutMs,
    // A Wi-Fi login page arrives with status 200 and must not pass for an acknowledgement.
    transitional: { silentJSONParsing: false },
  });
  return {
    async sendRequest<Body>(request: ApiRequest) {
      const { body, accessToken } = request;
      const isBinaryRequest = body instanceof Uint8Array;
      const isBinaryResponse = request.responseType === 'binary';
      try {
        const response = await client.request({
          method: request.method,
          url: request.path,
          params: request.query,
          // axios sends the whole buffer behind a view, so the view is copied.
          data: isBinaryRequest ? new Uint8Array(body).buffer : body,
          headers: {
            ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
            ...(isBinaryRequest && { 'Content-Type': BINARY_CONTENT_TYPE }),
          },
          responseType: isBinaryResponse ? 'arraybuffer' : 'json',
          signal: request.signal,
        });
        return (
          isBinaryResponse ? readBinaryBody(response) : response.data
        ) as Body;
      } catch (error) {
        throw axios.isAxiosError(error) ? convertToApiError(error) : error;
      }
    },
  };
}
