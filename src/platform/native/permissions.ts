import type * as PermissionLibrary from 'react-native-permissions';
import type { Permission } from 'react-native-permissions';
import type { PermissionName, Permissions } from '../ports/device';

type Library = Pick<
  typeof PermissionLibrary,
  | 'checkMultiple'
  | 'checkNotifications'
  | 'openSettings'
  | 'requestMultiple'
  | 'requestNotifications'
>;

const ANDROID_12_API_LEVEL = 31;
const ANDROID_LOCATION: Permission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];
const ANDROID_BLUETOOTH: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

/** `androidApiLevel` is null on iOS. */
export function createPermissions(
  library: Library,
  androidApiLevel: number | null,
): Permissions {
  const isLocationRequiredForBluetooth =
    androidApiLevel !== null && androidApiLevel < ANDROID_12_API_LEVEL;
  const systemPermissions: Record<'bluetooth' | 'location', Permission[]> =
    androidApiLevel === null
      ? {
          bluetooth: ['ios.permission.BLUETOOTH'],
          location: ['ios.permission.LOCATION_WHEN_IN_USE'],
        }
      : {
          bluetooth: isLocationRequiredForBluetooth
            ? ANDROID_LOCATION
            : ANDROID_BLUETOOTH,
          location: ANDROID_LOCATION,
        };

  async function checkPermission(name: PermissionName): Promise<boolean> {
    if (name === 'notifications') {
      return (await library.checkNotifications()).status === 'granted';
    }
    const statuses = Object.values(
      await library.checkMultiple(systemPermissions[name]),
    );
    // An approximate location is enough to sort dealers.
    return name === 'location'
      ? statuses.includes('granted')
      : statuses.every(status => status === 'granted');
  }

  return {
    isLocationRequiredForBluetooth,
    checkPermission,
    async requestPermission(name) {
      await (name === 'notifications'
        ? library.requestNotifications(['alert', 'sound'])
        : library.requestMultiple(systemPermissions[name]));
      // On iOS a request yields `unavailable` while the radio is off, even when granted.
      return checkPermission(name);
    },
    openSettings: () => library.openSettings('application'),
  };
}
