import type { Point } from '@furrowline/contracts';
import Flatbush from 'flatbush';
import {
  type Bounds,
  computeSegmentDistance,
  type Region,
} from '../../geometry';

export interface Edge extends Bounds {
  start: Point;
  end: Point;
}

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
  findEdges: (minX: number, minY: number, maxX: number, maxY: number) => Edge[];
  containsPoint: (point: Point) => boolean;
  /** Returns the distance from `point` to the nearest edge, capped at `maxDistanceM`. */
  measureClearance: (point: Point, maxDistanceM: number) => number;
  intersectsBox: (box: OrientedBox) => boolean;
}

/** Up to this edge count a linear scan is faster than an R-tree search. */
const MAX_LINEAR_SCAN_EDGE_COUNT = 40;
/** Among many edges a longer box is split, because its bounds would match most of them. */
const MAX_BOX_LENGTH_M = 150;
const MIN_SPLIT_EDGE_COUNT = 400;

function listEdges(region: Region): Edge[] {
  return region.flatMap(ring =>
    ring.map((start, index) => {
      const end = ring[(index + 1) % ring.length];
      return {
        start,
        end,
        minX: Math.min(start.x, end.x),
        minY: Math.min(start.y, end.y),
        maxX: Math.max(start.x, end.x),
        maxY: Math.max(start.y, end.y),
      };
    }),
  );
}

function createEdgeSearch(edges: Edge[]): EdgeIndex['findEdges'] {
  if (edges.length <= MAX_LINEAR_SCAN_EDGE_COUNT) {
    return (minX, minY, maxX, maxY) => {
      const found: Edge[] = [];
      for (let index = 0; index < edges.length; index++) {
        const edge = edges[index];
        if (
          edge.minX <= maxX &&
          edge.maxX >= minX &&
          edge.minY <= maxY &&
          edge.maxY >= minY
        ) {
          found.push(edge);
        }
      }
      return found;
    };
  }
  const tree = new Flatbush(edges.length, 8);
  edges.forEach(edge => tree.add(edge.minX, edge.minY, edge.maxX, edge.maxY));
  tree.finish();
  return (minX, minY, maxX, maxY) =>
    tree.search(minX, minY, maxX, maxY).map(index => edges[index]);
}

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
  const allEdges = listEdges(region);
  const findEdges = createEdgeSearch(allEdges);

  function containsPoint({ x, y }: Point): boolean {
    let windingNumber = 0;
    for (const { start, end } of findEdges(x, y, Infinity, y)) {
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
      allEdges.length >= MIN_SPLIT_EDGE_COUNT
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
