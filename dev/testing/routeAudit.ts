// Checks a route by brute force, with none of the planner's own collision code.
import type {
  Point,
  Route,
  RouteSegment,
  SegmentKind,
} from '@furrowline/contracts';
import { isReplayedPath } from '../../src/domain/planner/pathKinds';
import { createLocalPlane } from '../../src/domain/geodesy/localPlane';
import {
  computeDirectionRad,
  computeDistance,
  findSegmentIntersection,
  interpolatePoint,
  isPointInRegion,
  isPointInRing,
  listBoundsCorners,
  type Region,
  rotatePoints,
  wrapAngleRad,
} from '../../src/domain/geometry';
import {
  type PlanRequest,
  planRoute,
  type RoutePlan,
} from '../../src/domain/planner';
import { runTaskSync } from '../../src/domain/tasks';

interface Chord {
  start: Point;
  end: Point;
  lengthM: number;
  facingRad: number;
  reverse: boolean;
}

const MAX_CURVE_CHORD_M = 0.5;
const CONTAINMENT_TOLERANCE_M = 0.02;
/** A recording does not hold the exact pose at which the machine changed gear. */
const RECORDED_CUSP_TOLERANCE_RAD = 0.5;

function listChords({ points, reverse }: RouteSegment): Chord[] {
  return points.slice(1).map((end, index) => ({
    start: points[index],
    end,
    lengthM: computeDistance(points[index], end),
    facingRad:
      computeDirectionRad(points[index], end) + (reverse ? Math.PI : 0),
    reverse,
  }));
}

function isFootprintInside(
  chord: Chord,
  region: Region,
  { vehicle }: PlanRequest,
): boolean {
  const centre = interpolatePoint(chord.start, chord.end, 0.5);
  const sweepM =
    (chord.lengthM > MAX_CURVE_CHORD_M ? chord.lengthM / 2 : 0) -
    CONTAINMENT_TOLERANCE_M;
  const halfWidthM = vehicle.implementWidthM / 2 - CONTAINMENT_TOLERANCE_M;
  const bounds = {
    minX: -vehicle.rearOverhangM - sweepM,
    minY: -halfWidthM,
    maxX: vehicle.frontOverhangM + sweepM,
    maxY: halfWidthM,
  };
  const corners = rotatePoints(listBoundsCorners(bounds), chord.facingRad).map(
    ({ x, y }) => ({ x: x + centre.x, y: y + centre.y }),
  );
  const crossesSide = (start: Point, end: Point): boolean =>
    corners.some((corner, index) =>
      findSegmentIntersection(corner, corners[(index + 1) % 4], start, end),
    );
  return (
    isPointInRegion(centre, region) &&
    !region.some(
      ring =>
        isPointInRing(ring[0], corners) ||
        ring.some((point, index) =>
          crossesSide(point, ring[(index + 1) % ring.length]),
        ),
    )
  );
}

function isBendDrivable(
  previous: Chord,
  chord: Chord,
  { vehicle, path }: PlanRequest,
): boolean {
  const arcM =
    (Math.min(previous.lengthM, MAX_CURVE_CHORD_M) +
      Math.min(chord.lengthM, MAX_CURVE_CHORD_M)) /
    2;
  const toleranceRad =
    previous.reverse !== chord.reverse && isReplayedPath(path)
      ? RECORDED_CUSP_TOLERANCE_RAD
      : 0.005;
  return (
    Math.abs(wrapAngleRad(chord.facingRad - previous.facingRad)) <=
    arcM / vehicle.turnRadiusM + toleranceRad
  );
}

/** Returns one line for each segment that has a gap, leaves the field or bends tighter than the turning radius. */
export function auditRoute(
  request: PlanRequest,
  { origin, segments }: Route,
): string[] {
  const { toPoint } = createLocalPlane(origin);
  const region = [request.field.boundary, ...request.field.obstacles].map(
    ring => ring.map(toPoint),
  );
  const violations = new Set<string>();
  let previous: Chord | null = null;
  segments.forEach((segment, index) => {
    const label = `${segment.kind} ${index}`;
    if (
      index > 0 &&
      computeDistance(segments[index - 1].points.at(-1)!, segment.points[0]) > 0
    ) {
      violations.add(`${label} starts after a gap`);
    }
    if (segment.kind === 'manual') {
      previous = null;
      return;
    }
    for (const chord of listChords(segment)) {
      if (!isFootprintInside(chord, region, request)) {
        violations.add(`${label} leaves the field`);
      }
      if (previous && !isBendDrivable(previous, chord, request)) {
        violations.add(`${label} bends too tightly`);
      }
      previous = chord;
    }
  });
  return [...violations];
}

/** Plans `request`, and throws unless its route passes `auditRoute`. */
export function planAuditedRoute(
  request: PlanRequest,
): RoutePlan & { listSegments: (kind: SegmentKind) => RouteSegment[] } {
  const plan = runTaskSync(planRoute(request));
  const violations = auditRoute(request, plan.route);
  if (violations.length > 0) {
    throw new Error(violations.join('\n'));
  }
  return {
    ...plan,
    listSegments: kind =>
      plan.route.segments.filter(segment => segment.kind === kind),
  };
}
