import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { JobBlocker } from '../../../domain/job/blockers';
import type { ButtonProps } from '../../../shared/components/Button';
import { usePlatform } from '../../../shared/context/platform';
import { useAction } from '../../../shared/hooks/useAction';
import { useJobLoader } from './useJobLoader';

type Remedies = Partial<
  Record<JobBlocker, Pick<ButtonProps, 'label' | 'onPress'>>
>;

/** Returns the action that clears each blocker that the app itself can help with. */
export function useBlockerRemedies(machineId: string | undefined): Remedies {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = usePlatform();
  const { replanRoute } = useJobLoader();
  const openSettings = useAction(() => permissions.openSettings());
  return {
    notCalibrated: {
      label: t('drive.remedy.calibrate'),
      onPress: () =>
        machineId && navigation.navigate('Calibration', { machineId }),
    },
    bluetoothDenied: {
      label: t('common.openSettings'),
      onPress: openSettings.run,
    },
    settingsUnsuitable: {
      label: t('drive.remedy.openControlSettings'),
      onPress: () =>
        machineId && navigation.navigate('ControlSettings', { machineId }),
    },
    routeOutdated: { label: t('drive.remedy.replan'), onPress: replanRoute },
  };
}
