import type Mapbox from '@rnmapbox/maps';
import type {
  OfflineMaps,
  OfflinePack,
  OfflineRegion,
} from '../ports/offlineMaps';

export type OfflineManager = Pick<
  typeof Mapbox.offlineManager,
  'createPack' | 'getPacks' | 'deletePack' | 'unsubscribe'
>;

/** Its only source is the tileset that the map view draws. */
const STYLE_URL = 'mapbox://styles/mapbox/satellite-v9';
const MIN_PACK_ZOOM = 15;
const MAX_PACK_ZOOM = 19;

interface PackStatus {
  completedResourceCount?: number;
  requiredResourceCount?: number;
  completedResourceSize?: number;
}

/** The native status omits its counts before the first progress, and its `percentage` is NaN while none is required. */
function toPack(region: OfflineRegion, status: PackStatus): OfflinePack {
  const { completedResourceCount = 0, requiredResourceCount = 0 } = status;
  return {
    ...region,
    progressRatio:
      requiredResourceCount > 0
        ? completedResourceCount / requiredResourceCount
        : 0,
    sizeBytes: status.completedResourceSize ?? 0,
  };
}

/** `hasAccessToken` states that `createMapboxView` has set a token. */
export function createOfflineMaps(
  offlineManager: OfflineManager,
  hasAccessToken: boolean,
): OfflineMaps {
  /** Resolves the pending download of each pack id. */
  const pendingDownloads = new Map<string, () => void>();

  async function deletePack(id: string): Promise<void> {
    const resolveDownload = pendingDownloads.get(id);
    if (resolveDownload) {
      offlineManager.unsubscribe(id);
    }
    try {
      // Removing a tile region also cancels its download.
      await offlineManager.deletePack(id);
    } finally {
      resolveDownload?.();
    }
  }

  function createPack(
    region: OfflineRegion,
    onProgress: (pack: OfflinePack) => void,
  ): Promise<void> {
    const { id, northEast, southWest } = region;
    return new Promise((resolve, reject) => {
      pendingDownloads.set(id, resolve);
      offlineManager
        .createPack(
          {
            name: id,
            styleURL: STYLE_URL,
            bounds: [
              [northEast.lon, northEast.lat],
              [southWest.lon, southWest.lat],
            ],
            minZoom: MIN_PACK_ZOOM,
            maxZoom: MAX_PACK_ZOOM,
            metadata: { region },
          },
          (_pack, status) => {
            const pack = toPack(region, status);
            onProgress(pack);
            if (pack.progressRatio === 1) {
              resolve();
            } else if (String(status.state) === 'complete') {
              // The library stops reporting at this state, although tiles are missing.
              reject(new Error(`Offline pack ${id} ended incomplete`));
            }
          },
          (_pack, { message }) => reject(new Error(message)),
        )
        .catch(reject);
    });
  }

  return {
    isAvailable: hasAccessToken,
    deletePack,
    async listPacks() {
      const packs = await offlineManager.getPacks();
      return Promise.all(
        packs.map(async pack =>
          // The library keeps a pack whose download never began, and its status rejects.
          toPack(pack.metadata.region, await pack.status().catch(() => ({}))),
        ),
      );
    },
    async downloadPack(region, onProgress) {
      await deletePack(region.id);
      try {
        await createPack(region, onProgress);
      } finally {
        pendingDownloads.delete(region.id);
        offlineManager.unsubscribe(region.id);
      }
    },
  };
}
