import {
  buildBox,
  buildFieldGeometry,
  buildPlanRequest,
  buildPositions,
} from '../../../../dev/testing/planRequests';
import { planAuditedRoute } from '../../../../dev/testing/routeAudit';
import { computeDistanceM, computeRingAreaM2 } from '../../geodesy/geodesic';
import { computePolylineLength } from '../../geometry';
import { runTaskSync } from '../../tasks';
import { findLargestRectangle } from './largestRectangle';
import { createRectangle, isRectangleInsideField } from './rectangle';

const L_SHAPE = [
  [0, 0],
  [100, 0],
  [100, 40],
  [30, 40],
  [30, 100],
  [0, 100],
];
const SQUARE = buildFieldGeometry(buildBox(0, 0, 100, 100));

const planRectangle = (field, sourcePoints, options = {}) =>
  planAuditedRoute(
    buildPlanRequest(field, { mode: 'rectangle', sourcePoints, options }),
  );

it('builds a rectangle from a side and a third point on either side of it', () => {
  for (const thirdPoint of [
    [-8, 6],
    [8, -6],
  ]) {
    const corners = createRectangle(
      ...buildPositions([[0, 0], [30, 40], thirdPoint]),
    );
    expect(computeRingAreaM2(corners)).toBeCloseTo(500, 1);
    expect(computeDistanceM(corners[0], corners[2])).toBeCloseTo(
      computeDistanceM(corners[1], corners[3]),
      3,
    );
  }
});

it('refuses a rectangle with its corners inside an L-shaped field but an edge outside', () => {
  const corners = buildPositions([
    [65, 30],
    [20, 75],
    [10, 65],
    [55, 20],
  ]);
  expect(() => planRectangle(buildFieldGeometry(L_SHAPE), corners)).toThrow(
    expect.objectContaining({ code: 'rectangleExceedsField' }),
  );
});

it.each([0, 2])('refuses a rectangle that is %d m wide', widthM => {
  expect(() =>
    planRectangle(SQUARE, buildPositions(buildBox(20, 20, 20 + widthM, 60))),
  ).toThrow(expect.objectContaining({ code: 'rectangleTooSmall' }));
});

it('covers a rectangle at any angle along its long side, turning outside it', () => {
  const plan = planRectangle(
    SQUARE,
    createRectangle(
      ...buildPositions([
        [45, 20],
        [29, 32],
        [75, 60],
      ]),
    ),
  );
  expect(plan.summary).toMatchObject({
    passCount: 9,
    headlandLapCount: 0,
    manualConnectionCount: 0,
  });
  expect(plan.summary.coverageRatio).toBeCloseTo(0.1, 2);
  for (const { points } of plan.listSegments('pass')) {
    expect(computePolylineLength(points)).toBeCloseTo(50, 1);
  }
});

it('keeps the outermost passes half a width from the sides', () => {
  const plan = planRectangle(SQUARE, buildPositions(buildBox(20, 20, 40, 80)));
  const eastings = plan.listSegments('pass').map(pass => pass.points[0].x);
  expect(Math.min(...eastings)).toBeCloseTo(21.2, 3);
  expect(Math.max(...eastings)).toBeCloseTo(38.8, 3);
});

it('works a headland when the rectangle fills the field', () => {
  const paddy = buildFieldGeometry(buildBox(0, 0, 30, 100));
  const { summary } = planRectangle(paddy, paddy.boundary);
  expect(summary).toMatchObject({
    headlandLapCount: 3,
    manualConnectionCount: 0,
  });
  expect(summary.coverageRatio).toBeGreaterThan(0.97);
});

describe('the largest rectangle', () => {
  it.each([0, 0.4, 2])(
    'of an L-shaped field rotated by %d rad is its larger arm',
    angleRad => {
      const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
      const field = buildFieldGeometry(
        L_SHAPE.map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]),
      );
      const corners = runTaskSync(findLargestRectangle(field));
      expect(computeRingAreaM2(corners)).toBeGreaterThan(3995);
      expect(isRectangleInsideField(corners, field)).toBe(true);
    },
  );

  it('avoids obstacles', () => {
    const field = buildFieldGeometry(buildBox(0, 0, 100, 30), [
      buildBox(70, 14, 72, 16),
    ]);
    expect(
      computeRingAreaM2(runTaskSync(findLargestRectangle(field))),
    ).toBeCloseTo(2100, -1);
  });
});
