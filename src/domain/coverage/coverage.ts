import {
  type FieldGeometry,
  type LatLon,
  type Point,
  type Track,
  TrackFlag,
} from '@furrowline/contracts';
import { createLocalPlane } from '../geodesy/localPlane';
import { computeBounds, computeDistance, rotatePoints } from '../geometry';
import type { Task } from '../tasks';
import { createCellGrid } from './cellGrid';

const CELLS_PER_IMPLEMENT_WIDTH = 24;
/** Fields often run along the compass axes, and an edge parallel to the rows would alias. */
const GRID_ROTATION_RAD = 0.5536;
/** The direction of a shorter step is position noise. */
const MIN_STEP_M = 0.25;

/** The union of swaths inside a field, sampled on a grid so that adding one takes constant time. */
export interface Coverage {
  getAreaM2(): number;
  isCovered(position: LatLon): boolean;
  /** Extends the current swath to `position`, or starts a new one there, according to the `TrackFlag` bits. */
  addPoint(position: LatLon, flags: number, widthM: number): void;
  serialize(): Uint8Array;
  /** Restores the output of `serialize`, for the same field and implement width. */
  deserialize(bytes: Uint8Array): void;
}

/** Serialised as float64: the swath's end point, then its half-width vector. */
const HEADER_BYTE_COUNT = 32;

export function createCoverage(
  field: Pick<FieldGeometry, 'boundary' | 'obstacles'>,
  implementWidthM: number,
): Coverage {
  const cellSizeM = implementWidthM / CELLS_PER_IMPLEMENT_WIDTH;
  const plane = createLocalPlane(field.boundary[0]);
  const cos = Math.cos(GRID_ROTATION_RAD);
  const sin = Math.sin(GRID_ROTATION_RAD);
  const { minX, minY } = computeBounds(
    rotatePoints(field.boundary.map(plane.toPoint), GRID_ROTATION_RAD),
  );
  const grid = createCellGrid(
    [field.boundary, ...field.obstacles].map(ring => ring.map(toCell)),
  );
  let swathEnd: Point = { x: 0, y: 0 };
  /** From the centre of the swath's end to its left corner; zero before the first step. */
  let halfWidth: Point = { x: 0, y: 0 };

  function toCell(position: LatLon): Point {
    const { x, y } = plane.toPoint(position);
    return {
      x: (x * cos - y * sin - minX) / cellSizeM,
      y: (x * sin + y * cos - minY) / cellSizeM,
    };
  }

  /** Fills the wedge that opens on the outside of a bend. */
  function fillJoint(next: Point): void {
    const { x, y } = swathEnd;
    const side = halfWidth.x * next.y > halfWidth.y * next.x ? -1 : 1;
    if (halfWidth.x * next.x + halfWidth.y * next.y > 0) {
      grid.fillConvexPolygon([
        swathEnd,
        { x: x + side * halfWidth.x, y: y + side * halfWidth.y },
        { x: x + side * next.x, y: y + side * next.y },
      ]);
    }
  }

  function extendSwath(end: Point, widthM: number): void {
    const start = swathEnd;
    const stepM = computeDistance(start, end) * cellSizeM;
    if (stepM < MIN_STEP_M) {
      return;
    }
    const x = ((start.y - end.y) * widthM) / (2 * stepM);
    const y = ((end.x - start.x) * widthM) / (2 * stepM);
    fillJoint({ x, y });
    grid.fillConvexPolygon([
      { x: start.x + x, y: start.y + y },
      { x: start.x - x, y: start.y - y },
      { x: end.x - x, y: end.y - y },
      { x: end.x + x, y: end.y + y },
    ]);
    swathEnd = end;
    halfWidth = { x, y };
  }

  return {
    getAreaM2: () => grid.getCellCount() * cellSizeM * cellSizeM,
    isCovered(position) {
      const { x, y } = toCell(position);
      return grid.hasCell(Math.round(x), Math.round(y));
    },
    addPoint(position, flags, widthM) {
      if ((flags & (TrackFlag.gap | TrackFlag.working)) === TrackFlag.working) {
        extendSwath(toCell(position), widthM);
      } else {
        swathEnd = toCell(position);
        halfWidth = { x: 0, y: 0 };
      }
    },
    serialize() {
      const words = grid.exportWords();
      const buffer = new ArrayBuffer(HEADER_BYTE_COUNT + words.byteLength);
      const header = [swathEnd.x, swathEnd.y, halfWidth.x, halfWidth.y];
      new Float64Array(buffer, 0, header.length).set(header);
      new Int32Array(buffer, HEADER_BYTE_COUNT).set(words);
      return new Uint8Array(buffer);
    },
    deserialize(bytes) {
      // The copy aligns the typed views.
      const { buffer } = new Uint8Array(bytes);
      const header = new Float64Array(buffer.slice(0, HEADER_BYTE_COUNT));
      swathEnd = { x: header[0], y: header[1] };
      halfWidth = { x: header[2], y: header[3] };
      grid.importWords(new Int32Array(buffer, HEADER_BYTE_COUNT));
    },
  };
}

const POINTS_PER_STEP = 200;

/** Adds the points of `track` from `firstIndex` on. */
export function* addTrackToCoverage(
  coverage: Coverage,
  track: Track,
  widthM: number,
  firstIndex = 0,
): Task<void> {
  const { lat, lon, flags, pointCount } = track;
  for (let index = firstIndex; index < pointCount; index++) {
    coverage.addPoint(
      { lat: lat[index], lon: lon[index] },
      index === 0 ? TrackFlag.gap : flags[index],
      widthM,
    );
    if (index % POINTS_PER_STEP === 0) {
      yield (index - firstIndex) / (pointCount - firstIndex);
    }
  }
}
