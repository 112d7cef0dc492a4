import type { RouteSegment } from '@furrowline/contracts';
import { computePolylineLength } from '../../geometry';
import type { Task } from '../../tasks';
import { countManualLegs, isWorkingKind, type Itinerary } from '../route/leg';
import { buildSegments } from '../route/segments';
import type { RouteSummary } from '../types';
import type { Workspace } from '../workspace';
import { estimateCoverageRatio } from './coverage';
import { estimateDurationMs } from './duration';

/** Returns the share of the field that `itinerary` works; `segments` saves sampling it again. */
export function* measureCoverage(
  { legs, passDirectionRad }: Itinerary,
  workspace: Workspace,
  segments?: readonly RouteSegment[],
): Task<number> {
  const swathLines = (segments ?? (yield* buildSegments(legs)))
    .filter(({ kind }) => isWorkingKind(kind))
    .map(({ points }) => points);
  return yield* estimateCoverageRatio(
    swathLines,
    passDirectionRad ?? legs[0].curve[0].angleRad,
    workspace,
  );
}

export function* summarizeRoute(
  segments: readonly RouteSegment[],
  itinerary: Itinerary,
  workspace: Workspace,
): Task<Omit<RouteSummary, 'referenceLengthM'>> {
  const { legs, headlandLapCount } = itinerary;
  const lengthsM: number[] = [];
  for (const { points } of segments) {
    yield 0;
    lengthsM.push(computePolylineLength(points));
  }
  const sumLengths = (isCounted: (segment: RouteSegment) => boolean): number =>
    segments.reduce(
      (sumM, segment, index) =>
        sumM + (isCounted(segment) ? lengthsM[index] : 0),
      0,
    );

  return {
    totalLengthM: sumLengths(({ kind }) => kind !== 'manual'),
    passCount: legs.filter(({ kind }) => kind === 'pass').length,
    passLengthM: sumLengths(({ kind }) => kind === 'pass'),
    headlandLapCount,
    manualConnectionCount: countManualLegs(legs),
    coverageRatio: yield* measureCoverage(itinerary, workspace, segments),
    estimatedDurationMs: estimateDurationMs(
      segments,
      workspace.vehicle,
      lengthsM,
    ),
  };
}
