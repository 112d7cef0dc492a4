import type { Clock, Unsubscribe } from '../../platform/ports/common';
import { RecordNotFoundError } from '../database/errors';

const RETRY_INTERVAL_MS = 1000;

type Write = () => Promise<unknown>;

export interface WriteQueue {
  enqueue(write: Write): void;
  /** Attempts the queued writes now, and resolves to whether all are committed. */
  flush(): Promise<boolean>;
  isFailing(): boolean;
  dispose(): void;
}

/**
 * Commits writes strictly in order. A write that fails stays at the head and is
 * retried; `onFailure` and `onRecovery` report each such episode once.
 */
export function createWriteQueue(
  clock: Clock,
  onFailure: (error: unknown) => void,
  onRecovery: () => void,
): WriteQueue {
  const writes: Write[] = [];
  let flushing: Promise<boolean> | null = null;
  let cancelRetry: Unsubscribe | null = null;

  async function drainWrites(): Promise<boolean> {
    const wasFailing = cancelRetry !== null;
    cancelRetry?.();
    while (writes.length > 0) {
      try {
        await writes[0]();
      } catch (error) {
        // The writes of a job that the user has deleted have no destination.
        if (!(error instanceof RecordNotFoundError)) {
          flushing = null;
          cancelRetry = clock.setTimeout(flush, RETRY_INTERVAL_MS);
          if (!wasFailing) {
            onFailure(error);
          }
          return false;
        }
      }
      writes.shift();
    }
    flushing = null;
    cancelRetry = null;
    if (wasFailing) {
      onRecovery();
    }
    return true;
  }

  function flush(): Promise<boolean> {
    flushing ??= Promise.resolve().then(drainWrites);
    return flushing;
  }

  return {
    enqueue(write) {
      writes.push(write);
      if (!cancelRetry) {
        void flush();
      }
    },
    flush,
    isFailing: () => cancelRetry !== null,
    dispose: () => cancelRetry?.(),
  };
}
