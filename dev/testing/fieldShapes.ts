import type { LatLon } from '@furrowline/contracts';
import { createLocalPlane } from '../../src/domain/geodesy/localPlane';
import { computeDistance, interpolatePoint } from '../../src/domain/geometry';

/** The plane in which the shapes below are given, in metres. */
export const testPlane = createLocalPlane({ lat: 37.83, lon: 139.02 });

/** Parses space-separated `x,y` pairs. */
export function toPositions(coordinates: string, plane = testPlane): LatLon[] {
  return coordinates.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return plane.toLatLon({ x, y });
  });
}

export function createRectangle(
  x: number,
  y: number,
  widthM: number,
  heightM: number,
): LatLon[] {
  return [
    { x, y },
    { x: x + widthM, y },
    { x: x + widthM, y: y + heightM },
    { x, y: y + heightM },
  ].map(testPlane.toLatLon);
}

export function createCircle(radiusM: number, vertexCount: number): LatLon[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    return testPlane.toLatLon({
      x: radiusM * Math.cos(angleRad),
      y: radiusM * Math.sin(angleRad),
    });
  });
}

/** Returns positions at most `spacingM` apart along the `x,y` pairs of `waypoints`. */
export function sampleLine(
  waypoints: string,
  spacingM: number,
  plane = testPlane,
): LatLon[] {
  const points = toPositions(waypoints).map(testPlane.toPoint);
  const samples = points.slice(1).flatMap((end, edgeIndex) => {
    const start = points[edgeIndex];
    const stepCount = Math.ceil(computeDistance(start, end) / spacingM - 1e-6);
    return Array.from({ length: stepCount }, (_, index) =>
      interpolatePoint(start, end, (index + 1) / stepCount),
    );
  });
  return [points[0], ...samples].map(plane.toLatLon);
}
