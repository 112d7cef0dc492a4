import { sumIntervalLengths } from '../geometry';
import { isWorkingSegment, type RouteModel } from './routeModel';
import type { WorkProgress } from './workProgress';

/** Distance after which the job's own pace predicts the time left. */
const MIN_PACE_SAMPLE_M = 20;

export interface RemainingWork {
  /** At the planner's speeds, for the remaining passes and the connections that lead to them. */
  durationMs: number;
  /** The planner's mean pace over the steered segments. */
  paceMsPerM: number;
}

export function measureRemainingWork(
  { segments, lines, durationsMs }: RouteModel,
  { segmentStates, drivenIntervals }: WorkProgress,
): RemainingWork {
  let durationMs = 0;
  let connectionMs = 0;
  let steeredMs = 0;
  let steeredM = 0;
  segments.forEach((segment, index) => {
    const { lengthM } = lines[index];
    if (segment.kind !== 'manual') {
      steeredMs += durationsMs[index];
      steeredM += lengthM;
    }
    if (!isWorkingSegment(segment)) {
      connectionMs += durationsMs[index];
      return;
    }
    if (!segmentStates[index]) {
      const driven = drivenIntervals[index];
      durationMs += driven
        ? durationsMs[index] * (1 - sumIntervalLengths(driven) / lengthM)
        : durationsMs[index] + connectionMs;
    }
    connectionMs = 0;
  });
  return { durationMs, paceMsPerM: steeredMs / steeredM };
}

/** Stretches the planner's estimate when the operator drives more slowly than it assumes. */
export function estimateRemainingTimeMs(
  work: RemainingWork,
  distanceWorkedM: number,
  durationMs: number,
): number {
  const paceMsPerM =
    distanceWorkedM >= MIN_PACE_SAMPLE_M ? durationMs / distanceWorkedM : 0;
  return work.durationMs * Math.max(1, paceMsPerM / work.paceMsPerM);
}
