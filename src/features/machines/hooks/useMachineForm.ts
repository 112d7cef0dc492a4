import { machineSchema, type Machine } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { invalidateCalibration } from '../../../domain/calibration/invalidation';
import { DuplicateMachineNameError } from '../../../services/database/errors';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useRecordForm } from '../../../shared/forms/useRecordForm';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useUnsavedChangesGuard } from '../../../shared/hooks/useUnsavedChangesGuard';
import { DEFAULT_MACHINE } from '../machineDefaults';

const machineFormSchema = machineSchema.pick({
  name: true,
  type: true,
  terminalId: true,
  implementWidthM: true,
  frontOverhangM: true,
  antennaOffsetXM: true,
  antennaOffsetYM: true,
  antennaOffsetZM: true,
});
export type MachineFormValues = z.infer<typeof machineFormSchema>;

/** Edits `machine`, or creates one when it is null. */
export function useMachineForm(machine: Machine | null): {
  form: UseFormReturn<MachineFormValues>;
  saveMachine: Action;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { requestConfirmation } = useFeedback();
  const form = useRecordForm(machineFormSchema, machine ?? DEFAULT_MACHINE);
  const { isDirty, dirtyFields } = form.formState;
  const disableGuard = useUnsavedChangesGuard(isDirty);

  /** Writes only the edited attributes, so that edits pulled from another device meanwhile survive. */
  async function updateMachine(
    stored: Machine,
    values: MachineFormValues,
  ): Promise<boolean> {
    const changes = invalidateCalibration(
      stored,
      Object.fromEntries(
        Object.entries(values).filter(
          ([name]) => dirtyFields[name as keyof MachineFormValues],
        ),
      ),
    );
    const isConfirmed =
      !(stored.calibrated && changes.calibrated === false) ||
      (await requestConfirmation({
        title: t('machines.recalibrate.title'),
        message: t('machines.recalibrate.message'),
        confirmLabel: t('machines.recalibrate.confirm'),
      }));
    if (isConfirmed) {
      await database.machines.update(stored.id, changes);
    }
    return isConfirmed;
  }

  async function submitValues(values: MachineFormValues): Promise<void> {
    try {
      if (!machine) {
        await database.machines.create({ ...DEFAULT_MACHINE, ...values });
      } else if (!(await updateMachine(machine, values))) {
        return;
      }
      disableGuard();
      navigation.goBack();
    } catch (error) {
      if (!(error instanceof DuplicateMachineNameError)) {
        throw error;
      }
      form.setError(
        'name',
        { message: t('machines.duplicateName') },
        { shouldFocus: true },
      );
    }
  }

  return {
    form,
    saveMachine: useAction(() => form.handleSubmit(submitValues)()),
  };
}
