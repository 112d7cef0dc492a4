import type { Point } from '@furrowline/contracts';

/** An open ring: the last vertex does not repeat the first. */
export type Ring = readonly Point[];

/** An area bounded by counter-clockwise outer rings and clockwise holes. */
export type Region = readonly Ring[];

/** Returns a positive area for a counter-clockwise `ring`. */
export function computeSignedArea(ring: Ring): number {
  let doubleArea = 0;
  let previous = ring[ring.length - 1];
  for (const point of ring) {
    doubleArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return doubleArea / 2;
}

export function computeRegionArea(region: Region): number {
  return region.reduce((areaM2, ring) => areaM2 + computeSignedArea(ring), 0);
}

/** Builds a region from a `boundary` and its `holes`, each in either winding. */
export function createRegion(
  boundary: Ring,
  holes: readonly Ring[] = [],
): Region {
  return [boundary, ...holes].map((ring, index) =>
    computeSignedArea(ring) > 0 === (index === 0)
      ? ring
      : ring.slice().reverse(),
  );
}

export function isPointInRing({ x, y }: Point, ring: Ring): boolean {
  let isInside = false;
  let start = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const end = ring[index];
    if (
      start.y > y !== end.y > y &&
      x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)
    ) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

export function isPointInRegion(point: Point, region: Region): boolean {
  return region.filter(ring => isPointInRing(point, ring)).length % 2 === 1;
}

/** Splits `region` into its connected parts, smallest first, each an outer ring followed by its holes. */
export function splitRegion(region: Region): Region[] {
  const parts = region
    .filter(ring => computeSignedArea(ring) > 0)
    .sort(
      (first, second) => computeSignedArea(first) - computeSignedArea(second),
    )
    .map(ring => [ring]);
  for (const hole of region.filter(ring => computeSignedArea(ring) < 0)) {
    parts.find(([outer]) => isPointInRing(hole[0], outer))?.push(hole);
  }
  return parts;
}
