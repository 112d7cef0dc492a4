import { buildRectangle } from '../../../dev/testing/records';
import { MAX_ZOOM } from '../../platform/ports/map';
import { createMapController } from './mapController';
import { projectToScreen, unprojectFromScreen } from './projection';

const insets = { top: 0, right: 0, bottom: 300, left: 0 };

function createFittedMap() {
  const map = createMapController();
  const view = { setCamera: jest.fn() };
  map.setFitPositions(buildRectangle(30, 100));
  map.setLayout(360, 700, insets);
  map.attachView(view);
  return { map, view, getViewport: () => map.store.getState().viewport };
}

test('the camera is fitted again when the panel shrinks', () => {
  const { map, view, getViewport } = createFittedMap();
  const { zoom } = getViewport();
  map.setLayout(360, 700, { ...insets, bottom: 100 });
  expect(getViewport().zoom).toBeGreaterThan(zoom);
  expect(view.setCamera).toHaveBeenCalledTimes(1);
});

test('equal fit positions do not move the camera', () => {
  const { map, view } = createFittedMap();
  map.setFitPositions(buildRectangle(30, 100));
  expect(view.setCamera).not.toHaveBeenCalled();
});

test('a gesture suspends fitting until mode fit is selected again', () => {
  const { map, view, getViewport } = createFittedMap();
  map.handleCameraChange({ ...getViewport(), zoom: 20 }, true);
  map.setFitPositions(buildRectangle(300, 300));
  expect(view.setCamera).not.toHaveBeenCalled();
  map.setCameraMode('fit');
  expect(getViewport().zoom).toBeLessThan(17);
});

test('zooming keeps the centre of the uncovered area, up to MAX_ZOOM', () => {
  const { map, getViewport } = createFittedMap();
  const position = unprojectFromScreen(getViewport(), { x: 180, y: 200 });
  map.zoomBy(10);
  expect(getViewport().zoom).toBe(MAX_ZOOM);
  expect(projectToScreen(getViewport(), position).y).toBeCloseTo(200, 2);
});

test('a following camera keeps a new zoom against a stale report', () => {
  const { map, getViewport } = createFittedMap();
  const staleCamera = getViewport();
  map.setCameraMode('follow');
  map.zoomBy(1);
  map.handleCameraChange(staleCamera, false);
  expect(getViewport().zoom).toBe(staleCamera.zoom + 1);
  expect(map.store.getState().cameraMode).toBe('follow');
});
