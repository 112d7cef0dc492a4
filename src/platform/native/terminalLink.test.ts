import { readFileSync } from 'node:fs';
import type { BleManager } from 'react-native-ble-plx';
import {
  COMMAND_UUID,
  createTerminalLink,
  REPORT_UUID,
  SERVICE_UUID,
} from './terminalLink';

function createLink() {
  const remove = jest.fn();
  const manager = {
    onStateChange: jest.fn(() => ({ remove })),
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    stopDeviceScan: jest.fn().mockResolvedValue(undefined),
    connectToDevice: jest.fn().mockResolvedValue({ mtu: 23 }),
    discoverAllServicesAndCharacteristicsForDevice: jest
      .fn()
      .mockResolvedValue({ mtu: 185 }),
    writeCharacteristicWithResponseForDevice: jest.fn().mockResolvedValue({}),
    monitorCharacteristicForDevice: jest.fn(() => ({ remove })),
    cancelDeviceConnection: jest.fn().mockRejectedValue({ errorCode: 205 }),
  } satisfies Partial<BleManager>;
  const Manager = jest.fn(() => manager);
  return { link: createTerminalLink(Manager), Manager, manager, remove };
}

function getListener(method) {
  return method.mock.lastCall.find(value => typeof value === 'function');
}

test.each([SERVICE_UUID, COMMAND_UUID, REPORT_UUID])(
  '%s is documented',
  uuid => {
    expect(readFileSync('docs/terminal-protocol.md', 'utf8')).toContain(uuid);
  },
);

test('creates the manager at first use, and scans once the radio is on', () => {
  const { link, Manager, manager, remove } = createLink();
  expect(Manager).not.toHaveBeenCalled();
  const onAdvertisement = jest.fn();
  const stopScan = link.scan(onAdvertisement, jest.fn());
  getListener(manager.onStateChange)('Unknown');
  expect(manager.startDeviceScan).not.toHaveBeenCalled();
  getListener(manager.onStateChange)('PoweredOn');
  for (const localName of [null, '', 'x'.repeat(40), 'FL-1001']) {
    getListener(manager.startDeviceScan)(null, {
      id: 'AA:BB',
      localName,
      rssi: -60,
    });
  }
  expect(onAdvertisement.mock.calls).toEqual([
    [{ deviceId: 'AA:BB', terminalId: 'FL-1001', rssiDbm: -60 }],
  ]);
  manager.stopDeviceScan.mockClear();
  stopScan();
  expect(manager.stopDeviceScan).toHaveBeenCalled();
  expect(remove).toHaveBeenCalled();
});

test('names the cause of a failed scan', () => {
  const { link, manager } = createLink();
  const onError = jest.fn();
  link.scan(jest.fn(), onError);
  ['PoweredOff', 'Unauthorized', 'PoweredOn'].forEach(
    getListener(manager.onStateChange),
  );
  getListener(manager.startDeviceScan)({ errorCode: 601 }, null);
  expect(onError.mock.calls.flat()).toEqual([
    'bluetoothOff',
    'bluetoothDenied',
    'locationOff',
  ]);
});

test('carries bytes as base64, and reports a disconnect once', async () => {
  const { link, manager } = createLink();
  const connection = await link.connect('AA:BB');
  const [onBytes, onDisconnect] = [jest.fn(), jest.fn()];
  connection.subscribe(onBytes, onDisconnect);
  await connection.write(Uint8Array.of(0xfb, 0xff));
  const notify = getListener(manager.monitorCharacteristicForDevice);
  notify(null, { value: '+/8=' });
  notify({ errorCode: 201 }, null);
  notify({ errorCode: 2 }, null);
  expect(connection.mtu).toBe(185);
  expect(
    manager.writeCharacteristicWithResponseForDevice,
  ).toHaveBeenLastCalledWith('AA:BB', SERVICE_UUID, COMMAND_UUID, '+/8=');
  expect([...onBytes.mock.lastCall[0]]).toEqual([0xfb, 0xff]);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
  await expect(connection.disconnect()).resolves.toBeUndefined();
});

test.each([
  [{ errorCode: 401, attErrorCode: 5 }, 'bondingRequired'],
  [
    { errorCode: 401, attErrorCode: null, androidErrorCode: 0x89 },
    'bondingRequired',
  ],
  [{ errorCode: 201, attErrorCode: 8 }, 'unreachable'],
  [{ errorCode: 102 }, 'bluetoothOff'],
])('error %j releases the device and rejects with %s', async (error, code) => {
  const { link, manager } = createLink();
  manager.writeCharacteristicWithResponseForDevice.mockRejectedValue(error);
  await expect(link.connect('AA:BB')).rejects.toMatchObject({ code });
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('AA:BB');
});

test('closes a connection that iOS restores, so that its terminal advertises', () => {
  const { link, Manager } = createLink();
  link.scan(jest.fn(), jest.fn());
  const [{ restoreStateFunction }] = Manager.mock.lastCall;
  const cancelConnection = jest.fn().mockResolvedValue({});
  restoreStateFunction(null);
  restoreStateFunction({ connectedPeripherals: [{ cancelConnection }] });
  expect(cancelConnection).toHaveBeenCalledTimes(1);
});
