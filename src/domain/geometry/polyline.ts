import type { Point } from '@furrowline/contracts';
import simplify from 'simplify-js';
import { computeDistance } from './point';

export function computePolylineLength(points: readonly Point[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += computeDistance(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Douglas-Peucker simplification: no removed vertex is farther than `toleranceM` from the result. */
export function simplifyPolyline(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  return simplify(points.slice(), toleranceM, true);
}
