import type { Point } from '@furrowline/contracts';
import type { Footprint } from '../planner';
import {
  type EdgeIndex,
  intersectsEdge,
  type OrientedBox,
} from '../planner/footprint/edgeIndex';
import type { Edge } from '../planner/footprint/edgeSearch';
import { clamp, type PlanePose } from '../steering/bicycleModel';

/** Measures a machine's footprint against the edges of a field. */
export interface EdgeOverlap {
  /** Returns how far the footprint at `pose` reaches over an edge, or 0. */
  measureOverlapM(pose: PlanePose): number;
  /** Returns whether the footprint can reach an edge within `distanceM` of travel from `position`. */
  isEdgeWithinReach(position: Point, distanceM: number): boolean;
}

/** Returns the distances from `point` to the four sides of `box`, positive inside. */
function measureSideDistances(box: OrientedBox, point: Point): number[] {
  const { x, y, cos, sin, aheadM, behindM, halfWidthM } = box;
  const alongM = (point.x - x) * cos + (point.y - y) * sin;
  const leftM = (point.y - y) * cos - (point.x - x) * sin;
  return [
    aheadM - alongM,
    behindM + alongM,
    halfWidthM - leftM,
    halfWidthM + leftM,
  ];
}

/** Returns the depth of `edge` in `box`, which peaks at an end or where two sides are equally near. */
function measureEdgeDepthM(box: OrientedBox, edge: Edge): number {
  const start = measureSideDistances(box, edge.start);
  const slopes = measureSideDistances(box, edge.end).map(
    (endM, side) => endM - start[side],
  );
  const measureDepthAt = (fraction: number): number =>
    Math.min(
      start[0] + fraction * slopes[0],
      start[1] + fraction * slopes[1],
      start[2] + fraction * slopes[2],
      start[3] + fraction * slopes[3],
    );
  let depthM = Math.max(measureDepthAt(0), measureDepthAt(1));
  for (let side = 1; side < 4; side++) {
    for (let other = 0; other < side; other++) {
      const fraction =
        (start[other] - start[side]) / (slopes[side] - slopes[other]);
      depthM = Math.max(depthM, measureDepthAt(clamp(fraction || 0, 0, 1)));
    }
  }
  return depthM;
}

export function createEdgeOverlap(
  edgeIndex: EdgeIndex,
  footprint: Footprint,
): EdgeOverlap {
  const { frontOverhangM: aheadM, rearOverhangM: behindM } = footprint;
  const halfWidthM = footprint.implementWidthM / 2;
  const radiusM = Math.hypot(Math.max(aheadM, behindM), halfWidthM);

  function measureCornerOverlapM({ x, y, cos, sin }: OrientedBox): number {
    let overlapM = 0;
    for (let index = 0; index < 4; index++) {
      const alongM = index < 2 ? aheadM : -behindM;
      const leftM = index % 2 ? halfWidthM : -halfWidthM;
      const corner = {
        x: x + alongM * cos - leftM * sin,
        y: y + alongM * sin + leftM * cos,
      };
      if (!edgeIndex.containsPoint(corner)) {
        overlapM = Math.max(
          overlapM,
          edgeIndex.measureClearance(corner, radiusM),
        );
      }
    }
    return overlapM;
  }

  function measureOverlapM({ x, y, angleRad }: PlanePose): number {
    const cos = Math.cos(angleRad);
    const sin = Math.sin(angleRad);
    const box = { x, y, cos, sin, aheadM, behindM, halfWidthM };
    const edges = edgeIndex
      .findEdges(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
      .filter(edge => intersectsEdge(box, edge));
    if (edges.length === 0 && edgeIndex.containsPoint(box)) {
      return 0;
    }
    // An obstacle can reach into the footprint between its corners.
    return edges.reduce(
      (overlapM, edge) => Math.max(overlapM, measureEdgeDepthM(box, edge)),
      measureCornerOverlapM(box),
    );
  }

  return {
    measureOverlapM,
    isEdgeWithinReach(position, distanceM) {
      const reachM = distanceM + radiusM;
      return (
        edgeIndex.measureClearance(position, reachM) < reachM ||
        !edgeIndex.containsPoint(position)
      );
    },
  };
}
