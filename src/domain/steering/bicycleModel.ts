import { toRadians } from '../geodesy/angles';
import type { Pose as PlanePose } from '../planner/curves/curve';

/** The terminal's control cycle. */
export const STEP_S = 0.1;
export const KMH_PER_MPS = 3.6;

const STEERING_LAG_S = 0.12;
const STEERING_RESPONSE = 1 - Math.exp(-STEP_S / STEERING_LAG_S);
const STEERING_RATE_DEG_PER_S = 60;
const ACCELERATION_MPS2 = 1;
const DECELERATION_MPS2 = 2.5;

export type { PlanePose };

export interface Controls {
  /** Negative in reverse. */
  speedMps: number;
  /** Positive to the right. */
  wheelAngleDeg: number;
}

/** The state of a kinematic bicycle model, at the rear axle's centre. */
export interface VehicleState extends PlanePose, Controls {
  wheelbaseM: number;
  steeringRateDegPerS?: number;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Advances `state` by `STEP_S` towards `target`, with steering lag and rate limits. */
export function stepVehicle(state: VehicleState, target: Controls): void {
  const maxAngleChangeDeg =
    (state.steeringRateDegPerS ?? STEERING_RATE_DEG_PER_S) * STEP_S;
  const angleChangeDeg = clamp(
    (target.wheelAngleDeg - state.wheelAngleDeg) * STEERING_RESPONSE,
    -maxAngleChangeDeg,
    maxAngleChangeDeg,
  );
  const speedErrorMps = target.speedMps - state.speedMps;
  const isBraking = speedErrorMps * state.speedMps < 0;
  const maxSpeedChangeMps =
    (isBraking ? DECELERATION_MPS2 : ACCELERATION_MPS2) * STEP_S;
  state.speedMps += clamp(speedErrorMps, -maxSpeedChangeMps, maxSpeedChangeMps);

  const distanceM = state.speedMps * STEP_S;
  const meanAngleRad = toRadians(state.wheelAngleDeg + angleChangeDeg / 2);
  const turnRad = (-distanceM * Math.tan(meanAngleRad)) / state.wheelbaseM;
  state.x += distanceM * Math.cos(state.angleRad + turnRad / 2);
  state.y += distanceM * Math.sin(state.angleRad + turnRad / 2);
  state.angleRad += turnRad;
  state.wheelAngleDeg += angleChangeDeg;
}
