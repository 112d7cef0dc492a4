import { computeDistance } from '../../geometry';
import { estimateConnectionCostM } from '../connections/directConnection';
import { findFinishStation } from '../connections/lapEntry';
import type { Pose } from '../curves/curve';
import {
  createLoopPair,
  findNearestStation,
  type Loop,
  wrapStationIndex,
} from '../curves/loop';
import type { Lap } from '../headland/laps';
import { canLeavePass } from '../passes/passEnds';
import type { Workspace } from '../workspace';
import { computeCrossingCostM, computeManualCostM } from './connectionCost';

const LAP_ENTRY_COST_FACTOR = 2;
/** A long merge is a loop over worked ground, which is worse than driving along the lap. */
const MERGE_COST_FACTOR = 3;
const MERGE_STATION_COUNT = 6;
/** A lap may start this many stations late, and the laps after it still end near the entrance. */
const MAX_LATE_STATION_COUNT = 3;

/** Estimates the way from `exit` onto `loop` and along it to `stationIndex`. */
function estimateEntryLengthM(
  exit: Pose,
  loop: Loop,
  stationIndex: number,
  turnRadiusM: number,
): number {
  const { index } = findNearestStation(loop, exit);
  const stepCount =
    wrapStationIndex(loop, stationIndex - index + MAX_LATE_STATION_COUNT) -
    MAX_LATE_STATION_COUNT;
  const mergePose =
    loop.stations[wrapStationIndex(loop, index + MERGE_STATION_COUNT)];
  const mergeLengthM = estimateConnectionCostM(exit, mergePose, {
    turnRadiusM,
    allowReverse: false,
  });
  return MERGE_COST_FACTOR * mergeLengthM + Math.abs(stepCount) * loop.stepM;
}

/** Returns a function that gives the cost of ending the last pass at an exit pose, given what follows it. */
export function createFinishCost(
  laps: readonly Lap[],
  workspace: Workspace,
): (exit: Pose) => number {
  const { entrance, turnRadiusM } = workspace;
  if (laps.length === 0) {
    return exit => (entrance ? computeDistance(exit, entrance) : 0);
  }
  const firstLaps = laps.filter(
    lap => lap.level === laps[laps.length - 1].level,
  );
  const obstacle = firstLaps.find(lap => lap.isAroundObstacle)?.curve[0];
  // Starting the innermost lap at one of these stations makes the outermost end at the entrance.
  const entries =
    entrance && !obstacle
      ? firstLaps.flatMap(({ curve, level }) =>
          createLoopPair(curve, turnRadiusM / 2).map(loop => ({
            loop,
            stationIndex: findFinishStation(
              loop,
              { point: entrance, remainingLapCount: level },
              workspace,
            ),
          })),
        )
      : [];

  function estimateTravelCostM(exit: Pose): number {
    if (obstacle) {
      return computeCrossingCostM(computeDistance(exit, obstacle));
    }
    const lengthsM = entries.map(({ loop, stationIndex }) =>
      estimateEntryLengthM(exit, loop, stationIndex, turnRadiusM),
    );
    return lengthsM.length > 0
      ? LAP_ENTRY_COST_FACTOR * Math.min(...lengthsM)
      : 0;
  }

  return exit =>
    estimateTravelCostM(exit) +
    (canLeavePass(exit, workspace) ? 0 : computeManualCostM(0));
}
