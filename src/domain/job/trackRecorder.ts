import {
  concatenateTracks,
  createTrack,
  type Job,
  type Point,
  type Track,
  TRACK_UNITS_PER_CM,
  TRACK_UNITS_PER_DEGREE,
  TrackFlag,
  type TrackPoint,
} from '@furrowline/contracts';
import type { Coverage } from '../coverage/coverage';
import { SQUARE_METRES_PER_HECTARE } from '../geodesy/geodesic';
import { computeDistance } from '../geometry';

const POINT_INTERVAL_MS = 1000;
const POINT_INTERVAL_M = 0.5;
/** A longer silence between two samples is a link gap, which no segment spans. */
const MAX_SAMPLE_INTERVAL_MS = 1500;
const MIN_CAPACITY = 1024;

type JobMetrics = Pick<
  Job,
  'distanceWorkedM' | 'areaHa' | 'avgErrorCm' | 'durationMs'
>;

/** One status of a steered machine. `flags` and `passNumber` describe the route segment under it. */
export interface TrackSample extends Omit<TrackPoint, 'sequenceNumber'> {
  point: Point;
  /** The terminal's time, which is free of transmission delay. */
  terminalTimeMs: number;
  monotonicTimeMs: number;
  isMoving: boolean;
}

export interface TrackRecorder {
  getTrack(): Track;
  getMetrics(): JobMetrics;
  addSample(sample: TrackSample): void;
  /** Records the latest sample. The next one starts after a gap. */
  endRun(monotonicTimeMs: number): void;
}

export interface TrackRecorderOptions {
  track: Track;
  metrics: JobMetrics;
  /** Holds `track` and the inherited swaths already. */
  coverage: Coverage;
  inheritedAreaM2: number;
  implementWidthM: number;
  onPoint(point: TrackPoint, metrics: JobMetrics): void;
}

function isOnPass(flags: number): boolean {
  return (
    (flags & (TrackFlag.working | TrackFlag.headland)) === TrackFlag.working
  );
}

function countPassPoints({ flags, pointCount }: Track): number {
  let count = 0;
  for (let index = 0; index < pointCount; index++) {
    count += isOnPass(flags[index]) ? 1 : 0;
  }
  return count;
}

/** Rounds as storage does, so that a reopened job computes the same coverage. */
function quantize(value: number, scale: number): number {
  return Math.round(value * scale) / scale;
}

/** Returns a track that ends with `point`. It shares its columns with `track` while they have room. */
function appendToTrack(track: Track, point: TrackPoint): Track {
  const index = track.pointCount;
  const columns =
    index < track.lat.length
      ? track
      : concatenateTracks([track, createTrack(Math.max(index, MIN_CAPACITY))]);
  columns.lat[index] = point.lat;
  columns.lon[index] = point.lon;
  columns.t[index] = point.t;
  columns.crossTrackCm[index] = point.crossTrackCm;
  columns.passNumber[index] = point.passNumber;
  columns.flags[index] = point.flags;
  return { ...columns, pointCount: index + 1 };
}

/** Turns samples into track points, and keeps the job's coverage and metrics in step with them. */
export function createTrackRecorder(
  options: TrackRecorderOptions,
): TrackRecorder {
  const { coverage, inheritedAreaM2, implementWidthM, onPoint } = options;
  let { track } = options;
  let { distanceWorkedM, avgErrorCm, durationMs } = options.metrics;
  let passPointCount = countPassPoints(track);
  let latest: TrackSample | null = null;
  /** Null when the next point follows a gap. */
  let recorded: TrackSample | null = null;
  /** The monotonic time up to which `durationMs` counts; null between runs. */
  let durationEndTimeMs: number | null = null;

  function advanceDuration(timeMs: number): void {
    durationMs += timeMs - (durationEndTimeMs ?? timeMs);
    durationEndTimeMs = timeMs;
  }

  function getMetrics(): JobMetrics {
    const areaHa =
      (coverage.getAreaM2() - inheritedAreaM2) / SQUARE_METRES_PER_HECTARE;
    return { distanceWorkedM, areaHa, avgErrorCm, durationMs };
  }

  function recordPoint(sample: TrackSample): void {
    // A point describes the track segment that ends at it.
    const { flags, passNumber } = recorded ?? sample;
    const point: TrackPoint = {
      sequenceNumber: track.pointCount,
      lat: quantize(sample.lat, TRACK_UNITS_PER_DEGREE),
      lon: quantize(sample.lon, TRACK_UNITS_PER_DEGREE),
      t: Math.round(sample.t),
      crossTrackCm: quantize(sample.crossTrackCm, TRACK_UNITS_PER_CM),
      passNumber,
      flags: recorded ? flags : TrackFlag.gap,
    };
    // Position noise at a standstill is not distance.
    if (recorded && (recorded.isMoving || sample.isMoving)) {
      distanceWorkedM += computeDistance(recorded.point, sample.point);
    }
    if (isOnPass(point.flags)) {
      passPointCount += 1;
      avgErrorCm +=
        (Math.abs(point.crossTrackCm) - avgErrorCm) / passPointCount;
    }
    advanceDuration(sample.monotonicTimeMs);
    recorded = sample;
    track = appendToTrack(track, point);
    coverage.addPoint(point, point.flags, implementWidthM);
    onPoint(point, getMetrics());
  }

  function breakTrack(): void {
    if (latest && latest !== recorded) {
      recordPoint(latest);
    }
    recorded = null;
  }

  function isPointDue(sample: TrackSample): boolean {
    return (
      !recorded ||
      sample.flags !== recorded.flags ||
      sample.passNumber !== recorded.passNumber ||
      sample.terminalTimeMs - recorded.terminalTimeMs >= POINT_INTERVAL_MS ||
      computeDistance(recorded.point, sample.point) >= POINT_INTERVAL_M
    );
  }

  return {
    getTrack: () => track,
    getMetrics,
    addSample(sample) {
      if (
        latest &&
        sample.terminalTimeMs - latest.terminalTimeMs > MAX_SAMPLE_INTERVAL_MS
      ) {
        breakTrack();
      }
      latest = sample;
      if (isPointDue(sample)) {
        recordPoint(sample);
      }
    },
    endRun(monotonicTimeMs) {
      breakTrack();
      advanceDuration(monotonicTimeMs);
      durationEndTimeMs = null;
      latest = null;
    },
  };
}
