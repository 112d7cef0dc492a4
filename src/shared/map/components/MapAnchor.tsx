import type { LatLon } from '@furrowline/contracts';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapViewport } from '../mapContext';
import { projectToScreen } from '../projection';

interface MapAnchorProps extends PropsWithChildren {
  position: LatLon;
  /** Side of the square in which `children` are centred. */
  size: number;
  isInteractive?: boolean;
}

/** Keeps its children centred on `position` as the camera moves. */
export function MapAnchor({
  position,
  size,
  isInteractive,
  children,
}: MapAnchorProps): ReactElement {
  const { x, y } = projectToScreen(useMapViewport(), position);
  const transform = [
    { translateX: x - size / 2 },
    { translateY: y - size / 2 },
  ];
  return (
    <View
      style={[
        styles.anchor,
        isInteractive ? styles.interactive : styles.inert,
        { width: size, height: size, transform },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
