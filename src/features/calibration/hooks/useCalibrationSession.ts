import type { Machine } from '@furrowline/contracts';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  addSample,
  startStep,
  type CalibrationSession,
} from '../../../domain/calibration/calibrationSession';
import { toCalibrationSample } from '../../../services/terminal/calibrationSample';
import type { TerminalStatus } from '../../../services/terminal/terminalStatus';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';

export type CalibrationStore = StoreApi<CalibrationSession>;

function countResults({
  values,
  outboundRun,
  failure,
}: CalibrationSession): number {
  return Object.keys(values).length + Number(!!outboundRun) + Number(!!failure);
}

/** Feeds the terminal's statuses to a session. Each result sounds a cue, as the driver's eyes are on the field. */
export function useCalibrationSession(machine: Machine): CalibrationStore {
  const { terminal } = useServices();
  const { sound, keepAwake } = usePlatform();
  const [store] = useState(() =>
    createStore(() => startStep('steeringCentre')),
  );

  useEffect(() => keepAwake.acquire(), [keepAwake]);
  useEffect(() => {
    function handleStatus(status: TerminalStatus): void {
      const sample = toCalibrationSample(status, machine);
      if (sample) {
        const previous = store.getState();
        store.setState(
          addSample(previous, sample, machine.settings.wheelbaseM),
        );
        if (countResults(store.getState()) > countResults(previous)) {
          sound.playSound('cue');
        }
      }
    }
    terminal.events.on('status', handleStatus);
    return () => {
      terminal.events.off('status', handleStatus);
    };
  }, [machine, sound, store, terminal]);

  return store;
}
