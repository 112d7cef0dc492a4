/** The error at which each light comes on, from the centre outwards. */
export const LIGHT_THRESHOLDS_CM = [3, 6, 10, 15, 20, 30];

const MAX_GOOD_ERROR_CM = 5;
const MAX_FAIR_ERROR_CM = 19;

export type ErrorTone = 'success' | 'warning' | 'danger';
export type Side = 'left' | 'right';

export function getErrorTone(errorCm: number): ErrorTone {
  if (Math.abs(errorCm) <= MAX_GOOD_ERROR_CM) {
    return 'success';
  }
  return Math.abs(errorCm) <= MAX_FAIR_ERROR_CM ? 'warning' : 'danger';
}

/** Returns the side of the machine that the line is on, or null when the machine is on it. */
export function getLineSide(crossTrackCm: number): Side | null {
  if (Math.abs(crossTrackCm) < LIGHT_THRESHOLDS_CM[0]) {
    return null;
  }
  return crossTrackCm > 0 ? 'left' : 'right';
}
