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

/** Links tried at each depth of an exchange; it replaces at most one more link than there are depths. */
const BREADTH_BY_DEPTH = [10, 6, 3, 2];
const MIN_GAIN_M = 0.05;
const EFFORT_PER_STEP = 500;

/**
 * Improves a tour by sequential exchanges of up to five links, as in Lin-Kernighan.
 * Moves are found with lower bounds, and only their links are refined.
 */
export function* improveTour(
  graph: LinkGraph,
  initialEntries: readonly number[],
  { startCostsM, finishCostsM }: TerminalCosts,
): Task<{ entries: number[]; costM: number }> {
  const { exits, neighbourLinks, getLink, effort } = graph;
  const endCount = exits.length;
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

  function canClose(ends: number[], gainM: number): boolean {
    const first = ends[0];
    const last = ends[ends.length - 1];
    return (
      (first >= endCount ||
        last >= endCount ||
        computeDistance(exits[first], exits[last]) < gainM) &&
      gainM - getCostM(first, last) > MIN_GAIN_M &&
      isExchangeValid(tour, ends)
    );
  }

  /** Links the last of `ends` to `next`, which frees the mate of `next`. */
  function tryLink(ends: number[], next: number, gainM: number): boolean {
    effort.count++;
    ends.push(next, mates[next]);
    if (
      canClose(ends, gainM + mateCostsM[next]) ||
      extendExchange(ends, gainM + mateCostsM[next])
    ) {
      return true;
    }
    ends.pop();
    ends.pop();
    return false;
  }

  function extendExchange(ends: number[], gainM: number): boolean {
    const last = ends[ends.length - 1];
    const depth = ends.length / 2 - 1;
    if (last >= endCount || depth === BREADTH_BY_DEPTH.length) {
      return false;
    }
    const links = neighbourLinks[last];
    let breadth = BREADTH_BY_DEPTH[depth];
    for (let index = 0; index < links.length && breadth > 0; index++) {
      const remainingGainM = gainM - links[index].costM;
      if (remainingGainM > MIN_GAIN_M) {
        const next = getOppositeEnd(links[index], last);
        if (!ends.includes(next)) {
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
        !ends.includes(next) &&
        tryLink(ends, next, remainingGainM)
      ) {
        return true;
      }
    }
    return false;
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
      const ends = [mates[end], end];
      if (extendExchange(ends, mateCostsM[end])) {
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
