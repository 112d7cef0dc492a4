import { computeDistance } from '../../geometry';
import type { Task } from '../../tasks';
import { computeEndPose } from '../curves/curve';
import { countManualLegs, type Itinerary, type Leg } from '../route/leg';
import type { Workspace } from '../workspace';

/** Room between a turning footprint and the edge, for tracking error. */
const TURN_MARGIN_M = 0.3;
const MANUAL_TURN_PENALTY = 1000;

/** Returns the depth that a half-circle turn needs beyond the end of a pass that meets the edge squarely. */
export function computeTurnDepthM({
  turnRadiusM,
  halfWidthM,
  swingM,
}: Workspace): number {
  return turnRadiusM + halfWidthM + swingM + TURN_MARGIN_M;
}

/** Counts the turns that do not fit: manual ones, and transits between ends that a turn could join. */
function computePenalty(
  legs: readonly Leg[],
  { turnRadiusM }: Workspace,
): number {
  const detours = legs.filter(
    ({ kind, curve }, index) =>
      kind === 'transit' &&
      legs[index + 1].kind === 'pass' &&
      computeDistance(curve[0], computeEndPose(curve)) < 3 * turnRadiusM,
  );
  return MANUAL_TURN_PENALTY * countManualLegs(legs) + detours.length;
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
