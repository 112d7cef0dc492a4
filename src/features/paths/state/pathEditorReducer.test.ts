import {
  pathDefinitionSchema,
  type LatLon,
  type PathMode,
} from '@furrowline/contracts';
import {
  sampleLine,
  testPlane,
  toPositions,
} from '../../../../dev/testing/fieldShapes';
import {
  computePassHeadingDeg,
  findNearestSide,
  roundHeadingDeg,
  suggestAPlusValues,
} from './edgeHeadings';
import { buildPathDefinition, createPathDraft } from './pathDraft';
import { createPathEditorState, reducePathEditor } from './pathEditorReducer';

const aPlus = { headingDeg: 90, lengthM: 100 };

function addPoints(mode: PathMode, coordinates: string) {
  return toPositions(coordinates).reduce(
    (state, position) =>
      reducePathEditor(state, { type: 'addPoint', position }),
    createPathEditorState(mode, null),
  );
}

function formatPositions(positions: LatLon[]) {
  return positions
    .map(testPlane.toPoint)
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}

test('a stray tap does not move a complete line', () => {
  const state = addPoints('straight', '0,0 0,50 9,9');
  expect(formatPositions(state.draft.controlPoints)).toBe('0,0 0,50');
  expect(state.previousDrafts).toHaveLength(2);
});

test('swapping A and B can be undone', () => {
  const state = addPoints('straight', '0,0 0,50');
  const swapped = reducePathEditor(state, { type: 'reverseDirection' });
  expect(formatPositions(swapped.draft.controlPoints)).toBe('0,50 0,0');
  expect(reducePathEditor(swapped, { type: 'undo' })).toEqual(state);
});

test('the third tap of a rectangle sets its depth at any angle', () => {
  const { draft } = addPoints('rectangle', '0,0 40,40 10,30');
  expect(formatPositions(draft.controlPoints)).toBe('0,0 40,40 30,50');
  expect(
    formatPositions(
      buildPathDefinition('rectangle', draft, null)!.sourcePoints,
    ),
  ).toBe('0,0 40,40 30,50 -10,10');
});

test('A+ derives B, and needs valid inputs', () => {
  const { draft } = addPoints('aplus', '0,0');
  expect(
    formatPositions([buildPathDefinition('aplus', draft, aPlus)!.pointB!]),
  ).toBe('100,0');
  expect(buildPathDefinition('aplus', draft, null)).toBeNull();
});

test.each(['straight', 'rectangle', 'curve', 'memory'] as const)(
  'one tap leaves a %s path incomplete',
  mode => {
    expect(
      buildPathDefinition(mode, addPoints(mode, '0,0').draft, aPlus),
    ).toBeNull();
  },
);

test.each(['straight', 'aplus', 'auto'] as const)(
  'a saved %s path reopens as it was drawn',
  mode => {
    const { draft } = addPoints(mode, '0,0 0,50');
    const definition = pathDefinitionSchema.parse(
      buildPathDefinition(mode, draft, aPlus),
    );
    expect(createPathDraft(definition)).toEqual(draft);
  },
);

describe('a densely recorded boundary', () => {
  const boundary = sampleLine('0,0 100,0 100,30 0,30 0,1', 0.5);

  test('gives the heading of a whole side', () => {
    const side = findNearestSide(boundary, toPositions('40,27')[0]);
    expect(formatPositions(side)).toBe('100,30 0,30');
    expect(computePassHeadingDeg(side)).toBeCloseTo(90);
  });

  test.each([
    ['5,5', 1, 90, 95],
    ['95,25', 1, 270, 95],
    ['5,5', 0.3048, 90, 312 * 0.3048],
  ])(
    'suggests an A+ line from %s into the field, in steps of %s m',
    (pointA, lengthStepM, headingDeg, lengthM) => {
      expect(
        suggestAPlusValues(boundary, lengthStepM, toPositions(pointA)[0]),
      ).toEqual({
        headingDeg,
        lengthM,
      });
    },
  );
});

test('roundHeadingDeg stays within the input range', () => {
  expect([359.94, 359.96].map(roundHeadingDeg)).toEqual([359.9, 0]);
});
