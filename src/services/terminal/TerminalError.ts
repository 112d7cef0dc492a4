// The index of each value, plus 1, is its result code on the wire.
export const REFUSAL_CODES = [
  'invalidCommand',
  'engaged',
  'staleToken',
  'expired',
  'routeMismatch',
  'configurationMismatch',
  'notCalibrated',
  'noFix',
  'fault',
  'offRoute',
  'tooFast',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

export type TerminalErrorCode =
  | RefusalCode
  | 'notConnected'
  | 'timeout'
  | 'cancelled';

/** A command that the terminal refused or did not acknowledge. */
export class TerminalError extends Error {
  readonly code: TerminalErrorCode;

  constructor(operation: string, code: TerminalErrorCode) {
    super(`Terminal operation ${operation} failed with code ${code}`);
    this.name = 'TerminalError';
    this.code = code;
  }
}

/** Rejection handler for a command that is repeated later. Rethrows any other error. */
export function ignoreTerminalError(error: unknown): void {
  if (!(error instanceof TerminalError)) {
    throw error;
  }
}
