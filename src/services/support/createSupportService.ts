import {
  dealerSchema,
  supportItemSchema,
  type Dealer,
  type SupportItem,
} from '@furrowline/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../platform/ports/apiClient';
import type { Clock } from '../../platform/ports/common';
import type { Connectivity, CrashReporter } from '../../platform/ports/device';
import type { PdfStorage } from '../../platform/ports/pdf';
import { ApiError } from '../api/ApiError';
import type { AccountDatabase } from '../database/AccountDatabase';
import { fetchCatalog } from './fetchCatalog';
import { createManualLibrary, type ManualLibrary } from './manualLibrary';

const CACHE_KEY = 'support.catalogs';
/** A launch or a reconnect downloads lists that are older. */
const MAX_BACKGROUND_AGE_MS = 24 * 3600 * 1000;

interface Catalogs {
  dealers: Dealer[];
  items: SupportItem[];
  fetchedAtMs: number;
}

export interface SupportState {
  /** Null until the cache has been read or the backend has answered. */
  catalogs: Catalogs | null;
  refreshStatus: 'idle' | 'pending' | 'failed';
}

export interface SupportService {
  store: Omit<StoreApi<SupportState>, 'setState'>;
  manuals: ManualLibrary;
  /** Never rejects: a failure sets `refreshStatus` and keeps the cached lists. */
  refreshCatalogs(): Promise<void>;
  /** Refreshes lists that are absent, older than `maxAgeMs`, or whose last refresh failed. */
  refreshStaleCatalogs(maxAgeMs: number): Promise<void>;
  dispose(): void;
}

interface SupportDependencies {
  /** Authorised as the account of `database`. */
  apiClient: ApiClient;
  database: Pick<AccountDatabase, 'localValues'>;
  pdfStorage: PdfStorage;
  connectivity: Connectivity;
  clock: Clock;
  crashReporter: CrashReporter;
}

/** Fills its cache in the background, so the catalogs are available offline. */
export function createSupportService({
  apiClient,
  database: { localValues },
  pdfStorage,
  connectivity,
  clock,
  crashReporter,
}: SupportDependencies): SupportService {
  const manuals = createManualLibrary(pdfStorage);
  const store = createStore<SupportState>(() => ({
    catalogs: null,
    refreshStatus: 'idle',
  }));
  let pendingRefresh: Promise<void> | null = null;
  let isDisposed = false;

  function reportError(error: unknown): void {
    if (!isDisposed && !(error instanceof ApiError)) {
      crashReporter.captureError(error);
    }
  }

  const cacheLoad = localValues
    .getJson<Catalogs>(CACHE_KEY)
    .then(catalogs => store.setState({ catalogs }), reportError);

  async function downloadCatalogs(): Promise<void> {
    store.setState({ refreshStatus: 'pending' });
    const [dealers, items] = await Promise.all([
      fetchCatalog(apiClient, 'dealers', dealerSchema),
      fetchCatalog(apiClient, 'support-items', supportItemSchema),
    ]);
    const catalogs = { dealers, items, fetchedAtMs: clock.getWallTimeMs() };
    store.setState({ catalogs });
    await localValues.setJson(CACHE_KEY, catalogs);
    await manuals.deleteManualsExcept(
      items.filter(item => item.kind === 'manual').map(item => item.url),
    );
    store.setState({ refreshStatus: 'idle' });
  }

  function refreshCatalogs(): Promise<void> {
    pendingRefresh ??= cacheLoad
      .then(downloadCatalogs)
      .catch(error => {
        reportError(error);
        store.setState({ refreshStatus: 'failed' });
      })
      .finally(() => {
        pendingRefresh = null;
      });
    return pendingRefresh;
  }

  async function refreshStaleCatalogs(maxAgeMs: number): Promise<void> {
    await cacheLoad;
    const { catalogs, refreshStatus } = store.getState();
    const isFresh =
      catalogs &&
      refreshStatus !== 'failed' &&
      Math.abs(clock.getWallTimeMs() - catalogs.fetchedAtMs) < maxAgeMs;
    if (!isFresh && !isDisposed) {
      await refreshCatalogs();
    }
  }

  const unsubscribe = connectivity.subscribe(isConnected => {
    if (isConnected) {
      void refreshStaleCatalogs(MAX_BACKGROUND_AGE_MS);
    }
  });

  return {
    store,
    manuals,
    refreshCatalogs,
    refreshStaleCatalogs,
    dispose() {
      isDisposed = true;
      unsubscribe();
    },
  };
}
