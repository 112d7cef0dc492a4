import type { Clock } from '../../src/platform/ports/common';
import {
  LinkError,
  type TerminalLink,
} from '../../src/platform/ports/terminalLink';
import type { SimulatedTerminal } from './simulatedTerminal';

const ADVERTISING_INTERVAL_MS = 200;
const CONNECT_LATENCY_MS = 50;
const NEAREST_RSSI_DBM = -52;
const RSSI_STEP_DB = 17;

interface FakeLinkOptions {
  clock: Clock;
  /** Nearest first. */
  terminals: readonly SimulatedTerminal[];
  isBluetoothEnabled(): boolean;
  onConnect(terminal: SimulatedTerminal): void;
}

function getDeviceId({ terminalId }: SimulatedTerminal): string {
  return `device-${terminalId}`;
}

export function createFakeLink({
  clock,
  terminals,
  isBluetoothEnabled,
  onConnect,
}: FakeLinkOptions): TerminalLink {
  return {
    scan(onAdvertisement, onError) {
      function advertiseTerminals(): void {
        if (!isBluetoothEnabled()) {
          onError('bluetoothOff');
          return;
        }
        cancelTimer = clock.setTimeout(
          advertiseTerminals,
          ADVERTISING_INTERVAL_MS,
        );
        terminals.forEach((terminal, index) => {
          // A peripheral stops advertising while it is connected.
          if (terminal.isReachable() && !terminal.isConnected()) {
            onAdvertisement({
              deviceId: getDeviceId(terminal),
              terminalId: terminal.terminalId,
              rssiDbm: NEAREST_RSSI_DBM - index * RSSI_STEP_DB,
            });
          }
        });
      }

      let cancelTimer = clock.setTimeout(
        advertiseTerminals,
        ADVERTISING_INTERVAL_MS,
      );
      return () => cancelTimer();
    },
    async connect(deviceId) {
      await new Promise<void>(resolve =>
        clock.setTimeout(resolve, CONNECT_LATENCY_MS),
      );
      if (!isBluetoothEnabled()) {
        throw new LinkError('bluetoothOff');
      }
      const terminal = terminals.find(item => getDeviceId(item) === deviceId);
      if (!terminal?.isReachable()) {
        throw new LinkError('unreachable');
      }
      onConnect(terminal);
      return terminal.openConnection();
    },
  };
}
