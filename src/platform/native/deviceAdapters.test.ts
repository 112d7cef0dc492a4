import { createKeepAwake } from '../createKeepAwake';
import { createBattery } from './battery';
import { createConnectivity } from './connectivity';
import { createGeolocation } from './geolocation';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createSecureStorage } from './secureStorage';
import { createSound } from './sound';

test.each([
  [false, -1, null],
  [false, 0, 0],
  [true, 0, null],
])(
  'battery with isAndroid=%s reports a read of %d as %s, and an event of 0 as empty',
  async (isAndroid, initialLevel, expectedLevel) => {
    const addListener = jest.fn(() => ({ remove() {} }));
    const levels = [];
    createBattery(
      { getBatteryLevel: async () => initialLevel },
      { addListener },
      isAndroid,
    ).subscribe(level => levels.push(level));
    await new Promise(setImmediate);
    [0.2, 0, -1].forEach(level => addListener.mock.calls[0][1](level));
    expect(levels).toEqual([expectedLevel, 0.2, 0, null]);
  },
);

test('connectivity treats an unknown state as connected and polls no server', () => {
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
  const states = [];
  createConnectivity(netInfo).subscribe(state => states.push(state));
  for (const isConnected of [null, false, true]) {
    netInfo.addEventListener.mock.calls[0][0]({ isConnected });
  }
  expect(states).toEqual([true, false, true]);
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('geolocation yields a position under an approximate grant', async () => {
  const geolocation = createGeolocation({
    setRNConfiguration() {},
    getCurrentPosition: (onPosition, onError, { enableHighAccuracy }) =>
      enableHighAccuracy
        ? onError({ code: 1, message: 'denied' })
        : onPosition({ coords: { latitude: 1, longitude: 2, accuracy: 900 } }),
  });
  expect(await geolocation.getCurrentPosition()).toEqual({
    lat: 1,
    lon: 2,
    accuracyM: 900,
  });
});

test.each([
  [true, ['start 16', 'stop']],
  [false, []],
])(
  'foreground service with isAndroid=%s runs %j',
  async (isAndroid, expected) => {
    const calls = [];
    const notifications = createNotifications(
      {
        registerForegroundService() {},
        createChannel: () => new Promise(setImmediate),
        displayNotification: async ({ android }) =>
          calls.push(`start ${android.foregroundServiceTypes}`),
        stopForegroundService: async () => calls.push('stop'),
      },
      isAndroid,
    );
    await Promise.all([
      notifications.startForegroundService({ title: 'a', body: 'b' }),
      notifications.stopForegroundService(),
    ]);
    expect(calls).toEqual(expected);
  },
);

test.each([
  [null, 'bluetooth', ['BLUETOOTH'], true],
  [30, 'bluetooth', ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], false],
  [30, 'bluetooth', ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'], true],
  [31, 'bluetooth', ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], true],
  [31, 'bluetooth', ['BLUETOOTH_SCAN'], false],
  [31, 'location', ['ACCESS_COARSE_LOCATION'], true],
])(
  'at API level %s, %s with %j granted is %s',
  async (apiLevel, name, grants, expected) => {
    const library = {
      requestMultiple: async () => ({ any: 'unavailable' }),
      checkMultiple: async permissions =>
        Object.fromEntries(
          permissions.map(permission => [
            permission,
            grants.includes(permission.split('.')[2]) ? 'granted' : 'denied',
          ]),
        ),
    };
    expect(
      await createPermissions(library, apiLevel).requestPermission(name),
    ).toBe(expected);
  },
);

test('secure storage erases the item of a previous installation', async () => {
  const items = new Map();
  const markers = new Map();
  const storage = createSecureStorage(
    {
      ACCESSIBLE: {},
      getGenericPassword: async ({ service }) => items.get(service) ?? false,
      resetGenericPassword: async ({ service }) => items.delete(service),
      setGenericPassword: async (_username, password, { service }) =>
        items.set(service, { password }),
    },
    {
      getItem: async key => markers.get(key) ?? null,
      setItem: async (key, value) => markers.set(key, value),
    },
  );
  await storage.setItem('tokens', 'secret');
  expect(await storage.getItem('tokens')).toBe('secret');
  expect([...markers.values()]).not.toContain('secret');
  markers.clear();
  expect(await storage.getItem('tokens')).toBeNull();
  expect(items.size).toBe(0);
});

test('a sound vibrates, plays on the alarm stream and releases its player', async () => {
  const calls = [];
  function Player(fileName, _directory, onLoad) {
    Promise.resolve().then(onLoad);
    this.release = () => calls.push('release');
    this.play = onEnd => {
      calls.push(`play ${fileName}`);
      onEnd();
    };
  }
  Player.setCategory = category => calls.push(category);
  const vibration = { vibrate: () => calls.push('vibrate') };
  createSound(Player, vibration).playSound('alarm');
  await new Promise(setImmediate);
  expect(calls).toEqual(['Alarm', 'vibrate', 'play alarm.wav', 'release']);
});

test('a second position watcher restarts the receiver, and the last one stops it', () => {
  const library = {
    setRNConfiguration() {},
    watchPosition: jest.fn(() => 1000),
    clearWatch: jest.fn(),
  };
  const geolocation = createGeolocation(library);
  const listeners = [jest.fn(), jest.fn()];
  const subscriptions = listeners.map(listener =>
    geolocation.watchPosition(listener, jest.fn()),
  );
  expect(library.clearWatch).toHaveBeenCalledTimes(1);
  library.watchPosition.mock.lastCall[0]({
    coords: { latitude: 1, longitude: 2, accuracy: 3 },
  });
  for (const listener of listeners) {
    expect(listener.mock.calls).toEqual([[{ lat: 1, lon: 2, accuracyM: 3 }]]);
  }
  subscriptions.forEach(unsubscribe => unsubscribe());
  expect(library.clearWatch).toHaveBeenCalledTimes(
    library.watchPosition.mock.calls.length,
  );
});

test('a held wake lock is activated again in the foreground', () => {
  const wakeLock = { activate: jest.fn(), deactivate: jest.fn() };
  const subscribe = jest.fn();
  const release = createKeepAwake(wakeLock, { subscribe }).acquire();
  const [setIsForeground] = subscribe.mock.lastCall;
  setIsForeground(true);
  release();
  setIsForeground(true);
  expect(wakeLock.activate).toHaveBeenCalledTimes(2);
  expect(wakeLock.deactivate).toHaveBeenCalledTimes(1);
});
