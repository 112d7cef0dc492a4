import { computeDistance } from '../../geometry';
import type { Task } from '../../tasks';
import { type Curve, invertCurve, type Pose } from '../curves/curve';
import {
  createLoopPair,
  findNearestStation,
  type Loop,
  sliceLoop,
  wrapStationIndex,
} from '../curves/loop';
import { computeSafeDepthM, traceContours } from '../headland/contours';
import { findMinimum, selectLowest } from '../selection';
import type { Workspace } from '../workspace';
import {
  type Connection,
  type ConnectionSpace,
  findDirectConnection,
} from './directConnection';

/** One travel direction of a contour in the headland. */
interface Lane extends Loop {
  /** Lanes `index` and `index ^ 1` are the two directions of one contour. */
  index: number;
  /** Ramps onto this lane, by the lane that they leave; null where there is none. */
  ramps: Map<Lane, Ramp | null>;
}

/** A connection onto a lane's station. */
interface Ramp extends Connection {
  stationIndex: number;
  /** The station at which a ramp between two lanes leaves the first. */
  departureIndex: number;
}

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

/** Stations to try, counted from the nearest one, in order of preference. */
const RAMP_STATION_OFFSETS = [1, 2, 3, 0, 5, -1, 8, -3, 12];
const PREFERRED_OFFSET_COUNT = 3;
const DEPARTURE_STATION_OFFSETS = [-2, -4, 0, -7];
const NEAR_LANE_COUNT = 6;
const LONGEST_LANE_COUNT = 4;
const MAX_LANE_CHANGE_COUNT = 2;
/** Distance that a transit keeps from the edge, for tracking error. */
const EDGE_MARGIN_M = 0.2;

function findRamp(pose: Pose, lane: Lane, space: ConnectionSpace): Ramp | null {
  const nearestIndex = findNearestStation(lane, pose).index;
  let best: Ramp | null = null;
  let bestDetourM = Infinity;
  for (
    let rank = 0;
    rank < (best ? PREFERRED_OFFSET_COUNT : RAMP_STATION_OFFSETS.length);
    rank++
  ) {
    const progressM = RAMP_STATION_OFFSETS[rank] * lane.stepM;
    const stationIndex = wrapStationIndex(
      lane,
      nearestIndex + RAMP_STATION_OFFSETS[rank],
    );
    const connection = findDirectConnection(
      pose,
      lane.stations[stationIndex],
      space,
      bestDetourM + progressM,
    );
    if (connection) {
      best = { ...connection, stationIndex, departureIndex: 0 };
      bestDetourM = connection.costM - progressM;
    }
  }
  return best;
}

/** Returns a ramp from `source` onto `target` near where the two are closest. */
function* findLaneChange(
  source: Lane,
  target: Lane,
  space: ConnectionSpace,
): Task<Ramp | null> {
  const [shorter, longer] =
    source.stations.length < target.stations.length
      ? [source, target]
      : [target, source];
  const stride = Math.ceil(shorter.stations.length / 200);
  const closest = findMinimum(
    shorter.stations.filter((_, index) => index % stride === 0),
    station => findNearestStation(longer, station).distanceM,
  )!;
  const closestIndex = findNearestStation(source, closest).index;
  for (const offset of DEPARTURE_STATION_OFFSETS) {
    yield 0;
    const departureIndex = wrapStationIndex(source, closestIndex + offset);
    const ramp = findRamp(source.stations[departureIndex], target, space);
    if (ramp) {
      return { ...ramp, departureIndex };
    }
  }
  return null;
}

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

/** Lays lanes one turning radius from the pass ends, and along the edge, where they also pass narrow parts. */
function* createLanes(
  workspace: Workspace,
  headlandWidthM: number,
): Task<Lane[]> {
  const { turnRadiusM } = workspace;
  const edgeDepthM = computeSafeDepthM(workspace) + EDGE_MARGIN_M;
  const middleDepthM = headlandWidthM - turnRadiusM - workspace.halfWidthM;
  const loops: Loop[] = [];
  for (const depthM of middleDepthM > edgeDepthM + 1
    ? [middleDepthM, edgeDepthM]
    : [edgeDepthM]) {
    const { contours } = yield* traceContours(workspace, {
      depthM,
      leftRadiusM: turnRadiusM,
      rightRadiusM: turnRadiusM,
    });
    for (const { curve } of contours) {
      yield 0;
      loops.push(...createLoopPair(curve, turnRadiusM));
    }
  }
  return loops.map((loop, index) => ({ ...loop, index, ramps: new Map() }));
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

  function* listArrivals(pose: Pose): Task<Arrival[]> {
    let arrivals = arrivalsByPose.get(pose);
    if (!arrivals) {
      arrivals = [];
      const distancesM = lanes.map(
        lane => findNearestStation(lane, pose).distanceM,
      );
      for (const lane of selectLowest(
        lanes,
        NEAR_LANE_COUNT,
        ({ index }) => distancesM[index],
      )) {
        if (
          arrivals.length > 0 &&
          distancesM[lane.index] > headlandWidthM + space.turnRadiusM
        ) {
          break;
        }
        yield 0;
        const ramp = findRamp(pose, lane, space);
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
        findNearestStation(lane, exit).distanceM +
          findNearestStation(lane, otherExit).distanceM <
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
