import type { Machine } from '@furrowline/contracts';
import { useTerminalState } from './useTerminalState';

/** Returns whether a running job forbids reconfiguring or deleting `machine`. */
export function useIsMachineLocked(machine: Machine | null): boolean {
  return !!useTerminalState(
    machine?.terminalId,
    ({ status }) => status?.engaged,
  );
}
