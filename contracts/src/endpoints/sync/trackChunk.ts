// The stored and transferred form of consecutive track points; see docs/sync.md.
import {
  createTrack,
  TRACK_UNITS_PER_CM,
  TRACK_UNITS_PER_DEGREE,
  type Track,
} from '../../records/track';
import { decodeVarints, encodeVarints } from './varint';

export const MAX_CHUNK_POINT_COUNT = 1024;

const FORMAT_VERSION = 1;
const HEADER_LENGTH = 2;

/** A value is predicted as the previous one plus `slopeWeight` times the previous difference. */
const PREDICTED_COLUMNS = [
  { name: 'lat', scale: TRACK_UNITS_PER_DEGREE, slopeWeight: 1 },
  { name: 'lon', scale: TRACK_UNITS_PER_DEGREE, slopeWeight: 1 },
  { name: 't', scale: 1, slopeWeight: 1 },
  { name: 'crossTrackCm', scale: TRACK_UNITS_PER_CM, slopeWeight: 0 },
] as const;

export interface TrackChunk {
  firstSequenceNumber: number;
  pointCount: number;
  bytes: Uint8Array;
}

function encodePoints(track: Track, start: number, end: number): Uint8Array {
  const values = [FORMAT_VERSION, end - start];
  for (const { name, scale, slopeWeight } of PREDICTED_COLUMNS) {
    const column = track[name];
    let previous = Math.round(column[start] * scale);
    let difference = 0;
    values.push(previous);
    for (let index = start + 1; index < end; index++) {
      const value = Math.round(column[index] * scale);
      values.push(value - previous - difference * slopeWeight);
      difference = value - previous;
      previous = value;
    }
  }
  const { passNumber, flags } = track;
  for (let runStart = start, index = start + 1; index <= end; index++) {
    if (
      index === end ||
      passNumber[index] !== passNumber[runStart] ||
      flags[index] !== flags[runStart]
    ) {
      values.push(index - runStart, passNumber[runStart], flags[runStart]);
      runStart = index;
    }
  }
  return encodeVarints(values);
}

/** Splits `track`, whose first point has `firstSequenceNumber`, into chunks. */
export function encodeTrackChunks(
  track: Track,
  firstSequenceNumber = 0,
): TrackChunk[] {
  const chunks: TrackChunk[] = [];
  for (
    let start = 0;
    start < track.pointCount;
    start += MAX_CHUNK_POINT_COUNT
  ) {
    const end = Math.min(start + MAX_CHUNK_POINT_COUNT, track.pointCount);
    chunks.push({
      firstSequenceNumber: firstSequenceNumber + start,
      pointCount: end - start,
      bytes: encodePoints(track, start, end),
    });
  }
  return chunks;
}

function decodeRuns(runs: Float64Array, track: Track): void {
  let start = 0;
  let offset = 0;
  for (; offset + 3 <= runs.length && runs[offset] > 0; offset += 3) {
    const end = start + runs[offset];
    track.passNumber.fill(runs[offset + 1], start, end);
    track.flags.fill(runs[offset + 2], start, end);
    start = end;
  }
  if (start !== track.pointCount || offset !== runs.length) {
    throw new RangeError(
      `Track chunk does not hold the ${track.pointCount} points that it declares`,
    );
  }
}

/** Throws a `RangeError` when `bytes` is not a complete chunk. */
export function decodeTrackChunk(bytes: Uint8Array): Track {
  const values = decodeVarints(bytes);
  const [formatVersion, pointCount] = values;
  if (formatVersion !== FORMAT_VERSION) {
    throw new RangeError(
      `Track chunk format must be ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  if (!(pointCount >= 1 && pointCount <= MAX_CHUNK_POINT_COUNT)) {
    throw new RangeError(
      `Track chunk pointCount must be within 1..${MAX_CHUNK_POINT_COUNT}, received ${pointCount}`,
    );
  }
  const track = createTrack(pointCount);
  let offset = HEADER_LENGTH;
  for (const { name, scale, slopeWeight } of PREDICTED_COLUMNS) {
    const column = track[name];
    let value = values[offset++];
    let difference = 0;
    column[0] = value / scale;
    for (let index = 1; index < pointCount; index++) {
      difference = difference * slopeWeight + values[offset++];
      value += difference;
      column[index] = value / scale;
    }
  }
  decodeRuns(values.subarray(offset), track);
  return track;
}
