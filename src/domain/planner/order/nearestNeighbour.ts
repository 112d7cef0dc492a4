import { computeDistance } from '../../geometry';
import { findMinimum, selectLowest } from '../../selection';
import type { Task } from '../../tasks';
import {
  ENDS_PER_STEP,
  getOppositeEnd,
  type Link,
  type LinkGraph,
} from './linkGraph';

const DISTANT_CANDIDATE_COUNT = 6;

/** Refines `links` in order of their lower bounds until the cheapest is known. Transits wait: the local search removes most. */
function* findCheapestLink(
  graph: LinkGraph,
  links: Link[],
): Task<Link | undefined> {
  let cheapest = findMinimum(links, link => link.costM);
  while (cheapest && !cheapest.isResolved && !cheapest.needsTransit) {
    yield* graph.refineLink(cheapest);
    cheapest = findMinimum(links, link => link.costM);
  }
  return cheapest;
}

/** Returns the end by which each pass is entered, always continuing with the cheapest unworked pass. */
export function* buildNearestNeighbourTour(
  graph: LinkGraph,
  firstEntry: number,
): Task<number[]> {
  const { exits } = graph;
  const unworkedEnds = new Set(exits.keys());
  const entries = [firstEntry];
  while (entries.length < exits.length / 2) {
    if (entries.length % ENDS_PER_STEP === 0) {
      yield (2 * entries.length) / exits.length;
    }
    const exit = entries[entries.length - 1] ^ 1;
    unworkedEnds.delete(exit);
    unworkedEnds.delete(exit ^ 1);
    let link = yield* findCheapestLink(
      graph,
      graph.neighbourLinks[exit].filter(near =>
        unworkedEnds.has(getOppositeEnd(near, exit)),
      ),
    );
    if (!link) {
      const ends = selectLowest(
        [...unworkedEnds],
        DISTANT_CANDIDATE_COUNT,
        end => computeDistance(exits[exit], exits[end]),
      );
      link = yield* findCheapestLink(
        graph,
        ends.map(end => graph.getLink(exit, end)),
      );
    }
    entries.push(getOppositeEnd(link!, exit));
  }
  return entries;
}
