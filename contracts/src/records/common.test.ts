import fc from 'fast-check';
import { z } from 'zod';
import { latLonSchema, MAX_POINT_COUNT, polylineSchema } from './common';

test('polylineSchema agrees with an array of latLonSchema', () => {
  const coordinate = fc.oneof(
    { weight: 20, arbitrary: fc.double({ min: -90, max: 90 }) },
    fc.constantFrom(90.1, 180, -180.1, Infinity, '1', null, undefined),
  );
  const point = fc.oneof(
    {
      weight: 20,
      arbitrary: fc.record({
        lat: coordinate,
        lon: coordinate,
        accuracyM: fc.nat(),
      }),
    },
    fc.constantFrom(null, 5, 'text', []),
  );
  fc.assert(
    fc.property(fc.array(point, { maxLength: 4 }), points => {
      const expected = z.array(latLonSchema).safeParse(points);
      const actual = polylineSchema.safeParse(Object.freeze(points));
      expect(actual.data).toEqual(expected.data);
      expect(actual.error?.issues[0].path).toEqual(
        expected.error?.issues[0].path,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('polylineSchema refuses more than MAX_POINT_COUNT points', () => {
  const points = Array(MAX_POINT_COUNT + 1).fill({ lat: 0, lon: 0 });
  expect(polylineSchema.safeParse(points).error.issues).toMatchObject([
    { code: 'too_big' },
  ]);
});
