import type Mapbox from '@rnmapbox/maps';
import {
  memo,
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
const MAP_STYLE = { flex: 1 };
// Two quick taps place two vertices, and a single tap is reported without delay.
const GESTURE_SETTINGS = {
  doubleTapToZoomInEnabled: false,
  quickZoomEnabled: false,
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
        onCameraChanged={({ properties, gestures }) => {
          const { center, zoom, heading } = properties;
          const [lon, lat] = center;
          // Until `defaultSettings` is applied, the map reports its own default at 0°N 0°E.
          if (lat !== 0 || lon !== 0) {
            onCameraChange(
              { centre: { lat, lon }, zoom, bearingDeg: heading },
              gestures.isGestureActive,
            );
          }
        }}
        onPress={({ geometry }) => {
          const [lon, lat] = geometry.coordinates;
          onPress({ lat, lon });
        }}
      >
        <mapbox.Camera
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
