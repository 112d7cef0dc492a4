import { useState } from 'react';
import { isUnfinished } from '../../../domain/job/jobStatus';
import { useServices } from '../../../shared/context/services';
import { isFinished } from '../utils/isFinished';
import { useDriveState } from './useDriveState';

export type DrivePhase = 'selection' | 'loading' | 'active' | 'summary';

/** Returns which panel Drive shows. Planning a selection stays in phase `selection`. */
export function useDrivePhase(): DrivePhase {
  const { jobController } = useServices();
  const jobPhase = useDriveState<DrivePhase>(({ state, loadProgress }) => {
    if (loadProgress !== null) {
      return 'loading';
    }
    if (isFinished(state)) {
      return 'summary';
    }
    // A continued job is `ready` too, but its machine and path are settled.
    const isContinued =
      state === 'ready' && jobController.getTracks().length > 1;
    return isUnfinished(state) || isContinued ? 'active' : 'selection';
  });
  const [previousPhase, setPreviousPhase] = useState(jobPhase);
  const phase =
    jobPhase === 'loading' && previousPhase === 'selection'
      ? 'selection'
      : jobPhase;
  if (phase !== previousPhase) {
    setPreviousPhase(phase);
  }
  return phase;
}
