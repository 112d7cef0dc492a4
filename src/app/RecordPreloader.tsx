import type { ReactElement } from 'react';
import {
  useFields,
  useLatestJobTimesMs,
  useMachines,
  usePathCounts,
  useRecentJobs,
} from '../shared/hooks/useRecords';

function RecordSubscriber(): null {
  useFields();
  usePathCounts();
  useLatestJobTimesMs();
  useRecentJobs();
  return null;
}

/** Keeps the records that Fields and Drive open on in the cache, once the first tab has its own. */
export function RecordPreloader(): ReactElement | null {
  return useMachines().isSuccess ? <RecordSubscriber /> : null;
}
