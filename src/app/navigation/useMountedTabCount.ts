import { startTransition, useEffect, useState } from 'react';
import { useMachines } from '../../shared/hooks/useRecords';
import { TAB_SCREENS } from './screens';

const MOUNT_INTERVAL_MS = 50;

/** Counts up once the first tab has its records, so that the others are mounted before their first visit. */
export function useMountedTabCount(): number {
  const isFirstTabReady = useMachines().isSuccess;
  const [tabCount, setTabCount] = useState(1);
  useEffect(() => {
    if (isFirstTabReady && tabCount < TAB_SCREENS.length) {
      const timer = setTimeout(
        () => startTransition(() => setTabCount(tabCount + 1)),
        MOUNT_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isFirstTabReady, tabCount]);
  return tabCount;
}
