import type { Point } from '@furrowline/contracts';
import { type Ring, simplifyPolyline } from '../geometry';
import type { Task } from '../tasks';

const POINTS_PER_STEP = 500;

/** Like `simplifyPolyline`, for polylines too long to process in one step. */
export function* simplifyInSteps(
  points: readonly Point[],
  toleranceM: number,
): Task<Point[]> {
  const simplified: Point[] = [];
  for (let index = 0; index < points.length - 1; index += POINTS_PER_STEP) {
    yield 0;
    simplified.pop();
    simplified.push(
      ...simplifyPolyline(
        points.slice(index, index + POINTS_PER_STEP + 1),
        toleranceM,
      ),
    );
  }
  return simplified;
}

/** Returns `closedPolyline` without its closing vertex, or `fallback` where it encloses no area. */
function toRing(closedPolyline: Point[], fallback: Ring): Ring {
  return closedPolyline.length > 3 ? closedPolyline.slice(0, -1) : fallback;
}

export function simplifyRing(ring: Ring, toleranceM: number): Ring {
  return toRing(simplifyPolyline([...ring, ring[0]], toleranceM), ring);
}

export function* simplifyRingInSteps(
  ring: Ring,
  toleranceM: number,
): Task<Ring> {
  return toRing(yield* simplifyInSteps([...ring, ring[0]], toleranceM), ring);
}
