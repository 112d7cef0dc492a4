import type { Point } from '@furrowline/contracts';
import { computeSegmentDistance, type Region } from '../../geometry';
import { createEdgeSearch, type Edge, type EdgeSearch } from './edgeSearch';

/** A rectangle around the axis that runs through `x, y` along the unit vector `cos, sin`. */
export interface OrientedBox extends Point {
  cos: number;
  sin: number;
  aheadM: number;
  behindM: number;
  halfWidthM: number;
}

/** Spatial queries on the edges of a region. */
export interface EdgeIndex {
  findEdges: EdgeSearch['findEdges'];
  containsPoint: (point: Point) => boolean;
  /** Returns the distance from `point` to the nearest edge, capped at `maxDistanceM`. */
  measureClearance: (point: Point, maxDistanceM: number) => number;
  intersectsBox: (box: OrientedBox) => boolean;
}

/** Among many edges a longer box is split, because its bounds would match most of them. */
const MAX_BOX_LENGTH_M = 150;
const MIN_SPLIT_EDGE_COUNT = 400;

/** Separating-axis test in the frame of `box`. */
export function intersectsEdge(
  box: OrientedBox,
  { start, end }: Edge,
): boolean {
  const { x, y, cos, sin, aheadM, behindM, halfWidthM } = box;
  const startAcross = (start.y - y) * cos - (start.x - x) * sin;
  const endAcross = (end.y - y) * cos - (end.x - x) * sin;
  if (
    (startAcross > halfWidthM && endAcross > halfWidthM) ||
    (startAcross < -halfWidthM && endAcross < -halfWidthM)
  ) {
    return false;
  }
  const startAlong = (start.x - x) * cos + (start.y - y) * sin;
  const endAlong = (end.x - x) * cos + (end.y - y) * sin;
  if (
    (startAlong > aheadM && endAlong > aheadM) ||
    (startAlong < -behindM && endAlong < -behindM)
  ) {
    return false;
  }
  const along = endAlong - startAlong;
  const across = endAcross - startAcross;
  return (
    Math.abs(
      (startAlong - (aheadM - behindM) / 2) * across - startAcross * along,
    ) <=
    (Math.abs(across) * (aheadM + behindM)) / 2 + Math.abs(along) * halfWidthM
  );
}

export function createEdgeIndex(region: Region): EdgeIndex {
  const { edgeCount, findEdges, findRowEdges } = createEdgeSearch(region);

  function containsPoint({ x, y }: Point): boolean {
    let windingNumber = 0;
    const edges = findRowEdges(y);
    for (let index = 0; index < edges.length; index++) {
      const { start, end } = edges[index];
      if (
        start.y > y !== end.y > y &&
        x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)
      ) {
        windingNumber += end.y > y ? 1 : -1;
      }
    }
    return windingNumber > 0;
  }

  function measureClearance(point: Point, maxDistanceM: number): number {
    const { x, y } = point;
    const edges = findEdges(
      x - maxDistanceM,
      y - maxDistanceM,
      x + maxDistanceM,
      y + maxDistanceM,
    );
    let clearanceM = maxDistanceM;
    for (let index = 0; index < edges.length; index++) {
      const { start, end } = edges[index];
      clearanceM = Math.min(
        clearanceM,
        computeSegmentDistance(point, start, end),
      );
    }
    return clearanceM;
  }

  function intersectsBox(box: OrientedBox): boolean {
    const { cos, sin, aheadM, behindM, halfWidthM } = box;
    const halfLengthM = (aheadM + behindM) / 2;
    if (
      2 * halfLengthM > MAX_BOX_LENGTH_M &&
      edgeCount >= MIN_SPLIT_EDGE_COUNT
    ) {
      return (
        intersectsBox({ ...box, aheadM: aheadM - halfLengthM }) ||
        intersectsBox({ ...box, behindM: behindM - halfLengthM })
      );
    }
    const x = box.x + cos * (aheadM - halfLengthM);
    const y = box.y + sin * (aheadM - halfLengthM);
    const extentX = Math.abs(cos) * halfLengthM + Math.abs(sin) * halfWidthM;
    const extentY = Math.abs(sin) * halfLengthM + Math.abs(cos) * halfWidthM;
    const edges = findEdges(x - extentX, y - extentY, x + extentX, y + extentY);
    for (let index = 0; index < edges.length; index++) {
      if (intersectsEdge(box, edges[index])) {
        return true;
      }
    }
    return false;
  }

  return { findEdges, containsPoint, measureClearance, intersectsBox };
}
