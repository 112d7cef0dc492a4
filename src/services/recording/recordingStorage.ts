import type { LatLon, PathMode } from '@furrowline/contracts';
import type { EdgeSide } from '../../domain/boundary/recordedEdge';
import type { AccountDatabase } from '../database/AccountDatabase';

export const RECORDING_HEADERS_KEY = 'recordings.v1';

export type RecordingDatabase = Pick<
  AccountDatabase,
  'localValues' | 'recordings'
>;

/** The editor that a recording belongs to. */
export type RecordingTarget =
  | { kind: 'field'; fieldId?: string }
  | { kind: 'path'; fieldId: string; mode: PathMode; pathId?: string };

export type PositionSource =
  | { kind: 'device' }
  | {
      kind: 'terminal';
      machineId: string;
      presetId: string | null;
      terminalId: string;
      side: EdgeSide;
      implementWidthM: number;
    };

export interface RecordingHeader<EditorState = unknown> {
  id: string;
  target: RecordingTarget;
  source: PositionSource;
  /** Every point so far had an RTK fix. */
  isRtkFixed: boolean;
  /** The editor's unsaved state when the recording started. */
  editorState: EditorState;
}

function getTargetKey(target: RecordingTarget): string {
  return target.kind === 'field'
    ? `field/${target.fieldId ?? ''}`
    : `path/${target.fieldId}/${target.pathId ?? target.mode}`;
}

/** A segment is a run of points without a gap. */
export function getSegmentKey(
  header: RecordingHeader,
  segmentIndex: number | '*',
): string {
  return `${header.id}/${segmentIndex}`;
}

/** Returns the recordings that were neither saved nor discarded, oldest first. */
export async function listRecordings(
  database: RecordingDatabase,
): Promise<RecordingHeader[]> {
  return (await database.localValues.getJson(RECORDING_HEADERS_KEY)) ?? [];
}

export async function findRecording(
  database: RecordingDatabase,
  target: RecordingTarget,
): Promise<RecordingHeader | undefined> {
  return (await listRecordings(database)).find(
    header => getTargetKey(header.target) === getTargetKey(target),
  );
}

export async function readSegments(
  database: RecordingDatabase,
  header: RecordingHeader,
): Promise<LatLon[][]> {
  const segments: LatLon[][] = [];
  for (;;) {
    const key = getSegmentKey(header, segments.length);
    const points = await database.recordings.readPoints(key);
    if (points.length === 0) {
      return segments;
    }
    segments.push(points);
  }
}

/** Stores or removes the header of `target`, then deletes the points of a recording that it replaces. */
export async function replaceRecording(
  database: RecordingDatabase,
  target: RecordingTarget,
  header: RecordingHeader | null,
): Promise<void> {
  const previous = await findRecording(database, target);
  if (!previous && !header) {
    return;
  }
  const others = (await listRecordings(database)).filter(
    other => other.id !== previous?.id,
  );
  await database.localValues.setJson(
    RECORDING_HEADERS_KEY,
    header ? [...others, header] : others,
  );
  if (previous && previous.id !== header?.id) {
    await database.recordings.delete(getSegmentKey(previous, '*'));
  }
}
