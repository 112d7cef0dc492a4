import type { Point } from '@furrowline/contracts';
import { movePoint } from '../geometry';
import { getMachinePoseAt, type PassPosition } from './approach';
import { measureRightward, type Pose } from './measuredLine';
import type { RouteContext } from './nextPass';
import { type EngageLimits, findPassEntry } from './passEntry';
import { scaleVector } from './passFitting';

/** Returns the direction along the pass that the machine faces, which gives "right" its meaning. */
function getForwardRad(position: PassPosition, pose: Pose | null): number {
  const { directionRad } = getMachinePoseAt(position);
  const isFacingBack = pose && Math.cos(pose.directionRad - directionRad) < 0;
  return isFacingBack ? directionRad + Math.PI : directionRad;
}

/** Returns the offset to the machine's right, in whole millimetres so that it is steady on a straight pass. */
export function measureLateralOffsetM(
  offset: Point,
  position: PassPosition,
  pose: Pose | null,
): number {
  const offsetM = measureRightward(offset, getForwardRad(position, pose));
  return Math.round(offsetM * 1000) / 1000 || 0;
}

/** Limits `offset` to the implement width, so that no obstacle fits between a pass and its shifted swath. */
export function clampOffset({ model }: RouteContext, offset: Point): Point {
  const maxRatio =
    model.vehicle.implementWidthM / Math.hypot(offset.x, offset.y);
  return scaleVector(offset, Math.min(1, maxRatio));
}

/** Returns the offset after a nudge of `deltaM` to the right. */
export function addNudge(
  { progress }: RouteContext,
  position: PassPosition,
  pose: Pose | null,
  deltaM: number,
): Point {
  const rightRad = getForwardRad(position, pose) - Math.PI / 2;
  return movePoint(progress.offset, rightRad, deltaM);
}

/** Returns the offset that puts the nearest pass, or pass `passNumber`, under a machine aligned with it. */
export function findOffsetToMachine(
  context: RouteContext,
  pose: Pose,
  limits: EngageLimits,
  passNumber: number | null,
): Point | null {
  const engageCrossTrackM = Math.max(
    limits.engageCrossTrackM,
    context.model.vehicle.implementWidthM,
  );
  const entry = findPassEntry(
    context,
    pose,
    { ...limits, engageCrossTrackM },
    passNumber,
  );
  return entry?.isAligned
    ? movePoint(
        entry.pass.shift,
        getForwardRad(entry, pose) - Math.PI / 2,
        entry.crossTrackM,
      )
    : null;
}
