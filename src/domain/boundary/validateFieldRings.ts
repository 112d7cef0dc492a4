import {
  MAX_FIELD_VERTEX_COUNT,
  MAX_OBSTACLE_COUNT,
  type LatLon,
  type Point,
} from '@furrowline/contracts';
import { computeDistanceM } from '../geodesy/geodesic';
import { createLocalPlane } from '../geodesy/localPlane';
import { computeBounds, computeSignedArea, isPointInRing } from '../geometry';
import { normalizeFieldRings, type FieldRings } from './fieldRings';
import { findCrossing } from './findCrossing';

/** Upper bound on the diagonal of a field's bounding box. */
export const MAX_FIELD_EXTENT_M = 10_000;
const MIN_BOUNDARY_AREA_M2 = 4;
const MIN_OBSTACLE_AREA_M2 = 0.01;

export type BoundaryProblemCode =
  | 'tooFewVertices'
  | 'tooManyVertices'
  | 'tooManyObstacles'
  | 'tooLarge'
  | 'tooSmall'
  | 'selfIntersection'
  | 'obstacleOutside'
  | 'obstaclesOverlap';

export interface BoundaryProblem {
  code: BoundaryProblemCode;
  /** The crossing or vertex to mark on the map. */
  position?: LatLon;
}

function computeExtentM(positions: readonly LatLon[]): number {
  const { minX, minY, maxX, maxY } = computeBounds(
    positions.map(({ lat, lon }) => ({ x: lon, y: lat })),
  );
  return computeDistanceM({ lat: minY, lon: minX }, { lat: maxY, lon: maxX });
}

function findLimitProblem(rings: LatLon[][]): BoundaryProblemCode | null {
  const vertices = rings.flat();
  if (vertices.length > MAX_FIELD_VERTEX_COUNT) {
    return 'tooManyVertices';
  }
  if (rings.length - 1 > MAX_OBSTACLE_COUNT) {
    return 'tooManyObstacles';
  }
  if (rings.some(ring => ring.length < 3)) {
    return 'tooFewVertices';
  }
  return computeExtentM(vertices) <= MAX_FIELD_EXTENT_M ? null : 'tooLarge';
}

/** `rings[0]` is the boundary. */
function findShapeProblem(
  rings: Point[][],
): [BoundaryProblemCode, Point] | null {
  const crossing = findCrossing(rings);
  if (crossing) {
    const [first, second] = crossing.ringIndices;
    const pairCode = first === 0 ? 'obstacleOutside' : 'obstaclesOverlap';
    return [first === second ? 'selfIntersection' : pairCode, crossing.point];
  }
  const smallRing = rings.find(
    (ring, index) =>
      Math.abs(computeSignedArea(ring)) <
      (index === 0 ? MIN_BOUNDARY_AREA_M2 : MIN_OBSTACLE_AREA_M2),
  );
  if (smallRing) {
    return ['tooSmall', smallRing[0]];
  }
  // No edges cross, so one vertex decides whether a ring is inside another.
  const [boundary, ...obstacles] = rings;
  for (const obstacle of obstacles) {
    const [vertex] = obstacle;
    if (!isPointInRing(vertex, boundary)) {
      return ['obstacleOutside', vertex];
    }
    if (
      obstacles.some(
        other => other !== obstacle && isPointInRing(vertex, other),
      )
    ) {
      return ['obstaclesOverlap', vertex];
    }
  }
  return null;
}

/**
 * Returns null when the boundary is a simple ring and the obstacles are simple,
 * disjoint and strictly inside it; otherwise the first problem found.
 */
export function validateFieldRings(input: FieldRings): BoundaryProblem | null {
  const { boundary, obstacles } = normalizeFieldRings(input);
  const rings = [boundary, ...obstacles];
  const limitCode = findLimitProblem(rings);
  if (limitCode) {
    return { code: limitCode };
  }
  const plane = createLocalPlane(boundary[0]);
  const problem = findShapeProblem(rings.map(ring => ring.map(plane.toPoint)));
  return problem && { code: problem[0], position: plane.toLatLon(problem[1]) };
}
