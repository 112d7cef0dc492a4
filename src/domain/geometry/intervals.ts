export interface Interval {
  start: number;
  end: number;
}

/** Returns sorted, disjoint intervals, joining those at most `maxGap` apart. */
export function mergeIntervals(
  intervals: readonly Interval[],
  maxGap = 0,
): Interval[] {
  const sorted = intervals
    .slice()
    .sort((first, second) => first.start - second.start);
  const merged: Interval[] = [];
  let last: Interval | undefined;
  for (let index = 0; index < sorted.length; index++) {
    const { start, end } = sorted[index];
    if (last && start <= last.end + maxGap) {
      last.end = end > last.end ? end : last.end;
    } else {
      last = { start, end };
      merged.push(last);
    }
  }
  return merged;
}

/** Intersects two sorted lists of disjoint intervals. */
export function intersectIntervals(
  first: readonly Interval[],
  second: readonly Interval[],
): Interval[] {
  const common: Interval[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const start = Math.max(first[firstIndex].start, second[secondIndex].start);
    const end = Math.min(first[firstIndex].end, second[secondIndex].end);
    if (end > start) {
      common.push({ start, end });
    }
    if (first[firstIndex].end === end) {
      firstIndex++;
    } else {
      secondIndex++;
    }
  }
  return common;
}

/** Subtracts one sorted list of disjoint intervals from another. */
export function subtractIntervals(
  minuend: readonly Interval[],
  subtrahend: readonly Interval[],
): Interval[] {
  const gaps: Interval[] = [];
  let start = -Infinity;
  for (const interval of subtrahend) {
    gaps.push({ start, end: interval.start });
    start = interval.end;
  }
  gaps.push({ start, end: Infinity });
  return intersectIntervals(minuend, gaps);
}

export function sumIntervalLengths(intervals: readonly Interval[]): number {
  return intervals.reduce((sum, { start, end }) => sum + end - start, 0);
}
