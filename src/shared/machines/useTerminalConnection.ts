import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ignoreTerminalError } from '../../services/terminal/TerminalError';
import type {
  ConnectionErrorCode,
  ConnectionState,
} from '../../services/terminal/TerminalService';
import { useServices } from '../context/services';
import { useBluetoothPermission } from './useBluetoothPermission';
import { useConnectionState, useTerminalState } from './useTerminalState';

export type ConnectionProblem = ConnectionErrorCode | 'otherTerminalEngaged';

export interface TerminalConnectionControl {
  connectionState: ConnectionState;
  /** Why the terminal is not connected, for `ConnectionBanner`. */
  problem: ConnectionProblem | null;
  /** Asks for the Bluetooth permission, connects, and resolves to whether a status has arrived. */
  connect: () => Promise<boolean>;
}

export function useTerminalConnection(
  terminalId: string | null | undefined,
): TerminalConnectionControl {
  const { terminal } = useServices();
  const { isDenied, requestPermission } = useBluetoothPermission();
  const connectionState = useConnectionState(terminalId);
  const error = useTerminalState(terminalId, state => state.connectionError);
  const conflict = useStore(terminal.store, ({ status }) =>
    terminalId && status?.engaged && status.terminalId !== terminalId
      ? 'otherTerminalEngaged'
      : null,
  );

  const connect = useCallback(async () => {
    if (!terminalId || !(await requestPermission())) {
      return false;
    }
    await terminal.connect(terminalId).catch(ignoreTerminalError);
    return terminal.store.getState().status?.terminalId === terminalId;
  }, [requestPermission, terminal, terminalId]);

  return {
    connectionState,
    problem: isDenied ? 'bluetoothDenied' : conflict ?? error,
    connect,
  };
}
