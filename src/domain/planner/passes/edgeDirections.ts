import type { Region } from '../../geometry';
import { type Arc, computeCurveLength, createLine } from '../curves/curve';
import { simplifyRing } from '../simplification';

/** Survey noise below this size does not split a side of the field. */
const SIDE_TOLERANCE_M = 0.3;
const MIN_SEPARATION_RAD = 0.001;
const MAIN_SIDE_PERIMETER_RATIO = 0.15;
const MAX_PARALLEL_ERROR_RAD = 0.01;

/** Returns the edges of `region` as lines, longest first. */
export function listSides(region: Region): Arc[] {
  return region
    .flatMap(ring =>
      ring.map((point, index) =>
        createLine(point, ring[(index + 1) % ring.length]),
      ),
    )
    .sort((first, second) => second.lengthM - first.lengthM);
}

/** Returns the distinct directions, within [0, π), of up to `maxCount` sides of `region`, longest first. */
export function listEdgeDirections(region: Region, maxCount: number): number[] {
  const directions: number[] = [];
  for (const { angleRad } of listSides(
    region.map(ring => simplifyRing(ring, SIDE_TOLERANCE_M)),
  )) {
    const directionRad = (angleRad + Math.PI) % Math.PI;
    if (
      directions.length < maxCount &&
      directions.every(
        other => Math.abs(Math.sin(other - directionRad)) > MIN_SEPARATION_RAD,
      )
    ) {
      directions.push(directionRad);
    }
  }
  return directions;
}

/** Returns the directions in which `region` has two long parallel sides. */
export function listMainDirections(region: Region): number[] {
  const sides = listSides(region.slice(0, 1));
  const minLengthM = MAIN_SIDE_PERIMETER_RATIO * computeCurveLength(sides);
  const angles = sides
    .filter(side => side.lengthM >= minLengthM)
    .map(side => side.angleRad);
  return angles.filter((angleRad, index) =>
    angles
      .slice(index + 1)
      .some(
        otherRad =>
          Math.abs(Math.sin(angleRad - otherRad)) < MAX_PARALLEL_ERROR_RAD,
      ),
  );
}

/** Returns `count` equally spaced directions within [0, π). */
export function listUniformDirections(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (index * Math.PI) / count);
}
