import { toPlannedStation } from './passFitting';
import { isWorkingSegment, type RouteModel } from './routeModel';
import type { PlanPosition } from './steeringPlan';
import {
  addDrivenIntervals,
  computeEndZoneM,
  type WorkProgress,
} from './workProgress';

/** A machine that is paused this near the end of a pass rolls past it. */
const STOPPING_DISTANCE_M = 1.5;

/** Records the ground steered from the start of a plan to `position`. Repeating it changes nothing. */
export function recordPlanProgress(
  model: RouteModel,
  initialProgress: WorkProgress,
  { plan, legIndex, stationM }: PlanPosition,
  hasPassEnded = false,
): WorkProgress {
  return plan.legs.slice(0, legIndex + 1).reduce((progress, leg, index) => {
    if (!isWorkingSegment(leg.segment)) {
      return progress;
    }
    const { pass } = leg;
    const { segmentIndex, isOpposite } = pass;
    const isBehind = index < legIndex;
    const fromM = toPlannedStation(pass, index === 0 ? plan.startStationM : 0);
    const toM = toPlannedStation(pass, isBehind ? leg.line.lengthM : stationM);
    return {
      ...addDrivenIntervals(model, progress, segmentIndex, [
        { start: Math.min(fromM, toM), end: Math.max(fromM, toM) },
      ]),
      cursor: {
        segmentIndex,
        isOpposite,
        stationM: toM,
        hasEnded:
          isBehind ||
          hasPassEnded ||
          leg.line.lengthM - stationM < STOPPING_DISTANCE_M,
      },
    };
  }, initialProgress);
}

/** Returns whether `position` is in the end zone of a pass after which steering ends anyway. */
export function isNearPlanEnd(
  model: RouteModel,
  { plan, legIndex, stationM }: PlanPosition,
): boolean {
  const { line, pass } = plan.legs[legIndex];
  return (
    plan.isComplete &&
    legIndex === plan.legs.length - 1 &&
    line.lengthM - stationM <= computeEndZoneM(model, pass.segmentIndex)
  );
}
