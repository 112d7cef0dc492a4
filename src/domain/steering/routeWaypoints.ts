import type { Point, RouteSegment } from '@furrowline/contracts';
import { computeDistance, interpolatePoint } from '../geometry/point';

/** Consecutive edges are merged up to this length, which bounds the waypoints per metre. */
const MERGED_EDGE_LENGTH_M = 0.4;
/** Millimetre rounding would distort the direction of a shorter edge. */
const MIN_EDGE_LENGTH_M = 0.05;
/** A lateral step between two segments is spread over this many times its size. */
const STEP_RAMP_RATIO = 8;

/** A position along a route. */
export interface RouteProgress {
  segmentIndex: number;
  /** Distance from the first point of the segment. */
  distanceM: number;
}

export interface Waypoint extends Point {
  /** Travel direction on the edge that ends at this waypoint. */
  reverse: boolean;
}

/** A waypoint with the part of its segment that the edge ending at it spans. */
export interface RouteWaypoint extends Waypoint {
  segmentIndex: number;
  startDistanceM: number;
  endDistanceM: number;
}

/** Finds the point `distanceM` along `points`, moved back where too little of its edge would remain. */
function locateStart(
  points: readonly Point[],
  distanceM: number,
): { point: Point; nextIndex: number; distanceM: number } {
  let nextIndex = 1;
  let edgeStartM = 0;
  let edgeLengthM = computeDistance(points[0], points[1]);
  while (
    nextIndex < points.length - 1 &&
    edgeStartM + edgeLengthM < distanceM
  ) {
    edgeStartM += edgeLengthM;
    edgeLengthM = computeDistance(points[nextIndex], points[nextIndex + 1]);
    nextIndex += 1;
  }
  const offsetM = Math.max(
    0,
    Math.min(distanceM - edgeStartM, edgeLengthM - MERGED_EDGE_LENGTH_M),
  );
  const fraction = offsetM > 0 ? offsetM / edgeLengthM : 0;
  return {
    point: interpolatePoint(points[nextIndex - 1], points[nextIndex], fraction),
    nextIndex,
    distanceM: edgeStartM + offsetM,
  };
}

/** Lazily yields the waypoints of `segments` from `start` to the next `manual` segment or the end. */
export function* generateWaypoints(
  segments: RouteSegment[],
  start: RouteProgress,
): Generator<RouteWaypoint, void> {
  let lastWaypoint: Point | null = null;
  for (
    let segmentIndex = start.segmentIndex;
    segmentIndex < segments.length && segments[segmentIndex].kind !== 'manual';
    segmentIndex += 1
  ) {
    const { points, reverse } = segments[segmentIndex];
    const entry = locateStart(
      points,
      lastWaypoint
        ? computeDistance(lastWaypoint, points[0]) * STEP_RAMP_RATIO
        : start.distanceM,
    );
    let previousPoint = entry.point;
    let startDistanceM = 0;
    let endDistanceM = entry.distanceM;
    const createWaypoint = ({ x, y }: Point): RouteWaypoint => ({
      x,
      y,
      reverse,
      segmentIndex,
      startDistanceM,
      endDistanceM,
    });
    if (
      !lastWaypoint ||
      isWaypointNeeded(lastWaypoint, entry.point, points[entry.nextIndex])
    ) {
      lastWaypoint = previousPoint;
      yield createWaypoint(previousPoint);
      startDistanceM = endDistanceM;
    }
    for (let index = entry.nextIndex; index < points.length; index += 1) {
      const point = points[index];
      endDistanceM += computeDistance(previousPoint, point);
      previousPoint = point;
      if (isWaypointNeeded(lastWaypoint, point, points[index + 1])) {
        yield createWaypoint(point);
        lastWaypoint = point;
        startDistanceM = endDistanceM;
      }
    }
  }
}

function isWaypointNeeded(
  lastWaypoint: Point,
  point: Point,
  nextPoint: Point | undefined,
): boolean {
  const edgeLengthM = computeDistance(lastWaypoint, point);
  return (
    edgeLengthM >= MIN_EDGE_LENGTH_M &&
    (!nextPoint ||
      edgeLengthM + computeDistance(point, nextPoint) > MERGED_EDGE_LENGTH_M)
  );
}
