import {
  advancePose,
  type Arc,
  computeCurveLength,
  createArc,
  type Pose,
} from '../curves/curve';
import type { Dimensions } from './dimensions';
import { CONTACT_TOLERANCE_M } from './freeSpace';

/** Covers the swing between the ends of a step, where the constraint is not evaluated. */
const OVERHANG_FACTOR = 1.1;
const MAX_ANGLE_RAD = 0.5;

/**
 * Returns the shortest curve that leaves an edge along which the implement runs,
 * toward `side` (1 is left), until there is room for full steering lock. Each step
 * steers only as far as keeps the trailing corner inside the edge.
 */
export function createTaper(
  start: Pose,
  side: number,
  { overhangM, swingM, turnRadiusM }: Dimensions,
): Arc[] {
  const leverM = OVERHANG_FACTOR * overhangM;
  const stepM = leverM / 2;
  const arcs: Arc[] = [];
  let pose = start;
  let gapM = 0.75 * CONTACT_TOLERANCE_M;
  let angleRad = 0;
  while (
    gapM < swingM + turnRadiusM * (1 - Math.cos(angleRad)) &&
    angleRad < MAX_ANGLE_RAD
  ) {
    const curvature = Math.min(
      1 / turnRadiusM,
      (gapM + angleRad * (stepM - leverM)) / (stepM * (leverM - stepM / 2)),
    );
    const arc = createArc(pose, side * curvature, stepM);
    arcs.push(arc);
    pose = advancePose(arc);
    gapM += stepM * (angleRad + (curvature * stepM) / 2);
    angleRad += curvature * stepM;
  }
  return arcs;
}

export function computeTaperLength(dimensions: Dimensions): number {
  return computeCurveLength(
    createTaper({ x: 0, y: 0, angleRad: 0 }, 1, dimensions),
  );
}
