import { version } from '../../package.json';
import { createServices, type AppServices } from '../../src/app/createServices';
import { appLifecycle } from '../../src/platform/appLifecycle';
import { createApiClient } from '../../src/services/api/createApiClient';
import type { AccountServices } from '../../src/shared/context/services';
import { createSimulator, type Simulator } from '../simulator/createSimulator';
import {
  createSimulationClock,
  type SimulationClock,
} from '../simulator/simulationClock';
import { createBrowserFiles } from './browserFiles';
import { BrowserPdfView, createBrowserPdfStorage } from './browserPdf';
import { browserSingleSignOn } from './browserSingleSignOn';
import { createBrowserStorage } from './browserStorage';
import { createWebDatabase } from './database';
import { createMapLibreView } from './map/createMapLibreView';
import {
  createDevicePorts,
  createDeviceStore,
  type DeviceStore,
} from './simulatedDevice';
import { createSimulatedOfflineMaps } from './simulatedOfflineMaps';

/** The app with the controls of its stand-ins, for the dev panel and end-to-end tests. */
export interface DevEnvironment {
  app: AppServices;
  clock: SimulationClock;
  device: DeviceStore;
  simulator: Simulator;
  /** The signed-in account's services. */
  readonly services: AccountServices | undefined;
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const device = createDeviceStore();
  const database = createWebDatabase(() => device.getState().isStorageFull);
  const clock = createSimulationClock(database.isBusy);
  const simulator = createSimulator({ clock, storage: localStorage });
  const app = await createServices({
    ...createDevicePorts(device),
    appVersion: version,
    languageTags: navigator.languages,
    MapView: createMapLibreView(import.meta.env.MAPBOX_ACCESS_TOKEN),
    PdfView: BrowserPdfView,
    apiClient: createApiClient({ baseUrl: '/api' }),
    appLifecycle,
    clock,
    files: createBrowserFiles(),
    offlineMaps: createSimulatedOfflineMaps(
      createBrowserStorage('offlineMaps'),
      () => device.getState().isConnected,
    ),
    openDatabase: database.openDatabase,
    pdfStorage: createBrowserPdfStorage(),
    preferences: createBrowserStorage('preferences'),
    secureStorage: createBrowserStorage('keychain'),
    singleSignOn: browserSingleSignOn,
    terminalLink: simulator.link,
  });
  return {
    app,
    clock,
    device,
    simulator,
    get services() {
      return app.session.store.getState().account?.services;
    },
  };
}
