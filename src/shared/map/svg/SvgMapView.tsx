import { useImperativeHandle, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';
import {
  getLayerId,
  MAP_SLOTS,
  type MapViewProps,
} from '../../../platform/ports/map';
import { useMapViewport, useParentMap } from '../mapContext';
import {
  clampZoom,
  computeAnchoredCamera,
  projectToScreen,
  unprojectFromScreen,
  unprojectFromWorld,
  type MapViewport,
  type ScreenPoint,
} from '../projection';
import { getCentreTile } from '../scene/grid';
import { SvgLayer } from './SvgLayer';

/** Paths are projected again after this much zoom, which bounds the error of their widths. */
const REPROJECTION_ZOOM_STEP = 0.5;

/** Returns a viewport near `viewport` that stays the same while the camera moves a little. */
function usePathViewport(viewport: MapViewport): MapViewport {
  const { zoom: tileZoom, column, row } = getCentreTile(viewport);
  const zoom =
    Math.round(viewport.zoom / REPROJECTION_ZOOM_STEP) * REPROJECTION_ZOOM_STEP;
  return useMemo(() => {
    const tileCount = 2 ** tileZoom;
    const centre = unprojectFromWorld({
      x: column / tileCount,
      y: row / tileCount,
    });
    return { centre, zoom, bearingDeg: 0, width: 0, height: 0 };
  }, [tileZoom, column, row, zoom]);
}

/** The `MapView` of a build without a Mapbox token, in which the Mapbox SDK draws nothing. */
export function SvgMapView({
  ref,
  scene,
  backgroundColor,
  onCameraChange,
  onPress,
}: MapViewProps): ReactElement {
  const { store } = useParentMap();
  const viewport = useMapViewport();
  const pathViewport = usePathViewport(viewport);

  useImperativeHandle(
    ref,
    () => ({ setCamera: camera => onCameraChange(camera, false) }),
    [onCameraChange],
  );

  function moveMap(start: ScreenPoint, end: ScreenPoint, scale: number): void {
    const current = store.getState().viewport;
    const zoom = clampZoom(current.zoom + Math.log2(scale));
    onCameraChange(
      computeAnchoredCamera(
        { ...current, zoom },
        unprojectFromScreen(current, start),
        end,
      ),
      true,
    );
  }

  const pan = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      moveMap({ x: 0, y: 0 }, { x: changeX, y: changeY }, 1),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ focalX: x, focalY: y, scaleChange }) =>
      moveMap({ x, y }, { x, y }, scaleChange),
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: point =>
      onPress(unprojectFromScreen(store.getState().viewport, point)),
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    tap,
  );

  const { x, y } = projectToScreen(viewport, pathViewport.centre);
  const scale = 2 ** (viewport.zoom - pathViewport.zoom);
  const layers = MAP_SLOTS.flatMap(slot =>
    scene.flatMap(source =>
      source.layers
        .filter(layer => layer.slot === slot)
        .map(layer => (
          <SvgLayer
            key={getLayerId(source, layer)}
            source={source}
            layer={layer}
            viewport={pathViewport}
          />
        )),
    ),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
        <Svg width={viewport.width} height={viewport.height}>
          <G
            transform={`translate(${x} ${y}) rotate(${-viewport.bearingDeg}) scale(${scale})`}
          >
            {layers}
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}
