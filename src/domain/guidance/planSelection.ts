import { toRadians } from '../geodesy/angles';
import type { JobBlocker } from '../job/blockers';
import { DEFAULT_STEERING } from '../steering/purePursuit';
import type { PassPosition } from './approach';
import { measurePassErrors } from './joinCurve';
import type { RouteContext } from './nextPass';
import { type JoinContext, predictOvershootM } from './overshootPrediction';
import type { PassEntry } from './passEntry';
import {
  type FittedPass,
  toFittedStation,
  toPlannedStation,
} from './passFitting';
import { type JoinedPlan, planJoin } from './passJoin';
import {
  buildSteeringPlan,
  MAX_JOINT_STEP_M,
  type SteeringPlan,
} from './steeringPlan';

const MAX_START_OVERSHOOT_M = 0.1;
/** Stricter, because a nudge can wait for the next pass. */
const MAX_NUDGE_OVERSHOOT_M = 0.05;
/** From a tap to steering, on the slowest link. */
const MAX_ENGAGE_DELAY_S = 0.7;
/** How far off its line the first pass may end when the operator then turns by hand. */
const MAX_FINAL_OFFSET_M = 0.6;
// Errors that an operator can hardly reduce by driving by hand.
const ALIGNED_TOLERANCE_RAD = toRadians(10);
const ON_LINE_TOLERANCE_M = 0.3;

export type JoinRefusal = Extract<
  JobBlocker,
  'tooFarFromRoute' | 'notAligned' | 'settingsUnsuitable'
>;
type SteeredMachine = Pick<JoinContext, 'settings' | 'motion'>;

/** Returns null when every way onto the route overshoots an edge too far. */
function planEntry(
  context: RouteContext,
  machine: SteeredMachine,
  entry: PassEntry,
): SteeringPlan | null {
  const { pass, stationM, turn } = entry;
  const joinContext = {
    ...machine,
    model: context.model,
    maxDelayS: MAX_ENGAGE_DELAY_S,
  };
  const passPlan = buildSteeringPlan(context, pass, Math.max(0, stationM));
  if (turn) {
    const legs = turn.legs.concat(passPlan.legs);
    const plan = { ...passPlan, legs, startStationM: turn.stationM };
    const overshootM = predictOvershootM(
      joinContext,
      plan,
      MAX_START_OVERSHOOT_M,
    );
    return overshootM < MAX_START_OVERSHOOT_M ? plan : null;
  }
  const { plan, overshootM } = planJoin(
    joinContext,
    passPlan,
    entry,
    passPlan.legs.length > 1 ? MAX_JOINT_STEP_M : MAX_FINAL_OFFSET_M,
  );
  return overshootM < MAX_START_OVERSHOOT_M ? plan : null;
}

function explainRefusal(
  context: RouteContext,
  { settings, motion }: SteeredMachine,
  entry: PassEntry,
): JoinRefusal {
  if (
    !entry.turn &&
    Math.abs(measurePassErrors(entry, motion).leftRad) > ALIGNED_TOLERANCE_RAD
  ) {
    return 'notAligned';
  }
  if (Math.abs(entry.crossTrackM) > ON_LINE_TOLERANCE_M) {
    return 'tooFarFromRoute';
  }
  const machine = { motion, settings: { ...settings, ...DEFAULT_STEERING } };
  return planEntry(context, machine, entry)
    ? 'settingsUnsuitable'
    : 'notAligned';
}

/** Returns the plan with which to engage at `entry`, or what the operator has to change first. */
export function selectInitialPlan(
  context: RouteContext,
  machine: SteeredMachine,
  entry: PassEntry,
): SteeringPlan | JoinRefusal {
  return (
    planEntry(context, machine, entry) ??
    explainRefusal(context, machine, entry)
  );
}

/** Returns the plan that takes over while steering. Without a safe join, a new nudge applies from the next pass. */
export function selectReplacementPlan(
  context: RouteContext,
  machine: SteeredMachine,
  current: PassPosition,
): SteeringPlan {
  const plannedM = toPlannedStation(current.pass, current.stationM);
  const joinPass = (pass: FittedPass): JoinedPlan => {
    const stationM = Math.max(0, toFittedStation(pass, plannedM));
    return planJoin(
      { ...machine, model: context.model, maxDelayS: 0 },
      buildSteeringPlan(context, pass, stationM),
      { pass, stationM },
      MAX_JOINT_STEP_M,
    );
  };
  const nudgedPass = context.fitPass(current.pass) ?? current.pass;
  const nudged = joinPass(nudgedPass);
  return nudged.overshootM <= MAX_NUDGE_OVERSHOOT_M ||
    nudgedPass === current.pass
    ? nudged.plan
    : joinPass(current.pass).plan;
}
