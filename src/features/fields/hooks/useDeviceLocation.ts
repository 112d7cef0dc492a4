import type { LatLon } from '@furrowline/contracts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';

export interface DeviceLocation {
  /** Null until the first position, and while the permission is denied. */
  position: LatLon | null;
  /** Resolves to whether the permission is granted, after offering the system settings when it is not. */
  requestAccess: () => Promise<boolean>;
}

export function useDeviceLocation(shouldPrompt: boolean): DeviceLocation {
  const { t } = useTranslation();
  const { geolocation, permissions, crashReporter } = usePlatform();
  const { requestConfirmation } = useFeedback();
  const [isGranted, setIsGranted] = useState(false);
  const [position, setPosition] = useState<LatLon | null>(null);

  useEffect(() => {
    const result = shouldPrompt
      ? permissions.requestPermission('location')
      : permissions.checkPermission('location');
    result.then(setIsGranted, crashReporter.captureError);
  }, [shouldPrompt, permissions, crashReporter]);

  useEffect(
    () =>
      isGranted
        ? geolocation.watchPosition(setPosition, () => setPosition(null))
        : undefined,
    [isGranted, geolocation],
  );

  async function requestAccess(): Promise<boolean> {
    const isAllowed = await permissions.requestPermission('location');
    setIsGranted(isAllowed);
    const shouldOpenSettings =
      !isAllowed &&
      (await requestConfirmation({
        title: t('fields.location.deniedTitle'),
        message: t('fields.location.deniedMessage'),
        confirmLabel: t('common.openSettings'),
      }));
    if (shouldOpenSettings) {
      await permissions.openSettings();
    }
    return isAllowed;
  }

  return { position: isGranted ? position : null, requestAccess };
}
