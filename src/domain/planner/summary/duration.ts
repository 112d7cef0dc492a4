import type { RouteSegment, VehicleProfile } from '@furrowline/contracts';
import { computePolylineLength } from '../../geometry';

const MAX_TURN_SPEED_KMH = 4;
const MAX_REVERSE_SPEED_KMH = 3;
const GEAR_CHANGE_DURATION_MS = 2000;
const MILLISECONDS_PER_METRE_AT_1_KMH = 3600;

/** Estimates the time to drive `segments`: at the machine's top speed, except in turns and in reverse. */
export function estimateDurationMs(
  segments: readonly RouteSegment[],
  {
    maxSpeedKmh,
    turnRadiusM,
  }: Pick<VehicleProfile, 'maxSpeedKmh' | 'turnRadiusM'>,
  lengthsM = segments.map(({ points }) => computePolylineLength(points)),
): number {
  return segments.reduce((durationMs, { kind, reverse }, index) => {
    const isTurn = kind === 'turn' || kind === 'manual';
    const speedKmh = Math.min(
      maxSpeedKmh,
      isTurn ? MAX_TURN_SPEED_KMH : Infinity,
      reverse ? MAX_REVERSE_SPEED_KMH : Infinity,
    );
    const lengthM =
      lengthsM[index] + (kind === 'manual' ? Math.PI * turnRadiusM : 0);
    const hasGearChange = index > 0 && reverse !== segments[index - 1].reverse;
    return (
      durationMs +
      (lengthM * MILLISECONDS_PER_METRE_AT_1_KMH) / speedKmh +
      (hasGearChange ? GEAR_CHANGE_DURATION_MS : 0)
    );
  }, 0);
}
