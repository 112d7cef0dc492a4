import type {
  Machine,
  VehicleProfile,
  WorkPreset,
} from '@furrowline/contracts';
import { toRadians } from '../geodesy/angles';

/** A typical mounted implement. Assuming none would swing a real one into the levee. */
export const DEFAULT_REAR_OVERHANG_M = 1.5;

/** Returns the configured turning radius, or the one that the calibrated steering limits allow if larger. */
function computeTurnRadiusM({ settings, calibration }: Machine): number {
  if (!calibration) {
    return settings.minTurnRadiusM;
  }
  const limitDeg = Math.min(
    calibration.leftLimitDeg,
    calibration.rightLimitDeg,
  );
  return Math.max(
    settings.minTurnRadiusM,
    settings.wheelbaseM / Math.tan(toRadians(limitDeg)),
  );
}

/** Without a `preset`, the machine works at its own width, with no overlap and forward turns. */
export function createVehicleProfile(
  machine: Machine,
  preset: WorkPreset | null,
): VehicleProfile {
  return {
    implementWidthM: preset?.implementWidthM ?? machine.implementWidthM,
    overlapM: preset?.overlapM ?? 0,
    turnRadiusM: computeTurnRadiusM(machine),
    frontOverhangM: machine.frontOverhangM,
    rearOverhangM: preset?.rearOverhangM ?? DEFAULT_REAR_OVERHANG_M,
    allowReverse: preset?.allowReverse ?? false,
    maxSpeedKmh: machine.settings.maxSpeedKmh,
  };
}

export function computeSpacingM(
  vehicle: Pick<VehicleProfile, 'implementWidthM' | 'overlapM'>,
): number {
  return vehicle.implementWidthM - vehicle.overlapM;
}
