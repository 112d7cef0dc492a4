import type { TrackPoint } from '@furrowline/contracts';
import type { WorkProgress } from '../../domain/guidance/workProgress';
import { isUnfinished } from '../../domain/job/jobStatus';
import type {
  AccountDatabase,
  JobMetrics,
  LocalValueRepository,
} from '../database/AccountDatabase';
import type { JobSession } from './jobSession';
import type { WriteQueue } from './writeQueue';

export const LAST_JOB_KEY = 'job/lastDrivenId';
/** Bounds the points that opening a job replays into its coverage. */
const CHECKPOINT_POINT_COUNT = 3000;
/** Two float64 values: `pointCount` and `inheritedAreaM2`. */
const CHECKPOINT_HEADER_BYTE_COUNT = 16;

/** The coverage of a job's first `pointCount` points. It is a cache: the track can always rebuild it. */
export interface CoverageCheckpoint {
  pointCount: number;
  inheritedAreaM2: number;
  bytes: Uint8Array;
}

export function getKeyPrefix(jobId: string): string {
  return `job/${jobId}/`;
}

// A change of format takes a new key; a missing value is derived from the track.
function getProgressKey(jobId: string): string {
  return `${getKeyPrefix(jobId)}progress.1`;
}

function getCheckpointKey(jobId: string): string {
  return `${getKeyPrefix(jobId)}coverage.1`;
}

export function readProgress(
  localValues: LocalValueRepository,
  jobId: string,
): Promise<WorkProgress | null> {
  return localValues.getJson(getProgressKey(jobId));
}

export async function readCheckpoint(
  localValues: LocalValueRepository,
  jobId: string,
): Promise<CoverageCheckpoint | null> {
  const bytes = await localValues.getBytes(getCheckpointKey(jobId));
  if (!bytes) {
    return null;
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  return {
    pointCount: header.getFloat64(0),
    inheritedAreaM2: header.getFloat64(8),
    bytes: bytes.subarray(CHECKPOINT_HEADER_BYTE_COUNT),
  };
}

function encodeCheckpoint(session: JobSession): Uint8Array {
  const coverageBytes = session.coverage.serialize();
  const bytes = new Uint8Array(
    CHECKPOINT_HEADER_BYTE_COUNT + coverageBytes.length,
  );
  const header = new DataView(bytes.buffer);
  header.setFloat64(0, session.recorder.getTrack().pointCount);
  header.setFloat64(8, session.inheritedAreaM2);
  bytes.set(coverageBytes, CHECKPOINT_HEADER_BYTE_COUNT);
  return bytes;
}

/** Queues the writes of a job. A `ready` job is never written. */
export interface JobWriter {
  createJob(session: JobSession, timestamp: string): void;
  saveState(session: JobSession, timestamp: string): void;
  markInterrupted(jobId: string): void;
  savePoint(session: JobSession, point: TrackPoint, metrics: JobMetrics): void;
  /** Has no effect when the progress is unchanged since the last call. */
  saveProgress(session: JobSession): void;
}

export function createJobWriter(
  { jobs, tracks, localValues }: AccountDatabase,
  { enqueue }: WriteQueue,
): JobWriter {
  let savedProgress: WorkProgress | null = null;

  return {
    createJob({ record, job }, startedAt) {
      enqueue(() =>
        jobs.create({ ...record, state: 'running', startedAt }, job.snapshot),
      );
    },
    saveState({ job, status: { state }, recorder }, timestamp) {
      const endedAt = isUnfinished(state) ? null : timestamp;
      const changes = { ...recorder.getMetrics(), state, endedAt };
      if (state === 'running') {
        enqueue(() => localValues.setJson(LAST_JOB_KEY, job.id));
      }
      enqueue(() => jobs.update(job.id, changes));
      if (endedAt) {
        enqueue(() => localValues.deleteByPrefix(getKeyPrefix(job.id)));
      }
    },
    markInterrupted(jobId) {
      enqueue(() => jobs.update(jobId, { state: 'interrupted' }));
    },
    savePoint(session, point, metrics) {
      const jobId = session.job.id;
      enqueue(() => tracks.appendPoint(jobId, point, metrics));
      session.replayPointCount += 1;
      if (session.replayPointCount >= CHECKPOINT_POINT_COUNT) {
        const bytes = encodeCheckpoint(session);
        session.replayPointCount = 0;
        // A checkpoint that does not fit must not hold up the points behind it.
        enqueue(() =>
          localValues.setBytes(getCheckpointKey(jobId), bytes).catch(() => {}),
        );
      }
    },
    saveProgress({ job, status, navigator: { progress } }) {
      if (progress !== savedProgress && isUnfinished(status.state)) {
        savedProgress = progress;
        enqueue(() => localValues.setJson(getProgressKey(job.id), progress));
      }
    },
  };
}
