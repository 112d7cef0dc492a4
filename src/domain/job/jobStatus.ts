import type { JobState } from '@furrowline/contracts';

export type PauseCause =
  /** Pause was tapped. */
  | 'operator'
  /** The pass has ended, and the operator drives the turn. */
  | 'endOfPass'
  | 'manualOverride'
  | 'fixLost'
  | 'terminalFault'
  | 'offRoute'
  | 'overspeed'
  | 'wrongDirection'
  /** The terminal disengaged for any other reason, such as a restart. */
  | 'terminalDisengaged'
  /** The route could not be kept up to date on the terminal. */
  | 'guidanceFailed'
  /** An edit, here or on another device, invalidated the route or the terminal's configuration. */
  | 'recordsChanged'
  | 'batteryCritical'
  | 'storageFailed'
  | 'linkLost'
  | 'appRestarted';

export interface JobStatus {
  state: JobState;
  /** Non-null exactly in the states `paused` and `interrupted`. */
  pauseCause: PauseCause | null;
}

/** Returns whether `cause` is shown in a red banner and sounds the alarm. */
export function isFaultCause(cause: PauseCause | null): boolean {
  return cause !== null && cause !== 'operator' && cause !== 'endOfPass';
}

/** Returns whether a job in `state` has started and can still be driven. */
export function isUnfinished(state: JobState | null): boolean {
  return state === 'running' || state === 'paused' || state === 'interrupted';
}

/** Returns whether Start or Resume applies in `state`. */
export function isEngageable(state: JobState | null): boolean {
  return state === 'ready' || state === 'paused' || state === 'interrupted';
}
