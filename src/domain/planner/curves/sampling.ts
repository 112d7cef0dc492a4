import type { Point } from '@furrowline/contracts';
import { computeDistance } from '../../geometry';
import {
  advancePose,
  type Arc,
  computeCurveLength,
  computeEndPose,
  type Curve,
  type Pose,
} from './curve';

/** Routes sample curves with chords of at most this length; a longer chord is a straight line. */
export const MAX_CHORD_LENGTH_M = 0.5;
const MAX_CHORD_SWEEP_RAD = 0.08;
/** The direction of a shorter chord would not survive rounding to millimetres. */
const MIN_CHORD_LENGTH_M = 0.03;

/** Returns `count` poses at equal distances along `curve`, from its start up to but excluding its end. */
export function samplePoses(curve: Curve, count: number): Pose[] {
  const stepM = computeCurveLength(curve) / count;
  const poses: Pose[] = [];
  let distanceM = 0;
  for (const arc of curve) {
    const lengthM = Math.abs(arc.lengthM);
    for (; distanceM <= lengthM && poses.length < count; distanceM += stepM) {
      poses.push(advancePose(arc, arc.lengthM < 0 ? -distanceM : distanceM));
    }
    distanceM -= lengthM;
  }
  return poses;
}

function sampleBend(bend: Curve): Pose[] {
  const maxCurvature = bend.reduce(
    (max, arc) => Math.max(max, Math.abs(arc.curvature)),
    0,
  );
  const stepM = Math.min(
    0.98 * MAX_CHORD_LENGTH_M,
    MAX_CHORD_SWEEP_RAD / maxCurvature,
  );
  return samplePoses(bend, Math.ceil(computeCurveLength(bend) / stepM));
}

/** Converts a curve in one gear to a polyline, with one chord for each straight line. */
export function sampleCurve(curve: Curve): Point[] {
  const points: Point[] = [{ x: curve[0].x, y: curve[0].y }];
  function appendPoint({ x, y }: Point): void {
    const point = { x, y };
    if (
      computeDistance(points[points.length - 1], point) >= MIN_CHORD_LENGTH_M
    ) {
      points.push(point);
    }
  }

  let bend: Arc[] = [];
  for (const arc of curve) {
    if (arc.curvature === 0 && Math.abs(arc.lengthM) > MAX_CHORD_LENGTH_M) {
      sampleBend(bend).forEach(appendPoint);
      appendPoint(arc);
      bend = [];
    } else {
      bend.push(arc);
    }
  }
  sampleBend(bend).forEach(appendPoint);
  const { x, y } = computeEndPose(curve);
  if (
    points.length > 1 &&
    computeDistance(points[points.length - 1], { x, y }) < MIN_CHORD_LENGTH_M
  ) {
    points.pop();
  }
  points.push({ x, y });
  return points;
}
