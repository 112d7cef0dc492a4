import { toDegrees } from '../geodesy/angles';
import {
  computeDirectionRad,
  computeDistance,
  wrapAngleRad,
} from '../geometry';
import { toHeadingDeg } from '../planner/curves/heading';
import type { Approach } from './guidance';
import { getPoseAt, type Pose } from './measuredLine';
import { findNextPass, type RouteContext } from './nextPass';
import { type FittedPass, toFittedStation } from './passFitting';
import type { RouteModel } from './routeModel';
import { listRemainingIndexes } from './workProgress';

export interface PassPosition {
  pass: FittedPass;
  stationM: number;
}

function findSelectedPass(
  { model, progress, fitPass }: RouteContext,
  passNumber: number,
  pose: Pose | null,
): FittedPass | null {
  const segmentIndex = [
    ...listRemainingIndexes(model, progress),
    ...model.workingIndexes,
  ].find(index => model.segments[index].passNumber === passNumber);
  if (segmentIndex === undefined) {
    return null;
  }
  const { kind, points } = model.segments[segmentIndex];
  const isOpposite =
    kind === 'pass' &&
    pose !== null &&
    computeDistance(pose, points[points.length - 1]) <
      computeDistance(pose, points[0]);
  return (
    fitPass({ segmentIndex, isOpposite }) ??
    fitPass({ segmentIndex, isOpposite: false })
  );
}

/** Returns where work continues: on the selected pass, where steering ended, or on the next pass. */
export function findTarget(
  context: RouteContext,
  selectedPassNumber: number | null,
  pose: Pose | null,
): PassPosition {
  const { model, progress, fitPass } = context;
  const { cursor, segmentStates } = progress;
  const selected =
    selectedPassNumber === null
      ? null
      : findSelectedPass(context, selectedPassNumber, pose);
  const current = cursor && fitPass(cursor);
  const next = current && findNextPass(context, current);
  const isFinished =
    cursor && (cursor.hasEnded || (next && segmentStates[cursor.segmentIndex]));
  if (!selected && current && !isFinished) {
    return {
      pass: current,
      stationM: toFittedStation(current, cursor.stationM),
    };
  }
  const pass =
    selected ??
    next ??
    fitPass({
      segmentIndex:
        listRemainingIndexes(model, progress)[0] ?? model.workingIndexes[0],
      isOpposite: false,
    })!;
  return { pass, stationM: 0 };
}

/** Returns the pose of a machine that is on the line, which faces backwards on a reverse pass. */
export function getMachinePoseAt({ pass, stationM }: PassPosition): Pose {
  const pose = getPoseAt(pass.line, stationM);
  return pass.segment.reverse
    ? { ...pose, directionRad: pose.directionRad + Math.PI }
    : pose;
}

export function computeApproach(
  { plane }: RouteModel,
  target: PassPosition,
  pose: Pose,
): Approach {
  const targetPose = getMachinePoseAt(target);
  return {
    passNumber: target.pass.segment.passNumber,
    position: plane.toLatLon(targetPose),
    headingDeg: toHeadingDeg(targetPose.directionRad),
    distanceM: computeDistance(pose, targetPose),
    relativeBearingDeg: toDegrees(
      wrapAngleRad(pose.directionRad - computeDirectionRad(pose, targetPose)),
    ),
  };
}
