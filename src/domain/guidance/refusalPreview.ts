import { toRadians } from '../geodesy/angles';
import { computeDistance, wrapAngleRad } from '../geometry';
import type { PursuitSettings } from '../steering/purePursuit';
import type { MachineMotion } from './guidance';
import type { RouteContext } from './nextPass';
import type { PassEntry } from './passEntry';
import { type JoinRefusal, selectInitialPlan } from './planSelection';

// Beyond the sensor noise of a parked machine.
const MAX_PARKED_SPEED_MPS = 0.15;
const MIN_MOVE_M = 0.25;
const MIN_TURN_DEG = 2;
const MIN_WHEEL_CHANGE_DEG = 10;

/** Returns why a tap would be refused at `entry`, when that is known before the tap. */
export type RefusalPreview = (
  entry: PassEntry,
  motion: MachineMotion,
) => JoinRefusal | null;

function hasMoved(from: MachineMotion, to: MachineMotion): boolean {
  return (
    computeDistance(from, to) > MIN_MOVE_M ||
    Math.abs(to.wheelAngleDeg - from.wheelAngleDeg) > MIN_WHEEL_CHANGE_DEG ||
    Math.abs(wrapAngleRad(to.directionRad - from.directionRad)) >
      toRadians(MIN_TURN_DEG)
  );
}

/** A join costs too much to predict with every status, so it is predicted once each time that the machine stops. */
export function createRefusalPreview(
  context: RouteContext,
  settings: PursuitSettings,
): RefusalPreview {
  let cached: {
    motion: MachineMotion;
    inputs: unknown[];
    refusal: JoinRefusal | null;
  } | null = null;

  return (entry, motion) => {
    if (motion.speedMps > MAX_PARKED_SPEED_MPS) {
      cached = null;
      return null;
    }
    const inputs = [entry.pass, context.progress];
    if (
      !cached ||
      hasMoved(cached.motion, motion) ||
      cached.inputs.some((input, index) => input !== inputs[index])
    ) {
      const outcome = selectInitialPlan(context, { settings, motion }, entry);
      const refusal = typeof outcome === 'string' ? outcome : null;
      cached = { motion, inputs, refusal };
    }
    return cached.refusal;
  };
}
