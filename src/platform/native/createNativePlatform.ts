import * as fileSystem from '@dr.pogodin/react-native-fs';
import notifee from '@notifee/react-native';
import { openAsync } from '@op-engineering/op-sqlite';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as picker from '@react-native-documents/picker';
import Mapbox from '@rnmapbox/maps';
import * as Sentry from '@sentry/react-native';
import * as wakeLock from '@thehale/react-native-keep-awake';
import {
  Linking,
  NativeEventEmitter,
  NativeModules,
  Platform as OperatingSystem,
  Vibration,
} from 'react-native';
import { authorize } from 'react-native-app-auth';
import { BleManager } from 'react-native-ble-plx';
import Config from 'react-native-config';
import DeviceInfo from 'react-native-device-info';
import * as Keychain from 'react-native-keychain';
import { getLocales } from 'react-native-localize';
import Pdf from 'react-native-pdf';
import * as permissions from 'react-native-permissions';
import share from 'react-native-share';
import SoundPlayer from 'react-native-sound';
import { createApiClient } from '../../services/api/createApiClient';
import { SvgMapView } from '../../shared/map/svg/SvgMapView';
import { appLifecycle } from '../appLifecycle';
import { createKeepAwake } from '../createKeepAwake';
import { createUrlOpener } from '../createUrlOpener';
import type { Platform } from '../Platform';
import { systemClock } from '../systemClock';
import { createBattery } from './battery';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createDatabaseOpener } from './database';
import { createFiles } from './files';
import { createGeolocation } from './geolocation';
import { createMapboxView } from './mapView';
import { createNotifications } from './notifications';
import { createOfflineMaps } from './offlineMaps';
import { createPdfStorage } from './pdfStorage';
import { createPdfView } from './pdfView';
import { createPermissions } from './permissions';
import { createSecureStorage } from './secureStorage';
import { createSingleSignOn } from './singleSignOn';
import { createSound } from './sound';
import { createTerminalLink } from './terminalLink';

/** Binds each port to its library. The settings come from `.env.app` at build time. */
export function createNativePlatform(): Platform {
  const crashReporter = createCrashReporter(Sentry, Config.SENTRY_DSN);
  const { API_URL: baseUrl, MAPBOX_ACCESS_TOKEN: mapboxToken } = Config;
  if (!baseUrl) {
    throw new Error('API_URL must be set in .env.app when the app is built');
  }
  const androidApiLevel =
    OperatingSystem.OS === 'android' ? OperatingSystem.Version : null;
  const isAndroid = androidApiLevel !== null;
  const preferences = createAsyncStorage('furrowline');
  return {
    appVersion: DeviceInfo.getVersion(),
    languageTags: getLocales().map(locale => locale.languageTag),
    // The Mapbox SDK draws nothing without a token.
    MapView: mapboxToken ? createMapboxView(Mapbox, mapboxToken) : SvgMapView,
    PdfView: createPdfView(Pdf),
    apiClient: createApiClient({ baseUrl }),
    appLifecycle,
    battery: createBattery(
      DeviceInfo,
      new NativeEventEmitter(NativeModules.RNDeviceInfo),
      isAndroid,
    ),
    clock: systemClock,
    connectivity: createConnectivity(NetInfo),
    crashReporter,
    files: createFiles({ picker, fileSystem, share }),
    geolocation: createGeolocation(Geolocation),
    keepAwake: createKeepAwake(wakeLock, appLifecycle),
    notifications: createNotifications(notifee, isAndroid),
    offlineMaps: createOfflineMaps(Mapbox.offlineManager, !!mapboxToken),
    openDatabase: createDatabaseOpener({ openAsync }),
    pdfStorage: createPdfStorage(fileSystem),
    permissions: createPermissions(permissions, androidApiLevel),
    preferences,
    secureStorage: createSecureStorage(Keychain, preferences),
    singleSignOn: createSingleSignOn({ authorize }),
    sound: createSound(SoundPlayer, Vibration),
    terminalLink: createTerminalLink(BleManager),
    urlOpener: createUrlOpener(Linking),
  };
}
