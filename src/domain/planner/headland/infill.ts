import type { Point } from '@furrowline/contracts';
import {
  computeSegmentDistance,
  mergeIntervals,
  movePoint,
  type Region,
} from '../../geometry';
import type { Task } from '../../tasks';
import {
  advancePose,
  computeCurveLength,
  computeEndPose,
  createLine,
  type Curve,
} from '../curves/curve';
import { clipCurve } from '../footprint/clipCurve';
import { createEdgeIndex } from '../footprint/edgeIndex';
import { listSides } from '../passes/edgeDirections';
import { fitPassEnds } from '../passes/passEnds';
import type { Workspace } from '../workspace';
import { simplifyRing } from '../simplification';

/** A shorter pass, in turning radii, is not worth its two turns. */
const MIN_LENGTH_RADII = 3;
const SIDE_TOLERANCE_RATIO = 0.25;

/**
 * Returns passes `depthM` from the outline's sides wherever no lap runs. The laps
 * at that depth run `lapDistanceM` outside `centreRegion`.
 */
export function* planInfillPasses(
  workspace: Workspace,
  depthM: number,
  centreRegion: Region,
  lapDistanceM: number,
): Task<Curve[]> {
  const { halfWidthM, turnRadiusM, outline, freeSpace } = workspace;
  const minLengthM = MIN_LENGTH_RADII * turnRadiusM;
  const toleranceM = SIDE_TOLERANCE_RATIO * halfWidthM;
  const rings = outline.region.map(ring => simplifyRing(ring, toleranceM));
  yield 0;
  const sideIndex = createEdgeIndex(rings);
  const centreIndex = createEdgeIndex(centreRegion);
  const passes: Curve[] = [];

  function isUnworked(sidePoint: Point, inwardRad: number): boolean {
    const lapReachM = lapDistanceM + halfWidthM;
    if (
      centreIndex.measureClearance(
        movePoint(sidePoint, inwardRad, depthM),
        lapReachM,
      ) < lapReachM
    ) {
      return false;
    }
    // A point just inside the swath belongs to this depth only if no other side is nearer.
    const probeDepthM = depthM - halfWidthM + toleranceM;
    const probe = movePoint(sidePoint, inwardRad, probeDepthM);
    return (
      sideIndex.measureClearance(probe, probeDepthM) > probeDepthM - 0.01 &&
      passes.every(
        pass =>
          computeSegmentDistance(probe, pass[0], computeEndPose(pass)) >
          halfWidthM,
      )
    );
  }

  for (const side of listSides(rings).filter(
    ({ lengthM }) => lengthM >= minLengthM,
  )) {
    yield 0;
    const inwardRad = side.angleRad + Math.PI / 2;
    const stepCount = Math.ceil((2 * side.lengthM) / turnRadiusM);
    const stepM = side.lengthM / stepCount;
    const unworkedSteps = Array.from({ length: stepCount }, (_, index) => ({
      start: index * stepM,
      end: (index + 1) * stepM,
    })).filter(({ start }) =>
      isUnworked(advancePose(side, start + stepM / 2), inwardRad),
    );
    for (const { start, end } of mergeIntervals(unworkedSteps)) {
      const [first, last] = [start, end].map(distanceM =>
        movePoint(advancePose(side, distanceM), inwardRad, depthM),
      );
      for (const part of end - start < minLengthM
        ? []
        : yield* clipCurve([createLine(first, last)], freeSpace)) {
        const { curve, canTurnAtBothEnds } = fitPassEnds(part, workspace);
        if (canTurnAtBothEnds && computeCurveLength(curve) >= minLengthM) {
          passes.push(curve);
        }
      }
    }
  }
  return passes;
}
