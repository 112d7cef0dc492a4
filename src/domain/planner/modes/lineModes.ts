import type { LatLon, PathDefinition, Point } from '@furrowline/contracts';
import { computeDestination, computeDistanceM } from '../../geodesy/geodesic';
import {
  computeBounds,
  computePolylineLength,
  computeSegmentDistance,
} from '../../geometry';
import { scaleProgress, type Task } from '../../tasks';
import { createLine, type Curve } from '../curves/curve';
import { MIN_PASS_LENGTH_M } from '../footprint/clipCurve';
import { assertCurvedLength } from '../limits';
import { repeatCurve } from '../passes/curvedPasses';
import { repeatLine } from '../passes/straightPasses';
import { isReplayedPath } from '../pathKinds';
import { PlanningError } from '../PlanningError';
import { joinForwardRuns, splitIntoGearRuns } from '../recording/gearRuns';
import type { Itinerary } from '../route/leg';
import type { Workspace } from '../workspace';
import { planFixedPasses } from './referenceMode';
import { planReplay } from './replayMode';

/** A line from a neighbouring field can be repeated into this one; a more distant one was chosen by mistake. */
const MAX_LINE_DISTANCE_M = 1000;
/** The route's plane does not represent more distant positions. */
const MAX_PROJECTED_DISTANCE_M = 300_000;
const POINTS_PER_STEP = 2000;

/** Returns the line that a path of any mode but `auto` and `rectangle` repeats or replays. */
export function getReferenceLine({
  mode,
  pointA,
  pointB,
  headingDeg,
  lengthM,
  sourcePoints,
}: PathDefinition): LatLon[] {
  if (mode === 'straight' && pointA && pointB) {
    return [pointA, pointB];
  }
  if (mode === 'aplus' && pointA && headingDeg !== null && lengthM !== null) {
    return [pointA, computeDestination(pointA, headingDeg, lengthM)];
  }
  if (mode !== 'straight' && mode !== 'aplus' && sourcePoints.length >= 2) {
    return sourcePoints;
  }
  throw new PlanningError(
    'missingPoints',
    `path of mode ${mode} does not define a line`,
  );
}

export function* projectLine(
  line: readonly LatLon[],
  { plane }: Workspace,
): Task<Point[]> {
  const distanceM = computeDistanceM(plane.origin, line[0]);
  if (distanceM > MAX_PROJECTED_DISTANCE_M) {
    throw new PlanningError(
      'lineOutsideField',
      `line starts ${distanceM} m from the field`,
    );
  }
  const points: Point[] = [];
  for (let index = 0; index < line.length; index += POINTS_PER_STEP) {
    yield 0;
    points.push(
      ...line.slice(index, index + POINTS_PER_STEP).map(plane.toPoint),
    );
  }
  return points;
}

function assertLineLength(lengthM: number): void {
  if (lengthM < MIN_PASS_LENGTH_M) {
    throw new PlanningError(
      'lineTooShort',
      `line must be at least 1 m long, received ${lengthM}`,
    );
  }
  assertCurvedLength(lengthM);
}

function assertLineNearField(
  line: readonly Point[],
  { region }: Workspace,
): void {
  const { minX, minY, maxX, maxY } = computeBounds(region[0]);
  const centre = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  const maxDistanceM =
    Math.hypot(maxX - minX, maxY - minY) / 2 + MAX_LINE_DISTANCE_M;
  if (
    !line.some(
      (point, index) =>
        index > 0 &&
        computeSegmentDistance(centre, line[index - 1], point) <= maxDistanceM,
    )
  ) {
    throw new PlanningError(
      'lineOutsideField',
      `line must pass within ${MAX_LINE_DISTANCE_M} m of the field`,
    );
  }
}

export function* planLine(
  points: readonly Point[],
  path: PathDefinition,
  workspace: Workspace,
): Task<Itinerary> {
  const { mode, options } = path;
  const runs = yield* splitIntoGearRuns(points);
  assertLineLength(
    runs.reduce(
      (lengthM, run) => lengthM + computePolylineLength(run.points),
      0,
    ),
  );
  if (isReplayedPath(path)) {
    return yield* planReplay(runs, workspace);
  }
  const line = joinForwardRuns(runs);
  assertLineNearField(line, workspace);
  const straightLine = line.length === 2 ? createLine(line[0], line[1]) : null;
  const passes: Curve[] = yield* scaleProgress(
    straightLine
      ? repeatLine(straightLine, mode === 'aplus', workspace)
      : repeatCurve(line, workspace),
    0,
    0.5,
  );
  if (passes.length === 0) {
    const isLineOutsideField =
      straightLine &&
      (yield* repeatLine(straightLine, false, workspace)).length > 0;
    throw new PlanningError(
      isLineOutsideField ? 'lineOutsideField' : 'fieldTooNarrow',
      `field contains no pass of mode ${mode}`,
    );
  }
  return yield* scaleProgress(
    planFixedPasses(passes, straightLine?.angleRad ?? null, workspace, options),
    0.5,
    1,
  );
}
