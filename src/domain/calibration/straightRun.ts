import type { LatLon } from '@furrowline/contracts';
import {
  computeHeadingDeltaDeg,
  toDegrees,
  toRadians,
} from '../geodesy/angles';
import { computeDistanceM, computeHeadingDeg } from '../geodesy/geodesic';

const MAX_HEADING_DEVIATION_DEG = 12;
const MAX_WHEEL_DEVIATION_DEG = 15;
const MAX_SAMPLE_GAP_MS = 1500;
const KMH_PER_M_PER_MS = 3600;

/** Sensor values with no calibration applied. */
export interface CalibrationSample extends LatLon {
  timeMs: number;
  headingDeg: number;
  wheelAngleDeg: number;
  speedKmh: number;
  reverse: boolean;
  isPositionAccurate: boolean;
}

/** An unbroken, roughly straight forward drive. Its means are weighted by distance, so a stop adds no noise. */
export interface StraightRun {
  first: CalibrationSample;
  last: CalibrationSample;
  lengthM: number;
  meanHeadingDeg: number;
  meanWheelAngleDeg: number;
}

/** Returns null when no run can start at `sample`. */
export function startRun(sample: CalibrationSample): StraightRun | null {
  if (!sample.isPositionAccurate || sample.reverse) {
    return null;
  }
  return {
    first: sample,
    last: sample,
    lengthM: 0,
    meanHeadingDeg: sample.headingDeg,
    meanWheelAngleDeg: sample.wheelAngleDeg,
  };
}

/** Returns `run` with `sample` added, or null when `sample` ends it. */
export function extendRun(
  run: StraightRun,
  sample: CalibrationSample,
): StraightRun | null {
  const durationMs = sample.timeMs - run.last.timeMs;
  const headingDeltaDeg = computeHeadingDeltaDeg(
    run.meanHeadingDeg,
    sample.headingDeg,
  );
  const wheelDeltaDeg = sample.wheelAngleDeg - run.meanWheelAngleDeg;
  if (
    !startRun(sample) ||
    durationMs < 0 ||
    durationMs > MAX_SAMPLE_GAP_MS ||
    Math.abs(headingDeltaDeg) > MAX_HEADING_DEVIATION_DEG ||
    Math.abs(wheelDeltaDeg) > MAX_WHEEL_DEVIATION_DEG
  ) {
    return null;
  }
  const stepM = (sample.speedKmh * durationMs) / KMH_PER_M_PER_MS;
  const lengthM = run.lengthM + stepM;
  if (lengthM === 0) {
    return startRun(sample);
  }
  const weight = stepM / lengthM;
  return {
    first: run.first,
    last: sample,
    lengthM,
    meanHeadingDeg: run.meanHeadingDeg + headingDeltaDeg * weight,
    meanWheelAngleDeg: run.meanWheelAngleDeg + wheelDeltaDeg * weight,
  };
}

/** Returns the mean wheel reading, less the angle that explains the run's change of heading. */
export function computeSteerCentreDeg(
  run: StraightRun,
  wheelbaseM: number,
): number {
  const turnRad = toRadians(
    computeHeadingDeltaDeg(run.first.headingDeg, run.last.headingDeg),
  );
  return (
    run.meanWheelAngleDeg -
    toDegrees(Math.atan((wheelbaseM * turnRad) / run.lengthM))
  );
}

/** Returns the mean heading reading, less the course over the ground. */
export function computeHeadingErrorDeg(run: StraightRun): number {
  return computeHeadingDeltaDeg(
    computeHeadingDeg(run.first, run.last),
    run.meanHeadingDeg,
  );
}

/** Returns whether the positions of `run` agree with its speeds, which a position jump prevents. */
export function isRunConsistent(run: StraightRun): boolean {
  return (
    Math.abs(computeDistanceM(run.first, run.last) / run.lengthM - 1) < 0.05
  );
}
