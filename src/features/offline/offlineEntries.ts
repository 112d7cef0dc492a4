import type { Field } from '@furrowline/contracts';
import { createLocalPlane } from '../../domain/geodesy/localPlane';
import type {
  OfflinePack,
  OfflineRegion,
} from '../../platform/ports/offlineMaps';
import { computeBounds } from '../../shared/map/projection';

/** Includes the access road and what the following camera shows past the boundary. */
const REGION_MARGIN_M = 100;
/** A longer side would download hundreds of megabytes. */
export const MAX_REGION_SIDE_M = 5000;

type FieldOutline = Pick<Field, 'id' | 'name' | 'boundary'>;

export type PackStatus =
  | 'missing'
  | 'tooLarge'
  | 'incomplete'
  | 'outdated'
  | 'complete';

/** A field with its pack, or a pack whose field is deleted or in another account. */
export interface OfflineEntry {
  id: string;
  field: FieldOutline | null;
  pack: OfflinePack | null;
  status: PackStatus;
}

export function createFieldRegion({
  id,
  boundary,
}: FieldOutline): OfflineRegion {
  const { southWest, northEast } = computeBounds(boundary);
  return {
    id,
    southWest: createLocalPlane(southWest).toLatLon({
      x: -REGION_MARGIN_M,
      y: -REGION_MARGIN_M,
    }),
    northEast: createLocalPlane(northEast).toLatLon({
      x: REGION_MARGIN_M,
      y: REGION_MARGIN_M,
    }),
  };
}

function getPackStatus(
  field: FieldOutline,
  pack: OfflinePack | null,
): PackStatus {
  const { southWest, northEast } = computeBounds(field.boundary);
  const { x, y } = createLocalPlane(southWest).toPoint(northEast);
  if (Math.max(x, y) > MAX_REGION_SIDE_M) {
    return 'tooLarge';
  }
  if (!pack) {
    return 'missing';
  }
  if (pack.progressRatio < 1) {
    return 'incomplete';
  }
  const isCovered =
    pack.southWest.lat <= southWest.lat &&
    pack.southWest.lon <= southWest.lon &&
    pack.northEast.lat >= northEast.lat &&
    pack.northEast.lon >= northEast.lon;
  return isCovered ? 'complete' : 'outdated';
}

export function canDownload({ field, status }: OfflineEntry): boolean {
  return field !== null && status !== 'complete' && status !== 'tooLarge';
}

/** Lists `firstFieldId`, then the other fields, then the packs without a field. */
export function listOfflineEntries(
  fields: readonly FieldOutline[],
  packs: readonly OfflinePack[],
  firstFieldId?: string,
): OfflineEntry[] {
  const unmatchedPacks = new Map(packs.map(pack => [pack.id, pack]));
  const entries: OfflineEntry[] = [];
  for (const field of fields) {
    const pack = unmatchedPacks.get(field.id) ?? null;
    unmatchedPacks.delete(field.id);
    const entry = {
      id: field.id,
      field,
      pack,
      status: getPackStatus(field, pack),
    };
    entries.splice(field.id === firstFieldId ? 0 : entries.length, 0, entry);
  }
  for (const pack of unmatchedPacks.values()) {
    const status = pack.progressRatio < 1 ? 'incomplete' : 'complete';
    entries.push({ id: pack.id, field: null, pack, status });
  }
  return entries;
}
