import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import type { CrashReporter } from '../platform/ports/device';
import type { AccountDatabase } from '../services/database/AccountDatabase';

function isListQuery({ queryKey }: Query): boolean {
  return queryKey[1] === 'list';
}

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
  // A renamed field keeps its geometry's identity, so its route is not planned again.
  queryClient.setQueryDefaults(['fields', 'record'], {
    structuralSharing: true,
  });
  database.subscribe(table => {
    const queryKey = [table];
    // A form takes its defaults from the first result, so no screen may open on a stale one.
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    // Invalidation alone would reuse a first read that started before the change.
    void queryClient.cancelQueries({ queryKey });
    // Reads run in order, and the edited record must not wait behind the whole list.
    void queryClient
      .invalidateQueries({ queryKey, predicate: query => !isListQuery(query) })
      .then(() => new Promise<void>(resolve => setTimeout(resolve, 0)))
      .then(() =>
        queryClient.invalidateQueries({ queryKey, predicate: isListQuery }),
      );
  });
  return queryClient;
}
