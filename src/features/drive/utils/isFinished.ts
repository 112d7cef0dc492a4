import type { JobState } from '@furrowline/contracts';

export function isFinished(state: JobState | null): boolean {
  return state === 'stopped' || state === 'completed';
}
