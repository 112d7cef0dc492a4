import type { NativeEventEmitter } from 'react-native';
import type DeviceInfo from 'react-native-device-info';
import type { Battery } from '../ports/device';

const UNKNOWN_LEVEL = -1;

export function createBattery(
  deviceInfo: Pick<typeof DeviceInfo, 'getBatteryLevel'>,
  deviceEvents: Pick<NativeEventEmitter, 'addListener'>,
  isAndroid: boolean,
): Battery {
  async function readLevel(): Promise<number> {
    const level = await deviceInfo.getBatteryLevel().catch(() => UNKNOWN_LEVEL);
    // Android reports a failed read as 0. In an event, and on iOS, 0 is an empty battery.
    return isAndroid && level === 0 ? UNKNOWN_LEVEL : level;
  }

  return {
    subscribe(listener) {
      let isInitialReadCurrent = true;
      const reportLevel = (level: number): void =>
        listener(level >= 0 ? level : null);
      const subscription = deviceEvents.addListener(
        'RNDeviceInfo_batteryLevelDidChange',
        (level: number) => {
          isInitialReadCurrent = false;
          reportLevel(level);
        },
      );
      void readLevel().then(
        level => isInitialReadCurrent && reportLevel(level),
      );
      return () => {
        isInitialReadCurrent = false;
        subscription.remove();
      };
    },
  };
}
