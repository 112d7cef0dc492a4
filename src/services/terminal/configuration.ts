import type { Machine } from '@furrowline/contracts';
import { computeChecksum } from './protocol/frames';
import type { TerminalConfiguration } from './protocol/messages';
import { PAYLOAD_CODECS } from './protocol/payloads';

/** Returns what a terminal stores for `machine`. A calibration counts only while `calibrated` is set. */
export function buildConfiguration(machine: Machine): TerminalConfiguration {
  const { settings } = machine;
  const calibration = machine.calibrated ? machine.calibration : null;
  return {
    steeringGain: settings.steeringGain,
    lookAheadM: settings.lookAheadM,
    maxSpeedKmh: settings.maxSpeedKmh,
    wheelbaseM: settings.wheelbaseM,
    minTurnRadiusM: settings.minTurnRadiusM,
    antennaOffsetXM: machine.antennaOffsetXM,
    antennaOffsetYM: machine.antennaOffsetYM,
    antennaOffsetZM: machine.antennaOffsetZM,
    steerCentreDeg: calibration?.steerCentreDeg ?? 0,
    headingBiasDeg: calibration?.headingBiasDeg ?? 0,
    leftLimitDeg: calibration?.leftLimitDeg ?? 0,
    rightLimitDeg: calibration?.rightLimitDeg ?? 0,
  };
}

/** Returns the CRC-32 of the encoded `configuration`, with 0 reserved for "none". */
export function hashConfiguration(
  configuration: TerminalConfiguration,
): number {
  const bytes: number[] = [];
  PAYLOAD_CODECS.configure.write(bytes, configuration);
  return computeChecksum(bytes) || 1;
}

/** Returns the `configurationHash` of a terminal that holds the configuration of `machine`. */
export function computeConfigurationHash(machine: Machine): number {
  return hashConfiguration(buildConfiguration(machine));
}
