import { type Region, splitRegion } from '../../geometry';
import { findMinimum } from '../../selection';
import { scaleProgress, type Task } from '../../tasks';
import type { Curve } from '../curves/curve';
import { clipCurve } from '../footprint/clipCurve';
import { computePassCostM } from '../objectives/directionCost';
import type { OrderedPasses } from '../order/orderPasses';
import type { Itinerary } from '../route/leg';
import type { Workspace } from '../workspace';
import { splitIntoBlocks } from './blocks';
import {
  type LayoutOptions,
  type PassLayout,
  proposeLayouts,
} from './innerPasses';

const MAX_LAYOUT_COUNT = 3;
/** Layouts are compared by their true cost until this many passes have been ordered. */
const ORDERED_PASS_BUDGET = 30;

/** Returns the ranked layouts of each block, by stage in working order. */
function* proposeStages(
  innerRegion: Region,
  options: LayoutOptions,
  workspace: Workspace,
): Task<PassLayout[][][]> {
  const stages: PassLayout[][][] = [[]];
  for (const part of splitRegion(innerRegion).reverse()) {
    const blockStages =
      options.directionRad === null
        ? yield* splitIntoBlocks(part, workspace)
        : [[{ region: part, directionRad: options.directionRad }]];
    for (let index = 0; index < blockStages.length; index++) {
      stages[index] ??= [];
      for (const { region, directionRad } of blockStages[index]) {
        stages[index].push(
          yield* proposeLayouts(
            region,
            workspace,
            { ...options, directionRad },
            MAX_LAYOUT_COUNT,
          ),
        );
      }
    }
  }
  return stages.reverse();
}

/** Orders the top-ranked pass layouts of `innerRegion` with `orderStages`, and returns the cheapest. */
export function* selectLayout(
  innerRegion: Region,
  options: LayoutOptions,
  workspace: Workspace,
  orderStages: (stages: Curve[][]) => Task<OrderedPasses>,
): Task<Pick<Itinerary, 'legs' | 'passDirectionRad'>> {
  const proposals = yield* proposeStages(innerRegion, options, workspace);
  const blocks = proposals.flat();
  const lineCount = blocks.reduce(
    (count, [first]) => count + first.lines.length,
    0,
  );
  const layoutCount = Math.min(
    Math.max(1, ...blocks.map(ranked => ranked.length)),
    Math.ceil(ORDERED_PASS_BUDGET / lineCount),
  );
  const candidates = [];
  for (let rank = 0; rank < layoutCount; rank++) {
    const layouts = proposals.map(stage =>
      stage.map(ranked => ranked[Math.min(rank, ranked.length - 1)]),
    );
    const stages: Curve[][] = [];
    for (const stage of layouts) {
      const passes: Curve[] = [];
      for (const line of stage.flatMap(layout => layout.lines)) {
        passes.push(...(yield* clipCurve([line], workspace.freeSpace)));
      }
      stages.push(passes);
    }
    const { legs, costM } = yield* scaleProgress(
      orderStages(stages),
      rank / layoutCount,
      (rank + 1) / layoutCount,
    );
    candidates.push({
      legs,
      passDirectionRad:
        findMinimum(layouts.flat(), layout => -computePassCostM(layout.lines))
          ?.directionRad ?? null,
      costM: costM + computePassCostM(stages.flat(2)),
    });
  }
  return findMinimum(candidates, candidate => candidate.costM)!;
}
