import type { LatLon } from '@furrowline/contracts';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { createStyles, useTheme } from '../../context/theme';
import { useParentMap } from '../mapContext';
import { projectToScreen, unprojectFromScreen } from '../projection';
import { MapAnchor } from './MapAnchor';
import { MarkerSymbol, type MapMarkerProps } from './MapMarker';

const MIN_DRAG_DISTANCE = 4;

interface MapHandleProps extends MapMarkerProps {
  onPress?: () => void;
  /** Reports each position during a drag. The handle follows the finger without it. */
  onDrag?: (position: LatLon) => void;
  onDragEnd?: (position: LatLon) => void;
}

interface PointerLocation {
  absoluteX: number;
  absoluteY: number;
}

/** A marker that can be tapped and dragged. */
export function MapHandle({
  position,
  label,
  onPress,
  onDrag,
  onDragEnd,
  ...symbolProps
}: MapHandleProps): ReactElement {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { store, setCameraMode } = useParentMap();
  const [dragPosition, setDragPosition] = useState<LatLon | null>(null);
  // From the pointer, in window coordinates, to the handle's centre, in map coordinates.
  const pointerOffset = useRef({ x: 0, y: 0 });

  function getPosition({ absoluteX, absoluteY }: PointerLocation): LatLon {
    return unprojectFromScreen(store.getState().viewport, {
      x: absoluteX + pointerOffset.current.x,
      y: absoluteY + pointerOffset.current.y,
    });
  }

  const pan = usePanGesture({
    runOnJS: true,
    enabled: !!(onDrag || onDragEnd),
    minDistance: MIN_DRAG_DISTANCE,
    onBegin: ({ absoluteX, absoluteY }) => {
      const { x, y } = projectToScreen(store.getState().viewport, position);
      pointerOffset.current = { x: x - absoluteX, y: y - absoluteY };
      setCameraMode('free');
    },
    onUpdate: event => {
      setDragPosition(getPosition(event));
      onDrag?.(getPosition(event));
    },
    onDeactivate: event => {
      setDragPosition(null);
      onDragEnd?.(getPosition(event));
    },
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: () => onPress?.() });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <MapAnchor
      isInteractive
      position={dragPosition ?? position}
      size={sizes.touchTarget}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          onAccessibilityTap={onPress}
          style={[styles.target, dragPosition && styles.dragged]}
        >
          <MarkerSymbol {...symbolProps} />
        </View>
      </GestureDetector>
    </MapAnchor>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dragged: { borderWidth: 2, borderColor: colors.onPrimary },
}));
