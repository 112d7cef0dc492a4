import type { Point, RouteSegment } from '@furrowline/contracts';
import { computeDistance } from '../geometry';
import {
  type MeasuredLine,
  measureLine,
  translatePoints,
} from './measuredLine';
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

/** The segments that the terminal is given: the current pass and what follows it automatically. */
export interface SteeringPlan {
  legs: Leg[];
  /** Station of the machine on the first leg when the plan was built. */
  startStationM: number;
  /** False when the plan is cut short, to be extended at the next pass. */
  isComplete: boolean;
}

export interface PlanPosition {
  plan: SteeringPlan;
  legIndex: number;
  stationM: number;
}

/** Working length planned beyond the current pass, which leaves time to upload an extension. */
const LOOK_AHEAD_M = 60;
/** The largest step between two segments that the terminal steers across smoothly. */
const MAX_JOINT_STEP_M = 0.15;

function isContinuous(polylines: Point[][]): boolean {
  return polylines.slice(1).every((points, index) => {
    const previous = polylines[index];
    return (
      computeDistance(previous[previous.length - 1], points[0]) <=
      MAX_JOINT_STEP_M
    );
  });
}

/** Shifts a planned connection as far along with its passes as the field allows. */
function shiftConnection(
  { containment }: RouteModel,
  connection: RouteSegment[],
  shift: Point,
): RouteSegment[] {
  const applyShift = (fraction: number): RouteSegment[] =>
    connection.map(segment => ({
      ...segment,
      points: translatePoints(segment.points, scaleVector(shift, fraction)),
    }));
  return applyShift(
    findLargestFraction(fraction =>
      applyShift(fraction).every(({ points, reverse }) =>
        containment.containsPolyline(points, reverse),
      ),
    ),
  );
}

/** Returns the segments between two passes, or null when the operator turns by hand. */
function connectPasses(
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
    const shifted = shiftConnection(model, planned, to.shift);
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
