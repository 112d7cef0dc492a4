import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { buildField } from '../../../dev/testing/records';
import { buildFieldSource } from '../../shared/map/scene/field';
import { createMapboxView, type MapboxViewLibrary } from './mapView';

const camera = { centre: { lat: 37, lon: 139 }, zoom: 18, bearingDeg: 0 };

async function renderMap() {
  const createComponent = () => jest.fn(props => props.children);
  const mapbox: Record<keyof MapboxViewLibrary, jest.Mock> = {
    setAccessToken: jest.fn(async token => token),
    setTelemetryEnabled: jest.fn(),
    MapView: createComponent(),
    Camera: createComponent(),
    RasterSource: createComponent(),
    RasterLayer: createComponent(),
    ShapeSource: createComponent(),
    FillLayer: createComponent(),
    LineLayer: createComponent(),
    CircleLayer: createComponent(),
  };
  const MapView = createMapboxView(mapbox, 'pk.test');
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  await new Promise(setImmediate);
  const props = {
    scene: [buildFieldSource(buildField())],
    backgroundColor: 'grey',
    // Screens pass a viewport, whose size must not be reported back.
    initialCamera: { ...camera, width: 360, height: 740 },
    insets: { top: 0, right: 0, bottom: 200, left: 0 },
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
  };
  renderToStaticMarkup(createElement(MapView, props));
  return { mapbox, props, mapProps: mapbox.MapView.mock.calls[0][0] };
}

test('telemetry is off, and the attribution is above the panel', async () => {
  const { mapbox, mapProps } = await renderMap();
  expect(mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(mapProps.attributionPosition.bottom).toBeGreaterThan(200);
});

test('the style has no remote source, and holds the anchor of every layer', async () => {
  const { mapbox, mapProps } = await renderMap();
  const style = JSON.parse(mapProps.styleJSON);
  const anchorIds = [
    mapbox.RasterLayer,
    mapbox.FillLayer,
    mapbox.LineLayer,
    mapbox.CircleLayer,
  ].map(component => component.mock.calls[0][0].belowLayerID);
  expect(style.sources).toEqual({});
  expect(style.layers.map(layer => layer.id)).toEqual(
    expect.arrayContaining(anchorIds),
  );
});

test('events are converted from [lon, lat], and the default camera is ignored', async () => {
  const { props, mapProps } = await renderMap();
  for (const center of [
    [0, 0],
    [139, 37],
  ]) {
    mapProps.onCameraChanged({
      properties: { center, zoom: 18, heading: 0 },
      gestures: { isGestureActive: true },
    });
  }
  mapProps.onPress({ geometry: { coordinates: [139, 37] } });
  expect(props.onCameraChange.mock.calls).toEqual([[camera, true]]);
  expect(props.onPress).toHaveBeenCalledWith(camera.centre);
});

test('the initial camera is both the default and a stop', async () => {
  const { mapbox } = await renderMap();
  const stop = {
    centerCoordinate: [139, 37],
    zoomLevel: 18,
    animationDuration: 0,
  };
  expect(mapbox.Camera.mock.calls[0][0]).toMatchObject({
    ...stop,
    defaultSettings: stop,
  });
});

test('a partly applied camera is reported as requested', async () => {
  const { props, mapProps } = await renderMap();
  mapProps.onCameraChanged({
    properties: { center: [139 + 1e-13, 0], zoom: 0, heading: 0 },
    gestures: { isGestureActive: false },
  });
  expect(props.onCameraChange.mock.calls).toEqual([[camera, false]]);
});

test.each([
  ['a pinch about the centre', 'onCameraChanged', 139, true, true],
  ['a fling', 'onCameraChanged', 139.001, false, false],
  ['an idle map', 'onMapIdle', 139, true, false],
])(
  '%s reports the camera of the map',
  async (_name, eventName, lon, isGestureActive, isGestureExpected) => {
    const { props, mapProps } = await renderMap();
    mapProps[eventName]({
      properties: { center: [lon, 37], zoom: 19, heading: 0 },
      gestures: { isGestureActive },
    });
    expect(props.onCameraChange.mock.calls).toEqual([
      [
        { centre: { lat: 37, lon }, zoom: 19, bearingDeg: 0 },
        isGestureExpected,
      ],
    ]);
  },
);
