import type { LatLon } from '@furrowline/contracts';
import { createLocalPlane } from '../../geodesy/localPlane';
import {
  type Bounds,
  computeBounds,
  findInsideIntervals,
  intersectIntervals,
  listBoundsCorners,
  type Region,
  rotatePoints,
  scanBands,
} from '../../geometry';
import type { Task } from '../../tasks';
import { createEdgeIndex } from '../footprint/edgeIndex';
import {
  listEdgeDirections,
  listUniformDirections,
} from '../passes/edgeDirections';
import { alignRegion } from '../passes/alignedFrame';
import { PlanningError } from '../PlanningError';
import { type FieldOutline, projectField } from '../projectField';

const BAND_COUNT = 80;
const EDGE_DIRECTION_COUNT = 12;
const UNIFORM_DIRECTION_COUNT = 36;
const REFINED_CANDIDATE_COUNT = 5;
const PRECISION_M = 0.001;

function computeArea({ minX, minY, maxX, maxY }: Bounds): number {
  return (maxX - minX) * (maxY - minY);
}

/** Returns the largest axis-aligned rectangle that consists of whole bands. */
function findBandRectangle(region: Region): Bounds {
  const { minY, maxY } = computeBounds(region[0]);
  const spacingM = (maxY - minY) / BAND_COUNT;
  const rows = scanBands(region, {
    firstY: minY + spacingM / 2,
    spacingM,
    count: BAND_COUNT,
    halfWidthM: spacingM / 2 - PRECISION_M,
  }).map(findInsideIntervals);
  let best = { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  let bestAreaM2 = 0;
  rows.forEach((firstRow, firstIndex) => {
    const lowY = minY + firstIndex * spacingM + 2 * PRECISION_M;
    let common = firstRow.filter(
      ({ start, end }) => (end - start) * (maxY - lowY) > bestAreaM2,
    );
    for (
      let index = firstIndex;
      index < BAND_COUNT && common.length > 0;
      index++
    ) {
      common = intersectIntervals(common, rows[index]);
      const highY = minY + (index + 1) * spacingM - 2 * PRECISION_M;
      for (const { start, end } of common) {
        if ((end - start) * (highY - lowY) > bestAreaM2) {
          bestAreaM2 = (end - start) * (highY - lowY);
          best = {
            minX: start + PRECISION_M,
            minY: lowY,
            maxX: end - PRECISION_M,
            maxY: highY,
          };
        }
      }
    }
  });
  return best;
}

/** Moves each side of `rectangle` outward until it meets an edge of `region`. */
function expandRectangle(rectangle: Bounds, region: Region): Bounds {
  const edgeIndex = createEdgeIndex(region);
  const { minY, maxY } = computeBounds(region[0]);
  let expanded = rectangle;
  for (const side of ['minY', 'maxY', 'minX', 'maxX'] as const) {
    const sign = side.startsWith('min') ? -1 : 1;
    for (
      let stepM = (maxY - minY) / BAND_COUNT;
      stepM > PRECISION_M;
      stepM /= 2
    ) {
      const trial = { ...expanded, [side]: expanded[side] + sign * stepM };
      const isBlocked = edgeIndex.intersectsBox({
        x: trial.minX,
        y: (trial.minY + trial.maxY) / 2,
        cos: 1,
        sin: 0,
        aheadM: trial.maxX - trial.minX,
        behindM: 0,
        halfWidthM: (trial.maxY - trial.minY) / 2,
      });
      expanded = isBlocked ? expanded : trial;
    }
  }
  return expanded;
}

/** Searches for the largest rectangle, at any angle, inside `field` and clear of its obstacles. Returns its corners. */
export function* findLargestRectangle(field: FieldOutline): Task<LatLon[]> {
  const plane = createLocalPlane(field.boundary[0]);
  const region = projectField(field, plane);
  yield 0;
  const directions = [
    ...listEdgeDirections(region, EDGE_DIRECTION_COUNT),
    ...listUniformDirections(UNIFORM_DIRECTION_COUNT),
  ];
  const stepCount = directions.length + REFINED_CANDIDATE_COUNT;
  const candidates: { directionRad: number; bounds: Bounds }[] = [];
  for (const directionRad of directions) {
    yield candidates.length / stepCount;
    candidates.push({
      directionRad,
      bounds: findBandRectangle(alignRegion(region, directionRad)),
    });
  }
  candidates.sort(
    (first, second) => computeArea(second.bounds) - computeArea(first.bounds),
  );
  let best = candidates[0];
  if (computeArea(best.bounds) <= 0) {
    throw new PlanningError('fieldTooNarrow', 'field contains no rectangle');
  }
  for (let index = 0; index < REFINED_CANDIDATE_COUNT; index++) {
    yield (directions.length + index) / stepCount;
    const { directionRad, bounds } = candidates[index];
    const expanded =
      computeArea(bounds) > 0
        ? expandRectangle(bounds, alignRegion(region, directionRad))
        : bounds;
    if (computeArea(expanded) > computeArea(best.bounds)) {
      best = { directionRad, bounds: expanded };
    }
  }
  return rotatePoints(listBoundsCorners(best.bounds), best.directionRad).map(
    plane.toLatLon,
  );
}
