import { createStore, type StoreApi } from 'zustand/vanilla';
import { appLifecycle } from '../../src/platform/appLifecycle';
import { createKeepAwake } from '../../src/platform/createKeepAwake';
import {
  createUrlOpener,
  RELEASE_URL_SCHEMES,
} from '../../src/platform/createUrlOpener';
import type { Platform } from '../../src/platform/Platform';
import type { Unsubscribe } from '../../src/platform/ports/common';
import type {
  DevicePosition,
  PermissionName,
} from '../../src/platform/ports/device';

/** An effect that the app asked of the device. */
export interface DeviceEvent {
  kind: 'notification' | 'sound' | 'url' | 'settings' | 'error' | 'breadcrumb';
  detail: string;
}

export interface DeviceState {
  batteryPercent: number | null;
  isConnected: boolean;
  permissions: Record<PermissionName, boolean>;
  position: DevicePosition;
  isStorageFull: boolean;
  isKeptAwake: boolean;
  isForegroundServiceRunning: boolean;
  events: DeviceEvent[];
}

export type DeviceStore = StoreApi<DeviceState>;

type DevicePorts = Pick<
  Platform,
  | 'battery'
  | 'connectivity'
  | 'crashReporter'
  | 'geolocation'
  | 'keepAwake'
  | 'notifications'
  | 'permissions'
  | 'sound'
  | 'urlOpener'
>;

const SOUND_URLS = {
  alarm: new URL('../../assets/sounds/raw/alarm.wav', import.meta.url).href,
  cue: new URL('../../assets/sounds/raw/cue.wav', import.meta.url).href,
};

export function createDeviceStore(): DeviceStore {
  const store = createStore<DeviceState>(() => ({
    batteryPercent: 85,
    isConnected: true,
    permissions: { bluetooth: true, location: true, notifications: true },
    position: { lat: 43.21, lon: 141.72, accuracyM: 3 },
    isStorageFull: false,
    isKeptAwake: false,
    isForegroundServiceRunning: false,
    events: [],
  }));
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () =>
      store.setState({ isConnected: eventName === 'online' }),
    );
  }
  return store;
}

/** Returns the ports of a phone whose state is `store`. */
export function createDevicePorts(store: DeviceStore): DevicePorts {
  function recordEvent(kind: DeviceEvent['kind'], detail: string): void {
    store.setState(({ events }) => ({ events: [...events, { kind, detail }] }));
  }

  function observeValue<Key extends keyof DeviceState>(
    key: Key,
    listener: (value: DeviceState[Key]) => void,
  ): Unsubscribe {
    listener(store.getState()[key]);
    return store.subscribe((state, previousState) => {
      if (state[key] !== previousState[key]) {
        listener(state[key]);
      }
    });
  }

  async function checkPermission(name: PermissionName): Promise<boolean> {
    return store.getState().permissions[name];
  }

  async function openURL(url: string): Promise<void> {
    recordEvent('url', url);
    if (url.startsWith('http')) {
      window.open(url, '_blank', 'noopener');
    }
  }

  return {
    battery: {
      subscribe: listener =>
        observeValue('batteryPercent', percent =>
          listener(percent === null ? null : Math.fround(percent / 100)),
        ),
    },
    connectivity: {
      subscribe: listener => observeValue('isConnected', listener),
    },
    crashReporter: {
      captureError(error) {
        console.error(error);
        recordEvent('error', String(error));
      },
      addJobBreadcrumb: ({ from, to, cause }) =>
        recordEvent('breadcrumb', `${from} → ${to} ${cause ?? ''}`.trim()),
    },
    geolocation: {
      getCurrentPosition: async () => store.getState().position,
      watchPosition: onPosition => observeValue('position', onPosition),
    },
    keepAwake: createKeepAwake(
      {
        activate: () => store.setState({ isKeptAwake: true }),
        deactivate: () => store.setState({ isKeptAwake: false }),
      },
      appLifecycle,
    ),
    notifications: {
      showNotification: async ({ title, body }) =>
        recordEvent('notification', `${title}: ${body}`),
      startForegroundService: async () =>
        store.setState({ isForegroundServiceRunning: true }),
      stopForegroundService: async () =>
        store.setState({ isForegroundServiceRunning: false }),
    },
    permissions: {
      isLocationRequiredForBluetooth: false,
      checkPermission,
      requestPermission: checkPermission,
      openSettings: async () => recordEvent('settings', 'opened'),
    },
    sound: {
      playSound(name) {
        recordEvent('sound', name);
        // A browser refuses audio before the first interaction with the page.
        new Audio(SOUND_URLS[name]).play().catch(() => {});
      },
    },
    urlOpener: createUrlOpener({ openURL }, [...RELEASE_URL_SCHEMES, 'http']),
  };
}
