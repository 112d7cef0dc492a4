import type { JobState } from '@furrowline/contracts';
import type { ChipProps } from '../components/Chip';

export const JOB_STATE_CHIPS: Record<JobState, Omit<ChipProps, 'label'>> = {
  ready: { tone: 'info' },
  running: { tone: 'success', icon: 'steering' },
  paused: { tone: 'warning', icon: 'pause' },
  interrupted: { tone: 'danger' },
  stopped: { tone: 'neutral' },
  completed: { tone: 'success' },
};
