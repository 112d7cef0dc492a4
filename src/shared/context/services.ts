import type { BatteryMonitor } from '../../services/battery/BatteryMonitor';
import type { AccountDatabase } from '../../services/database/AccountDatabase';
import type { JobController } from '../../services/job/JobController';
import type { RoutePlanner } from '../../services/paths/routePlanner';
import type { SupportService } from '../../services/support/createSupportService';
import type { SyncService } from '../../services/sync/SyncService';
import type { TerminalService } from '../../services/terminal/TerminalService';
import type { DriveStore } from '../../store/driveStore';
import { createRequiredContext } from './createRequiredContext';

/** The services of the signed-in account. */
export interface AccountServices {
  /** Identifies this installation as the writer of its jobs. */
  deviceId: string;
  database: AccountDatabase;
  support: SupportService;
  sync: SyncService;
  terminal: TerminalService;
  batteryMonitor: BatteryMonitor;
  routePlanner: RoutePlanner;
  jobController: JobController;
  driveStore: DriveStore;
}

export const [ServicesProvider, useServices] =
  createRequiredContext<AccountServices>('ServicesProvider');
