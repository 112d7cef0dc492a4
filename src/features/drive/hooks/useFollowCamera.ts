import { useLayoutEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { TerminalLimits } from '../../../services/terminal/terminalLimits';
import { useParentMap } from '../../../shared/map';
import type { ScreenPoint } from '../../../shared/map/projection';
import type { MachinePose } from '../../../store/driveStore';
import {
  computeFollowAnchor,
  computeFollowCamera,
  computeFollowZoom,
  type MapOrientation,
} from '../utils/followCamera';

/** Keeps the camera on `pose` while the map is in mode `follow`, and returns where that shows it. */
export function useFollowCamera(
  pose: MachinePose,
  orientation: MapOrientation,
  implementWidthM: number,
): ScreenPoint | undefined {
  const { store, setCamera } = useParentMap();
  const isFollowing = useStore(store, state => state.cameraMode === 'follow');
  const insets = useStore(store, state => state.insets);
  const zoom = useStore(store, state => state.viewport.zoom);
  const wasFollowing = useRef(isFollowing);
  // The zoom that the user last followed at, which recentring returns to.
  const followZoom = useRef<number>(undefined);

  useLayoutEffect(() => {
    const isContinuing = wasFollowing.current;
    wasFollowing.current = isFollowing;
    if (!isFollowing) {
      return;
    }
    const geometry = store.getState();
    followZoom.current = isContinuing
      ? zoom
      : followZoom.current ??
        computeFollowZoom(geometry, pose.lat, implementWidthM);
    const camera = computeFollowCamera(
      geometry,
      pose,
      orientation,
      followZoom.current,
    );
    if (camera) {
      setCamera(camera, isContinuing ? TerminalLimits.statusIntervalMs : 0);
    }
  }, [
    store,
    setCamera,
    isFollowing,
    insets,
    zoom,
    pose,
    orientation,
    implementWidthM,
  ]);

  const anchor = useStore(
    store,
    useShallow(state => computeFollowAnchor(state, orientation)),
  );
  return isFollowing ? anchor : undefined;
}
