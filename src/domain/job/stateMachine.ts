import {
  isEngageable,
  isUnfinished,
  type JobStatus,
  type PauseCause,
} from './jobStatus';

export type JobEvent =
  /** The terminal confirmed the engagement that a tap on Start or Resume requested. */
  | { type: 'engaged' }
  | { type: 'disengaged'; cause: PauseCause }
  | { type: 'lastPassEnded' }
  | { type: 'stopRequested' };

/** Returns the status after `event`, or `status` itself when the event does not apply. */
export function reduceJobStatus(status: JobStatus, event: JobEvent): JobStatus {
  switch (event.type) {
    case 'engaged':
      return isEngageable(status.state)
        ? { state: 'running', pauseCause: null }
        : status;
    case 'disengaged': {
      const { cause } = event;
      const isInterruption = cause === 'linkLost' || cause === 'appRestarted';
      return status.state === 'running'
        ? {
            state: isInterruption ? 'interrupted' : 'paused',
            pauseCause: cause,
          }
        : status;
    }
    case 'lastPassEnded':
      return isUnfinished(status.state)
        ? { state: 'completed', pauseCause: null }
        : status;
    case 'stopRequested':
      return isUnfinished(status.state)
        ? { state: 'stopped', pauseCause: null }
        : status;
  }
}
