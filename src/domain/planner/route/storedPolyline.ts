import type { LatLon, Point } from '@furrowline/contracts';
import type { LocalPlane } from '../../geodesy/localPlane';
import { simplifyPolyline } from '../../geometry';
import type { Task } from '../../tasks';

const TOLERANCE_M = 0.05;
const POINTS_PER_STEP = 500;
/** Nine decimals of a degree resolve 0.1 mm. */
const UNITS_PER_DEGREE = 1e9;

function roundDegrees(valueDeg: number): number {
  return Math.round(valueDeg * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}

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

/** Joins `parts`, each starting where the previous one ends, into one compact polyline. */
export function* createStoredPolyline(
  parts: readonly (readonly Point[])[],
  plane: LocalPlane,
): Task<LatLon[]> {
  const polyline: LatLon[] = [];
  for (const part of parts) {
    polyline.pop();
    for (const point of yield* simplifyInSteps(part, TOLERANCE_M)) {
      const { lat, lon } = plane.toLatLon(point);
      if (
        polyline.push({ lat: roundDegrees(lat), lon: roundDegrees(lon) }) %
          POINTS_PER_STEP ===
        0
      ) {
        yield 0;
      }
    }
  }
  return polyline;
}
