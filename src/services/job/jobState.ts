import { shallow } from 'zustand/vanilla/shallow';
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
  state: null,
  pauseCause: null,
  blocker: null,
  isEngaging: false,
  isDisengageUnconfirmed: false,
  isFixDegraded: false,
  isStorageFailing: false,
  progress: null,
};

/** Returns the state to publish, which is `previous` itself when nothing has changed. */
export function buildJobState(
  previous: JobControllerState,
  runner: JobRunner | null,
  conditions: DeviceConditions,
  loadProgress: number | null,
): JobControllerState {
  const { monitor, isStorageFailing } = conditions;
  const state: JobControllerState = {
    ...EMPTY_JOB_STATE,
    loadProgress,
    isDisengageUnconfirmed: monitor.isDisengageUnconfirmed,
    isStorageFailing,
  };
  if (runner) {
    const { session } = runner;
    const progress = computeJobProgress(session);
    Object.assign(state, session.status, session.navigator.getView());
    state.job = session.job;
    state.isEngaging = runner.isEngaging;
    state.isFixDegraded = monitor.isFixDegraded();
    state.progress = shallow(previous.progress, progress)
      ? previous.progress
      : progress;
    if (isEngageable(session.status.state)) {
      state.blocker = findBlocker(session, conditions, { holdLostFix: true });
    }
  }
  return state.guidance === previous.guidance && shallow(previous, state)
    ? previous
    : state;
}
