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

/** Joins `parts`, each starting where the previous one ends, into one compact polyline. */
export function* createStoredPolyline(
  parts: readonly (readonly Point[])[],
  plane: LocalPlane,
): Task<LatLon[]> {
  const polyline: LatLon[] = [];
  for (const part of parts) {
    for (let index = 0; index < part.length - 1; index += POINTS_PER_STEP) {
      yield 0;
      polyline.pop();
      for (const point of simplifyPolyline(
        part.slice(index, index + POINTS_PER_STEP + 1),
        TOLERANCE_M,
      )) {
        const { lat, lon } = plane.toLatLon(point);
        polyline.push({ lat: roundDegrees(lat), lon: roundDegrees(lon) });
      }
    }
  }
  return polyline;
}
