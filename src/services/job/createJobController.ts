import type { RouteNavigator } from '../../domain/guidance/RouteNavigator';
import { isUnfinished } from '../../domain/job/jobStatus';
import { PlanningError } from '../../domain/planner';
import type { Unsubscribe } from '../../platform/ports/common';
import { startJobAlerts } from './jobAlerts';
import type { JobController } from './JobController';
import { JobHost, type JobHostDependencies } from './JobHost';
import { type KeepAliveDependencies, startJobKeepAlive } from './jobKeepAlive';
import { loadLastJob, loadNewJob, loadStoredJob } from './jobLoader';
import { listTracks } from './jobSession';

export type JobControllerDependencies = JobHostDependencies &
  KeepAliveDependencies;

function subscribeToInputs(
  host: JobHost,
  {
    terminal,
    batteryMonitor,
    database,
    crashReporter,
    sound,
  }: JobHostDependencies,
): Unsubscribe[] {
  return [
    terminal.store.subscribe(({ status }, previous) => {
      if (status === previous.status) {
        return;
      }
      // The terminal service ends steering that predates the link by command, for which the terminal sounds no alarm.
      if (status?.engaged && !previous.status) {
        sound.playSound('alarm');
      }
      host.monitor.handleStatus();
      if (host.runner) {
        host.runner.handleTerminalChange();
      } else {
        host.publishState();
      }
    }),
    batteryMonitor.store.subscribe(({ isCritical }) => {
      if (isCritical) {
        host.runner?.pause('batteryCritical');
      }
      host.publishState();
    }),
    database.subscribe(table => {
      host.handleRecordChange(table).catch(error => {
        // The job is closed, and preparing it again shows the operator why.
        if (!(error instanceof PlanningError)) {
          crashReporter.captureError(error);
        }
      });
    }),
  ];
}

export function createJobController(
  dependencies: JobControllerDependencies,
): JobController {
  const host = new JobHost(dependencies);
  const { store } = host;
  const subscriptions = [
    startJobAlerts(store, dependencies),
    startJobKeepAlive(store, dependencies),
    ...subscribeToInputs(host, dependencies),
  ];

  function editRoute(edit: (navigator: RouteNavigator) => void): void {
    if (host.runner) {
      edit(host.runner.session.navigator);
      host.publishState();
    }
  }

  return {
    store,
    restoreJob: () =>
      host.loadJob(context => loadLastJob(context, host.writer)),
    prepareJob: selection =>
      host.loadJob(context => loadNewJob(context, selection)),
    async continueJob(jobId) {
      const { job, state } = store.getState();
      if (job?.id !== jobId || !isUnfinished(state)) {
        await host.loadJob(async context => {
          await host.requireFlush();
          return loadStoredJob(context, jobId);
        });
      }
    },
    replanRoute: () => host.replanRoute(),
    closeJob() {
      if (!host.runner?.isRunning) {
        host.releaseJob();
      }
    },
    start: options => host.handleTap(options),
    pause: () => host.runner?.pause('operator'),
    stop: () => host.runner?.stop(),
    nudgeRoute: deltaM => editRoute(navigator => navigator.nudgeRoute(deltaM)),
    moveRouteToMachine: () =>
      editRoute(navigator => navigator.moveRouteToMachine()),
    resetNudge: () =>
      editRoute(navigator => navigator.setOffset({ x: 0, y: 0 })),
    skipPass: () => editRoute(navigator => navigator.skipPass()),
    selectPass: passNumber =>
      editRoute(navigator => navigator.selectPass(passNumber)),
    getTracks: () => (host.runner ? listTracks(host.runner.session) : []),
    async dispose() {
      host.releaseJob();
      // The caller closes the link next, which would discard a queued disengage command.
      await host.monitor.pendingDisengagement;
      subscriptions.forEach(unsubscribe => unsubscribe());
      host.monitor.clearDisengageWarning();
      await host.storage.flush();
      host.storage.queue.dispose();
    },
  };
}
