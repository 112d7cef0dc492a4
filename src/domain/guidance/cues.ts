import type { Cue, CueKind, MachineMotion } from './guidance';
import { isWorkingSegment } from './routeModel';
import type { Leg, PlanPosition } from './steeringPlan';

const CUE_LEAD_TIME_S = 6;
const MIN_CUE_DISTANCE_M = 4;
/** Within this distance of a change of gear, that cue replaces the implement's. */
const GEAR_CUE_DISTANCE_M = 0.5;

function getGearCue({ segment }: Leg): CueKind {
  return segment.reverse ? 'reverse' : 'forward';
}

function getJointCue(leg: Leg, next: Leg, distanceM: number): CueKind | null {
  const isGearChange = leg.segment.reverse !== next.segment.reverse;
  const isWorking = isWorkingSegment(leg.segment);
  if (
    isWorking !== isWorkingSegment(next.segment) &&
    !(isGearChange && distanceM <= GEAR_CUE_DISTANCE_M)
  ) {
    return isWorking ? 'liftImplement' : 'lowerImplement';
  }
  return isGearChange ? getGearCue(next) : null;
}

function findNextCue({ plan, legIndex, stationM }: PlanPosition): Cue | null {
  const { legs, isComplete } = plan;
  let distanceM = -stationM;
  for (let index = legIndex; index < legs.length; index++) {
    distanceM += legs[index].line.lengthM;
    const kind =
      index + 1 < legs.length &&
      getJointCue(legs[index], legs[index + 1], distanceM);
    if (kind) {
      return { kind, distanceM };
    }
  }
  return isComplete ? { kind: 'endOfPass', distanceM } : null;
}

/** Returns the operator's next action once it is near. A cue of `shownKind` stays when the machine slows. */
export function findCue(
  position: PlanPosition,
  motion: MachineMotion,
  shownKind: CueKind | undefined,
): Cue | null {
  const leg = position.plan.legs[position.legIndex];
  if (leg.segment.reverse !== motion.reverse) {
    return { kind: getGearCue(leg), distanceM: 0 };
  }
  const cue = findNextCue(position);
  const leadDistanceM = Math.max(
    MIN_CUE_DISTANCE_M,
    motion.speedMps * CUE_LEAD_TIME_S,
  );
  return cue && (cue.distanceM <= leadDistanceM || cue.kind === shownKind)
    ? cue
    : null;
}
