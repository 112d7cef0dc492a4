import type { SegmentKind } from '@furrowline/contracts';
import { computeCurveLength, type Curve } from '../curves/curve';
import type { Dimensions } from '../footprint/dimensions';

/** A part of a route before sampling. A `manual` leg has an empty curve. */
export interface Leg {
  kind: SegmentKind;
  curve: Curve;
}

/** What a path mode produces. */
export interface Itinerary {
  legs: Leg[];
  /** Direction of straight passes, counter-clockwise from east. */
  passDirectionRad: number | null;
  headlandWidthM: number;
  headlandLapCount: number;
}

export const MANUAL_LEG: Leg = { kind: 'manual', curve: [] };

/** A bulb turn between adjacent passes is shorter than this many turning radii. */
const MAX_TURN_RADII = 8;

export function createConnectionLeg(
  curve: Curve | null,
  { turnRadiusM, halfWidthM }: Dimensions,
): Leg {
  if (!curve) {
    return MANUAL_LEG;
  }
  const maxTurnLengthM = MAX_TURN_RADII * turnRadiusM + 4 * halfWidthM;
  return {
    kind: computeCurveLength(curve) > maxTurnLengthM ? 'transit' : 'turn',
    curve,
  };
}

export function countManualLegs(legs: readonly Leg[]): number {
  return legs.filter(leg => leg.kind === 'manual').length;
}

export function isWorkingKind(kind: SegmentKind): boolean {
  return kind === 'pass' || kind === 'headland';
}

export function computeWorkingLength(legs: readonly Leg[]): number {
  return legs.reduce(
    (lengthM, { kind, curve }) =>
      lengthM + (isWorkingKind(kind) ? computeCurveLength(curve) : 0),
    0,
  );
}
