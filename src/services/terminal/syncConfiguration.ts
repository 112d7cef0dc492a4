import type { Machine } from '@furrowline/contracts';
import type { AccountDatabase } from '../database/AccountDatabase';
import { computeConfigurationHash } from './configuration';
import { ignoreTerminalError } from './TerminalError';
import type { TerminalService } from './TerminalService';

/**
 * Writes the configuration of the stored `machine` to its terminal, records the
 * outcome in `settings.syncedToTerminal`, and resolves to whether it was acknowledged.
 */
export async function syncMachineConfiguration(
  terminal: Pick<TerminalService, 'writeConfiguration'>,
  { machines }: Pick<AccountDatabase, 'machines'>,
  machine: Machine,
): Promise<boolean> {
  let syncedToTerminal = false;
  try {
    await terminal.writeConfiguration(machine);
    syncedToTerminal = true;
  } catch (error) {
    ignoreTerminalError(error);
  }
  // The record may have been edited or deleted during the write.
  const current = await machines.get(machine.id);
  if (
    current?.deletedAt === null &&
    current.terminalId === machine.terminalId &&
    computeConfigurationHash(current) === computeConfigurationHash(machine)
  ) {
    await machines.update(machine.id, {
      settings: { ...current.settings, syncedToTerminal },
    });
  }
  return syncedToTerminal;
}
