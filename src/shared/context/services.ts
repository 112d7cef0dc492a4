import type { AccountDatabase } from '../../services/database/AccountDatabase';
import { createRequiredContext } from './createRequiredContext';

/** The services of the signed-in account. */
export interface AccountServices {
  /** Identifies this installation as the writer of its jobs. */
  deviceId: string;
  database: AccountDatabase;
}

export const [ServicesProvider, useServices] =
  createRequiredContext<AccountServices>('ServicesProvider');
