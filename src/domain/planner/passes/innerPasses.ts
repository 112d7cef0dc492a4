import {
  computeBounds,
  computeRegionArea,
  findCentreIntervals,
  findTouchingIntervals,
  mergeIntervals,
  type Region,
  scanBands,
  sumIntervalLengths,
} from '../../geometry';
import { selectLowest } from '../../selection';
import type { Task } from '../../tasks';
import type { Arc } from '../curves/curve';
import type { Outline } from '../headland/outline';
import { simplifyRing } from '../simplification';
import {
  estimateDirectionCostM,
  estimateLayoutCostM,
} from '../objectives/directionCost';
import { assertPassLineCount } from '../limits';
import type { Workspace } from '../workspace';
import {
  listEdgeDirections,
  listMainDirections,
  listUniformDirections,
} from './edgeDirections';
import { alignRegion, createAlignedLine } from './alignedFrame';

/** Parallel lines whose swaths cover a region. */
export interface PassLayout {
  directionRad: number;
  lines: Arc[];
}

const EDGE_DIRECTION_COUNT = 16;
const UNIFORM_DIRECTION_COUNT = 180;
const SHORTLIST_DIRECTION_COUNT = 12;
const SHORTLIST_COST_RATIO = 1.25;
/** A sliver at either side gets no pass of its own if it has at most this share of the region's area. */
const MAX_SLIVER_AREA_RATIO = 0.002;
/** A direction within this angle of a field's parallel sides is replaced by theirs. */
const MAX_SKEW_RAD = 0.1;

const SLIVER_STEP_COUNT = 8;
const ROUNDING_ERROR_M = 0.002;

export interface LayoutOptions {
  /** Direction of the passes; null lets the planner choose. */
  directionRad: number | null;
  maxSliverWidthM: number;
}

/** Returns how far the passes may stay from the region's extreme at `edgeY`; `sign` points into the region. */
function measureSliverWidth(
  region: Region,
  edgeY: number,
  sign: number,
  maxWidthM: number,
): number {
  const stepM = Math.max(maxWidthM, ROUNDING_ERROR_M) / SLIVER_STEP_COUNT;
  const bands = scanBands(region, {
    firstY:
      sign > 0 ? edgeY + stepM / 2 : edgeY - stepM * (SLIVER_STEP_COUNT - 0.5),
    spacingM: stepM,
    count: SLIVER_STEP_COUNT,
    halfWidthM: 0,
  });
  let remainingAreaM2 = MAX_SLIVER_AREA_RATIO * computeRegionArea(region);
  const stepCount = (sign > 0 ? bands : bands.reverse()).filter(band => {
    remainingAreaM2 -= stepM * sumIntervalLengths(findCentreIntervals(band));
    return remainingAreaM2 >= 0;
  }).length;
  return Math.max(ROUNDING_ERROR_M, stepCount * stepM);
}

/** Returns the layouts with the fewest lines along `directionRad`: one flush with each side of the region. */
export function listLayouts(
  source: Region,
  directionRad: number,
  maxSliverWidthM: number,
  workspace: Workspace,
): PassLayout[] {
  const { halfWidthM, spacingM, turnRadiusM } = workspace;
  const region = alignRegion(source, directionRad);
  const { minY, maxY } = computeBounds(region[0]);
  const lowSliverM = measureSliverWidth(region, minY, 1, maxSliverWidthM);
  const highSliverM = measureSliverWidth(region, maxY, -1, maxSliverWidthM);
  const spanM = maxY - minY - 2 * halfWidthM;
  const count =
    1 + Math.max(0, Math.ceil((spanM - lowSliverM - highSliverM) / spacingM));
  assertPassLineCount(count);
  const surplusM = (count - 1) * spacingM - spanM;
  const shifts =
    surplusM > 0
      ? [0, surplusM]
      : [(surplusM * lowSliverM) / (lowSliverM + highSliverM)];
  const extensionM = workspace.outline.toleranceM / 2;
  return shifts.map(shiftM => ({
    directionRad,
    lines: scanBands(region, {
      firstY: minY + halfWidthM - shiftM,
      spacingM,
      count,
      halfWidthM: halfWidthM - ROUNDING_ERROR_M,
    }).flatMap(band =>
      // Driving on through a short gap is cheaper than turning on both sides of it.
      mergeIntervals(findTouchingIntervals(band), 2 * turnRadiusM).map(
        ({ start, end }) =>
          createAlignedLine(
            { start: start - extensionM, end: end + extensionM },
            band.y,
            directionRad,
          ),
      ),
    ),
  }));
}

/** Removes the detail of `region` that does not affect the choice of a direction. */
export function coarsenRegion(region: Region, spacingM: number): Outline {
  const toleranceM = Math.max(
    spacingM / 4,
    Math.sqrt(computeRegionArea(region)) / 300,
  );
  return {
    region: region.map(ring => simplifyRing(ring, toleranceM)),
    toleranceM,
  };
}

/** Returns the directions with the least estimated turning, best first. */
export function shortlistDirections(
  region: Region,
  workspace: Workspace,
): number[] {
  const coarse = coarsenRegion(region, workspace.spacingM);
  const mainDirections = listMainDirections(workspace.outline.region);
  const isSkewed = (directionRad: number): boolean =>
    mainDirections.some(
      mainRad => Math.abs(Math.sin(directionRad - mainRad)) < MAX_SKEW_RAD,
    );
  const otherDirections = [
    ...listEdgeDirections(region, EDGE_DIRECTION_COUNT),
    ...listUniformDirections(UNIFORM_DIRECTION_COUNT),
  ];
  const ranked = selectLowest(
    [
      ...mainDirections,
      ...otherDirections.filter(directionRad => !isSkewed(directionRad)),
    ].map(directionRad => ({
      directionRad,
      costM: estimateDirectionCostM(coarse.region, directionRad, workspace),
    })),
    SHORTLIST_DIRECTION_COUNT,
    ({ costM }) => costM,
  );
  const maxCostM =
    SHORTLIST_COST_RATIO * ranked[0].costM + Math.PI * workspace.turnRadiusM;
  return ranked
    .filter(({ costM }) => costM <= maxCostM)
    .map(({ directionRad }) => directionRad);
}

/** Returns up to `maxCount` layouts for a connected `region`, by ascending estimated cost. */
export function* proposeLayouts(
  region: Region,
  workspace: Workspace,
  { directionRad: fixedDirectionRad, maxSliverWidthM }: LayoutOptions,
  maxCount: number,
): Task<PassLayout[]> {
  yield 0;
  const candidates: { layout: PassLayout; costM: number }[] = [];
  for (const directionRad of fixedDirectionRad === null
    ? shortlistDirections(region, workspace)
    : [fixedDirectionRad]) {
    yield 0;
    for (const layout of listLayouts(
      region,
      directionRad,
      maxSliverWidthM,
      workspace,
    )) {
      yield 0;
      candidates.push({
        layout,
        costM: estimateLayoutCostM(layout.lines, workspace),
      });
    }
  }
  return selectLowest(candidates, maxCount, ({ costM }) => costM).map(
    ({ layout }) => layout,
  );
}
