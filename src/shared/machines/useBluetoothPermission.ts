import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../context/platform';

interface BluetoothPermission {
  /** True after a refused request, until the user returns from settings with it granted. */
  isDenied: boolean;
  requestPermission: () => Promise<boolean>;
}

export function useBluetoothPermission(): BluetoothPermission {
  const { permissions, appLifecycle } = usePlatform();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(
    () =>
      appLifecycle.subscribe(async isForeground => {
        if (isForeground && (await permissions.checkPermission('bluetooth'))) {
          setIsDenied(false);
        }
      }),
    [appLifecycle, permissions],
  );

  const requestPermission = useCallback(async () => {
    const isGranted = await permissions.requestPermission('bluetooth');
    setIsDenied(!isGranted);
    return isGranted;
  }, [permissions]);

  return { isDenied, requestPermission };
}
