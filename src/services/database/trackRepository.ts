import {
  assertValidTrackPoint,
  concatenateTracks,
  convertPointsToTrack,
  decodeTrackChunk,
  jobSchema,
  MAX_CHUNK_POINT_COUNT,
  TRACK_UNITS_PER_CM,
  TRACK_UNITS_PER_DEGREE,
  type TrackPoint,
} from '@furrowline/contracts';
import type { JobMetrics, TrackRepository } from './AccountDatabase';
import { RecordNotFoundError } from './errors';
import { readChunks, readUnsealedPoints, sealJob } from './jobContent';
import type { SqlStore, Transaction } from './sqlStore';

const metricsSchema = jobSchema.partial();

/** Rounds as a chunk does, so that a point reads the same before and after sealing. */
function quantize(value: number, scale: number): number {
  return Math.round(value * scale) / scale;
}

interface TrackEnd {
  pointCount: number;
  hasUnsealedPoints: 0 | 1;
}

async function readTrackEnd(
  transaction: Transaction,
  jobId: string,
): Promise<TrackEnd> {
  const [trackEnd] = await transaction.select<TrackEnd>(
    `SELECT coalesce(
       (SELECT max(sequence_number) + 1 FROM track_points WHERE job_id = jobs.id),
       (SELECT sum(point_count) FROM track_chunks WHERE job_id = jobs.id),
       0
     ) AS pointCount,
     EXISTS (SELECT 1 FROM track_points WHERE job_id = jobs.id) AS hasUnsealedPoints
     FROM jobs WHERE id = ? AND deleted_at IS NULL`,
    [jobId],
  );
  if (!trackEnd) {
    throw new RecordNotFoundError('jobs', jobId);
  }
  return trackEnd;
}

/** Returns whether `point` is the job's only unsealed one. */
async function insertPoint(
  transaction: Transaction,
  jobId: string,
  point: TrackPoint,
  metrics: JobMetrics,
): Promise<boolean> {
  const { sequenceNumber } = point;
  const { pointCount, hasUnsealedPoints } = await readTrackEnd(
    transaction,
    jobId,
  );
  if (sequenceNumber !== pointCount) {
    throw new RangeError(
      `sequenceNumber must be ${pointCount}, received ${sequenceNumber}`,
    );
  }
  if (hasUnsealedPoints && sequenceNumber % MAX_CHUNK_POINT_COUNT === 0) {
    await sealJob(transaction, jobId);
    transaction.isSilent = true;
  }
  // The metrics share the point's row, so that a commit usually writes one page.
  transaction.addStatement(
    'INSERT INTO track_points VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)',
    [
      jobId,
      sequenceNumber,
      quantize(point.lat, TRACK_UNITS_PER_DEGREE),
      quantize(point.lon, TRACK_UNITS_PER_DEGREE),
      Math.round(point.t),
      quantize(point.crossTrackCm, TRACK_UNITS_PER_CM),
      point.passNumber,
      point.flags,
      JSON.stringify({ ...metrics, trackPointCount: sequenceNumber + 1 }),
    ],
  );
  return !hasUnsealedPoints;
}

export function createTrackRepository(store: SqlStore): TrackRepository {
  return {
    async appendPoint(jobId, point, metrics) {
      assertValidTrackPoint(point);
      metricsSchema.parse(metrics);
      const isFirstUnsealed = await store.runTransaction(
        transaction => insertPoint(transaction, jobId, point, metrics),
        'high',
      );
      if (isFirstUnsealed) {
        store.events.emit('localEdit', 'trackPoint');
      }
    },
    async readTrack(jobId) {
      const [chunks, points] = await store.runTransaction(transaction =>
        Promise.all([
          readChunks(transaction, jobId),
          readUnsealedPoints(transaction, jobId),
        ]),
      );
      return concatenateTracks([
        ...chunks.map(chunk => decodeTrackChunk(chunk.bytes)),
        convertPointsToTrack(points),
      ]);
    },
  };
}
