import type { Point } from '@furrowline/contracts';
import { wrapAngleRad } from '../../geometry';
import {
  advancePose,
  computeCurveLength,
  computeSweepRad,
  type Curve,
  type Pose,
  splitByGear,
} from '../curves/curve';
import type { FreeSpace } from '../footprint/freeSpace';
import {
  computeCrossingCostM,
  computeUTurnLengthM,
} from '../objectives/connectionCost';
import { findMinimum } from '../selection';
import {
  expandManoeuvre,
  listManoeuvres,
  type Manoeuvre,
  type Steering,
} from './manoeuvres';

export interface Connection {
  curve: Curve;
  costM: number;
  /** Distance driven across the passes instead of along the headland. */
  crossingLengthM: number;
}

export interface ConnectionSpace extends Steering {
  freeSpace: FreeSpace;
  isInInnerField: (point: Point) => boolean;
}

const MAX_CROSSING_SAMPLE_COUNT = 12;
const MAX_ORDINARY_SWEEP_RAD = 1.25 * Math.PI;
/** A machine cannot change gear and stop again within a shorter distance. */
const MIN_GEAR_RUN_M = 0.6;

function measureCrossingLength(curve: Curve, space: ConnectionSpace): number {
  // An ordinary turn stays in the headland, unless it contains a long line.
  const isLoop = computeSweepRad(curve) > MAX_ORDINARY_SWEEP_RAD;
  let lengthM = 0;
  for (let arcIndex = 0; arcIndex < curve.length; arcIndex++) {
    const arc = curve[arcIndex];
    if (
      isLoop ||
      (arc.curvature === 0 && arc.lengthM > 2 * space.turnRadiusM)
    ) {
      const sampleCount = Math.min(
        MAX_CROSSING_SAMPLE_COUNT,
        Math.ceil(arc.lengthM / space.turnRadiusM),
      );
      const stepM = arc.lengthM / sampleCount;
      for (let index = 0; index < sampleCount; index++) {
        lengthM += space.isInInnerField(advancePose(arc, (index + 0.5) * stepM))
          ? stepM
          : 0;
      }
    }
  }
  return lengthM;
}

function hasShortGearRun(curve: Curve): boolean {
  return (
    curve.some(arc => arc.lengthM < 0) &&
    splitByGear(curve).some(run => computeCurveLength(run) < MIN_GEAR_RUN_M)
  );
}

/** Tests the middle part last, because it can be a long line. */
function isManoeuvreClear(curve: Curve, { isArcClear }: FreeSpace): boolean {
  return curve.length === 3
    ? isArcClear(curve[0]) && isArcClear(curve[2]) && isArcClear(curve[1])
    : curve.every(isArcClear);
}

function getCostM(manoeuvre: Manoeuvre): number {
  return manoeuvre.costM;
}

/** Returns the cheapest single manoeuvre that keeps the footprint inside the field and costs less than `maxCostM`. */
export function findDirectConnection(
  start: Pose,
  end: Pose,
  space: ConnectionSpace,
  maxCostM = Infinity,
): Connection | null {
  const manoeuvres = listManoeuvres(start, end, space);
  let best: Connection | null = null;
  let limitM = maxCostM;
  let manoeuvre = findMinimum(manoeuvres, getCostM);
  while (manoeuvre && manoeuvre.costM < limitM) {
    const curve = expandManoeuvre(start, manoeuvre, space.turnRadiusM);
    if (!hasShortGearRun(curve) && isManoeuvreClear(curve, space.freeSpace)) {
      const crossingLengthM = measureCrossingLength(curve, space);
      const costM = manoeuvre.costM + computeCrossingCostM(crossingLengthM);
      if (costM < limitM) {
        best = { curve, costM, crossingLengthM };
        limitM = costM;
      }
    }
    manoeuvre.costM = Infinity;
    manoeuvre = findMinimum(manoeuvres, getCostM);
  }
  return best;
}

/** Returns the cost of the cheapest manoeuvre in an unbounded field: a lower bound for any connection. */
export function estimateConnectionCostM(
  start: Pose,
  end: Pose,
  steering: Steering,
): number {
  if (Math.abs(wrapAngleRad(end.angleRad - start.angleRad - Math.PI)) < 1e-9) {
    const cos = Math.cos(start.angleRad);
    const sin = Math.sin(start.angleRad);
    const lateralM = Math.abs(
      (end.y - start.y) * cos - (end.x - start.x) * sin,
    );
    const staggerM = Math.abs(
      (end.x - start.x) * cos + (end.y - start.y) * sin,
    );
    if (!steering.allowReverse || lateralM >= 2 * steering.turnRadiusM) {
      return computeUTurnLengthM(lateralM, staggerM, steering.turnRadiusM);
    }
  }
  return findMinimum(listManoeuvres(start, end, steering), getCostM)!.costM;
}
