import type { Clock, KeyValueStorage } from './ports/common';
import type {
  AppLifecycle,
  Battery,
  Connectivity,
  CrashReporter,
  Geolocation,
  KeepAwake,
  Notifications,
  Permissions,
  Sound,
  UrlOpener,
} from './ports/device';

/** Everything outside the app's own code. An entry point builds it and hands it to `AppRoot`. */
export interface Platform {
  appVersion: string;
  /** The device's BCP 47 language tags, most preferred first. */
  languageTags: readonly string[];
  appLifecycle: AppLifecycle;
  battery: Battery;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  geolocation: Geolocation;
  keepAwake: KeepAwake;
  notifications: Notifications;
  permissions: Permissions;
  /** Unencrypted storage: never holds a token. */
  preferences: KeyValueStorage;
  secureStorage: KeyValueStorage;
  sound: Sound;
  urlOpener: UrlOpener;
}
