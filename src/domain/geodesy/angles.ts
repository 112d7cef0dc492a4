/** Nine decimals of a degree resolve 0.1 mm. */
export const DEGREE_FRACTION_DIGITS = 9;
const UNITS_PER_DEGREE = 10 ** DEGREE_FRACTION_DIGITS;

export function roundDegrees(valueDeg: number): number {
  return Math.round(valueDeg * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps `headingDeg` into [0, 360). */
export function normalizeHeadingDeg(headingDeg: number): number {
  return ((headingDeg % 360) + 360) % 360;
}

/** Returns `toDeg - fromDeg`, wrapped into [-180, 180). */
export function computeHeadingDeltaDeg(fromDeg: number, toDeg: number): number {
  return normalizeHeadingDeg(toDeg - fromDeg + 180) - 180;
}
