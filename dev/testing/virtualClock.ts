import { createManualClock } from '../simulator/manualClock';
import type { Clock } from '../../src/platform/ports/common';

export interface VirtualClock extends Clock {
  /** Runs the timers of the next `durationMs`, settling promise chains after each. */
  advance(durationMs: number): Promise<void>;
  /** Advances until `predicate` holds. Throws after `timeoutMs` of virtual time. */
  advanceUntil(predicate: () => boolean, timeoutMs?: number): Promise<void>;
  /** Advances until `promise` settles, and returns its outcome. */
  waitFor<T>(promise: Promise<T>, timeoutMs?: number): Promise<T>;
}

/** Node runs a tick callback queued from a microtask only after the microtask queue is empty. */
async function flushMicrotasks(): Promise<void> {
  await undefined;
  await new Promise(resolve => process.nextTick(resolve));
}

export function createVirtualClock(
  startWallTimeMs = Date.UTC(2026, 4, 1),
): VirtualClock {
  const { runNextTimer, ...clock } = createManualClock(startWallTimeMs);

  async function runTimers(
    durationMs: number,
    shouldStop: () => boolean,
  ): Promise<void> {
    const endTimeMs = clock.getMonotonicTimeMs() + durationMs;
    do {
      await flushMicrotasks();
    } while (!shouldStop() && runNextTimer(endTimeMs));
  }

  async function advanceUntil(
    predicate: () => boolean,
    timeoutMs = 60_000,
  ): Promise<void> {
    await runTimers(timeoutMs, predicate);
    if (!predicate()) {
      throw new Error(`predicate did not hold within timeoutMs ${timeoutMs}`);
    }
  }

  return {
    ...clock,
    advance: durationMs => runTimers(durationMs, () => false),
    advanceUntil,
    async waitFor(promise, timeoutMs) {
      let isSettled = false;
      void Promise.allSettled([promise]).then(() => (isSettled = true));
      await advanceUntil(() => isSettled, timeoutMs);
      return promise;
    },
  };
}
