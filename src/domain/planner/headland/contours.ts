import type { Point } from '@furrowline/contracts';
import {
  computeBounds,
  computeDirectionRad,
  computeDistance,
  computeSignedArea,
  findSegmentIntersection,
  interpolatePoint,
  movePoint,
  type Region,
  type Ring,
  subtractRegion,
  uniteRegions,
  wrapAngleRad,
} from '../../geometry';
import type { Task } from '../../tasks';
import type { Curve } from '../curves/curve';
import { createEdgeSearch } from '../footprint/edgeSearch';
import { findMinimum } from '../selection';
import type { Workspace } from '../workspace';
import { type ChainCircle, wrapCircleChain } from './circleChain';
import { countVertices, erodeOutline } from './outline';

/** A closed, drivable curve with the boundary or an obstacle on its right. */
export interface Contour {
  curve: Curve;
  isAroundObstacle: boolean;
}

export interface ContourOptions {
  /** Distance from the outline. */
  depthM: number;
  /** Radius in the field's corners. */
  leftRadiusM: number;
  /** Smallest radius around corners that point into the field. */
  rightRadiusM: number;
}

/** The centre of the turn around a corner that points into the field. */
interface Pivot extends Point {
  /** How far that turn swings beyond the parallels to the corner's sides. */
  bulgeM: number;
}

const DISCS_PER_STEP = 8;
const CORNERS_PER_STEP = 100;
/** Exceeds the error of the polygons that stand for circles. */
const CIRCLE_SLACK_M = 0.025;
const CIRCLE_TOLERANCE_M = 0.01;
const ROUNDING_ERROR_M = 0.001;

/** Returns the smallest depth at which a contour contains the footprint at any steering angle. */
export function computeSafeDepthM({
  halfWidthM,
  swingM,
  outline,
}: Workspace): number {
  return halfWidthM + swingM + outline.toleranceM + 2 * CIRCLE_SLACK_M;
}

function listCorners(
  ring: Ring,
): { point: Point; incomingRad: number; deflectionRad: number }[] {
  const directions = ring.map((point, index) =>
    computeDirectionRad(point, ring[(index + 1) % ring.length]),
  );
  return ring.map((point, index) => {
    const incomingRad = directions[(index + ring.length - 1) % ring.length];
    return {
      point,
      incomingRad,
      deflectionRad: wrapAngleRad(directions[index] - incomingRad),
    };
  });
}

/** Returns the centre of the turn around each reflex corner: up to `setbackM` behind it, at most halfway through the obstacle. */
function listPivots(ring: Ring, setbackM: number): Pivot[] {
  const { findEdges } = createEdgeSearch([ring]);
  return listCorners(ring)
    .filter(corner => corner.deflectionRad < 0)
    .map(({ point, incomingRad, deflectionRad }) => {
      const outwardRad = incomingRad + (deflectionRad - Math.PI) / 2;
      const rayEnd = movePoint(point, outwardRad, 2 * setbackM);
      let distanceM = setbackM;
      const { minX, minY, maxX, maxY } = computeBounds([point, rayEnd]);
      for (const { start, end } of findEdges(minX, minY, maxX, maxY)) {
        const crossing =
          start !== point &&
          end !== point &&
          findSegmentIntersection(point, rayEnd, start, end);
        distanceM = crossing
          ? Math.min(distanceM, computeDistance(point, crossing) / 2)
          : distanceM;
      }
      return {
        ...movePoint(point, outwardRad, distanceM),
        bulgeM: distanceM * (1 - Math.cos(deflectionRad / 2)),
      };
    });
}

function createDisc(centre: Point, radiusM: number): Ring {
  const count = Math.ceil(
    Math.PI / Math.acos(1 - CIRCLE_TOLERANCE_M / radiusM),
  );
  return Array.from({ length: count }, (_, index) =>
    movePoint(centre, (2 * Math.PI * index) / count, radiusM),
  );
}

function* subtractDiscs(
  source: Region,
  centres: readonly Point[],
  radiusM: number,
): Task<Region> {
  let region = source;
  let pending: Region = [];
  for (let index = 0; index < centres.length; index += DISCS_PER_STEP) {
    yield 0;
    pending = pending.concat(
      uniteRegions(
        centres
          .slice(index, index + DISCS_PER_STEP)
          .map(centre => createDisc(centre, radiusM)),
      ),
    );
    if (
      index + DISCS_PER_STEP >= centres.length ||
      3 * countVertices(pending) > countVertices(region)
    ) {
      yield 0;
      region = subtractRegion(region, pending);
      pending = [];
    }
  }
  return region;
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
        radiusM: leftRadiusM + CIRCLE_SLACK_M - pivotDistanceM,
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
      appendPivot(point, deflectionRad, pivotDistanceM + CIRCLE_SLACK_M);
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

/**
 * Rolls the turning circle along the inside of the outline, `depthM` from it. Returns
 * the curves that the circle traces, and the region that its centre can reach.
 */
export function* traceContours(
  { outline, freeSpace }: Workspace,
  { depthM, leftRadiusM, rightRadiusM }: ContourOptions,
): Task<{ contours: Contour[]; centreRegion: Region }> {
  const setbackM = Math.max(0, rightRadiusM + CIRCLE_SLACK_M - depthM);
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
