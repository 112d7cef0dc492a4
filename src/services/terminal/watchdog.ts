import type { Clock, Unsubscribe } from '../../platform/ports/common';

export interface Watchdog {
  /** Starts the timeout again from now. */
  restart(): void;
  /** True when the timeout has passed although suspended timers have not reported it. */
  isOverdue(): boolean;
  stop(): void;
}

/** Creates a watchdog that calls `onExpiry` when more than `timeoutMs` passes after `restart`. */
export function createWatchdog(
  clock: Clock,
  timeoutMs: number,
  onExpiry: () => void,
): Watchdog {
  let deadlineMs = Infinity;
  let cancelTimer: Unsubscribe | null = null;

  function isOverdue(): boolean {
    return clock.getMonotonicTimeMs() > deadlineMs;
  }

  function stop(): void {
    cancelTimer?.();
    cancelTimer = null;
    deadlineMs = Infinity;
  }

  function checkDeadline(): void {
    if (isOverdue()) {
      stop();
      onExpiry();
    } else {
      const remainingMs = deadlineMs - clock.getMonotonicTimeMs();
      cancelTimer = clock.setTimeout(checkDeadline, remainingMs + 1);
    }
  }

  return {
    restart() {
      deadlineMs = clock.getMonotonicTimeMs() + timeoutMs;
      if (!cancelTimer) {
        checkDeadline();
      }
    },
    isOverdue,
    stop,
  };
}
