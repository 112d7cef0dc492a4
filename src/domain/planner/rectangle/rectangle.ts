import type { LatLon } from '@furrowline/contracts';
import { createLocalPlane } from '../../geodesy/localPlane';
import {
  computeDirectionRad,
  createRegion,
  movePoint,
  offsetRegion,
  subtractRegion,
} from '../../geometry';
import type { FieldOutline } from '../projectField';

/** A corner placed on the boundary may be outside it by rounding. */
const BOUNDARY_TOLERANCE_M = 0.02;

/** Returns the corners of the rectangle with the side `sideStart`-`sideEnd` whose opposite side runs through `thirdPoint`. */
export function createRectangle(
  sideStart: LatLon,
  sideEnd: LatLon,
  thirdPoint: LatLon,
): LatLon[] {
  const plane = createLocalPlane(sideStart);
  const [start, end, third] = [sideStart, sideEnd, thirdPoint].map(
    plane.toPoint,
  );
  const normalRad = computeDirectionRad(start, end) + Math.PI / 2;
  const depthM = third.x * Math.cos(normalRad) + third.y * Math.sin(normalRad);
  return [
    sideStart,
    sideEnd,
    ...[end, start].map(corner =>
      plane.toLatLon(movePoint(corner, normalRad, depthM)),
    ),
  ];
}

/** Tests the rectangle's whole area against the boundary. It may enclose obstacles, which routes avoid. */
export function isRectangleInsideField(
  corners: readonly LatLon[],
  field: Pick<FieldOutline, 'boundary'>,
): boolean {
  const { toPoint } = createLocalPlane(field.boundary[0]);
  const rectangle = offsetRegion(
    createRegion(corners.map(toPoint)),
    -BOUNDARY_TOLERANCE_M,
  );
  return (
    subtractRegion(rectangle, createRegion(field.boundary.map(toPoint)))
      .length === 0
  );
}
