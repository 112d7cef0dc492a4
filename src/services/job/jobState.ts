import { EMPTY_NAVIGATION_VIEW } from '../../domain/guidance/navigationView';
import { isEngageable } from '../../domain/job/jobStatus';
import { type DeviceConditions, findBlocker } from './findBlocker';
import type { JobControllerState } from './JobController';
import type { JobRunner } from './JobRunner';
import { computeJobProgress } from './jobSession';

export const EMPTY_JOB_STATE: JobControllerState = {
  ...EMPTY_NAVIGATION_VIEW,
  loadProgress: null,
  job: null,
  route: null,
  state: null,
  pauseCause: null,
  blocker: null,
  isEngaging: false,
  isDisengageUnconfirmed: false,
  isFixDegraded: false,
  isStorageFailing: false,
  progress: null,
};

/** Returns `previous` when each attribute of `next` is identical in it. */
function reuseIfEqual<T extends object>(previous: T | null, next: T): T {
  const keys = Object.keys(next) as (keyof T)[];
  return previous && keys.every(key => previous[key] === next[key])
    ? previous
    : next;
}

/** Returns the state to publish, which is `previous` itself when nothing has changed. */
export function buildJobState(
  previous: JobControllerState,
  runner: JobRunner | null,
  conditions: DeviceConditions,
  loadProgress: number | null,
): JobControllerState {
  const { monitor, isStorageFailing } = conditions;
  const { isDisengageUnconfirmed } = monitor;
  if (!runner) {
    return reuseIfEqual(previous, {
      ...EMPTY_JOB_STATE,
      loadProgress,
      isDisengageUnconfirmed,
      isStorageFailing,
    });
  }
  const { session, isEngaging } = runner;
  const { state, pauseCause } = session.status;
  return reuseIfEqual(previous, {
    loadProgress,
    job: session.job,
    route: runner.displayedRoute.route,
    state,
    pauseCause,
    blocker: isEngageable(state)
      ? findBlocker(session, conditions, { holdLostFix: true })
      : null,
    isEngaging,
    isDisengageUnconfirmed,
    isFixDegraded: monitor.isFixDegraded(),
    isStorageFailing,
    progress: reuseIfEqual(previous.progress, computeJobProgress(session)),
    ...session.navigator.getView(),
  });
}
