import { isDeepStrictEqual } from 'node:util';
import {
  assertValidTrack,
  concatenateTracks,
  decodeTrackChunk,
  getChunkEnd,
  MAX_CHUNKS_PER_TRANSFER,
  trimTrackChunks,
  unpackTrackChunks,
  type Track,
  type TrackChunk,
} from '@furrowline/contracts';
import { HttpError } from '../../http/HttpError';
import type { RecordReader } from '../../repositories/RecordRepository';

function assertValidChunk(chunk: TrackChunk, previous?: TrackChunk): void {
  const track = decodeTrackChunk(chunk.bytes);
  assertValidTrack(track);
  if (chunk.pointCount !== track.pointCount) {
    throw new RangeError(
      `pointCount must be ${track.pointCount}, received ${chunk.pointCount}`,
    );
  }
  if (previous && chunk.firstSequenceNumber !== getChunkEnd(previous)) {
    const expected = getChunkEnd(previous);
    throw new RangeError(
      `firstSequenceNumber must be ${expected}, received ${chunk.firstSequenceNumber}`,
    );
  }
}

/** Returns at least one chunk. Each is complete and follows the one before it. */
export function parseTrackBody(body: Uint8Array): TrackChunk[] {
  try {
    const chunks = unpackTrackChunks(body);
    if (chunks.length < 1 || chunks.length > MAX_CHUNKS_PER_TRANSFER) {
      throw new RangeError(
        `Track chunk count must be within 1..${MAX_CHUNKS_PER_TRANSFER}, received ${chunks.length}`,
      );
    }
    chunks.forEach((chunk, index) =>
      assertValidChunk(chunk, chunks[index - 1]),
    );
    return chunks;
  } catch (error) {
    throw new HttpError(400, 'invalid_request', (error as RangeError).message);
  }
}

function decodeRange(chunks: TrackChunk[], start: number, end: number): Track {
  return concatenateTracks(
    trimTrackChunks(chunks, start, end).map(({ bytes }) =>
      decodeTrackChunk(bytes),
    ),
  );
}

/** Rejects `chunks` that leave a gap after the stored track, or that contradict it. */
export async function assertContinuesTrack(
  reader: RecordReader,
  jobId: string,
  storedPointCount: number,
  chunks: TrackChunk[],
): Promise<void> {
  const start = chunks[0].firstSequenceNumber;
  if (start > storedPointCount) {
    const message = `firstSequenceNumber must be at most ${storedPointCount}, received ${start}`;
    throw new HttpError(409, 'track_gap', message);
  }
  const end = Math.min(
    getChunkEnd(chunks[chunks.length - 1]),
    storedPointCount,
  );
  if (start < end) {
    const storedChunks = await reader.listChunks(jobId, start, end - start);
    const storedPoints = decodeRange(storedChunks, start, end);
    if (!isDeepStrictEqual(decodeRange(chunks, start, end), storedPoints)) {
      const message = `Points ${start}..${
        end - 1
      } differ from the stored track`;
      throw new HttpError(409, 'track_conflict', message);
    }
  }
}
