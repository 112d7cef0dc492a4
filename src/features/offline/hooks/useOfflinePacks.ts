import {
  useIsMutating,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type MutationStatus,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  OfflinePack,
  OfflineRegion,
} from '../../../platform/ports/offlineMaps';
import { usePlatform } from '../../../shared/context/platform';
import { useIsOnline } from './useIsOnline';

const PACKS_KEY = ['offlinePacks'];
const DOWNLOAD_KEY = ['offlineDownload'];
const BATCH_KEY = ['offlineBatch'];

export interface OfflinePacks {
  query: UseQueryResult<OfflinePack[]>;
  /** Status of the latest download of each pack id. */
  downloadStatuses: ReadonlyMap<string, MutationStatus>;
  isDownloading: boolean;
  /** A download replaces its pack, so none may begin without a connection. */
  isOnline: boolean;
  /** Downloads `regions` in order, until one fails or is cancelled. */
  downloadPacks: (regions: OfflineRegion[]) => void;
  deletePack: (id: string) => Promise<void>;
}

/** Downloads are mutations of the query cache, so they continue after the screen closes. */
export function useOfflinePacks(): OfflinePacks {
  const { offlineMaps } = usePlatform();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: PACKS_KEY,
    queryFn: () => offlineMaps.listPacks(),
    gcTime: Infinity,
  });

  function replacePack(id: string, pack: OfflinePack | null): void {
    queryClient.setQueryData<OfflinePack[]>(PACKS_KEY, packs =>
      packs?.filter(other => other.id !== id).concat(pack ?? []),
    );
  }

  const download = useMutation({
    mutationKey: DOWNLOAD_KEY,
    async mutationFn(region: OfflineRegion) {
      let isComplete = false;
      replacePack(region.id, null);
      await offlineMaps.downloadPack(region, pack => {
        isComplete = pack.progressRatio === 1;
        replacePack(pack.id, pack);
      });
      return { isComplete };
    },
  });
  const batch = useMutation({
    mutationKey: BATCH_KEY,
    async mutationFn(regions: OfflineRegion[]) {
      for (const region of regions) {
        if (!(await download.mutateAsync(region)).isComplete) {
          return;
        }
      }
    },
  });
  const downloadStatuses = useMutationState({
    filters: {
      mutationKey: DOWNLOAD_KEY,
      predicate: ({ state }) => !!state.variables,
    },
    select: ({ state }) =>
      [(state.variables as OfflineRegion).id, state.status] as const,
  });

  return {
    query,
    downloadStatuses: new Map(downloadStatuses),
    isDownloading: useIsMutating({ mutationKey: BATCH_KEY }) > 0,
    isOnline: useIsOnline(),
    downloadPacks: batch.mutate,
    async deletePack(id) {
      await offlineMaps.deletePack(id);
      replacePack(id, null);
    },
  };
}
