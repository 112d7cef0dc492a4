import { createStore } from 'zustand/vanilla';
import type { JobBlocker } from '../../domain/job/blockers';
import { PlanningError } from '../../domain/planner';
import { runTask } from '../../domain/tasks';
import type { Sound } from '../../platform/ports/device';
import type { BatteryMonitor } from '../battery/BatteryMonitor';
import type { TableName } from '../database/AccountDatabase';
import { refreshCurrentRecords } from './currentRecords';
import { type DeviceConditions, findBlocker } from './findBlocker';
import type { EngageOptions } from './JobController';
import {
  type JobLoaderDependencies,
  type LoadContext,
  loadNewJob,
  loadReplannedJob,
} from './jobLoader';
import { JobRunner } from './JobRunner';
import { createJobSession, type JobData, type JobSession } from './jobSession';
import { buildJobState, EMPTY_JOB_STATE } from './jobState';
import { createJobWriter, type JobWriter } from './jobStorage';
import { checkJobRecords } from './recordChanges';
import { StorageGuard } from './StorageGuard';
import {
  TerminalMonitor,
  type TerminalMonitorDependencies,
} from './TerminalMonitor';

export interface JobHostDependencies
  extends JobLoaderDependencies,
    TerminalMonitorDependencies {
  batteryMonitor: BatteryMonitor;
  sound: Sound;
}

/** Loads and holds one job at a time, and publishes its state. Queued writes outlive the job that made them. */
export class JobHost {
  readonly store = createStore(() => EMPTY_JOB_STATE);
  readonly monitor: TerminalMonitor;
  readonly storage: StorageGuard;
  readonly writer: JobWriter;
  runner: JobRunner | null = null;
  private loading: { controller: AbortController; progress: number } | null =
    null;

  constructor(private readonly dependencies: JobHostDependencies) {
    const { clock, database, crashReporter } = dependencies;
    this.monitor = new TerminalMonitor(dependencies, this.publishState);
    this.storage = new StorageGuard(
      database.storageReserve,
      clock,
      error => {
        this.runner?.pause('storageFailed');
        crashReporter.captureError(error);
      },
      this.publishState,
    );
    this.writer = createJobWriter(database, this.storage.queue);
  }

  readonly publishState = (): void => {
    const { store, runner, loading } = this;
    if (runner) {
      this.writer.saveProgress(runner.session);
      runner.displayedRoute.refreshRoute(runner.session.navigator);
    }
    store.setState(
      buildJobState(
        store.getState(),
        runner,
        this.getConditions(),
        loading && loading.progress,
      ),
      true,
    );
  };

  /** Pauses and releases the job, and cancels any loading. */
  releaseJob(loadController?: AbortController): void {
    this.runner?.pause('operator');
    this.runner?.displayedRoute.cancelFitting();
    this.runner = null;
    this.loading?.controller.abort();
    this.loading = loadController
      ? { controller: loadController, progress: 0 }
      : null;
    this.publishState();
  }

  async loadJob(
    readData: (context: LoadContext) => Promise<JobData | null>,
  ): Promise<void> {
    if (this.runner?.isRunning) {
      throw new Error('A job cannot be loaded while state is running');
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => {
      if (this.loading && progress > this.loading.progress) {
        this.loading.progress = progress;
        this.publishState();
      }
    };
    this.releaseJob(controller);
    try {
      const context = { ...this.dependencies, signal, onProgress };
      const data = await readData(context);
      const session = data && (await this.openSession(context, data));
      if (!signal.aborted) {
        this.holdSession(session);
      }
    } catch (error) {
      if (!signal.aborted) {
        this.releaseJob();
        throw error;
      }
    }
  }

  /** Keeps the nudge, and keeps the job as it was when no route fits. */
  async replanRoute(): Promise<void> {
    const session = this.runner?.session;
    if (!session) {
      return;
    }
    try {
      await this.loadJob(async context => {
        await this.requireFlush();
        const { offset } = session.navigator.progress;
        return { ...(await loadReplannedJob(context, session)), offset };
      });
    } catch (error) {
      if (error instanceof PlanningError) {
        this.holdSession(session);
      }
      throw error;
    }
  }

  /** A job that is read back while writes are outstanding would lack them. */
  async requireFlush(): Promise<void> {
    if (!(await this.storage.flush())) {
      throw new Error('A job cannot be opened while its writes are failing');
    }
  }

  async handleTap(options?: EngageOptions): Promise<JobBlocker | null> {
    const { runner } = this;
    return (
      runner &&
      runner.handleTap(async () => {
        await refreshCurrentRecords(this.dependencies.database, runner.session);
        await this.connectTerminal(runner.session);
        await this.storage.allocateReserve();
        return findBlocker(runner.session, this.getConditions(), options);
      })
    );
  }

  /** Follows edits of the job's records. A `ready` job is planned again, or closed, without a question. */
  async handleRecordChange(table: TableName): Promise<void> {
    const { runner } = this;
    const { database } = this.dependencies;
    const outcome =
      runner && (await checkJobRecords(database, runner.session, table));
    if (!runner || runner !== this.runner) {
      return;
    }
    runner.handleRecordChange();
    const { job, status } = runner.session;
    if (outcome === 'deleted') {
      runner.pause('recordsChanged');
      this.releaseJob();
    } else if (outcome === 'stale' && status.state === 'ready') {
      runner.pause('recordsChanged');
      await this.loadJob(context => loadNewJob(context, job));
    } else if (!runner.isRunning) {
      this.monitor.selectMachine(runner.session.current.machine);
      runner.handleTerminalChange();
    }
  }

  private getConditions(): DeviceConditions {
    return {
      monitor: this.monitor,
      isBatteryCritical:
        this.dependencies.batteryMonitor.store.getState().isCritical,
      isStorageFailing: this.storage.queue.isFailing(),
      isReserveMissing: this.storage.isReserveMissing,
    };
  }

  private async connectTerminal(session: JobSession): Promise<void> {
    if (this.runner?.session === session) {
      this.monitor.selectMachine(session.current.machine);
      await this.monitor.connect();
    }
  }

  private async openSession(
    context: LoadContext,
    data: JobData,
  ): Promise<JobSession> {
    const session: JobSession = await runTask(
      createJobSession(data, (point, metrics) =>
        this.writer.savePoint(session, point, metrics),
      ),
      context,
    );
    await refreshCurrentRecords(context.database, session);
    return session;
  }

  private holdSession(session: JobSession | null): void {
    if (!session) {
      this.releaseJob();
      return;
    }
    const { dependencies, monitor, writer, publishState: onChange } = this;
    this.loading = null;
    this.runner = new JobRunner(
      { ...dependencies, monitor, writer, onChange },
      session,
    );
    this.connectTerminal(session).catch(error =>
      dependencies.crashReporter.captureError(error),
    );
    if (session.status.state === 'ready') {
      // The first allocation on a device must not delay Start.
      void this.storage.allocateReserve();
    }
    this.runner.handleTerminalChange();
  }
}
