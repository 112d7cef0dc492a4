import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMachines } from '../../../shared/hooks/useRecords';
import { useTerminalConnection } from '../../../shared/machines/useTerminalConnection';

/** Connects to the terminal of `machineId` whenever Drive comes to the front, and returns its id. */
export function useMachineTerminal(
  machineId: string | undefined,
): string | undefined {
  const isFocused = useIsFocused();
  const terminalId = useMachines().data?.find(
    ({ id }) => id === machineId,
  )?.terminalId;
  const { connect } = useTerminalConnection(terminalId);
  useEffect(() => {
    if (isFocused) {
      void connect();
    }
  }, [isFocused, connect]);
  return terminalId;
}
