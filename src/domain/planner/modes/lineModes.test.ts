import { createRandom } from '../../../../dev/simulator/random';
import {
  buildBox,
  buildFieldGeometry,
  buildPlanRequest,
  buildPositions,
  recordDrive,
} from '../../../../dev/testing/planRequests';
import { buildPosition } from '../../../../dev/testing/records';
import { planAuditedRoute } from '../../../../dev/testing/routeAudit';
import { createLocalPlane } from '../../geodesy/localPlane';
import { computePolylineLength, computeSegmentDistance } from '../../geometry';

const PADDY = buildFieldGeometry(buildBox(0, 0, 30, 100));
const SQUARE = buildFieldGeometry(buildBox(0, 0, 80, 80));

const planPath = (field, path, vehicle = {}) =>
  planAuditedRoute(buildPlanRequest(field, path, vehicle));
const measureDistance = (point, segments) =>
  Math.min(
    ...segments.flatMap(({ points }) =>
      points
        .slice(1)
        .map((end, index) => computeSegmentDistance(point, points[index], end)),
    ),
  );
const toPoints = positions =>
  positions.map(createLocalPlane(buildPosition(0, 0)).toPoint);

function createNoise() {
  const random = createRandom(1);
  return () => 0.015 * random.nextGaussian();
}

describe('straight AB', () => {
  const path = {
    mode: 'straight',
    pointA: buildPosition(28.8, 60),
    pointB: buildPosition(28.8, 20),
  };

  it('starts on the line, from A toward B, and takes each next pass with a manual turn', () => {
    const plan = planPath(PADDY, path);
    plan.listSegments('pass').forEach(({ points }, index) => {
      expect(points[0].x).toBeCloseTo(28.8 - 2.3 * index, 3);
      expect(points[0].y).toBeCloseTo(index % 2 === 0 ? 97.5 : 2.5, 1);
    });
    expect(plan.summary).toMatchObject({
      passCount: 13,
      manualConnectionCount: 12,
    });
    expect(plan.summary.referenceLengthM).toBeCloseTo(40, 3);
  });

  it.each([
    ['on the boundary', 0, 2.5, 1.25, 12],
    ["of a planter's outer pass", 29.1, 7.2, 25.5, 4],
  ])(
    'makes a line %s the edge of a swath that does not fit on it',
    (_name, lineX, implementWidthM, expectedFirstX, expectedPassCount) => {
      const [pointA, pointB] = [20, 60].map(y => buildPosition(lineX, y));
      const plan = planPath(
        PADDY,
        { ...path, pointA, pointB },
        { implementWidthM, overlapM: 0 },
      );
      const [firstPass] = plan.listSegments('pass');
      expect(firstPass.points[0].x).toBeCloseTo(expectedFirstX, 3);
      expect(plan.summary.passCount).toBe(expectedPassCount);
    },
  );

  it('turns automatically even from the passes along the edges', () => {
    const { summary } = planPath(PADDY, {
      ...path,
      options: { automaticTurns: true },
    });
    expect(summary).toMatchObject({ passCount: 13, manualConnectionCount: 0 });
    expect(summary.passLengthM / 13).toBeGreaterThan(85);
  });

  it.each([
    ['missingPoints', { pointB: null }],
    ['lineTooShort', { pointB: path.pointA }],
    [
      'lineOutsideField',
      { pointA: buildPosition(5000, 0), pointB: buildPosition(5000, 50) },
    ],
    [
      'lineOutsideField',
      { pointA: { lat: -37.8, lon: -41 }, pointB: { lat: -37.801, lon: -41 } },
    ],
  ])('is refused with %s', (code, overrides) => {
    expect(() => planPath(PADDY, { ...path, ...overrides })).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe('A+', () => {
  const path = { mode: 'aplus', pointA: buildPosition(15, 30), headingDeg: 0 };

  it.each([
    [1, 1, false],
    [40, 40, false],
    [40, 40, true],
    [5000, 67.5, false],
  ])(
    'of %d m has passes of %d m (automaticTurns %s)',
    (lengthM, expectedLengthM, automaticTurns) => {
      const plan = planPath(PADDY, {
        ...path,
        lengthM,
        options: { automaticTurns },
      });
      expect(plan.summary.referenceLengthM).toBeCloseTo(lengthM, 2);
      expect(plan.summary.passCount).toBe(13);
      for (const { points } of plan.listSegments('pass')) {
        expect(computePolylineLength(points)).toBeCloseTo(expectedLengthM, 1);
      }
    },
  );

  it('is refused when it lies beyond the end of the field', () => {
    expect(() =>
      planPath(PADDY, { ...path, pointA: buildPosition(15, 110), lengthM: 50 }),
    ).toThrow(expect.objectContaining({ code: 'lineOutsideField' }));
  });
});

describe('curve AB', () => {
  it('offsets a 3 m bend by 4.8 m inward without a loop or a tight bend', () => {
    const sourcePoints = recordDrive(
      [10, 10, 0],
      [[57], [1.5 * Math.PI, 3], [50]],
    );
    const passes = planPath(
      SQUARE,
      { mode: 'curve', sourcePoints },
      { overlapM: 0 },
    ).listSegments('pass');
    const offset = passes.find(
      pass => measureDistance({ x: 30, y: 14.8 }, [pass]) < 0.01,
    );
    expect(measureDistance({ x: 65.2, y: 50 }, [offset])).toBeLessThan(0.02);
    // Two legs of 62.7 m, less the corner; a loop would add 22 m.
    expect(computePolylineLength(offset.points)).toBeCloseTo(123.8, 0);
  });

  it('smooths noise, ignores reversing and extends both ends to the boundary', () => {
    const moves = [
      [25, 60],
      [-4, 60],
      [4, 60],
      [25, -60],
    ];
    const plan = planPath(SQUARE, {
      mode: 'curve',
      sourcePoints: recordDrive([15, 30, 0], moves, createNoise()),
    });
    const exactPoints = toPoints(recordDrive([15, 30, 0], moves));
    const reference = plan
      .listSegments('pass')
      .find(pass => measureDistance(exactPoints[0], [pass]) < 0.1);
    expect(
      Math.max(
        ...exactPoints.map(point => measureDistance(point, [reference])),
      ),
    ).toBeLessThan(0.04);
    expect(
      Math.abs(reference.points.at(-1).x - reference.points[0].x),
    ).toBeGreaterThan(74);
    expect(plan.summary.coverageRatio).toBeGreaterThan(0.88);
  });

  it('rounds the corners of a sparse imported line', () => {
    const sourcePoints = buildPositions([
      [10, 5],
      [20, 40],
      [10, 75],
    ]);
    expect(
      planPath(SQUARE, { mode: 'imported', sourcePoints }).summary
        .coverageRatio,
    ).toBeGreaterThan(0.85);
  });

  it('is refused in a field that needs more than 200 km of it', () => {
    const field = buildFieldGeometry(buildBox(0, 0, 1000, 1000));
    expect(() =>
      planPath(field, {
        mode: 'curve',
        sourcePoints: recordDrive([15, 30, 0], [[50, 60]]),
      }),
    ).toThrow(expect.objectContaining({ code: 'routeTooLong' }));
  });
});

describe('a replayed recording', () => {
  const createSwitchback = radiusM => [
    [50],
    [(radiusM * Math.PI) / 2, radiusM],
    [-5],
    [(radiusM * Math.PI) / 2, radiusM],
    [50],
  ];

  it.each([
    { mode: 'memory' },
    { mode: 'imported', options: { replayAsRecorded: true } },
  ])('of mode $mode is driven once, reversing included', path => {
    const sourcePoints = recordDrive(
      [10, 10, 0],
      createSwitchback(4.5),
      createNoise(),
    );
    const { segments } = planPath(SQUARE, { ...path, sourcePoints }).route;
    expect(segments.map(segment => segment.reverse)).toEqual([
      false,
      true,
      false,
    ]);
    expect(
      Math.max(
        ...toPoints(sourcePoints).map(point =>
          measureDistance(point, segments),
        ),
      ),
    ).toBeLessThan(0.08);
  });

  it('is widened where it was driven with a smaller turning radius', () => {
    const { route, summary } = planPath(SQUARE, {
      mode: 'memory',
      sourcePoints: recordDrive([10, 10, 0], createSwitchback(3)),
    });
    expect(summary.manualConnectionCount).toBe(0);
    expect(route.segments.some(segment => segment.reverse)).toBe(true);
  });

  it('leaves a part outside the field to the operator', () => {
    const sourcePoints = recordDrive(
      [10, 10, 0],
      [[75], [5 * Math.PI, 5], [70]],
    );
    const { segments } = planPath(SQUARE, {
      mode: 'memory',
      sourcePoints,
    }).route;
    expect(segments.map(segment => segment.kind)).toEqual([
      'pass',
      'manual',
      'pass',
    ]);
  });

  it.each([
    ['lineOutsideField', recordDrive([100, 10, 0], [[30]])],
    ['bendTooTight', recordDrive([40, 40, 0], [[5, 1.6]])],
  ])('is refused with %s', (code, sourcePoints) => {
    expect(() =>
      planPath(SQUARE, { mode: 'memory', sourcePoints }, { turnRadiusM: 8 }),
    ).toThrow(expect.objectContaining({ code }));
  });
});
