import { createRegion, listBoundsCorners } from '../geometry';
import { createEdgeIndex } from '../planner/footprint/edgeIndex';
import { createEdgeOverlap } from './edgeOverlap';

const BOUNDARY = listBoundsCorners({ minX: 0, minY: 0, maxX: 50, maxY: 50 });
const POST = listBoundsCorners({ minX: 20, minY: 20, maxX: 20.1, maxY: 20.1 });
const FENCE = listBoundsCorners({ minX: 30, minY: 10, maxX: 30.1, maxY: 40 });
const { measureOverlapM } = createEdgeOverlap(
  createEdgeIndex(createRegion(BOUNDARY, [POST, FENCE])),
  { implementWidthM: 4, frontOverhangM: 3, rearOverhangM: 1 },
);

it.each([
  ['inside the field', 10, 10, 0, 0],
  ['with a side over the boundary', 10, 1.7, 0, 0.3],
  ['with a corner over the boundary', 10, 3, -Math.PI / 6, Math.sqrt(3) - 1.5],
  ['with a post between its front corners', 17.4, 20, 0, 0.4],
  ['with its front corners beyond a fence', 27.8, 25, 0, 0.8],
  ['wholly outside the field', 10, -20, 0, Math.hypot(3, 2)],
])('measures a footprint %s', (_, x, y, angleRad, expectedM) => {
  expect(measureOverlapM({ x, y, angleRad })).toBeCloseTo(expectedM, 6);
});
