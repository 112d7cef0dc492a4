import type { Field, LatLon } from '@furrowline/contracts';
import { createLocalPlane } from '../../../domain/geodesy/localPlane';
import {
  computeSegmentDistance,
  isPointInRing,
} from '../../../domain/geometry';
import { computeBounds } from '../../../shared/map/projection';

/** A machine on the access road is this close to the field that it is about to work. */
const MAX_FIELD_DISTANCE_M = 15;
/** Exceeds `MAX_FIELD_DISTANCE_M` up to latitude 82°. */
const SEARCH_MARGIN_DEG = 0.001;
const ORIGIN = { x: 0, y: 0 };

type FieldOutline = Pick<Field, 'id' | 'boundary'>;

/** Returns the record with the first of `candidateIds` that exists, or else the first record. */
export function selectRecord<T extends { id: string }>(
  records: readonly T[],
  candidateIds: readonly (string | null | undefined)[],
): T | null {
  for (const id of candidateIds) {
    const record = records.find(candidate => candidate.id === id);
    if (record) {
      return record;
    }
  }
  return records[0] ?? null;
}

function computeFieldDistanceM(
  { boundary }: FieldOutline,
  position: LatLon,
): number {
  const ring = boundary.map(createLocalPlane(position).toPoint);
  if (isPointInRing(ORIGIN, ring)) {
    return 0;
  }
  return ring.reduce(
    (distanceM, vertex, index) =>
      Math.min(
        distanceM,
        computeSegmentDistance(ORIGIN, vertex, ring[(index + 1) % ring.length]),
      ),
    Infinity,
  );
}

/** Returns a function that finds the id of the field that a position is in or beside. */
export function createFieldLocator(
  fields: readonly FieldOutline[],
): (position: LatLon) => string | null {
  const entries = fields.map(field => ({
    field,
    ...computeBounds(field.boundary),
  }));
  return function findFieldId(position) {
    let nearestId: string | null = null;
    let nearestDistanceM = MAX_FIELD_DISTANCE_M;
    for (const { field, southWest, northEast } of entries) {
      const gapDeg = Math.max(
        southWest.lat - position.lat,
        southWest.lon - position.lon,
        position.lat - northEast.lat,
        position.lon - northEast.lon,
      );
      const distanceM =
        gapDeg > SEARCH_MARGIN_DEG
          ? Infinity
          : computeFieldDistanceM(field, position);
      if (distanceM < nearestDistanceM) {
        nearestId = field.id;
        nearestDistanceM = distanceM;
      }
    }
    return nearestId;
  };
}
