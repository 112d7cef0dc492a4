import { useCallback } from 'react';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';

/** Returns a function that disconnects from a terminal that no machine uses, so that another phone can connect. */
export function useReleaseTerminal(): () => void {
  const { database, terminal } = useServices();
  const { crashReporter } = usePlatform();
  return useCallback(() => {
    if (!terminal.store.getState().terminalId) {
      return;
    }
    database.machines.list().then(machines => {
      const { terminalId, status } = terminal.store.getState();
      if (
        !status?.engaged &&
        !machines.some(machine => machine.terminalId === terminalId)
      ) {
        terminal.disconnect();
      }
    }, crashReporter.captureError);
  }, [crashReporter, database, terminal]);
}
