import type { LatLon } from '@furrowline/contracts';
import { createLocalPlane } from '../../src/domain/geodesy/localPlane';

/** The plane in which the shapes below are given, in metres. */
export const testPlane = createLocalPlane({ lat: 37.83, lon: 139.02 });

/** Parses space-separated `x,y` pairs. */
export function toPositions(coordinates: string): LatLon[] {
  return coordinates.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return testPlane.toLatLon({ x, y });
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
