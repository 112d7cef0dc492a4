/** A refusal that the error handler sends as `{ code, message, details }`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

export class RateLimitError extends HttpError {
  constructor(limitName: string, readonly retryAfterS: number) {
    super(
      429,
      'rate_limited',
      `Rate limit ${limitName} exceeded, retry after ${retryAfterS} s`,
      { retryAfterS },
    );
  }
}

/** A dependency failed. `cause` is logged and not sent. */
export class UnavailableError extends HttpError {
  constructor(
    dependency: 'database' | 'mail' | 'sso',
    readonly cause: unknown,
  ) {
    super(503, `${dependency}_unavailable`, `${dependency} is unavailable`);
  }
}
