import type { LatLon, Point } from '@furrowline/contracts';
import { roundDegrees } from '../../geodesy/angles';
import type { LocalPlane } from '../../geodesy/localPlane';
import type { Task } from '../../tasks';
import { simplifyInSteps } from '../simplification';

const TOLERANCE_M = 0.05;
const POINTS_PER_STEP = 500;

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
