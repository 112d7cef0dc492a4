import { z } from 'zod';
import {
  baseRecordSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './common';

export const MAX_PRESET_COUNT = 50;

export const machineTypeSchema = z.enum(['tractor', 'cultivator', 'other']);
export type MachineType = z.infer<typeof machineTypeSchema>;

export const workTypeSchema = z.enum([
  'tillage',
  'puddling',
  'ridging',
  'seeding',
  'fertilizing',
  'spraying',
  'harvesting',
  'other',
]);
export type WorkType = z.infer<typeof workTypeSchema>;

export const implementWidthSchema = z.number().min(0.6).max(40);

export const controlSettingsSchema = z.object({
  steeringGain: z.number().min(0.1).max(5),
  lookAheadM: z.number().min(1).max(20),
  maxSpeedKmh: z.number().min(1).max(15),
  wheelbaseM: z.number().min(0.8).max(6),
  minTurnRadiusM: z.number().min(1.5).max(20),
  syncedToTerminal: z.boolean(),
});
export type ControlSettings = z.infer<typeof controlSettingsSchema>;

export const calibrationSchema = z.object({
  steerCentreDeg: z.number().min(-20).max(20),
  headingBiasDeg: z.number().min(-20).max(20),
  /** Magnitudes, measured from the steering centre. */
  leftLimitDeg: z.number().min(10).max(80),
  rightLimitDeg: z.number().min(10).max(80),
  performedAt: timestampSchema,
});
export type Calibration = z.infer<typeof calibrationSchema>;

export const workPresetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  workType: workTypeSchema,
  implementWidthM: implementWidthSchema,
  overlapM: z.number().min(0).max(0.5),
  /** Distance from the rear axle to the rear edge of the implement. */
  rearOverhangM: z.number().min(0).max(10),
  allowReverse: z.boolean(),
});
export type WorkPreset = z.infer<typeof workPresetSchema>;

export const machineSchema = baseRecordSchema.extend({
  name: nameSchema,
  type: machineTypeSchema,
  terminalId: z.string().min(1).max(32),
  implementWidthM: implementWidthSchema,
  /** Antenna position from the ground below the rear axle's centre: X right, Y forward, Z up. */
  antennaOffsetXM: z.number().min(-3).max(3),
  antennaOffsetYM: z.number().min(-6).max(6),
  antennaOffsetZM: z.number().min(0).max(5),
  /** Distance from the rear axle to the front of the machine. */
  frontOverhangM: z.number().min(0).max(10),
  calibrated: z.boolean(),
  settings: controlSettingsSchema,
  calibration: calibrationSchema.nullable(),
  presets: z.array(workPresetSchema).max(MAX_PRESET_COUNT),
});
export type Machine = z.infer<typeof machineSchema>;

/** Returns the key under which machine names are unique: NFKC, trimmed and case-folded. */
export function normalizeMachineName(name: string): string {
  return name
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .toUpperCase()
    .toLowerCase();
}
