import type { Task } from '../../tasks';
import {
  computeCurveLength,
  computeEndPose,
  createArc,
  type Curve,
  flipPose,
  invertCurve,
  type Pose,
  sliceCurve,
} from '../curves/curve';
import { MIN_PASS_LENGTH_M } from '../footprint/clipCurve';
import { computeTaperLength, createTaper } from '../footprint/taper';
import type { Workspace } from '../workspace';

export const SIDES = [1, -1];
const SETBACK_STEP_M = 0.5;
const FREE_RUN_PRECISION_M = 0.02;

function canTurn(
  pose: Pose,
  side: number,
  sweepRad: number,
  { freeSpace, turnRadiusM }: Workspace,
): boolean {
  return freeSpace.isArcClear(
    createArc(pose, side / turnRadiusM, sweepRad * turnRadiusM),
  );
}

/** Tests whether the machine can turn around from `exit`, to either side. */
export function canLeavePass(exit: Pose, workspace: Workspace): boolean {
  const sweepRad = workspace.vehicle.allowReverse ? Math.PI / 2 : Math.PI;
  return SIDES.some(side => canTurn(exit, side, sweepRad, workspace));
}

/** Tests whether the machine can begin to steer at full lock; along an edge, its overhang would swing across. */
export function canSteer(pose: Pose, workspace: Workspace): boolean {
  return SIDES.some(side =>
    canTurn(pose, side, workspace.overhangM / workspace.turnRadiusM, workspace),
  );
}

/** Returns `pass` with its end bent away from the edge that it runs along, if that makes room to turn. */
function taperPassEnd(pass: Curve, workspace: Workspace): Curve | undefined {
  const taperLengthM = computeTaperLength(workspace);
  const body = sliceCurve(pass, 0, computeCurveLength(pass) - taperLengthM);
  if (body.length === 0 || canSteer(computeEndPose(pass), workspace)) {
    return undefined;
  }
  const taper = SIDES.map(side =>
    createTaper(computeEndPose(body), side, workspace),
  ).find(
    curve =>
      curve.length > 0 &&
      curve.every(workspace.freeSpace.isArcClear) &&
      canLeavePass(computeEndPose(curve), workspace),
  );
  return taper && body.concat(taper);
}

/** Shortens `pass` until the machine can turn at its end: to both sides where a little more setback allows it. */
function fitPassEnd(pass: Curve, workspace: Workspace): Curve | undefined {
  const { turnRadiusM, halfWidthM, swingM } = workspace;
  const fullLengthM = computeCurveLength(pass);
  let minLengthM = Math.max(
    MIN_PASS_LENGTH_M,
    fullLengthM - 8 * (turnRadiusM + halfWidthM + swingM),
  );
  let oneSided: Curve | undefined;
  for (
    let lengthM = fullLengthM;
    lengthM >= minLengthM;
    lengthM -= SETBACK_STEP_M
  ) {
    const shortened = sliceCurve(pass, 0, lengthM);
    const exit = computeEndPose(shortened);
    if (!oneSided) {
      oneSided = canLeavePass(exit, workspace)
        ? shortened
        : taperPassEnd(shortened, workspace);
      minLengthM = oneSided
        ? Math.max(MIN_PASS_LENGTH_M, lengthM - 2 * turnRadiusM)
        : minLengthM;
    }
    if (
      oneSided &&
      SIDES.every(side => canTurn(exit, side, Math.PI, workspace))
    ) {
      return shortened;
    }
  }
  return oneSided;
}

/** Makes room to turn at both ends of `pass`. An end that has none anywhere is left as it is. */
export function fitPassEnds(
  pass: Curve,
  workspace: Workspace,
): { curve: Curve; canTurnAtBothEnds: boolean } {
  const endFitted = fitPassEnd(pass, workspace);
  const startFitted = fitPassEnd(invertCurve(endFitted ?? pass), workspace);
  return {
    curve: startFitted ? invertCurve(startFitted) : endFitted ?? pass,
    canTurnAtBothEnds: Boolean(endFitted && startFitted),
  };
}

/** Returns how far the machine can drive straight on from `exit`, up to `maxDistanceM`. */
export function measureFreeRun(
  exit: Pose,
  maxDistanceM: number,
  { freeSpace }: Workspace,
): number {
  let distanceM = 0;
  for (
    let stepM = maxDistanceM;
    stepM > FREE_RUN_PRECISION_M && distanceM < maxDistanceM;
    stepM /= 2
  ) {
    distanceM += freeSpace.isArcClear(createArc(exit, 0, distanceM + stepM))
      ? stepM
      : 0;
  }
  return distanceM;
}

/** Shortens `pass` so that both ends are `headlandWidthM` short of the edge ahead. Returns null if nothing remains. */
function trimToHeadland(
  pass: Curve,
  headlandWidthM: number,
  workspace: Workspace,
): Curve | null {
  const runM =
    headlandWidthM - Math.max(workspace.overhangM, workspace.halfWidthM);
  if (runM <= FREE_RUN_PRECISION_M) {
    return pass;
  }
  const startM = runM - measureFreeRun(flipPose(pass[0]), runM, workspace);
  const endM =
    computeCurveLength(pass) -
    runM +
    measureFreeRun(computeEndPose(pass), runM, workspace);
  return endM - startM < MIN_PASS_LENGTH_M
    ? null
    : sliceCurve(pass, startM, endM);
}

export function* trimPasses(
  passes: readonly Curve[],
  headlandWidthM: number,
  workspace: Workspace,
): Task<Curve[]> {
  const trimmed: Curve[] = [];
  for (const pass of passes) {
    yield 0;
    const curve = trimToHeadland(pass, headlandWidthM, workspace);
    if (curve) {
      trimmed.push(curve);
    }
  }
  return trimmed;
}

/** Trims `passes` for a headland and for their turns. With `isStartFixed`, no turn leads to the start of the first. */
export function* trimPassesForTurns(
  passes: readonly Curve[],
  headlandWidthM: number,
  workspace: Workspace,
  isStartFixed = false,
): Task<Curve[]> {
  const fitted: Curve[] = [];
  for (const pass of passes) {
    yield 0;
    const trimmed = trimToHeadland(pass, headlandWidthM, workspace);
    const curve =
      trimmed &&
      (isStartFixed && fitted.length === 0
        ? fitPassEnd(trimmed, workspace) ?? trimmed
        : fitPassEnds(trimmed, workspace).curve);
    // A short remainder of a pass in a corner does not justify two turns.
    if (
      curve &&
      computeCurveLength(curve) >=
        Math.min(workspace.turnRadiusM, computeCurveLength(pass) / 2)
    ) {
      fitted.push(curve);
    }
  }
  return fitted;
}
