import fc from 'fast-check';
import {
  computeDestination,
  computeDistanceM,
  computeFieldAreaM2,
  computeHeadingDeg,
  computeRingAreaM2,
} from './geodesic';
import { createLocalPlane } from './localPlane';

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const origins = fc.record({
  lat: createRange(-70, 70),
  lon: createRange(-180, 180),
});

test('the local plane round-trips within 1 µm up to 10 km from its origin', () => {
  const offsets = createRange(-10_000, 10_000);
  fc.assert(
    fc.property(origins, offsets, offsets, (origin, x, y) => {
      const plane = createLocalPlane(origin);
      const actual = plane.toPoint(plane.toLatLon({ x, y }));
      expect(Math.hypot(actual.x - x, actual.y - y)).toBeLessThan(1e-6);
    }),
    { seed: 1 },
  );
});

test('a 5,000 m destination agrees with the tangent plane within 1 mm', () => {
  fc.assert(
    fc.property(origins, createRange(0, 359.9), (origin, headingDeg) => {
      const end = computeDestination(origin, headingDeg, 5000);
      const { x, y } = createLocalPlane(origin).toPoint(end);
      const headingRad = (headingDeg * Math.PI) / 180;
      expect(
        Math.hypot(
          x - 5000 * Math.sin(headingRad),
          y - 5000 * Math.cos(headingRad),
        ),
      ).toBeLessThan(0.001);
      expect(computeDistanceM(origin, end)).toBeCloseTo(5000, 6);
    }),
    { seed: 2 },
  );
});

test('headings run clockwise from true north', () => {
  const start = { lat: 43, lon: 141 };
  expect(computeHeadingDeg(start, { lat: 43, lon: 140.999 })).toBeCloseTo(270);
});

test('ring area is geodesic and independent of winding', () => {
  const ring = [
    { lat: 43, lon: 141 },
    { lat: 43, lon: 141.001 },
    { lat: 43.001, lon: 141.001 },
    { lat: 43.001, lon: 141 },
  ];
  expect(computeRingAreaM2(ring)).toBeCloseTo(9058.5, 1);
  expect(computeRingAreaM2([...ring].reverse())).toBeCloseTo(9058.5, 1);
});

test('field area excludes obstacles', () => {
  const plane = createLocalPlane({ lat: 36, lon: 127 });
  const createSquare = (min, max) =>
    [
      { x: min, y: min },
      { x: max, y: min },
      { x: max, y: max },
      { x: min, y: max },
    ].map(plane.toLatLon);
  expect(
    computeFieldAreaM2(createSquare(0, 100), [createSquare(40, 50)]),
  ).toBeCloseTo(9900, 2);
});
