import { computeBounds, rotatePoints } from '../../geometry';
import { findMinimum } from '../../selection';
import type { Task } from '../../tasks';
import { computeCurveLength } from '../curves/curve';
import { createAlignedLine } from '../passes/alignedFrame';
import { listEdgeDirections } from '../passes/edgeDirections';
import { coverBounds, repeatLine } from '../passes/straightPasses';
import { PlanningError } from '../PlanningError';
import type { Itinerary } from '../route/leg';
import { measureCoverage } from '../summary/summarize';
import type { Workspace } from '../workspace';
import { type HeadlandOptions, planWithHeadland } from './headlandPlan';
import { planFixedPasses } from './referenceMode';

const MIN_COVERAGE_GAIN_RATIO = 0.05;

/** Returns `fallback` only if it covers `MIN_COVERAGE_GAIN_RATIO` more of the field than `preferred`. */
function* selectByCoverage(
  preferred: Itinerary,
  fallback: Itinerary,
  workspace: Workspace,
): Task<Itinerary> {
  const gainRatio =
    (yield* measureCoverage(fallback, workspace)) -
    (yield* measureCoverage(preferred, workspace));
  return gainRatio > MIN_COVERAGE_GAIN_RATIO ? fallback : preferred;
}

/** Covers a field that is too narrow for a headland with passes from end to end. */
function* planNarrowField(
  workspace: Workspace,
  fixedDirectionRad: number | null,
): Task<Itinerary | null> {
  const directionRad =
    fixedDirectionRad ?? listEdgeDirections(workspace.outline.region, 1)[0];
  const bounds = computeBounds(
    rotatePoints(workspace.region[0], -directionRad),
  );
  const centreLine = createAlignedLine(
    { start: 0, end: 1 },
    (bounds.minY + bounds.maxY) / 2,
    directionRad,
  );
  const passes = findMinimum(
    [
      yield* coverBounds(bounds, directionRad, workspace),
      yield* repeatLine(centreLine, false, workspace),
    ],
    candidate => -computeCurveLength(candidate.flat()),
  )!;
  if (passes.length === 0) {
    return null;
  }
  const planTurns = (automaticTurns: boolean): Task<Itinerary> =>
    planFixedPasses(passes, directionRad, workspace, {
      automaticTurns,
      headlandLapCount: null,
    });
  return yield* selectByCoverage(
    yield* planTurns(true),
    yield* planTurns(false),
    workspace,
  );
}

export function* planAuto(
  workspace: Workspace,
  options: HeadlandOptions,
): Task<Itinerary> {
  const itinerary = yield* planWithHeadland(workspace, options);
  const hasMissingLaps =
    itinerary &&
    options.workHeadland &&
    options.headlandLapCount === null &&
    itinerary.headlandLapCount * workspace.spacingM < itinerary.headlandWidthM;
  if (itinerary && !hasMissingLaps) {
    return itinerary;
  }
  const withoutLaps = yield* planNarrowField(workspace, options.directionRad);
  if (itinerary) {
    return withoutLaps
      ? yield* selectByCoverage(itinerary, withoutLaps, workspace)
      : itinerary;
  }
  if (!withoutLaps) {
    throw new PlanningError(
      'fieldTooNarrow',
      `field contains no pass of implementWidthM ${2 * workspace.halfWidthM}`,
    );
  }
  if (options.headlandLapCount !== null) {
    throw new PlanningError(
      'headlandConsumesField',
      `headlandLapCount ${options.headlandLapCount} leaves no inner field`,
    );
  }
  return withoutLaps;
}
