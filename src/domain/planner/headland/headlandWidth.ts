import type { Task } from '../../tasks';
import { estimateConnectionCostM } from '../connections/directConnection';
import { computeCurveLength, computeEndPose } from '../curves/curve';
import { countManualLegs, type Itinerary, type Leg } from '../route/leg';
import type { Workspace } from '../workspace';

/** Room between a turning footprint and the edge, for tracking error. */
const TURN_MARGIN_M = 0.3;
const MANUAL_TURN_PENALTY = 10_000;
const MIN_DETOUR_RADII = 1;
/** Corners and obstacles force a few detours at any headland width. */
const TOLERATED_DETOUR_RATIO = 0.08;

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
    ({ curve }) =>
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

/** Plans with `fixedLapCount`, or else with the fewest laps in which the turns fit as well as they can. */
export function* selectHeadland<Plan extends Itinerary>(
  workspace: Workspace,
  fixedLapCount: number | null,
  planWithLapCount: (lapCount: number) => Task<Plan | null>,
): Task<Plan | null> {
  const { spacingM, turnRadiusM, halfWidthM } = workspace;
  const turnDepthM = computeTurnDepthM(workspace);
  const minLapCount = fixedLapCount ?? Math.ceil(turnDepthM / spacingM);
  // A bulb turn, or a turn at a very oblique edge, needs up to this much more.
  const maxLapCount =
    fixedLapCount ??
    Math.ceil((turnDepthM + 1.75 * turnRadiusM + halfWidthM) / spacingM);
  const step = Math.max(1, Math.round((maxLapCount - minLapCount) / 5));
  let best: Plan | null = null;
  let bestPenalty = Infinity;
  for (
    let lapCount = minLapCount;
    lapCount <= maxLapCount && bestPenalty > 0;
    lapCount += step
  ) {
    const plan = yield* planWithLapCount(lapCount);
    const penalty = plan ? computePenalty(plan.legs, workspace) : Infinity;
    if (penalty < bestPenalty) {
      best = plan;
      bestPenalty = penalty;
    } else if (!plan || bestPenalty < MANUAL_TURN_PENALTY) {
      break;
    }
  }
  return best;
}
