import type { Point } from '@furrowline/contracts';
import {
  type Arc,
  computeCurveLength,
  type Curve,
  flipPose,
  invertCurve,
  type Pose,
  sliceCurve,
} from './curve';
import { samplePoses } from './sampling';

/** A closed curve in one travel direction, with equally spaced stations at which it can be joined. */
export interface Loop {
  curve: Curve;
  stations: Pose[];
  stepM: number;
}

/** Both travel directions of a closed curve. Station `index` of one is station `-index` of the other. */
export type LoopPair = readonly [Loop, Loop];

const COARSE_SCAN_COUNT = 64;

export function createLoopPair(curve: Curve, maxStepM: number): LoopPair {
  const lengthM = computeCurveLength(curve);
  const count = Math.ceil(lengthM / maxStepM);
  const stepM = lengthM / count;
  const stations = samplePoses(curve, count);
  return [
    { curve, stations, stepM },
    {
      curve: invertCurve(curve),
      stations: stations.map((_, index) =>
        flipPose(stations[(count - index) % count]),
      ),
      stepM,
    },
  ];
}

export function wrapStationIndex({ stations }: Loop, index: number): number {
  return ((index % stations.length) + stations.length) % stations.length;
}

export function findNearestStation(
  { stations, stepM }: Loop,
  { x, y }: Point,
): { index: number; distanceM: number } {
  const nearest = { index: 0, distanceM: Infinity };
  // A coarse scan finds a near station first, which lets the full scan skip most of the others.
  for (const stride of [Math.ceil(stations.length / COARSE_SCAN_COUNT), 1]) {
    for (let index = 0; index < stations.length; index += stride) {
      const dx = stations[index].x - x;
      const dy = stations[index].y - y;
      const distanceM = Math.sqrt(dx * dx + dy * dy);
      if (distanceM < nearest.distanceM) {
        nearest.index = index;
        nearest.distanceM = distanceM;
      } else {
        // By the triangle inequality, none of the skipped stations is nearer.
        index += Math.floor((distanceM - nearest.distanceM) / stepM);
      }
    }
  }
  return nearest;
}

/** Returns the part of `loop` that starts at station `startIndex` and spans `stepCount` stations, at most one full circuit. */
export function sliceLoop(
  { curve, stations, stepM }: Loop,
  startIndex: number,
  stepCount: number,
): Arc[] {
  const endIndex = startIndex + stepCount;
  return sliceCurve(curve, startIndex * stepM, endIndex * stepM).concat(
    sliceCurve(curve, 0, (endIndex - stations.length) * stepM),
  );
}
