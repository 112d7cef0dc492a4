import type { Point } from '@furrowline/contracts';
import {
  computeBounds,
  computeDistance,
  findSegmentIntersection,
  movePoint,
  type Region,
  type Ring,
  subtractRegion,
  uniteRegions,
} from '../../geometry';
import type { Task } from '../../tasks';
import { createEdgeSearch } from '../footprint/edgeSearch';
import { countVertices, listCorners } from './outline';

/** The centre of the turn around a corner that points into the field. */
export interface Pivot extends Point {
  /** How far that turn swings beyond the parallels to the corner's sides. */
  bulgeM: number;
}

const DISCS_PER_STEP = 8;
export const CIRCLE_TOLERANCE_M = 0.01;

/** Returns the centre of the turn around each reflex corner: up to `setbackM` behind it, at most halfway through the obstacle. */
export function listPivots(ring: Ring, setbackM: number): Pivot[] {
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

export function* subtractDiscs(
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
