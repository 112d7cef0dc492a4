import type {
  FieldGeometry,
  Job,
  JobSnapshot,
  Machine,
  Point,
  Track,
  TrackPoint,
} from '@furrowline/contracts';
import { computeFieldAreaHa } from '../../domain/boundary/fieldRings';
import {
  addTrackToCoverage,
  type Coverage,
  createCoverage,
} from '../../domain/coverage/coverage';
import { SQUARE_METRES_PER_HECTARE } from '../../domain/geodesy/geodesic';
import { inferProgress } from '../../domain/guidance/inferProgress';
import { estimateRemainingTimeMs } from '../../domain/guidance/remainingTime';
import { RouteNavigator } from '../../domain/guidance/RouteNavigator';
import type { WorkProgress } from '../../domain/guidance/workProgress';
import type { JobStatus } from '../../domain/job/jobStatus';
import {
  createTrackRecorder,
  type TrackRecorder,
} from '../../domain/job/trackRecorder';
import { scaleProgress, type Task } from '../../domain/tasks';
import type { JobMetrics, NewRecord } from '../database/AccountDatabase';
import { TerminalLimits } from '../terminal/terminalLimits';
import type { ActiveJob, JobProgress, JobTrack } from './JobController';
import type { CoverageCheckpoint } from './jobStorage';

export type JobRecord = NewRecord<Job> & { id: string };

/** What is stored of a job, or would be once it starts. */
export interface JobData {
  record: JobRecord;
  status: JobStatus;
  snapshot: JobSnapshot;
  track: Track;
  /** The continued jobs, oldest first. */
  inheritedTracks: JobTrack[];
  progress: WorkProgress | null;
  /** The nudge of a job without `progress`. */
  offset?: Point;
  checkpoint: CoverageCheckpoint | null;
}

/** The job's machine and field as they are now. */
export interface CurrentRecords {
  /** Null once deleted. */
  machine: Machine | null;
  configurationHash: number;
  isTerminalShared: boolean;
  field: FieldGeometry;
  isFieldEdited: boolean;
  isRouteOutdated: boolean;
}

/** The job that the controller holds, in memory. */
export interface JobSession {
  job: ActiveJob;
  record: JobRecord;
  status: JobStatus;
  current: CurrentRecords;
  navigator: RouteNavigator;
  recorder: TrackRecorder;
  coverage: Coverage;
  inheritedTracks: JobTrack[];
  inheritedAreaM2: number;
  fieldAreaHa: number;
  /** Points that reopening the job would replay into its coverage. */
  replayPointCount: number;
}

/** Fills `coverage` from the checkpoint and the tracks, and returns the inherited area. */
function* restoreCoverage(coverage: Coverage, data: JobData): Task<number> {
  const { checkpoint, inheritedTracks, track, record } = data;
  if (checkpoint) {
    coverage.deserialize(checkpoint.bytes);
  } else {
    for (const inherited of inheritedTracks) {
      yield* addTrackToCoverage(coverage, inherited, inherited.implementWidthM);
    }
  }
  const inheritedAreaM2 = checkpoint?.inheritedAreaM2 ?? coverage.getAreaM2();
  yield* addTrackToCoverage(
    coverage,
    track,
    record.implementWidthM,
    checkpoint?.pointCount,
  );
  return inheritedAreaM2;
}

export function* createJobSession(
  data: JobData,
  onPoint: (point: TrackPoint, metrics: JobMetrics) => void,
): Task<JobSession> {
  const { record, snapshot, track, inheritedTracks, checkpoint } = data;
  const { implementWidthM } = record;
  const coverage = createCoverage(snapshot.field, implementWidthM);
  const inheritedAreaM2 = yield* scaleProgress(
    restoreCoverage(coverage, data),
    0,
    0.8,
  );
  const navigator = new RouteNavigator(snapshot, TerminalLimits);
  if (data.offset) {
    navigator.setOffset(data.offset);
  }
  navigator.editProgress(
    data.progress ??
      (yield* scaleProgress(inferProgress(navigator, coverage), 0.8, 1)),
  );
  return {
    job: { ...record, snapshot },
    record,
    status: data.status,
    current: {
      machine: null,
      configurationHash: 0,
      isTerminalShared: false,
      field: snapshot.field,
      isFieldEdited: false,
      isRouteOutdated: false,
    },
    navigator,
    recorder: createTrackRecorder({
      track,
      metrics: record,
      coverage,
      inheritedAreaM2,
      implementWidthM,
      onPoint,
    }),
    coverage,
    inheritedTracks,
    inheritedAreaM2,
    fieldAreaHa: computeFieldAreaHa(snapshot.field),
    replayPointCount: checkpoint
      ? track.pointCount - checkpoint.pointCount
      : inheritedTracks.reduce(
          (sum, { pointCount }) => sum + pointCount,
          track.pointCount,
        ),
  };
}

export function listTracks({
  inheritedTracks,
  recorder,
  record,
}: JobSession): JobTrack[] {
  const { implementWidthM } = record;
  return [...inheritedTracks, { implementWidthM, ...recorder.getTrack() }];
}

export function computeJobProgress(session: JobSession): JobProgress {
  const { recorder, coverage, navigator, fieldAreaHa } = session;
  const { distanceWorkedM, areaHa, avgErrorCm, durationMs } =
    recorder.getMetrics();
  return {
    distanceWorkedM,
    areaHa,
    avgErrorCm,
    durationMs,
    coveredAreaHa: coverage.getAreaM2() / SQUARE_METRES_PER_HECTARE,
    fieldAreaHa,
    remainingTimeMs: estimateRemainingTimeMs(
      navigator.remainingWork,
      distanceWorkedM,
      durationMs,
    ),
  };
}
