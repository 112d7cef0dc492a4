import type { Point } from '@furrowline/contracts';
import { toRadians } from '../../geodesy/angles';
import { computeDistance, movePoint } from '../../geometry';
import { HEADING_LINE_LENGTH_M } from '../lineGeometry';
import type { ImportedPath } from '../types';
import type { LineReader } from './LineReader';

const TrackMode = { ab: 2, pivot: 64 };
const MIN_AB_LENGTH_M = 0.1;

/** A line in the metres of the field's plane. */
export interface PlaneLine
  extends Partial<
    Pick<ImportedPath, 'swathEdge' | 'replayAsRecorded' | 'notices'>
  > {
  name: string;
  points: Point[];
  isPivot?: boolean;
}

function createPlaneHeadingLine(
  name: string,
  start: Point,
  headingRad: number,
): PlaneLine {
  const end = movePoint(start, Math.PI / 2 - headingRad, HEADING_LINE_LENGTH_M);
  return { name, points: [start, end], notices: ['headingLine'] };
}

/** Reads a name, which is blank when the first point row comes after only `numberCount` lines. */
function readName(reader: LineReader, numberCount: number): string {
  return /^[\d.+-]+,[\d.,+-]+$/.test(reader.peekLine(numberCount) ?? '')
    ? ''
    : reader.readLine();
}

/** Reads the rings of `Boundary.txt`; the first is the boundary. */
export function readBoundaryRings(reader: LineReader): Point[][] {
  const rings: Point[][] = [];
  for (let line = reader.peekLine(); line; line = reader.peekLine()) {
    if (/^(true|false)$/i.test(line)) {
      reader.readLine();
    } else {
      rings.push(reader.readPoints(3));
    }
  }
  return rings.filter(ring => ring.length > 0);
}

/** Reads one track of `TrackLines.txt`. */
export function readTrackLine(reader: LineReader): PlaneLine {
  const name = readName(reader, 1);
  const headingRad = reader.readNumber();
  const pointA = reader.readPoint(2);
  const pointB = reader.readPoint(2);
  const swathEdge = { lateralOffsetM: reader.readNumber() };
  const mode = reader.readNumber();
  reader.readLine();
  const points = reader.readPoints(3);
  if (reader.header === '$TwolTracks') {
    reader.readLine();
    reader.readLine();
  }
  if (mode !== TrackMode.ab) {
    return { name, points, swathEdge, isPivot: mode === TrackMode.pivot };
  }
  return computeDistance(pointA, pointB) < MIN_AB_LENGTH_M
    ? { ...createPlaneHeadingLine(name, pointA, headingRad), swathEdge }
    : { name, points: [pointA, pointB], swathEdge };
}

/** Reads one row of `ABLines.txt`, whose name may hold commas and whose heading is in degrees. */
export function readAbLine(reader: LineReader): PlaneLine {
  const values = reader.readLine().split(',');
  const hasDecimalCommas =
    values.length >= 7 && values.slice(-6).every(text => /^-?\d+$/.test(text));
  if (values.length < 4 || hasDecimalCommas) {
    throw reader.createError();
  }
  const [headingDeg, x, y] = values
    .slice(-3)
    .map(text => reader.parseNumber(text));
  return createPlaneHeadingLine(
    values.slice(0, -3).join(','),
    { x, y },
    toRadians(headingDeg),
  );
}

/** Reads one curve of `CurveLines.txt`. */
export function readCurveLine(reader: LineReader): PlaneLine {
  const name = readName(reader, 2);
  reader.readNumber();
  return { name, points: reader.readPoints(3) };
}

/** Reads one path of `RecPath.txt`. */
export function readRecordedPath(reader: LineReader): PlaneLine {
  return {
    name: 'RecPath',
    points: reader.readPoints(5),
    replayAsRecorded: true,
  };
}
