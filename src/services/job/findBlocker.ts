import type { JobBlocker } from '../../domain/job/blockers';
import { TerminalLimits } from '../terminal/terminalLimits';
import { isSteerableFix } from '../terminal/terminalStatus';
import type { EngageOptions } from './JobController';
import type { JobSession } from './jobSession';
import type { TerminalMonitor } from './TerminalMonitor';

export interface DeviceConditions {
  monitor: TerminalMonitor;
  isBatteryCritical: boolean;
  isStorageFailing: boolean;
  isReserveMissing: boolean;
}

interface CheckOptions extends EngageOptions {
  /** For display: a fix that has only just recovered still counts as lost. */
  holdLostFix?: boolean;
}

/** Returns the first condition of Start and Resume that is not met. */
export function findBlocker(
  { current, navigator: { refusal } }: JobSession,
  {
    monitor,
    isBatteryCritical,
    isStorageFailing,
    isReserveMissing,
  }: DeviceConditions,
  { overwriteTerminalSettings = false, holdLostFix = false }: CheckOptions = {},
): JobBlocker | null {
  const { machine } = current;
  const status = monitor.getStatus();
  if (!machine) {
    return 'machineDeleted';
  }
  if (!machine.calibrated) {
    return 'notCalibrated';
  }
  if (!monitor.isBluetoothPermitted) {
    return 'bluetoothDenied';
  }
  if (!status) {
    return 'terminalDisconnected';
  }
  const maxSpeedKmh =
    machine.settings.maxSpeedKmh + TerminalLimits.disengageSpeedMarginKmh;
  const checks: [JobBlocker | null, boolean][] = [
    ['terminalFault', status.fault !== null],
    [
      'noFix',
      !isSteerableFix(status.fix) || (holdLostFix && monitor.wasFixJustLost()),
    ],
    ['batteryCritical', isBatteryCritical],
    ['storageFailed', isStorageFailing || isReserveMissing],
    [
      'sharedTerminal',
      current.isTerminalShared &&
        status.configurationHash !== current.configurationHash &&
        !overwriteTerminalSettings,
    ],
    ['routeOutdated', current.isRouteOutdated],
    [refusal, refusal !== null],
    ['tooFast', status.speedKmh > maxSpeedKmh],
  ];
  return checks.find(([, isBlocked]) => isBlocked)?.[0] ?? null;
}
