import type { TFunction } from 'i18next';
import { isUnfinished } from '../../domain/job/jobStatus';
import type { Clock, Unsubscribe } from '../../platform/ports/common';
import type {
  CrashReporter,
  KeepAwake,
  Notifications,
} from '../../platform/ports/device';
import type { ActiveJob, JobController } from './JobController';

/** A job left paused for this long lets the device sleep. */
const IDLE_TIMEOUT_MS = 30 * 60_000;

export interface KeepAliveDependencies {
  clock: Clock;
  crashReporter: CrashReporter;
  keepAwake: KeepAwake;
  notifications: Notifications;
  t: TFunction;
}

/** Keeps the screen on and the process alive from Start or Resume, through pauses, until the job ends. */
export function startJobKeepAlive(
  store: JobController['store'],
  { clock, crashReporter, keepAwake, notifications, t }: KeepAliveDependencies,
): Unsubscribe {
  let releaseScreen: Unsubscribe | null = null;
  let cancelIdleTimeout: Unsubscribe | null = null;
  let lastServiceCall = Promise.resolve();

  /** Serialises the calls, so that a stop never overtakes its start. */
  function callService(call: () => Promise<void>): void {
    lastServiceCall = lastServiceCall
      .then(call)
      .catch(error => crashReporter.captureError(error));
  }

  function acquire({ machineName, fieldName }: ActiveJob): void {
    if (!releaseScreen) {
      const title = t('job.foregroundService.title');
      const body = t('job.foregroundService.body', { machineName, fieldName });
      releaseScreen = keepAwake.acquire();
      callService(() =>
        notifications.startForegroundService({
          title,
          body,
          channelName: title,
        }),
      );
    }
  }

  function release(): void {
    cancelIdleTimeout?.();
    if (releaseScreen) {
      releaseScreen();
      releaseScreen = null;
      callService(() => notifications.stopForegroundService());
    }
  }

  const unsubscribe = store.subscribe(({ job, state }, previous) => {
    if (state === previous.state) {
      return;
    }
    cancelIdleTimeout?.();
    if (job && state === 'running') {
      acquire(job);
    } else if (isUnfinished(state)) {
      cancelIdleTimeout = clock.setTimeout(release, IDLE_TIMEOUT_MS);
    } else {
      release();
    }
  });
  return () => {
    unsubscribe();
    release();
  };
}
