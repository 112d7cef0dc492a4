import type {
  FieldGeometry,
  JobSnapshot,
  Point,
  RouteSegment,
  VehicleProfile,
} from '@furrowline/contracts';
import Flatbush from 'flatbush';
import { createLocalPlane, type LocalPlane } from '../geodesy/localPlane';
import { computeBounds } from '../geometry';
import {
  createFootprintContainment,
  type FootprintContainment,
} from '../planner';
import { type MeasuredLine, measureLine } from './measuredLine';

export interface ChordReference {
  segmentIndex: number;
  /** Index of the chord's first point. */
  chordIndex: number;
}

/** A planned route in a field, indexed for live queries. */
export interface RouteModel {
  plane: LocalPlane;
  vehicle: VehicleProfile;
  segments: RouteSegment[];
  /** By segment index. */
  lines: MeasuredLine[];
  /** Indexes of the passes and headland laps, in planned order. */
  workingIndexes: number[];
  /** A replayed recording is driven only in its recorded direction. */
  isReplay: boolean;
  containment: FootprintContainment;
  /** Returns the working chords whose bounds are within `radiusM` of `point`. */
  findChords(point: Point, radiusM: number): ChordReference[];
  /** Returns the segments that join the end of `from` to the start of `to`, or null for a manual turn. */
  planConnection(from: MeasuredLine, to: MeasuredLine): RouteSegment[] | null;
}

export function isWorkingSegment({ kind }: RouteSegment): boolean {
  return kind === 'pass' || kind === 'headland';
}

function createChordSearch(
  segments: RouteSegment[],
  workingIndexes: number[],
): RouteModel['findChords'] {
  const chords = workingIndexes.flatMap(segmentIndex =>
    segments[segmentIndex].points
      .slice(1)
      .map((_, chordIndex) => ({ segmentIndex, chordIndex })),
  );
  const tree = new Flatbush(chords.length);
  for (const { segmentIndex, chordIndex } of chords) {
    const { minX, minY, maxX, maxY } = computeBounds(
      segments[segmentIndex].points.slice(chordIndex, chordIndex + 2),
    );
    tree.add(minX, minY, maxX, maxY);
  }
  tree.finish();
  return ({ x, y }, radiusM) =>
    tree
      .search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
      .map(index => chords[index]);
}

/** `field` is the field as it is now, which may differ from the snapshot's. */
export function createRouteModel(
  { route, path, vehicle }: JobSnapshot,
  field: FieldGeometry,
): RouteModel {
  const { origin, segments } = route;
  const workingIndexes = segments.flatMap((segment, index) =>
    isWorkingSegment(segment) ? [index] : [],
  );
  return {
    plane: createLocalPlane(origin),
    vehicle,
    segments,
    lines: segments.map(segment => measureLine(segment.points)),
    workingIndexes,
    isReplay:
      path.mode === 'memory' ||
      (path.mode === 'imported' && path.options.replayAsRecorded),
    containment: createFootprintContainment(field, origin, vehicle),
    findChords: createChordSearch(segments, workingIndexes),
    planConnection: () => null,
  };
}
