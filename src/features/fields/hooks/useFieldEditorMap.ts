import type { Field, LatLon } from '@furrowline/contracts';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRecordingSources } from '../../../shared/fields/recording/useRecordingSources';
import {
  buildFieldSource,
  buildLinesSource,
  buildParcelsSource,
  buildPointsSource,
  findNearestOnScreen,
  useMapController,
  type MapScreenProps,
  type MapViewport,
} from '../../../shared/map';
import { computeMetresPerPoint } from '../../../shared/map/projection';
import { getActiveRing } from '../state/fieldEditorReducer';
import { MAX_HANDLE_COUNT } from '../state/vertexHandles';
import type { FieldEditor } from './useFieldEditor';

/** Farther out, a tap zooms in: the map has no place search. */
const MIN_DRAWING_ZOOM = 13;
const TAP_ZOOM_STEP = 3;
/** More dots would hide the outline. */
const MAX_VERTEX_DOT_COUNT = 150;
/** In screen points. */
const TAP_TOLERANCE = 20;

interface FieldEditorMap {
  mapProps: MapScreenProps;
  isZoomedOut: boolean;
  setDraggedEdges: (edges: LatLon[]) => void;
}

export function useFieldEditorMap(
  { state, dispatch, geometry, recording }: FieldEditor,
  otherFields: readonly Field[],
  initialPositions: LatLon[] | undefined,
): FieldEditorMap {
  const controller = useMapController();
  const [draggedEdges, setDraggedEdges] = useState<LatLon[]>([]);
  const { boundary } = geometry;
  const isZoomedOut = useStore(
    controller.store,
    ({ viewport }) => viewport.zoom < MIN_DRAWING_ZOOM && boundary.length === 0,
  );
  const ring = getActiveRing(state);
  const hasVertexDots =
    ring.length > MAX_HANDLE_COUNT &&
    ring.length <= MAX_VERTEX_DOT_COUNT &&
    !recording.isActive;

  const scene = [
    useMemo(() => buildParcelsSource(otherFields), [otherFields]),
    useMemo(
      () => buildFieldSource({ ...geometry, entrance: null }),
      [geometry],
    ),
    useMemo(
      () => hasVertexDots && buildPointsSource('vertices', ring, 'boundary', 2),
      [hasVertexDots, ring],
    ),
    useMemo(
      () => buildLinesSource('draggedEdges', [draggedEdges], 'guide'),
      [draggedEdges],
    ),
    ...useRecordingSources(recording),
  ];
  const drawnPositions = useMemo(
    () => boundary.concat(...recording.segments),
    [boundary, recording.segments],
  );

  function handlePress(position: LatLon, viewport: MapViewport): void {
    const vertex = findNearestOnScreen(viewport, ring, position, TAP_TOLERANCE);
    if (isZoomedOut) {
      controller.centreOn(position, viewport.zoom + TAP_ZOOM_STEP);
    } else if (vertex) {
      dispatch({ type: 'toggleVertex', index: ring.indexOf(vertex) });
    } else {
      const toleranceM =
        TAP_TOLERANCE * computeMetresPerPoint(position.lat, viewport.zoom);
      dispatch({ type: 'tapMap', position, toleranceM });
    }
  }

  return {
    mapProps: {
      controller,
      scene,
      fitPositions:
        drawnPositions.length > 0 ? drawnPositions : initialPositions,
      fitKey: recording.isActive,
      onPress: recording.isActive ? undefined : handlePress,
    },
    isZoomedOut,
    setDraggedEdges,
  };
}
