import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { BleError, BleManager, State } from 'react-native-ble-plx';
import {
  LinkError,
  type LinkErrorCode,
  type TerminalConnection,
  type TerminalLink,
} from '../ports/terminalLink';

export const SERVICE_UUID = '6f7a0001-5c1e-4b8d-9a42-d3f0b7e1c926';
export const COMMAND_UUID = '6f7a0002-5c1e-4b8d-9a42-d3f0b7e1c926';
export const REPORT_UUID = '6f7a0003-5c1e-4b8d-9a42-d3f0b7e1c926';

const TERMINAL_ID_PATTERN = /^[!-~]{1,29}$/;
const CONNECTION_OPTIONS = { requestMTU: 247, timeout: 5000 };
const LOW_LATENCY_SCAN_MODE = 2;
/** Too short to be a packet, so the terminal discards it once the link is encrypted. */
const BONDING_PROBE = Uint8Array.of(0);

const ERRORS_BY_STATE: Partial<Record<State, LinkErrorCode>> = {
  PoweredOff: 'bluetoothOff',
  Unsupported: 'bluetoothOff',
  Unauthorized: 'bluetoothDenied',
};
const ERRORS_BY_BLE_CODE: Partial<Record<number, LinkErrorCode>> = {
  101: 'bluetoothDenied',
  102: 'bluetoothOff',
  601: 'locationOff',
};
/** ATT insufficient authentication and encryption, and Android's GATT_AUTH_FAIL. */
const BONDING_STATUS_CODES = [0x05, 0x0f, 0x89];

function toLinkErrorCode(error: BleError): LinkErrorCode {
  const statusCode = error.attErrorCode ?? error.androidErrorCode ?? 0;
  return BONDING_STATUS_CODES.includes(statusCode)
    ? 'bondingRequired'
    : ERRORS_BY_BLE_CODE[error.errorCode] ?? 'unreachable';
}

/** Stopping a scan or a connection rejects only when it has ended already. */
function ignoreRejection(): void {}

function createConnection(
  manager: BleManager,
  deviceId: string,
  mtu: number,
): TerminalConnection {
  return {
    mtu,
    async write(bytes) {
      await manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        SERVICE_UUID,
        COMMAND_UUID,
        toBase64(bytes),
      );
    },
    subscribe(onBytes, onDisconnect) {
      let isActive = true;
      // A monitor ends with one or two errors, at a disconnect and on `remove`.
      const subscription = manager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        REPORT_UUID,
        (error, characteristic) => {
          if (isActive && error) {
            isActive = false;
            onDisconnect();
          } else if (isActive && characteristic?.value) {
            onBytes(fromBase64(characteristic.value));
          }
        },
      );
      return () => {
        isActive = false;
        subscription.remove();
      };
    },
    async disconnect() {
      await manager.cancelDeviceConnection(deviceId).catch(ignoreRejection);
    },
  };
}

export function createTerminalLink(Manager: typeof BleManager): TerminalLink {
  let sharedManager: BleManager | undefined;

  // Creating the manager shows the iOS permission prompt, so it waits for first use.
  function getManager(): BleManager {
    sharedManager ??= new Manager({
      restoreStateIdentifier: 'com.furrowline.app.terminal',
      // iOS keeps the connection of a killed process, and a connected terminal does not advertise.
      restoreStateFunction: state =>
        state?.connectedPeripherals.forEach(device =>
          device.cancelConnection().catch(ignoreRejection),
        ),
    });
    return sharedManager;
  }

  return {
    scan(onAdvertisement, onError) {
      const manager = getManager();
      let isActive = true;
      const reportError = (error: BleError): unknown =>
        isActive && onError(toLinkErrorCode(error));

      function startScan(): void {
        // A second start without a stop leaks the first listener.
        manager.stopDeviceScan().catch(ignoreRejection);
        manager
          .startDeviceScan(
            [SERVICE_UUID],
            { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE },
            (error, device) => {
              if (error) {
                reportError(error);
              } else if (device?.localName?.match(TERMINAL_ID_PATTERN)) {
                onAdvertisement({
                  deviceId: device.id,
                  terminalId: device.localName,
                  rssiDbm: device.rssi ?? -Infinity,
                });
              }
            },
          )
          .catch(reportError);
      }

      const subscription = manager.onStateChange(state => {
        const code = ERRORS_BY_STATE[state];
        if (code) {
          onError(code);
        } else if (state === 'PoweredOn') {
          startScan();
        }
      }, true);
      return () => {
        isActive = false;
        subscription.remove();
        manager.stopDeviceScan().catch(ignoreRejection);
      };
    },
    async connect(deviceId) {
      const manager = getManager();
      try {
        await manager.connectToDevice(deviceId, CONNECTION_OPTIONS);
        const { mtu } =
          await manager.discoverAllServicesAndCharacteristicsForDevice(
            deviceId,
          );
        const connection = createConnection(manager, deviceId, mtu);
        await connection.write(BONDING_PROBE);
        return connection;
      } catch (error) {
        await manager.cancelDeviceConnection(deviceId).catch(ignoreRejection);
        throw new LinkError(toLinkErrorCode(error as BleError));
      }
    },
  };
}
