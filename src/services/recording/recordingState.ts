import type { LatLon } from '@furrowline/contracts';
import { computeDistanceM } from '../../domain/geodesy/geodesic';
import { createLocalPlane } from '../../domain/geodesy/localPlane';
import { computePolylineLength } from '../../domain/geometry';
import type { RecordingHeader } from './recordingStorage';

export type PauseCause = 'user' | 'restored' | 'writeFailed' | 'pointLimit';

interface RecordedLine {
  /** Committed runs of points. A gap lies between each run and the next. */
  segments: LatLon[][];
  pointCount: number;
  /** Length without the gaps. */
  lengthM: number;
}

export interface RecordingState<EditorState> extends RecordedLine {
  status: 'loading' | 'idle' | 'recording' | 'paused';
  pauseCause: PauseCause | null;
  /** Non-null from `start` until `discard`. */
  header: RecordingHeader<EditorState> | null;
  /** Whether the latest sample held a usable position. */
  hasPosition: boolean;
}

export function measureLine(segments: LatLon[][]): RecordedLine {
  let pointCount = 0;
  let lengthM = 0;
  for (const points of segments) {
    const { toPoint } = createLocalPlane(points[0]);
    pointCount += points.length;
    lengthM += computePolylineLength(points.map(toPoint));
  }
  return { segments, pointCount, lengthM };
}

/** Returns the start and end of each gap. */
export function listGaps(segments: LatLon[][]): [LatLon, LatLon][] {
  return segments
    .slice(1)
    .map((points, index) => [segments[index].at(-1)!, points[0]]);
}

export function computeGapLengthM(segments: LatLon[][]): number {
  return listGaps(segments).reduce(
    (lengthM, [start, end]) => lengthM + computeDistanceM(start, end),
    0,
  );
}
