import { scaleProgress, type Task } from '../../tasks';
import { type Connector, createConnector } from '../connections/connector';
import { squareTurns } from '../connections/squareTurns';
import { computeEndPose, type Curve, invertCurve } from '../curves/curve';
import { listLapCounts, selectHeadland } from '../headland/headlandWidth';
import {
  type HeadlandLevel,
  type Lap,
  planHeadlandLevel,
} from '../headland/laps';
import { erodeOutline } from '../headland/outline';
import { skipNarrowHeadlands } from '../headland/turnProbe';
import { createFinishCost } from '../objectives/finishCost';
import { orderLaps } from '../order/orderLaps';
import { type OrderedPasses, orderPasses } from '../order/orderPasses';
import { selectLayout } from '../passes/layoutSelection';
import { trimPassesForTurns } from '../passes/passEnds';
import { countManualLegs, type Itinerary, type Leg } from '../route/leg';
import { workIntoTurns } from '../route/workIntoTurns';
import type { Workspace } from '../workspace';

export interface HeadlandOptions {
  /** Direction of the passes; null lets the planner choose. */
  directionRad: number | null;
  headlandLapCount: number | null;
  workHeadland: boolean;
}

const MAX_GAP_BESIDE_LAP_M = 0.04;

/** Appends `laps` to `passLegs`, which are driven from their other end if the last pass faces a dead end. */
function* appendLaps(
  passLegs: readonly Leg[],
  laps: readonly Lap[],
  workspace: Workspace,
  connector: Connector,
): Task<Leg[]> {
  function* continueLegs(legs: readonly Leg[]): Task<Leg[]> {
    const exit =
      legs.length > 0 ? computeEndPose(legs[legs.length - 1].curve) : null;
    return legs.concat(yield* orderLaps(laps, exit, workspace, connector));
  }

  const legs = yield* continueLegs(passLegs);
  if (legs.findIndex(({ kind }) => kind === 'manual') !== passLegs.length) {
    return legs;
  }
  const invertedLegs = yield* continueLegs(
    passLegs.map(leg => ({ ...leg, curve: invertCurve(leg.curve) })).reverse(),
  );
  return countManualLegs(invertedLegs) < countManualLegs(legs)
    ? invertedLegs
    : legs;
}

/** Plans the passes inside `levels`, with their ends `lapCount` laps from the edge, and then the laps of `levels`. */
function* planInsideLevels(
  levels: readonly HeadlandLevel[],
  lapCount: number,
  directionRad: number | null,
  workspace: Workspace,
): Task<Itinerary | null> {
  const { outline, spacingM } = workspace;
  const hasLaps = levels.length > 0;
  const headlandWidthM = lapCount * spacingM;
  const coreRegion = yield* erodeOutline(outline, headlandWidthM);
  // Where the field is too narrow for the inner laps, passes take their place.
  const isNarrow = hasLaps && levels.length < lapCount;
  const innerRegion = isNarrow
    ? yield* erodeOutline(outline, levels.length * spacingM)
    : coreRegion;
  const connector = createConnector(workspace, coreRegion, headlandWidthM);

  // A sliver beside an unworked headland is worked with it later; beside a planned lap it would remain.
  const maxSliverWidthM = hasLaps ? MAX_GAP_BESIDE_LAP_M : workspace.halfWidthM;

  const laps = levels.flatMap(level => level.laps);
  const computeFinishCostM = createFinishCost(laps, workspace);

  function* orderStages(fullStages: Curve[][]): Task<OrderedPasses> {
    const stages: Curve[][] = [];
    for (const passes of fullStages) {
      stages.push(
        isNarrow
          ? yield* trimPassesForTurns(passes, headlandWidthM, workspace)
          : passes,
      );
    }
    stages[stages.length - 1].push(
      ...levels.flatMap(level => level.infillPasses),
    );
    return yield* orderPasses(stages, workspace, {
      connector,
      isStartFixed: false,
      computeFinishCostM,
    });
  }

  const { legs, passDirectionRad } = yield* scaleProgress(
    selectLayout(
      innerRegion,
      { directionRad, maxSliverWidthM },
      workspace,
      orderStages,
    ),
    0,
    0.9,
  );

  const allLegs = hasLaps
    ? yield* scaleProgress(appendLaps(legs, laps, workspace, connector), 0.9, 1)
    : yield* scaleProgress(
        squareTurns(legs, innerRegion, workspace.halfWidthM, connector),
        0.9,
        1,
      );
  return allLegs.length > 0
    ? {
        legs: isNarrow
          ? workIntoTurns(
              allLegs,
              headlandWidthM - levels.length * spacingM,
              workspace,
            )
          : allLegs,
        passDirectionRad,
        headlandWidthM,
        headlandLapCount: levels.length,
      }
    : null;
}

/** Fills the outline with parallel passes inside a headland. Returns null if that leaves nothing to drive, or no lap fits. */
export function* planWithHeadland(
  workspace: Workspace,
  options: HeadlandOptions,
): Task<Itinerary | null> {
  const { directionRad, headlandLapCount, workHeadland } = options;
  const levels: HeadlandLevel[] = [];
  let hasRoomForLevel = workHeadland;
  const lapCounts = yield* skipNarrowHeadlands(
    listLapCounts(headlandLapCount, workspace),
    directionRad,
    workspace,
  );
  return yield* selectHeadland(
    lapCounts,
    workspace,
    function* planWithLapCount(lapCount) {
      while (hasRoomForLevel && levels.length < lapCount) {
        const level = yield* planHeadlandLevel(workspace, levels.length);
        hasRoomForLevel = level.laps.length > 0;
        levels.push(...(hasRoomForLevel ? [level] : []));
        yield (0.3 * levels.length) / lapCount;
      }
      const isConsumed =
        workHeadland &&
        !hasRoomForLevel &&
        headlandLapCount !== null &&
        (yield* erodeOutline(workspace.outline, lapCount * workspace.spacingM))
          .length === 0;
      return isConsumed || (workHeadland && levels.length === 0)
        ? null
        : yield* scaleProgress(
            planInsideLevels(levels, lapCount, directionRad, workspace),
            0.3,
            1,
          );
    },
  );
}
