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
import { toMetrePoint, toMillimetrePoint } from '../geometry';
import { findMinimum } from '../selection';

/** Converts `points` to millimetres, wound anticlockwise. */
export function toClipperRing(points: readonly Point[]): Path64 {
  const ring = points.map(toMillimetrePoint);
  return area(ring) < 0 ? ring.reverse() : ring;
}

export function fromClipperRing(ring: Path64, plane: LocalPlane): LatLon[] {
  return ring.map(toMetrePoint).map(plane.toLatLon);
}

/** Moves the edges of `rings` outward by `distanceMm`, keeping corners sharp. */
export function offsetRings(rings: Paths64, distanceMm: number): Paths64 {
  return inflatePaths(rings, distanceMm, JoinType.Miter, EndType.Polygon, 8);
}

/** Returns the outer ring of greatest area, or an empty ring. */
export function selectLargestRing(rings: Paths64): Path64 {
  const largest = findMinimum(rings, ring => -area(ring));
  return largest && area(largest) > 0 ? largest : [];
}
