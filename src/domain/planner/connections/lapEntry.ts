import type { Point } from '@furrowline/contracts';
import { wrapAngleRad } from '../../geometry';
import type { Task } from '../../tasks';
import {
  computeCurveLength,
  computeSweepRad,
  type Curve,
  type Pose,
} from '../curves/curve';
import {
  findNearestStation,
  type Loop,
  type LoopPair,
  sliceLoop,
  wrapStationIndex,
} from '../curves/loop';
import { computeTaperLength } from '../footprint/taper';
import { computeSteeringCostM } from '../objectives/connectionCost';
import type { Workspace } from '../workspace';
import type { Connector } from './connector';
import { estimateConnectionCostM } from './directConnection';
import { createEdgeConnector } from './edgeConnection';

export interface LapEntry {
  loop: Loop;
  stationIndex: number;
  /** The connection to the station; null when the operator has to drive it. */
  curve: Curve | null;
}

/** Where the last of a series of adjacent laps should end. */
export interface LapFinish {
  point: Point;
  remainingLapCount: number;
}

/** A pose from which a connection can begin, and the way there. */
export interface Departure {
  pose: Pose;
  approach: Curve;
}

/** Stations to try, counted from the nearest one. */
const STATION_OFFSETS = [-8, -5, -3, -1, 0, 1, 2, 3, 4, 6, 9, 12, 18];
const ONWARD_STATION_OFFSETS = [3, 5, 8, 12];
const DEPARTURE_STEP_COUNTS = [0, 3, 7, 12, 20];
/** Costs of each metre that a lap starts before or after the station that leads to the finish. */
const EARLY_COST_FACTOR = 2;
const LATE_COST_FACTOR = 4;
/** Transits, which are slow to plan, are tried only when no direct connection is this cheap. */
const MAX_DIRECT_COST_RADII = 50;

interface Candidate extends Omit<LapEntry, 'curve'> {
  departure: Departure;
  /** The cost apart from the connection itself. */
  fixedCostM: number;
  minCostM: number;
}

/** Returns the distance that the machine advances while it moves over to the adjacent lap. */
function estimateLapChangeLengthM({
  spacingM,
  turnRadiusM,
}: Workspace): number {
  return 2 * Math.sqrt(spacingM * turnRadiusM) + turnRadiusM;
}

/** Lists the poses at and after `stationIndex` from which the machine may leave a completed `loop`. */
export function listDepartures(loop: Loop, stationIndex: number): Departure[] {
  return DEPARTURE_STEP_COUNTS.filter(
    count => count < loop.stations.length,
  ).map(count => ({
    pose: loop.stations[wrapStationIndex(loop, stationIndex + count)],
    approach: sliceLoop(loop, stationIndex, count),
  }));
}

export function findFinishStation(
  loop: Loop,
  { point, remainingLapCount }: LapFinish,
  workspace: Workspace,
): number {
  const leadM =
    remainingLapCount * estimateLapChangeLengthM(workspace) +
    Math.sign(remainingLapCount) * computeTaperLength(workspace);
  return wrapStationIndex(
    loop,
    findNearestStation(loop, point).index - Math.round(leadM / loop.stepM),
  );
}

function listCandidates(
  departures: readonly Departure[],
  loop: Loop,
  finishIndex: number | null,
  connector: Connector,
): Candidate[] {
  return departures.flatMap((departure, rank) => {
    const preferredIndex =
      finishIndex ?? findNearestStation(loop, departure.pose).index;
    const offsets =
      rank === 0 || finishIndex !== null
        ? STATION_OFFSETS
        : ONWARD_STATION_OFFSETS;
    return offsets.map(offset => {
      const stationIndex = wrapStationIndex(loop, preferredIndex + offset);
      const finishCostM =
        finishIndex === null
          ? 0
          : (offset > 0 ? LATE_COST_FACTOR : EARLY_COST_FACTOR) *
            Math.abs(offset) *
            loop.stepM;
      const fixedCostM = computeCurveLength(departure.approach) + finishCostM;
      const minCostM =
        fixedCostM +
        estimateConnectionCostM(
          departure.pose,
          loop.stations[stationIndex],
          connector,
        );
      return { departure, loop, stationIndex, fixedCostM, minCostM };
    });
  });
}

/** Chooses the direction of a lap and the station at which it begins and ends, and connects one of `departures` to it. */
export function* joinLap(
  departures: readonly Departure[],
  loops: LoopPair,
  finish: LapFinish | null,
  workspace: Workspace,
  connector: Connector,
): Task<LapEntry> {
  const finishIndices = loops.map(
    loop => finish && findFinishStation(loop, finish, workspace),
  );
  const candidates = loops
    .flatMap((loop, index) =>
      listCandidates(departures, loop, finishIndices[index], connector),
    )
    .sort((first, second) => first.minCostM - second.minCostM);
  let best: LapEntry = {
    ...(candidates[0] ?? {
      loop: loops[0],
      stationIndex: finishIndices[0] ?? 0,
    }),
    curve: null,
  };
  let bestCostM = Infinity;
  let isCrossing = false;
  const connectAlongEdges = createEdgeConnector(workspace, connector);
  for (const allowTransit of [false, true]) {
    for (const {
      departure,
      loop,
      stationIndex,
      fixedCostM,
      minCostM,
    } of candidates) {
      const station = loop.stations[stationIndex];
      const minSteeringCostM = computeSteeringCostM(
        Math.abs(wrapAngleRad(station.angleRad - departure.pose.angleRad)),
        workspace.turnRadiusM,
      );
      if (
        minCostM + minSteeringCostM >= bestCostM ||
        (allowTransit && departure !== departures[0])
      ) {
        continue;
      }
      yield 0;
      const connection = yield* connectAlongEdges(departure.pose, station, {
        allowTransit,
        maxCostM: bestCostM - fixedCostM - minSteeringCostM,
      });
      const costM = connection
        ? fixedCostM +
          connection.costM +
          computeSteeringCostM(
            computeSweepRad(connection.curve),
            workspace.turnRadiusM,
          )
        : Infinity;
      if (connection && costM < bestCostM) {
        best = {
          loop,
          stationIndex,
          curve: departure.approach.concat(connection.curve),
        };
        bestCostM = costM;
        isCrossing = connection.crossingLengthM > workspace.turnRadiusM;
      }
    }
    if (
      !isCrossing &&
      bestCostM < MAX_DIRECT_COST_RADII * workspace.turnRadiusM
    ) {
      break;
    }
  }
  return best;
}
