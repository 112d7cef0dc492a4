import { isDeepStrictEqual } from 'node:util';
import {
  assertValidTrack,
  concatenateTracks,
  decodeTrackChunk,
  getChunkEnd,
  MAX_CHUNKS_PER_TRANSFER,
  packTrackChunks,
  trimTrackChunks,
  unpackTrackChunks,
  type ContentPage,
  type RecordResponse,
  type RevisedSnapshot,
  type Track,
  type TrackChunk,
} from '@furrowline/contracts';
import { HttpError } from '../../http/HttpError';
import type { RecordReader } from '../../repositories/RecordRepository';
import {
  readRecord,
  requireRecord,
  TARGET_PAGE_BYTE_COUNT,
  writeRecord,
  type AccountScope,
  type RecordScope,
} from './recordAccess';
import { verifyCursor } from './writeLog';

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
function parseTrackBody(body: Uint8Array): TrackChunk[] {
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
async function assertContinuesTrack(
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

/** Stores the points of `body` that the track lacks. */
export async function appendTrack(
  scope: RecordScope,
  body: Uint8Array,
): Promise<RecordResponse> {
  const chunks = parseTrackBody(body);
  return writeRecord(scope, async (stored, reader) => {
    const job = requireRecord(scope, stored);
    await assertContinuesTrack(reader, scope.id, job.pointCount, chunks);
    const newChunks = trimTrackChunks(chunks, job.pointCount);
    if (newChunks.length === 0) {
      return job;
    }
    return {
      ...job,
      chunks: newChunks,
      pointCount: getChunkEnd(chunks[chunks.length - 1]),
    };
  });
}

/** Returns an empty body when the track has no point at sequence number `from`. */
export async function readTrackPage(
  scope: RecordScope,
  from: number,
): Promise<Uint8Array> {
  await readRecord(scope);
  const reader = scope.repository.createReader(scope.accountId);
  return packTrackChunks(
    await reader.listChunks(scope.id, from, MAX_CHUNKS_PER_TRANSFER),
  );
}

/** Stores `snapshot` unless the job has that revision or a later one. */
export function saveSnapshot(
  scope: RecordScope,
  snapshot: RevisedSnapshot,
): Promise<RecordResponse> {
  return writeRecord(scope, stored => {
    const job = requireRecord(scope, stored);
    if (snapshot.revision <= job.snapshotRevision) {
      return job;
    }
    return { ...job, snapshot, snapshotRevision: snapshot.revision };
  });
}

export async function readSnapshot(
  scope: RecordScope,
): Promise<RevisedSnapshot> {
  await readRecord(scope);
  const reader = scope.repository.createReader(scope.accountId);
  const snapshot = await reader.findSnapshot(scope.id);
  if (!snapshot) {
    const message = `Job ${scope.id} has no snapshot`;
    throw new HttpError(404, 'snapshot_not_found', message);
  }
  return snapshot;
}

/** A job that is deleted or unknown has an empty entry. */
export async function readContentPage(
  { repository, accountId, cursor }: AccountScope,
  jobIds: string[],
): Promise<ContentPage> {
  const reader = repository.createReader(accountId);
  await verifyCursor(reader, undefined, cursor);
  const page: ContentPage = [];
  let byteCount = 0;
  while (page.length < jobIds.length && byteCount < TARGET_PAGE_BYTE_COUNT) {
    const jobId = jobIds[page.length];
    const [snapshot, chunks] = await Promise.all([
      reader.findSnapshot(jobId),
      reader.listChunks(jobId, 0, MAX_CHUNKS_PER_TRANSFER),
    ]);
    const track = Buffer.from(packTrackChunks(chunks)).toString('base64');
    page.push({ snapshot, track });
    byteCount += JSON.stringify(page.at(-1)).length;
  }
  return page;
}
