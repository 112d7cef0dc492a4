import type { Machine } from '@furrowline/contracts';
import { useTranslation } from 'react-i18next';
import { computeConfigurationHash } from '../../services/terminal/configuration';
import { syncMachineConfiguration } from '../../services/terminal/syncConfiguration';
import { useFeedback } from '../context/feedback';
import { useServices } from '../context/services';

export type SyncOutcome = 'accepted' | 'rejected' | 'cancelled';

/** Returns a function that writes a stored machine to its terminal, asking before it replaces another machine. */
export function useConfigurationSync(): (
  machine: Machine,
) => Promise<SyncOutcome> {
  const { t } = useTranslation();
  const { terminal, database } = useServices();
  const { requestConfirmation } = useFeedback();

  async function confirmOverwrite(machine: Machine): Promise<boolean> {
    const heldHash = terminal.store.getState().status?.configurationHash;
    const heldMachine = (await database.machines.list()).find(
      other =>
        other.calibrated &&
        other.terminalId === machine.terminalId &&
        computeConfigurationHash(other) === heldHash,
    );
    return (
      !heldMachine ||
      heldHash === computeConfigurationHash(machine) ||
      requestConfirmation({
        title: t('job.blocker.sharedTerminal.title'),
        message: t('job.blocker.sharedTerminal.remedy'),
        confirmLabel: t('machines.settings.send'),
      })
    );
  }

  return async machine => {
    if (!(await confirmOverwrite(machine))) {
      return 'cancelled';
    }
    return (await syncMachineConfiguration(terminal, database, machine))
      ? 'accepted'
      : 'rejected';
  };
}
