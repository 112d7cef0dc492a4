import type { LatLon } from '@furrowline/contracts';
import { useMemo } from 'react';
import type { MapSource } from '../../../platform/ports/map';
import { buildLinesSource } from '../../../shared/map';
import { buildPathDefinition, type APlusValues } from '../state/pathDraft';
import {
  reducePathEditor,
  type PathEditorAction,
  type PathEditorState,
} from '../state/pathEditorReducer';
import type { PathEditor } from './usePathEditor';

function traceDraft(
  { mode, draft }: PathEditorState,
  aPlus: APlusValues | null,
): LatLon[] {
  const definition = buildPathDefinition(mode, draft, aPlus);
  if (!definition) {
    return draft.controlPoints;
  }
  const { pointA, pointB, sourcePoints } = definition;
  if (mode === 'rectangle') {
    return [...sourcePoints, sourcePoints[0]];
  }
  return sourcePoints.length > 0
    ? sourcePoints
    : [pointA, pointB].filter(point => point !== null);
}

/** Returns what the user has drawn or picked: dashed, or red when it has no route. It follows `dragAction` without planning. */
export function useDraftSource(
  { state, headingForm, passAngle, preview }: PathEditor,
  dragAction: PathEditorAction | null,
): MapSource | false {
  const { values } = headingForm;
  const { edge } = passAngle;
  const isInvalid = preview.status === 'failed' && !dragAction;
  const isHidden = !!preview.plan?.referenceLine.length && !dragAction;
  return useMemo(() => {
    const shownState = dragAction ? reducePathEditor(state, dragAction) : state;
    const styleName = edge ? 'active' : 'guide';
    return (
      !isHidden &&
      buildLinesSource(
        'draft',
        [edge ?? traceDraft(shownState, values)],
        isInvalid ? 'invalid' : styleName,
      )
    );
  }, [state, dragAction, values, edge, isInvalid, isHidden]);
}
