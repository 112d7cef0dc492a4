import { useStore } from 'zustand';
import type {
  ConnectionState,
  TerminalState,
} from '../../services/terminal/TerminalService';
import type { TerminalStatus } from '../../services/terminal/terminalStatus';
import { useServices } from '../context/services';

/** Selects from the state of `terminalId`. The result is null while the app uses another terminal or none. */
export function useTerminalState<T>(
  terminalId: string | null | undefined,
  selectValue: (state: TerminalState) => T,
): T | null {
  return useStore(useServices().terminal.store, state =>
    terminalId && state.terminalId === terminalId ? selectValue(state) : null,
  );
}

export function useConnectionState(
  terminalId: string | null | undefined,
): ConnectionState {
  return (
    useTerminalState(terminalId, state => state.connectionState) ??
    'disconnected'
  );
}

/** Returns the live status of `terminalId`, and so renders the caller ten times a second. */
export function useTerminalStatus(
  terminalId: string | null | undefined,
): TerminalStatus | null {
  return useTerminalState(terminalId, state => state.status);
}
