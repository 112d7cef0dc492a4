import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { PlanningError } from '../../../domain/planner';
import type { JobSelection } from '../../../services/job/JobController';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';
import { useDriveState } from './useDriveState';
import type { SelectedRecords } from './useJobSelection';

export interface JobPreparation {
  error: Error | null;
  retry: () => void;
}

/** Keeps the controller's `ready` job planned for `records`, while Drive is in front. */
export function useJobPreparation(records: SelectedRecords): JobPreparation {
  const { jobController } = useServices();
  const { crashReporter } = usePlatform();
  const [failure, setFailure] = useState<{
    records: SelectedRecords;
    error: Error;
  } | null>(null);
  const pendingSelection = useRef<JobSelection | null>(null);
  const isLoadingJob = useDriveState(state => state.loadProgress !== null);
  const isEngaging = useDriveState(state => state.isEngaging);
  const heldSelection = useDriveState(
    ({ job }) =>
      job && {
        machineId: job.machineId,
        presetId: job.presetId,
        pathId: job.pathId,
      },
  );
  // An edit of any record may have removed the cause.
  const error =
    failure && shallow(failure.records, records) ? failure.error : null;
  const isEnabled =
    useIsFocused() && !records.isLoading && !isEngaging && !error;

  useEffect(() => {
    // A load that this hook did not begin is a job being continued.
    if (!isEnabled || (isLoadingJob && !pendingSelection.current)) {
      return;
    }
    const { machine, preset, path } = records;
    const selection = machine &&
      path && {
        machineId: machine.id,
        presetId: preset?.id ?? null,
        pathId: path.id,
      };
    if (shallow(selection, pendingSelection.current ?? heldSelection)) {
      return;
    }
    pendingSelection.current = selection;
    if (!selection) {
      jobController.closeJob();
      return;
    }
    jobController
      .prepareJob(selection)
      .finally(() => {
        if (pendingSelection.current === selection) {
          pendingSelection.current = null;
        }
      })
      .catch((cause: Error) => {
        setFailure({ records, error: cause });
        if (!(cause instanceof PlanningError)) {
          crashReporter.captureError(cause);
        }
      });
  }, [
    isEnabled,
    isLoadingJob,
    records,
    heldSelection,
    // A failure for earlier `records` sets no `error`, so the job is prepared again.
    failure,
    jobController,
    crashReporter,
  ]);

  return { error, retry: () => setFailure(null) };
}
