import type { LatLon, Point } from '@furrowline/contracts';
import { FillRule, simplifyPath, union } from 'clipper2-ts';
import { computeDestination } from '../geodesy/geodesic';
import { createLocalPlane } from '../geodesy/localPlane';
import {
  computeDistance,
  interpolatePoint,
  MILLIMETRES_PER_METRE,
  simplifyPolyline,
} from '../geometry';
import {
  fromClipperRing,
  offsetRings,
  selectLargestRing,
  toClipperRing,
} from './clipperRings';
import { projectOntoPolyline } from './nearestEdge';

/** The lap is complete where the line returns this close to its other end. */
const CLOSING_DISTANCE_M = 3;
/** Spikes and slits narrower than twice this come from reversing or noise. */
const SLIVER_HALF_WIDTH_MM = 150;
/** Upper bound on how far sliver removal and simplification move an edge. */
const MAX_RING_DEVIATION_M = 0.5;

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

/** Returns the distance between the ends of `lap`, or 0 when they meet or cross. */
function computeOpenLengthM(lap: Point[], ring: Point[]): number {
  const [start, end] = [lap[0], lap[lap.length - 1]];
  const lengthM = computeDistance(start, end);
  const isClosingEdgeOnRing =
    projectOntoPolyline(interpolatePoint(start, end, 0.5), [...ring, ring[0]])
      .distanceM < MAX_RING_DEVIATION_M;
  return lengthM > CLOSING_DISTANCE_M && isClosingEdgeOnRing ? lengthM : 0;
}

interface ClosedEdge {
  /** Empty when the positions enclose no ground. */
  ring: LatLon[];
  /** Length of the straight edge that completes an unfinished lap; otherwise 0. */
  openLengthM: number;
}

/**
 * Turns one walked or driven lap into a simple ring: trims the overshoot, drops
 * the loops and spikes of corner manoeuvres, and simplifies within `toleranceM`.
 */
export function closeRecordedEdge(
  positions: readonly LatLon[],
  toleranceM: number,
): ClosedEdge {
  if (positions.length < 3) {
    return { ring: [], openLengthM: 0 };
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
  const restored = selectLargestRing(
    offsetRings([selectLargestRing(eroded)], SLIVER_HALF_WIDTH_MM),
  );
  const ring = fromClipperRing(
    simplifyPath(restored, (toleranceM * MILLIMETRES_PER_METRE) / 4),
    plane,
  );
  return {
    ring,
    openLengthM: computeOpenLengthM(lap, ring.map(plane.toPoint)),
  };
}
