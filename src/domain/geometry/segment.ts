import type { Point } from '@furrowline/contracts';
import { interpolatePoint } from './point';

/** Returns the fraction within 0..1 of `start`-`end` at which it is nearest to `point`. */
export function projectOntoSegment(
  point: Point,
  start: Point,
  end: Point,
): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const fraction =
    ((point.x - start.x) * dx + (point.y - start.y) * dy) /
    (dx * dx + dy * dy || 1);
  return fraction < 0 ? 0 : fraction > 1 ? 1 : fraction;
}

export function computeSegmentDistance(
  point: Point,
  start: Point,
  end: Point,
): number {
  const fraction = projectOntoSegment(point, start, end);
  const dx = start.x + (end.x - start.x) * fraction - point.x;
  const dy = start.y + (end.y - start.y) * fraction - point.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** Returns the common point of two segments, ends included; null if they are disjoint or parallel. */
export function findSegmentIntersection(
  firstStart: Point,
  firstEnd: Point,
  secondStart: Point,
  secondEnd: Point,
): Point | null {
  const firstDx = firstEnd.x - firstStart.x;
  const firstDy = firstEnd.y - firstStart.y;
  const secondDx = secondEnd.x - secondStart.x;
  const secondDy = secondEnd.y - secondStart.y;
  const offsetX = secondStart.x - firstStart.x;
  const offsetY = secondStart.y - firstStart.y;
  const determinant = firstDx * secondDy - firstDy * secondDx;
  const firstFraction = (offsetX * secondDy - offsetY * secondDx) / determinant;
  const secondFraction = (offsetX * firstDy - offsetY * firstDx) / determinant;
  return firstFraction >= 0 &&
    firstFraction <= 1 &&
    secondFraction >= 0 &&
    secondFraction <= 1
    ? interpolatePoint(firstStart, firstEnd, firstFraction)
    : null;
}
