import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../context/services';
import { useDatabaseQuery } from '../hooks/useRecords';
import { useSyncState } from './useSyncSummary';

/**
 * Keeps a job's snapshot and track on this device up to date: it downloads
 * again when the job changes and when the connection returns.
 */
export function useJobDownload(jobId: string): UseQueryResult<null> {
  const { sync } = useServices();
  const isReachable = useSyncState(
    state => state.isConnected && !state.failure,
  );
  return useDatabaseQuery(
    ['jobs', 'download', jobId, isReachable],
    async () => {
      await sync.downloadJobs(jobId);
      return null;
    },
  );
}
