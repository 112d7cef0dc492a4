export type TaskPriority = 'high' | 'normal';

export interface TaskQueue {
  /** Runs `task` once no other task runs and none of a higher priority waits. */
  enqueue<T>(task: () => Promise<T>, priority?: TaskPriority): Promise<T>;
}

export function createTaskQueue(): TaskQueue {
  const waiters: Record<TaskPriority, (() => void)[]> = {
    high: [],
    normal: [],
  };
  let isBusy = false;

  return {
    async enqueue(task, priority = 'normal') {
      if (isBusy) {
        await new Promise<void>(resolve => waiters[priority].push(resolve));
      }
      isBusy = true;
      try {
        return await task();
      } finally {
        const startNextTask = waiters.high.shift() ?? waiters.normal.shift();
        isBusy = startNextTask !== undefined;
        startNextTask?.();
      }
    },
  };
}
