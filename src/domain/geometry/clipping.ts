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
const UNITS_PER_METRE = 1000;
const DEFAULT_ARC_TOLERANCE_M = 0.01;
const MITER_LIMIT = 2;

function toUnits(region: Region): Point[][] {
  return region.map(ring =>
    ring.map(({ x, y }) => ({
      x: Math.round(x * UNITS_PER_METRE),
      y: Math.round(y * UNITS_PER_METRE),
    })),
  );
}

function toMetres(region: Region): Point[][] {
  return region.map(ring =>
    ring.map(({ x, y }) => ({
      x: x / UNITS_PER_METRE,
      y: y / UNITS_PER_METRE,
    })),
  );
}

function inflate(
  paths: Region,
  distanceM: number,
  endType: EndType,
  arcToleranceM: number,
): Point[][] {
  return toMetres(
    inflatePaths(
      toUnits(paths),
      distanceM * UNITS_PER_METRE,
      JoinType.Round,
      endType,
      MITER_LIMIT,
      arcToleranceM * UNITS_PER_METRE,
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
  return toMetres(union(toUnits(first), toUnits(second), FillRule.NonZero));
}

export function intersectRegions(first: Region, second: Region): Point[][] {
  return toMetres(intersect(toUnits(first), toUnits(second), FillRule.NonZero));
}

export function subtractRegion(minuend: Region, subtrahend: Region): Point[][] {
  return toMetres(
    difference(toUnits(minuend), toUnits(subtrahend), FillRule.NonZero),
  );
}
