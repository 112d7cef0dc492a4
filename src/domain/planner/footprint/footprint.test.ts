import { createRandom } from '../../../../dev/simulator/random';
import {
  buildBox,
  buildFieldGeometry,
  TEST_TRACTOR,
} from '../../../../dev/testing/planRequests';
import { TEST_ORIGIN } from '../../../../dev/testing/records';
import { advancePose, createArc } from '../curves/curve';
import { createFootprintContainment } from './containment';
import { createEdgeIndex } from './edgeIndex';
import { createFreeSpace } from './freeSpace';

describe('containment', () => {
  const field = buildFieldGeometry(buildBox(0, 0, 30, 100), [
    buildBox(15, 50, 15.2, 50.2),
    buildBox(5, 70, 25, 90),
  ]);
  const { containsPose, containsPolyline } = createFootprintContainment(
    field,
    TEST_ORIGIN,
    TEST_TRACTOR,
  );

  it.each([
    ['the implement on the edge', 1.2, 20, 0, true],
    ['the implement over the edge', 1.15, 20, 0, false],
    ['the rear swung over the edge', 1.2, 20, 5, false],
    ['the rear at the end', 10, 1.3, 0, true],
    ['the front over the end', 10, 1.3, 180, false],
    ['a pole under the machine', 15, 49, 0, false],
    ['the machine inside an obstacle', 15, 80, 0, false],
    ['the machine outside the field', 60, 20, 0, false],
  ])('judges a pose with %s', (_, x, y, headingDeg, expected) => {
    expect(containsPose({ x, y }, headingDeg)).toBe(expected);
  });

  it('finds a pole between the points of a polyline', () => {
    const createLine = x => [
      { x, y: 10 },
      { x, y: 60 },
    ];
    expect(containsPolyline(createLine(14))).toBe(false);
    expect(containsPolyline(createLine(13.7))).toBe(true);
  });

  it('leads with the rear overhang in reverse', () => {
    const line = [
      { x: 10, y: 20 },
      { x: 10, y: 1.3 },
    ];
    expect(containsPolyline(line, true)).toBe(true);
    expect(containsPolyline(line, false)).toBe(false);
  });
});

it('agrees with dense sampling on whether an arc touches an edge', () => {
  const random = createRandom(1);
  const sampleUniform = (min, max) => min + (max - min) * random.nextUniform();
  const counts = { blocked: 0, missed: 0, overcautious: 0 };
  for (let trial = 0; trial < 1500; trial++) {
    const [x, y] = [sampleUniform(-10, 10), sampleUniform(-10, 10)];
    const triangle = [0, 1, 2].map(() => ({
      x: x + sampleUniform(-4, 4),
      y: y + sampleUniform(-4, 4),
    }));
    const { isArcClear } = createFreeSpace(createEdgeIndex([triangle]), {
      halfWidthM: sampleUniform(0.5, 5),
      overhangM: sampleUniform(0.2, 4),
    });
    const arc = createArc(
      { x: 0, y: 0, angleRad: sampleUniform(0, 7) },
      sampleUniform(-0.4, 0.4),
      sampleUniform(-15, 15),
    );
    const isBlocked = Array.from({ length: 201 }).some(
      (_, step) =>
        !isArcClear(
          createArc(advancePose(arc, (arc.lengthM * step) / 200), 0, 0),
        ),
    );
    counts.blocked += isBlocked;
    counts.missed += isBlocked && isArcClear(arc);
    counts.overcautious += !isBlocked && !isArcClear(arc);
  }
  expect(counts.blocked).toBeGreaterThan(300);
  expect(counts.missed).toBe(0);
  expect(counts.overcautious).toBeLessThan(15);
});
