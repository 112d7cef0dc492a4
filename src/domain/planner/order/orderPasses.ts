import { findMinimum } from '../../selection';
import { scaleProgress, type Task } from '../../tasks';
import type { Connector } from '../connections/connector';
import {
  computeCurveLength,
  type Curve,
  invertCurve,
  type Pose,
} from '../curves/curve';
import { createConnectionLeg, type Leg } from '../route/leg';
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
const STAGE_CHANGE_COST_M = 1000;
const CONVERGED_COST_M = 0.1;
const MAX_NEAR_END_COUNT = 96;
/** No further tour is built once this much effort is spent. Unlike a time limit, it keeps the result deterministic. */
const MULTI_START_EFFORT_BUDGET = 14_000;
/** Links tried at each depth of an exchange. */
const BROAD_SEARCH_BREADTHS = [10, 6, 3, 2];
const SHALLOW_SEARCH_BREADTHS = [10, 5, 2];
const DEEP_SEARCH_BREADTHS = [5, 3, 2, 2, 1, 1, 1, 1];
const MIN_DEEP_SEARCH_PASS_COUNT = 16;
const MIN_STAGGER_M = 0.05;

/** Among many staggered pass ends, shallow searches followed by a deep one find a shorter tour, with less effort, than broad ones. */
function needsDeepSearch(passes: readonly Curve[]): boolean {
  const firstLengthM = computeCurveLength(passes[0]);
  return (
    passes.length >= MIN_DEEP_SEARCH_PASS_COUNT &&
    passes.some(
      pass => Math.abs(computeCurveLength(pass) - firstLengthM) > MIN_STAGGER_M,
    )
  );
}

function* buildLegs(
  passes: readonly Curve[],
  entries: number[],
  graph: LinkGraph,
  workspace: Workspace,
): Task<Leg[]> {
  const legs: Leg[] = [];
  for (let index = 0; index < entries.length; index++) {
    yield 1;
    const entry = entries[index];
    if (index > 0) {
      const { connection, lowEnd } = graph.getLink(
        entries[index - 1] ^ 1,
        entry,
      );
      const curve = connection?.curve ?? null;
      legs.push(
        createConnectionLeg(
          curve && lowEnd === entry ? invertCurve(curve) : curve,
          workspace,
        ),
      );
    }
    const pass = passes[entry >> 1];
    legs.push({
      kind: 'pass',
      curve: entry % 2 === 0 ? pass : invertCurve(pass),
    });
  }
  return legs;
}

/** Orders and connects passes, one stage after another. Each stage lists its passes from one side to the other. */
export function* orderPasses(
  stages: readonly (readonly Curve[])[],
  workspace: Workspace,
  { connector, isStartFixed, computeFinishCostM = () => 0 }: OrderOptions,
): Task<OrderedPasses> {
  const passes = stages.flat();
  const stageCostsM = stages.flatMap((stage, index) =>
    stage.map(() => index * STAGE_CHANGE_COST_M),
  );
  if (passes.length === 0) {
    return { legs: [], costM: 0 };
  }
  const skipCount = Math.ceil((2 * workspace.turnRadiusM) / workspace.spacingM);
  const nearEndCount = Math.min(MAX_NEAR_END_COUNT, 2 * skipCount + 8);
  const graph = yield* scaleProgress(
    createLinkGraph(passes, stageCostsM, connector, nearEndCount),
    0,
    0.3,
  );
  const terminalCosts = {
    startCostsM: graph.exits.map((_, end) =>
      isStartFixed && end !== 0 ? MOVED_START_COST_M : stageCostsM[end >> 1],
    ),
    finishCostsM: graph.exits.map(
      (exit, end) =>
        computeFinishCostM(exit) +
        stageCostsM[passes.length - 1] -
        stageCostsM[end >> 1],
    ),
  };
  const lastEnd = graph.exits.length - 1;
  const isDeepSearch = needsDeepSearch(passes);
  const breadths = isDeepSearch
    ? SHALLOW_SEARCH_BREADTHS
    : BROAD_SEARCH_BREADTHS;

  const tours: { entries: number[]; costM: number }[] = [];
  for (const firstEntry of isStartFixed ? [0] : [0, lastEnd, 1, lastEnd - 1]) {
    const hasConverged =
      tours.length > 1 &&
      Math.abs(tours[0].costM - tours[1].costM) < CONVERGED_COST_M;
    if (hasConverged || graph.effort.count > MULTI_START_EFFORT_BUDGET) {
      break;
    }
    const entries = yield* scaleProgress(
      buildNearestNeighbourTour(graph, firstEntry),
      0.3,
      0.5,
    );
    tours.push(
      yield* scaleProgress(
        improveTour(graph, entries, terminalCosts, breadths),
        0.5,
        0.8,
      ),
    );
  }
  const bestTour = findMinimum(tours, tour => tour.costM)!;
  const { entries, costM } = isDeepSearch
    ? yield* scaleProgress(
        improveTour(
          graph,
          bestTour.entries,
          terminalCosts,
          DEEP_SEARCH_BREADTHS,
        ),
        0.8,
        1,
      )
    : bestTour;
  return { legs: yield* buildLegs(passes, entries, graph, workspace), costM };
}
