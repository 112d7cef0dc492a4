import { scaleProgress, type Task } from '../../tasks';
import { estimateConnectionCostM } from '../connections/directConnection';
import { computeCurveLength, computeEndPose } from '../curves/curve';
import { countManualLegs, type Itinerary, type Leg } from '../route/leg';
import { measureCoverage } from '../summary/summarize';
import type { Workspace } from '../workspace';

/** Room between a turning footprint and the edge, for tracking error. */
const TURN_MARGIN_M = 0.3;
const MAX_WIDENING_COUNT = 5;
/** A small plan is widened even after a step that did not help, because bulb turns fit only all at once. */
const MAX_EXHAUSTIVE_LEG_COUNT = 40;
const MANUAL_TURN_PENALTY = 10_000;
/**
 * Shares of the coverage that a wider headland may give up for what it avoids.
 * An unworked headland is worked later, but a gap inside planned laps remains.
 */
const MAX_LOSS_RATIOS = {
  withoutLaps: { manualTurns: 0.4, detours: 0.15 },
  withLaps: { manualTurns: 0.06, detours: 0.02 },
};
export const MIN_DETOUR_RADII = 1;
/** Corners and obstacles force a few detours at any headland width. */
const TOLERATED_DETOUR_RATIO = 0.15;

/** Returns the depth that a half-circle turn needs beyond the end of a pass that meets the edge squarely. */
export function computeTurnDepthM({
  turnRadiusM,
  halfWidthM,
  swingM,
}: Workspace): number {
  return turnRadiusM + halfWidthM + swingM + TURN_MARGIN_M;
}

/** Counts the turns that do not fit: manual ones, and those that the edge forces into a detour. */
function computePenalty(
  allLegs: readonly Leg[],
  { turnRadiusM, vehicle }: Workspace,
): number {
  // The connections between laps do not depend on the headland's width.
  const firstLapIndex = allLegs.findIndex(({ kind }) => kind === 'headland');
  const legs =
    firstLapIndex < 0 ? allLegs : allLegs.slice(0, firstLapIndex + 1);
  const steering = { turnRadiusM, allowReverse: vehicle.allowReverse };
  const turns = legs.filter(
    ({ curve }, index) => curve.length > 0 && legs[index + 1]?.kind === 'pass',
  );
  const detours = turns.filter(
    ({ kind, curve }) =>
      kind === 'transit' ||
      computeCurveLength(curve) >
        estimateConnectionCostM(curve[0], computeEndPose(curve), steering) +
          MIN_DETOUR_RADII * turnRadiusM,
  );
  return (
    MANUAL_TURN_PENALTY * countManualLegs(legs) +
    Math.max(
      0,
      detours.length - Math.floor(TOLERATED_DETOUR_RATIO * turns.length),
    )
  );
}

/** Returns the headland widths to try, in laps, narrowest first. */
export function listLapCounts(
  fixedLapCount: number | null,
  workspace: Workspace,
): number[] {
  if (fixedLapCount !== null) {
    return [fixedLapCount];
  }
  const { spacingM, turnRadiusM, halfWidthM } = workspace;
  const turnDepthM = computeTurnDepthM(workspace);
  const minCount = Math.ceil(turnDepthM / spacingM);
  // A bulb turn, or a turn at a very oblique edge, needs up to this much more.
  const maxCount = Math.ceil(
    (turnDepthM + 1.75 * turnRadiusM + halfWidthM) / spacingM,
  );
  const step = Math.max(
    1,
    Math.round((maxCount - minCount) / MAX_WIDENING_COUNT),
  );
  return Array.from(
    { length: 1 + Math.ceil((maxCount - minCount) / step) },
    (_, index) => minCount + index * step,
  );
}

/** Returns the plan of the first of `lapCounts` in which the turns fit as well as they can. */
export function* selectHeadland(
  lapCounts: readonly number[],
  workspace: Workspace,
  planWithLapCount: (lapCount: number) => Task<Itinerary | null>,
): Task<Itinerary | null> {
  let best: Itinerary | null = null;
  let bestPenalty = Infinity;
  let fullCoverageRatio: number | undefined;
  for (let index = 0; index < lapCounts.length && bestPenalty > 0; index++) {
    // The first width usually fits, so each attempt takes most of the remaining progress.
    const plan = yield* scaleProgress(
      planWithLapCount(lapCounts[index]),
      1 - 0.2 ** index,
      1 - 0.2 ** (index + 1),
    );
    if (!plan) {
      break;
    }
    const penalty = computePenalty(plan.legs, workspace);
    let isBetter = penalty < bestPenalty;
    if (best && isBetter) {
      const avoidsManualTurn = bestPenalty - penalty > MANUAL_TURN_PENALTY / 2;
      const { manualTurns, detours } =
        MAX_LOSS_RATIOS[best.headlandLapCount > 0 ? 'withLaps' : 'withoutLaps'];
      const maxLossRatio = avoidsManualTurn ? manualTurns : detours;
      fullCoverageRatio ??= yield* scaleProgress(
        measureCoverage(best, workspace),
        0,
        0,
      );
      isBetter =
        (yield* scaleProgress(measureCoverage(plan, workspace), 0, 0)) >=
        (1 - maxLossRatio) * fullCoverageRatio;
    }
    if (isBetter) {
      best = plan;
      bestPenalty = penalty;
    } else if (
      bestPenalty < MANUAL_TURN_PENALTY &&
      (penalty < bestPenalty || plan.legs.length > MAX_EXHAUSTIVE_LEG_COUNT)
    ) {
      break;
    }
  }
  return best;
}
