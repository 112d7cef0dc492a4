import { buildField, buildPosition } from '../../../../dev/testing/records';
import { createFieldLocator, selectRecord } from './suggestion';

const fields = [
  buildField({ id: 'west' }),
  buildField({
    id: 'east',
    boundary: [
      buildPosition(31, 0),
      buildPosition(60, 0),
      buildPosition(60, 100),
      buildPosition(31, 100),
    ],
  }),
];

test.each([
  [29, 50, 'west'],
  [32, 50, 'east'],
  [40, -8, 'east'],
  [40, -20, null],
  [5000, 0, null],
])(
  'a machine %d m east and %d m north is at field %s',
  (eastM, northM, expectedId) => {
    expect(createFieldLocator(fields)(buildPosition(eastM, northM))).toBe(
      expectedId,
    );
  },
);

test('selectRecord skips candidates that no longer exist', () => {
  expect(selectRecord(fields, [undefined, 'deleted', 'east', 'west']).id).toBe(
    'east',
  );
  expect(selectRecord(fields, ['deleted']).id).toBe('west');
  expect(selectRecord([], ['east'])).toBeNull();
});
