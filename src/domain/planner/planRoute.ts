import type { RouteSegment } from '@furrowline/contracts';
import {
  computeDestination,
  computeDistanceM,
  computeHeadingDeg,
} from '../geodesy/geodesic';
import { createLocalPlane } from '../geodesy/localPlane';
import {
  computeBounds,
  computeDirectionRad,
  computeRegionArea,
  findInsideIntervals,
  rotatePoints,
  scanBands,
} from '../geometry';
import type { Task } from '../tasks';
import { PlanningError } from './PlanningError';
import { projectField } from './projectField';
import type { PlanRequest, RoutePlan } from './types';
import { computeSpacingM } from './vehicleProfile';

/** Derives the route of `path` for `vehicle`. Throws `PlanningError` when there is none. */
export function* planRoute({
  field,
  path,
  vehicle,
}: PlanRequest): Task<RoutePlan> {
  const { pointA, headingDeg, lengthM } = path;
  const isBounded = path.mode === 'aplus';
  const pointB =
    isBounded && pointA && headingDeg !== null && lengthM !== null
      ? computeDestination(pointA, headingDeg, lengthM)
      : path.pointB;
  if (!pointA || !pointB) {
    throw new PlanningError('missingPoints', 'pointA and pointB are required');
  }
  const plane = createLocalPlane(field.boundary[0]);
  const line = [pointA, pointB].map(plane.toPoint);
  const directionRad = computeDirectionRad(line[0], line[1]);
  const [start, end] = rotatePoints(line, -directionRad);
  const region = projectField(field, plane).map(ring =>
    rotatePoints(ring, -directionRad),
  );
  const { minY, maxY } = computeBounds(region[0]);
  const spacingM = computeSpacingM(vehicle);
  const bands = scanBands(region, {
    firstY: start.y + Math.ceil((minY - start.y) / spacingM) * spacingM,
    spacingM,
    count: Math.ceil((maxY - minY) / spacingM),
    halfWidthM: vehicle.implementWidthM / 2 - 0.005,
  });
  if (maxY - start.y < start.y - minY) {
    bands.reverse();
  }
  yield 0.5;
  const marginM = Math.max(
    vehicle.frontOverhangM,
    vehicle.rearOverhangM,
    vehicle.implementWidthM / 2,
  );
  const segments: RouteSegment[] = [];
  let passCount = 0;
  let passLengthM = 0;
  for (const band of bands) {
    for (const interval of findInsideIntervals(band)) {
      const minX = Math.max(
        interval.start + marginM,
        isBounded ? start.x : -Infinity,
      );
      const maxX = Math.min(
        interval.end - marginM,
        isBounded ? end.x : Infinity,
      );
      if (maxX - minX < 0.99) {
        continue;
      }
      const ends = passCount % 2 === 0 ? [minX, maxX] : [maxX, minX];
      const points = rotatePoints(
        ends.map(x => ({ x, y: band.y })),
        directionRad,
      );
      if (passCount > 0) {
        segments.push({
          kind: 'manual',
          reverse: false,
          passNumber: 0,
          points: [segments[segments.length - 1].points[1], points[0]],
        });
      }
      segments.push({
        kind: 'pass',
        reverse: false,
        passNumber: ++passCount,
        points,
      });
      passLengthM += maxX - minX;
    }
  }
  if (passCount === 0) {
    throw new PlanningError(
      isBounded ? 'lineOutsideField' : 'fieldTooNarrow',
      'field contains no pass',
    );
  }
  return {
    route: { origin: plane.origin, segments },
    referenceLine: [pointA, pointB],
    polyline: [pointA, pointB],
    spacingM,
    passHeadingDeg: computeHeadingDeg(pointA, pointB),
    headlandWidthM: 0,
    summary: {
      referenceLengthM: computeDistanceM(pointA, pointB),
      totalLengthM: passLengthM,
      passCount,
      passLengthM,
      headlandLapCount: 0,
      manualConnectionCount: passCount - 1,
      coverageRatio: (passLengthM * spacingM) / computeRegionArea(region),
      estimatedDurationMs: (passLengthM / vehicle.maxSpeedKmh) * 3600,
    },
  };
}
