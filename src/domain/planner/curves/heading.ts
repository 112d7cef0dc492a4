import {
  normalizeHeadingDeg,
  toDegrees,
  toRadians,
} from '../../geodesy/angles';

/** Converts degrees clockwise from north to radians counter-clockwise from east. */
export function toAngleRad(headingDeg: number): number {
  return toRadians(90 - headingDeg);
}

export function toHeadingDeg(angleRad: number): number {
  return normalizeHeadingDeg(90 - toDegrees(angleRad));
}
