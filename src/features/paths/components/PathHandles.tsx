import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapHandle, MapMarker } from '../../../shared/map';
import type { PathEditor } from '../hooks/usePathEditor';
import { CONTROL_POINT_NAMES } from '../state/pathDraft';
import type { PathEditorAction } from '../state/pathEditorReducer';

interface PathHandlesProps {
  editor: PathEditor;
  /** Receives the action that dropping the dragged handle would dispatch, and null after the drop. */
  onDrag: (action: PathEditorAction | null) => void;
}

/** Handles on the placed points, and markers on the ends that follow from other input. */
export function PathHandles({
  editor: { state, dispatch, definition },
  onDrag,
}: PathHandlesProps): ReactElement {
  const { t } = useTranslation();
  const endPoints = [definition?.pointA, definition?.pointB];
  return (
    <>
      {CONTROL_POINT_NAMES.map((name, index) => {
        const symbol = { text: name, label: t('paths.editor.point', { name }) };
        const controlPoint = state.draft.controlPoints.at(index);
        const endPoint = endPoints[index];
        return controlPoint ? (
          <MapHandle
            key={name}
            {...symbol}
            position={controlPoint}
            onDrag={position => onDrag({ type: 'setPoint', index, position })}
            onDragEnd={position => {
              onDrag(null);
              dispatch({ type: 'setPoint', index, position });
            }}
          />
        ) : (
          endPoint && <MapMarker key={name} {...symbol} position={endPoint} />
        );
      })}
    </>
  );
}
