import {
  MAX_FIELD_VERTEX_COUNT,
  MAX_OUTLINE_POINT_COUNT,
} from '@furrowline/contracts';
import fc from 'fast-check';
import {
  createCircle,
  createRectangle,
  testPlane,
  toPositions,
} from '../../../dev/testing/fieldShapes';
import { computeRingAreaM2 } from '../geodesy/geodesic';
import { findSegmentIntersection, movePoint } from '../geometry';
import { computeFieldAreaHa, estimateFieldAreaHa } from './fieldRings';
import { findCrossing } from './findCrossing';
import { simplifyOutline } from './outline';
import { repairFieldRings } from './repairFieldRings';
import { validateFieldRings } from './validateFieldRings';

const boundary = createRectangle(0, 0, 100, 30);
const bowTie = toPositions('0,0 100,30 100,0 0,30');

describe('validateFieldRings', () => {
  test.each([
    ['a rectangle', boundary],
    ['a clockwise ring', [...boundary].reverse()],
    ['a closed ring', [...boundary, boundary[0]]],
    ['a duplicate vertex', toPositions('0,0 50,0 50,0 50,30')],
    ['collinear vertices', toPositions('0,0 20,0 40,0 60,0 60,30')],
    ['5,000 vertices', createCircle(800, 5000)],
  ])('accepts %s', (_name, ring) => {
    expect(validateFieldRings({ boundary: ring, obstacles: [] })).toBeNull();
  });

  test('refuses a bow-tie and returns the crossing', () => {
    const problem = validateFieldRings({ boundary: bowTie, obstacles: [] });
    expect(problem?.code).toBe('selfIntersection');
    expect(testPlane.toPoint(problem!.position!)).toEqual({
      x: expect.closeTo(50, 3),
      y: expect.closeTo(15, 3),
    });
  });

  test.each([
    ['tooFewVertices', []],
    ['tooFewVertices', toPositions('0,0 10,0 0,0')],
    ['tooSmall', toPositions('0,0 10,0 20,0')],
    ['tooLarge', createRectangle(0, 0, 20_000, 100)],
    ['tooManyVertices', createCircle(800, MAX_FIELD_VERTEX_COUNT + 1)],
    ['selfIntersection', toPositions('0,0 100,0 100,30 50,0 0,30')],
    ['selfIntersection', toPositions('0,0 120,0 100,0 100,30 0,30')],
  ])('reports %s', (expectedCode, ring) => {
    expect(validateFieldRings({ boundary: ring, obstacles: [] })?.code).toBe(
      expectedCode,
    );
  });

  test.each([
    [undefined, createRectangle(50, 10, 5, 5)],
    ['obstacleOutside', createRectangle(98, 10, 5, 5)],
    ['obstacleOutside', createRectangle(150, 10, 5, 5)],
    ['obstaclesOverlap', createRectangle(15, 15, 10, 10)],
    ['obstaclesOverlap', createRectangle(12, 12, 2, 2)],
    ['selfIntersection', toPositions('50,5 60,15 60,5 50,15')],
    ['tooFewVertices', toPositions('50,5 60,15')],
  ])('reports %s for a second obstacle', (expectedCode, obstacle) => {
    const obstacles = [createRectangle(10, 10, 10, 10), obstacle];
    expect(validateFieldRings({ boundary, obstacles })?.code).toBe(
      expectedCode,
    );
  });
});

test('findCrossing agrees with a test of every pair of edges', () => {
  const radiiM = fc.array(fc.integer({ min: 95, max: 100 }), {
    minLength: 4,
    maxLength: 150,
    size: 'max',
  });
  const offsetM = fc.integer({ min: -60, max: 60 });
  fc.assert(
    fc.property(
      radiiM,
      fc.nat(),
      offsetM,
      offsetM,
      (radii, movedIndex, dx, dy) => {
        const ring = radii.map((radiusM, index) =>
          movePoint(
            index === movedIndex % radii.length
              ? { x: dx + 0.137, y: dy + 0.291 }
              : { x: 0, y: 0 },
            (2 * Math.PI * index) / radii.length,
            radiusM,
          ),
        );
        const edges = ring.map(
          (start, index) => [start, ring[(index + 1) % ring.length]] as const,
        );
        const isCrossingExpected = edges.some(first =>
          edges.some(
            second =>
              !second.some(vertex => first.includes(vertex)) &&
              findSegmentIntersection(...first, ...second),
          ),
        );
        expect(findCrossing([ring]) !== null).toBe(isCrossingExpected);
      },
    ),
    { seed: 3, numRuns: 150 },
  );
});

describe('repairFieldRings', () => {
  test('keeps the coordinates of valid rings', () => {
    const obstacles = [createRectangle(10, 10, 5, 5)];
    expect(
      repairFieldRings({ boundary: [...boundary, boundary[0]], obstacles }),
    ).toEqual({
      problem: null,
      boundary,
      obstacles,
      isBoundaryRepaired: false,
      areObstaclesRepaired: false,
    });
  });

  test.each([
    ['clips', [createRectangle(95, 10, 10, 10)], 1, 2950],
    ['untangles', [toPositions('50,5 60,15 60,5 50,15')], 1, 2950],
    ['drops', [createRectangle(200, 10, 10, 10)], 0, 3000],
    [
      'merges',
      [createRectangle(10, 10, 10, 10), createRectangle(15, 10, 10, 10)],
      1,
      2850,
    ],
  ])('%s obstacles', (_name, obstacles, expectedCount, expectedAreaM2) => {
    const result = repairFieldRings({ boundary, obstacles });
    expect(result).toMatchObject({
      areObstaclesRepaired: true,
      obstacles: { length: expectedCount },
    });
    expect(!result.problem && computeFieldAreaHa(result) * 1e4).toBeCloseTo(
      expectedAreaM2,
      0,
    );
  });

  test('removes a small loop from a boundary, but refuses a bow-tie', () => {
    const result = repairFieldRings({
      boundary: toPositions('-2,0 100,0 100,30 0,30 0,-2'),
      obstacles: [],
    });
    expect(result).toMatchObject({ isBoundaryRepaired: true });
    expect(!result.problem && computeFieldAreaHa(result)).toBeCloseTo(0.3, 4);
    expect(
      repairFieldRings({ boundary: bowTie, obstacles: [] }).problem?.code,
    ).toBe('selfIntersection');
  });

  test('makes any obstacles valid', () => {
    const position = fc
      .record({
        x: fc.integer({ min: -10, max: 110 }),
        y: fc.integer({ min: -10, max: 40 }),
      })
      .map(testPlane.toLatLon);
    const rings = fc.array(fc.array(position, { maxLength: 7 }), {
      maxLength: 4,
    });
    fc.assert(
      fc.property(rings, obstacles => {
        expect(repairFieldRings({ boundary, obstacles }).problem).toBeNull();
      }),
      { seed: 11, numRuns: 200 },
    );
  });
});

test('estimateFieldAreaHa matches the geodesic area of the largest field', () => {
  const rings = { boundary: createCircle(3500, 100), obstacles: [boundary] };
  expect(estimateFieldAreaHa(rings) / computeFieldAreaHa(rings)).toBeCloseTo(
    1,
    5,
  );
});

test('simplifyOutline keeps the shape within the point limit', () => {
  const ring = createCircle(200, 5000);
  const outline = simplifyOutline(ring);
  expect(outline.length).toBeLessThanOrEqual(MAX_OUTLINE_POINT_COUNT);
  expect(computeRingAreaM2(outline) / computeRingAreaM2(ring)).toBeGreaterThan(
    0.97,
  );
  expect(simplifyOutline(boundary)).toEqual(boundary);
});
