import type { Unsubscribe } from '../../platform/ports/common';
import {
  startConnectionAttempt,
  type ConnectionOptions,
} from './connectionAttempt';

const FIRST_RETRY_DELAY_MS = 100;
const RETRY_DELAY_MS = 1000;
/** After this many consecutive failures the terminal is probably off, and retries slow down to save the battery. */
const SLOW_RETRY_FAILURE_COUNT = 120;
const SLOW_RETRY_DELAY_MS = 15_000;
/** A device id can change, so every nth attempt scans. Android allows five scans in 30 s. */
const SCAN_ATTEMPT_INTERVAL = 8;

export interface Connector {
  /** Replaces a connection that has gone silent. Has no effect on an attempt in progress. */
  dropConnection(): void;
  /** Ends the delay before the next attempt. */
  retryNow(): void;
  stop(): void;
}

function getRetryDelayMs(failureCount: number): number {
  if (failureCount === 1) {
    return FIRST_RETRY_DELAY_MS;
  }
  return failureCount < SLOW_RETRY_FAILURE_COUNT
    ? RETRY_DELAY_MS
    : SLOW_RETRY_DELAY_MS;
}

/** Keeps a connection to one terminal open, reconnecting until stopped. */
export function startConnector(options: ConnectionOptions): Connector {
  let failureCount = 0;
  let isEstablished = false;
  let closeAttempt: Unsubscribe;
  let cancelRetry: Unsubscribe | null = null;

  function scheduleRetry(): void {
    isEstablished = false;
    failureCount += 1;
    cancelRetry = options.clock.setTimeout(
      startAttempt,
      getRetryDelayMs(failureCount),
    );
  }

  function startAttempt(): void {
    const shouldScan = (failureCount + 1) % SCAN_ATTEMPT_INTERVAL === 0;
    cancelRetry = null;
    closeAttempt = startConnectionAttempt(
      {
        ...options,
        onReport(report) {
          isEstablished = true;
          failureCount = 0;
          options.onReport(report);
        },
        onError(code) {
          scheduleRetry();
          options.onError(code);
        },
      },
      shouldScan ? undefined : options.scanner.getDeviceId(options.terminalId),
    );
  }

  startAttempt();

  return {
    dropConnection() {
      if (isEstablished) {
        closeAttempt();
        scheduleRetry();
      }
    },
    retryNow() {
      failureCount = 0;
      if (cancelRetry) {
        cancelRetry();
        startAttempt();
      }
    },
    stop() {
      cancelRetry?.();
      closeAttempt();
    },
  };
}
