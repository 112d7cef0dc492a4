import type { LatLon } from '@furrowline/contracts';

/** The satellite tiles of a rectangle, at every zoom used in a field. */
export interface OfflineRegion {
  id: string;
  southWest: LatLon;
  northEast: LatLon;
}

export interface OfflinePack extends OfflineRegion {
  /** Downloaded share within 0..1; exactly 1 when complete. */
  progressRatio: number;
  sizeBytes: number;
}

/** Packs belong to the device, so they include those of other accounts. */
export interface OfflineMaps {
  /** False in a build without a Mapbox token, where no other member may be called. */
  isAvailable: boolean;
  listPacks(): Promise<OfflinePack[]>;
  /**
   * Replaces any pack with the id of `region`. Resolves when the pack is
   * complete, or when `deletePack` cancels the download.
   */
  downloadPack(
    region: OfflineRegion,
    onProgress: (pack: OfflinePack) => void,
  ): Promise<void>;
  deletePack(id: string): Promise<void>;
}
