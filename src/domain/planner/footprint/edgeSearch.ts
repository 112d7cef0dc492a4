import type { Point } from '@furrowline/contracts';
import Flatbush from 'flatbush';
import type { Bounds, Region } from '../../geometry';

export interface Edge extends Bounds {
  start: Point;
  end: Point;
}

export interface EdgeSearch {
  edgeCount: number;
  /** Returns the edges whose bounds overlap the given ones. */
  findEdges: (minX: number, minY: number, maxX: number, maxY: number) => Edge[];
  /** Returns at least the edges that the horizontal line at `y` crosses. */
  findRowEdges: (y: number) => Edge[];
}

/** Up to this edge count a linear scan is faster than any index. */
const MAX_LINEAR_SCAN_EDGE_COUNT = 12;
const CELL_SIZE_M = 12;
const ROW_HEIGHT_M = 2;
const CELL_KEY_STRIDE = 16384;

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

export function createEdgeSearch(region: Region): EdgeSearch {
  const edges = listEdges(region);
  const isSmall = edges.length <= MAX_LINEAR_SCAN_EDGE_COUNT;
  // Queries cluster in the headland, so the R-tree's results are cached by grid cell and by row.
  const cells = new Map<number, Edge[]>();
  const rows = new Map<number, Edge[]>();
  let tree: Flatbush | undefined;

  function searchTree(
    minX: number,
    minY: number,
    maxX: number,
    maxY: number,
  ): Edge[] {
    if (isSmall) {
      return edges;
    }
    if (!tree) {
      tree = new Flatbush(edges.length, 8);
      for (const edge of edges) {
        tree.add(edge.minX, edge.minY, edge.maxX, edge.maxY);
      }
      tree.finish();
    }
    return tree.search(minX, minY, maxX, maxY).map(index => edges[index]);
  }

  /** Returns at least the edges within one cell size of `x, y`. */
  function findNearEdges(x: number, y: number): Edge[] {
    const column = Math.floor(x / CELL_SIZE_M);
    const row = Math.floor(y / CELL_SIZE_M);
    const key = column * CELL_KEY_STRIDE + row;
    let nearEdges = cells.get(key);
    if (!nearEdges) {
      nearEdges = searchTree(
        (column - 1) * CELL_SIZE_M,
        (row - 1) * CELL_SIZE_M,
        (column + 2) * CELL_SIZE_M,
        (row + 2) * CELL_SIZE_M,
      );
      // Keys of more distant rows would collide.
      if (Math.abs(row) < CELL_KEY_STRIDE / 2) {
        cells.set(key, nearEdges);
      }
    }
    return nearEdges;
  }

  function findEdges(
    minX: number,
    minY: number,
    maxX: number,
    maxY: number,
  ): Edge[] {
    const candidates =
      isSmall || maxX - minX > 2 * CELL_SIZE_M || maxY - minY > 2 * CELL_SIZE_M
        ? searchTree(minX, minY, maxX, maxY)
        : findNearEdges((minX + maxX) / 2, (minY + maxY) / 2);
    const found: Edge[] = [];
    for (let index = 0; index < candidates.length; index++) {
      const edge = candidates[index];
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
  }

  function findRowEdges(y: number): Edge[] {
    const row = Math.floor(y / ROW_HEIGHT_M);
    let rowEdges = rows.get(row);
    if (!rowEdges) {
      rowEdges = findEdges(
        -Infinity,
        row * ROW_HEIGHT_M,
        Infinity,
        (row + 1) * ROW_HEIGHT_M,
      );
      rows.set(row, rowEdges);
    }
    return rowEdges;
  }

  return { edgeCount: edges.length, findEdges, findRowEdges };
}
