import type { NativeEventEmitter } from 'react-native';
import type DeviceInfo from 'react-native-device-info';
import type { Battery } from '../ports/device';

export function createBattery(
  deviceInfo: Pick<typeof DeviceInfo, 'getBatteryLevel'>,
  deviceEvents: Pick<NativeEventEmitter, 'addListener'>,
): Battery {
  return {
    subscribe(listener) {
      let isInitialReadCurrent = true;
      // iOS reports an unknown level as -1, and Android a failed read as 0.
      const reportLevel = (level: number): void =>
        listener(level > 0 ? level : null);
      const subscription = deviceEvents.addListener(
        'RNDeviceInfo_batteryLevelDidChange',
        (level: number) => {
          isInitialReadCurrent = false;
          reportLevel(level);
        },
      );
      void deviceInfo
        .getBatteryLevel()
        .catch(() => -1)
        .then(level => isInitialReadCurrent && reportLevel(level));
      return () => {
        isInitialReadCurrent = false;
        subscription.remove();
      };
    },
  };
}
