import type { Point, RouteSegment } from '@furrowline/contracts';
import type { Task } from '../../tasks';
import { computeCurveLength, splitByGear } from '../curves/curve';
import { sampleCurve } from '../curves/sampling';
import { isWorkingKind, type Leg } from './leg';

/** A shorter connection joins poses that already coincide. */
const MIN_SEGMENT_LENGTH_M = 0.001;
const ARCS_PER_STEP = 800;

/** Returns one segment for each gear that `leg` is driven in. */
export function* sampleLeg(
  { kind, curve }: Leg,
  passNumber: number,
): Task<RouteSegment[]> {
  const segments: RouteSegment[] = [];
  for (const run of splitByGear(curve)) {
    const points: Point[] = [];
    for (let index = 0; index < run.length; index += ARCS_PER_STEP) {
      yield 0;
      points.pop();
      sampleCurve(run.slice(index, index + ARCS_PER_STEP)).forEach(point =>
        points.push(point),
      );
    }
    if (computeCurveLength(run) >= MIN_SEGMENT_LENGTH_M) {
      segments.push({ kind, reverse: run[0].lengthM < 0, passNumber, points });
    }
  }
  return segments;
}

export function createManualSegment(start: Point, end: Point): RouteSegment {
  return {
    kind: 'manual',
    reverse: false,
    passNumber: 0,
    points: [start, end].map(({ x, y }) => ({ x, y })),
  };
}

export function* buildSegments(legs: readonly Leg[]): Task<RouteSegment[]> {
  const segments: RouteSegment[] = [];
  let passCount = 0;
  let position: Point | undefined;
  for (let index = 0; index < legs.length; index++) {
    yield index / legs.length;
    const leg = legs[index];
    const legSegments =
      leg.kind === 'manual'
        ? [createManualSegment(position!, legs[index + 1].curve[0])]
        : yield* sampleLeg(leg, isWorkingKind(leg.kind) ? ++passCount : 0);
    for (const segment of legSegments) {
      // Removes the rounding error between consecutive curves.
      segment.points[0] = position ?? segment.points[0];
      position = segment.points[segment.points.length - 1];
      segments.push(segment);
    }
  }
  return segments;
}
