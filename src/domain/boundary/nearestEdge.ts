import type { LatLon, Point } from '@furrowline/contracts';
import { createLocalPlane } from '../geodesy/localPlane';
import {
  computeDistance,
  interpolatePoint,
  projectOntoSegment,
} from '../geometry';

interface EdgeProjection {
  /** Index of the edge's first vertex. */
  edgeIndex: number;
  distanceM: number;
}

export function projectOntoPolyline(
  target: Point,
  points: readonly Point[],
): EdgeProjection & { point: Point } {
  let nearest = { edgeIndex: 0, distanceM: Infinity, point: points[0] };
  for (let edgeIndex = 0; edgeIndex < points.length - 1; edgeIndex++) {
    const start = points[edgeIndex];
    const end = points[edgeIndex + 1];
    const fraction = projectOntoSegment(target, start, end);
    const point = interpolatePoint(start, end, fraction);
    const distanceM = computeDistance(target, point);
    if (distanceM < nearest.distanceM) {
      nearest = { edgeIndex, distanceM, point };
    }
  }
  return nearest;
}

/** Returns the edge of the non-empty `ring` nearest to `target`, and the nearest position on it. */
export function findNearestEdge(
  ring: readonly LatLon[],
  target: LatLon,
): EdgeProjection & { position: LatLon } {
  const { toPoint, toLatLon } = createLocalPlane(ring[0]);
  const { point, ...projection } = projectOntoPolyline(
    toPoint(target),
    [...ring, ring[0]].map(toPoint),
  );
  return { ...projection, position: toLatLon(point) };
}
