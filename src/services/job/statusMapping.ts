import { TrackFlag } from '@furrowline/contracts';
import type { LocalPlane } from '../../domain/geodesy/localPlane';
import type { MachineMotion } from '../../domain/guidance/guidance';
import { isWorkingSegment } from '../../domain/guidance/routeModel';
import type { PlanPosition } from '../../domain/guidance/steeringPlan';
import type { PauseCause } from '../../domain/job/jobStatus';
import type { TrackSample } from '../../domain/job/trackRecorder';
import { toAngleRad } from '../../domain/planner/curves/heading';
import { KMH_PER_MPS } from '../../domain/steering/bicycleModel';
import type { Clock } from '../../platform/ports/common';
import {
  type DisengageReason,
  isSteerableFix,
  type TerminalStatus,
} from '../terminal/terminalStatus';

const MIN_MOVING_SPEED_KMH = 0.1;

const DISENGAGE_CAUSES: Record<DisengageReason, PauseCause> = {
  boot: 'terminalDisengaged',
  command: 'terminalDisengaged',
  heartbeatTimeout: 'linkLost',
  manualOverride: 'manualOverride',
  fixLost: 'fixLost',
  fault: 'terminalFault',
  routeEnd: 'endOfPass',
  routeUnderrun: 'guidanceFailed',
  crossTrackLimit: 'offRoute',
  speedLimit: 'overspeed',
  directionLimit: 'wrongDirection',
};

/** Returns why a job cannot keep running with `status`, or null when it can. */
export function findPauseCause(status: TerminalStatus): PauseCause | null {
  if (!status.engaged) {
    return DISENGAGE_CAUSES[status.disengageReason ?? 'command'];
  }
  if (status.fault) {
    return 'terminalFault';
  }
  return isSteerableFix(status.fix) ? null : 'fixLost';
}

export function toMachineMotion(
  status: TerminalStatus | null,
  plane: LocalPlane,
): MachineMotion | null {
  if (!status || status.fix === 'none') {
    return null;
  }
  const { x, y } = plane.toPoint(status);
  return {
    x,
    y,
    directionRad: toAngleRad(status.headingDeg),
    speedMps: status.speedKmh / KMH_PER_MPS,
    reverse: status.reverse,
    wheelAngleDeg: status.wheelAngleDeg,
    hasFixedPosition: status.fix === 'fixed',
  };
}

export function toTrackSample(
  status: TerminalStatus,
  motion: MachineMotion,
  { plan, legIndex, stationM }: PlanPosition,
  clock: Clock,
): TrackSample {
  const { segment } = plan.legs[legIndex];
  // Progress stays at zero on the lead-in to the first leg.
  const isWorking = isWorkingSegment(segment) && (legIndex > 0 || stationM > 0);
  return {
    lat: status.lat,
    lon: status.lon,
    point: motion,
    t: clock.getWallTimeMs(),
    terminalTimeMs: status.timeMs,
    monotonicTimeMs: clock.getMonotonicTimeMs(),
    crossTrackCm: status.crossTrackCm,
    passNumber: segment.passNumber,
    flags:
      (isWorking ? TrackFlag.working : 0) |
      (isWorking && segment.kind === 'headland' ? TrackFlag.headland : 0) |
      (status.reverse ? TrackFlag.reverse : 0),
    isMoving: status.speedKmh >= MIN_MOVING_SPEED_KMH,
  };
}
