import {
  workPresetSchema,
  type Machine,
  type WorkPreset,
  type WorkType,
} from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useRecordForm } from '../../../shared/forms/useRecordForm';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useUnsavedChangesGuard } from '../../../shared/hooks/useUnsavedChangesGuard';
import { DEFAULT_PRESET } from '../machineDefaults';

interface WorkPresetForm {
  form: UseFormReturn<WorkPreset>;
  /** Also renames a preset that is still named after its work type. */
  selectWorkType: (workType: WorkType) => void;
  savePreset: Action;
  deletePreset: Action;
}

export function useWorkPresetForm(
  machine: Machine,
  presetId: string | undefined,
): WorkPresetForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { requestConfirmation } = useFeedback();
  const storedPreset = machine.presets.find(({ id }) => id === presetId);
  const [initialPreset] = useState<WorkPreset>(
    () =>
      storedPreset ?? {
        ...DEFAULT_PRESET,
        id: createUuid(),
        name: t(`machines.workType.${DEFAULT_PRESET.workType}`),
        implementWidthM: machine.implementWidthM,
      },
  );
  const form = useRecordForm(workPresetSchema, storedPreset ?? initialPreset);
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  async function storePresets(presets: WorkPreset[]): Promise<void> {
    await database.machines.update(machine.id, { presets });
    disableGuard();
    navigation.goBack();
  }

  function submitPreset(edited: WorkPreset): Promise<void> {
    return storePresets(
      storedPreset
        ? machine.presets.map(preset =>
            preset === storedPreset ? edited : preset,
          )
        : [...machine.presets, edited],
    );
  }

  return {
    form,
    selectWorkType(workType) {
      const values = form.getValues();
      if (values.name === t(`machines.workType.${values.workType}`)) {
        form.setValue('name', t(`machines.workType.${workType}`), {
          shouldDirty: true,
        });
      }
      form.setValue('workType', workType, { shouldDirty: true });
    },
    savePreset: useAction(() => form.handleSubmit(submitPreset)()),
    deletePreset: useAction(async () => {
      const isConfirmed = await requestConfirmation({
        title: t('machines.delete.title', { name: initialPreset.name }),
        message: t('machines.preset.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        // A sync can change the other presets while the dialog is open.
        const { presets } =
          (await database.machines.get(machine.id)) ?? machine;
        await storePresets(presets.filter(({ id }) => id !== presetId));
      }
    }),
  };
}
