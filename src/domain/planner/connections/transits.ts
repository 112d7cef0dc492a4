import { computeDistance } from '../../geometry';
import { findMinimum, selectLowest } from '../../selection';
import type { Task } from '../../tasks';
import { type Curve, invertCurve, type Pose } from '../curves/curve';
import {
  findNearestStation,
  sliceLoop,
  wrapStationIndex,
} from '../curves/loop';
import { memoizeByIdentity } from '../memoize';
import type { Workspace } from '../workspace';
import type { Connection, ConnectionSpace } from './directConnection';
import {
  createLanes,
  findLaneChange,
  findRamp,
  type Lane,
  type Ramp,
} from './lanes';

interface Arrival {
  lane: Lane;
  ramp: Ramp;
  costM: number;
  crossingLengthM: number;
  previous: Arrival | null;
}

/** Plans a transit between two poses that both face out of their passes. */
export type TransitPlanner = (
  exit: Pose,
  otherExit: Pose,
) => Task<Connection | null>;

const NEAR_LANE_COUNT = 6;
const LONGEST_LANE_COUNT = 4;
const MAX_LANE_CHANGE_COUNT = 2;

function countSteps({ lane, ramp }: Arrival, stationIndex: number): number {
  return wrapStationIndex(lane, stationIndex - ramp.stationIndex);
}

/** Returns `arrival` extended along its lane and through `ramp` onto `lane`. */
function extendArrival(arrival: Arrival, ramp: Ramp, lane: Lane): Arrival {
  const travelM = countSteps(arrival, ramp.departureIndex) * arrival.lane.stepM;
  return {
    lane,
    ramp,
    costM: arrival.costM + travelM + ramp.costM,
    crossingLengthM: arrival.crossingLengthM + ramp.crossingLengthM,
    previous: arrival,
  };
}

function buildCurve(
  { ramp, previous }: Arrival,
  rampCurve = ramp.curve,
): Curve {
  if (!previous) {
    return rampCurve;
  }
  const travel = sliceLoop(
    previous.lane,
    previous.ramp.stationIndex,
    countSteps(previous, ramp.departureIndex),
  );
  return buildCurve(previous).concat(travel, rampCurve);
}

/** `finish` ends with a ramp that is driven backward, off its lane. */
function createTransit(finish: Arrival): Connection {
  return {
    costM: finish.costM,
    crossingLengthM: finish.crossingLengthM,
    // Most transits are only compared by cost, so the curve is built on demand.
    get curve() {
      return buildCurve(finish, invertCurve(finish.ramp.curve));
    },
  };
}

export function* createTransitPlanner(
  workspace: Workspace,
  headlandWidthM: number,
  space: ConnectionSpace,
): Task<TransitPlanner> {
  const lanes = yield* createLanes(workspace, headlandWidthM);
  const longestLanes = selectLowest(
    lanes,
    LONGEST_LANE_COUNT,
    lane => -lane.stations.length,
  );
  const arrivalsByPose = new WeakMap<Pose, Arrival[]>();
  const findNearestStations = memoizeByIdentity((pose: Pose) =>
    lanes.map(lane => findNearestStation(lane, pose)),
  );

  function* listArrivals(pose: Pose): Task<Arrival[]> {
    let arrivals = arrivalsByPose.get(pose);
    if (!arrivals) {
      arrivals = [];
      const nearestStations = findNearestStations(pose);
      for (const lane of selectLowest(
        lanes,
        NEAR_LANE_COUNT,
        ({ index }) => nearestStations[index].distanceM,
      )) {
        const nearest = nearestStations[lane.index];
        if (
          arrivals.length > 0 &&
          nearest.distanceM > headlandWidthM + space.turnRadiusM
        ) {
          break;
        }
        yield 0;
        const ramp = findRamp(pose, lane, space, nearest.index);
        if (ramp) {
          arrivals.push({
            lane,
            ramp,
            costM: ramp.costM,
            crossingLengthM: ramp.crossingLengthM,
            previous: null,
          });
        }
      }
      arrivalsByPose.set(pose, arrivals);
    }
    return arrivals;
  }

  /** Leaves the lane of one of `arrivals` by the inverse of a ramp onto the opposite lane. */
  function finishTransit(
    arrivals: Arrival[],
    targetArrivals: Arrival[],
  ): Connection | null {
    const finishes: Arrival[] = [];
    for (const arrival of arrivals) {
      const opposite = targetArrivals.find(
        ({ lane }) => lane.index === (arrival.lane.index ^ 1),
      );
      if (opposite) {
        const departureIndex = -opposite.ramp.stationIndex;
        finishes.push(
          extendArrival(
            arrival,
            { ...opposite.ramp, departureIndex },
            arrival.lane,
          ),
        );
      }
    }
    const best = findMinimum(finishes, finish => finish.costM);
    return best ? createTransit(best) : null;
  }

  /** Returns the cheapest arrival on each of `targets` with one more lane change. */
  function* changeLanes(arrivals: Arrival[], targets: Lane[]): Task<Arrival[]> {
    const nextArrivals: Arrival[] = [];
    for (const target of targets) {
      const candidates: Arrival[] = [];
      for (const arrival of arrivals.filter(({ lane }) => lane !== target)) {
        if (!target.ramps.has(arrival.lane)) {
          target.ramps.set(
            arrival.lane,
            yield* findLaneChange(arrival.lane, target, space),
          );
        }
        const ramp = target.ramps.get(arrival.lane);
        if (ramp) {
          candidates.push(extendArrival(arrival, ramp, target));
        }
      }
      nextArrivals.push(
        ...selectLowest(candidates, 1, candidate => candidate.costM),
      );
    }
    return nextArrivals;
  }

  // Each round allows one more lane change, until a transit stays in the headland.
  return function* planTransit(exit, otherExit) {
    const targetArrivals = yield* listArrivals(otherExit);
    let arrivals = targetArrivals.length > 0 ? yield* listArrivals(exit) : [];
    const viaLanes = longestLanes.filter(
      lane =>
        findNearestStations(exit)[lane.index].distanceM +
          findNearestStations(otherExit)[lane.index].distanceM <
        computeDistance(exit, otherExit) + 2 * headlandWidthM,
    );
    const targets = [
      ...new Set([...targetArrivals.map(({ lane }) => lane), ...viaLanes]),
    ];
    let best = finishTransit(arrivals, targetArrivals);
    for (
      let round = 0;
      round < MAX_LANE_CHANGE_COUNT &&
      (!best || best.crossingLengthM > 2 * space.turnRadiusM);
      round++
    ) {
      arrivals = yield* changeLanes(arrivals, targets);
      const transit = finishTransit(arrivals, targetArrivals);
      best = transit && (!best || transit.costM < best.costM) ? transit : best;
    }
    return best;
  };
}
