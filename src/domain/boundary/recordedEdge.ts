import type { LatLon, Point } from '@furrowline/contracts';
import { FillRule, simplifyPath, union } from 'clipper2-ts';
import { computeDestination } from '../geodesy/geodesic';
import { createLocalPlane } from '../geodesy/localPlane';
import { computeDistance, simplifyPolyline } from '../geometry';
import {
  fromClipperRing,
  MILLIMETRES_PER_METRE,
  offsetRings,
  selectLargestRing,
  toClipperRing,
} from './clipperRings';
import { projectOntoPolyline } from './nearestEdge';

/** The lap is complete where the line returns this close to its other end. */
const CLOSING_DISTANCE_M = 3;
/** Spikes and slits narrower than twice this come from reversing or noise. */
const SLIVER_HALF_WIDTH_MM = 150;

export const EDGE_SIDES = ['left', 'centre', 'right'] as const;
export type EdgeSide = (typeof EDGE_SIDES)[number];

/** Returns the position of the implement's `side` edge, abreast of the rear axle at `pose`. */
export function computeImplementEdge(
  pose: LatLon & { headingDeg: number },
  side: EdgeSide,
  implementWidthM: number,
): LatLon {
  const offsetM = ((EDGE_SIDES.indexOf(side) - 1) * implementWidthM) / 2;
  return computeDestination(pose, pose.headingDeg + 90, offsetM);
}

/** Cuts `points` where they come back nearest to their first point. */
function trimOvershoot(points: Point[]): Point[] {
  const distancesM = points.map(point => computeDistance(points[0], point));
  const farthestIndex = distancesM.indexOf(
    distancesM.reduce((max, distanceM) => Math.max(max, distanceM)),
  );
  const nearest = projectOntoPolyline(points[0], points.slice(farthestIndex));
  return nearest.distanceM <= CLOSING_DISTANCE_M
    ? [...points.slice(0, farthestIndex + nearest.edgeIndex + 1), nearest.point]
    : points;
}

/**
 * Turns one walked or driven lap into a simple ring: trims the overshoot, drops
 * the loops and spikes of corner manoeuvres, and simplifies within `toleranceM`.
 * Returns an empty ring when `positions` enclose no ground.
 */
export function closeRecordedEdge(
  positions: readonly LatLon[],
  toleranceM: number,
): LatLon[] {
  if (positions.length < 3) {
    return [];
  }
  const plane = createLocalPlane(positions[0]);
  const lap = trimOvershoot(
    trimOvershoot(positions.map(plane.toPoint)).reverse(),
  );
  // A loop outside the field winds against the lap, so the positive rule drops it.
  const enclosed = union(
    [toClipperRing(simplifyPolyline(lap, toleranceM))],
    FillRule.Positive,
  );
  const eroded = offsetRings(
    offsetRings(enclosed, SLIVER_HALF_WIDTH_MM),
    -2 * SLIVER_HALF_WIDTH_MM,
  );
  const ring = selectLargestRing(
    offsetRings([selectLargestRing(eroded)], SLIVER_HALF_WIDTH_MM),
  );
  return fromClipperRing(
    simplifyPath(ring, (toleranceM * MILLIMETRES_PER_METRE) / 4),
    plane,
  );
}
