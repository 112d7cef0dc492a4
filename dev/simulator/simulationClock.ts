import type { Clock } from '../../src/platform/ports/common';
import { createManualClock } from './manualClock';

const TICK_INTERVAL_MS = 10;
/** Real time credited to one tick at most, so that a CPU stall slows simulated time. */
const MAX_TICK_DURATION_MS = 50;
/** Promise continuations that may run between two timers. */
const MICROTASK_TURN_COUNT = 20;

export const MAX_SIMULATION_SPEED = 30;

export interface SimulationClock extends Clock {
  getSpeed(): number;
  /** Sets the simulated seconds per real second; 0 freezes time. */
  setSpeed(speed: number): void;
  dispose(): void;
}

/**
 * Creates the clock that the app and the simulated terminals share in a dev entry
 * point. Storage cannot be accelerated, so neither is time while `isStorageBusy()`
 * holds: track points would otherwise be recorded faster than they are committed.
 */
export function createSimulationClock(
  isStorageBusy: () => boolean,
): SimulationClock {
  const { runNextTimer, ...clock } = createManualClock(0);
  let speed = 1;
  let lastTickTimeMs = Date.now();
  /** Unix time at monotonic time 0. It only grows, so wall time never lags the real one or runs backwards. */
  let wallOriginMs = lastTickTimeMs;
  let isDisposed = false;

  async function runTick(): Promise<void> {
    const realTimeMs = Date.now();
    const durationMs = Math.min(
      realTimeMs - lastTickTimeMs,
      MAX_TICK_DURATION_MS,
    );
    const tickSpeed = isStorageBusy() ? Math.min(speed, 1) : speed;
    const endTimeMs = clock.getMonotonicTimeMs() + durationMs * tickSpeed;
    lastTickTimeMs = realTimeMs;
    wallOriginMs = Math.max(wallOriginMs, Math.round(realTimeMs - endTimeMs));
    try {
      while (runNextTimer(endTimeMs)) {
        for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) {
          await undefined;
        }
      }
    } finally {
      if (!isDisposed) {
        setTimeout(runTick, TICK_INTERVAL_MS);
      }
    }
  }

  setTimeout(runTick, TICK_INTERVAL_MS);

  return {
    ...clock,
    getWallTimeMs: () => wallOriginMs + clock.getWallTimeMs(),
    getSpeed: () => speed,
    setSpeed(newSpeed) {
      speed = Math.min(newSpeed, MAX_SIMULATION_SPEED);
    },
    dispose() {
      isDisposed = true;
    },
  };
}
