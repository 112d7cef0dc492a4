import type { LatLon } from '@furrowline/contracts';
import { toDegrees, toRadians } from '../../domain/geodesy/angles';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
  type MapInsets,
} from '../../platform/ports/map';

const WORLD_SIZE_AT_ZOOM_0 = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_LATITUDE_DEG = 85.051129;
const MAX_FIT_ZOOM = 19;
const SINGLE_POSITION_ZOOM = 17;
const FIT_MARGIN = 28;
const MIN_FIT_SIZE = 48;

/** Points from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Web Mercator coordinates within 0..1, from the north-west corner of the world. */
interface WorldPoint {
  x: number;
  y: number;
}

export interface MapViewport extends MapCamera {
  width: number;
  height: number;
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

export function projectToWorld({ lat, lon }: LatLon): WorldPoint {
  const latDeg = Math.min(MAX_LATITUDE_DEG, Math.max(-MAX_LATITUDE_DEG, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(toRadians(latDeg))) / (2 * Math.PI),
  };
}

export function unprojectFromWorld({ x, y }: WorldPoint): LatLon {
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lon: (x - 0.5) * 360,
  };
}

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

function rotateOffset(x: number, y: number, angleDeg: number): ScreenPoint {
  const sin = Math.sin(toRadians(angleDeg));
  const cos = Math.cos(toRadians(angleDeg));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function projectToScreen(
  viewport: MapViewport,
  position: LatLon,
): ScreenPoint {
  const centre = projectToWorld(viewport.centre);
  const point = projectToWorld(position);
  const worldSize = getWorldSize(viewport.zoom);
  const offset = rotateOffset(
    (point.x - centre.x) * worldSize,
    (point.y - centre.y) * worldSize,
    -viewport.bearingDeg,
  );
  return {
    x: viewport.width / 2 + offset.x,
    y: viewport.height / 2 + offset.y,
  };
}

export function unprojectFromScreen(
  viewport: MapViewport,
  point: ScreenPoint,
): LatLon {
  const centre = projectToWorld(viewport.centre);
  const worldSize = getWorldSize(viewport.zoom);
  const offset = rotateOffset(
    (point.x - viewport.width / 2) / worldSize,
    (point.y - viewport.height / 2) / worldSize,
    viewport.bearingDeg,
  );
  return unprojectFromWorld({ x: centre.x + offset.x, y: centre.y + offset.y });
}

/** Returns the ground distance that one screen point spans at `latDeg`. */
export function computeMetresPerPoint(latDeg: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(latDeg))) / getWorldSize(zoom);
}

/** Returns the camera, with the zoom and bearing of `viewport`, that shows `position` at `anchor`. */
export function computeAnchoredCamera(
  viewport: MapViewport,
  position: LatLon,
  anchor: ScreenPoint,
): MapCamera {
  const { width, height, zoom, bearingDeg } = viewport;
  const centre = unprojectFromScreen(
    { ...viewport, centre: position },
    { x: width - anchor.x, y: height - anchor.y },
  );
  return { centre, zoom, bearingDeg };
}

/** Returns the point that is centred between the side insets, `heightRatio` down the uncovered area. */
export function computeAnchor(
  { width, height }: Pick<MapViewport, 'width' | 'height'>,
  insets: MapInsets,
  heightRatio = 0.5,
): ScreenPoint {
  return {
    x: (insets.left + width - insets.right) / 2,
    y: insets.top + (height - insets.top - insets.bottom) * heightRatio,
  };
}

/** Returns the north-up camera that shows the non-empty `positions` clear of `insets`. */
export function computeFitCamera(
  viewport: MapViewport,
  insets: MapInsets,
  positions: readonly LatLon[],
): MapCamera {
  const { southWest, northEast } = computeBounds(positions);
  const min = projectToWorld({ lat: northEast.lat, lon: southWest.lon });
  const max = projectToWorld({ lat: southWest.lat, lon: northEast.lon });
  const width = viewport.width - insets.left - insets.right - 2 * FIT_MARGIN;
  const height = viewport.height - insets.top - insets.bottom - 2 * FIT_MARGIN;
  const worldSize = Math.min(
    Math.max(width, MIN_FIT_SIZE) / (max.x - min.x),
    Math.max(height, MIN_FIT_SIZE) / (max.y - min.y),
  );
  const zoom = Number.isFinite(worldSize)
    ? Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0))
    : SINGLE_POSITION_ZOOM;
  return computeAnchoredCamera(
    { ...viewport, zoom: clampZoom(zoom), bearingDeg: 0 },
    unprojectFromWorld({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    computeAnchor(viewport, insets),
  );
}

export function computeBounds(positions: readonly LatLon[]): {
  southWest: LatLon;
  northEast: LatLon;
} {
  const southWest = { lat: Infinity, lon: Infinity };
  const northEast = { lat: -Infinity, lon: -Infinity };
  for (const { lat, lon } of positions) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lon = Math.min(southWest.lon, lon);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lon = Math.max(northEast.lon, lon);
  }
  return { southWest, northEast };
}

/** Returns the item nearest to `target` on screen, or null when none is within `radius` points. */
export function findNearestOnScreen<Item extends LatLon>(
  viewport: MapViewport,
  items: readonly Item[],
  target: LatLon,
  radius = 24,
): Item | null {
  const origin = projectToScreen(viewport, target);
  let nearestItem: Item | null = null;
  let nearestDistance = radius;
  for (const item of items) {
    const { x, y } = projectToScreen(viewport, item);
    const distance = Math.hypot(x - origin.x, y - origin.y);
    if (distance <= nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}
