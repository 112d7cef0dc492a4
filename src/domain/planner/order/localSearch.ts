import { computeDistance } from '../../geometry';
import type { Task } from '../../tasks';
import { getOppositeEnd, type Link, type LinkGraph } from './linkGraph';
import {
  applyExchange,
  createTour,
  isExchangeValid,
  listEntries,
} from './tour';

/** The cost of beginning and of finishing the route at each pass end. */
export interface TerminalCosts {
  startCostsM: number[];
  finishCostsM: number[];
}

const MIN_GAIN_M = 0.05;
const EFFORT_PER_STEP = 500;

/**
 * Improves a tour by sequential exchanges, as in Lin-Kernighan, trying `breadthByDepth[depth]` links at each depth.
 * Moves are found with lower bounds, and only their links are refined.
 */
export function* improveTour(
  graph: LinkGraph,
  initialEntries: readonly number[],
  { startCostsM, finishCostsM }: TerminalCosts,
  breadthByDepth: readonly number[],
): Task<{ entries: number[]; costM: number }> {
  const { exits, neighbourLinks, getLink, effort } = graph;
  const endCount = exits.length;
  const maxOpenEndCount = 2 * breadthByDepth.length;
  const tour = createTour(initialEntries);
  const { mates } = tour;
  let nextYieldEffort = 0;

  function getCostM(first: number, second: number): number {
    if (first < endCount && second < endCount) {
      return getLink(first, second).costM;
    }
    const costsM =
      Math.max(first, second) === endCount ? finishCostsM : startCostsM;
    return costsM[Math.min(first, second)] ?? Infinity;
  }

  const mateCostsM = Array.from(mates, (mate, end) => getCostM(end, mate));
  // Both describe the exchange being searched: its ends, and a lower bound on the link from each end to its first.
  const isInExchange = new Uint8Array(mates.length);
  const closingCostsM = new Float64Array(mates.length);

  function canClose(ends: number[], gainM: number): boolean {
    const first = ends[0];
    const last = ends[ends.length - 1];
    const distanceM =
      first < endCount && last < endCount
        ? computeDistance(exits[first], exits[last])
        : 0;
    closingCostsM[last] = distanceM < gainM ? getCostM(first, last) : distanceM;
    return (
      gainM - closingCostsM[last] > MIN_GAIN_M && isExchangeValid(tour, ends)
    );
  }

  /** Links the last of `ends` to `next`, which frees the mate of `next`. */
  function tryLink(ends: number[], next: number, gainM: number): boolean {
    effort.count++;
    const last = mates[next];
    const openGainM = gainM + mateCostsM[next];
    const mayClose = openGainM - closingCostsM[last] > MIN_GAIN_M;
    const mayExtend = last < endCount && ends.length < maxOpenEndCount;
    if (!mayClose && !mayExtend) {
      return false;
    }
    ends.push(next, last);
    isInExchange[next] = isInExchange[last] = 1;
    if (
      (mayClose && canClose(ends, openGainM)) ||
      (mayExtend && extendExchange(ends, openGainM))
    ) {
      return true;
    }
    isInExchange[next] = isInExchange[last] = 0;
    ends.pop();
    ends.pop();
    return false;
  }

  function extendExchange(ends: number[], gainM: number): boolean {
    const last = ends[ends.length - 1];
    const depth = ends.length / 2 - 1;
    const links = neighbourLinks[last];
    let breadth = breadthByDepth[depth];
    for (let index = 0; index < links.length && breadth > 0; index++) {
      const remainingGainM = gainM - links[index].costM;
      if (remainingGainM > MIN_GAIN_M) {
        const next = getOppositeEnd(links[index], last);
        if (!isInExchange[next]) {
          breadth--;
          if (tryLink(ends, next, remainingGainM)) {
            return true;
          }
        }
      }
    }
    for (let next = endCount; next < mates.length && depth < 2; next++) {
      const remainingGainM = gainM - getCostM(last, next);
      if (
        remainingGainM > MIN_GAIN_M &&
        !isInExchange[next] &&
        tryLink(ends, next, remainingGainM)
      ) {
        return true;
      }
    }
    return false;
  }

  /** Returns the ends of a gainful exchange that removes the link at `end`. */
  function findExchange(end: number): number[] | null {
    const ends = [mates[end], end];
    closingCostsM.fill(0);
    isInExchange.fill(0);
    isInExchange[end] = isInExchange[mates[end]] = 1;
    return end < endCount && extendExchange(ends, mateCostsM[end])
      ? ends
      : null;
  }

  /** Refines the new links of an exchange for as long as it still gains. */
  function* verifyExchange(ends: number[]): Task<boolean> {
    const links: Link[] = [];
    let gainM = 0;
    for (let index = 1; index < ends.length; index += 2) {
      const next = ends[(index + 1) % ends.length];
      gainM += mateCostsM[ends[index]] - getCostM(ends[index], next);
      if (ends[index] < endCount && next < endCount) {
        links.push(getLink(ends[index], next));
      }
    }
    for (const link of [
      ...links.filter(({ needsTransit }) => !needsTransit),
      ...links,
    ]) {
      if (!link.isResolved) {
        gainM += link.costM;
        yield* graph.refineLink(link);
        gainM -= link.costM;
        if (gainM < MIN_GAIN_M) {
          return false;
        }
      }
    }
    return true;
  }

  // A Set iterates over the ends that are added during the iteration, so it serves as the queue.
  const pendingEnds = new Set(mates.keys());

  function markChanged(end: number): void {
    mateCostsM[end] = getCostM(end, mates[end]);
    pendingEnds.add(end);
  }

  while (pendingEnds.size > 0) {
    for (const end of pendingEnds) {
      if (effort.count > nextYieldEffort) {
        nextYieldEffort = effort.count + EFFORT_PER_STEP;
        yield 1 - pendingEnds.size / mates.length;
      }
      pendingEnds.delete(end);
      const ends = findExchange(end);
      if (ends) {
        pendingEnds.add(end);
        if (yield* verifyExchange(ends)) {
          applyExchange(tour, ends);
          ends.forEach(markChanged);
        }
      }
    }
    for (let end = 0; end < endCount; end++) {
      const link = mates[end] < end ? getLink(end, mates[end]) : null;
      while (link && !link.isResolved) {
        yield* graph.refineLink(link);
        [end, mates[end]].forEach(markChanged);
      }
    }
  }
  return {
    entries: listEntries(tour),
    costM: mateCostsM.reduce((sum, costM) => sum + costM) / 2,
  };
}
