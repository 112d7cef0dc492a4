import { calibrationSchema, type Calibration } from '@furrowline/contracts';
import { computeHeadingDeltaDeg } from '../geodesy/angles';
import {
  computeHeadingErrorDeg,
  computeSteerCentreDeg,
  extendRun,
  isRunConsistent,
  startRun,
  type CalibrationSample,
  type StraightRun,
} from './straightRun';

export const CALIBRATION_STEPS = [
  'steeringCentre',
  'headingBias',
  'wheelLimits',
] as const;
export type CalibrationStep = (typeof CALIBRATION_STEPS)[number];

export type CalibrationValues = Omit<Calibration, 'performedAt'>;

export const STEP_VALUE_NAMES: Record<
  CalibrationStep,
  readonly (keyof CalibrationValues)[]
> = {
  steeringCentre: ['steerCentreDeg'],
  headingBias: ['headingBiasDeg'],
  wheelLimits: ['leftLimitDeg', 'rightLimitDeg'],
};

export const RUN_LENGTHS_M = { steeringCentre: 20, headingBias: 50 } as const;

/** A run that stops or turns after this share of its length still counts. */
const MIN_RUN_RATIO = 0.9;
const MIN_RETURN_ANGLE_DEG = 150;
/** The two directions differ by twice the side slip; more than this is not a slope. */
const MAX_RUN_DISAGREEMENT_DEG = 6;
const HOLD_DURATION_MS = 1000;
const HOLD_TOLERANCE_DEG = 0.5;
const MIN_LIMIT_DEG = calibrationSchema.shape.leftLimitDeg.minValue!;

interface WheelHold {
  startTimeMs: number;
  sampleCount: number;
  meanAngleDeg: number;
}

export interface CalibrationSession {
  step: CalibrationStep;
  values: Partial<CalibrationValues>;
  /** Why the step has to be measured again. */
  failure: 'outOfRange' | 'inconsistent' | null;
  run: StraightRun | null;
  outboundRun: StraightRun | null;
  hold: WheelHold | null;
}

/** Starts or repeats `step`, keeping the `values` of the other steps. */
export function startStep(
  step: CalibrationStep,
  values: Partial<CalibrationValues> = {},
): CalibrationSession {
  const keptValues = { ...values };
  STEP_VALUE_NAMES[step].forEach(name => delete keptValues[name]);
  return {
    step,
    values: keptValues,
    failure: null,
    run: null,
    outboundRun: null,
    hold: null,
  };
}

export function isStepComplete({ step, values }: CalibrationSession): boolean {
  return STEP_VALUE_NAMES[step].every(name => name in values);
}

function recordValue(
  session: CalibrationSession,
  name: keyof CalibrationValues,
  valueDeg: number,
): CalibrationSession {
  const roundedDeg = Math.round(valueDeg * 100) / 100;
  return calibrationSchema.shape[name].safeParse(roundedDeg).success
    ? { ...session, values: { ...session.values, [name]: roundedDeg } }
    : { ...session, failure: 'outOfRange' };
}

/** Advances the session's run, and passes it to `finishRun` once it is long enough. */
function trackRun(
  session: CalibrationSession,
  sample: CalibrationSample,
  targetLengthM: number,
  finishRun: (run: StraightRun) => CalibrationSession,
): CalibrationSession {
  const extendedRun = session.run && extendRun(session.run, sample);
  const run = extendedRun ?? session.run;
  const hasEnded = !extendedRun || sample.speedKmh === 0;
  if (!run || run.lengthM < targetLengthM * (hasEnded ? MIN_RUN_RATIO : 1)) {
    return { ...session, run: extendedRun ?? startRun(sample) };
  }
  return isRunConsistent(run)
    ? finishRun(run)
    : { ...session, failure: 'inconsistent' };
}

/** Side slip on a slope has opposite signs in the two directions, so their mean is the bias. */
function measureHeadingBias(
  session: CalibrationSession,
  sample: CalibrationSample,
): CalibrationSession {
  const { outboundRun } = session;
  if (!outboundRun) {
    return trackRun(session, sample, RUN_LENGTHS_M.headingBias, run => ({
      ...session,
      run: null,
      outboundRun: run,
    }));
  }
  const turnDeg = computeHeadingDeltaDeg(
    outboundRun.meanHeadingDeg,
    sample.headingDeg,
  );
  if (Math.abs(turnDeg) < MIN_RETURN_ANGLE_DEG) {
    return { ...session, run: null };
  }
  return trackRun(session, sample, RUN_LENGTHS_M.headingBias, run => {
    const outboundDeg = computeHeadingErrorDeg(outboundRun);
    const returnDeg = computeHeadingErrorDeg(run);
    return Math.abs(computeHeadingDeltaDeg(outboundDeg, returnDeg)) >
      MAX_RUN_DISAGREEMENT_DEG
      ? { ...session, failure: 'inconsistent' }
      : recordValue(
          session,
          'headingBiasDeg',
          outboundDeg + computeHeadingDeltaDeg(outboundDeg, returnDeg) / 2,
        );
  });
}

function extendHold(
  hold: WheelHold | null,
  sample: CalibrationSample,
): WheelHold {
  const { timeMs, wheelAngleDeg } = sample;
  if (
    !hold ||
    timeMs < hold.startTimeMs ||
    Math.abs(wheelAngleDeg - hold.meanAngleDeg) > HOLD_TOLERANCE_DEG
  ) {
    return { startTimeMs: timeMs, sampleCount: 1, meanAngleDeg: wheelAngleDeg };
  }
  const sampleCount = hold.sampleCount + 1;
  const meanAngleDeg =
    hold.meanAngleDeg + (wheelAngleDeg - hold.meanAngleDeg) / sampleCount;
  return { ...hold, sampleCount, meanAngleDeg };
}

/** Each limit is the largest angle that was held steady, so that a spike is not taken for one. */
function measureWheelLimits(
  session: CalibrationSession,
  sample: CalibrationSample,
): CalibrationSession {
  const hold = extendHold(session.hold, sample);
  const angleDeg = hold.meanAngleDeg - (session.values.steerCentreDeg ?? 0);
  const name = angleDeg < 0 ? 'leftLimitDeg' : 'rightLimitDeg';
  const thresholdDeg = session.values[name] ?? MIN_LIMIT_DEG;
  return sample.timeMs - hold.startTimeMs >= HOLD_DURATION_MS &&
    Math.abs(angleDeg) > thresholdDeg
    ? recordValue({ ...session, hold }, name, Math.abs(angleDeg))
    : { ...session, hold };
}

/** Measures without a tap: a run that is broken off starts again by itself. */
export function addSample(
  session: CalibrationSession,
  sample: CalibrationSample,
  wheelbaseM: number,
): CalibrationSession {
  if (session.failure) {
    return session;
  }
  if (session.step === 'wheelLimits') {
    return measureWheelLimits(session, sample);
  }
  if (isStepComplete(session)) {
    return session;
  }
  return session.step === 'headingBias'
    ? measureHeadingBias(session, sample)
    : trackRun(session, sample, RUN_LENGTHS_M.steeringCentre, run =>
        recordValue(
          session,
          'steerCentreDeg',
          computeSteerCentreDeg(run, wheelbaseM),
        ),
      );
}
