import type { LatLon, Point } from '@furrowline/contracts';
import { createLocalPlane } from '../../geodesy/localPlane';
import {
  computeDirectionRad,
  computeDistance,
  movePoint,
  wrapAngleRad,
} from '../../geometry';

/** Shorter segments take their direction from rounding. */
const MIN_SEGMENT_LENGTH_M = 0.005;
/** Limits a mitre to twice the offset. */
const MIN_MITRE_COSINE = 0.5;
const LOOP_TOLERANCE_M = 0.01;

/** Returns whether `point`, shifted from `line[index]`, has landed within `radiusM` of a neighbouring vertex. */
function isInsideCorner(
  point: Point,
  line: Point[],
  index: number,
  radiusM: number,
): boolean {
  return [-1, 1].some(step => {
    for (
      let other = index + step;
      line[other] && computeDistance(line[index], line[other]) < 3 * radiusM;
      other += step
    ) {
      if (computeDistance(point, line[other]) < radiusM - LOOP_TOLERANCE_M) {
        return true;
      }
    }
    return false;
  });
}

/** Moves a line by `offsetM` to the right of its direction, without the loops that tight corners would form. */
export function shiftLine(positions: LatLon[], offsetM: number): LatLon[] {
  const plane = createLocalPlane(positions[0]);
  const line: Point[] = [];
  for (const point of positions.map(plane.toPoint)) {
    if (
      line.length === 0 ||
      computeDistance(line[line.length - 1], point) >= MIN_SEGMENT_LENGTH_M
    ) {
      line.push(point);
    }
  }
  if (offsetM === 0 || line.length < 2) {
    return positions;
  }
  const directionsRad = line
    .slice(1)
    .map((end, index) => computeDirectionRad(line[index], end));
  return line
    .map((point, index) => {
      const incomingRad = directionsRad[index - 1] ?? directionsRad[index];
      const halfTurnRad =
        wrapAngleRad((directionsRad[index] ?? incomingRad) - incomingRad) / 2;
      const mitreM =
        offsetM / Math.max(Math.cos(halfTurnRad), MIN_MITRE_COSINE);
      return movePoint(point, incomingRad + halfTurnRad - Math.PI / 2, mitreM);
    })
    .filter(
      (point, index) =>
        index === 0 ||
        index === line.length - 1 ||
        !isInsideCorner(point, line, index, Math.abs(offsetM)),
    )
    .map(plane.toLatLon);
}
