import type { LatLon } from '@furrowline/contracts';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { MapScene } from '../../../platform/ports/map';
import { MAP_COLORS } from '../../constants/theme';
import { usePlatform } from '../../context/platform';
import { useParentMap } from '../mapContext';
import { buildGridSource, getCentreTile } from '../scene/grid';

interface MapCanvasProps {
  scene: MapScene;
  onPress: (position: LatLon) => void;
}

/** Draws `scene` over the grid. It mounts the platform's map after the first layout, already fitted. */
export function MapCanvas({
  scene,
  onPress,
}: MapCanvasProps): ReactElement | null {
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
  if (!hasLayout) {
    return null;
  }
  return (
    <MapView
      ref={attachView}
      scene={[grid, ...scene, ...liveScene]}
      backgroundColor={MAP_COLORS.background}
      initialCamera={store.getState().viewport}
      insets={insets}
      onCameraChange={handleCameraChange}
      onPress={onPress}
    />
  );
}
