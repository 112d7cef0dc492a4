import type { Platform } from '../../src/platform/Platform';
import type {
  CrashReporter,
  NotificationContent,
  SoundName,
} from '../../src/platform/ports/device';

type DevicePorts = Pick<
  Platform,
  | 'battery'
  | 'crashReporter'
  | 'keepAwake'
  | 'notifications'
  | 'permissions'
  | 'sound'
>;

/** Device ports that record what they are asked to do. */
export class RecordingDevice {
  isBluetoothPermitted = true;
  isStorageFull = false;
  isForegroundServiceRunning = false;
  keepAwakeCount = 0;
  readonly sounds: SoundName[] = [];
  readonly notifications: NotificationContent[] = [];
  readonly errors: unknown[] = [];
  readonly breadcrumbs: Parameters<CrashReporter['addJobBreadcrumb']>[0][] = [];
  private batteryListener: ((level: number | null) => void) | null = null;

  readonly ports: DevicePorts = {
    battery: {
      subscribe: listener => {
        this.batteryListener = listener;
        listener(1);
        return () => (this.batteryListener = null);
      },
    },
    crashReporter: {
      captureError: error => this.errors.push(error),
      addJobBreadcrumb: transition => this.breadcrumbs.push(transition),
    },
    keepAwake: {
      acquire: () => {
        this.keepAwakeCount += 1;
        return () => (this.keepAwakeCount -= 1);
      },
    },
    notifications: {
      showNotification: async content => {
        this.notifications.push(content);
      },
      startForegroundService: async () => {
        this.isForegroundServiceRunning = true;
      },
      stopForegroundService: async () => {
        this.isForegroundServiceRunning = false;
      },
    },
    permissions: {
      isLocationRequiredForBluetooth: false,
      checkPermission: async () => this.isBluetoothPermitted,
      requestPermission: async () => this.isBluetoothPermitted,
      openSettings: async () => {},
    },
    sound: { playSound: name => this.sounds.push(name) },
  };

  /** Reports the level as the system does: a float32 fraction. */
  setBatteryPercent(percent: number | null): void {
    this.batteryListener?.(
      percent === null ? null : Math.fround(percent / 100),
    );
  }
}
