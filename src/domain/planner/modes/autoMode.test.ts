import { routeSchema } from '@furrowline/contracts';
import {
  buildBox,
  buildFieldGeometry,
  buildPlanRequest,
} from '../../../../dev/testing/planRequests';
import { buildPosition } from '../../../../dev/testing/records';
import { planAuditedRoute } from '../../../../dev/testing/routeAudit';
import {
  computeDistance,
  computePolylineLength,
  interpolatePoint,
} from '../../geometry';

const PADDY = buildFieldGeometry(buildBox(0, 0, 30, 100));
const U_SHAPE = buildFieldGeometry([
  [0, 0],
  [130, 0],
  [130, 120],
  [90, 120],
  [90, 40],
  [40, 40],
  [40, 120],
  [0, 120],
]);

const planField = (field, options = {}, vehicle = {}) =>
  planAuditedRoute(buildPlanRequest(field, { options }, vehicle));
const listPoints = segments => segments.flatMap(segment => segment.points);
const listPassSteps = plan =>
  plan
    .listSegments('pass')
    .slice(1)
    .map((pass, index) =>
      Math.abs(pass.points[0].x - plan.listSegments('pass')[index].points[0].x),
    );

describe('a 30 × 100 m paddy', () => {
  const plan = planField(PADDY);

  it('is worked along its long side, with no manual turn', () => {
    expect(Math.sin((plan.passHeadingDeg * Math.PI) / 180)).toBeCloseTo(0, 5);
    expect(plan.spacingM).toBeCloseTo(2.3);
    expect(plan.summary).toMatchObject({
      passCount: 7,
      headlandLapCount: 3,
      manualConnectionCount: 0,
      referenceLengthM: null,
    });
    expect(plan.summary.coverageRatio).toBeGreaterThan(0.97);
    expect(routeSchema.parse(plan.route)).toEqual(plan.route);
  });

  it('has its outermost lap 1.20 m from the edge at 2.4 m width and 0.1 m overlap', () => {
    const eastings = plan
      .listSegments('headland')
      .at(-1)
      .points.map(({ x }) => x);
    expect(Math.min(...eastings)).toBeCloseTo(1.2, 2);
    expect(Math.max(...eastings)).toBeCloseTo(28.8, 2);
  });

  it('works the laps last, from the inside out, and numbers them after the passes', () => {
    const laps = plan.listSegments('headland');
    expect(laps.map(lap => lap.passNumber)).toEqual([8, 9, 10]);
    expect(
      laps.map(lap => Math.min(...lap.points.map(({ x }) => x)).toFixed(1)),
    ).toEqual(['5.8', '3.5', '1.2']);
  });

  it('skips rows, because the turning circle is wider than the spacing', () => {
    expect(Math.min(...listPassSteps(plan))).toBeGreaterThan(6.8);
    expect(plan.route.segments.some(segment => segment.reverse)).toBe(false);
  });

  it('takes adjacent passes with reverse turns', () => {
    const reversing = planField(PADDY, {}, { allowReverse: true });
    expect(Math.max(...listPassSteps(reversing))).toBeCloseTo(2.3);
    expect(
      reversing.listSegments('turn').filter(turn => turn.reverse).length,
    ).toBeGreaterThanOrEqual(6);
  });

  it('gives the same route every time', () => {
    expect(planField(PADDY).route).toEqual(plan.route);
  });

  it('sums the length and estimates a slower speed in turns', () => {
    const lengthM = computePolylineLength(listPoints(plan.route.segments));
    expect(plan.summary.totalLengthM).toBeCloseTo(lengthM);
    expect(plan.summary.estimatedDurationMs).toBeGreaterThan(lengthM * 600);
    expect(plan.summary.estimatedDurationMs).toBeLessThan(lengthM * 700);
    expect(plan.polyline.length).toBeLessThan(
      listPoints(plan.route.segments).length / 3,
    );
  });

  it.each([
    [0, 0],
    [30, 50],
    [12, 100],
  ])('ends near an entrance at %d, %d', (x, y) => {
    const { route, summary } = planField({
      ...PADDY,
      entrance: buildPosition(x, y),
    });
    expect(
      computeDistance(route.segments.at(-1).points.at(-1), { x, y }),
    ).toBeLessThan(6);
    expect(summary.manualConnectionCount).toBe(0);
  });

  it('follows a chosen heading and lap count, and can leave the headland unworked', () => {
    const custom = planField(PADDY, {
      passHeadingDeg: 90,
      headlandLapCount: 4,
      workHeadland: false,
    });
    expect(custom.listSegments('headland')).toEqual([]);
    for (const { points } of custom.listSegments('pass')) {
      expect(points[1].y).toBeCloseTo(points[0].y);
      expect(Math.abs(points[1].x - points[0].x)).toBeCloseTo(30 - 8 * 2.3);
    }
  });
});

it('turns clear of an obstacle 4 m from the end of the field', () => {
  const { summary } = planField(
    buildFieldGeometry(buildBox(0, 0, 30, 100), [buildBox(14, 94, 16, 96)]),
  );
  expect(summary.manualConnectionCount).toBe(0);
  expect(summary.coverageRatio).toBeGreaterThan(0.9);
});

it('leaves the way through a neck that is narrower than the implement to the operator', () => {
  const dumbbell = [
    [0, 0],
    [40, 0],
    [40, 19],
    [45, 19],
    [45, 0],
    [85, 0],
    [85, 40],
    [45, 40],
    [45, 21],
    [40, 21],
    [40, 40],
    [0, 40],
  ];
  const plan = planField(buildFieldGeometry(dumbbell));
  expect(plan.listSegments('manual').length).toBeGreaterThan(0);
  expect(plan.summary.manualConnectionCount).toBeLessThanOrEqual(2);
  expect(plan.summary.coverageRatio).toBeGreaterThan(0.9);
});

it('keeps connections in the headland of a concave field', () => {
  const plan = planField(
    { ...U_SHAPE, entrance: buildPosition(65, 0) },
    { passHeadingDeg: 90 },
  );
  const isInInnerField = ({ x, y }) =>
    x > 10 && x < 120 && y > 10 && y < 110 && (x < 30 || x > 100 || y < 30);
  const samples = [
    ...plan.listSegments('turn'),
    ...plan.listSegments('transit'),
  ].flatMap(({ points }) =>
    points
      .slice(1)
      .flatMap((end, index) =>
        [0.25, 0.5, 0.75].map(fraction =>
          interpolatePoint(points[index], end, fraction),
        ),
      ),
  );
  expect(samples.length).toBeGreaterThan(0);
  expect(samples.filter(isInInnerField)).toEqual([]);
  expect(plan.summary.manualConnectionCount).toBe(0);
});

it('works the arms of a field along their own length', () => {
  const { summary } = planField(
    buildFieldGeometry([
      [0, 0],
      [150, 0],
      [150, 35],
      [35, 35],
      [35, 150],
      [0, 150],
    ]),
  );
  expect(summary.passCount).toBeLessThan(26);
  expect(summary.coverageRatio).toBeGreaterThan(0.97);
});

describe('a field with little room', () => {
  it('is refused when it is narrower than the implement', () => {
    expect(() => planField(buildFieldGeometry(buildBox(0, 0, 2, 100)))).toThrow(
      expect.objectContaining({ code: 'fieldTooNarrow' }),
    );
  });

  it.each([true, false])(
    'is refused when the chosen headland consumes it (workHeadland %s)',
    workHeadland => {
      expect(() =>
        planField(PADDY, { headlandLapCount: 7, workHeadland }),
      ).toThrow(expect.objectContaining({ code: 'headlandConsumesField' }));
    },
  );

  it.each([13, 14, 15])(
    'has its middle worked at %d m by 21 m, even where that takes manual turns',
    widthM => {
      const field = buildFieldGeometry(buildBox(0, 0, widthM, 21));
      const { summary } = planField(
        field,
        {},
        { turnRadiusM: 3.5, rearOverhangM: 1.5 },
      );
      expect(summary.passCount).toBeGreaterThan(1);
      expect(summary.coverageRatio).toBeGreaterThan(0.75);
    },
  );

  it('is planned when one pass remains', () => {
    const plan = planField(PADDY, { headlandLapCount: 6, workHeadland: false });
    expect(plan.route.segments.map(segment => segment.kind)).toEqual(['pass']);
  });

  it.each([
    [2.4, 1],
    [8, 4],
  ])('has manual turns when it is %d m wide', (widthM, passCount) => {
    const { summary } = planField(
      buildFieldGeometry(buildBox(0, 0, widthM, 100)),
    );
    expect(summary).toMatchObject({
      passCount,
      manualConnectionCount: passCount - 1,
    });
    expect(summary.coverageRatio).toBeCloseTo(0.95, 1);
  });

  it.each([13, 16, 20, 24])(
    'is driven without the operator when it is %d m wide',
    widthM => {
      const { summary } = planField(
        buildFieldGeometry(buildBox(0, 0, widthM, 60)),
        {},
        { implementWidthM: 1.8 },
      );
      expect(summary.manualConnectionCount).toBe(0);
      expect(summary.coverageRatio).toBeGreaterThan(0.85);
      expect(summary.totalLengthM).toBeLessThan((1.35 * widthM * 60) / 1.7);
    },
  );
});

it('reaches the laps without a manual turn when a pass ends in the tip of a wedge', () => {
  const wedge = buildFieldGeometry([
    [2, -1],
    [22, -22],
    [89, -14],
    [97, -23],
    [108, -11],
    [6, 21],
  ]);
  const { summary } = planField(
    wedge,
    { headlandLapCount: 5 },
    {
      implementWidthM: 2,
      overlapM: 0,
      turnRadiusM: 3.5,
      frontOverhangM: 0,
      rearOverhangM: 0,
    },
  );
  expect(summary.manualConnectionCount).toBe(0);
});

it.each([
  ['fieldTooLarge', buildFieldGeometry(buildBox(0, 0, 100, 10_100)), {}],
  ['fieldTooLarge', buildFieldGeometry(buildBox(0, 0, 8000, 8000)), {}],
  ['overlapTooLarge', PADDY, { overlapM: 2.4 }],
])('refuses input past a limit with %s', (code, field, vehicle) => {
  expect(() => planField(field, {}, vehicle)).toThrow(
    expect.objectContaining({ code }),
  );
});
