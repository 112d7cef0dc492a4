import type {
  LatLon,
  PathDefinition,
  PathMode,
  PathOptions,
} from '@furrowline/contracts';
import { createRectangle } from '../../../domain/planner';
import {
  commitDraft,
  markDraftRecorded,
  undoDraft,
  type DraftHistory,
} from '../../../shared/fields/draftHistory';
import {
  CONTROL_POINT_COUNTS,
  createPathDraft,
  type PathDraft,
} from './pathDraft';

export interface PathEditorState extends DraftHistory<PathDraft> {
  mode: PathMode;
}

export type PathEditorAction =
  /** Places the next missing control point; it has no effect once all are placed. */
  | { type: 'addPoint'; position: LatLon }
  | { type: 'setPoint'; index: number; position: LatLon }
  | { type: 'setPoints'; positions: LatLon[] }
  | { type: 'setLine'; line: LatLon[] }
  | { type: 'setOptions'; options: Partial<PathOptions> }
  | { type: 'reverseDirection' | 'undo' };

export function createPathEditorState(
  mode: PathMode,
  path: PathDefinition | null,
): PathEditorState {
  return { mode, draft: createPathDraft(path), previousDrafts: [] };
}

function commitPoints(
  state: PathEditorState,
  positions: LatLon[],
): PathEditorState {
  const [pointA, pointB, pointC] = positions;
  const points =
    state.mode === 'rectangle' && pointC
      ? [pointA, pointB, createRectangle(pointA, pointB, pointC)[2]]
      : positions;
  return commitDraft(state, { controlPoints: points });
}

function setPoint(
  state: PathEditorState,
  index: number,
  position: LatLon,
): PathEditorState {
  const positions = [...state.draft.controlPoints];
  if (index > positions.length || index >= CONTROL_POINT_COUNTS[state.mode]) {
    return state;
  }
  positions[index] = position;
  return commitPoints(state, positions);
}

export function reducePathEditor(
  state: PathEditorState,
  action: PathEditorAction,
): PathEditorState {
  const { controlPoints, line, options } = state.draft;
  switch (action.type) {
    case 'addPoint':
      return setPoint(state, controlPoints.length, action.position);
    case 'setPoint':
      return setPoint(state, action.index, action.position);
    case 'setPoints':
      return commitPoints(state, action.positions);
    case 'setLine':
      return markDraftRecorded(commitDraft(state, { line: action.line }));
    case 'setOptions':
      return commitDraft(state, { options: { ...options, ...action.options } });
    case 'reverseDirection':
      return commitDraft(state, {
        controlPoints: [...controlPoints].reverse(),
        line: [...line].reverse(),
      });
    case 'undo':
      return undoDraft(state);
  }
}
