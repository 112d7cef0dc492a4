import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';
import { usePlatform } from '../context/platform';

/** Returns a function that requests the location permission, and offers the system settings when it is denied. */
export function useLocationPermission(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const { requestConfirmation } = useFeedback();
  return async () => {
    if (await permissions.requestPermission('location')) {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t('common.location.deniedTitle'),
      message: t('common.location.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
    return false;
  };
}
