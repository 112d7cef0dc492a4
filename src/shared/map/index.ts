export { DeviceMarker } from './components/DeviceMarker';
export { MapHandle } from './components/MapHandle';
export { MapMarker } from './components/MapMarker';
export { MapScreen, type MapScreenProps } from './components/MapScreen';
export { VehicleMarker } from './components/VehicleMarker';
export { useMapController, useMapViewport, useParentMap } from './mapContext';
export {
  findNearestOnScreen,
  projectToScreen,
  type MapViewport,
} from './projection';
export { buildFieldSource, buildParcelsSource } from './scene/field';
export { buildRouteSource } from './scene/route';
export {
  buildAreasSource,
  buildLinesSource,
  buildPointsSource,
} from './scene/shapes';
export { buildTrackSource, createLiveTrackBuilder } from './scene/track';
