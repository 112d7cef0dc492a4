import {
  createCircle,
  createRectangle,
  testPlane,
  toPositions,
} from '../../../../dev/testing/fieldShapes';
import { buildField } from '../../../../dev/testing/records';
import { validateFieldRings } from '../../../domain/boundary/validateFieldRings';
import { computeRingAreaM2 } from '../../../domain/geodesy/geodesic';
import { deriveFieldGeometry } from './fieldDraft';
import {
  createFieldEditorState,
  reduceFieldEditor,
  type FieldEditorAction,
  type FieldEditorState,
} from './fieldEditorReducer';
import { listVertexHandles } from './vertexHandles';

const boundary = createRectangle(0, 0, 100, 30);
const emptyState = createFieldEditorState(null);
const drivenState = createFieldEditorState(buildField({ boundary }));
const selectObstacleTool = { type: 'selectTool', tool: 'obstacle' } as const;
const undo = { type: 'undo' } as const;

function applyActions(
  state: FieldEditorState,
  ...actions: FieldEditorAction[]
) {
  return actions.reduce(reduceFieldEditor, state);
}

function createTaps(coordinates: string): FieldEditorAction[] {
  return toPositions(coordinates).map(position => ({
    type: 'tapMap',
    position,
    toleranceM: 2,
  }));
}

test('taps extend a new boundary in order', () => {
  const corners = '0,0 60,0 60,20 20,20 20,60 0,60';
  expect(applyActions(emptyState, ...createTaps(corners)).draft).toMatchObject({
    boundary: toPositions(corners),
    boundarySource: 'tapped',
    isAccuracyAcknowledged: false,
  });
});

test('a tap splits the nearest edge of a saved boundary', () => {
  expect(
    applyActions(drivenState, ...createTaps('50,-5')).draft.boundary,
  ).toEqual(toPositions('0,0 50,-5 100,0 100,30 0,30'));
});

test('move, insert and delete are each one undo step', () => {
  const [moved, inserted] = toPositions('-5,0 50,35');
  const state = applyActions(
    drivenState,
    { type: 'moveVertex', index: 0, position: moved },
    { type: 'insertVertex', index: 3, position: inserted },
    { type: 'toggleVertex', index: 1 },
    { type: 'deleteVertex' },
  );
  expect(state.draft.boundary).toEqual(toPositions('-5,0 100,30 50,35 0,30'));
  expect(state.previousDrafts).toHaveLength(3);
  expect(applyActions(state, undo, undo, undo, undo).draft).toBe(
    drivenState.draft,
  );
});

test('a tap on the map only clears a selection', () => {
  expect(
    applyActions(
      drivenState,
      { type: 'toggleVertex', index: 1 },
      ...createTaps('50,-5'),
    ),
  ).toEqual(drivenState);
});

test.each<[string, FieldEditorAction[]]>([
  ['a tapped corner', createTaps('50,-5')],
  ['a tapped obstacle', [selectObstacleTool, ...createTaps('50,15')]],
  [
    'a walked obstacle',
    [
      selectObstacleTool,
      {
        type: 'applyRecording',
        ring: createRectangle(9, 9, 5, 5),
        boundarySource: 'walked',
        isAccurate: false,
      },
    ],
  ],
])('%s brings the accuracy notice back to a driven field', (_name, actions) => {
  expect(applyActions(drivenState, ...actions).draft).toMatchObject({
    boundarySource: 'driven',
    isAccuracyAcknowledged: false,
  });
});

test.each([
  ['50,15', 1],
  ['40,15 49,15', 10],
  ['40,10 50,10 50,20', 50],
])('obstacle taps at %s enclose %d m²', (coordinates, expectedAreaM2) => {
  const { draft } = applyActions(
    drivenState,
    selectObstacleTool,
    ...createTaps(coordinates),
  );
  const geometry = deriveFieldGeometry(draft);
  expect(validateFieldRings(geometry)).toBeNull();
  expect(computeRingAreaM2(geometry.obstacles[0])).toBeCloseTo(expectedAreaM2);
});

test('a tap selects an obstacle, which can be deleted and brought back', () => {
  const state = applyActions(
    drivenState,
    ...['20,15', '70,15', '21,15'].flatMap(tap => [
      selectObstacleTool,
      ...createTaps(tap),
    ]),
    { type: 'deleteObstacle' },
  );
  expect(state.draft.obstacles).toEqual([toPositions('70,15')]);
  expect(applyActions(state, undo).draft.obstacles).toHaveLength(2);
});

test('undoing the first vertex of an obstacle closes it', () => {
  expect(
    applyActions(drivenState, selectObstacleTool, ...createTaps('20,15'), undo),
  ).toMatchObject({ obstacleIndex: null, draft: { obstacles: [] } });
});

test('the entrance snaps to the boundary', () => {
  const { draft } = applyActions(
    drivenState,
    { type: 'selectTool', tool: 'entrance' },
    ...createTaps('40,-6'),
  );
  expect(testPlane.toPoint(deriveFieldGeometry(draft).entrance!)).toEqual({
    x: expect.closeTo(40),
    y: expect.closeTo(0),
  });
});

test('a dense ring has handles only around its selected vertex', () => {
  const ring = createCircle(800, 5000);
  const viewport = {
    centre: ring[0],
    zoom: 20,
    bearingDeg: 0,
    width: 360,
    height: 740,
  };
  const indices = listVertexHandles(ring, 0, false, viewport).map(
    handle => handle.index,
  );
  expect(listVertexHandles(ring, null, false, viewport)).toEqual([]);
  expect(indices.at(-1)).toBe(0);
  expect(indices.length).toBeGreaterThan(4);
  expect(indices.every(index => index < 15 || index > 4985)).toBe(true);
});
