import Flatbush from 'flatbush';
import { computeDistance } from '../../geometry';
import { selectLowest } from '../../selection';
import type { Task } from '../../tasks';
import type { Connector } from '../connections/connector';
import {
  type Connection,
  estimateConnectionCostM,
  findDirectConnection,
} from '../connections/directConnection';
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

/** The connection between two pass ends. Its cost is a lower bound until it is resolved. */
export interface Link {
  lowEnd: number;
  highEnd: number;
  costM: number;
  isResolved: boolean;
  /** The direct connection is missing or too costly, so the next refinement plans a transit. */
  needsTransit: boolean;
  /** From `lowEnd` to `highEnd`; null on a resolved link means a manual connection. */
  connection: Connection | null;
}

/** Pass `index` has the ends `2 * index` (its start) and `2 * index + 1`, so `end ^ 1` is the other end. */
export interface LinkGraph {
  /** The pose in which the machine leaves each end. */
  exits: Pose[];
  /** The cheapest links of each end. */
  neighbourLinks: Link[][];
  getLink: (firstEnd: number, secondEnd: number) => Link;
  /** Raises the link's cost toward its true value; two calls resolve any link. */
  refineLink: (link: Link) => Task<void>;
  /** Work done on this graph so far, in units of one trial exchange. */
  effort: { count: number };
}

const NEIGHBOUR_COUNT = 10;
const MIN_TRANSIT_DETOUR_RADII = 4;
const TURN_EFFORT = 15;
const TRANSIT_EFFORT = 300;
export const ENDS_PER_STEP = 16;

export function getOppositeEnd(link: Link, end: number): number {
  return link.lowEnd + link.highEnd - end;
}

/**
 * Considers the `nearEndCount` nearest ends of each end. Without a `connector`, every link is manual.
 * A link also costs the difference between the `stageCostsM` of its two passes.
 */
export function* createLinkGraph(
  passes: readonly Curve[],
  stageCostsM: readonly number[],
  connector: Connector | null,
  nearEndCount: number,
): Task<LinkGraph> {
  const exits = passes.flatMap(pass => [
    flipPose(pass[0]),
    computeEndPose(pass),
  ]);
  const entries = exits.map(flipPose);
  const effort = { count: 0 };
  const links = new Map<number, Link>();

  function computePenaltyM(firstEnd: number, secondEnd: number): number {
    return (
      computeSeparationCostM(
        computeDistance(exits[firstEnd], exits[secondEnd]),
      ) + Math.abs(stageCostsM[firstEnd >> 1] - stageCostsM[secondEnd >> 1])
    );
  }

  function getLink(firstEnd: number, secondEnd: number): Link {
    const lowEnd = firstEnd < secondEnd ? firstEnd : secondEnd;
    const highEnd = firstEnd + secondEnd - lowEnd;
    const key = lowEnd * exits.length + highEnd;
    let link = links.get(key);
    if (!link) {
      const costM = connector
        ? estimateConnectionCostM(exits[lowEnd], entries[highEnd], connector) +
          computePenaltyM(lowEnd, highEnd)
        : computeDistance(exits[lowEnd], exits[highEnd]);
      link = {
        lowEnd,
        highEnd,
        costM,
        isResolved: !connector,
        needsTransit: false,
        connection: null,
      };
      links.set(key, link);
    }
    return link;
  }

  function* refineLink(link: Link): Task<void> {
    if (link.isResolved || !connector) {
      return;
    }
    const { lowEnd, highEnd, needsTransit } = link;
    effort.count += needsTransit ? TRANSIT_EFFORT : TURN_EFFORT;
    const connection = needsTransit
      ? yield* connector.improveConnection(
          exits[lowEnd],
          exits[highEnd],
          link.connection,
        )
      : findDirectConnection(exits[lowEnd], entries[highEnd], connector);
    const costM =
      (connection?.costM ??
        computeManualCostM(computeDistance(exits[lowEnd], exits[highEnd]))) +
      computePenaltyM(lowEnd, highEnd);
    const minTransitCostM =
      link.costM + MIN_TRANSIT_DETOUR_RADII * connector.turnRadiusM;
    link.isResolved = needsTransit || costM <= minTransitCostM;
    link.needsTransit = !link.isResolved;
    link.costM = link.isResolved ? costM : minTransitCostM;
    link.connection = connection;
  }

  const tree = new Flatbush(exits.length);
  exits.forEach(({ x, y }) => tree.add(x, y));
  tree.finish();
  const neighbourLinks: Link[][] = [];
  for (let end = 0; end < exits.length; end++) {
    if (end % ENDS_PER_STEP === 0) {
      yield end / exits.length;
    }
    const nearLinks = tree
      .neighbors(exits[end].x, exits[end].y, nearEndCount)
      .filter(other => other >> 1 !== end >> 1)
      .map(other => getLink(end, other));
    neighbourLinks.push(
      selectLowest(nearLinks, NEIGHBOUR_COUNT, link => link.costM),
    );
  }
  return { exits, neighbourLinks, getLink, refineLink, effort };
}
