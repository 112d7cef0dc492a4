import type { LatLon, Point, VehicleProfile } from '@furrowline/contracts';
import { toRadians } from '../../geodesy/angles';
import { createLocalPlane } from '../../geodesy/localPlane';
import { computeDistance } from '../../geometry';
import { MAX_CHORD_LENGTH_M } from '../curves/sampling';
import { type FieldOutline, projectField } from '../projectField';
import { createEdgeIndex, type EdgeIndex } from './edgeIndex';

/** A rectangle as wide as the implement, from the rear overhang to the front overhang. */
export type Footprint = Pick<
  VehicleProfile,
  'implementWidthM' | 'frontOverhangM' | 'rearOverhangM'
>;

/** Tests whether a footprint is inside a field's boundary and clear of its obstacles. */
export interface FootprintContainment {
  /** `position` is the rear axle's centre; `headingDeg` is clockwise from north. */
  containsPose: (position: Point, headingDeg: number) => boolean;
  /** Tests the footprint swept along `points`, which are in travel order. */
  containsPolyline: (points: readonly Point[], reverse?: boolean) => boolean;
}

/** Covers the deviation of a planned curve from its chords. */
const DEFAULT_TOLERANCE_M = 0.02;

export function createIndexedContainment(
  edgeIndex: EdgeIndex,
  footprint: Footprint,
  toleranceM: number,
): FootprintContainment {
  const halfWidthM = footprint.implementWidthM / 2 - toleranceM;
  const aheadM = Math.max(0, footprint.frontOverhangM - toleranceM);
  const behindM = Math.max(0, footprint.rearOverhangM - toleranceM);

  function containsPose({ x, y }: Point, headingDeg: number): boolean {
    const cos = Math.sin(toRadians(headingDeg));
    const sin = Math.cos(toRadians(headingDeg));
    return (
      edgeIndex.containsPoint({ x, y }) &&
      !edgeIndex.intersectsBox({ x, y, cos, sin, aheadM, behindM, halfWidthM })
    );
  }

  function intersectsChord(start: Point, end: Point): boolean {
    const lengthM = computeDistance(start, end);
    // A curve is parallel to its chord only at the chord's midpoint.
    const sweepM = lengthM > MAX_CHORD_LENGTH_M ? lengthM / 2 : 0;
    return (
      lengthM > 0 &&
      edgeIndex.intersectsBox({
        x: (start.x + end.x) / 2,
        y: (start.y + end.y) / 2,
        cos: (end.x - start.x) / lengthM,
        sin: (end.y - start.y) / lengthM,
        aheadM: Math.max(aheadM + sweepM, lengthM / 2 - toleranceM),
        behindM: Math.max(behindM + sweepM, lengthM / 2 - toleranceM),
        halfWidthM,
      })
    );
  }

  function containsPolyline(
    points: readonly Point[],
    reverse = false,
  ): boolean {
    return points.every((point, index) => {
      if (index === 0) {
        return edgeIndex.containsPoint(point);
      }
      return reverse
        ? !intersectsChord(point, points[index - 1])
        : !intersectsChord(points[index - 1], point);
    });
  }

  return { containsPose, containsPolyline };
}

/**
 * Indexes `field` once, in the plane whose tangent point is `origin`. The footprint
 * may cross an edge by `toleranceM`; every planned route passes with the default.
 */
export function createFootprintContainment(
  field: FieldOutline,
  origin: LatLon,
  footprint: Footprint,
  toleranceM = DEFAULT_TOLERANCE_M,
): FootprintContainment {
  const edgeIndex = createEdgeIndex(
    projectField(field, createLocalPlane(origin)),
  );
  return createIndexedContainment(edgeIndex, footprint, toleranceM);
}
