import { movePoint, wrapAngleRad } from '../geometry';
import { clamp } from '../steering/bicycleModel';
import type { PassPosition } from './approach';
import type { MachineMotion } from './guidance';
import {
  getPoseAt,
  type MeasuredLine,
  measureLine,
  measureRightward,
  type Pose,
  sliceLine,
} from './measuredLine';
import type { RouteModel } from './routeModel';
import type { PassJoin } from './steeringPlan';

const CHORD_LENGTH_M = 0.5;
const MAX_LENGTH_M = 150;
/** How far a join swings an overhang beyond the swath that it leaves or enters. */
const SWING_M = 0.02;
const MAX_LATERAL_ACCELERATION_MPS2 = 1;
const END_OFFSET_M = 0.005;
const END_ANGLE_RAD = 0.02;

export interface JoinShape {
  /** Multiplies the curve's length. From 1 up, the leading overhang stays within the new swath. */
  lengthRatio: number;
  /** The initial gradient, from 0 for a logistic curve, which spares the trailing overhang, to 1 for an exponential. */
  closingRatio: number;
}

/** Returns the errors of `pose`, both positive to the left of the travel direction. */
export function measurePassErrors(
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

/** Returns the stations of the vertices of `line`, with long chords subdivided. */
function listJoinStations({ stationsM }: MeasuredLine): number[] {
  return stationsM.flatMap((stationM, index) => {
    const chordM = (stationsM[index + 1] ?? stationM) - stationM;
    const partCount = Math.max(1, Math.ceil(chordM / CHORD_LENGTH_M));
    return Array.from(
      { length: partCount },
      (_, partIndex) => stationM + (chordM * partIndex) / partCount,
    );
  });
}

/** Integrates the offset over `stationsM`, and stops early where it has closed. */
function listOffsets(
  stationsM: number[],
  { leftM, leftRad }: { leftM: number; leftRad: number },
  scaleM: number,
  closingRatio: number,
  radiusM: number,
): number[] {
  const offsetsM = [leftM];
  let peakM = 0;
  for (let index = 1; index < stationsM.length; index++) {
    const side = leftM < 0 ? -1 : 1;
    const amplitudeM = Math.abs(leftM) + SWING_M;
    peakM = Math.max(peakM, amplitudeM);
    // The heading is kept while its gradient is between the logistic's and the exponential's.
    const initialRatio = Math.max(closingRatio, SWING_M / peakM);
    const minRatio = 1 - (amplitudeM / peakM) * (1 - initialRatio);
    const closingRad = clamp(
      -side * leftRad,
      Math.atan((minRatio * amplitudeM) / scaleM),
      Math.atan(amplitudeM / scaleM),
    );
    const stepM = stationsM[index] - stationsM[index - 1];
    const maxTurnRad = stepM / Math.cos(leftRad) / radiusM;
    const turnRad = clamp(
      -side * closingRad - leftRad,
      -maxTurnRad,
      maxTurnRad,
    );
    leftM += stepM * Math.tan(leftRad + turnRad / 2);
    leftRad += turnRad;
    if (Math.abs(leftM) < END_OFFSET_M && Math.abs(leftRad) < END_ANGLE_RAD) {
      return [...offsetsM, 0];
    }
    peakM = leftM * side < 0 ? 0 : peakM;
    offsetsM.push(leftM);
  }
  return offsetsM;
}

/**
 * Builds a curve from the machine onto a pass. It starts along the machine's heading, so the
 * terminal follows it by its curvature, at any gain. Returns null when it ends over `maxEndOffsetM` off the pass.
 */
export function buildJoinCurve(
  { vehicle }: RouteModel,
  position: PassPosition,
  motion: MachineMotion,
  { lengthRatio, closingRatio }: JoinShape,
  maxEndOffsetM: number,
): PassJoin | null {
  const {
    stationM,
    pass: { line },
  } = position;
  const { turnRadiusM, frontOverhangM, rearOverhangM } = vehicle;
  const errors = measurePassErrors(position, motion);
  const part = measureLine(
    sliceLine(line, stationM, Math.min(line.lengthM, stationM + MAX_LENGTH_M)),
  );
  const stationsM = listJoinStations(part);
  const offsetsM = listOffsets(
    stationsM,
    errors,
    lengthRatio * Math.max(frontOverhangM, rearOverhangM, turnRadiusM / 2) +
      CHORD_LENGTH_M,
    closingRatio,
    Math.max(turnRadiusM, motion.speedMps ** 2 / MAX_LATERAL_ACCELERATION_MPS2),
  );
  const lastIndex = offsetsM.length - 1;
  if (
    line.lengthM - stationM < CHORD_LENGTH_M ||
    Math.abs(offsetsM[lastIndex]) > maxEndOffsetM
  ) {
    return null;
  }
  const points = offsetsM.map((leftM, index) =>
    movePoint(
      getPoseAt(part, stationsM[index]),
      errors.lineRad + Math.PI / 2,
      leftM,
    ),
  );
  const curveLengthM = stationsM[lastIndex];
  const endM = stationM + curveLengthM;
  const restPoints =
    line.lengthM - endM > END_OFFSET_M
      ? sliceLine(line, endM, line.lengthM).slice(1)
      : [];
  return {
    line: measureLine(points.concat(restPoints)),
    startStationM: stationM,
    curveLengthM,
  };
}
