import type { Point } from '@furrowline/contracts';
import { type Interval, mergeIntervals, sumIntervalLengths } from '../geometry';
import type { RouteModel } from './routeModel';

/** A working segment of the planned route, and the direction in which it is driven. */
export interface PassReference {
  segmentIndex: number;
  /** Driven against its planned direction. */
  isOpposite: boolean;
}

/** The position at which steering was last engaged. */
export interface RouteCursor extends PassReference {
  /** Station on the planned segment. */
  stationM: number;
  hasEnded: boolean;
}

/** What a job has done to its route. Stored as JSON, and keyed by segment index. */
export interface WorkProgress {
  /** The nudge, as a translation in metres, so that it keeps its compass direction on every pass. */
  offset: Point;
  cursor: RouteCursor | null;
  segmentStates: Partial<Record<number, 'worked' | 'skipped'>>;
  /** Planned stations driven on the segments that are not yet worked. */
  drivenIntervals: Partial<Record<number, Interval[]>>;
}

export const INITIAL_PROGRESS: WorkProgress = {
  offset: { x: 0, y: 0 },
  cursor: null,
  segmentStates: {},
  drivenIntervals: {},
};

/** Travel between the end of a manual turn and the tap on Resume. */
const REACTION_DISTANCE_M = 4;
const MAX_END_ZONE_RATIO = 0.3;
const MIN_DRIVEN_RATIO = 0.6;

/** Returns the length at each end of a pass that a manual turn may take up. */
export function computeEndZoneM(
  { vehicle, lines }: RouteModel,
  segmentIndex: number,
): number {
  return Math.min(
    2 * vehicle.turnRadiusM + vehicle.frontOverhangM + REACTION_DISTANCE_M,
    lines[segmentIndex].lengthM * MAX_END_ZONE_RATIO,
  );
}

/** A segment is worked once it was steered from one end zone to the other, apart from short gaps. */
function isWorked(
  model: RouteModel,
  segmentIndex: number,
  intervals: Interval[],
): boolean {
  const endZoneM = computeEndZoneM(model, segmentIndex);
  const startM = intervals[0].start;
  const endM = intervals[intervals.length - 1].end;
  return (
    startM <= endZoneM &&
    endM >= model.lines[segmentIndex].lengthM - endZoneM &&
    sumIntervalLengths(intervals) >= (endM - startM) * MIN_DRIVEN_RATIO
  );
}

export function addDrivenIntervals(
  model: RouteModel,
  progress: WorkProgress,
  segmentIndex: number,
  intervals: Interval[],
): WorkProgress {
  const { segmentStates } = progress;
  if (segmentStates[segmentIndex] === 'worked' || intervals.length === 0) {
    return progress;
  }
  const drivenIntervals = { ...progress.drivenIntervals };
  const merged = mergeIntervals(
    intervals.concat(drivenIntervals[segmentIndex] ?? []),
  );
  if (!isWorked(model, segmentIndex, merged)) {
    drivenIntervals[segmentIndex] = merged;
    return { ...progress, drivenIntervals };
  }
  delete drivenIntervals[segmentIndex];
  return {
    ...progress,
    drivenIntervals,
    segmentStates: { ...segmentStates, [segmentIndex]: 'worked' },
  };
}

/** Returns the working segments that are neither worked nor skipped. */
export function listRemainingIndexes(
  model: RouteModel,
  progress: WorkProgress,
): number[] {
  return model.workingIndexes.filter(index => !progress.segmentStates[index]);
}

export function markPassSkipped(
  model: RouteModel,
  progress: WorkProgress,
  passNumber: number,
): WorkProgress {
  const segmentStates = { ...progress.segmentStates };
  for (const index of listRemainingIndexes(model, progress)) {
    if (model.segments[index].passNumber === passNumber) {
      segmentStates[index] = 'skipped';
    }
  }
  return { ...progress, segmentStates };
}

/** A pass of several segments is worked when all of them are, and skipped when any is. */
export function summarizePasses(
  { segments, workingIndexes }: RouteModel,
  { segmentStates }: WorkProgress,
): {
  passCount: number;
  workedPassNumbers: number[];
  skippedPassNumbers: number[];
} {
  const all = new Set(workingIndexes.map(index => segments[index].passNumber));
  const worked = new Set(all);
  const skipped = new Set<number>();
  for (const index of workingIndexes) {
    if (segmentStates[index] !== 'worked') {
      worked.delete(segments[index].passNumber);
    }
    if (segmentStates[index] === 'skipped') {
      skipped.add(segments[index].passNumber);
    }
  }
  return {
    passCount: all.size,
    workedPassNumbers: [...worked],
    skippedPassNumbers: [...skipped],
  };
}
