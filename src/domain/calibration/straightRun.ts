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
/** The wheel can swing unobserved during a longer step. */
const MAX_STEP_DURATION_MS = 150;
/** A step that differs more from the one that the speed implies is a position jump. */
const MAX_STEP_ERROR_M = 0.1;
const MIN_MEASURED_RATIO = 0.5;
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
  last: CalibrationSample;
  lengthM: number;
  /** The part of `lengthM` without lost statuses or position jumps. The attributes below cover only this part. */
  measuredLengthM: number;
  eastM: number;
  northM: number;
  turnDeg: number;
  meanHeadingDeg: number;
  meanWheelAngleDeg: number;
}

/** Returns null when no run can start at `sample`. */
export function startRun(sample: CalibrationSample): StraightRun | null {
  if (!sample.isPositionAccurate || sample.reverse) {
    return null;
  }
  return {
    last: sample,
    lengthM: 0,
    measuredLengthM: 0,
    eastM: 0,
    northM: 0,
    turnDeg: 0,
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
  const displacementM = computeDistanceM(run.last, sample);
  if (
    stepM === 0 ||
    durationMs > MAX_STEP_DURATION_MS ||
    Math.abs(displacementM - stepM) > MAX_STEP_ERROR_M
  ) {
    return { ...run, last: sample, lengthM };
  }
  const courseRad = toRadians(computeHeadingDeg(run.last, sample));
  const measuredLengthM = run.measuredLengthM + stepM;
  const weight = stepM / measuredLengthM;
  return {
    last: sample,
    lengthM,
    measuredLengthM,
    eastM: run.eastM + displacementM * Math.sin(courseRad),
    northM: run.northM + displacementM * Math.cos(courseRad),
    turnDeg:
      run.turnDeg +
      computeHeadingDeltaDeg(run.last.headingDeg, sample.headingDeg),
    meanHeadingDeg: run.meanHeadingDeg + headingDeltaDeg * weight,
    meanWheelAngleDeg: run.meanWheelAngleDeg + wheelDeltaDeg * weight,
  };
}

/** Returns the mean wheel reading, less the angle that explains the run's change of heading. */
export function computeSteerCentreDeg(
  run: StraightRun,
  wheelbaseM: number,
): number {
  const curvature = toRadians(run.turnDeg) / run.measuredLengthM;
  return run.meanWheelAngleDeg - toDegrees(Math.atan(wheelbaseM * curvature));
}

/** Returns the mean heading reading, less the course over the ground. */
export function computeHeadingErrorDeg(run: StraightRun): number {
  return computeHeadingDeltaDeg(
    toDegrees(Math.atan2(run.eastM, run.northM)),
    run.meanHeadingDeg,
  );
}

/** Returns whether enough of `run` was measured, and its positions agree with its speeds. */
export function isRunConsistent(run: StraightRun): boolean {
  const { lengthM, measuredLengthM, eastM, northM } = run;
  return (
    measuredLengthM >= lengthM * MIN_MEASURED_RATIO &&
    Math.abs(Math.hypot(eastM, northM) / measuredLengthM - 1) < 0.05
  );
}
