import type { LatLon } from '@furrowline/contracts';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../../shared/context/platform';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';

export interface DeviceLocation {
  /** Null until the first position, and while the permission is denied. */
  position: LatLon | null;
  /** Resolves to whether the permission is granted, after offering the system settings when it is not. */
  requestAccess: () => Promise<boolean>;
}

export function useDeviceLocation(shouldPrompt: boolean): DeviceLocation {
  const { geolocation, permissions, crashReporter } = usePlatform();
  const requestLocationPermission = useLocationPermission();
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
    const isAllowed = await requestLocationPermission();
    setIsGranted(isAllowed);
    return isAllowed;
  }

  return { position: isGranted ? position : null, requestAccess };
}
