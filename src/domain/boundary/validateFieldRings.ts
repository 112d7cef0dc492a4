import {
  MAX_FIELD_VERTEX_COUNT,
  MAX_OBSTACLE_COUNT,
  type LatLon,
  type Point,
} from '@furrowline/contracts';
import { createLocalPlane } from '../geodesy/localPlane';
import { computeBounds, computeSignedArea, isPointInRing } from '../geometry';
import {
  countFieldVertices,
  normalizeFieldRings,
  type FieldRings,
} from './fieldRings';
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
  | 'crossesAntimeridian'
  | 'selfIntersection'
  | 'obstacleOutside'
  | 'obstaclesOverlap';

export interface BoundaryProblem {
  code: BoundaryProblemCode;
  /** The crossing or vertex to mark on the map. */
  position?: LatLon;
}

function computeExtentM(points: readonly Point[]): number {
  const { minX, minY, maxX, maxY } = computeBounds(points);
  return Math.hypot(maxX - minX, maxY - minY);
}

/** Checks only the counts, so that oversized input is refused without reading its vertices. */
export function findCountProblem(rings: FieldRings): BoundaryProblem | null {
  if (rings.obstacles.length > MAX_OBSTACLE_COUNT) {
    return { code: 'tooManyObstacles' };
  }
  return countFieldVertices(rings) > MAX_FIELD_VERTEX_COUNT
    ? { code: 'tooManyVertices' }
    : null;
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
  const vertices = obstacles.map(obstacle => obstacle[0]);
  for (const obstacle of obstacles) {
    if (!isPointInRing(obstacle[0], boundary)) {
      return ['obstacleOutside', obstacle[0]];
    }
    const { minX, maxX } = computeBounds(obstacle);
    const enclosedVertex = vertices.find(
      vertex =>
        vertex.x > minX &&
        vertex.x < maxX &&
        vertex !== obstacle[0] &&
        isPointInRing(vertex, obstacle),
    );
    if (enclosedVertex) {
      return ['obstaclesOverlap', enclosedVertex];
    }
  }
  return null;
}

/**
 * Returns null when the boundary is a simple ring and the obstacles are simple,
 * disjoint and strictly inside it; otherwise the first problem found.
 */
export function validateFieldRings(input: FieldRings): BoundaryProblem | null {
  const countProblem = findCountProblem(input);
  if (countProblem) {
    return countProblem;
  }
  const { boundary, obstacles } = normalizeFieldRings(input);
  const rings = [boundary, ...obstacles];
  if (rings.some(ring => ring.length < 3)) {
    return { code: 'tooFewVertices' };
  }
  const plane = createLocalPlane(boundary[0]);
  const planarRings = rings.map(ring => ring.map(plane.toPoint));
  if (planarRings.some(ring => !(computeExtentM(ring) <= MAX_FIELD_EXTENT_M))) {
    return { code: 'tooLarge' };
  }
  // Maps and thumbnails would join such vertices the long way round the earth.
  if (boundary.some(({ lon }) => Math.abs(lon - boundary[0].lon) > 180)) {
    return { code: 'crossesAntimeridian' };
  }
  const problem = findShapeProblem(planarRings);
  return problem && { code: problem[0], position: plane.toLatLon(problem[1]) };
}
