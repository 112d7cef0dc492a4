import { wrapAngleRad } from '../geometry';
import { KMH_PER_MPS, STEP_S, stepVehicle } from '../steering/bicycleModel';
import type { PursuitSettings } from '../steering/purePursuit';
import {
  TrajectoryPredictor,
  type TrajectoryVisitor,
} from '../steering/TrajectoryPredictor';
import { type MachineMotion, toVehicleState } from './guidance';
import { getPoseAt } from './measuredLine';
import { isWorkingSegment, type RouteModel } from './routeModel';
import { getSteeredRoute, type SteeringPlan } from './steeringPlan';

/** Half a period of the slowest oscillation that legal settings give. */
const MAX_PREDICTION_M = 150;
const SAMPLE_INTERVAL_M = 0.15;
/** A prediction ends once the error has stayed within `SETTLED_ERROR_M` over `SETTLED_LENGTH_M`. */
const SETTLED_ERROR_M = 0.03;
const SETTLED_LENGTH_M = 2;
/** Deducted from the overshoot of a scenario that is possible but not expected. */
const WORST_CASE_ALLOWANCE_M = 0.1;
/** Keeps a margin from the rate limit at which a high gain becomes unstable. */
const SLOW_STEERING_RATE_DEG_PER_S = 40;
/** An operator slows down `SLOWING_LENGTH_M` before a larger change of direction. */
const MAX_STRAIGHT_TURN_RAD = 0.1;
const SLOWING_LENGTH_M = 3;

/** A machine that is about to be given a plan. */
export interface JoinContext {
  model: RouteModel;
  settings: PursuitSettings;
  motion: MachineMotion;
  /** The longest time for which it keeps its speed and wheel angle before the plan takes effect. */
  maxDelayS: number;
}

interface Scenario {
  lengthM: number;
  delayS?: number;
  /** The speed that the operator holds, where the terminal does not set it. */
  throttleMps?: number;
  steeringRateDegPerS?: number;
}

/** Follows `plan` until the machine has settled on the route, or its overshoot reaches `limitM`. */
function simulateOvershootM(
  { model: { edgeOverlap, vehicle }, settings, motion }: JoinContext,
  plan: SteeringPlan,
  { lengthM, delayS = 0, throttleMps, steeringRateDegPerS }: Scenario,
  limitM: number,
): number {
  const state = { ...toVehicleState(motion, settings), steeringRateDegPerS };
  for (let step = 0; step < Math.round(delayS / STEP_S); step++) {
    stepVehicle(state, state);
  }
  // A heading error swings an overhang, and drifts the axle over the control loop's natural length.
  const errorPerRadianM =
    Math.max(vehicle.frontOverhangM, vehicle.rearOverhangM) +
    settings.lookAheadM / Math.sqrt(2 * settings.steeringGain);
  let overshootM = 0;
  let minOverlapM = Infinity;
  let distanceM = 0;
  let nextSampleM = 0;
  let unsettledM = plan.join?.curveLengthM ?? 0;
  const visitStep: TrajectoryVisitor = location => {
    if (distanceM >= nextSampleM || location.isPastEnd) {
      const overlapM = edgeOverlap.measureOverlapM(state);
      minOverlapM = Math.min(minOverlapM, overlapM);
      overshootM = Math.max(overshootM, overlapM - minOverlapM);
      nextSampleM = distanceM + SAMPLE_INTERVAL_M;
    }
    const errorM =
      Math.abs(location.crossTrackM) +
      Math.abs(location.headingErrorRad) * errorPerRadianM;
    if (errorM > SETTLED_ERROR_M) {
      unsettledM = Math.max(unsettledM, distanceM);
    }
    distanceM += Math.abs(state.speedMps) * STEP_S;
    return (
      overshootM < limitM &&
      distanceM < Math.min(lengthM, unsettledM + SETTLED_LENGTH_M)
    );
  };
  const predictor = new TrajectoryPredictor(getSteeredRoute(plan), settings);
  predictor.predictTrajectory(state, visitStep, throttleMps);
  return overshootM;
}

/** Returns the length of forward pass ahead that is straight enough for the maximum speed. */
function measureStraightLengthM({
  legs: [{ line, segment }],
  startStationM,
}: SteeringPlan): number {
  if (!isWorkingSegment(segment) || segment.reverse) {
    return 0;
  }
  const startRad = getPoseAt(line, startStationM).directionRad;
  const maxLengthM = Math.min(
    MAX_PREDICTION_M,
    line.lengthM - startStationM - 1,
  );
  let lengthM = 0;
  while (lengthM + 1 <= maxLengthM) {
    const { directionRad } = getPoseAt(line, startStationM + lengthM + 1);
    if (
      Math.abs(wrapAngleRad(directionRad - startRad)) > MAX_STRAIGHT_TURN_RAD
    ) {
      return Math.max(0, lengthM - SLOWING_LENGTH_M);
    }
    lengthM += 1;
  }
  return lengthM;
}

/**
 * Returns how much further over an edge than it has been the footprint gets on
 * its way onto `plan`. A result of `limitM` or more is only a lower bound.
 */
export function predictOvershootM(
  context: JoinContext,
  plan: SteeringPlan,
  limitM: number,
): number {
  const { motion, settings, maxDelayS } = context;
  const worstCases: Scenario[] = [
    {
      lengthM: measureStraightLengthM(plan),
      throttleMps: settings.maxSpeedKmh / KMH_PER_MPS,
      steeringRateDegPerS: SLOW_STEERING_RATE_DEG_PER_S,
    },
  ];
  if (motion.speedMps * maxDelayS > SETTLED_ERROR_M) {
    worstCases.push({ lengthM: MAX_PREDICTION_M, delayS: maxDelayS });
  }
  let overshootM = simulateOvershootM(
    context,
    plan,
    { lengthM: MAX_PREDICTION_M },
    limitM,
  );
  for (const scenario of worstCases) {
    if (overshootM < limitM) {
      const worstM = simulateOvershootM(
        context,
        plan,
        scenario,
        limitM + WORST_CASE_ALLOWANCE_M,
      );
      overshootM = Math.max(overshootM, worstM - WORST_CASE_ALLOWANCE_M);
    }
  }
  return overshootM;
}
