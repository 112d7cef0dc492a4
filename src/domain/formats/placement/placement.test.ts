import { buildSquare } from '../../../../dev/testing/importFixtures';
import {
  buildField,
  buildPosition,
  TEST_ORIGIN,
} from '../../../../dev/testing/records';
import { createLocalPlane } from '../../geodesy/localPlane';
import { placePath, selectInitialItems } from './importSelection';
import { shiftLine } from './shiftLine';

const { toPoint } = createLocalPlane(TEST_ORIGIN);
const west = buildField({ boundary: buildSquare(0, 0, 100) });
const east = buildField({ boundary: buildSquare(500, 0, 100) });

function buildLine(id, eastM, parentId = null) {
  return {
    id,
    parentId,
    points: [buildPosition(eastM, 10), buildPosition(eastM, 90)],
  };
}

test('places a path in the field that it lies in', () => {
  expect(placePath(buildLine(1, 550), [west, east], {})).toEqual({
    field: east,
    farDistanceM: null,
  });
  expect(placePath(buildLine(1, 550), [], {})).toBeNull();
});

test('flags the distance to the open or chosen field', () => {
  for (const options of [
    { openFieldId: west.id },
    { chosenId: west.id, openFieldId: east.id },
  ]) {
    expect(placePath(buildLine(1, 550), [west, east], options)).toEqual({
      field: west,
      farDistanceM: expect.closeTo(450, 1),
    });
  }
});

test('keeps a path with its parent in the file', () => {
  const parent = { ...west, id: 0 };
  expect(
    placePath(buildLine(1, 550, 0), [parent, east], { openFieldId: east.id })
      .field,
  ).toBe(parent);
});

test('preselects the paths near the open field, and no field that is already saved', () => {
  const fields = [west, east].map((field, id) => ({
    ...field,
    id,
    landType: null,
  }));
  const content = { fields, paths: [buildLine(2, 50), buildLine(3, 550)] };
  expect([...selectInitialItems(content, [west], west)]).toEqual([2]);
  expect([...selectInitialItems(content, [west], undefined)]).toEqual([
    1, 2, 3,
  ]);
});

test('shifts a line to its right, without a loop inside a corner', () => {
  const northLeg = Array.from({ length: 21 }, (_, index) =>
    buildPosition(0, index),
  );
  const eastLeg = Array.from({ length: 20 }, (_, index) =>
    buildPosition(index + 1, 20),
  );
  const points = shiftLine([...northLeg, ...eastLeg], 3).map(toPoint);
  expect(points[0]).toEqual({
    x: expect.closeTo(3, 4),
    y: expect.closeTo(0, 4),
  });
  for (const { x, y } of points) {
    expect(Math.min(x, 20 - y)).toBeCloseTo(3, 4);
  }
});
