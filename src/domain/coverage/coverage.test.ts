import { TrackFlag } from '@furrowline/contracts';
import fc from 'fast-check';
import { createRandom } from '../../../dev/simulator/random';
import {
  createRectangle,
  testPlane,
  toPositions,
} from '../../../dev/testing/fieldShapes';
import {
  bufferPolylines,
  computeRegionArea,
  intersectRegions,
  movePoint,
  rotatePoints,
} from '../geometry';
import { projectField } from '../planner/projectField';
import { createCoverage } from './coverage';

const FIELD = {
  boundary: toPositions('-60,-50 55,-58 62,10 20,14 18,60 -52,54'),
  obstacles: [createRectangle(-12, -9, 8, 5)],
};

function addLines(coverage, lines, widthM, flags = TrackFlag.working) {
  for (const line of lines) {
    line.forEach((point, index) =>
      coverage.addPoint(
        testPlane.toLatLon(point),
        index === 0 ? TrackFlag.gap : flags,
        widthM,
      ),
    );
  }
  return coverage;
}

function measureRelativeError(lines, widthM) {
  const exactAreaM2 = computeRegionArea(
    intersectRegions(
      bufferPolylines(lines, widthM),
      projectField(FIELD, testPlane),
    ),
  );
  const coverage = addLines(createCoverage(FIELD, widthM), lines, widthM);
  return Math.abs(coverage.getAreaM2() / exactAreaM2 - 1);
}

function createStraightLine(startX, endX, y) {
  return Array.from({ length: (endX - startX) * 2 + 1 }, (_, index) => ({
    x: startX + index / 2,
    y,
  }));
}

const widths = fc.constantFrom(0.6, 1.7, 2.4, 6, 24);

it('is within 0.5% of the exact union for overlapping passes at any angle', () => {
  fc.assert(
    fc.property(
      widths,
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 1, max: 5 }),
      (widthM, angleDeg, passCount) => {
        const lines = Array.from({ length: passCount }, (_, index) =>
          rotatePoints(
            createStraightLine(-70, 30, index * widthM * 0.9),
            (angleDeg * Math.PI) / 180,
          ),
        );
        expect(measureRelativeError(lines, widthM)).toBeLessThan(0.005);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

it('is within 0.5% of the exact union for a winding track that crosses itself', () => {
  fc.assert(
    fc.property(widths, fc.nat(), (widthM, seed) => {
      const { nextUniform } = createRandom(seed);
      const line = [{ x: 0, y: 0 }];
      let directionRad = 0;
      let curvature = 0;
      for (let index = 0; index < 400; index++) {
        if (index % 40 === 0) {
          curvature = (2 * nextUniform() - 1) / Math.max(3.5, widthM * 0.6);
        }
        directionRad += curvature / 2;
        line.push(movePoint(line[index], directionRad, 0.5));
      }
      expect(measureRelativeError([line], widthM)).toBeLessThan(0.005);
    }),
    { seed: 2, numRuns: 40 },
  );
});

it('adds nothing for replayed points, connections, gaps or noise at a standstill', () => {
  const lines = [
    createStraightLine(-30, -10, 5),
    createStraightLine(10, 30, 5),
  ];
  const coverage = addLines(createCoverage(FIELD, 3), lines, 3);
  const areaM2 = coverage.getAreaM2();
  expect(areaM2 / 120).toBeCloseTo(1, 2);

  addLines(coverage, lines, 3);
  addLines(coverage, [createStraightLine(-30, 30, -20)], 3, 0);
  const noise = [0, 1, 2, 3, 4].map(angleRad =>
    movePoint({ x: 0, y: 30 }, angleRad, 0.05),
  );
  addLines(coverage, [noise], 3);

  expect(coverage.getAreaM2()).toBe(areaM2);
  expect(coverage.isCovered(testPlane.toLatLon({ x: 20, y: 6.3 }))).toBe(true);
  expect(coverage.isCovered(testPlane.toLatLon({ x: 20, y: 6.7 }))).toBe(false);
  expect(coverage.isCovered(testPlane.toLatLon({ x: 0, y: 5 }))).toBe(false);
});

it('continues a swath after serialisation', () => {
  const original = createCoverage(FIELD, 3);
  addLines(original, [createStraightLine(-30, 0, 5)], 3);
  const restored = createCoverage(FIELD, 3);
  restored.deserialize(original.serialize());
  for (const coverage of [original, restored]) {
    coverage.addPoint(testPlane.toLatLon({ x: 4, y: 7 }), TrackFlag.working, 3);
  }
  expect(restored.serialize()).toEqual(original.serialize());
});
