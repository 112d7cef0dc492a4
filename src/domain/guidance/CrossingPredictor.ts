import type { Point } from '@furrowline/contracts';
import { computeDistance, movePoint } from '../geometry';
import { KMH_PER_MPS, type PlanePose, STEP_S } from '../steering/bicycleModel';
import type { PursuitSettings } from '../steering/purePursuit';
import { TrajectoryPredictor } from '../steering/TrajectoryPredictor';
import { type Guidance, type MachineMotion, toVehicleState } from './guidance';
import { getPoseAt, type Pose } from './measuredLine';
import type { RouteModel } from './routeModel';
import {
  getSteeredRoute,
  type PlanPosition,
  type SteeringPlan,
} from './steeringPlan';

const PREDICTION_TIME_S = 3;
const STEPS_PER_SAMPLE = 5;
const OVERRUN_SAMPLE_FRACTIONS = [1 / 3, 2 / 3, 1];
// The outermost pass runs with the implement on the boundary, so steering and position errors alone must not raise the alarm.
const FIXED_TOLERANCE_M = 0.15;
const FLOAT_TOLERANCE_M = 0.29;
/** Travel within which a machine may still leave an overlap that it had when steering began. */
const DEPARTURE_LENGTH_M = 5;
/** Above the speed at which a machine creeps through a change of gear. */
const MIN_WRONG_GEAR_SPEED_MPS = 0.3;

/** Returns poses up to `distanceM` straight on from `start`, whose direction is that of travel. */
function listStraightPoses(
  start: Pose,
  distanceM: number,
  reverse: boolean,
): PlanePose[] {
  return OVERRUN_SAMPLE_FRACTIONS.map(fraction => ({
    ...movePoint(start, start.directionRad, fraction * distanceM),
    angleRad: start.directionRad + (reverse ? Math.PI : 0),
  }));
}

/** Returns where `distanceM` of travel leaves the plan: beyond its end, or at once in the wrong gear. */
function listOverrunPoses(
  { plan: { legs }, legIndex, stationM }: PlanPosition,
  motion: MachineMotion,
  distanceM: number,
): PlanePose[] {
  const { reverse } = legs[legIndex].segment;
  if (motion.reverse !== reverse) {
    const directionRad = motion.directionRad + (motion.reverse ? Math.PI : 0);
    return motion.speedMps > MIN_WRONG_GEAR_SPEED_MPS
      ? listStraightPoses(
          { ...motion, directionRad },
          distanceM,
          motion.reverse,
        )
      : [];
  }
  let overrunM = stationM + distanceM;
  for (let index = legIndex; index < legs.length; index++) {
    overrunM -= legs[index].line.lengthM;
    if (overrunM <= 0 || legs[index].segment.reverse !== reverse) {
      return [];
    }
  }
  const { line } = legs[legs.length - 1];
  return listStraightPoses(getPoseAt(line, line.lengthM), overrunM, reverse);
}

/** Tests the footprint of a steered machine, now and over the next 3 s. An instance serves one engagement. */
export class CrossingPredictor {
  private steered: {
    plan: SteeringPlan;
    trajectory: TrajectoryPredictor;
  } | null = null;
  private minOverlapM = Infinity;

  constructor(
    private readonly settings: PursuitSettings,
    private readonly startPosition: Point,
  ) {}

  predictCrossing(
    { edgeOverlap, boundaryOverlap }: RouteModel,
    position: PlanPosition,
    motion: MachineMotion,
  ): Guidance['predictedCrossing'] {
    const toleranceM = motion.hasFixedPosition
      ? FIXED_TOLERANCE_M
      : FLOAT_TOLERANCE_M;
    const maxSpeedMps = Math.max(
      motion.speedMps,
      this.settings.maxSpeedKmh / KMH_PER_MPS,
    );
    if (
      !edgeOverlap.isEdgeWithinReach(motion, maxSpeedMps * PREDICTION_TIME_S)
    ) {
      this.minOverlapM = 0;
      return null;
    }
    const state = toVehicleState(motion, this.settings);
    this.minOverlapM = Math.min(
      this.minOverlapM,
      edgeOverlap.measureOverlapM(state),
    );
    const poses: PlanePose[] = [];
    this.getTrajectory(position).predictTrajectory(
      state,
      (location, stepIndex) => {
        if (stepIndex % STEPS_PER_SAMPLE === 0 || location.isPastEnd) {
          poses.push({ ...state });
        }
        return stepIndex < PREDICTION_TIME_S / STEP_S;
      },
    );
    // The tolerance must not delay the alarm for an edge straight ahead.
    const distanceM = motion.speedMps * PREDICTION_TIME_S + toleranceM;
    for (const pose of poses.concat(
      listOverrunPoses(position, motion, distanceM),
    )) {
      const allowedM =
        computeDistance(pose, this.startPosition) < DEPARTURE_LENGTH_M
          ? Math.max(toleranceM, this.minOverlapM + toleranceM / 2)
          : toleranceM;
      if (edgeOverlap.measureOverlapM(pose) > allowedM) {
        return boundaryOverlap.measureOverlapM(pose) > allowedM
          ? 'boundary'
          : 'obstacle';
      }
    }
    return null;
  }

  private getTrajectory({
    plan,
    routeProgress,
  }: PlanPosition): TrajectoryPredictor {
    if (this.steered?.plan !== plan) {
      const route = getSteeredRoute(plan);
      this.steered = {
        plan,
        trajectory: new TrajectoryPredictor(route, this.settings),
      };
    }
    this.steered.trajectory.advanceTo(routeProgress);
    return this.steered.trajectory;
  }
}
