import type { Point } from '@furrowline/contracts';
import {
  difference,
  EndType,
  FillRule,
  inflatePaths,
  intersect,
  JoinType,
  union,
} from 'clipper2-ts';
import type { Region } from './polygon';

/** Clipper works on integers: one unit is a millimetre. */
export const MILLIMETRES_PER_METRE = 1000;
const DEFAULT_ARC_TOLERANCE_M = 0.01;
const MITER_LIMIT = 2;

export function toMillimetrePoint({ x, y }: Point): Point {
  return {
    x: Math.round(x * MILLIMETRES_PER_METRE),
    y: Math.round(y * MILLIMETRES_PER_METRE),
  };
}

export function toMetrePoint({ x, y }: Point): Point {
  return { x: x / MILLIMETRES_PER_METRE, y: y / MILLIMETRES_PER_METRE };
}

function toMillimetres(region: Region): Point[][] {
  return region.map(ring => ring.map(toMillimetrePoint));
}

function toMetres(region: Region): Point[][] {
  return region.map(ring => ring.map(toMetrePoint));
}

function inflate(
  paths: Region,
  distanceM: number,
  endType: EndType,
  arcToleranceM: number,
): Point[][] {
  return toMetres(
    inflatePaths(
      toMillimetres(paths),
      distanceM * MILLIMETRES_PER_METRE,
      JoinType.Round,
      endType,
      MITER_LIMIT,
      arcToleranceM * MILLIMETRES_PER_METRE,
    ),
  );
}

/** Grows `region` by `distanceM`, or shrinks it when negative, with round joins. */
export function offsetRegion(
  region: Region,
  distanceM: number,
  arcToleranceM = DEFAULT_ARC_TOLERANCE_M,
): Point[][] {
  return inflate(region, distanceM, EndType.Polygon, arcToleranceM);
}

/** Returns the union of the strips of `widthM` along `polylines`, with flat ends and round joins. */
export function bufferPolylines(
  polylines: readonly (readonly Point[])[],
  widthM: number,
): Point[][] {
  return inflate(polylines, widthM / 2, EndType.Butt, DEFAULT_ARC_TOLERANCE_M);
}

/** Returns the union of both regions; the rings of each may overlap one another. */
export function uniteRegions(first: Region, second: Region = []): Point[][] {
  return toMetres(
    union(toMillimetres(first), toMillimetres(second), FillRule.NonZero),
  );
}

export function intersectRegions(first: Region, second: Region): Point[][] {
  return toMetres(
    intersect(toMillimetres(first), toMillimetres(second), FillRule.NonZero),
  );
}

export function subtractRegion(minuend: Region, subtrahend: Region): Point[][] {
  return toMetres(
    difference(
      toMillimetres(minuend),
      toMillimetres(subtrahend),
      FillRule.NonZero,
    ),
  );
}
