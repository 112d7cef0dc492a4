import { sumIntervalLengths } from '../geometry';
import { toPlannedStation } from './passFitting';
import { isWorkingSegment, type RouteModel } from './routeModel';
import type { PlanPosition } from './steeringPlan';
import {
  addDrivenIntervals,
  computeEndZoneM,
  type WorkProgress,
} from './workProgress';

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
        hasEnded: isBehind || hasPassEnded,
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

/** Returns the length left on the remaining passes and on the connections that lead to them. */
export function computeRemainingDistanceM(
  { segments, lines, vehicle }: RouteModel,
  { segmentStates, drivenIntervals }: WorkProgress,
): number {
  let remainingM = 0;
  let connectionM = 0;
  segments.forEach((segment, index) => {
    const { lengthM } = lines[index];
    if (!isWorkingSegment(segment)) {
      // A turn by hand is taken to be a full circle longer than its chord.
      connectionM +=
        lengthM +
        (segment.kind === 'manual' ? 2 * Math.PI * vehicle.turnRadiusM : 0);
      return;
    }
    if (!segmentStates[index]) {
      const driven = drivenIntervals[index];
      remainingM +=
        lengthM + (driven ? -sumIntervalLengths(driven) : connectionM);
    }
    connectionM = 0;
  });
  return remainingM;
}
