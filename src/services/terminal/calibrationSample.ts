import type { Machine } from '@furrowline/contracts';
import type { CalibrationSample } from '../../domain/calibration/straightRun';
import { buildConfiguration, hashConfiguration } from './configuration';
import type { TerminalStatus } from './terminalStatus';

/**
 * Removes the calibration of `machine` from `status`. Returns null when the
 * terminal is another one, has a fault, or applies another configuration.
 */
export function toCalibrationSample(
  status: TerminalStatus,
  machine: Machine,
): CalibrationSample | null {
  const configuration = buildConfiguration(machine);
  if (
    status.terminalId !== machine.terminalId ||
    status.fault ||
    status.configurationHash !== hashConfiguration(configuration)
  ) {
    return null;
  }
  return {
    ...status,
    headingDeg: status.headingDeg + configuration.headingBiasDeg,
    wheelAngleDeg: status.wheelAngleDeg + configuration.steerCentreDeg,
    isPositionAccurate: status.fix === 'fixed',
  };
}
