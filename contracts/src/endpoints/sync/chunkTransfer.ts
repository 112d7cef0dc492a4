// The binary body of track uploads and downloads; see docs/sync.md.
import { sliceTrack } from '../../records/track';
import {
  decodeTrackChunk,
  encodeTrackChunks,
  type TrackChunk,
} from './trackChunk';

export const MAX_CHUNKS_PER_TRANSFER = 32;

const FRAME_HEADER_LENGTH = 8;

export function packTrackChunks(chunks: TrackChunk[]): Uint8Array {
  const body = new Uint8Array(
    chunks.reduce(
      (sum, { bytes }) => sum + FRAME_HEADER_LENGTH + bytes.length,
      0,
    ),
  );
  const view = new DataView(body.buffer);
  let offset = 0;
  for (const { firstSequenceNumber, pointCount, bytes } of chunks) {
    view.setUint32(offset, firstSequenceNumber);
    view.setUint16(offset + 4, pointCount);
    view.setUint16(offset + 6, bytes.length);
    body.set(bytes, offset + FRAME_HEADER_LENGTH);
    offset += FRAME_HEADER_LENGTH + bytes.length;
  }
  return body;
}

/** Throws a `RangeError` when `body` is truncated. It does not decode the chunks. */
export function unpackTrackChunks(body: Uint8Array): TrackChunk[] {
  const view = new DataView(body.buffer, body.byteOffset, body.byteLength);
  const chunks: TrackChunk[] = [];
  for (let offset = 0; offset < body.length; ) {
    const start = offset + FRAME_HEADER_LENGTH;
    const end = start + (start <= body.length ? view.getUint16(offset + 6) : 0);
    if (end > body.length) {
      throw new RangeError(`Track chunk at byte offset ${offset} is truncated`);
    }
    chunks.push({
      firstSequenceNumber: view.getUint32(offset),
      pointCount: view.getUint16(offset + 4),
      bytes: new Uint8Array(body.subarray(start, end)),
    });
    offset = end;
  }
  return chunks;
}

/** Returns the sequence number that follows the last point of `chunk`. */
export function getChunkEnd(chunk: TrackChunk): number {
  return chunk.firstSequenceNumber + chunk.pointCount;
}

/** Returns the part of `chunks` from sequence number `start` up to, but excluding, `end`. */
export function trimTrackChunks(
  chunks: TrackChunk[],
  start: number,
  end = Infinity,
): TrackChunk[] {
  return chunks.flatMap(chunk => {
    const offset = chunk.firstSequenceNumber;
    if (offset >= start && getChunkEnd(chunk) <= end) {
      return [chunk];
    }
    const startIndex = Math.max(start - offset, 0);
    const endIndex = Math.max(end - offset, 0);
    return encodeTrackChunks(
      sliceTrack(decodeTrackChunk(chunk.bytes), startIndex, endIndex),
      offset + startIndex,
    );
  });
}
