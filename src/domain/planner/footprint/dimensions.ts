import type { VehicleProfile } from '@furrowline/contracts';

/**
 * The vehicle as the planning stages see it. Its footprint extends by the larger
 * overhang at both ends, so that every planned curve is valid in both directions.
 */
export interface Dimensions {
  halfWidthM: number;
  overhangM: number;
  turnRadiusM: number;
  /** How far a corner of the footprint swings outside the swath at full steering lock. */
  swingM: number;
}

export function computeDimensions(vehicle: VehicleProfile): Dimensions {
  const { turnRadiusM } = vehicle;
  const halfWidthM = vehicle.implementWidthM / 2;
  const overhangM = Math.max(vehicle.frontOverhangM, vehicle.rearOverhangM);
  const swathRadiusM = turnRadiusM + halfWidthM;
  return {
    halfWidthM,
    overhangM,
    turnRadiusM,
    swingM: Math.hypot(swathRadiusM, overhangM) - swathRadiusM,
  };
}
