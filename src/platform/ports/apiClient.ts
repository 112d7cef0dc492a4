export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to the backend's address, with a leading slash. */
  path: string;
  query?: Record<string, string | number | undefined>;
  /** A `Uint8Array` is sent as `application/octet-stream`, any other value as JSON. */
  body?: unknown;
  /** `binary` resolves to a `Uint8Array`. Defaults to `json`. */
  responseType?: 'json' | 'binary';
  accessToken?: string;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Resolves to the body of a 2xx response, and otherwise rejects with an `ApiError`. */
  sendRequest<Body = unknown>(request: ApiRequest): Promise<Body>;
}
