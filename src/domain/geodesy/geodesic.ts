import type { LatLon } from '@furrowline/contracts';
import { Geodesic } from 'geographiclib-geodesic';
import { normalizeHeadingDeg } from './angles';

export const SQUARE_METRES_PER_HECTARE = 10_000;

/** Returns the point `distanceM` from `start` on the geodesic with initial heading `headingDeg`. */
export function computeDestination(
  start: LatLon,
  headingDeg: number,
  distanceM: number,
): LatLon {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(
    start.lat,
    start.lon,
    headingDeg,
    distanceM,
  );
  return { lat: lat2!, lon: lon2! };
}

export function computeDistanceM(start: LatLon, end: LatLon): number {
  return Geodesic.WGS84.Inverse(start.lat, start.lon, end.lat, end.lon).s12!;
}

/** Returns the initial heading from `start` to `end`, clockwise from true north. */
export function computeHeadingDeg(start: LatLon, end: LatLon): number {
  return normalizeHeadingDeg(
    Geodesic.WGS84.Inverse(start.lat, start.lon, end.lat, end.lon).azi1!,
  );
}

/** Returns the geodesic area of an open `ring` in either winding. */
export function computeRingAreaM2(ring: readonly LatLon[]): number {
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const { lat, lon } of ring) {
    polygon.AddPoint(lat, lon);
  }
  return Math.abs(polygon.Compute(false, true).area!);
}

/** Returns the area of `boundary` less `obstacles`, which must be disjoint and inside it. */
export function computeFieldAreaM2(
  boundary: readonly LatLon[],
  obstacles: readonly (readonly LatLon[])[],
): number {
  return obstacles.reduce(
    (areaM2, obstacle) => areaM2 - computeRingAreaM2(obstacle),
    computeRingAreaM2(boundary),
  );
}
