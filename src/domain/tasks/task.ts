/**
 * A computation that can be suspended. It yields its progress within 0..1
 * after every few milliseconds of work, and returns its result.
 */
export type Task<Result> = Generator<number, Result, void>;

export interface RunTaskOptions {
  signal?: AbortSignal;
  /** Receives a non-decreasing progress within 0..1 before each suspension. */
  onProgress?: (progress: number) => void;
}

/** Leaves room for one more step within the 50 ms that the UI may be blocked. */
export const TIME_SLICE_MS = 12;

export class TaskAbortedError extends Error {
  constructor() {
    super('Task was aborted through its signal');
    this.name = 'TaskAbortedError';
  }
}

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task` in time slices. Rejects with `TaskAbortedError` once `signal` is aborted. */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: RunTaskOptions = {},
): Promise<Result> {
  let progress = 0;
  while (!signal?.aborted) {
    const startTimeMs = Date.now();
    do {
      const step = task.next();
      if (step.done) {
        return step.value;
      }
      progress = Math.max(progress, step.value);
      // The absolute value also ends the slice when the wall clock is set back.
    } while (Math.abs(Date.now() - startTimeMs) < TIME_SLICE_MS);
    onProgress?.(progress);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  throw new TaskAbortedError();
}

/** Maps the progress of `task` onto `start..end`, for use with `yield*` in a larger task. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + (end - start) * step.value;
    step = task.next();
  }
  return step.value;
}
