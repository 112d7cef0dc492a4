import type { Point } from '@furrowline/contracts';
import {
  computeDistance,
  findSegmentIntersection,
  movePoint,
} from '../../geometry';
import type { Task } from '../../tasks';
import type { Curve, Pose } from '../curves/curve';
import { filletVertices, joinFillets } from '../curves/fillet';
import { widenTightBends } from '../recording/tightBends';

/** A pose on a reference curve, with the radius of the largest circle that touches the curve only there, on each side. */
export interface OffsetSample extends Pose {
  leftRadiusM: number;
  rightRadiusM: number;
}

/** Covers the error of representing a bend by samples. */
export const RADIUS_RESERVE = 1.05;
/** A wider gap between surviving samples is a neck of the offset, not a corner. */
const MAX_CORNER_GAP_RADII = 5;

export function* measureOffsetLimits(
  poses: readonly Pose[],
): Task<OffsetSample[]> {
  const samples: OffsetSample[] = [];
  for (let index = 0; index < poses.length; index++) {
    yield 0;
    const { x, y, angleRad } = poses[index];
    const cos = Math.cos(angleRad);
    const sin = Math.sin(angleRad);
    let maxCurvature = 0;
    let minCurvature = 0;
    for (let direction = -1; direction <= 1; direction += 2) {
      // Distant poses are sampled more sparsely, because the circles through them differ less.
      for (
        let count = 1;
        poses[index + direction * count];
        count += 1 + (count >> 4)
      ) {
        const dx = poses[index + direction * count].x - x;
        const dy = poses[index + direction * count].y - y;
        const curvature = (2 * (dy * cos - dx * sin)) / (dx * dx + dy * dy);
        maxCurvature = curvature > maxCurvature ? curvature : maxCurvature;
        minCurvature = curvature < minCurvature ? curvature : minCurvature;
      }
    }
    samples.push({
      x,
      y,
      angleRad,
      leftRadiusM: 1 / maxCurvature,
      rightRadiusM: 1 / Math.abs(minCurvature),
    });
  }
  return samples;
}

/** Returns the control polygons of the offset. Samples at which the turning circle does not fit are replaced by a corner. */
function listOffsetPolygons(
  samples: readonly OffsetSample[],
  offsetM: number,
  turnRadiusM: number,
): Point[][] {
  const minRadiusM =
    offsetM === 0 ? 0 : Math.abs(offsetM) + RADIUS_RESERVE * turnRadiusM;
  const maxGapM = MAX_CORNER_GAP_RADII * turnRadiusM;
  const polygons: Point[][] = [[]];
  let previous: Pose | null = null;
  let hasGap = false;
  for (const sample of samples) {
    if ((offsetM > 0 ? sample.leftRadiusM : sample.rightRadiusM) < minRadiusM) {
      hasGap = true;
      continue;
    }
    const { x, y } = movePoint(sample, sample.angleRad + Math.PI / 2, offsetM);
    const pose = { x, y, angleRad: sample.angleRad };
    if (previous && hasGap) {
      const corner = findSegmentIntersection(
        previous,
        movePoint(previous, previous.angleRad, maxGapM),
        pose,
        movePoint(pose, pose.angleRad, -maxGapM),
      );
      if (corner) {
        polygons[polygons.length - 1].push(corner);
      } else if (
        computeDistance(previous, pose) > maxGapM ||
        Math.cos(pose.angleRad - previous.angleRad) < 0
      ) {
        polygons.push([]);
      }
    }
    polygons[polygons.length - 1].push(pose);
    previous = pose;
    hasGap = false;
  }
  return polygons.filter(polygon => polygon.length > 1);
}

/** Returns the curve `offsetM` to the left of `samples`, in parts that have no loop and no bend tighter than `turnRadiusM`. */
export function* offsetCurve(
  samples: readonly OffsetSample[],
  offsetM: number,
  turnRadiusM: number,
): Task<Curve[]> {
  const parts: Curve[] = [];
  for (const polygon of listOffsetPolygons(samples, offsetM, turnRadiusM)) {
    parts.push(
      ...(yield* widenTightBends(
        joinFillets(filletVertices(polygon, false)),
        turnRadiusM,
      )),
    );
  }
  return parts;
}
