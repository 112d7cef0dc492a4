import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';

const MAX_VISIBLE_AGE_MS = 10 * 60 * 1000;

/** Refreshes stale lists when the screen gains focus, and when the app returns to it. */
export function useFreshCatalogs(): void {
  const { appLifecycle } = usePlatform();
  const { support } = useServices();
  useFocusEffect(
    useCallback(() => {
      void support.refreshStaleCatalogs(MAX_VISIBLE_AGE_MS);
      return appLifecycle.subscribe(isActive => {
        if (isActive) {
          void support.refreshStaleCatalogs(MAX_VISIBLE_AGE_MS);
        }
      });
    }, [appLifecycle, support]),
  );
}
