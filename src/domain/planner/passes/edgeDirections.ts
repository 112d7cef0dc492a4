import {
  computeDirectionRad,
  computeDistance,
  type Region,
  simplifyPolyline,
} from '../../geometry';

/** Survey noise below this size does not split a side of the field. */
const SIDE_TOLERANCE_M = 0.3;
const MIN_SEPARATION_RAD = 0.001;

/** Returns the distinct directions, within [0, π), of up to `maxCount` sides of `region`, longest first. */
export function listEdgeDirections(region: Region, maxCount: number): number[] {
  const sides = region.flatMap(ring => {
    const points = simplifyPolyline([...ring, ring[0]], SIDE_TOLERANCE_M);
    return points.slice(1).map((end, index) => ({
      directionRad:
        (computeDirectionRad(points[index], end) + Math.PI) % Math.PI,
      lengthM: computeDistance(points[index], end),
    }));
  });
  sides.sort((first, second) => second.lengthM - first.lengthM);
  const directions: number[] = [];
  for (const { directionRad } of sides) {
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

/** Returns `count` equally spaced directions within [0, π). */
export function listUniformDirections(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (index * Math.PI) / count);
}
