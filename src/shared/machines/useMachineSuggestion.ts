import { useStore } from 'zustand';
import { usePlatform } from '../context/platform';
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

/** Key of the local `MachineUsage` that was chosen last. */
const PLANNING_USAGE_KEY = 'planningUsage';

/** Returns a function that makes `choice` the suggestion, until a later job or choice. */
export function useSaveMachineChoice(): (
  choice: MachineChoice,
) => Promise<void> {
  const { database, deviceId } = useServices();
  const { clock, crashReporter } = usePlatform();
  return choice =>
    database.localValues
      .setJson(PLANNING_USAGE_KEY, {
        ...choice,
        deviceId,
        startedAt: new Date(clock.getWallTimeMs()).toISOString(),
      } satisfies MachineUsage)
      .catch(crashReporter.captureError);
}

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
