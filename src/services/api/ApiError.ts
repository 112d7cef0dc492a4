import type { ErrorResponse } from '@furrowline/contracts';

/**
 * A failed request. `code` is the backend's, or one of:
 * - `network`: no response, a timeout, or a response that is not the backend's;
 * - `cancelled`: the signal aborted or the account signed out.
 */
export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly code: string;
  readonly details: unknown;

  constructor(
    { code, message, details }: ErrorResponse,
    /** Null when the backend gave no response. */
    readonly status: number | null = null,
  ) {
    super(message);
    this.code = code;
    this.details = details;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return (
      this.status === null ||
      this.status >= 500 ||
      [401, 408, 429].includes(this.status)
    );
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the backend would refuse the same request again. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.isTransient;
}
