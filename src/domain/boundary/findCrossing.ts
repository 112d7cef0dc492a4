import type { Point } from '@furrowline/contracts';
import Flatbush from 'flatbush';

/** Edges closer than this count as touching. */
const CONTACT_TOLERANCE_M = 1e-5;

export interface Crossing {
  point: Point;
  /** Indices of the two rings, in ascending order; equal for a self-intersection. */
  ringIndices: [number, number];
}

interface Edge {
  start: Point;
  end: Point;
  ringIndex: number;
}

function intersectEdges(first: Edge, second: Edge): Point | null {
  const firstX = first.end.x - first.start.x;
  const firstY = first.end.y - first.start.y;
  const secondX = second.end.x - second.start.x;
  const secondY = second.end.y - second.start.y;
  const firstLengthM = Math.hypot(firstX, firstY);
  const secondLengthM = Math.hypot(secondX, secondY);
  const determinant = firstX * secondY - firstY * secondX;
  // Where parallel edges overlap, an edge next to one of them touches the other.
  if (Math.abs(determinant) <= 1e-7 * firstLengthM * secondLengthM) {
    return null;
  }
  const offsetX = second.start.x - first.start.x;
  const offsetY = second.start.y - first.start.y;
  const firstRatio = (offsetX * secondY - offsetY * secondX) / determinant;
  const secondRatio = (offsetX * firstY - offsetY * firstX) / determinant;
  const isOnBothEdges =
    (Math.abs(firstRatio - 0.5) - 0.5) * firstLengthM <= CONTACT_TOLERANCE_M &&
    (Math.abs(secondRatio - 0.5) - 0.5) * secondLengthM <= CONTACT_TOLERANCE_M;
  return isOnBothEdges
    ? {
        x: first.start.x + firstRatio * firstX,
        y: first.start.y + firstRatio * firstY,
      }
    : null;
}

/** Returns a point where two non-adjacent edges of `rings` meet, or null. */
export function findCrossing(
  rings: readonly (readonly Point[])[],
): Crossing | null {
  const edges = rings.flatMap((ring, ringIndex) =>
    ring.map((start, index) => {
      const end = ring[(index + 1) % ring.length];
      return {
        start,
        end,
        ringIndex,
        minX: Math.min(start.x, end.x) - CONTACT_TOLERANCE_M,
        minY: Math.min(start.y, end.y) - CONTACT_TOLERANCE_M,
        maxX: Math.max(start.x, end.x) + CONTACT_TOLERANCE_M,
        maxY: Math.max(start.y, end.y) + CONTACT_TOLERANCE_M,
      };
    }),
  );
  const spatialIndex = new Flatbush(edges.length, 8);
  for (const { minX, minY, maxX, maxY } of edges) {
    spatialIndex.add(minX, minY, maxX, maxY);
  }
  spatialIndex.finish();

  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    const { minX, minY, maxX, maxY } = edge;
    for (const otherIndex of spatialIndex.search(minX, minY, maxX, maxY)) {
      const other = edges[otherIndex];
      const isAdjacent = other.start === edge.end || other.end === edge.start;
      const point =
        otherIndex > index && !isAdjacent && intersectEdges(edge, other);
      if (point) {
        return { point, ringIndices: [edge.ringIndex, other.ringIndex] };
      }
    }
  }
  return null;
}
