import type { LatLon } from '@furrowline/contracts';
import type { RouteProgress } from '../../domain/steering/routeWaypoints';

// The index of each value in these lists is its code on the wire.
export const FIX_TYPES = ['none', 'single', 'float', 'fixed'] as const;
export const TERMINAL_FAULTS = [
  'unknown',
  'steeringMotor',
  'wheelSensor',
  'motionSensor',
  'antenna',
  'lowVoltage',
  'overheating',
] as const;
export const DISENGAGE_REASONS = [
  'boot',
  'command',
  'heartbeatTimeout',
  'manualOverride',
  'fixLost',
  'fault',
  'routeEnd',
  'routeUnderrun',
  'crossTrackLimit',
  'speedLimit',
  'directionLimit',
] as const;

export type FixType = (typeof FIX_TYPES)[number];
export type TerminalFault = (typeof TERMINAL_FAULTS)[number];
export type DisengageReason = (typeof DISENGAGE_REASONS)[number];

/** One 10 Hz report. `lat` and `lon` locate the rear axle's centre, and are meaningless when `fix` is `none`. */
export interface TerminalStatus extends LatLon {
  terminalId: string;
  /** Time since the terminal booted. */
  timeMs: number;
  fix: FixType;
  /** Direction of the machine's front, clockwise from true north. Reversing does not flip it. */
  headingDeg: number;
  /** Never negative: see `reverse`. */
  speedKmh: number;
  reverse: boolean;
  /** Positive to the right of the route's travel direction; 0 unless `engaged`. */
  crossTrackCm: number;
  /** Front wheel angle from the calibrated steering centre, positive to the right. */
  wheelAngleDeg: number;
  fault: TerminalFault | null;
  engaged: boolean;
  /** Cause of the latest disengagement; null while `engaged`. */
  disengageReason: DisengageReason | null;
  /** Changes at boot, at every disengage command and at every disengagement. */
  engageToken: number;
  /** 0 when the terminal holds no configuration. */
  configurationHash: number;
  /** 0 when the terminal holds no route. */
  routeRevision: number;
  /**
   * Position on the route uploaded as `routeRevision`, frozen at disengagement.
   * Null unless this service uploaded that revision since the last link loss.
   */
  routeProgress: RouteProgress | null;
}

export function isSteerableFix(fix: FixType): boolean {
  return fix === 'fixed' || fix === 'float';
}
