import type { Calibration } from '@furrowline/contracts';
import type { TerminalDefinition } from './simulatedTerminal';
import { LEFT_LOCK_DEG, RIGHT_LOCK_DEG } from './tractor';

/** Three tractors parked side by side among the paddies of Iwamizawa. The last is not bonded. */
export const TERMINAL_DEFINITIONS: readonly TerminalDefinition[] = [
  {
    terminalId: 'FL-1001',
    biases: { steerCentreDeg: 1.8, headingBiasDeg: -1.3 },
    pose: { lat: 43.21, lon: 141.72, headingDeg: 0 },
    configuration: null,
    isBonded: true,
  },
  {
    terminalId: 'FL-1002',
    biases: { steerCentreDeg: -2.4, headingBiasDeg: 0.9 },
    pose: { lat: 43.21, lon: 141.7201, headingDeg: 0 },
    configuration: null,
    isBonded: true,
  },
  {
    terminalId: 'FL-1003',
    biases: { steerCentreDeg: 0.7, headingBiasDeg: 2.1 },
    pose: { lat: 43.21, lon: 141.7202, headingDeg: 0 },
    configuration: null,
    isBonded: false,
  },
];

/** Returns the calibration that exactly cancels the sensor errors of `definition`. */
export function createExactCalibration({
  biases,
}: Pick<TerminalDefinition, 'biases'>): Calibration {
  return {
    ...biases,
    leftLimitDeg: LEFT_LOCK_DEG,
    rightLimitDeg: RIGHT_LOCK_DEG,
    performedAt: '2026-04-20T00:00:00.000Z',
  };
}
