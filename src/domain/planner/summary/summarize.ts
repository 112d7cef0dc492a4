import type { RouteSegment } from '@furrowline/contracts';
import { computePolylineLength } from '../../geometry';
import type { Task } from '../../tasks';
import { countManualLegs, type Itinerary } from '../route/leg';
import { isWorkingKind } from '../route/segments';
import type { RouteSummary } from '../types';
import type { Workspace } from '../workspace';
import { estimateCoverageRatio } from './coverage';
import { estimateDurationMs } from './duration';

export function* summarizeRoute(
  segments: readonly RouteSegment[],
  { legs, passDirectionRad, headlandLapCount }: Itinerary,
  workspace: Workspace,
): Task<Omit<RouteSummary, 'referenceLengthM'>> {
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
  const swathLines = segments
    .filter(({ kind }) => isWorkingKind(kind))
    .map(({ points }) => points);
  return {
    totalLengthM: sumLengths(({ kind }) => kind !== 'manual'),
    passCount: legs.filter(({ kind }) => kind === 'pass').length,
    passLengthM: sumLengths(({ kind }) => kind === 'pass'),
    headlandLapCount,
    manualConnectionCount: countManualLegs(legs),
    coverageRatio: yield* estimateCoverageRatio(
      swathLines,
      passDirectionRad ?? legs[0].curve[0].angleRad,
      workspace,
    ),
    estimatedDurationMs: estimateDurationMs(
      segments,
      workspace.vehicle,
      lengthsM,
    ),
  };
}
