import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { createVehicleProfile, PlanningError } from '../../../domain/planner';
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
  const { machine, preset, field, path } = records;
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const request = useRef({ key: '', isPending: false });
  const isLoadingJob = useDriveState(state => state.loadProgress !== null);
  const isEngaging = useDriveState(state => state.isEngaging);
  const isEnabled = useIsFocused() && !records.isLoading && !isEngaging;

  // Compares by value: planning again for an unrelated edit would discard a nudge.
  const key = useMemo(
    () =>
      JSON.stringify([
        attemptCount,
        machine && [
          machine.id,
          machine.name,
          createVehicleProfile(machine, preset),
        ],
        preset,
        field && [field.name, field.boundary, field.obstacles, field.entrance],
        path,
      ]),
    [attemptCount, machine, preset, field, path],
  );

  useEffect(() => {
    // A load that this hook did not begin is a job being restored or continued.
    const isOtherJobLoading = isLoadingJob && !request.current.isPending;
    if (!isEnabled || isOtherJobLoading || key === request.current.key) {
      return;
    }
    const current = { key, isPending: !!machine && !!path };
    request.current = current;
    setError(null);
    if (!machine || !path) {
      jobController.closeJob();
      return;
    }
    jobController
      .prepareJob({
        machineId: machine.id,
        presetId: preset?.id ?? null,
        pathId: path.id,
      })
      .catch((cause: Error) => {
        if (!(cause instanceof PlanningError)) {
          crashReporter.captureError(cause);
        }
        if (request.current === current) {
          jobController.closeJob();
          setError(cause);
        }
      })
      .finally(() => (current.isPending = false));
  }, [
    isEnabled,
    isLoadingJob,
    key,
    machine,
    preset,
    path,
    jobController,
    crashReporter,
  ]);

  return { error, retry: () => setAttemptCount(count => count + 1) };
}
