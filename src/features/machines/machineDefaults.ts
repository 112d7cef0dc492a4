import type { Machine } from '@furrowline/contracts';
import { DEFAULT_REAR_OVERHANG_M } from '../../domain/planner';
import { DEFAULT_STEERING } from '../../domain/steering/purePursuit';
import type { NewRecord } from '../../services/database/AccountDatabase';

/** A compact paddy tractor with a rotary tiller. */
export const DEFAULT_MACHINE: NewRecord<Machine> = {
  name: '',
  type: 'tractor',
  terminalId: '',
  implementWidthM: 2.4,
  frontOverhangM: 2.6,
  antennaOffsetXM: 0,
  antennaOffsetYM: 0.5,
  antennaOffsetZM: 2.5,
  calibrated: false,
  calibration: null,
  presets: [],
  settings: {
    ...DEFAULT_STEERING,
    maxSpeedKmh: 6,
    wheelbaseM: 2,
    minTurnRadiusM: 3.5,
    syncedToTerminal: false,
  },
};

export const DEFAULT_PRESET = {
  workType: 'tillage',
  overlapM: 0.1,
  rearOverhangM: DEFAULT_REAR_OVERHANG_M,
  allowReverse: false,
} as const;
