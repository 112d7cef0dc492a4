import type { Clock } from '../../platform/ports/common';
import type { StorageReserve } from '../database/AccountDatabase';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/** Owns the write queue of jobs, and spends the storage reserve on the writes that a full disk leaves in it. */
export class StorageGuard {
  readonly queue: WriteQueue;
  /** The last attempt to allocate the reserve failed. */
  isReserveMissing = false;
  private pendingRelease = Promise.resolve();

  /** `onFailure` must queue the last writes of a running job before it returns. */
  constructor(
    private readonly reserve: StorageReserve,
    clock: Clock,
    onFailure: (error: unknown) => void,
    private readonly onChange: () => void,
  ) {
    this.queue = createWriteQueue(
      clock,
      error => {
        onFailure(error);
        onChange();
        // Without a reserve to release, the queue retries by itself.
        this.pendingRelease = reserve
          .releaseFor(this.queue.flush)
          .catch(() => {});
      },
      onChange,
    );
  }

  /** Call before steering. Writes that are still failing take precedence over the reserve. */
  async allocateReserve(): Promise<void> {
    if (!this.queue.isFailing() || (await this.flush())) {
      this.isReserveMissing = await this.reserve.allocate().then(
        () => false,
        () => true,
      );
      this.onChange();
    }
  }

  /** Resolves to whether all queued writes are committed, with the reserve if they need it. */
  async flush(): Promise<boolean> {
    await this.queue.flush();
    await this.pendingRelease;
    return !this.queue.isFailing();
  }
}
