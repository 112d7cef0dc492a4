import type { Point } from '@furrowline/contracts';
import { findMinimum } from '../../selection';
import type { Task } from '../../tasks';
import type { Connector } from '../connections/connector';
import {
  type Departure,
  joinLap,
  type LapEntry,
  listDepartures,
} from '../connections/lapEntry';
import { computeCurveLength, type Pose } from '../curves/curve';
import {
  createLoopPair,
  findNearestStation,
  type Loop,
  type LoopPair,
  sliceLoop,
  wrapStationIndex,
} from '../curves/loop';
import type { Lap } from '../headland/laps';
import { createConnectionLeg, type Leg } from '../route/leg';
import type { Workspace } from '../workspace';

interface PendingLap extends Lap {
  loops: LoopPair;
  /** The adjacent lap toward the edge, which is worked after this one. */
  parent?: PendingLap;
}

const STATION_STEP_RADII = 0.6;
/** A lap that the machine cannot steer to is left out if it is this short relative to the longest. */
const MAX_POCKET_LENGTH_RATIO = 0.1;

function measureDistance(lap: PendingLap, point: Point): number {
  return findNearestStation(lap.loops[0], point).distanceM;
}

/** The machine cannot join the outermost lap everywhere. If it joined early, it works on past its start to the entrance. */
function countStationsToEntrance(
  loop: Loop,
  startIndex: number,
  entrance: Point,
): number {
  const count = wrapStationIndex(
    loop,
    findNearestStation(loop, entrance).index - startIndex,
  );
  return count < loop.stations.length / 4 ? count : 0;
}

function coincidesWithParent(
  { curve, parent }: PendingLap,
  spacingM: number,
): boolean {
  // Laps that are a full spacing apart differ in length by 2π spacings.
  return (
    parent !== undefined &&
    parent.isAroundObstacle &&
    computeCurveLength(curve) - computeCurveLength(parent.curve) < spacingM
  );
}

/**
 * Orders `laps` from the inside out, so that each erases the wheel marks of the
 * last, and connects them from `start`. The last lap ends at the field's entrance.
 */
export function* orderLaps(
  laps: readonly Lap[],
  start: Pose | null,
  workspace: Workspace,
  connector: Connector,
): Task<Leg[]> {
  const { entrance, turnRadiusM } = workspace;
  let pending: PendingLap[] = [];
  for (const lap of laps) {
    yield 0;
    pending.push({
      ...lap,
      loops: createLoopPair(lap.curve, STATION_STEP_RADII * turnRadiusM),
    });
  }
  for (const lap of pending) {
    yield 0;
    lap.parent = findMinimum(pending, other =>
      other.level === lap.level - 1
        ? measureDistance(other, lap.curve[0])
        : Infinity,
    );
  }
  // Around a small obstacle, the turning radius makes the first laps coincide.
  const duplicates = new Set(
    pending
      .filter(
        lap =>
          lap.isAroundObstacle && coincidesWithParent(lap, workspace.spacingM),
      )
      .map(lap => lap.parent),
  );
  pending = pending.filter(lap => !duplicates.has(lap));
  // Without an entrance, the route ends on a long lap, and of two similar ones on the farther.
  const finalLap = findMinimum(
    pending.filter(lap => !lap.parent && !lap.isAroundObstacle),
    lap =>
      entrance
        ? measureDistance(lap, entrance)
        : -computeCurveLength(lap.curve) -
          (start ? measureDistance(lap, start) : 0),
  );
  const maxStationCount = Math.max(
    ...pending.map(lap => lap.loops[0].stations.length),
  );
  const legs: Leg[] = [];
  let departures: Departure[] = start ? [{ pose: start, approach: [] }] : [];
  while (pending.length > 0) {
    yield 1 - pending.length / laps.length;
    const position = departures[0]?.pose ?? pending[0].curve[0];
    const blockedLaps = new Set([finalLap, ...pending.map(lap => lap.parent)]);
    const available = pending.filter(lap => !blockedLaps.has(lap));
    const aroundObstacles = available.filter(lap => lap.isAroundObstacle);
    const next =
      findMinimum(
        aroundObstacles.length > 0 ? aroundObstacles : available,
        lap => measureDistance(lap, position),
      ) ?? pending[0];
    const finish =
      entrance && !next.isAroundObstacle
        ? { point: entrance, remainingLapCount: next.level }
        : null;
    const { loop, stationIndex, curve }: LapEntry = yield* joinLap(
      departures,
      next.loops,
      finish,
      workspace,
      connector,
    );
    pending = pending.filter(lap => lap !== next);
    if (departures.length > 0) {
      if (
        !curve &&
        loop.stations.length < MAX_POCKET_LENGTH_RATIO * maxStationCount
      ) {
        continue;
      }
      legs.push(createConnectionLeg(curve, workspace));
    }
    yield 1 - pending.length / laps.length;
    const overrunCount =
      next === finalLap && entrance
        ? countStationsToEntrance(loop, stationIndex, entrance)
        : 0;
    legs.push({
      kind: 'headland',
      curve: [loop.stations.length, overrunCount].flatMap(count =>
        sliceLoop(loop, stationIndex, count),
      ),
    });
    departures = listDepartures(loop, stationIndex);
  }
  return legs;
}
