import { findMinimum } from '../../selection';
import type { Task } from '../../tasks';
import type { Pose } from '../curves/curve';
import {
  createLoopPair,
  findNearestStation,
  type Loop,
  wrapStationIndex,
} from '../curves/loop';
import { computeSafeDepthM, traceContours } from '../headland/contours';
import type { Workspace } from '../workspace';
import {
  type Connection,
  type ConnectionSpace,
  findDirectConnection,
} from './directConnection';

/** One travel direction of a contour in the headland. */
export interface Lane extends Loop {
  /** Lanes `index` and `index ^ 1` are the two directions of one contour. */
  index: number;
  /** Ramps onto this lane, by the lane that they leave; null where there is none. */
  ramps: Map<Lane, Ramp | null>;
}

/** A connection onto a lane's station. */
export interface Ramp extends Connection {
  stationIndex: number;
  /** The station at which a ramp between two lanes leaves the first. */
  departureIndex: number;
}

/** Stations to try, counted from the nearest one, in order of preference. */
const RAMP_STATION_OFFSETS = [1, 2, 3, 0, 5, -1, 8, -3, 12];
const PREFERRED_OFFSET_COUNT = 3;
const DEPARTURE_STATION_OFFSETS = [-2, -4, 0, -7];
const MAX_PROXIMITY_SAMPLE_COUNT = 100;
/** Distance that a transit keeps from the edge, for tracking error. */
const EDGE_MARGIN_M = 0.2;

/** Lays lanes one turning radius from the pass ends, and along the edge, where they also pass narrow parts. */
export function* createLanes(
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

export function findRamp(
  pose: Pose,
  lane: Lane,
  space: ConnectionSpace,
  nearestIndex = findNearestStation(lane, pose).index,
): Ramp | null {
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
export function* findLaneChange(
  source: Lane,
  target: Lane,
  space: ConnectionSpace,
): Task<Ramp | null> {
  const [shorter, longer] =
    source.stations.length < target.stations.length
      ? [source, target]
      : [target, source];
  const stride = Math.ceil(
    shorter.stations.length / MAX_PROXIMITY_SAMPLE_COUNT,
  );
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
