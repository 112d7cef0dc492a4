import type { PassPosition } from './approach';
import { buildJoinCurve, type JoinShape } from './joinCurve';
import { type JoinContext, predictOvershootM } from './overshootPrediction';
import type { SteeringPlan } from './steeringPlan';

/** In order of preference. */
const JOIN_SHAPES: JoinShape[] = [
  { lengthRatio: 1, closingRatio: 0.25 },
  { lengthRatio: 1, closingRatio: 0 },
  { lengthRatio: 0.6, closingRatio: 0.1 },
  { lengthRatio: 2, closingRatio: 0 },
];
/** An overshoot that steering error causes anyway, and that ends the search. */
const NEGLIGIBLE_OVERSHOOT_M = 0.04;
/** A later shape is slower, and must improve on an earlier one by this much. */
const MIN_IMPROVEMENT_M = 0.015;

export interface JoinedPlan {
  plan: SteeringPlan;
  overshootM: number;
}

/**
 * Returns `plan` with the way onto its first pass that overshoots an edge least:
 * the terminal's own, or a curve that ends within `maxEndOffsetM` of the pass.
 */
export function planJoin(
  context: JoinContext,
  plan: SteeringPlan,
  position: PassPosition,
  maxEndOffsetM: number,
): JoinedPlan {
  const { model, motion } = context;
  let best = { plan, overshootM: predictOvershootM(context, plan, Infinity) };
  for (const shape of JOIN_SHAPES) {
    const join =
      best.overshootM > NEGLIGIBLE_OVERSHOOT_M &&
      buildJoinCurve(model, position, motion, shape, maxEndOffsetM);
    if (join) {
      const joinedPlan = { ...plan, join };
      const limitM = best.overshootM - MIN_IMPROVEMENT_M;
      const overshootM = predictOvershootM(context, joinedPlan, limitM);
      best = overshootM < limitM ? { plan: joinedPlan, overshootM } : best;
    }
  }
  return best;
}
