import type { LatLon } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapHandle, MapMarker, useMapViewport } from '../../../shared/map';
import type { FieldEditor } from '../hooks/useFieldEditor';
import { getActiveRing } from '../state/fieldEditorReducer';
import {
  getDraggedEdges,
  listVertexHandles,
  type VertexHandle,
} from '../state/vertexHandles';

interface FieldHandlesProps {
  editor: FieldEditor;
  /** Receives the edges that follow a dragged handle, and none when it is dropped. */
  onDragEdges: (edges: LatLon[]) => void;
}

/** The handles of the active ring and the entrance, and the mark on a crossing. */
export function FieldHandles({
  editor: { state, dispatch, geometry, problem },
  onDragEdges,
}: FieldHandlesProps): ReactElement {
  const { t } = useTranslation();
  const viewport = useMapViewport();
  const { tool, selectedVertexIndex, isAppending } = state;
  const ring = getActiveRing(state);
  const EntranceMarker = tool === 'entrance' ? MapHandle : MapMarker;

  function renderHandle(handle: VertexHandle): ReactElement {
    const { type, index } = handle;
    const isMidpoint = type === 'insertVertex';
    const isSelected = !isMidpoint && index === selectedVertexIndex;
    const color = tool === 'obstacle' ? 'obstacle' : 'boundary';
    return (
      <MapHandle
        key={`${type}${index}`}
        position={handle.position}
        label={t(
          isMidpoint ? 'fields.editor.insertCorner' : 'fields.editor.corner',
          { number: index + 1 },
        )}
        isSmall={isMidpoint}
        color={isSelected ? 'activePass' : color}
        icon={isSelected ? 'cursor-move' : undefined}
        onPress={() =>
          dispatch(isMidpoint ? handle : { type: 'toggleVertex', index })
        }
        onDrag={position =>
          onDragEdges(getDraggedEdges(ring, handle, position))
        }
        onDragEnd={position => {
          onDragEdges([]);
          dispatch({ type, index, position });
        }}
      />
    );
  }

  return (
    <>
      {geometry.entrance && (
        <EntranceMarker
          position={geometry.entrance}
          label={t('fields.editor.tool.entrance')}
          icon="gate"
          onDragEnd={position => dispatch({ type: 'setEntrance', position })}
        />
      )}
      {listVertexHandles(ring, selectedVertexIndex, isAppending, viewport).map(
        renderHandle,
      )}
      {problem?.position && (
        <MapMarker
          position={problem.position}
          label={t(`fields.problem.${problem.code}`)}
          icon="close-thick"
          color="obstacle"
        />
      )}
    </>
  );
}
