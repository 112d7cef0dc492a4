import {
  computeRegionArea,
  computeSegmentDistance,
  createRegion,
  findInsideIntervals,
  findSegmentIntersection,
  findTouchingIntervals,
  isPointInRegion,
  listBoundsCorners,
  mergeIntervals,
  offsetRegion,
  scanBands,
  splitRegion,
  subtractIntervals,
  subtractRegion,
} from '.';

const createBox = (minX, minY, maxX, maxY) =>
  listBoundsCorners({ minX, minY, maxX, maxY });
const createPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const createIntervals = (...pairs) =>
  pairs.map(([start, end]) => ({ start, end }));

it('measures the distance to a segment, its end and a degenerate segment', () => {
  expect(computeSegmentDistance(...createPoints([1, 2], [0, 0], [5, 0]))).toBe(
    2,
  );
  expect(computeSegmentDistance(...createPoints([8, 4], [0, 0], [5, 0]))).toBe(
    5,
  );
  expect(computeSegmentDistance(...createPoints([3, 4], [0, 0], [0, 0]))).toBe(
    5,
  );
});

it('intersects only segments that meet', () => {
  expect(
    findSegmentIntersection(...createPoints([0, 0], [4, 4], [0, 4], [4, 0])),
  ).toEqual({ x: 2, y: 2 });
  expect(
    findSegmentIntersection(...createPoints([0, 0], [1, 1], [0, 4], [4, 0])),
  ).toBeNull();
  expect(
    findSegmentIntersection(...createPoints([0, 0], [4, 0], [0, 1], [4, 1])),
  ).toBeNull();
});

it('merges and subtracts intervals', () => {
  const merged = mergeIntervals(
    createIntervals([6, 9], [0, 3], [1, 2], [3, 4]),
  );
  expect(merged).toEqual(createIntervals([0, 4], [6, 9]));
  expect(subtractIntervals(merged, createIntervals([1, 2], [3, 7]))).toEqual(
    createIntervals([0, 1], [2, 3], [7, 9]),
  );
});

it('treats a hole of either winding as outside the region', () => {
  const region = createRegion(createBox(0, 0, 10, 10).reverse(), [
    createBox(4, 4, 6, 6),
  ]);
  expect(computeRegionArea(region)).toBe(96);
  expect(isPointInRegion({ x: 5, y: 5 }, region)).toBe(false);
  expect(isPointInRegion({ x: 2, y: 5 }, region)).toBe(true);
  expect(computeRegionArea(offsetRegion(region, -1))).toBeCloseTo(
    64 - 12 - Math.PI,
    1,
  );
});

it('assigns each hole to its own part', () => {
  const region = subtractRegion(
    [createBox(0, 0, 20, 10)],
    [createBox(5, -1, 6, 11), createBox(10, 4, 12, 6)],
  );
  expect(splitRegion(region).map(computeRegionArea)).toEqual([50, 136]);
});

it('finds where a band is inside a region and where it touches it', () => {
  const triangle = createPoints([0, 0], [20, 0], [10, 10]);
  const [band] = scanBands([triangle], {
    firstY: 3,
    spacingM: 2,
    count: 1,
    halfWidthM: 1,
  });
  expect(findInsideIntervals(band)).toEqual(createIntervals([4, 16]));
  expect(findTouchingIntervals(band)).toEqual(createIntervals([2, 18]));
});
