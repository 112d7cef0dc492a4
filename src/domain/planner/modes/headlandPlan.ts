import { computeDistance, type Region, splitRegion } from '../../geometry';
import { scaleProgress, type Task } from '../../tasks';
import { createConnector } from '../connections/connector';
import { computeEndPose, type Curve, type Pose } from '../curves/curve';
import { clipCurve } from '../footprint/clipCurve';
import { selectHeadland } from '../headland/headlandWidth';
import { type HeadlandLevel, planHeadlandLevel } from '../headland/laps';
import { erodeOutline } from '../headland/outline';
import { computeManualCostM } from '../objectives/connectionCost';
import { computePassCostM } from '../objectives/directionCost';
import { orderLaps } from '../order/orderLaps';
import { type OrderedPasses, orderPasses } from '../order/orderPasses';
import { type PassLayout, proposeLayouts } from '../passes/innerPasses';
import { canLeavePass, makeRoomForTurns } from '../passes/passEnds';
import type { Itinerary, Leg } from '../route/leg';
import { findMinimum } from '../selection';
import type { Workspace } from '../workspace';

export interface HeadlandOptions {
  /** Direction of the passes; null lets the planner choose. */
  directionRad: number | null;
  headlandLapCount: number | null;
  workHeadland: boolean;
}

const MAX_LAYOUT_COUNT = 4;
/** Layouts are compared by their true cost until this many passes have been ordered. */
const ORDERED_PASS_BUDGET = 100;

/** Orders the most promising layouts of `innerRegion`, each part at its own angle, and returns the cheapest. */
function* selectLayout(
  innerRegion: Region,
  directionRad: number | null,
  workspace: Workspace,
  orderLayout: (passes: Curve[]) => Task<OrderedPasses>,
): Task<{ legs: Leg[]; passDirectionRad: number | null }> {
  const proposals: PassLayout[][] = [];
  for (const part of splitRegion(innerRegion).reverse()) {
    proposals.push(
      yield* proposeLayouts(part, workspace, directionRad, MAX_LAYOUT_COUNT),
    );
  }
  const lineCount = proposals.reduce(
    (count, [first]) => count + first.lines.length,
    0,
  );
  const layoutCount = Math.min(
    proposals[0]?.length ?? 1,
    Math.ceil(ORDERED_PASS_BUDGET / lineCount),
  );
  const candidates = [];
  for (let rank = 0; rank < layoutCount; rank++) {
    const layouts = proposals.map(
      ranked => ranked[Math.min(rank, ranked.length - 1)],
    );
    const lines = layouts.flatMap(layout => layout.lines);
    const passes: Curve[] = [];
    for (const line of lines) {
      passes.push(...(yield* clipCurve([line], workspace.freeSpace)));
    }
    const { legs, costM } = yield* scaleProgress(
      orderLayout(passes),
      rank / layoutCount,
      (rank + 1) / layoutCount,
    );
    candidates.push({
      legs,
      passDirectionRad: layouts[0]?.directionRad ?? null,
      costM: costM + computePassCostM(lines),
    });
  }
  return findMinimum(candidates, candidate => candidate.costM)!;
}

/** Plans the passes inside `levels`, with their ends `lapCount` laps from the edge, and then the laps of `levels`. */
function* planInsideLevels(
  levels: readonly HeadlandLevel[],
  lapCount: number,
  directionRad: number | null,
  workspace: Workspace,
): Task<Itinerary | null> {
  const { entrance, outline, spacingM } = workspace;
  const hasLaps = levels.length > 0;
  const headlandWidthM = lapCount * spacingM;
  const coreRegion = yield* erodeOutline(outline, headlandWidthM);
  // Where the field is too narrow for the inner laps, passes take their place.
  const isNarrow = hasLaps && levels.length < lapCount;
  const innerRegion = isNarrow
    ? yield* erodeOutline(outline, levels.length * spacingM)
    : coreRegion;
  const connector = createConnector(workspace, coreRegion, headlandWidthM);

  function computeFinishCostM(exit: Pose): number {
    const distanceM = entrance ? computeDistance(exit, entrance) : 0;
    return hasLaps && !canLeavePass(exit, workspace)
      ? computeManualCostM(distanceM)
      : distanceM;
  }

  function* orderLayout(fullPasses: Curve[]): Task<OrderedPasses> {
    const passes = isNarrow
      ? yield* makeRoomForTurns(fullPasses, headlandWidthM, workspace)
      : fullPasses;
    const infillPasses = levels.flatMap(level => level.infillPasses);
    return yield* orderPasses([...passes, ...infillPasses], workspace, {
      connector,
      isStartFixed: false,
      computeFinishCostM,
    });
  }

  const { legs, passDirectionRad } = yield* scaleProgress(
    selectLayout(innerRegion, directionRad, workspace, orderLayout),
    0,
    0.9,
  );
  const laps = levels.flatMap(level => level.laps);
  const lastExit =
    legs.length > 0 ? computeEndPose(legs[legs.length - 1].curve) : null;
  const allLegs = legs.concat(
    yield* scaleProgress(
      orderLaps(laps, lastExit, workspace, connector),
      0.9,
      1,
    ),
  );
  return allLegs.length > 0
    ? {
        legs: allLegs,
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
  return yield* selectHeadland(
    workspace,
    headlandLapCount,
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
