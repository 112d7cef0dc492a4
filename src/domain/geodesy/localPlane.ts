import type { LatLon, Point } from '@furrowline/contracts';
import { computeHeadingDeltaDeg, toDegrees, toRadians } from './angles';

const SEMI_MAJOR_AXIS_M = 6378137;
const ECCENTRICITY_SQUARED = 0.0066943799901413165;
const AXIS_RATIO_SQUARED = 1 - ECCENTRICITY_SQUARED;

/** Orthographic projection between the WGS84 ellipsoid and its tangent plane at `origin`. */
export interface LocalPlane {
  origin: LatLon;
  toPoint: (position: LatLon) => Point;
  toLatLon: (point: Point) => LatLon;
}

function computeNormalRadiusM(sinLat: number): number {
  return (
    SEMI_MAJOR_AXIS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat)
  );
}

export function createLocalPlane(origin: LatLon): LocalPlane {
  const sinOrigin = Math.sin(toRadians(origin.lat));
  const cosOrigin = Math.cos(toRadians(origin.lat));
  // Earth-centred coordinates, rotated so that the origin has longitude 0.
  const originX = computeNormalRadiusM(sinOrigin) * cosOrigin;
  const originZ =
    computeNormalRadiusM(sinOrigin) * AXIS_RATIO_SQUARED * sinOrigin;

  function toPoint({ lat, lon }: LatLon): Point {
    const latRad = toRadians(lat);
    const lonRad = toRadians(lon - origin.lon);
    const sinLat = Math.sin(latRad);
    const normalRadiusM = computeNormalRadiusM(sinLat);
    const parallelRadiusM = normalRadiusM * Math.cos(latRad);
    return {
      x: parallelRadiusM * Math.sin(lonRad),
      y:
        (normalRadiusM * AXIS_RATIO_SQUARED * sinLat - originZ) * cosOrigin -
        (parallelRadiusM * Math.cos(lonRad) - originX) * sinOrigin,
    };
  }

  function toLatLon({ x, y }: Point): LatLon {
    const planeX = originX - y * sinOrigin;
    const planeZ = originZ + y * cosOrigin;
    // Solves a·h² + 2b·h + c = 0 for the height h at which the plane's normal meets the ellipsoid.
    const a = cosOrigin ** 2 + sinOrigin ** 2 / AXIS_RATIO_SQUARED;
    const b = planeX * cosOrigin + (planeZ * sinOrigin) / AXIS_RATIO_SQUARED;
    const c =
      x * x + y * y * (sinOrigin ** 2 + cosOrigin ** 2 / AXIS_RATIO_SQUARED);
    const heightM = -c / (b + Math.sqrt(b * b - a * c));
    const surfaceX = planeX + heightM * cosOrigin;
    const surfaceZ = planeZ + heightM * sinOrigin;
    return {
      lat: toDegrees(
        Math.atan2(surfaceZ, AXIS_RATIO_SQUARED * Math.hypot(surfaceX, x)),
      ),
      lon: computeHeadingDeltaDeg(
        0,
        origin.lon + toDegrees(Math.atan2(x, surfaceX)),
      ),
    };
  }

  return { origin, toPoint, toLatLon };
}
