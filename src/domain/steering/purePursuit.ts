import { toDegrees, toRadians } from '../geodesy/angles';
import { clamp, KMH_PER_MPS, STEP_S, type Controls } from './bicycleModel';
import type { PathLocation, PathTracker } from './PathTracker';

const CREEP_SPEED_MPS = 0.15;
const BRAKING_MPS2 = 0.7;
const LATERAL_ACCELERATION_MPS2 = 0.3;
const PREVIEW_TIME_S = 0.4;
const MIN_PREVIEW_M = 0.15;
const MIN_LOOK_AHEAD_M = 0.8;
/** Per unit of gain. With less, the wheels reach their rate limit and the machine weaves. */
const MIN_LOOK_AHEAD_TIME_S = 0.6;
const MAX_APPROACH_ANGLE_RAD = toRadians(35);
/** Half the default look-ahead, so that the default settings need no further damping. */
const MIN_DAMPING_LENGTH_M = 1.5;
/** With less, a lower gain no longer stops a machine with slow steering from weaving. */
const MIN_DAMPING_TIME_S = 1;
const FULL_DAMPING_CROSS_TRACK_M = 0.03;
/** The machine almost stops while its wheels are this far from their target. */
const STOP_WHEEL_ERROR_DEG = 20;
const MIN_SPEED_RATIO = 0.1;

export const DEFAULT_STEERING = { steeringGain: 1, lookAheadM: 3 };

export interface PursuitSettings {
  steeringGain: number;
  lookAheadM: number;
  maxSpeedKmh: number;
  wheelbaseM: number;
  leftLimitDeg: number;
  rightLimitDeg: number;
}

/** Returns the speed from which the machine can brake for every bend, cusp and end ahead. */
function computeSpeedLimitMps(
  tracker: PathTracker,
  location: PathLocation,
  maxSpeedMps: number,
  stepDistanceM: number,
): number {
  let squaredSpeed = maxSpeedMps ** 2;
  const rangeM = squaredSpeed / (2 * BRAKING_MPS2) + stepDistanceM;
  tracker.visitCorners(location, rangeM, (distanceM, curvature) => {
    squaredSpeed = Math.min(
      squaredSpeed,
      LATERAL_ACCELERATION_MPS2 / curvature +
        2 * BRAKING_MPS2 * Math.max(0, distanceM - stepDistanceM),
    );
  });
  return Math.sqrt(squaredSpeed);
}

/**
 * Returns the curvature that `headingGainPerM` lacks to stop a drift away from
 * the path. Every bend leaves a heading error, which a low gain or a long
 * look-ahead alone would integrate into metres. An approach is left unchanged.
 */
function computeDriftDamping(
  { crossTrackM, headingErrorRad }: PathLocation,
  headingGainPerM: number,
  speedMps: number,
): number {
  const lengthM = Math.max(MIN_DAMPING_LENGTH_M, MIN_DAMPING_TIME_S * speedMps);
  const driftM = -Math.sign(headingErrorRad) * crossTrackM;
  return (
    -Math.sin(headingErrorRad) *
    Math.max(0, 1 / lengthM - headingGainPerM) *
    clamp(driftM / FULL_DAMPING_CROSS_TRACK_M, 0, 1)
  );
}

/**
 * Pursues a point on the path's tangent and adds the path's own curvature, so
 * that bends are not cut. The look-ahead shrinks with the speed in a turn.
 */
export function computePursuitControls(
  tracker: PathTracker,
  location: PathLocation,
  current: Controls,
  settings: PursuitSettings,
): Controls {
  const speedMps = Math.abs(current.speedMps);
  const maxSpeedMps = settings.maxSpeedKmh / KMH_PER_MPS;
  const speedLimitMps = computeSpeedLimitMps(
    tracker,
    location,
    maxSpeedMps,
    speedMps * STEP_S,
  );
  const lookAheadM = Math.max(
    MIN_LOOK_AHEAD_M,
    MIN_LOOK_AHEAD_TIME_S * speedMps * settings.steeringGain,
    settings.lookAheadM *
      (Math.max(speedLimitMps, speedMps) / maxSpeedMps) ** 2,
  );
  const approachAngleRad = clamp(
    Math.atan2(location.crossTrackM, lookAheadM),
    -MAX_APPROACH_ANGLE_RAD,
    MAX_APPROACH_ANGLE_RAD,
  );
  const headingGainPerM = (2 * settings.steeringGain) / lookAheadM;
  const curvature =
    headingGainPerM * Math.sin(approachAngleRad - location.headingErrorRad) +
    computeDriftDamping(location, headingGainPerM, speedMps) +
    tracker.computeCurvature(
      location,
      Math.max(MIN_PREVIEW_M, speedMps * PREVIEW_TIME_S),
    );
  const direction = location.reverse ? -1 : 1;
  const wheelAngleDeg = clamp(
    -direction * toDegrees(Math.atan(curvature * settings.wheelbaseM)),
    -settings.leftLimitDeg,
    settings.rightLimitDeg,
  );
  const wheelErrorRatio =
    (wheelAngleDeg - current.wheelAngleDeg) / STOP_WHEEL_ERROR_DEG;
  return {
    wheelAngleDeg,
    speedMps:
      direction *
      Math.max(CREEP_SPEED_MPS, speedLimitMps) *
      Math.max(MIN_SPEED_RATIO, 1 - wheelErrorRatio ** 2),
  };
}
