import type { Machine } from '@furrowline/contracts';

/** Identifies the terminal and antenna position that a calibration is valid for. */
export function getInstallationKey(machine: Machine): string {
  return [
    machine.terminalId,
    machine.antennaOffsetXM,
    machine.antennaOffsetYM,
    machine.antennaOffsetZM,
  ].join();
}

/** Returns `changes`, extended to clear the calibration when they alter the installation. */
export function invalidateCalibration(
  machine: Machine,
  changes: Partial<Machine>,
): Partial<Machine> {
  if (
    getInstallationKey({ ...machine, ...changes }) ===
    getInstallationKey(machine)
  ) {
    return changes;
  }
  return {
    ...changes,
    calibrated: false,
    calibration: null,
    settings: { ...machine.settings, syncedToTerminal: false },
  };
}
