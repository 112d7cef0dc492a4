import { useEffect, useRef, useState } from 'react';
import { TaskAbortedError, type RunTaskOptions } from '../../domain/tasks';

interface ProgressTask {
  /** Within 0..1 while an operation runs; otherwise null. */
  progress: number | null;
  /** Resolves without error when `operation` is cancelled. */
  run: (operation: (options: RunTaskOptions) => Promise<void>) => Promise<void>;
  cancel: () => void;
}

/** Tracks one long operation at a time, and cancels it on unmount. */
export function useProgressTask(): ProgressTask {
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return {
    progress,
    async run(operation) {
      controller.current = new AbortController();
      setProgress(0);
      try {
        await operation({
          signal: controller.current.signal,
          // Whole percents bound the number of renders.
          onProgress: value => setProgress(Math.floor(value * 100) / 100),
        });
      } catch (error) {
        if (!(error instanceof TaskAbortedError)) {
          throw error;
        }
      } finally {
        setProgress(null);
      }
    },
    cancel: () => controller.current?.abort(),
  };
}
