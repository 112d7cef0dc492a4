import { MAX_OUTLINE_POINT_COUNT, type LatLon } from '@furrowline/contracts';
import { getBoundsD } from 'clipper2-ts';
import simplify from 'simplify-js';
import { toRadians } from '../geodesy/angles';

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
  const { left, right, top, bottom } = getBoundsD(points);
  let tolerance =
    INITIAL_TOLERANCE_RATIO * Math.hypot(right - left, bottom - top);
  while (points.length - 1 > MAX_OUTLINE_POINT_COUNT) {
    // simplify-js returns a subset of the objects that it is given.
    points = simplify(points, tolerance, true) as typeof points;
    tolerance *= 1.5;
  }
  return points.slice(0, -1).map(point => point.position);
}
