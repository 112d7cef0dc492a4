import { scaleProgress, type Task } from '../../tasks';
import type { Connector } from '../connections/connector';
import { type Curve, invertCurve, type Pose } from '../curves/curve';
import { createConnectionLeg, type Leg } from '../route/leg';
import { findMinimum } from '../selection';
import type { Workspace } from '../workspace';
import { createLinkGraph, type LinkGraph } from './linkGraph';
import { improveTour } from './localSearch';
import { buildNearestNeighbourTour } from './nearestNeighbour';

export interface OrderOptions {
  /** Null leaves every turn to the operator. */
  connector: Connector | null;
  /** Begins at the start of the first of the passes, unless that needs a manual turn. */
  isStartFixed: boolean;
  /** The cost of ending the last pass at `exit`. */
  computeFinishCostM?: (exit: Pose) => number;
}

export interface OrderedPasses {
  legs: Leg[];
  /** The cost of all connections. */
  costM: number;
}

const MOVED_START_COST_M = 1000;
const MAX_NEAR_END_COUNT = 96;
/** With more passes, the end that a tour is built from hardly affects its cost. */
const MAX_MULTI_START_PASS_COUNT = 40;

function buildLegs(
  passes: readonly Curve[],
  entries: number[],
  graph: LinkGraph,
  workspace: Workspace,
): Leg[] {
  return entries.flatMap((entry, index) => {
    const curve = passes[entry >> 1];
    const pass: Leg = {
      kind: 'pass',
      curve: entry % 2 === 0 ? curve : invertCurve(curve),
    };
    if (index === 0) {
      return [pass];
    }
    const link = graph.getLink(entries[index - 1] ^ 1, entry);
    const connection =
      link.curve && link.lowEnd === entry
        ? invertCurve(link.curve)
        : link.curve;
    return [createConnectionLeg(connection, workspace), pass];
  });
}

/** Orders and connects `passes`, which are listed from one side of the field to the other. */
export function* orderPasses(
  passes: readonly Curve[],
  workspace: Workspace,
  { connector, isStartFixed, computeFinishCostM = () => 0 }: OrderOptions,
): Task<OrderedPasses> {
  if (passes.length === 0) {
    return { legs: [], costM: 0 };
  }
  const skipCount = Math.ceil((2 * workspace.turnRadiusM) / workspace.spacingM);
  const nearEndCount = Math.min(MAX_NEAR_END_COUNT, 2 * skipCount + 8);
  const graph = yield* scaleProgress(
    createLinkGraph(passes, connector, nearEndCount),
    0,
    0.3,
  );
  const terminalCosts = {
    startCostsM: graph.exits.map((_, end) =>
      isStartFixed && end !== 0 ? MOVED_START_COST_M : 0,
    ),
    finishCostsM: graph.exits.map(computeFinishCostM),
  };
  const lastEnd = graph.exits.length - 1;
  const isMultiStart =
    !isStartFixed &&
    (workspace.entrance !== null ||
      passes.length <= MAX_MULTI_START_PASS_COUNT);
  const tours = [];
  for (const firstEntry of isMultiStart ? [0, 1, lastEnd - 1, lastEnd] : [0]) {
    const entries = yield* scaleProgress(
      buildNearestNeighbourTour(graph, firstEntry),
      0.3,
      0.5,
    );
    tours.push(
      yield* scaleProgress(improveTour(graph, entries, terminalCosts), 0.5, 1),
    );
  }
  const { entries, costM } = findMinimum(tours, tour => tour.costM)!;
  return { legs: buildLegs(passes, entries, graph, workspace), costM };
}
