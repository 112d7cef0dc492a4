import { type Interval, type Region, rotatePoints } from '../../geometry';
import type { Arc } from '../curves/curve';

/** Rotates `region` into the frame whose x axis points along `directionRad`. */
export function alignRegion(region: Region, directionRad: number): Region {
  return region.map(ring => rotatePoints(ring, -directionRad));
}

/** Converts a horizontal interval of the aligned frame to a line in the route's plane. */
export function createAlignedLine(
  { start, end }: Interval,
  alignedY: number,
  directionRad: number,
): Arc {
  const { x, y } = rotatePoints([{ x: start, y: alignedY }], directionRad)[0];
  return { x, y, angleRad: directionRad, curvature: 0, lengthM: end - start };
}
