import type { PathOptions, Point } from '@furrowline/contracts';
import {
  computeBounds,
  createRegion,
  rotatePoints,
  subtractRegion,
} from '../../geometry';
import { scaleProgress, type Task } from '../../tasks';
import { computeCurveLength, createLine } from '../curves/curve';
import { createOutline } from '../headland/outline';
import { coverBounds } from '../passes/straightPasses';
import { PlanningError } from '../PlanningError';
import { computeWorkingLength, type Itinerary } from '../route/leg';
import type { Workspace } from '../workspace';
import { planWithHeadland } from './headlandPlan';
import { planFixedPasses } from './referenceMode';

/** Passes that keep this share of their length have room to turn outside the rectangle. */
const MIN_KEPT_LENGTH_RATIO = 0.99;

/**
 * Fills a rectangle with passes along its long side, turning outside it. Where the
 * field leaves no room for that, the rectangle gets a headland of its own.
 */
export function* planRectangle(
  corners: readonly Point[],
  workspace: Workspace,
  options: PathOptions,
): Task<Itinerary> {
  const { headlandLapCount, workHeadland } = options;
  const [first, second] = [
    createLine(corners[0], corners[1]),
    createLine(corners[0], corners[3]),
  ];
  const directionRad = (first.lengthM >= second.lengthM ? first : second)
    .angleRad;
  const passes = yield* coverBounds(
    computeBounds(rotatePoints(corners, -directionRad)),
    directionRad,
    workspace,
  );
  if (passes.length === 0) {
    throw new PlanningError(
      'rectangleTooSmall',
      `rectangle of ${first.lengthM} by ${second.lengthM} m contains no pass`,
    );
  }
  const itinerary = yield* scaleProgress(
    planFixedPasses(passes, directionRad, workspace, {
      automaticTurns: true,
      headlandLapCount,
    }),
    0,
    0.5,
  );
  const keptLengthM = computeWorkingLength(itinerary.legs);
  if (
    !workHeadland ||
    keptLengthM >= MIN_KEPT_LENGTH_RATIO * computeCurveLength(passes.flat())
  ) {
    return itinerary;
  }
  const obstacles = workspace.region.slice(1);
  const outline = yield* createOutline(
    subtractRegion(createRegion(corners), obstacles),
  );
  const withLaps = yield* scaleProgress(
    planWithHeadland(
      { ...workspace, outline },
      { directionRad, headlandLapCount, workHeadland },
    ),
    0.5,
    1,
  );
  return withLaps?.headlandLapCount ? withLaps : itinerary;
}
