import type { Point, RouteSegment } from '@furrowline/contracts';
import { computeDistance, interpolatePoint } from '../geometry';
import type { RouteProgress } from '../steering/routeWaypoints';
import { type MeasuredLine, measureLine } from './measuredLine';
import {
  findNextPass,
  isPlannedSuccessor,
  type RouteContext,
} from './nextPass';
import {
  findLargestFraction,
  type FittedPass,
  scaleVector,
} from './passFitting';
import type { RouteModel } from './routeModel';

export interface Leg {
  segment: RouteSegment;
  line: MeasuredLine;
  /** The pass that this leg is or, on a connection, leads to. */
  pass: FittedPass;
}

/** A line that leads from the machine onto a pass, and follows it to its end. */
export interface PassJoin {
  line: MeasuredLine;
  /** Station on the pass beside the start of `line`; negative on the lead-in. */
  startStationM: number;
  /** Length of the pass beside which `line` is still off it. */
  curveLengthM: number;
}

/** The segments that the terminal is given: the current pass and what follows it automatically. */
export interface SteeringPlan {
  legs: Leg[];
  /** Station of the machine on the first leg when the plan was built. */
  startStationM: number;
  /** False when the plan is cut short, to be extended at the next pass. */
  isComplete: boolean;
  /** Steered instead of the first leg. */
  join?: PassJoin | null;
}

export interface PlanPosition {
  plan: SteeringPlan;
  legIndex: number;
  stationM: number;
  /** The same position on `getSteeredRoute(plan)`. */
  routeProgress: RouteProgress;
}

/** Working length planned beyond the current pass, which leaves time to upload an extension. */
const LOOK_AHEAD_M = 60;
/** The largest step between two segments that the terminal steers across smoothly. */
export const MAX_JOINT_STEP_M = 0.15;
/** The largest change of shift per metre of a connection, which bounds its change of curvature. */
const MAX_SHIFT_GRADIENT = 0.03;

function isContinuous(polylines: Point[][]): boolean {
  return polylines.slice(1).every((points, index) => {
    const previous = polylines[index];
    return (
      computeDistance(previous[previous.length - 1], points[0]) <=
      MAX_JOINT_STEP_M
    );
  });
}

/** Shifts a planned connection by a vector that changes linearly from `startShift` to `endShift`. */
function shiftConnection(
  connection: RouteSegment[],
  startShift: Point,
  endShift: Point,
): RouteSegment[] {
  const { stationsM, lengthM } = measureLine(
    connection.flatMap(({ points }) => points),
  );
  const blendLengthM = Math.max(
    lengthM,
    computeDistance(startShift, endShift) / MAX_SHIFT_GRADIENT,
  );
  let pointIndex = 0;
  return connection.map(segment => ({
    ...segment,
    points: segment.points.map(({ x, y }) => {
      const fraction = stationsM[pointIndex++] / blendLengthM;
      const shift = interpolatePoint(startShift, endShift, fraction);
      return { x: x + shift.x, y: y + shift.y };
    }),
  }));
}

/** Moves a planned connection as far along with its two passes as the field allows. */
function fitConnection(
  { containment }: RouteModel,
  connection: RouteSegment[],
  from: FittedPass,
  to: FittedPass,
): RouteSegment[] {
  const applyShift = (fraction: number): RouteSegment[] =>
    shiftConnection(
      connection,
      scaleVector(from.shift, fraction),
      scaleVector(to.shift, fraction),
    );
  return applyShift(
    findLargestFraction(fraction =>
      applyShift(fraction).every(({ points, reverse }) =>
        containment.containsPolyline(points, reverse),
      ),
    ),
  );
}

/** Returns the segments between two passes, or null when the operator turns by hand. */
export function connectPasses(
  model: RouteModel,
  from: FittedPass,
  to: FittedPass,
): RouteSegment[] | null {
  if (isPlannedSuccessor(model, from, to.segmentIndex)) {
    const planned = model.segments.slice(
      from.segmentIndex + 1,
      to.segmentIndex,
    );
    if (planned.some(segment => segment.kind === 'manual')) {
      return null;
    }
    const shifted = fitConnection(model, planned, from, to);
    if (
      isContinuous(
        [from.segment, ...shifted, to.segment].map(({ points }) => points),
      )
    ) {
      return shifted;
    }
  }
  return model.planConnection(from.line, to.line);
}

export function buildSteeringPlan(
  context: RouteContext,
  firstPass: FittedPass,
  startStationM: number,
): SteeringPlan {
  const legs: Leg[] = [];
  const isPlanned = (segmentIndex: number): boolean =>
    legs.some(leg => leg.pass.segmentIndex === segmentIndex);
  let lookAheadM = 0;
  for (let pass = firstPass; ; ) {
    legs.push({ segment: pass.segment, line: pass.line, pass });
    if (lookAheadM >= LOOK_AHEAD_M) {
      return { legs, startStationM, isComplete: false };
    }
    const next = findNextPass(context, pass, isPlanned);
    const connection = next && connectPasses(context.model, pass, next);
    if (!next || !connection) {
      return { legs, startStationM, isComplete: true };
    }
    for (const segment of connection) {
      legs.push({ segment, line: measureLine(segment.points), pass: next });
    }
    pass = next;
    lookAheadM += next.line.lengthM;
  }
}

/** Returns the segments that the terminal steers, and the distance along the first at which it starts. */
export function getSteeredRoute({ legs, join, startStationM }: SteeringPlan): {
  segments: RouteSegment[];
  distanceM: number;
} {
  return {
    segments: legs.map(({ segment }, index) =>
      join && index === 0 ? { ...segment, points: join.line.points } : segment,
    ),
    distanceM: join ? 0 : startStationM,
  };
}

/** Converts a distance along a segment of `getSteeredRoute` to a station on its leg. */
export function toLegStation(
  { legs, join }: SteeringPlan,
  legIndex: number,
  distanceM: number,
): number {
  if (!join || legIndex > 0) {
    return distanceM;
  }
  const { line, startStationM } = join;
  const ratio = (legs[0].line.lengthM - startStationM) / line.lengthM;
  return Math.max(0, startStationM + distanceM * ratio);
}
