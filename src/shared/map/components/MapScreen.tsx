import type { LatLon } from '@furrowline/contracts';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapSource } from '../../../platform/ports/map';
import { Screen } from '../../components/Screen';
import { MAP_COLORS } from '../../constants/theme';
import { createStyles } from '../../context/theme';
import { MapProvider, useMapController } from '../mapContext';
import type { MapController } from '../mapController';
import type { MapViewport } from '../projection';
import { useMapLayout } from '../useMapLayout';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { MapPanel, type MapPanelProps } from './MapPanel';

const NO_POSITIONS: readonly LatLon[] = [];

export interface MapScreenProps extends MapPanelProps {
  /** Memoise each source: the map receives one again when its identity changes. */
  scene: readonly (MapSource | null | undefined | false)[];
  /** Kept in view, clear of the panel, until the user moves or edits the map. */
  fitPositions?: readonly LatLon[];
  /** A change of this value fits the camera again. */
  fitKey?: unknown;
  /** From `useMapController`, when the screen moves the camera itself. */
  controller?: MapController;
  onPress?: (position: LatLon, viewport: MapViewport) => void;
  /** Markers and handles. */
  overlay?: ReactNode;
  /** Spans the top of the map, above the pills. */
  header?: ReactNode;
  pills?: ReactNode;
  /** Floats under the pills without moving the camera, over all but the first column of buttons. */
  notice?: ReactNode;
  /** `IconButton`s of variant `map`, after zoom and fit. */
  buttons?: ReactNode;
}

/** A full-screen map with pills on top, buttons at the right, and `children` in a panel. */
export function MapScreen({
  scene,
  fitPositions = NO_POSITIONS,
  fitKey,
  controller: externalController,
  onPress,
  overlay,
  header,
  pills,
  notice,
  buttons,
  ...panelProps
}: MapScreenProps): ReactElement {
  const styles = useStyles();
  const ownController = useMapController();
  const controller = externalController ?? ownController;
  const layout = useMapLayout(controller);

  useLayoutEffect(
    () => controller.setFitPositions(fitPositions),
    [controller, fitPositions],
  );
  useLayoutEffect(() => controller.setCameraMode('fit'), [controller, fitKey]);

  function handlePress(position: LatLon): void {
    if (onPress) {
      controller.setCameraMode('free');
      onPress(position, controller.store.getState().viewport);
    }
  }

  return (
    <MapProvider value={controller}>
      <View style={styles.screen}>
        <Screen>
          <View style={styles.map} onLayout={layout.onMapLayout}>
            <View style={StyleSheet.absoluteFill}>
              <MapCanvas
                scene={scene.filter(source => !!source)}
                onPress={handlePress}
              />
              {layout.mapHeight > 0 && overlay}
            </View>
            <View style={styles.openArea} onLayout={layout.onOpenAreaLayout}>
              <View style={styles.top} onLayout={layout.onTopLayout}>
                {header}
                {!!pills && <View style={styles.pills}>{pills}</View>}
              </View>
              <View style={styles.openArea}>
                {layout.hasRoomForButtons && (
                  <MapButtons canFit={fitPositions.length > 0}>
                    {buttons}
                  </MapButtons>
                )}
                <View style={styles.notice}>{notice}</View>
              </View>
            </View>
            <MapPanel {...panelProps} screenHeight={layout.mapHeight} />
          </View>
        </Screen>
      </View>
    </MapProvider>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes, isLandscape }) => ({
  screen: { flex: 1, backgroundColor: colors.mapPanel },
  map: {
    flex: 1,
    flexDirection: isLandscape ? 'row-reverse' : 'column',
    overflow: 'hidden',
    backgroundColor: MAP_COLORS.background,
  },
  openArea: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  top: { gap: spacing.sm, padding: spacing.sm, pointerEvents: 'box-none' },
  notice: {
    maxWidth: sizes.formWidth * 0.6,
    marginLeft: spacing.sm,
    marginRight: sizes.touchTarget + spacing.md,
    pointerEvents: 'box-none',
  },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
}));
