import type {
  Point,
  RouteSegment,
  VehicleProfile,
} from '@furrowline/contracts';
import { toRadians } from '../geodesy/angles';
import { movePoint, wrapAngleRad } from '../geometry';
import { toHeadingDeg } from '../planner/curves/heading';
import type { PassPosition } from './approach';
import {
  getPoseAt,
  type MeasuredLine,
  measureLine,
  measureRightward,
  type Pose,
  sliceLine,
} from './measuredLine';
import type { RouteModel } from './routeModel';
import { MAX_JOINT_STEP_M, type PassJoin } from './steeringPlan';

/** A heading error up to this is ordinary parking, and is never refused. */
const ALIGNED_TOLERANCE_RAD = toRadians(15);
const ARC_STEP_RAD = toRadians(1);
/** Travel before the wheels reach their angle. */
const STEERING_LAG_M = 0.15;
const JOIN_CHORD_LENGTH_M = 1;
/** A join starts at most this far beside a diverging machine, within the terminal's engage limit. */
const MAX_DRIFT_M = 2;
/** How far a join swings an overhang beyond the swath that it leaves or enters. */
const JOIN_SWING_M = 0.02;
/** Upper bound of that swing without a join, per metre of cross-track error. */
const STEP_SWING_RATIO = 0.5;
/** Travel within which that swing occurs. */
const STEP_SWING_LENGTH_M = 8;
/** Initial `closingRatio` of a join whose trailing overhang has room to swing. */
const FREE_CLOSING_RATIO = 0.25;

function getOverhangs(
  { frontOverhangM, rearOverhangM }: VehicleProfile,
  { reverse }: RouteSegment,
): { leadM: number; trailM: number } {
  return reverse
    ? { leadM: rearOverhangM, trailM: frontOverhangM }
    : { leadM: frontOverhangM, trailM: rearOverhangM };
}

/** Returns the errors of `pose`, both positive to the left of the travel direction. */
function measureErrors(
  { pass, stationM }: PassPosition,
  pose: Pose,
): { leftM: number; leftRad: number; lineRad: number } {
  const { x, y, directionRad } = getPoseAt(pass.line, stationM);
  const travelRad = pose.directionRad + (pass.segment.reverse ? Math.PI : 0);
  return {
    leftM: measureRightward({ x: x - pose.x, y: y - pose.y }, directionRad),
    leftRad: wrapAngleRad(travelRad - directionRad),
    lineRad: directionRad,
  };
}

/** Returns whether turning parallel to the pass, at the turning radius, takes the leading edge no further out of the field. */
export function canStraighten(
  { vehicle, leadingEdgeContainment }: RouteModel,
  position: PassPosition,
  pose: Pose,
): boolean {
  const { leftRad, lineRad } = measureErrors(position, pose);
  const startRad = Math.abs(leftRad);
  if (startRad <= ALIGNED_TOLERANCE_RAD) {
    return true;
  }
  const { line, segment } = position.pass;
  const { turnRadiusM } = vehicle;
  const { leadM } = getOverhangs(vehicle, segment);
  const sign = Math.sign(leftRad);
  const outwardRad = (sign * Math.PI) / 2;
  const arcStart = movePoint(pose, lineRad + leftRad, STEERING_LAG_M);
  const centre = movePoint(
    arcStart,
    lineRad + leftRad + outwardRad,
    -turnRadiusM,
  );
  // Below this heading error, the outer corner moves back towards the line.
  const peakRad = Math.atan2(leadM, turnRadiusM + vehicle.implementWidthM / 2);
  const remainingM = line.lengthM - position.stationM;
  const endRad = Math.asin(
    Math.max(0, Math.sin(startRad) - remainingM / turnRadiusM),
  );
  let wasInside = false;
  for (let errorRad = startRad; errorRad >= endRad; errorRad -= ARC_STEP_RAD) {
    const travelRad = lineRad + sign * errorRad;
    const axle = movePoint(centre, travelRad + outwardRad, turnRadiusM);
    const isInside = leadingEdgeContainment.containsPose(
      movePoint(axle, travelRad, leadM),
      toHeadingDeg(travelRad),
    );
    const isAtPeak = errorRad >= peakRad && errorRad < peakRad + ARC_STEP_RAD;
    if (!isInside && (wasInside || isAtPeak)) {
      return false;
    }
    wasInside = isInside;
  }
  return true;
}

/** Returns the stations of the vertices of `line`, with long chords subdivided. */
function listJoinStations({ stationsM }: MeasuredLine): number[] {
  return stationsM.flatMap((stationM, index) => {
    const chordM = (stationsM[index + 1] ?? stationM) - stationM;
    const partCount = Math.max(1, Math.ceil(chordM / JOIN_CHORD_LENGTH_M));
    return Array.from(
      { length: partCount },
      (_, partIndex) => stationM + (chordM * partIndex) / partCount,
    );
  });
}

/**
 * Plans a gradual way from `pose` onto a pass, where the terminal's own would swing an
 * overhang over an edge. Returns null when no join is needed or none is inside the field.
 */
export function planJoin(
  { vehicle, containment, joinContainment }: RouteModel,
  position: PassPosition,
  pose: Pose,
): PassJoin | 'passTooShort' | null {
  const { stationM, pass } = position;
  const { line, segment } = pass;
  const { turnRadiusM } = vehicle;
  const { leftM, leftRad, lineRad } = measureErrors(position, pose);
  const straightenedM =
    leftM +
    Math.sign(leftRad) *
      Math.min(MAX_DRIFT_M, turnRadiusM * (1 - Math.cos(leftRad)));
  const offsetM =
    Math.abs(straightenedM) > Math.abs(leftM) ? straightenedM : leftM;
  const errorM = Math.abs(offsetM);
  if (errorM <= MAX_JOINT_STEP_M) {
    return null;
  }
  const shiftPoint = (point: Point, distanceM: number): Point =>
    movePoint(point, lineRad + (Math.sign(offsetM) * Math.PI) / 2, distanceM);
  // Excludes the ground under the machine, and the edge at which the pass ends.
  const { leadM, trailM } = getOverhangs(vehicle, segment);
  const swingEndM = Math.min(
    line.lengthM - leadM,
    stationM + trailM + STEP_SWING_LENGTH_M,
  );
  const swingPoints = sliceLine(
    line,
    Math.min(stationM + trailM, swingEndM - JOIN_CHORD_LENGTH_M),
    swingEndM,
  );
  const [isLeadClear, isTrailClear] = [
    -STEP_SWING_RATIO,
    1 + STEP_SWING_RATIO,
  ].map(ratio =>
    containment.containsPolyline(
      swingPoints.map(point => shiftPoint(point, ratio * errorM)),
      segment.reverse,
    ),
  );
  if (isLeadClear && isTrailClear) {
    return null;
  }

  // On a logistic curve whose scale exceeds both overhangs, they stay between the two swaths.
  const scaleM =
    Math.max(leadM, trailM, turnRadiusM / 2) + JOIN_CHORD_LENGTH_M / 2;
  const amplitudeM = errorM + JOIN_SWING_M;
  // A closing ratio is an initial gradient, in units of `amplitudeM / scaleM`.
  const maxLengthM = line.lengthM - stationM - JOIN_CHORD_LENGTH_M;
  const requiredRatio =
    errorM / JOIN_SWING_M / Math.expm1(Math.max(0, maxLengthM) / scaleM);
  const closingRad = -Math.sign(offsetM) * leftRad;
  const minRatio =
    isTrailClear && closingRad > -ALIGNED_TOLERANCE_RAD
      ? Math.max(FREE_CLOSING_RATIO, requiredRatio)
      : JOIN_SWING_M / amplitudeM;
  const headingRatio = (Math.tan(closingRad) * scaleM) / amplitudeM;
  const closingRatio = Math.min(1, Math.max(minRatio, headingRatio));
  if (closingRatio < requiredRatio) {
    return 'passTooShort';
  }
  const endM =
    stationM + scaleM * Math.log1p(errorM / JOIN_SWING_M / closingRatio);
  const part = measureLine(sliceLine(line, stationM, endM));
  const stationsM = listJoinStations(part);
  const points = stationsM.map(partStationM =>
    shiftPoint(
      getPoseAt(part, partStationM),
      amplitudeM / (1 + closingRatio * Math.expm1(partStationM / scaleM)) -
        JOIN_SWING_M,
    ),
  );
  const isInside = joinContainment.containsPolyline(
    points.filter((_, index) => stationsM[index] >= trailM),
    segment.reverse,
  );
  const restPoints = sliceLine(line, endM, line.lengthM).slice(1);
  return isInside
    ? { line: measureLine(points.concat(restPoints)), startStationM: stationM }
    : null;
}
