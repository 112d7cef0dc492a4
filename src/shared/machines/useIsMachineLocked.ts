import type { Machine } from '@furrowline/contracts';
import { useStore } from 'zustand';
import { useServices } from '../context/services';
import { useTerminalState } from './useTerminalState';

/** Returns whether a starting or running job, on `machine` or on its terminal, forbids changing it. */
export function useIsMachineLocked(machine: Machine | null): boolean {
  const isInJob = useStore(
    useServices().jobController.store,
    ({ job, state, isEngaging }) =>
      (state === 'running' || isEngaging) && job?.machineId === machine?.id,
  );
  const isEngaged = useTerminalState(
    machine?.terminalId,
    ({ status }) => status?.engaged,
  );
  return isInJob || !!isEngaged;
}
