import type { ApiClient } from './ports/apiClient';
import type { Clock, KeyValueStorage } from './ports/common';
import type { OpenDatabase } from './ports/database';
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
import type { Files } from './ports/files';
import type { MapView } from './ports/map';
import type { OfflineMaps } from './ports/offlineMaps';
import type { PdfStorage, PdfView } from './ports/pdf';
import type { SingleSignOn } from './ports/singleSignOn';
import type { TerminalLink } from './ports/terminalLink';

/** Everything outside the app's own code. An entry point builds it and hands it to `AppRoot`. */
export interface Platform {
  appVersion: string;
  /** The device's BCP 47 language tags, most preferred first. */
  languageTags: readonly string[];
  MapView: MapView;
  PdfView: PdfView;
  apiClient: ApiClient;
  appLifecycle: AppLifecycle;
  battery: Battery;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  files: Files;
  geolocation: Geolocation;
  keepAwake: KeepAwake;
  notifications: Notifications;
  offlineMaps: OfflineMaps;
  openDatabase: OpenDatabase;
  pdfStorage: PdfStorage;
  permissions: Permissions;
  /** Unencrypted storage: never holds a token. */
  preferences: KeyValueStorage;
  secureStorage: KeyValueStorage;
  singleSignOn: SingleSignOn;
  sound: Sound;
  terminalLink: TerminalLink;
  urlOpener: UrlOpener;
}
