import type { Task } from '../../tasks';
import type { Curve } from '../curves/curve';
import type { Workspace } from '../workspace';
import { computeSafeDepthM, type Contour, traceContours } from './contours';
import { followEdge } from './edgeFollowing';
import { planInfillPasses } from './infill';

export interface Lap extends Contour {
  /** 0 for the lap along the edge, counting inward. */
  level: number;
}

/** The work at one distance from the edge. */
export interface HeadlandLevel {
  laps: Lap[];
  /** Straight passes through the parts that are too narrow for a lap to turn in. */
  infillPasses: Curve[];
}

/** Laps that are shifted afterwards keep this much radius in reserve. */
const LEFT_RADIUS_RESERVE = 1.03;
const RIGHT_RADIUS_RESERVE = 1.15;

export function* planHeadlandLevel(
  workspace: Workspace,
  level: number,
): Task<HeadlandLevel> {
  const { halfWidthM, spacingM, turnRadiusM } = workspace;
  const nominalDepthM = halfWidthM + level * spacingM;
  const shiftM = Math.max(0, computeSafeDepthM(workspace) - nominalDepthM);
  const leftRadiusM =
    shiftM > 0 ? LEFT_RADIUS_RESERVE * turnRadiusM : turnRadiusM;
  const { contours, centreRegion } = yield* traceContours(workspace, {
    depthM: nominalDepthM + shiftM,
    leftRadiusM,
    rightRadiusM:
      shiftM > 0 ? RIGHT_RADIUS_RESERVE * turnRadiusM + shiftM : turnRadiusM,
  });
  const laps: Lap[] = [];
  for (const { curve, isAroundObstacle } of contours) {
    laps.push({
      curve: shiftM > 0 ? yield* followEdge(curve, shiftM, workspace) : curve,
      isAroundObstacle,
      level,
    });
  }
  const infillPasses = yield* planInfillPasses(
    workspace,
    nominalDepthM,
    centreRegion,
    leftRadiusM + shiftM,
  );
  return { laps, infillPasses };
}
