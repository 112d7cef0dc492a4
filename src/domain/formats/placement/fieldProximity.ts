import type { LatLon } from '@furrowline/contracts';
import { projectOntoPolyline } from '../../boundary/nearestEdge';
import { MAX_FIELD_EXTENT_M } from '../../boundary/validateFieldRings';
import { computeDistanceM } from '../../geodesy/geodesic';
import { createLocalPlane } from '../../geodesy/localPlane';
import { findMinimum, selectLowest } from '../../selection';
import { countVerticesInRing, hasVertexInRing } from '../lineGeometry';

/** A line farther than this from its field is flagged. */
export const MAX_FIELD_DISTANCE_M = 50;
const SAMPLE_INTERVAL_COUNT = 64;
/** Fields that are compared exactly, out of those whose first vertex is nearest. */
const CANDIDATE_COUNT = 16;

interface Bounded {
  boundary: readonly LatLon[];
}

function sampleLine(points: readonly LatLon[]): LatLon[] {
  return Array.from({ length: SAMPLE_INTERVAL_COUNT + 1 }, (_, sampleIndex) => {
    const index = (sampleIndex / SAMPLE_INTERVAL_COUNT) * (points.length - 1);
    const start = points[Math.floor(index)];
    const end = points[Math.ceil(index)];
    return {
      lat: start.lat + (end.lat - start.lat) * (index % 1),
      lon: start.lon + (end.lon - start.lon) * (index % 1),
    };
  });
}

/** Returns the approximate gap between a line and `field`, which is 0 when the line enters it. */
export function computeFieldDistanceM(
  points: readonly LatLon[],
  { boundary }: Bounded,
): number {
  const samples = sampleLine(points);
  if (hasVertexInRing(samples, boundary)) {
    return 0;
  }
  const originDistanceM = computeDistanceM(
    samples[SAMPLE_INTERVAL_COUNT / 2],
    boundary[0],
  );
  if (originDistanceM > 10 * MAX_FIELD_EXTENT_M) {
    return originDistanceM;
  }
  const { toPoint } = createLocalPlane(boundary[0]);
  const ring = [...boundary, boundary[0]].map(toPoint);
  return Math.min(
    ...samples.map(
      sample => projectOntoPolyline(toPoint(sample), ring).distanceM,
    ),
  );
}

/** Returns the field that holds most of a line, or else the nearest one. */
export function findNearestField<T extends Bounded>(
  points: readonly LatLon[],
  fields: readonly T[],
): T | undefined {
  const samples = sampleLine(points);
  const middle = samples[SAMPLE_INTERVAL_COUNT / 2];
  const candidates = selectLowest(fields, CANDIDATE_COUNT, ({ boundary }) =>
    Math.hypot(boundary[0].lat - middle.lat, boundary[0].lon - middle.lon),
  );
  return findMinimum(candidates, field => {
    const insideCount = countVerticesInRing(samples, field.boundary);
    return insideCount > 0
      ? -insideCount
      : computeFieldDistanceM(points, field);
  });
}
