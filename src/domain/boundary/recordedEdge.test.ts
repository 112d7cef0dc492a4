import type { LatLon } from '@furrowline/contracts';
import fc from 'fast-check';
import {
  createCircle,
  sampleLine,
  testPlane,
  toPositions,
} from '../../../dev/testing/fieldShapes';
import { computeRingAreaM2 } from '../geodesy/geodesic';
import { closeRecordedEdge, computeImplementEdge } from './recordedEdge';
import { validateFieldRings } from './validateFieldRings';

function expectValidArea(boundary: LatLon[], areaM2: number, errorM2: number) {
  expect(validateFieldRings({ boundary, obstacles: [] })).toBeNull();
  expect(Math.abs(computeRingAreaM2(boundary) - areaM2)).toBeLessThan(errorM2);
}

describe('closeRecordedEdge, for a 30 × 100 m field', () => {
  test.each([
    ['overshoots by 2 m and crosses itself', '-2,0 100,0 100,30 0,30 0,-2'],
    ['overshoots a corner', '0,0 100,0 100,30 0,30 0,-2'],
    ['overshoots along its start', '50,0 100,0 100,30 0,30 0,0 52,0'],
    ['overshoots far at both ends', '-15,0 100,0 100,30 0,30 0,-15'],
    ['goes on for half a lap', '0,0 100,0 100,30 0,30 0,0 100,0 100,30'],
    ['stops short', '0,0 100,0 100,30 0,30 0,8'],
    ['omits the last side', '0,0 100,0 100,30 0,30'],
    ['starts on the road', '-10,-10 0,0 100,0 100,30 0,30 0,0'],
    ['reverses at a corner', '0,0 104,0 100,0 100,30 0,30 0,0'],
    ['loops outside a corner', '0,0 105,0 105,-5 100,-5 100,30 0,30 0,0'],
    ['runs clockwise', '0,-2 0,30 100,30 100,0 -2,0'],
  ])('trims a lap that %s to 0.30 ha', (_name, waypoints) => {
    const boundary = closeRecordedEdge(sampleLine(waypoints, 0.5), 0.03).ring;
    expectValidArea(boundary, 3000, 1);
    expect(boundary).toHaveLength(4);
  });

  test.each([
    ['driven', 0.03, 0.03, 10],
    ['walked', 1, 0.5, 130],
  ])('closes a noisy %s lap', (_name, noiseM, toleranceM, errorM2) => {
    const lap = sampleLine('50,0 100,0 100,30 0,30 0,0 54,0', 1);
    const noise = fc.array(fc.integer({ min: -100, max: 100 }), {
      minLength: 2 * lap.length,
      maxLength: 2 * lap.length,
    });
    fc.assert(
      fc.property(fc.noShrink(noise), percentages => {
        const positions = lap.map(testPlane.toPoint).map(({ x, y }, index) =>
          testPlane.toLatLon({
            x: x + (noiseM * percentages[2 * index]) / 100,
            y: y + (noiseM * percentages[2 * index + 1]) / 100,
          }),
        );
        expectValidArea(
          closeRecordedEdge(positions, toleranceM).ring,
          3000,
          errorM2,
        );
      }),
      { seed: 5, numRuns: 30 },
    );
  });
});

test('closeRecordedEdge adds no ground across the notch of an L-shaped field', () => {
  const lap = '60,0 60,20 20,20 20,60 0,60 0,0 60,0 60,20 20,20 20,60';
  expectValidArea(closeRecordedEdge(sampleLine(lap, 0.5), 0.03).ring, 2000, 1);
});

test.each([
  [0, '0,0 100,0 100,30 0,30 0,2'],
  [0, '-15,0 100,0 100,30 0,30 0,-15'],
  [30, '0,0 100,0 100,30 0,30'],
])('closeRecordedEdge reports %d m left open by %s', (expectedM, waypoints) => {
  expect(
    closeRecordedEdge(sampleLine(waypoints, 0.5), 0.03).openLengthM,
  ).toBeCloseTo(expectedM);
});

test('closeRecordedEdge keeps a small obstacle', () => {
  expectValidArea(closeRecordedEdge(createCircle(2, 12), 0.03).ring, 12, 0.1);
});

test.each(['0,0', '0,0 0,0 0,0', '0,0 50,0 100,0', '0,0 100,0 0,0.1'])(
  'closeRecordedEdge returns no ring for %s',
  waypoints => {
    expect(closeRecordedEdge(toPositions(waypoints), 0.03).ring).toEqual([]);
  },
);

test.each([
  ['left', 1.2],
  ['centre', 0],
  ['right', -1.2],
] as const)(
  'computeImplementEdge finds the %s when heading east',
  (side, y) => {
    const pose = { ...testPlane.origin, headingDeg: 90 };
    expect(testPlane.toPoint(computeImplementEdge(pose, side, 2.4))).toEqual({
      x: expect.closeTo(0, 4),
      y: expect.closeTo(y, 4),
    });
  },
);
