import type {
  Field,
  LatLon,
  Path,
  PathDefinition,
  PathMode,
} from '@furrowline/contracts';
import { useMemo, useReducer, useState, type Dispatch } from 'react';
import {
  useRecording,
  type Recording,
} from '../../../shared/fields/recording/useRecording';
import {
  useRoutePreview,
  type RoutePreview,
} from '../../../shared/fields/useRoutePreview';
import { useTractor, type Tractor } from '../../../shared/fields/useTractor';
import { buildPathDefinition, type PathDraft } from '../state/pathDraft';
import {
  createPathEditorState,
  reducePathEditor,
  type PathEditorAction,
  type PathEditorState,
} from '../state/pathEditorReducer';
import { useHeadingForm, type HeadingForm } from './useHeadingForm';
import { usePassAngle, type PassAngle } from './usePassAngle';

export interface PathEditorInput {
  field: Field;
  mode: PathMode;
  pathId: string | undefined;
  /** Every path of `field`. */
  paths: readonly Path[];
}

export interface PathEditor extends PathEditorInput {
  /** Null for a new path, and for one that another device has deleted. */
  path: Path | null;
  /** `path` when the editor opened, against which a save detects a concurrent edit. */
  openedPath: Path | undefined;
  state: PathEditorState;
  dispatch: Dispatch<PathEditorAction>;
  headingForm: HeadingForm;
  passAngle: PassAngle;
  tractor: Tractor;
  recording: Recording<Pick<PathDraft, 'options'>>;
  /** Null while the input is incomplete. */
  definition: PathDefinition | null;
  preview: RoutePreview;
  hasChanges: boolean;
  handleMapPress: (position: LatLon) => void;
  finishRecording: () => Promise<void>;
}

export function usePathEditor(input: PathEditorInput): PathEditor {
  const { field, mode, pathId, paths } = input;
  const path = paths.find(({ id }) => id === pathId) ?? null;
  const [openedPath] = useState(path ?? undefined);
  const [state, dispatch] = useReducer(
    reducePathEditor,
    createPathEditorState(mode, path),
  );
  const { draft } = state;
  const headingForm = useHeadingForm(field, path);
  const { values } = headingForm;
  const savedHeadingDeg = path?.options.passHeadingDeg ?? null;
  const passAngle = usePassAngle(
    field,
    paths,
    savedHeadingDeg === null ? 'planner' : 'typed',
    values?.headingDeg,
  );
  const passHeadingDeg = passAngle.headingDeg;
  const recording = useRecording<Pick<PathDraft, 'options'>>(
    { kind: 'path', fieldId: field.id, mode, pathId },
    ({ options }) => dispatch({ type: 'setOptions', options }),
  );
  const tractor = useTractor(path, recording);
  const { vehicle } = tractor;

  const definition = useMemo(() => {
    if (passHeadingDeg === undefined || recording.isActive) {
      return null;
    }
    const options = { ...draft.options, passHeadingDeg };
    return buildPathDefinition(mode, { ...draft, options }, values);
  }, [mode, draft, values, passHeadingDeg, recording.isActive]);
  const preview = useRoutePreview(
    useMemo(
      () => definition && { field, path: definition, vehicle },
      [field, definition, vehicle],
    ),
  );

  function handleMapPress(position: LatLon): void {
    if (passAngle.source === 'side') {
      passAngle.selectSide(position);
    }
    if (mode === 'aplus' && draft.controlPoints.length === 0) {
      headingForm.suggestLine(position);
    }
    dispatch({ type: 'addPoint', position });
  }

  async function finishRecording(): Promise<void> {
    const line = await recording.collectPoints();
    if (line) {
      dispatch({ type: 'setLine', line });
      await recording.recorder.finish();
    }
  }

  return {
    ...input,
    path,
    openedPath,
    state,
    dispatch,
    headingForm,
    passAngle,
    tractor,
    recording,
    definition,
    preview,
    hasChanges:
      state.previousDrafts.length > 0 ||
      headingForm.isDirty ||
      passHeadingDeg !== savedHeadingDeg,
    handleMapPress,
    finishRecording,
  };
}
