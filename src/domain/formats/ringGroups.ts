// Decides which rings of an imported polygon are boundaries, and which are their obstacles.
import type { LatLon } from '@furrowline/contracts';
import type { FieldRings } from '../boundary/fieldRings';
import { validateFieldRings } from '../boundary/validateFieldRings';
import { createLocalPlane } from '../geodesy/localPlane';
import {
  computeRegionArea,
  createRegion,
  intersectRegions,
  type Region,
} from '../geometry';
import { computeWindingArea, hasVertexInRing } from './lineGeometry';

/** Rounding to millimetres leaves a smaller overlap between rings that only touch. */
const MIN_OVERLAP_M2 = 0.02;
const MIN_ENCLOSED_RATIO = 0.999;

/** Gives each of `boundaries` the `holes` that reach into it. A single boundary gets them all. */
export function assignHoles(
  boundaries: LatLon[][],
  holes: LatLon[][],
): FieldRings[] {
  return boundaries.map(boundary => ({
    boundary,
    obstacles: holes.filter(
      hole => boundaries.length === 1 || hasVertexInRing(hole, boundary),
    ),
  }));
}

/** Holes wind against the largest ring, which holds also for writers that reverse every ring. */
export function groupRingsByWinding(rings: LatLon[][]): FieldRings[] {
  if (rings.length === 1) {
    return assignHoles(rings, []);
  }
  const areas = rings.map(computeWindingArea);
  const largestArea = areas.reduce(
    (largest, area) => (Math.abs(area) > Math.abs(largest) ? area : largest),
    0,
  );
  const exteriors = rings.filter((_, index) => areas[index] * largestArea >= 0);
  const holes = rings.filter(
    (ring, index) =>
      areas[index] * largestArea < 0 &&
      exteriors.some(exterior => hasVertexInRing(ring, exterior)),
  );
  return assignHoles(
    rings.filter(ring => !holes.includes(ring)),
    holes,
  );
}

function computeOverlapM2(first: Region, second: Region): number {
  return computeRegionArea(intersectRegions(first, second));
}

/**
 * The first ring is the boundary and the others are holes, except in files that
 * list a hole first, or separate fields as the rings of one polygon.
 */
export function groupRingsByOverlap(rings: LatLon[][]): FieldRings[] {
  const declared = { boundary: rings[0] ?? [], obstacles: rings.slice(1) };
  if (
    rings.length < 2 ||
    validateFieldRings(declared)?.code !== 'obstacleOutside'
  ) {
    return [declared];
  }
  const { toPoint } = createLocalPlane(rings[0][0]);
  const shapes = rings.map(ring => ({
    ring,
    region: createRegion(ring.map(toPoint)),
  }));
  const [first, ...others] = shapes;
  const enclosing = others.find(
    ({ region }) =>
      computeOverlapM2(region, first.region) >
      MIN_ENCLOSED_RATIO * computeRegionArea(first.region),
  );
  const groups: { region: Region; field: FieldRings }[] = [];
  for (const { ring, region } of new Set([enclosing ?? first, ...shapes])) {
    const parents = groups.filter(
      group => computeOverlapM2(group.region, region) > MIN_OVERLAP_M2,
    );
    parents.forEach(({ field }) => field.obstacles.push(ring));
    if (parents.length === 0) {
      groups.push({ region, field: { boundary: ring, obstacles: [] } });
    }
  }
  return groups.map(({ field }) => field);
}
