import {
  controlSettingsSchema,
  type ControlSettings,
  type Machine,
} from '@furrowline/contracts';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useRecordForm } from '../../../shared/forms/useRecordForm';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useUnsavedChangesGuard } from '../../../shared/hooks/useUnsavedChangesGuard';
import { useConfigurationSync } from '../../../shared/machines/useConfigurationSync';
import {
  useTerminalConnection,
  type ConnectionProblem,
} from '../../../shared/machines/useTerminalConnection';

interface ControlSettingsForm {
  form: UseFormReturn<ControlSettings>;
  saveSettings: Action;
  isRejected: boolean;
  problem: ConnectionProblem | null;
}

export function useControlSettingsForm(machine: Machine): ControlSettingsForm {
  const { t } = useTranslation();
  const { database } = useServices();
  const { showToast } = useFeedback();
  const { connect, problem } = useTerminalConnection(machine.terminalId);
  const syncConfiguration = useConfigurationSync();
  const form = useRecordForm(controlSettingsSchema, machine.settings);
  const [isRejected, setIsRejected] = useState(false);
  useUnsavedChangesGuard(form.formState.isDirty);

  // The values are stored as unsynced first, so that no outcome of the write loses them.
  async function submitValues(values: ControlSettings): Promise<void> {
    setIsRejected(false);
    const stored = await database.machines.update(machine.id, {
      settings: { ...values, syncedToTerminal: false },
    });
    form.reset(values);
    await connect();
    const outcome = await syncConfiguration(stored);
    setIsRejected(outcome === 'rejected');
    if (outcome === 'accepted') {
      showToast(t('common.saved'));
    }
  }

  return {
    form,
    isRejected,
    problem,
    saveSettings: useAction(() => form.handleSubmit(submitValues)()),
  };
}
