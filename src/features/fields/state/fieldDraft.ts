import type { Field, FieldGeometry, LatLon } from '@furrowline/contracts';
import { normalizeFieldRings } from '../../../domain/boundary/fieldRings';
import { findNearestEdge } from '../../../domain/boundary/nearestEdge';
import {
  computeDestination,
  computeHeadingDeg,
} from '../../../domain/geodesy/geodesic';
import { createLocalPlane } from '../../../domain/geodesy/localPlane';
import { isPointInRing } from '../../../domain/geometry';

const NARROW_OBSTACLE_WIDTH_M = 1;

/** A field while it is edited. Its rings may be incomplete or invalid. */
export type FieldDraft = FieldGeometry &
  Pick<Field, 'boundarySource' | 'isAccuracyAcknowledged'>;

export function createFieldDraft(field: Field | null): FieldDraft {
  return {
    boundary: field?.boundary ?? [],
    obstacles: field?.obstacles ?? [],
    entrance: field?.entrance ?? null,
    boundarySource: field?.boundarySource ?? 'tapped',
    isAccuracyAcknowledged: field?.isAccuracyAcknowledged ?? false,
  };
}

/** Takes the rings or the entrance from `field` where `draft` still has those of `initialDraft`. */
export function rebaseFieldDraft(
  draft: FieldDraft,
  initialDraft: FieldDraft,
  field: Field,
): FieldDraft {
  const hasSameRings =
    draft.boundary === initialDraft.boundary &&
    draft.obstacles === initialDraft.obstacles;
  const { entrance } = draft.entrance === initialDraft.entrance ? field : draft;
  return { ...(hasSameRings ? createFieldDraft(field) : draft), entrance };
}

/** Returns a square around one vertex (a pole), or a strip along two (a ditch). */
function createNarrowRing([start, end = start]: LatLon[]): LatLon[] {
  const headingDeg = computeHeadingDeg(start, end);
  return [end, start, start, end].map((vertex, index) =>
    computeDestination(
      vertex,
      headingDeg + 45 + 90 * index,
      NARROW_OBSTACLE_WIDTH_M * Math.SQRT1_2,
    ),
  );
}

/** Returns the geometry to draw and save: every obstacle has an area, and the entrance lies on the boundary. */
export function deriveFieldGeometry({
  boundary,
  obstacles,
  entrance,
}: FieldDraft): FieldGeometry {
  const edge =
    entrance && boundary.length > 0 && findNearestEdge(boundary, entrance);
  return {
    ...normalizeFieldRings({
      boundary,
      obstacles: obstacles.map(ring =>
        ring.length < 3 ? createNarrowRing(ring) : ring,
      ),
    }),
    entrance: edge && edge.distanceM > 0.01 ? edge.position : entrance,
  };
}

/** Returns the index of the obstacle that contains `position` or is within `toleranceM` of it, or -1. */
export function findObstacleIndex(
  { obstacles }: FieldDraft,
  position: LatLon,
  toleranceM: number,
): number {
  const { toPoint } = createLocalPlane(position);
  return obstacles.findIndex(
    ring =>
      isPointInRing({ x: 0, y: 0 }, ring.map(toPoint)) ||
      findNearestEdge(ring, position).distanceM <= toleranceM,
  );
}
