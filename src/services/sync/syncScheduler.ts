import type { Clock, Unsubscribe } from '../../platform/ports/common';

const EDIT_DELAY_MS = 500;
const POLL_INTERVAL_MS = 60_000;
const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 300_000;

export interface SyncScheduler {
  /** Resolves at the end of a cycle that starts after this call. */
  runNow(): Promise<void>;
  /** Schedules a cycle shortly, unless the scheduler is backing off. */
  runSoon(): void;
  dispose(): void;
}

interface SchedulerOptions {
  clock: Clock;
  /** Resolves to whether the cycle succeeded, and never rejects. */
  runCycle: () => Promise<boolean>;
  /** While it is false, timers start no cycle. */
  isConnected: () => boolean;
}

/** Doubles with each failure. The jitter spreads out devices that lost the backend together. */
function computeBackoffMs(failureCount: number): number {
  const limitMs = Math.min(
    MIN_BACKOFF_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_MS,
  );
  return limitMs * (0.5 + Math.random() / 2);
}

/** Runs one cycle at a time: on request, at an interval, and with backoff after a failure. */
export function createSyncScheduler({
  clock,
  runCycle,
  isConnected,
}: SchedulerOptions): SyncScheduler {
  let lastCycle = Promise.resolve();
  let isCycleQueued = false;
  let isEditPending = false;
  let isDisposed = false;
  let failureCount = 0;
  let cancelTimer: Unsubscribe | undefined;

  function startTimer(delayMs: number): void {
    cancelTimer?.();
    if (!isDisposed) {
      cancelTimer = clock.setTimeout(() => isConnected() && runNow(), delayMs);
    }
  }

  async function executeCycle(): Promise<void> {
    isCycleQueued = false;
    isEditPending = false;
    cancelTimer?.();
    if (isDisposed) {
      return;
    }
    failureCount = (await runCycle()) ? 0 : failureCount + 1;
    if (failureCount > 0) {
      startTimer(computeBackoffMs(failureCount));
    } else if (!isEditPending) {
      startTimer(POLL_INTERVAL_MS);
    }
  }

  function runNow(): Promise<void> {
    if (!isCycleQueued) {
      isCycleQueued = true;
      lastCycle = lastCycle.then(executeCycle);
    }
    return lastCycle;
  }

  return {
    runNow,
    runSoon() {
      if (failureCount === 0 && !isEditPending) {
        isEditPending = true;
        startTimer(EDIT_DELAY_MS);
      }
    },
    dispose() {
      isDisposed = true;
      cancelTimer?.();
    },
  };
}
