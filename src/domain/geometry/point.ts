import type { Point } from '@furrowline/contracts';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function computeDistance(start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** Returns the direction from `start` to `end`, counter-clockwise from the x axis. */
export function computeDirectionRad(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

/** Wraps `angleRad` into [-π, π). */
export function wrapAngleRad(angleRad: number): number {
  return angleRad - 2 * Math.PI * Math.floor(angleRad / (2 * Math.PI) + 0.5);
}

export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function movePoint(
  point: Point,
  directionRad: number,
  distanceM: number,
): Point {
  return {
    x: point.x + Math.cos(directionRad) * distanceM,
    y: point.y + Math.sin(directionRad) * distanceM,
  };
}

/** Rotates `points` counter-clockwise about the origin. */
export function rotatePoints(
  points: readonly Point[],
  angleRad: number,
): Point[] {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return points.map(({ x, y }) => ({
    x: x * cos - y * sin,
    y: x * sin + y * cos,
  }));
}

export function computeBounds(points: readonly Point[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    minX = x < minX ? x : minX;
    minY = y < minY ? y : minY;
    maxX = x > maxX ? x : maxX;
    maxY = y > maxY ? y : maxY;
  }
  return { minX, minY, maxX, maxY };
}

/** Returns the corners of `bounds`, counter-clockwise. */
export function listBoundsCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}
