import { type Map as MapLibreMap, prewarm, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {
  createBaseStyle,
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
  type MapScene,
  type MapView,
  type MapViewProps,
} from '../../../src/platform/ports/map';
import { applyScene } from './applyScene';
import { PacedMap } from './PacedMap';

/** Creating or releasing a WebGL context blocks the main thread, so the views around it are painted first. */
const IDLE_OPTIONS = { timeout: 300 };
const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0 };
const ATTRIBUTION_STYLE: CSSProperties = {
  position: 'absolute',
  margin: 8,
  color: 'white',
  font: '11px sans-serif',
};

function toCameraOptions({ centre, zoom, bearingDeg }: MapCamera): {
  center: [number, number];
  zoom: number;
  bearing: number;
} {
  return { center: [centre.lon, centre.lat], zoom, bearing: bearingDeg };
}

function addImagery(map: MapLibreMap, accessToken: string): void {
  const query = new URLSearchParams({ access_token: accessToken });
  map.addSource('satellite', {
    type: 'raster',
    tileSize: 256,
    maxzoom: 19,
    tiles: [
      `https://api.mapbox.com/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90?${query}`,
    ],
  });
  map.addLayer(
    { id: 'satellite', type: 'raster', source: 'satellite' },
    'imagery',
  );
}

/** Unlike `trackResize`, draws nothing when a screen is covered, and so has no size, or uncovered. */
function trackVisibleSize(map: MapLibreMap): void {
  const container = map.getContainer();
  const canvas = map.getCanvas();
  const observer = new ResizeObserver(() => {
    if (
      container.clientWidth !== canvas.clientWidth ||
      container.clientHeight !== canvas.clientHeight
    ) {
      map.resize().redraw();
    }
  });
  observer.observe(container);
  map.on('remove', () => observer.disconnect());
}

/** Creates the map, and mirrors its camera and idle state in `data-` attributes for end-to-end tests. */
function createMap(
  container: HTMLElement,
  getProps: () => MapViewProps,
): MapLibreMap {
  const map = new PacedMap({
    container,
    style: createBaseStyle(getProps().backgroundColor),
    ...toCameraOptions(getProps().initialCamera),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    doubleClickZoom: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
    fadeDuration: 0,
    trackResize: false,
    validateStyle: false,
  });
  map.touchZoomRotate.disableRotation();
  trackVisibleSize(map);

  function publishCamera(): MapCamera {
    const { lat, lng } = map.getCenter();
    const camera = {
      centre: { lat, lon: lng },
      zoom: map.getZoom(),
      bearingDeg: map.getBearing(),
    };
    container.dataset.camera = JSON.stringify(camera);
    return camera;
  }

  publishCamera();
  map.on('move', event =>
    getProps().onCameraChange(publishCamera(), !!event.originalEvent),
  );
  map.on('click', ({ lngLat }) =>
    getProps().onPress({ lat: lngLat.lat, lon: lngLat.wrap().lng }),
  );
  map.on('dataloading', () => (container.dataset.idle = 'false'));
  map.on('movestart', () => (container.dataset.idle = 'false'));
  map.on('idle', () => (container.dataset.idle = 'true'));
  return map;
}

/** Returns the browser's `MapView`. With a Mapbox `accessToken` it shows satellite tiles. */
export function createMapLibreView(accessToken?: string): MapView {
  setWorkerUrl(workerUrl);

  return function MapLibreView(props: MapViewProps): ReactElement {
    const { ref, scene, insets, backgroundColor } = props;
    const containerRef = useRef<HTMLDivElement>(null);
    const mapRef = useRef<MapLibreMap>(null);
    const propsRef = useRef(props);
    const cameraRef = useRef(props.initialCamera);
    const appliedScene = useRef<MapScene>([]);
    const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

    useLayoutEffect(() => {
      propsRef.current = props;
    });

    useLayoutEffect(() => {
      // Keeps the worker alive between map screens.
      prewarm();
      const callbackId = requestIdleCallback(() => {
        const map = createMap(containerRef.current!, () => ({
          ...propsRef.current,
          initialCamera: cameraRef.current,
        }));
        mapRef.current = map;
        map.once('style.load', () => {
          // The container's background costs less than a layer that fills every tile.
          map.removeLayer('background');
          if (accessToken) {
            addImagery(map, accessToken);
          }
          appliedScene.current = [];
          setLoadedMap(map);
        });
      }, IDLE_OPTIONS);
      return () => {
        const map = mapRef.current;
        cancelIdleCallback(callbackId);
        requestIdleCallback(() => map?.remove(), IDLE_OPTIONS);
      };
    }, []);

    useEffect(() => {
      if (loadedMap && loadedMap === mapRef.current) {
        applyScene(loadedMap, appliedScene.current, scene);
        appliedScene.current = scene;
        loadedMap.getContainer().dataset.sources = scene
          .filter(source => source.data.features.length > 0)
          .map(source => source.id)
          .join(' ');
      }
    }, [loadedMap, scene]);

    // Always jumps: an animation would render 60 frames a second, which software WebGL cannot afford.
    useImperativeHandle(
      ref,
      () => ({
        setCamera(camera, durationMs) {
          cameraRef.current = camera;
          // A jump cancels the drag that a pressed pointer is about to begin.
          if (durationMs === 0 || !containerRef.current?.matches(':active')) {
            mapRef.current?.jumpTo(toCameraOptions(camera));
          }
        },
      }),
      [],
    );

    return (
      <>
        <div
          ref={containerRef}
          data-testid="map"
          style={{ ...CONTAINER_STYLE, backgroundColor }}
        />
        {!!accessToken && (
          <a
            href="https://www.mapbox.com/about/maps/"
            target="_blank"
            rel="noreferrer"
            style={{
              ...ATTRIBUTION_STYLE,
              left: insets.left,
              bottom: insets.bottom,
            }}
          >
            © Mapbox © Maxar
          </a>
        )}
      </>
    );
  };
}
