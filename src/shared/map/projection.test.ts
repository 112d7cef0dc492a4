import fc from 'fast-check';
import {
  buildPosition,
  buildRectangle,
  TEST_ORIGIN,
} from '../../../dev/testing/records';
import { computeDistanceM } from '../../domain/geodesy/geodesic';
import {
  computeFitCamera,
  computeMetresPerPoint,
  findNearestOnScreen,
  projectToScreen,
  unprojectFromScreen,
} from './projection';

const viewport = {
  centre: TEST_ORIGIN,
  zoom: 18,
  bearingDeg: 0,
  width: 360,
  height: 680,
};
const insets = { top: 40, right: 56, bottom: 300, left: 0 };

test('unprojecting a projected point returns it at any zoom and bearing', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 4, max: 22 }),
      fc.integer({ min: 0, max: 359 }),
      fc.record({ x: fc.nat(360), y: fc.nat(680) }),
      (zoom, bearingDeg, point) => {
        const view = { ...viewport, zoom, bearingDeg };
        const { x, y } = projectToScreen(
          view,
          unprojectFromScreen(view, point),
        );
        expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(0.001);
      },
    ),
    { seed: 1 },
  );
});

test('a bearing of 90° puts east at the top of the screen', () => {
  const { x, y } = projectToScreen(
    { ...viewport, bearingDeg: 90 },
    buildPosition(10, 0),
  );
  expect(x).toBeCloseTo(180, 2);
  expect((340 - y) * computeMetresPerPoint(TEST_ORIGIN.lat, 18)).toBeCloseTo(
    10,
    1,
  );
});

test.each([
  [30, 100],
  [2000, 300],
])(
  'a fitted field of %d m by %d m fills the uncovered area',
  (eastM, northM) => {
    const boundary = buildRectangle(eastM, northM);
    const fitted = {
      ...viewport,
      ...computeFitCamera(viewport, insets, boundary),
    };
    const [southWest, , northEast] = boundary.map(position =>
      projectToScreen(fitted, position),
    );
    const margins = [
      southWest.x,
      304 - northEast.x,
      northEast.y - 40,
      380 - southWest.y,
    ];
    expect(Math.min(...margins)).toBeCloseTo(28, 0);
  },
);

test('fitting stays finite for one position under a panel that covers the map', () => {
  const camera = computeFitCamera(viewport, { ...insets, bottom: 680 }, [
    TEST_ORIGIN,
  ]);
  expect(camera.zoom).toBe(17);
  expect(computeDistanceM(camera.centre, TEST_ORIGIN)).toBeLessThan(200);
});

test('findNearestOnScreen returns the nearest item within the radius', () => {
  const items = [
    buildPosition(4, 0),
    buildPosition(2, 0),
    buildPosition(40, 0),
  ];
  expect(findNearestOnScreen(viewport, items, TEST_ORIGIN)).toBe(items[1]);
  expect(findNearestOnScreen(viewport, items, buildPosition(20, 0))).toBeNull();
});
