import type { Field, LatLon } from '@furrowline/contracts';
import { findNearestEdge } from '../../../domain/boundary/nearestEdge';
import {
  commitDraft,
  markDraftRecorded,
  undoDraft,
  type DraftHistory,
} from '../../../shared/fields/draftHistory';
import {
  createFieldDraft,
  findObstacleIndex,
  type FieldDraft,
} from './fieldDraft';

export const FIELD_TOOLS = ['boundary', 'obstacle', 'entrance'] as const;
export type FieldTool = (typeof FIELD_TOOLS)[number];

export interface FieldEditorState extends DraftHistory<FieldDraft> {
  tool: FieldTool;
  /** The obstacle that the `obstacle` tool edits; null when a tap starts a new one. */
  obstacleIndex: number | null;
  /** Index into the active ring. */
  selectedVertexIndex: number | null;
  /** A tap extends the active ring; otherwise it splits the nearest edge. */
  isAppending: boolean;
}

export type FieldEditorAction =
  | { type: 'selectTool'; tool: FieldTool }
  | { type: 'tapMap'; position: LatLon; toleranceM: number }
  | { type: 'toggleVertex'; index: number }
  | { type: 'insertVertex' | 'moveVertex'; index: number; position: LatLon }
  | { type: 'setEntrance'; position: LatLon | null }
  | {
      type: 'applyRecording';
      ring: LatLon[];
      boundarySource: 'walked' | 'driven';
      isAccurate: boolean;
    }
  | { type: 'restore'; draft: FieldDraft; tool: FieldTool }
  | { type: 'deleteVertex' | 'deleteObstacle' | 'undo' };

export function createFieldEditorState(field: Field | null): FieldEditorState {
  return {
    draft: createFieldDraft(field),
    previousDrafts: [],
    tool: 'boundary',
    obstacleIndex: null,
    selectedVertexIndex: null,
    isAppending: false,
  };
}

const NO_VERTICES: LatLon[] = [];

export function getActiveRing({
  draft,
  tool,
  obstacleIndex,
}: FieldEditorState): LatLon[] {
  if (tool === 'boundary') {
    return draft.boundary;
  }
  return obstacleIndex === null ? NO_VERTICES : draft.obstacles[obstacleIndex];
}

function spliceItems<Item>(
  items: readonly Item[],
  index: number,
  deleteCount: number,
  insertedItems: Item[] = [],
): Item[] {
  return items
    .slice(0, index)
    .concat(insertedItems, items.slice(index + deleteCount));
}

function selectTool(
  state: FieldEditorState,
  tool: FieldTool,
): FieldEditorState {
  return {
    ...state,
    tool,
    obstacleIndex: null,
    selectedVertexIndex: null,
    isAppending: false,
  };
}

/** Replaces the active ring, adding an obstacle when none is active and removing an emptied one. */
function commitRing(
  previousState: FieldEditorState,
  ring: LatLon[],
  changes: Partial<FieldDraft> = {},
): FieldEditorState {
  const state = { ...previousState, selectedVertexIndex: null };
  if (state.tool === 'boundary') {
    return commitDraft(state, { ...changes, boundary: ring });
  }
  const index = state.obstacleIndex ?? state.draft.obstacles.length;
  const rings = ring.length > 0 ? [ring] : [];
  const obstacles = spliceItems(state.draft.obstacles, index, 1, rings);
  return {
    ...commitDraft(state, { ...changes, obstacles }),
    obstacleIndex: ring.length > 0 ? index : null,
  };
}

/** Edits the active ring by hand, which a driven field's accuracy does not survive. */
function spliceVertices(
  state: FieldEditorState,
  index: number,
  deleteCount: number,
  positions?: LatLon[],
): FieldEditorState {
  const { boundary, boundarySource } = state.draft;
  const ring = spliceItems(getActiveRing(state), index, deleteCount, positions);
  const isRedrawn = boundary.length === 0;
  return commitRing(state, ring, {
    ...(isRedrawn && { boundarySource: 'tapped' }),
    ...((isRedrawn || boundarySource === 'driven') && {
      isAccuracyAcknowledged: false,
    }),
  });
}

function handleMapTap(
  state: FieldEditorState,
  position: LatLon,
  toleranceM: number,
): FieldEditorState {
  if (state.tool === 'entrance') {
    return commitDraft(state, { entrance: position });
  }
  if (state.selectedVertexIndex !== null) {
    return { ...state, selectedVertexIndex: null };
  }
  if (state.tool === 'obstacle' && state.obstacleIndex === null) {
    const obstacleIndex = findObstacleIndex(state.draft, position, toleranceM);
    if (obstacleIndex >= 0) {
      return { ...state, obstacleIndex, isAppending: false };
    }
  }
  const ring = getActiveRing(state);
  const isAppending = state.isAppending || ring.length < 3;
  const index = isAppending
    ? ring.length
    : findNearestEdge(ring, position).edgeIndex + 1;
  return { ...spliceVertices(state, index, 0, [position]), isAppending };
}

function undoEdit(state: FieldEditorState): FieldEditorState {
  const undone = undoDraft(state);
  const hasSameObstacles =
    undone.draft.obstacles.length === state.draft.obstacles.length;
  return {
    ...undone,
    obstacleIndex: hasSameObstacles ? state.obstacleIndex : null,
    selectedVertexIndex: null,
  };
}

export function reduceFieldEditor(
  state: FieldEditorState,
  action: FieldEditorAction,
): FieldEditorState {
  const { draft, tool, selectedVertexIndex } = state;
  switch (action.type) {
    case 'selectTool':
      return selectTool(state, action.tool);
    case 'tapMap':
      return handleMapTap(state, action.position, action.toleranceM);
    case 'toggleVertex':
      return {
        ...state,
        selectedVertexIndex:
          selectedVertexIndex === action.index ? null : action.index,
      };
    case 'insertVertex':
      return spliceVertices(state, action.index, 0, [action.position]);
    case 'moveVertex':
      return spliceVertices(state, action.index, 1, [action.position]);
    case 'deleteVertex':
      return selectedVertexIndex === null
        ? state
        : spliceVertices(state, selectedVertexIndex, 1);
    case 'deleteObstacle':
      return state.obstacleIndex === null ? state : commitRing(state, []);
    case 'setEntrance':
      return commitDraft(state, { entrance: action.position });
    case 'applyRecording': {
      const { ring, boundarySource, isAccurate } = action;
      const changes =
        tool === 'boundary'
          ? { boundarySource, isAccuracyAcknowledged: isAccurate }
          : {
              isAccuracyAcknowledged:
                isAccurate && draft.isAccuracyAcknowledged,
            };
      return selectTool(
        markDraftRecorded(commitRing(state, ring, changes)),
        tool,
      );
    }
    case 'restore':
      return selectTool({ ...state, draft: action.draft }, action.tool);
    case 'undo':
      return undoEdit(state);
  }
}
