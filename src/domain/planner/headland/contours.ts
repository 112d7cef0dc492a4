import type { Point } from '@furrowline/contracts';
import {
  computeDistance,
  computeSignedArea,
  interpolatePoint,
  type Region,
  type Ring,
} from '../../geometry';
import { findMinimum } from '../../selection';
import type { Task } from '../../tasks';
import type { Curve } from '../curves/curve';
import type { Workspace } from '../workspace';
import { type ChainCircle, wrapCircleChain } from './circleChain';
import { erodeOutline, listCorners } from './outline';
import {
  CIRCLE_TOLERANCE_M,
  listPivots,
  type Pivot,
  subtractDiscs,
} from './pivots';

/** A closed, drivable curve with the boundary or an obstacle on its right. */
export interface Contour {
  curve: Curve;
  isAroundObstacle: boolean;
}

export interface ContourSet {
  contours: Contour[];
  /** Where the centre of the turning circle can be. Each of its rings yields one contour. */
  centreRegion: Region;
}

export interface ContourOptions {
  /** Distance from the outline. */
  depthM: number;
  /** Radius in the field's corners. */
  leftRadiusM: number;
  /** Smallest radius around corners that point into the field. */
  rightRadiusM: number;
}

const CORNERS_PER_STEP = 100;
const MAX_RETRY_COUNT = 2;
const RETRY_DEPTH_STEP_M = 0.15;
/** Exceeds the error of the polygons that stand for circles. */
const CIRCLE_MARGIN_M = 0.025;
const ROUNDING_ERROR_M = 0.001;

/** Returns the smallest depth at which a contour contains the footprint at any steering angle. */
export function computeSafeDepthM({
  halfWidthM,
  swingM,
  outline,
}: Workspace): number {
  return halfWidthM + swingM + outline.toleranceM + 2 * CIRCLE_MARGIN_M;
}

/** A convex vertex of `ring` is the centre of a left turn; a concave one lies `pivotDistanceM` from the centre of a right turn. */
function* createChain(
  ring: Ring,
  pivots: readonly Point[],
  pivotDistanceM: number,
  leftRadiusM: number,
): Task<ChainCircle[]> {
  const chain: ChainCircle[] = [];
  function appendPivot(
    point: Point,
    deflectionRad: number,
    maxDistanceM: number,
  ): void {
    const last = chain[chain.length - 1];
    const centre =
      last?.radiusM < 0 &&
      computeDistance(last.centre, point) < pivotDistanceM + ROUNDING_ERROR_M
        ? last.centre
        : findMinimum(pivots, pivot => computeDistance(pivot, point));
    if (centre && centre === last?.centre) {
      last.deflectionRad += deflectionRad;
    } else if (centre && computeDistance(centre, point) < maxDistanceM) {
      chain.push({
        centre,
        radiusM: leftRadiusM + CIRCLE_MARGIN_M - pivotDistanceM,
        deflectionRad,
      });
    }
  }

  const corners = listCorners(ring);
  for (let index = 0; index < corners.length; index++) {
    if (index % CORNERS_PER_STEP === 0) {
      yield 0;
    }
    const { point, deflectionRad } = corners[index];
    if (deflectionRad <= 0) {
      appendPivot(point, deflectionRad, pivotDistanceM + CIRCLE_MARGIN_M);
      continue;
    }
    chain.push({ centre: point, radiusM: leftRadiusM, deflectionRad });
    const next = corners[(index + 1) % corners.length];
    if (next.deflectionRad > 0) {
      // An edge between two convex vertices can be a single chord of a pivot's circle.
      appendPivot(interpolatePoint(point, next.point, 0.5), 0, pivotDistanceM);
    }
  }
  if (chain.length > 1 && chain[0].centre === chain[chain.length - 1].centre) {
    chain[0].deflectionRad += chain.pop()!.deflectionRad;
  }
  return chain;
}

/** Rolls the turning circle along the inside of the outline, `depthM` from it. */
function* rollCircle(
  { outline, freeSpace }: Workspace,
  { depthM, leftRadiusM, rightRadiusM }: ContourOptions,
): Task<ContourSet> {
  const setbackM = Math.max(0, rightRadiusM + CIRCLE_MARGIN_M - depthM);
  const pivotDistanceM = depthM + setbackM + leftRadiusM;
  const pivots: Pivot[] = [];
  for (const ring of outline.region) {
    yield 0;
    pivots.push(...listPivots(ring, setbackM));
  }
  const centreRegion = yield* subtractDiscs(
    yield* erodeOutline(outline, depthM + leftRadiusM),
    pivots.filter(pivot => pivot.bulgeM > CIRCLE_TOLERANCE_M),
    pivotDistanceM,
  );
  const contours: Contour[] = [];
  for (const ring of centreRegion) {
    yield 0;
    const curve = yield* wrapCircleChain(
      yield* createChain(ring, pivots, pivotDistanceM, leftRadiusM),
    );
    if (
      curve?.every(freeSpace.isArcClear) &&
      freeSpace.containsPoint(curve[0])
    ) {
      contours.push({ curve, isAroundObstacle: computeSignedArea(ring) < 0 });
    }
  }
  return { contours, centreRegion };
}

/** Returns the drivable contours at `options.depthM`, or slightly deeper where a jagged corner makes one fail its footprint test. */
export function* traceContours(
  workspace: Workspace,
  options: ContourOptions,
): Task<ContourSet> {
  const countFailures = (set: ContourSet): number =>
    set.centreRegion.length - set.contours.length;
  let best = yield* rollCircle(workspace, options);
  for (
    let retry = 1;
    retry <= MAX_RETRY_COUNT && countFailures(best) > 0;
    retry++
  ) {
    const deeper = yield* rollCircle(workspace, {
      ...options,
      depthM: options.depthM + retry * RETRY_DEPTH_STEP_M,
    });
    best = countFailures(deeper) < countFailures(best) ? deeper : best;
  }
  return best;
}
