import { computeDistance } from '../geometry';
import type { FittedPass, PassFitter } from './passFitting';
import type { RouteModel } from './routeModel';
import type { WorkProgress } from './workProgress';

/** A route with the work done on it and its current nudge. */
export interface RouteContext {
  model: RouteModel;
  progress: WorkProgress;
  fitPass: PassFitter;
}

/**
 * Returns the remaining segment nearest to `currentIndex` in planned order,
 * preferring the later of two, and any pass to a headland lap.
 */
export function findNextIndex(
  { model, progress }: RouteContext,
  currentIndex: number,
  isExcluded: (segmentIndex: number) => boolean = () => false,
): number | null {
  const { segmentStates } = progress;
  const order = model.workingIndexes.filter(
    index => index === currentIndex || segmentStates[index] !== 'skipped',
  );
  const currentPosition = order.indexOf(currentIndex);
  const { kind } = model.segments[currentIndex];
  let nextIndex: number | null = null;
  let minCost = Infinity;
  order.forEach((index, position) => {
    const stepCount = position - currentPosition;
    const cost =
      (stepCount > 0 ? stepCount : 0.5 - stepCount) +
      (model.segments[index].kind === kind ? 0 : order.length);
    if (
      cost < minCost &&
      index !== currentIndex &&
      !segmentStates[index] &&
      !isExcluded(index)
    ) {
      nextIndex = index;
      minCost = cost;
    }
  });
  return nextIndex;
}

/** Returns whether `nextIndex` is the working segment that the planned route takes after `current`. */
export function isPlannedSuccessor(
  { workingIndexes }: RouteModel,
  current: FittedPass,
  nextIndex: number,
): boolean {
  return (
    !current.isOpposite &&
    workingIndexes[workingIndexes.indexOf(current.segmentIndex) + 1] ===
      nextIndex
  );
}

/** Returns the pass to drive after `current`. Off the planned order, it is entered at its nearer end. */
export function findNextPass(
  context: RouteContext,
  current: FittedPass,
  isExcluded?: (segmentIndex: number) => boolean,
): FittedPass | null {
  const { model, fitPass } = context;
  const segmentIndex = findNextIndex(context, current.segmentIndex, isExcluded);
  if (segmentIndex === null) {
    return null;
  }
  const { kind, points } = model.segments[segmentIndex];
  const exit = current.line.points[current.line.points.length - 1];
  const isOpposite =
    kind === 'pass' &&
    !isPlannedSuccessor(model, current, segmentIndex) &&
    computeDistance(exit, points[points.length - 1]) <
      computeDistance(exit, points[0]);
  return (
    fitPass({ segmentIndex, isOpposite }) ??
    fitPass({ segmentIndex, isOpposite: false })
  );
}
