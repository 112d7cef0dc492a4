import type { LatLon, Point } from '@furrowline/contracts';
import {
  area,
  EndType,
  inflatePaths,
  JoinType,
  type Path64,
  type Paths64,
} from 'clipper2-ts';
import type { LocalPlane } from '../geodesy/localPlane';

/** Clipper works on integers; its unit here is the millimetre. */
export const MILLIMETRES_PER_METRE = 1000;

/** Converts `points` to millimetres, wound anticlockwise. */
export function toClipperRing(points: readonly Point[]): Path64 {
  const ring = points.map(({ x, y }) => ({
    x: Math.round(x * MILLIMETRES_PER_METRE),
    y: Math.round(y * MILLIMETRES_PER_METRE),
  }));
  return area(ring) < 0 ? ring.reverse() : ring;
}

export function fromClipperRing(ring: Path64, plane: LocalPlane): LatLon[] {
  return ring.map(({ x, y }) =>
    plane.toLatLon({
      x: x / MILLIMETRES_PER_METRE,
      y: y / MILLIMETRES_PER_METRE,
    }),
  );
}

/** Moves the edges of `rings` outward by `distanceMm`, keeping corners sharp. */
export function offsetRings(rings: Paths64, distanceMm: number): Paths64 {
  return inflatePaths(rings, distanceMm, JoinType.Miter, EndType.Polygon, 8);
}

/** Returns the outer ring of greatest area, or an empty ring. */
export function selectLargestRing(rings: Paths64): Path64 {
  const areas = rings.map(area);
  const maxArea = areas.reduce((max, value) => Math.max(max, value), 0);
  return maxArea > 0 ? rings[areas.indexOf(maxArea)] : [];
}
