import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { CrashReporter } from '../platform/ports/device';
import type { AccountDatabase } from '../services/database/AccountDatabase';

/** Returns a cache of reads from `database`, invalidated by its change events. */
export function createQueryClient(
  database: AccountDatabase,
  crashReporter: CrashReporter,
): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: error => crashReporter.captureError(error),
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // Comparing large geometries costs more than rendering again.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribe(table => {
    const queryKey = [table];
    // A form takes its defaults from the first result, so no screen may open on a stale one.
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    // Invalidation alone would reuse a first read that started before the change.
    void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
  });
  return queryClient;
}
