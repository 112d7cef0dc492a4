import type { Clock } from '../../src/platform/ports/common';

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export interface ManualClock extends Clock {
  /** Runs the earliest timer due by `endTimeMs`. With none, moves to `endTimeMs` and returns false. */
  runNextTimer: (endTimeMs: number) => boolean;
}

/** Creates a clock that moves only when its owner runs its timers. */
export function createManualClock(startWallTimeMs: number): ManualClock {
  // Sorted latest first, so that the next timer is the last element.
  const timers: Timer[] = [];
  let timeMs = 0;

  return {
    getWallTimeMs: () => startWallTimeMs + Math.round(timeMs),
    getMonotonicTimeMs: () => timeMs,
    setTimeout(callback, delayMs) {
      const timer = { dueTimeMs: timeMs + Math.max(0, delayMs), callback };
      let index = timers.length;
      while (index > 0 && timers[index - 1].dueTimeMs <= timer.dueTimeMs) {
        timers[index] = timers[index - 1];
        index -= 1;
      }
      timers[index] = timer;
      return () => {
        const currentIndex = timers.indexOf(timer);
        if (currentIndex >= 0) {
          timers.splice(currentIndex, 1);
        }
      };
    },
    runNextTimer(endTimeMs) {
      const timer = timers[timers.length - 1];
      if (!timer || timer.dueTimeMs > endTimeMs) {
        timeMs = Math.max(timeMs, endTimeMs);
        return false;
      }
      timers.pop();
      timeMs = timer.dueTimeMs;
      timer.callback();
      return true;
    },
  };
}
