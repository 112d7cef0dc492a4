import type { LatLon } from '@furrowline/contracts';
import {
  area,
  areaPaths,
  FillRule,
  intersect,
  isPositive,
  union,
} from 'clipper2-ts';
import { createLocalPlane } from '../geodesy/localPlane';
import {
  fromClipperRing,
  offsetRings,
  selectLargestRing,
  toClipperRing,
} from './clipperRings';
import { normalizeFieldRings, type FieldRings } from './fieldRings';
import {
  findCountProblem,
  validateFieldRings,
  type BoundaryProblem,
} from './validateFieldRings';

/** Separates the loops of a boundary where they touch. */
const MARGIN_MM = 3;
/** Tried in order, until rounding leaves no obstacles that touch. */
const OBSTACLE_GROWTHS_MM = [0, 3, 10];
/** Keeps a clipped obstacle strictly inside the boundary. */
const BOUNDARY_CLEARANCE_MM = 10;
const MIN_OBSTACLE_AREA_MM2 = 20_000;
/** A boundary whose largest loop holds less of its area is ambiguous, and is refused. */
const MIN_RETAINED_AREA_RATIO = 0.95;

type RepairResult =
  | (FieldRings & {
      problem: null;
      isBoundaryRepaired: boolean;
      areObstaclesRepaired: boolean;
    })
  | { problem: BoundaryProblem };

function removeSmallLoops(boundary: LatLon[]): LatLon[] {
  const plane = createLocalPlane(boundary[0]);
  const ring = toClipperRing(boundary.map(plane.toPoint));
  const loops = offsetRings(union([ring], FillRule.NonZero), -MARGIN_MM);
  const largestLoop = selectLargestRing(loops);
  if (area(largestLoop) <= MIN_RETAINED_AREA_RATIO * areaPaths(loops)) {
    return boundary;
  }
  return fromClipperRing(
    selectLargestRing(offsetRings([largestLoop], MARGIN_MM)),
    plane,
  );
}

function mergeAndClipObstacles(
  { boundary, obstacles }: FieldRings,
  growthMm: number,
): LatLon[][] {
  const plane = createLocalPlane(boundary[0]);
  const loops = obstacles.flatMap(obstacle =>
    union([toClipperRing(obstacle.map(plane.toPoint))], FillRule.NonZero),
  );
  // Ground that obstacles enclose is unreachable, so holes are filled.
  const merged = offsetRings(loops, growthMm).filter(isPositive);
  const interior = offsetRings(
    [toClipperRing(boundary.map(plane.toPoint))],
    -BOUNDARY_CLEARANCE_MM,
  );
  // The last offset removes the points at which rings touch.
  return offsetRings(intersect(merged, interior, FillRule.NonZero), 1)
    .filter(ring => area(ring) >= MIN_OBSTACLE_AREA_MM2)
    .map(ring => fromClipperRing(ring, plane));
}

/**
 * Makes imported rings, open or closed, pass `validateFieldRings`: removes small
 * loops from the boundary, and untangles, merges and clips the obstacles. Valid
 * input keeps its coordinates.
 */
export function repairFieldRings(input: FieldRings): RepairResult {
  const countProblem = findCountProblem(input);
  if (countProblem) {
    return { problem: countProblem };
  }
  let { boundary, obstacles } = normalizeFieldRings(input);
  let problem = validateFieldRings({ boundary, obstacles: [] });
  const isBoundaryRepaired = problem?.code === 'selfIntersection';
  if (isBoundaryRepaired) {
    boundary = removeSmallLoops(boundary);
    problem = validateFieldRings({ boundary, obstacles: [] });
  }
  if (problem) {
    return { problem };
  }
  if (obstacles.length > 0) {
    problem = validateFieldRings({ boundary, obstacles });
  }
  const areObstaclesRepaired = problem !== null;
  const unrepairedRings = { boundary, obstacles };
  for (const growthMm of OBSTACLE_GROWTHS_MM) {
    if (problem) {
      obstacles = mergeAndClipObstacles(unrepairedRings, growthMm);
      problem = validateFieldRings({ boundary, obstacles });
    }
  }
  return problem
    ? { problem }
    : {
        problem,
        boundary,
        obstacles,
        isBoundaryRepaired,
        areObstaclesRepaired,
      };
}
