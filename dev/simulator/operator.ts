import type { LatLon, Point } from '@furrowline/contracts';
import { toRadians } from '../../src/domain/geodesy/angles';
import { computeDistance, movePoint } from '../../src/domain/geometry/point';
import {
  expandManoeuvre,
  listManoeuvres,
} from '../../src/domain/planner/connections/manoeuvres';
import { sampleCurve } from '../../src/domain/planner/curves/sampling';
import {
  type Controls,
  KMH_PER_MPS,
  type PlanePose,
} from '../../src/domain/steering/bicycleModel';
import { PathTracker } from '../../src/domain/steering/PathTracker';
import { computePursuitControls } from '../../src/domain/steering/purePursuit';
import {
  LEFT_LOCK_DEG,
  RIGHT_LOCK_DEG,
  toPlanePose,
  type Pose,
  type Tractor,
} from './tractor';

const DEFAULT_SPEED_KMH = 8;
const TURN_WHEEL_ANGLE_DEG = 42;
const RUN_IN_M = 1;
const MIN_EDGE_LENGTH_M = 0.05;

/**
 * The person on the seat. Each action takes the wheel and replaces the previous
 * one. A promise resolves when the machine has stopped or the action is replaced.
 */
export interface OperatorActions {
  /** Holds `speedKmh` (negative in reverse) and `steering`, from -1 (full left) to 1 (full right). */
  driveByHand(speedKmh: number, steering: number): void;
  /** Drives `distanceM` ahead, or backwards when it is negative. */
  driveStraight(distanceM: number, speedKmh?: number): Promise<void>;
  /** Drives forwards from the current position through `points`. */
  driveAlong(points: readonly LatLon[], speedKmh?: number): Promise<void>;
  driveTo(pose: Pose, speedKmh?: number): Promise<void>;
  /** Returns to the current position, facing the other way. */
  turnAround(): Promise<void>;
  /** Takes the wheel and stops. */
  takeWheel(): void;
}

export interface Operator {
  actions: OperatorActions;
  /** Returns the controls for the next step, or null when the operator is not driving. */
  computeControls(): Controls | null;
  releaseWheel(): void;
}

function createTracker(
  points: readonly Point[],
  reverse: boolean,
): PathTracker {
  const tracker = new PathTracker();
  let previous: Point | null = null;
  for (const { x, y } of points) {
    if (!previous || computeDistance(previous, { x, y }) >= MIN_EDGE_LENGTH_M) {
      previous = { x, y };
      tracker.appendWaypoint({ x, y, reverse });
    }
  }
  return tracker;
}

function planManoeuvre(
  start: PlanePose,
  end: PlanePose,
  turnRadiusM: number,
): Point[] {
  const [shortest] = listManoeuvres(start, end, {
    turnRadiusM,
    allowReverse: false,
  }).sort((first, second) => first.costM - second.costM);
  const curve = expandManoeuvre(start, shortest, turnRadiusM);
  return curve.length > 0 ? sampleCurve(curve) : [];
}

export function createOperator(
  tractor: Tractor,
  onTakeWheel: () => void,
): Operator {
  let action: { computeControls(): Controls | null; onEnd?(): void } | null =
    null;

  function releaseWheel(): void {
    action?.onEnd?.();
    action = null;
  }

  function takeWheel(): void {
    releaseWheel();
    onTakeWheel();
  }

  function followTracker(
    tracker: PathTracker,
    speedKmh: number,
  ): Controls | null {
    const location = tracker.waypointCount > 1 && tracker.locatePose(tractor);
    if (location && !location.isPastEnd) {
      return computePursuitControls(tracker, location, tractor, {
        steeringGain: 1,
        lookAheadM: 2,
        maxSpeedKmh: speedKmh,
        wheelbaseM: tractor.wheelbaseM,
        leftLimitDeg: LEFT_LOCK_DEG,
        rightLimitDeg: RIGHT_LOCK_DEG,
      });
    }
    if (tractor.speedMps === 0) {
      releaseWheel();
    }
    return null;
  }

  function drivePoints(
    points: readonly Point[],
    speedKmh = DEFAULT_SPEED_KMH,
    reverse = false,
  ): Promise<void> {
    takeWheel();
    const tracker = createTracker([tractor, ...points], reverse);
    return new Promise(resolve => {
      action = {
        computeControls: () => followTracker(tracker, speedKmh),
        onEnd: resolve,
      };
    });
  }

  function driveToPlanePose(end: PlanePose, speedKmh?: number): Promise<void> {
    const radiusM =
      tractor.wheelbaseM / Math.tan(toRadians(TURN_WHEEL_ANGLE_DEG));
    const runIn = { ...end, ...movePoint(end, end.angleRad, -RUN_IN_M) };
    return drivePoints(
      [...planManoeuvre(tractor, runIn, radiusM), end],
      speedKmh,
    );
  }

  return {
    computeControls: () => action?.computeControls() ?? null,
    releaseWheel,
    actions: {
      takeWheel,
      driveByHand(speedKmh, steering) {
        takeWheel();
        const controls = {
          speedMps: speedKmh / KMH_PER_MPS,
          wheelAngleDeg:
            steering * (steering < 0 ? LEFT_LOCK_DEG : RIGHT_LOCK_DEG),
        };
        action = { computeControls: () => controls };
      },
      driveStraight: (distanceM, speedKmh) =>
        drivePoints(
          [movePoint(tractor, tractor.angleRad, distanceM)],
          speedKmh,
          distanceM < 0,
        ),
      driveAlong: (points, speedKmh) =>
        drivePoints(points.map(tractor.plane.toPoint), speedKmh),
      driveTo: (pose, speedKmh) =>
        driveToPlanePose(toPlanePose(tractor.plane, pose), speedKmh),
      turnAround: () =>
        driveToPlanePose({
          ...tractor,
          angleRad: tractor.angleRad + Math.PI,
        }),
    },
  };
}
