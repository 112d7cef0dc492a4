import { calibrationSchema, type Machine } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CalibrationValues } from '../../../domain/calibration/calibrationSession';
import { syncMachineConfiguration } from '../../../services/terminal/syncConfiguration';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useUnsavedChangesGuard } from '../../../shared/hooks/useUnsavedChangesGuard';

/** Stores the calibration even when the terminal does not take it: Start writes it again. */
export function useSaveCalibration(
  machine: Machine,
  values: Partial<CalibrationValues>,
): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, terminal } = useServices();
  const { clock } = usePlatform();
  const { showToast } = useFeedback();
  const disableGuard = useUnsavedChangesGuard(Object.keys(values).length > 0);

  return useAction(async () => {
    const performedAt = new Date(clock.getWallTimeMs()).toISOString();
    const stored = await database.machines.update(machine.id, {
      calibrated: true,
      calibration: calibrationSchema.parse({ ...values, performedAt }),
      settings: { ...machine.settings, syncedToTerminal: false },
    });
    disableGuard();
    if (await syncMachineConfiguration(terminal, database, stored)) {
      showToast(t('calibration.saved'));
    } else {
      showToast(t('calibration.savedUnsynced'), 'danger');
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
}
