import { useStore } from 'zustand';
import { useServices } from '../context/services';
import {
  useDatabaseQuery,
  useMachines,
  useRecentJobs,
} from '../hooks/useRecords';
import {
  suggestMachine,
  type MachineChoice,
  type MachineSuggestion,
  type MachineUsage,
} from './machineSuggestion';

/** Key of the local `MachineUsage` of the path that was saved last. */
export const PLANNING_USAGE_KEY = 'planningUsage';

/** Completes `choice` alike for the editors and Drive. */
export function useMachineSuggestion(
  choice: MachineChoice,
): MachineSuggestion & { isLoading: boolean } {
  const { terminal, deviceId } = useServices();
  const terminalId = useStore(terminal.store, state => state.terminalId);
  const machines = useMachines();
  const jobs = useRecentJobs();
  const planning = useDatabaseQuery(
    ['localValues', 'value', PLANNING_USAGE_KEY],
    database => database.localValues.getJson<MachineUsage>(PLANNING_USAGE_KEY),
  );
  const isLoading = [machines, jobs, planning].some(query => query.isPending);
  // Callers connect to the machine, which would make a provisional suggestion final.
  const isProvisional = isLoading && !terminalId && !choice.machineId;
  const suggestion = suggestMachine(choice, {
    machines: isProvisional ? [] : machines.data ?? [],
    usages: [...(jobs.data ?? []), ...(planning.data ? [planning.data] : [])],
    deviceId,
    terminalId,
  });
  return { ...suggestion, isLoading };
}
