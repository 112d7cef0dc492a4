import { ZodError } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../platform/ports/apiClient';
import type { Clock } from '../../platform/ports/common';
import type {
  AppLifecycle,
  Connectivity,
  CrashReporter,
} from '../../platform/ports/device';
import { ApiError, isRefusal } from '../api/ApiError';
import type { AccountDatabase } from '../database/AccountDatabase';
import { createTaskQueue, type TaskQueue } from '../database/taskQueue';
import { downloadJobContent } from './downloadJobContent';
import { runSyncCycle } from './runSyncCycle';
import { createSyncContext } from './syncContext';
import { createSyncScheduler } from './syncScheduler';
import type { SyncFailure, SyncService, SyncState } from './SyncService';

export interface SyncDependencies {
  database: Pick<AccountDatabase, 'replica'>;
  /** Authorised as the account that owns `database`. */
  apiClient: ApiClient;
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: Pick<CrashReporter, 'captureError'>;
}

const INITIAL_STATE: SyncState = {
  isConnected: true,
  isSyncing: false,
  failure: null,
  unsentCount: 0,
  waitingCounts: {},
  rejectedEntries: [],
  conflicts: [],
  lastSyncedAt: null,
};

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof ApiError) {
    return error.status === 401 ? 'session' : 'backend';
  }
  return error instanceof ZodError ? 'backend' : 'device';
}

/** Starts to synchronise as soon as `connectivity` reports a connection. */
export function createSyncService(dependencies: SyncDependencies): SyncService {
  const { apiClient, appLifecycle, clock, connectivity } = dependencies;
  const { replica } = dependencies.database;
  const store = createStore(() => INITIAL_STATE);
  const abortController = new AbortController();
  const context = createSyncContext(replica, apiClient, abortController.signal);
  const downloadQueues = new Map<string, TaskQueue>();
  const isConnected = (): boolean => store.getState().isConnected;
  const scheduler = createSyncScheduler({ clock, runCycle, isConnected });

  function reportError(error: unknown): void {
    if (!abortController.signal.aborted && !(error instanceof ApiError)) {
      dependencies.crashReporter.captureError(error);
    }
  }

  async function refreshStatus(
    changes: Partial<SyncState> = {},
  ): Promise<void> {
    try {
      const status = await replica.readStatus();
      const unsentCount = Object.values(status.waitingCounts).reduce(
        (sum, count) => sum + count,
        status.rejectedEntries.length,
      );
      store.setState({ ...status, unsentCount, ...changes });
    } catch (error) {
      reportError(error);
      store.setState({ ...changes, failure: 'device' });
    }
  }

  async function runCycle(): Promise<boolean> {
    store.setState({ isSyncing: true });
    let failure: SyncFailure | null = null;
    try {
      await runSyncCycle(context);
    } catch (error) {
      reportError(error);
      failure = classifyFailure(error);
    }
    await refreshStatus({ isSyncing: false, failure });
    return failure === null;
  }

  async function downloadAfterReconciling(jobIds: string[]): Promise<void> {
    try {
      await downloadJobContent(context, jobIds);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      // A job has been deleted, or the backend restored, since the last pull.
      await scheduler.runNow();
      await downloadJobContent(context, jobIds);
    }
  }

  function synchronizeIfConnected(): void {
    if (isConnected()) {
      void scheduler.runNow();
    }
  }

  void refreshStatus();
  const subscriptions = [
    replica.subscribeToLocalEdits(kind => {
      void refreshStatus();
      // Track points go with the next regular cycle.
      if (kind === 'record') {
        scheduler.runSoon();
      }
    }),
    connectivity.subscribe(isNowConnected => {
      store.setState({ isConnected: isNowConnected });
      synchronizeIfConnected();
    }),
    appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        synchronizeIfConnected();
      }
    }),
  ];

  return {
    store,
    synchronize: scheduler.runNow,
    downloadJobs(...jobIds) {
      const key = jobIds.join();
      const queue = downloadQueues.get(key) ?? createTaskQueue();
      downloadQueues.set(key, queue);
      return queue.enqueue(() => downloadAfterReconciling(jobIds));
    },
    async retryRejectedEntries() {
      await replica.requeueRejectedEntries();
      await scheduler.runNow();
    },
    async dismissConflict(id) {
      await replica.dismissConflict(id);
      await refreshStatus();
    },
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      scheduler.dispose();
      abortController.abort();
    },
  };
}
