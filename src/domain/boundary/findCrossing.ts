import type { Point } from '@furrowline/contracts';
import Flatbush from 'flatbush';
import type { Bounds } from '../geometry';

/** Edges closer than this count as touching. */
const CONTACT_TOLERANCE_M = 1e-5;
const MAX_CHAIN_EDGE_COUNT = 32;
/** Fewer chains are compared in pairs, which is faster than building an index. */
const MIN_INDEXED_CHAIN_COUNT = 24;

interface Crossing {
  point: Point;
  /** Indices of the two rings, in ascending order; equal for a self-intersection. */
  ringIndices: [number, number];
}

interface Edge {
  start: Point;
  end: Point;
}

/** Consecutive edges that head into one quadrant, and so cannot cross one another. */
interface Chain extends Edge {
  ringIndex: number;
  edges: Edge[];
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

function splitIntoChains(ring: readonly Point[], ringIndex: number): Chain[] {
  const chains: Chain[] = [];
  let chain: Chain | undefined;
  let chainQuadrant = 0;
  for (let index = 0; index < ring.length; index++) {
    const start = ring[index];
    const end = ring[(index + 1) % ring.length];
    const quadrant = (end.x < start.x ? 1 : 0) + (end.y < start.y ? 2 : 0);
    if (
      !chain ||
      quadrant !== chainQuadrant ||
      chain.edges.length === MAX_CHAIN_EDGE_COUNT
    ) {
      chain = { start, end, ringIndex, edges: [] };
      chainQuadrant = quadrant;
      chains.push(chain);
    }
    chain.edges.push({ start, end });
    chain.end = end;
  }
  return chains;
}

function getBox({ start, end }: Edge): Bounds {
  return {
    minX: Math.min(start.x, end.x) - CONTACT_TOLERANCE_M,
    minY: Math.min(start.y, end.y) - CONTACT_TOLERANCE_M,
    maxX: Math.max(start.x, end.x) + CONTACT_TOLERANCE_M,
    maxY: Math.max(start.y, end.y) + CONTACT_TOLERANCE_M,
  };
}

function selectEdgesInBox(
  { edges }: Chain,
  { minX, minY, maxX, maxY }: Bounds,
): Edge[] {
  return edges.filter(
    ({ start, end }) =>
      (start.x >= minX || end.x >= minX) &&
      (start.x <= maxX || end.x <= maxX) &&
      (start.y >= minY || end.y >= minY) &&
      (start.y <= maxY || end.y <= maxY),
  );
}

function intersectEdgeLists(
  firstEdges: Edge[],
  secondEdges: Edge[],
): Point | null {
  for (const edge of firstEdges) {
    for (const other of secondEdges) {
      const isAdjacent = other.start === edge.end || other.end === edge.start;
      const point = !isAdjacent && intersectEdges(edge, other);
      if (point) {
        return point;
      }
    }
  }
  return null;
}

/** Returns a function that lists the boxes after `index` that overlap it. */
function createBoxSearch(boxes: Bounds[]): (index: number) => number[] {
  if (boxes.length < MIN_INDEXED_CHAIN_COUNT) {
    const indices = boxes.map((_, index) => index);
    return index => {
      const { minX, minY, maxX, maxY } = boxes[index];
      return indices.slice(index + 1).filter(otherIndex => {
        const other = boxes[otherIndex];
        return (
          other.minX <= maxX &&
          other.maxX >= minX &&
          other.minY <= maxY &&
          other.maxY >= minY
        );
      });
    };
  }
  const spatialIndex = new Flatbush(boxes.length, 8);
  for (const { minX, minY, maxX, maxY } of boxes) {
    spatialIndex.add(minX, minY, maxX, maxY);
  }
  spatialIndex.finish();
  return index => {
    const { minX, minY, maxX, maxY } = boxes[index];
    return spatialIndex.search(
      minX,
      minY,
      maxX,
      maxY,
      otherIndex => otherIndex > index,
    );
  };
}

/** Returns a point where two non-adjacent edges of `rings` cross or touch, or null. */
export function findCrossing(
  rings: readonly (readonly Point[])[],
): Crossing | null {
  const chains = rings.flatMap(splitIntoChains);
  const boxes = chains.map(getBox);
  const searchBoxes = createBoxSearch(boxes);
  for (let index = 0; index < chains.length; index++) {
    const chain = chains[index];
    for (const otherIndex of searchBoxes(index)) {
      const other = chains[otherIndex];
      const point = intersectEdgeLists(
        selectEdgesInBox(chain, boxes[otherIndex]),
        selectEdgesInBox(other, boxes[index]),
      );
      if (point) {
        return { point, ringIndices: [chain.ringIndex, other.ringIndex] };
      }
    }
  }
  return null;
}
