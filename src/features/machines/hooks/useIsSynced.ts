import type { Machine } from '@furrowline/contracts';
import { computeConfigurationHash } from '../../../services/terminal/configuration';
import { useTerminalState } from '../../../shared/machines/useTerminalState';

/** Returns whether the terminal holds the configuration of `machine`: live when connected, otherwise as last acknowledged. */
export function useIsSynced(machine: Machine): boolean {
  const heldHash = useTerminalState(
    machine.terminalId,
    ({ status }) => status?.configurationHash ?? null,
  );
  return heldHash === null
    ? machine.settings.syncedToTerminal
    : heldHash === computeConfigurationHash(machine);
}
