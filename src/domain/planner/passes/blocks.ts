import {
  computeBounds,
  computeRegionArea,
  intersectRegions,
  listBoundsCorners,
  offsetRegion,
  type Region,
  rotatePoints,
  splitRegion,
  subtractRegion,
} from '../../geometry';
import { findMinimum } from '../../selection';
import type { Task } from '../../tasks';
import type { Arc } from '../curves/curve';
import { estimateDirectionCostM } from '../objectives/directionCost';
import type { Workspace } from '../workspace';
import { listEdgeDirections, listSides } from './edgeDirections';
import { coarsenRegion } from './innerPasses';

/** A connected area that is worked in one direction; null leaves the direction open. */
export interface Block {
  region: Region;
  directionRad: number | null;
}

interface Cut {
  halfPlane: Region;
  directionRad: number;
  armAreaM2: number;
  /** Whether the arm, and not the rest, is worked parallel to the cut. */
  isArmParallel: boolean;
  costM: number;
}

const CUT_SIDE_COUNT = 8;
const MAX_CUT_COUNT = 2;
const MIN_ARM_LENGTH_RADII = 6;
/** A second direction must save this share of the turning, besides the transit between the blocks. */
const MIN_SAVING_RATIO = 0.12;
const TRANSIT_COST_RADII = 12;
/** Keeps rounding from leaving slivers along the edges that an arm shares with its region. */
const ROUNDING_MARGIN_M = 0.005;

function estimateBlockCostM(region: Region, workspace: Workspace): number {
  return Math.min(
    ...listEdgeDirections(region, CUT_SIDE_COUNT).map(directionRad =>
      estimateDirectionCostM(region, directionRad, workspace),
    ),
  );
}

/** Returns a rectangle over the part of `region` that is more than `marginM` beyond the line of `side`, if it is `minLengthM` deep. */
function createHalfPlane(
  region: Region,
  side: Arc,
  marginM: number,
  minLengthM: number,
): Region | null {
  const { minX, minY, maxX } = computeBounds(
    rotatePoints(region[0], -side.angleRad),
  );
  const cutY = rotatePoints([side], -side.angleRad)[0].y - marginM;
  const bounds = { minX: minX - 1, minY: minY - 1, maxX: maxX + 1, maxY: cutY };
  return cutY - minY < minLengthM
    ? null
    : [rotatePoints(listBoundsCorners(bounds), side.angleRad)];
}

function removeArm(region: Region, arm: Region): Region {
  return subtractRegion(region, offsetRegion(arm, ROUNDING_MARGIN_M));
}

function* findBestCut(
  source: Region,
  workspace: Workspace,
): Task<Cut | undefined> {
  const { turnRadiusM, spacingM } = workspace;
  const { region, toleranceM } = coarsenRegion(source, spacingM);
  const cuts: Cut[] = [];
  for (const side of listSides([region[0]]).slice(0, CUT_SIDE_COUNT)) {
    yield 0;
    const halfPlane = createHalfPlane(
      region,
      side,
      1.1 * toleranceM,
      MIN_ARM_LENGTH_RADII * turnRadiusM,
    );
    for (const arm of halfPlane
      ? splitRegion(intersectRegions(region, halfPlane)).slice(-2)
      : []) {
      yield 0;
      const rest = removeArm(region, arm);
      for (const [parallel, free] of [
        [arm, rest],
        [rest, arm],
      ]) {
        cuts.push({
          halfPlane: halfPlane!,
          directionRad: side.angleRad,
          armAreaM2: computeRegionArea(arm),
          isArmParallel: parallel === arm,
          costM:
            estimateDirectionCostM(parallel, side.angleRad, workspace) +
            estimateBlockCostM(free, workspace),
        });
      }
    }
  }
  const best = findMinimum(cuts, cut => cut.costM);
  return best &&
    best.costM + TRANSIT_COST_RADII * turnRadiusM <
      (1 - MIN_SAVING_RATIO) * estimateBlockCostM(region, workspace)
    ? best
    : undefined;
}

/**
 * Cuts the arms off a connected `region` where that saves many turns. Returns stages of blocks, the
 * last to be worked first: passes end at a cut only on the side that is worked earlier, so no turn
 * runs over worked ground.
 */
export function* splitIntoBlocks(
  region: Region,
  workspace: Workspace,
  maxCutCount = MAX_CUT_COUNT,
): Task<Block[][]> {
  const cut =
    maxCutCount > 0 ? yield* findBestCut(region, workspace) : undefined;
  const arm =
    cut &&
    findMinimum(splitRegion(intersectRegions(region, cut.halfPlane)), part =>
      Math.abs(computeRegionArea(part) - cut.armAreaM2),
    );
  if (!cut || !arm) {
    return [[{ region, directionRad: null }]];
  }
  yield 0;
  const rest = removeArm(region, arm);
  const [parallel, free] = (cut.isArmParallel ? [arm, rest] : [rest, arm]).map(
    splitRegion,
  );
  return free.length === 1
    ? [
        parallel.map(part => ({
          region: part,
          directionRad: cut.directionRad,
        })),
        ...(yield* splitIntoBlocks(free[0], workspace, maxCutCount - 1)),
      ]
    : [[{ region, directionRad: null }]];
}
