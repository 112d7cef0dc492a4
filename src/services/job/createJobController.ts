import type { TrackPoint } from '@furrowline/contracts';
import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import type { RouteNavigator } from '../../domain/guidance/RouteNavigator';
import type { JobBlocker } from '../../domain/job/blockers';
import { isUnfinished } from '../../domain/job/jobStatus';
import { PlanningError } from '../../domain/planner';
import { runTask } from '../../domain/tasks';
import type { Sound } from '../../platform/ports/device';
import type { BatteryMonitor } from '../battery/BatteryMonitor';
import { applyJobInputs, readJobInputs } from './currentRecords';
import { type DeviceConditions, findBlocker } from './findBlocker';
import { startJobAlerts } from './jobAlerts';
import type { EngageOptions, JobController } from './JobController';
import { type KeepAliveDependencies, startJobKeepAlive } from './jobKeepAlive';
import {
  type JobLoaderDependencies,
  type LoadContext,
  loadLastJob,
  loadNewJob,
  loadReplannedJob,
  loadStoredJob,
} from './jobLoader';
import { JobRunner } from './JobRunner';
import { createJobSession, type JobData, type JobSession } from './jobSession';
import { buildJobState, EMPTY_JOB_STATE } from './jobState';
import { createJobWriter } from './jobStorage';
import { checkJobRecords } from './recordChanges';
import {
  TerminalMonitor,
  type TerminalMonitorDependencies,
} from './TerminalMonitor';
import { createWriteQueue } from './writeQueue';

export interface JobControllerDependencies
  extends JobLoaderDependencies,
    KeepAliveDependencies,
    TerminalMonitorDependencies {
  batteryMonitor: BatteryMonitor;
  sound: Sound;
}

export function createJobController(
  dependencies: JobControllerDependencies,
): JobController {
  const { database, terminal, batteryMonitor, clock, crashReporter } =
    dependencies;
  const store = createStore(() => EMPTY_JOB_STATE);
  const events = new EventEmitter<{ point: [TrackPoint] }>();
  const monitor = new TerminalMonitor(dependencies, publishState);
  const queue = createWriteQueue(clock, handleWriteFailure, publishState);
  const writer = createJobWriter(database, queue);
  let runner: JobRunner | null = null;
  let loading: AbortController | null = null;
  let loadProgress: number | null = null;

  function getConditions(): DeviceConditions {
    return {
      monitor,
      isBatteryCritical: batteryMonitor.store.getState().isCritical,
      isStorageFailing: queue.isFailing(),
    };
  }

  function publishState(): void {
    if (runner) {
      writer.saveProgress(runner.session);
    }
    store.setState(
      buildJobState(store.getState(), runner, getConditions(), loadProgress),
      true,
    );
  }

  function reportError(error: unknown): void {
    crashReporter.captureError(error);
  }

  function handleWriteFailure(error: unknown): void {
    runner?.pause('storageFailed');
    publishState();
    reportError(error);
  }

  /** Replaces the job that is held, and cancels any loading. */
  function holdSession(session: JobSession | null, isLoading = false): void {
    runner?.pause('operator');
    loading?.abort();
    loading = isLoading ? new AbortController() : null;
    loadProgress = isLoading ? 0 : null;
    monitor.terminalId =
      session?.current.machine?.terminalId ?? monitor.terminalId;
    runner =
      session &&
      new JobRunner(
        { ...dependencies, monitor, writer, onChange: publishState },
        session,
      );
    if (runner) {
      runner.handleTerminalChange();
      monitor.connect().catch(reportError);
    }
    publishState();
  }

  async function loadJob(
    readData: (context: LoadContext) => Promise<JobData | null>,
  ): Promise<void> {
    if (runner?.isRunning) {
      throw new Error('A job cannot be loaded while state is running');
    }
    holdSession(null, true);
    const { signal } = loading!;
    const onProgress = (fraction: number): void => {
      loadProgress = Math.max(loadProgress ?? 0, fraction);
      publishState();
    };
    let session: JobSession | null = null;
    try {
      const context = { ...dependencies, signal, onProgress };
      const data = await readData(context);
      session = data && (await openSession(context, data));
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      if (!signal.aborted) {
        holdSession(session);
      }
    }
  }

  async function openSession(
    context: LoadContext,
    data: JobData,
  ): Promise<JobSession> {
    const session: JobSession = await runTask(
      createJobSession(data, (point, metrics) => {
        writer.savePoint(session, point, metrics);
        events.emit('point', point);
      }),
      context,
    );
    applyJobInputs(session, await readJobInputs(database, session.job));
    return session;
  }

  /** Follows edits of the job's records. A `ready` job is planned again, or closed, without a question. */
  async function handleRecordChange(current: JobRunner): Promise<void> {
    const { session } = current;
    const outcome = await checkJobRecords(database, session);
    if (runner !== current) {
      return;
    }
    if (outcome === 'deleted') {
      holdSession(null);
    } else if (outcome === 'stale' && session.status.state === 'ready') {
      await loadJob(context => loadNewJob(context, session.job));
    } else if (!current.isRunning) {
      monitor.terminalId = session.current.machine?.terminalId ?? null;
      current.handleTerminalChange();
    }
  }

  async function handleTap(
    options?: EngageOptions,
  ): Promise<JobBlocker | null> {
    const current = runner;
    return (
      current &&
      current.handleTap(async () => {
        const { session } = current;
        applyJobInputs(session, await readJobInputs(database, session.job));
        await monitor.connect();
        if (queue.isFailing()) {
          await queue.flush();
        }
        return findBlocker(session, getConditions(), options);
      })
    );
  }

  function editRoute(edit: (navigator: RouteNavigator) => void): void {
    if (runner) {
      edit(runner.session.navigator);
      publishState();
    }
  }

  /** A job that is read back with writes outstanding would lack them. */
  async function requireFlush(): Promise<void> {
    if (!(await queue.flush())) {
      throw new Error('A job cannot be opened while its writes are failing');
    }
  }

  const subscriptions = [
    startJobAlerts(store, dependencies),
    startJobKeepAlive(store, dependencies),
    terminal.store.subscribe(({ status }, previous) => {
      if (status !== previous.status) {
        monitor.handleStatus();
        runner ? runner.handleTerminalChange() : publishState();
      }
    }),
    batteryMonitor.store.subscribe(({ isCritical }) => {
      if (isCritical) {
        runner?.pause('batteryCritical');
      }
      publishState();
    }),
    database.subscribe(() => {
      if (runner) {
        handleRecordChange(runner).catch(
          error => error instanceof PlanningError || reportError(error),
        );
      }
    }),
  ];

  return {
    store,
    restoreJob: () => loadJob(context => loadLastJob(context, writer)),
    prepareJob: selection => loadJob(context => loadNewJob(context, selection)),
    async continueJob(jobId) {
      const { job, state } = store.getState();
      if (job?.id !== jobId || !isUnfinished(state)) {
        await loadJob(async context => {
          await requireFlush();
          return loadStoredJob(context, jobId);
        });
      }
    },
    async replanRoute() {
      const session = runner?.session;
      if (session) {
        await loadJob(async context => {
          await requireFlush();
          return loadReplannedJob(context, session);
        }).catch(error => {
          if (error instanceof PlanningError) {
            holdSession(session);
          }
          throw error;
        });
      }
    },
    closeJob: () => runner?.isRunning || holdSession(null),
    start: handleTap,
    resume: handleTap,
    pause: () => runner?.pause('operator'),
    stop: () => runner?.stop(),
    nudgeRoute: deltaM => editRoute(navigator => navigator.nudgeRoute(deltaM)),
    moveRouteToMachine: () =>
      editRoute(navigator => navigator.moveRouteToMachine()),
    resetNudge: () =>
      editRoute(navigator => navigator.setOffset({ x: 0, y: 0 })),
    skipPass: () => editRoute(navigator => navigator.skipPass()),
    selectPass: passNumber =>
      editRoute(navigator => navigator.selectPass(passNumber)),
    getTracks: () =>
      runner?.session.inheritedTracks.concat({
        ...runner.session.recorder.getTrack(),
        implementWidthM: runner.session.record.implementWidthM,
      }) ?? [],
    subscribeToTrack(listener) {
      events.on('point', listener);
      return () => events.off('point', listener);
    },
    async dispose() {
      holdSession(null);
      subscriptions.forEach(unsubscribe => unsubscribe());
      monitor.clearDisengageWarning();
      await queue.flush();
      queue.dispose();
    },
  };
}
