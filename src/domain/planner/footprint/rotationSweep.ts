import type { Point } from '@furrowline/contracts';
import { wrapAngleRad } from '../../geometry';
import type { Edge } from './edgeSearch';

/** A rectangle, centred on a circle and tangent to it, that moves along an arc of that circle. */
export interface RotationSweep {
  centre: Point;
  radiusM: number;
  /** Distance from `centre` to the outer corners. */
  outerRadiusM: number;
  /** Direction from `centre` to the midpoint of the arc. */
  middleRad: number;
  halfSweepRad: number;
  halfWidthM: number;
  halfLengthM: number;
}

/** Returns the unsigned angle between the vector `x, y` and the middle of `sweep`. */
function computeAngleFromMiddle(
  sweep: RotationSweep,
  x: number,
  y: number,
): number {
  return Math.abs(wrapAngleRad(Math.atan2(y, x) - sweep.middleRad));
}

/** Tests whether either corner of the side at `sideRadiusM` from the centre crosses `edge`. */
function doCornersCrossEdge(
  sweep: RotationSweep,
  sideRadiusM: number,
  { start, end }: Edge,
): boolean {
  const x = start.x - sweep.centre.x;
  const y = start.y - sweep.centre.y;
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const a = dx * dx + dy * dy;
  const b = x * dx + y * dy;
  const c =
    x * x +
    y * y -
    sideRadiusM * sideRadiusM -
    sweep.halfLengthM * sweep.halfLengthM;
  const discriminant = b * b - a * c;
  for (let sign = -1; sign <= 1 && discriminant > 0; sign += 2) {
    const fraction = (sign * Math.sqrt(discriminant) - b) / a;
    if (fraction >= 0 && fraction <= 1) {
      const angleRad = computeAngleFromMiddle(
        sweep,
        x + fraction * dx,
        y + fraction * dy,
      );
      if (
        Math.abs(angleRad - Math.atan2(sweep.halfLengthM, sideRadiusM)) <=
        sweep.halfSweepRad
      ) {
        return true;
      }
    }
  }
  return false;
}

function coversPoint(sweep: RotationSweep, point: Point): boolean {
  const { halfLengthM, halfSweepRad } = sweep;
  const x = point.x - sweep.centre.x;
  const y = point.y - sweep.centre.y;
  const distanceM = Math.sqrt(x * x + y * y);
  if (distanceM > sweep.outerRadiusM) {
    return false;
  }
  const innerM = sweep.radiusM - sweep.halfWidthM;
  if (innerM <= 0 && distanceM <= Math.hypot(innerM, halfLengthM)) {
    // The inner end of an implement wider than the turning circle pivots about the centre.
    return true;
  }
  if (distanceM < innerM) {
    return false;
  }
  // At this distance the rectangle spans minRad..maxRad on either side of its axle.
  const minRad = Math.acos(
    Math.min(1, (sweep.radiusM + sweep.halfWidthM) / distanceM),
  );
  const maxRad = Math.min(
    Math.acos(innerM / distanceM),
    Math.asin(Math.min(1, halfLengthM / distanceM)),
  );
  const angleRad = computeAngleFromMiddle(sweep, x, y);
  return (
    minRad <= maxRad &&
    angleRad >= minRad - halfSweepRad &&
    angleRad <= maxRad + halfSweepRad
  );
}

/**
 * Tests exactly whether a rectangle that starts clear of `edge` touches it during `sweep`:
 * contact begins with a corner on the edge, or with an end of the edge on a side.
 */
export function intersectsRotationSweep(
  sweep: RotationSweep,
  edge: Edge,
): boolean {
  return (
    doCornersCrossEdge(sweep, sweep.radiusM + sweep.halfWidthM, edge) ||
    doCornersCrossEdge(sweep, sweep.radiusM - sweep.halfWidthM, edge) ||
    coversPoint(sweep, edge.start) ||
    coversPoint(sweep, edge.end)
  );
}
