import {
  getChunkEnd,
  MAX_CHUNKS_PER_TRANSFER,
  packTrackChunks,
  trimTrackChunks,
  type ContentPage,
  type RecordResponse,
  type RevisedSnapshot,
} from '@furrowline/contracts';
import { HttpError } from '../../http/HttpError';
import {
  readRecord,
  requireRecord,
  TARGET_PAGE_BYTE_COUNT,
  writeRecord,
  type AccountScope,
  type RecordScope,
} from './recordAccess';
import { assertContinuesTrack, parseTrackBody } from './trackValidation';
import { verifyCursor } from './writeLog';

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
