import type Mapbox from '@rnmapbox/maps';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  createBaseStyle,
  getLayerFilter,
  getLayerId,
  MAX_ZOOM,
  MIN_ZOOM,
  SIMPLIFICATION_TOLERANCE,
  type MapCamera,
  type MapLayer,
  type MapSource,
  type MapView,
  type MapViewProps,
} from '../ports/map';

export type MapboxViewLibrary = Pick<
  typeof Mapbox,
  | 'setAccessToken'
  | 'setTelemetryEnabled'
  | 'MapView'
  | 'Camera'
  | 'RasterSource'
  | 'RasterLayer'
  | 'ShapeSource'
  | 'FillLayer'
  | 'LineLayer'
  | 'CircleLayer'
>;

const SATELLITE_TILESET_URL = 'mapbox://mapbox.satellite';
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;
const LONGITUDE_TOLERANCE_DEG = 1e-9;
const MAP_STYLE = { flex: 1 };
// Two quick taps place two vertices, and a single tap is reported without delay.
const GESTURE_SETTINGS = {
  doubleTapToZoomInEnabled: false,
  quickZoomEnabled: false,
  // Android does not report this zoom as a gesture.
  doubleTouchToZoomOutEnabled: false,
};

function toCameraStop(
  { centre, zoom, bearingDeg }: MapCamera,
  durationMs: number,
): Mapbox.CameraStop {
  return {
    centerCoordinate: [centre.lon, centre.lat],
    zoomLevel: zoom,
    heading: bearingDeg,
    animationDuration: durationMs,
    animationMode: durationMs > 0 ? 'linearTo' : 'none',
  };
}

/** Returns null for the SDK's default at 0°N 0°E, which precedes `defaultSettings`. */
function parseCamera({ properties }: Mapbox.MapState): MapCamera | null {
  const { center, zoom, heading } = properties;
  const [lon, lat] = center;
  return lat === 0 && lon === 0
    ? null
    : { centre: { lat, lon }, zoom, bearingDeg: heading };
}

/**
 * Android applies the centre of a camera before its zoom and bearing, and drops
 * the events of the next 10 ms. A report at the requested longitude is that first step.
 */
function completeCamera(reported: MapCamera, requested: MapCamera): MapCamera {
  const { centre, zoom, bearingDeg } = requested;
  return Math.abs(reported.centre.lon - centre.lon) < LONGITUDE_TOLERANCE_DEG
    ? { centre, zoom, bearingDeg }
    : reported;
}

function renderLayer(
  { FillLayer, LineLayer, CircleLayer }: MapboxViewLibrary,
  source: MapSource,
  layer: MapLayer,
): ReactElement {
  const id = getLayerId(source, layer);
  const props = { id, filter: getLayerFilter(layer), belowLayerID: layer.slot };
  switch (layer.type) {
    case 'fill':
      return <FillLayer key={id} {...props} style={layer.style} />;
    case 'line':
      return <LineLayer key={id} {...props} style={layer.style} />;
    case 'circle':
      return <CircleLayer key={id} {...props} style={layer.style} />;
  }
}

/** Sets `accessToken`, turns telemetry off, and returns the phone's `MapView`. */
export function createMapboxView(
  mapbox: MapboxViewLibrary,
  accessToken: string,
): MapView {
  let isInitialized = false;
  // On Android, setTelemetryEnabled builds a map, which needs the token first.
  const initialization = mapbox.setAccessToken(accessToken).then(() => {
    mapbox.setTelemetryEnabled(false);
    isInitialized = true;
  });

  // Each render of a ShapeSource serialises its whole shape.
  const SceneSource = memo(({ source }: { source: MapSource }) => (
    <mapbox.ShapeSource
      id={source.id}
      shape={source.data}
      tolerance={SIMPLIFICATION_TOLERANCE}
    >
      {source.layers.map(layer => renderLayer(mapbox, source, layer))}
    </mapbox.ShapeSource>
  ));

  return function MapboxView({
    ref,
    scene,
    backgroundColor,
    initialCamera,
    insets,
    onCameraChange,
    onPress,
  }: MapViewProps): ReactElement | null {
    const cameraRef = useRef<Mapbox.Camera>(null);
    const requestedCamera = useRef(initialCamera);
    const [defaultStop, setDefaultStop] = useState(
      isInitialized ? toCameraStop(initialCamera, 0) : null,
    );

    function setCamera(camera: MapCamera, durationMs: number): void {
      requestedCamera.current = camera;
      cameraRef.current?.setCamera(toCameraStop(camera, durationMs));
    }

    // A new identity of either handler costs a native call, which rejects if the map unmounts first.
    const handleCameraChange = useCallback(
      (state: Mapbox.MapState) => {
        const camera = parseCamera(state);
        if (camera && state.gestures.isGestureActive) {
          onCameraChange(camera, true);
        } else if (camera) {
          onCameraChange(
            completeCamera(camera, requestedCamera.current),
            false,
          );
        }
      },
      [onCameraChange],
    );
    // Replaces the last camera event of a gesture, which Android may have dropped.
    const handleIdle = useCallback(
      (state: Mapbox.MapState) => {
        const camera = parseCamera(state);
        if (camera) {
          onCameraChange(camera, false);
        }
      },
      [onCameraChange],
    );

    useImperativeHandle(ref, () => ({ setCamera }), []);
    useEffect(() => {
      void initialization.then(() =>
        setDefaultStop(
          stop => stop ?? toCameraStop(requestedCamera.current, 0),
        ),
      );
    }, []);

    if (!defaultStop) {
      return null;
    }
    const bottom = insets.bottom + ORNAMENT_MARGIN;
    const left = insets.left + ORNAMENT_MARGIN;
    return (
      <mapbox.MapView
        style={MAP_STYLE}
        styleJSON={JSON.stringify(createBaseStyle(backgroundColor))}
        projection="mercator"
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        gestureSettings={GESTURE_SETTINGS}
        logoPosition={{ bottom, left }}
        attributionPosition={{ bottom, left: left + LOGO_WIDTH }}
        onCameraChanged={handleCameraChange}
        onMapIdle={handleIdle}
        onPress={({ geometry }) => {
          const [lon, lat] = geometry.coordinates;
          onPress({ lat, lon });
        }}
      >
        {/* Android applies the default centre at zoom 0, which clamps it to the equator, so the stop is applied again. */}
        <mapbox.Camera
          {...defaultStop}
          ref={cameraRef}
          defaultSettings={defaultStop}
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
        />
        {/* A child, because a style with a remote source does not load offline. */}
        <mapbox.RasterSource
          id="satellite"
          url={SATELLITE_TILESET_URL}
          tileSize={256}
        >
          <mapbox.RasterLayer
            id="satellite"
            belowLayerID="imagery"
            style={{}}
          />
        </mapbox.RasterSource>
        {scene.map(source => (
          <SceneSource key={source.id} source={source} />
        ))}
      </mapbox.MapView>
    );
  };
}
