import type { LatLon } from '@furrowline/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type {
  MapCamera,
  MapInsets,
  MapScene,
  MapViewHandle,
} from '../../platform/ports/map';
import {
  clampZoom,
  computeAnchor,
  computeAnchoredCamera,
  computeFitCamera,
  unprojectFromScreen,
  type MapViewport,
} from './projection';

/** Shows Japan and Korea. */
const DEFAULT_CAMERA: MapCamera = {
  centre: { lat: 34, lon: 135 },
  zoom: 3.6,
  bearingDeg: 0,
};

/**
 * `fit` keeps the fit positions in view; in `follow` the screen moves the camera
 * with `setCamera`; a pan or pinch selects `free`.
 */
export type CameraMode = 'fit' | 'follow' | 'free';

export interface MapState {
  /** Its size is 0 until the first layout. */
  viewport: MapViewport;
  insets: MapInsets;
  cameraMode: CameraMode;
  liveScene: MapScene;
}

export interface MapController {
  store: Pick<StoreApi<MapState>, 'getState' | 'getInitialState' | 'subscribe'>;
  setCameraMode(cameraMode: CameraMode): void;
  setCamera(camera: MapCamera, durationMs?: number): void;
  /** Shows `positions` once, and leaves the camera free. */
  showPositions(positions: readonly LatLon[]): void;
  /** Centres `position` in the uncovered area, and leaves the camera free. */
  centreOn(position: LatLon, zoom?: number): void;
  zoomBy(zoomDelta: number): void;
  /** Draws sources that change many times a second, without re-rendering the screen. */
  setLiveScene(liveScene: MapScene): void;
  setFitPositions(positions: readonly LatLon[]): void;
  setLayout(width: number, height: number, insets: MapInsets): void;
  attachView(view: MapViewHandle | null): void;
  handleCameraChange(camera: MapCamera, isGesture: boolean): void;
}

export function createMapController(): MapController {
  const store = createStore<MapState>(() => ({
    viewport: { ...DEFAULT_CAMERA, width: 0, height: 0 },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    cameraMode: 'fit',
    liveScene: [],
  }));
  let view: MapViewHandle | null = null;
  let fitPositions: readonly LatLon[] = [];

  function isCurrentCamera({ centre, zoom, bearingDeg }: MapCamera): boolean {
    const { viewport } = store.getState();
    return (
      shallow(viewport.centre, centre) &&
      viewport.zoom === zoom &&
      viewport.bearingDeg === bearingDeg
    );
  }

  function storeCamera(camera: MapCamera): void {
    if (!isCurrentCamera(camera)) {
      store.setState({ viewport: { ...store.getState().viewport, ...camera } });
    }
  }

  function setCamera(camera: MapCamera, durationMs = 0): void {
    if (isCurrentCamera(camera)) {
      return;
    }
    view?.setCamera(camera, durationMs);
    if (durationMs === 0 || !view) {
      storeCamera(camera);
    }
  }

  function fitCamera(positions: readonly LatLon[]): void {
    const { viewport, insets } = store.getState();
    if (positions.length > 0 && viewport.width > 0) {
      setCamera(computeFitCamera(viewport, insets, positions));
    }
  }

  function refreshFit(): void {
    if (store.getState().cameraMode === 'fit') {
      fitCamera(fitPositions);
    }
  }

  function setCameraMode(cameraMode: CameraMode): void {
    if (cameraMode !== store.getState().cameraMode) {
      store.setState({ cameraMode });
      refreshFit();
    }
  }

  function anchorCamera(position: LatLon, zoom: number): void {
    const { viewport, insets } = store.getState();
    setCamera(
      computeAnchoredCamera(
        { ...viewport, zoom: clampZoom(zoom) },
        position,
        computeAnchor(viewport, insets),
      ),
    );
  }

  return {
    store,
    setCameraMode,
    setCamera,
    showPositions(positions) {
      setCameraMode('free');
      fitCamera(positions);
    },
    centreOn(position, zoom = store.getState().viewport.zoom) {
      setCameraMode('free');
      anchorCamera(position, zoom);
    },
    zoomBy(zoomDelta) {
      const { viewport, insets, cameraMode } = store.getState();
      if (cameraMode === 'fit') {
        setCameraMode('free');
      }
      anchorCamera(
        unprojectFromScreen(viewport, computeAnchor(viewport, insets)),
        viewport.zoom + zoomDelta,
      );
    },
    setLiveScene: liveScene => store.setState({ liveScene }),
    setFitPositions(positions) {
      fitPositions = positions;
      refreshFit();
    },
    setLayout(width, height, insets) {
      const { viewport } = store.getState();
      store.setState({ viewport: { ...viewport, width, height }, insets });
      refreshFit();
    },
    attachView(attachedView) {
      view = attachedView;
    },
    handleCameraChange(camera, isGesture) {
      if (isGesture) {
        setCameraMode('free');
      }
      // Reports lag behind commands, and a following camera would adopt a stale zoom.
      const { cameraMode, viewport } = store.getState();
      storeCamera(
        cameraMode === 'follow' ? { ...camera, zoom: viewport.zoom } : camera,
      );
    },
  };
}
