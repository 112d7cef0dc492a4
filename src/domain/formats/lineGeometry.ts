import type { LatLon } from '@furrowline/contracts';
import { MAX_FIELD_EXTENT_M } from '../boundary/validateFieldRings';
import { computeDestination, computeDistanceM } from '../geodesy/geodesic';
import { createLocalPlane } from '../geodesy/localPlane';
import { computeDistance, computeSignedArea, isPointInRing } from '../geometry';

/** Length given to a line that a file defines by one point and a heading. */
export const HEADING_LINE_LENGTH_M = 100;

export function createHeadingLine(start: LatLon, headingDeg: number): LatLon[] {
  return [start, computeDestination(start, headingDeg, HEADING_LINE_LENGTH_M)];
}

/** Returns the length of each segment of the non-empty line `positions`. */
export function computeSegmentLengthsM(positions: readonly LatLon[]): number[] {
  const points = positions.map(createLocalPlane(positions[0]).toPoint);
  // Within a field's extent the tangent plane agrees with the geodesic to 1 ppm, at a fraction of its cost.
  const isNearOrigin = points.map(
    ({ x, y }) => x * x + y * y < MAX_FIELD_EXTENT_M ** 2,
  );
  return points
    .slice(1)
    .map((end, index) =>
      isNearOrigin[index] && isNearOrigin[index + 1]
        ? computeDistance(points[index], end)
        : computeDistanceM(positions[index], positions[index + 1]),
    );
}

/** Returns the area of `ring` in square degrees, positive when it winds anticlockwise. */
export function computeWindingArea(ring: readonly LatLon[]): number {
  return computeSignedArea(
    ring.map(({ lat, lon }) => ({
      x: lon - ring[0].lon,
      y: lat - ring[0].lat,
    })),
  );
}

export function countVerticesInRing(
  inner: readonly LatLon[],
  outer: readonly LatLon[],
): number {
  return inner.filter(createRingTest(outer)).length;
}

function createRingTest(
  outer: readonly LatLon[],
): (position: LatLon) => boolean {
  const ring = outer.map(({ lat, lon }) => ({ x: lon, y: lat }));
  return ({ lat, lon }) => isPointInRing({ x: lon, y: lat }, ring);
}

/** Returns whether any vertex of `inner` is inside the ring `outer`. */
export function hasVertexInRing(
  inner: readonly LatLon[],
  outer: readonly LatLon[],
): boolean {
  return inner.some(createRingTest(outer));
}
