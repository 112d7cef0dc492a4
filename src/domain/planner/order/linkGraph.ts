import Flatbush from 'flatbush';
import { computeDistance } from '../../geometry';
import type { Task } from '../../tasks';
import type { Connector } from '../connections/connector';
import { estimateConnectionCostM } from '../connections/directConnection';
import {
  computeEndPose,
  type Curve,
  flipPose,
  type Pose,
} from '../curves/curve';
import {
  computeManualCostM,
  computeSeparationCostM,
} from '../objectives/connectionCost';
import { selectLowest } from '../selection';

/** The connection between two pass ends. Its cost is a lower bound until it is resolved. */
export interface Link {
  lowEnd: number;
  highEnd: number;
  costM: number;
  isResolved: boolean;
  /** From `lowEnd` to `highEnd`; null on a resolved link means a manual connection. */
  curve: Curve | null;
}

/** Pass `index` has the ends `2 * index` (its start) and `2 * index + 1`, so `end ^ 1` is the other end. */
export interface LinkGraph {
  /** The pose in which the machine leaves each end. */
  exits: Pose[];
  /** The cheapest links of each end. */
  neighbourLinks: Link[][];
  getLink: (firstEnd: number, secondEnd: number) => Link;
  resolveLink: (link: Link) => Task<void>;
}

const NEIGHBOUR_COUNT = 10;

export function getOppositeEnd(link: Link, end: number): number {
  return link.lowEnd + link.highEnd - end;
}

/** Considers the `nearEndCount` nearest ends of each end. Without a `connector`, every link is manual. */
export function* createLinkGraph(
  passes: readonly Curve[],
  connector: Connector | null,
  nearEndCount: number,
): Task<LinkGraph> {
  const exits = passes.flatMap(pass => [
    flipPose(pass[0]),
    computeEndPose(pass),
  ]);
  const entries = exits.map(flipPose);
  const links = new Map<number, Link>();

  function getLink(firstEnd: number, secondEnd: number): Link {
    const lowEnd = firstEnd < secondEnd ? firstEnd : secondEnd;
    const highEnd = firstEnd + secondEnd - lowEnd;
    const key = lowEnd * exits.length + highEnd;
    let link = links.get(key);
    if (!link) {
      const separationM = computeDistance(exits[lowEnd], exits[highEnd]);
      const costM = connector
        ? estimateConnectionCostM(exits[lowEnd], entries[highEnd], connector) +
          computeSeparationCostM(separationM)
        : separationM;
      link = { lowEnd, highEnd, costM, isResolved: !connector, curve: null };
      links.set(key, link);
    }
    return link;
  }

  function* resolveLink(link: Link): Task<void> {
    if (link.isResolved || !connector) {
      return;
    }
    const connection = yield* connector.connectExits(
      exits[link.lowEnd],
      exits[link.highEnd],
    );
    const separationM = computeDistance(
      exits[link.lowEnd],
      exits[link.highEnd],
    );
    link.costM = connection
      ? connection.costM + computeSeparationCostM(separationM)
      : computeManualCostM(separationM);
    link.curve = connection?.curve ?? null;
    link.isResolved = true;
  }

  const tree = new Flatbush(exits.length);
  exits.forEach(({ x, y }) => tree.add(x, y));
  tree.finish();
  const neighbourLinks: Link[][] = [];
  for (let end = 0; end < exits.length; end++) {
    yield end / exits.length;
    const nearLinks = tree
      .neighbors(exits[end].x, exits[end].y, nearEndCount)
      .filter(other => other >> 1 !== end >> 1)
      .map(other => getLink(end, other));
    neighbourLinks.push(
      selectLowest(nearLinks, NEIGHBOUR_COUNT, link => link.costM),
    );
  }
  return { exits, neighbourLinks, getLink, resolveLink };
}
