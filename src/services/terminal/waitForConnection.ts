import type { Clock } from '../../platform/ports/common';
import { TerminalError, type TerminalErrorCode } from './TerminalError';
import type { TerminalService, TerminalState } from './TerminalService';
import type { TerminalStatus } from './terminalStatus';

const CONNECT_TIMEOUT_MS = 10_000;

/** Resolves when `store` holds a status of `terminalId` for which `isExpected` holds. */
export function waitForConnection(
  store: TerminalService['store'],
  clock: Clock,
  terminalId: string,
  isExpected: (status: TerminalStatus) => boolean = () => true,
): Promise<void> {
  return new Promise((resolve, reject) => {
    function settle(code?: TerminalErrorCode): void {
      unsubscribe();
      cancelTimeout();
      if (code) {
        reject(new TerminalError('connect', code));
      } else {
        resolve();
      }
    }

    function checkState(state: TerminalState): void {
      if (state.terminalId !== terminalId) {
        settle('cancelled');
      } else if (state.status && isExpected(state.status)) {
        settle();
      }
    }

    const unsubscribe = store.subscribe(checkState);
    const cancelTimeout = clock.setTimeout(
      () => settle('notConnected'),
      CONNECT_TIMEOUT_MS,
    );
    checkState(store.getState());
  });
}
