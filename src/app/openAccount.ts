import type { QueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { Platform } from '../platform/Platform';
import type { AuthService } from '../services/auth/createAuthService';
import { createBatteryMonitor } from '../services/battery/createBatteryMonitor';
import { openAccountDatabase } from '../services/database/openAccountDatabase';
import { createJobController } from '../services/job/createJobController';
import { createRoutePlanner } from '../services/paths/routePlanner';
import { createSupportService } from '../services/support/createSupportService';
import { createSyncService } from '../services/sync/createSyncService';
import { createTerminalService } from '../services/terminal/createTerminalService';
import type { AccountServices } from '../shared/context/services';
import { createDriveStore } from '../store/driveStore';
import { createQueryClient } from './createQueryClient';
import { loadDeviceId } from './loadDeviceId';
import { requestNotificationsOnConnect } from './requestNotificationsOnConnect';
import { signOutWhenExpired } from './signOutWhenExpired';

export interface OpenedAccount {
  services: AccountServices;
  queryClient: QueryClient;
  /** Pauses the job, cancels requests and closes the database. */
  close(): Promise<void>;
}

interface AccountDependencies {
  platform: Platform;
  auth: AuthService;
  t: TFunction;
}

export async function openAccount(
  accountId: string,
  { platform, auth, t }: AccountDependencies,
): Promise<OpenedAccount> {
  const { clock, crashReporter } = platform;
  const database = await openAccountDatabase({ ...platform, accountId });
  const disposers: (() => unknown)[] = [database.close];

  function register<T extends { dispose(): unknown }>(service: T): T {
    disposers.unshift(() => service.dispose());
    return service;
  }

  async function close(): Promise<void> {
    for (const dispose of disposers) {
      try {
        await dispose();
      } catch (error) {
        crashReporter.captureError(error);
      }
    }
  }

  async function startServices(): Promise<AccountServices> {
    const deviceId = await loadDeviceId(database.localValues);
    const apiClient = auth.getAccountClient(accountId);
    const sync = register(
      createSyncService({ ...platform, apiClient, database }),
    );
    const support = register(
      createSupportService({ ...platform, apiClient, database }),
    );
    const terminal = register(
      createTerminalService({ link: platform.terminalLink, clock }),
    );
    const batteryMonitor = register(createBatteryMonitor({ ...platform, t }));
    const services = {
      deviceId,
      database,
      support,
      sync,
      terminal,
      batteryMonitor,
      routePlanner: createRoutePlanner(),
    };
    const jobController = register(
      createJobController({
        ...platform,
        ...services,
        downloadJobs: sync.downloadJobs,
        t,
      }),
    );
    const driveStore = register(
      createDriveStore({ ...services, jobController }),
    );
    disposers.unshift(
      signOutWhenExpired(auth, jobController),
      requestNotificationsOnConnect(terminal, platform),
    );
    jobController.restoreJob().catch(crashReporter.captureError);
    return { ...services, jobController, driveStore };
  }

  try {
    const queryClient = createQueryClient(database, crashReporter);
    return { services: await startServices(), queryClient, close };
  } catch (error) {
    await close();
    throw error;
  }
}
