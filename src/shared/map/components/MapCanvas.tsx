import type { LatLon } from '@furrowline/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import type { MapScene } from '../../../platform/ports/map';
import { MAP_COLORS } from '../../constants/theme';
import { usePlatform } from '../../context/platform';
import { useParentMap } from '../mapContext';
import { buildGridSource, getCentreTile } from '../scene/grid';

interface MapCanvasProps {
  scene: MapScene;
  onPress: (position: LatLon) => void;
}

/** Holds back changes of `scene` while the screen is covered, so that a hidden map draws nothing. Null until the first focus. */
function useFocusedScene(scene: MapScene): MapScene | null {
  const [focusedScene, setFocusedScene] = useState<MapScene | null>(null);
  if (useIsFocused() && !shallow(scene, focusedScene)) {
    setFocusedScene(scene);
  }
  return focusedScene;
}

/** Draws `scene` over the grid. It mounts the platform's map after the first layout, already fitted. */
export function MapCanvas({
  scene,
  onPress,
}: MapCanvasProps): ReactElement | null {
  // Reads `initialCamera` from the store while rendering.
  'use no memo';
  const { MapView } = usePlatform();
  const { store, attachView, handleCameraChange } = useParentMap();
  const insets = useStore(store, state => state.insets);
  const liveScene = useStore(store, state => state.liveScene);
  const hasLayout = useStore(store, state => state.viewport.width > 0);
  const tile = useStore(
    store,
    useShallow(state => getCentreTile(state.viewport)),
  );
  const grid = useMemo(() => buildGridSource(tile), [tile]);
  const focusedScene = useFocusedScene(scene);
  if (!hasLayout || !focusedScene) {
    return null;
  }
  return (
    <MapView
      ref={attachView}
      scene={[grid, ...focusedScene, ...liveScene]}
      backgroundColor={MAP_COLORS.background}
      initialCamera={store.getState().viewport}
      insets={insets}
      onCameraChange={handleCameraChange}
      onPress={onPress}
    />
  );
}
