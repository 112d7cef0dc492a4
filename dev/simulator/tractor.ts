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
import {
  clamp,
  type Controls,
  type PlanePose,
  stepVehicle,
  type VehicleState,
} from '../../src/domain/steering/bicycleModel';

export const LEFT_LOCK_DEG = 52;
export const RIGHT_LOCK_DEG = 50;

const DEFAULT_WHEELBASE_M = 2;

/** The rear axle's centre, and the direction of the machine's front. */
export interface Pose extends LatLon {
  headingDeg: number;
}

/** The true state of a simulated machine. */
export interface Tractor extends VehicleState {
  plane: LocalPlane;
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
  stepVehicle(tractor, {
    speedMps: controls?.speedMps ?? 0,
    wheelAngleDeg: clamp(
      controls?.wheelAngleDeg ?? tractor.wheelAngleDeg,
      -LEFT_LOCK_DEG,
      RIGHT_LOCK_DEG,
    ),
  });
}
