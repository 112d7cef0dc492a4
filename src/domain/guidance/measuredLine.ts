import type { Point } from '@furrowline/contracts';
import {
  computeDirectionRad,
  computeDistance,
  interpolatePoint,
} from '../geometry';

/** A polyline with the station of each vertex: its distance along the line. */
export interface MeasuredLine {
  points: Point[];
  stationsM: number[];
  lengthM: number;
}

export interface Pose extends Point {
  /** Counter-clockwise from the x axis. */
  directionRad: number;
}

export function measureLine(points: Point[]): MeasuredLine {
  const stationsM = [0];
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += computeDistance(points[index - 1], points[index]);
    stationsM.push(lengthM);
  }
  return { points, stationsM, lengthM };
}

/** Returns the index of the chord at `stationM`; beyond either end, of the chord at that end. */
function findChordIndex({ stationsM }: MeasuredLine, stationM: number): number {
  let low = 0;
  let high = stationsM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (stationsM[middle] < stationM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the pose at `stationM`, extending the line straight beyond its ends. */
export function getPoseAt(line: MeasuredLine, stationM: number): Pose {
  const { points, stationsM } = line;
  const index = findChordIndex(line, stationM);
  const { x, y } = interpolatePoint(
    points[index],
    points[index + 1],
    (stationM - stationsM[index]) /
      (stationsM[index + 1] - stationsM[index] || 1),
  );
  return {
    x,
    y,
    directionRad: computeDirectionRad(points[index], points[index + 1]),
  };
}

const MIN_CHORD_LENGTH_M = 0.001;

/** Returns the part of `line` between two stations. */
export function sliceLine(
  line: MeasuredLine,
  startM: number,
  endM: number,
): Point[] {
  const start = getPoseAt(line, startM);
  const end = getPoseAt(line, endM);
  return [{ x: start.x, y: start.y }].concat(
    line.points.slice(
      findChordIndex(line, startM + MIN_CHORD_LENGTH_M) + 1,
      findChordIndex(line, endM - MIN_CHORD_LENGTH_M) + 1,
    ),
    { x: end.x, y: end.y },
  );
}

export function translatePoints(points: Point[], shift: Point): Point[] {
  return points.map(({ x, y }) => ({ x: x + shift.x, y: y + shift.y }));
}

/** Returns the component of `vector` to the right of `directionRad`. */
export function measureRightward(vector: Point, directionRad: number): number {
  return vector.x * Math.sin(directionRad) - vector.y * Math.cos(directionRad);
}
