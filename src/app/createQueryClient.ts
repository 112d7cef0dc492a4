import {
  QueryCache,
  QueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import type { CrashReporter } from '../platform/ports/device';
import type { AccountDatabase } from '../services/database/AccountDatabase';
import { waitForPaint } from '../shared/utils/waitForPaint';

/** Distinguishes a query about one record or value from one that reads a whole table. */
function isKeyedQuery({ queryKey }: Query): boolean {
  return typeof queryKey[2] === 'string';
}

async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  // A form takes its defaults from the first result, so no screen may open on a stale one.
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // Invalidation alone would reuse a first read that started before the change.
  void queryClient.cancelQueries({ queryKey });
  // Reads run in order, and the edited record must not wait behind a whole table.
  const keyedQueries = { queryKey, predicate: isKeyedQuery };
  if (queryClient.getQueryCache().findAll(keyedQueries).length > 0) {
    void queryClient.invalidateQueries(keyedQueries);
    await waitForPaint();
  }
  await queryClient.invalidateQueries({
    queryKey,
    predicate: query => !isKeyedQuery(query),
  });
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
  database.subscribe(table => refreshQueries(queryClient, [table]));
  database.subscribeToValues((table, key) =>
    refreshQueries(queryClient, [table, 'value', key]),
  );
  return queryClient;
}
