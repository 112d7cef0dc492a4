import {
  computeHeadingDeltaDeg,
  normalizeHeadingDeg,
} from '../../../domain/geodesy/angles';
import type { MapCamera } from '../../../platform/ports/map';
import type { MapState } from '../../../shared/map/mapController';
import {
  clampZoom,
  computeAnchor,
  computeAnchoredCamera,
  computeMetresPerPoint,
  projectToScreen,
  type ScreenPoint,
} from '../../../shared/map/projection';
import type { MachinePose } from '../../../store/driveStore';

export type MapOrientation = 'headingUp' | 'northUp';

/** Heading up, the machine sits low so that more of the pass ahead is in view. */
const ANCHOR_HEIGHT_RATIOS = { headingUp: 0.7, northUp: 0.5 };
const VISIBLE_PASS_COUNT = 9;
const MIN_VISIBLE_WIDTH_M = 28;
/** Share of the heading error that one status corrects, which filters heading noise. */
const BEARING_GAIN = 0.35;
const BEARING_DEADBAND_DEG = 0.6;
const MAX_SMOOTHED_BEARING_DEG = 30;
const MIN_MOVE_POINTS = 1;

type MapGeometry = Pick<MapState, 'viewport' | 'insets'>;

export function computeFollowAnchor(
  { viewport, insets }: MapGeometry,
  orientation: MapOrientation,
): ScreenPoint {
  return computeAnchor(viewport, insets, ANCHOR_HEIGHT_RATIOS[orientation]);
}

/** Returns the zoom that shows the neighbouring passes on both sides of the machine. */
export function computeFollowZoom(
  { viewport, insets }: MapGeometry,
  latDeg: number,
  implementWidthM: number,
): number {
  const widthM = Math.max(
    MIN_VISIBLE_WIDTH_M,
    VISIBLE_PASS_COUNT * implementWidthM,
  );
  const width = Math.min(viewport.width - insets.left, viewport.height / 2);
  return clampZoom(
    Math.log2((computeMetresPerPoint(latDeg, 0) * width) / widthM),
  );
}

/** Returns the next camera that follows `pose`, or null when the change would not be visible. */
export function computeFollowCamera(
  geometry: MapGeometry,
  pose: MachinePose,
  orientation: MapOrientation,
  zoom = geometry.viewport.zoom,
): MapCamera | null {
  const { viewport } = geometry;
  const anchor = computeFollowAnchor(geometry, orientation);
  const isHeadingUp = orientation === 'headingUp';
  const errorDeg = computeHeadingDeltaDeg(
    viewport.bearingDeg,
    isHeadingUp ? pose.headingDeg : 0,
  );
  let rotationDeg = errorDeg;
  if (isHeadingUp && Math.abs(errorDeg) < MAX_SMOOTHED_BEARING_DEG) {
    rotationDeg =
      Math.abs(errorDeg) < BEARING_DEADBAND_DEG ? 0 : errorDeg * BEARING_GAIN;
  }
  const { x, y } = projectToScreen(viewport, pose);
  const hasMoved = Math.hypot(x - anchor.x, y - anchor.y) >= MIN_MOVE_POINTS;
  if (!hasMoved && rotationDeg === 0 && zoom === viewport.zoom) {
    return null;
  }
  const bearingDeg = isHeadingUp
    ? normalizeHeadingDeg(viewport.bearingDeg + rotationDeg)
    : 0;
  return computeAnchoredCamera({ ...viewport, zoom, bearingDeg }, pose, anchor);
}
