import { scaleProgress, type Task } from '../../tasks';
import {
  advancePose,
  type Arc,
  computeCurveLength,
  createArc,
  flipPose,
} from '../curves/curve';
import { toHeadingDeg } from '../curves/heading';
import { clipCurve, MIN_PASS_LENGTH_M } from '../footprint/clipCurve';
import { createIndexedContainment } from '../footprint/containment';
import { CONTACT_TOLERANCE_M, type FreeSpace } from '../footprint/freeSpace';
import { PlanningError } from '../PlanningError';
import type { GearRun } from '../recording/gearRuns';
import { fitSmoothCurve } from '../recording/smoothing';
import { widenTightBends } from '../recording/tightBends';
import { type Itinerary, type Leg, MANUAL_LEG } from '../route/leg';
import type { Workspace } from '../workspace';

/** Removes position noise but keeps what the operator steered. */
const SMOOTHING_HALF_WINDOW_M = 2;

/** Tests short arcs with the true front and rear overhangs, so that a machine may back up to an edge as it was driven. */
function createDirectedFreeSpace({ edgeIndex, vehicle }: Workspace): FreeSpace {
  const { containsPose, containsPolyline } = createIndexedContainment(
    edgeIndex,
    vehicle,
    CONTACT_TOLERANCE_M,
  );
  function isArcClear(arc: Arc): boolean {
    const ends = [arc, advancePose(arc)];
    return (
      containsPolyline(ends, arc.lengthM < 0) &&
      ends.every(pose => containsPose(pose, toHeadingDeg(pose.angleRad)))
    );
  }
  return { containsPoint: edgeIndex.containsPoint, isArcClear };
}

/** Drives a recording once, in its own gears. Parts that leave the field become manual connections. */
export function* planReplay(
  runs: readonly GearRun[],
  workspace: Workspace,
): Task<Itinerary> {
  const curve: Arc[] = [];
  for (const { points, reverse } of runs) {
    for (const arc of yield* scaleProgress(
      fitSmoothCurve(points, SMOOTHING_HALF_WINDOW_M),
      0,
      0.3,
    )) {
      curve.push(
        reverse ? createArc(flipPose(arc), -arc.curvature, -arc.lengthM) : arc,
      );
    }
  }
  const pieces = yield* scaleProgress(
    widenTightBends(curve, workspace.turnRadiusM),
    0.3,
    0.5,
  );
  const freeSpace = createDirectedFreeSpace(workspace);
  const legs: Leg[] = [];
  for (const piece of pieces) {
    for (const part of yield* scaleProgress(
      clipCurve(piece, freeSpace),
      0.5,
      1,
    )) {
      legs.push(MANUAL_LEG, { kind: 'pass', curve: part });
    }
  }
  if (legs.length === 0) {
    throw pieces.some(piece => computeCurveLength(piece) >= MIN_PASS_LENGTH_M)
      ? new PlanningError(
          'lineOutsideField',
          'no part of sourcePoints keeps the footprint inside the field',
        )
      : new PlanningError(
          'bendTooTight',
          `sourcePoints bend tighter than turnRadiusM ${workspace.turnRadiusM} throughout`,
        );
  }
  return {
    legs: legs.slice(1),
    passDirectionRad: null,
    headlandWidthM: 0,
    headlandLapCount: 0,
  };
}
