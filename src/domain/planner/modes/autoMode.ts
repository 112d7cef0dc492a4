import { computeBounds, rotatePoints } from '../../geometry';
import type { Task } from '../../tasks';
import { computeCurveLength } from '../curves/curve';
import { createAlignedLine } from '../passes/alignedFrame';
import { listEdgeDirections } from '../passes/edgeDirections';
import { coverBounds, repeatLine } from '../passes/straightPasses';
import { PlanningError } from '../PlanningError';
import type { Itinerary } from '../route/leg';
import { findMinimum } from '../selection';
import type { Workspace } from '../workspace';
import { type HeadlandOptions, planWithHeadland } from './headlandPlan';
import { planFixedPasses } from './referenceMode';

/** Covers a field that is too narrow for a headland with passes from end to end. */
function* planNarrowField(
  workspace: Workspace,
  fixedDirectionRad: number | null,
): Task<Itinerary> {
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
    throw new PlanningError(
      'fieldTooNarrow',
      `field contains no pass of implementWidthM ${2 * workspace.halfWidthM}`,
    );
  }
  return yield* planFixedPasses(passes, directionRad, workspace, {
    automaticTurns: true,
    headlandLapCount: null,
  });
}

export function* planAuto(
  workspace: Workspace,
  options: HeadlandOptions,
): Task<Itinerary> {
  const itinerary = yield* planWithHeadland(workspace, options);
  if (itinerary) {
    return itinerary;
  }
  const narrowItinerary = yield* planNarrowField(
    workspace,
    options.directionRad,
  );
  if (options.headlandLapCount !== null) {
    throw new PlanningError(
      'headlandConsumesField',
      `headlandLapCount ${options.headlandLapCount} leaves no inner field`,
    );
  }
  return narrowItinerary;
}
