import type { LatLon } from '@furrowline/contracts';
import {
  normalizeHeadingDeg,
  toDegrees,
  toRadians,
} from '../../src/domain/geodesy/angles';
import {
  createLocalPlane,
  type LocalPlane,
} from '../../src/domain/geodesy/localPlane';
import type { Pose as PlanePose } from '../../src/domain/planner/curves/curve';
import { TerminalLimits } from '../../src/services/terminal/terminalLimits';

export const STEP_S = TerminalLimits.statusIntervalMs / 1000;
export const KMH_PER_MPS = 3.6;
export const LEFT_LOCK_DEG = 52;
export const RIGHT_LOCK_DEG = 50;

const DEFAULT_WHEELBASE_M = 2;
const STEERING_LAG_S = 0.12;
const STEERING_RATE_DEG_PER_S = 60;
const ACCELERATION_MPS2 = 1;
const DECELERATION_MPS2 = 2.5;

/** The rear axle's centre, and the direction of the machine's front. */
export interface Pose extends LatLon {
  headingDeg: number;
}

export type { PlanePose };

export interface Controls {
  /** Negative in reverse. */
  speedMps: number;
  /** Positive to the right. */
  wheelAngleDeg: number;
}

/** The true state of a kinematic bicycle model. */
export interface Tractor extends PlanePose, Controls {
  plane: LocalPlane;
  wheelbaseM: number;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function toPlanePose(plane: LocalPlane, pose: Pose): PlanePose {
  const { x, y } = plane.toPoint(pose);
  return { x, y, angleRad: toRadians(90 - pose.headingDeg) };
}

export function createTractor(
  pose: Pose,
  wheelbaseM = DEFAULT_WHEELBASE_M,
): Tractor {
  const plane = createLocalPlane({ lat: pose.lat, lon: pose.lon });
  return {
    ...toPlanePose(plane, pose),
    plane,
    wheelbaseM,
    speedMps: 0,
    wheelAngleDeg: 0,
  };
}

export function getTractorPose(tractor: Tractor): Pose {
  const { lat, lon } = tractor.plane.toLatLon(tractor);
  const headingDeg = normalizeHeadingDeg(90 - toDegrees(tractor.angleRad));
  return { lat, lon, headingDeg };
}

/** Advances `tractor` by `STEP_S`. Without `controls`, the operator brakes and holds the wheel. */
export function stepTractor(tractor: Tractor, controls: Controls | null): void {
  const targetAngleDeg = clamp(
    controls?.wheelAngleDeg ?? tractor.wheelAngleDeg,
    -LEFT_LOCK_DEG,
    RIGHT_LOCK_DEG,
  );
  const angleChangeDeg = clamp(
    (targetAngleDeg - tractor.wheelAngleDeg) *
      (1 - Math.exp(-STEP_S / STEERING_LAG_S)),
    -STEERING_RATE_DEG_PER_S * STEP_S,
    STEERING_RATE_DEG_PER_S * STEP_S,
  );
  const speedErrorMps = (controls?.speedMps ?? 0) - tractor.speedMps;
  const isBraking = speedErrorMps * tractor.speedMps < 0;
  const maxSpeedChangeMps =
    (isBraking ? DECELERATION_MPS2 : ACCELERATION_MPS2) * STEP_S;
  tractor.speedMps += clamp(
    speedErrorMps,
    -maxSpeedChangeMps,
    maxSpeedChangeMps,
  );

  const distanceM = tractor.speedMps * STEP_S;
  const meanAngleRad = toRadians(tractor.wheelAngleDeg + angleChangeDeg / 2);
  const turnRad = (-distanceM * Math.tan(meanAngleRad)) / tractor.wheelbaseM;
  tractor.x += distanceM * Math.cos(tractor.angleRad + turnRad / 2);
  tractor.y += distanceM * Math.sin(tractor.angleRad + turnRad / 2);
  tractor.angleRad += turnRad;
  tractor.wheelAngleDeg += angleChangeDeg;
}
