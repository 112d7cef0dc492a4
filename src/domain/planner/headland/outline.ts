import type { Point } from '@furrowline/contracts';
import {
  computeDirectionRad,
  computePolylineLength,
  offsetRegion,
  type Region,
  type Ring,
  wrapAngleRad,
} from '../../geometry';
import type { Task } from '../../tasks';
import { simplifyRingInSteps } from '../simplification';

/** A region with few enough vertices to offset quickly. Containment never relies on it. */
export interface Outline {
  region: Region;
  /** Upper bound on the distance between `region` and the rings that it approximates. */
  toleranceM: number;
  /** Results of `erodeOutline`, by depth. */
  erosions?: Map<number, Region>;
}

const MIN_TOLERANCE_M = 0.05;
const MAX_TOLERANCE_M = 0.8;
const MAX_VERTEX_COUNT = 400;
/** A boundary that changes its bend more often shows position noise, which the laps should not follow. */
const MIN_INFLECTION_SPACING_M = 12;

export function countVertices(region: Region): number {
  return region.reduce((count, ring) => count + ring.length, 0);
}

export function listCorners(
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

function isJagged(ring: Ring): boolean {
  const corners = listCorners(ring);
  const inflectionCount = corners.filter(
    ({ deflectionRad }, index) =>
      deflectionRad * corners[(index + 1) % corners.length].deflectionRad < 0,
  ).length;
  return (
    inflectionCount * MIN_INFLECTION_SPACING_M >
    computePolylineLength([...ring, ring[0]])
  );
}

export function* createOutline(source: Region): Task<Outline> {
  for (let toleranceM = MIN_TOLERANCE_M; ; toleranceM *= 2) {
    const region: Ring[] = [];
    for (const ring of source) {
      region.push(yield* simplifyRingInSteps(ring, toleranceM));
    }
    const vertexCount = countVertices(region);
    if (
      (vertexCount <= MAX_VERTEX_COUNT && !region.slice(0, 1).some(isJagged)) ||
      toleranceM >= MAX_TOLERANCE_M
    ) {
      return {
        region,
        toleranceM: vertexCount === countVertices(source) ? 0 : toleranceM,
      };
    }
  }
}

/** Returns the points of `outline` that are at least `depthM` from its edges. */
export function* erodeOutline(outline: Outline, depthM: number): Task<Region> {
  outline.erosions ??= new Map();
  let region = outline.erosions.get(depthM);
  if (!region) {
    yield 0;
    region = offsetRegion(outline.region, -depthM);
    outline.erosions.set(depthM, region);
    yield 0;
  }
  return region;
}
