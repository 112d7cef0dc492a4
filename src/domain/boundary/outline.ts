import { MAX_OUTLINE_POINT_COUNT, type LatLon } from '@furrowline/contracts';
import { toRadians } from '../geodesy/angles';
import { computeBounds, simplifyPolyline } from '../geometry';

const INITIAL_TOLERANCE_RATIO = 0.004;

/** Returns at most `MAX_OUTLINE_POINT_COUNT` of the vertices of `ring`, for thumbnails. */
export function simplifyOutline(ring: readonly LatLon[]): LatLon[] {
  if (ring.length <= MAX_OUTLINE_POINT_COUNT) {
    return [...ring];
  }
  const longitudeScale = Math.cos(toRadians(ring[0].lat));
  let points = [...ring, ring[0]].map(position => ({
    x: position.lon * longitudeScale,
    y: position.lat,
    position,
  }));
  const { minX, minY, maxX, maxY } = computeBounds(points);
  let tolerance =
    INITIAL_TOLERANCE_RATIO * Math.hypot(maxX - minX, maxY - minY);
  while (points.length - 1 > MAX_OUTLINE_POINT_COUNT) {
    // The result is a subset of the same objects.
    points = simplifyPolyline(points, tolerance) as typeof points;
    tolerance *= 1.5;
  }
  return points.slice(0, -1).map(point => point.position);
}
