import { computeDistanceM } from '../../src/domain/geodesy/geodesic';
import type { KeyValueStorage } from '../../src/platform/ports/common';
import type {
  OfflineMaps,
  OfflinePack,
} from '../../src/platform/ports/offlineMaps';

const STORAGE_KEY = 'offlinePacks';
const STEP_COUNT = 10;
const STEP_INTERVAL_MS = 120;
const BASE_SIZE_BYTES = 1_200_000;
const BYTES_PER_SQUARE_METRE = 10;

/** Stands in for Mapbox's tile store. It records packs and their progress, and downloads no tiles. */
export function createSimulatedOfflineMaps(
  storage: KeyValueStorage,
  isOnline: () => boolean,
): OfflineMaps {
  const activeIds = new Set<string>();
  const storedPacks = storage
    .getItem(STORAGE_KEY)
    .then(json => new Map<string, OfflinePack>(JSON.parse(json ?? '[]')));

  async function updatePacks(
    update: (packs: Map<string, OfflinePack>) => void,
  ): Promise<void> {
    const packs = await storedPacks;
    update(packs);
    await storage.setItem(STORAGE_KEY, JSON.stringify([...packs]));
  }

  return {
    isAvailable: true,
    listPacks: async () => [...(await storedPacks).values()],
    async downloadPack(region, onProgress) {
      const diagonalM = computeDistanceM(region.southWest, region.northEast);
      const totalBytes =
        BASE_SIZE_BYTES + (diagonalM ** 2 / 2) * BYTES_PER_SQUARE_METRE;
      activeIds.add(region.id);
      for (let step = 1; step <= STEP_COUNT; step++) {
        await new Promise(resolve => setTimeout(resolve, STEP_INTERVAL_MS));
        if (!activeIds.has(region.id)) {
          return;
        }
        if (!isOnline()) {
          throw new Error('The simulated device is offline');
        }
        const progressRatio = step / STEP_COUNT;
        const pack = {
          ...region,
          progressRatio,
          sizeBytes: totalBytes * progressRatio,
        };
        await updatePacks(packs => packs.set(pack.id, pack));
        onProgress(pack);
      }
    },
    async deletePack(id) {
      activeIds.delete(id);
      await updatePacks(packs => packs.delete(id));
    },
  };
}
