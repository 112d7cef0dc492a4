import type { Point } from '@furrowline/contracts';
import {
  advancePose,
  computeCurveLength,
  type Curve,
  type Pose,
  splitByGear,
} from '../curves/curve';
import type { FreeSpace } from '../footprint/freeSpace';
import { computeCrossingCostM } from '../objectives/connectionCost';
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

const CROSSING_SAMPLE_COUNT = 8;
/** A machine cannot change gear and stop again within a shorter distance. */
const MIN_GEAR_RUN_M = 0.6;

function measureCrossingLength(curve: Curve, space: ConnectionSpace): number {
  const line = curve.find(arc => arc.curvature === 0);
  if (!line || line.lengthM < 2 * space.turnRadiusM) {
    return 0;
  }
  const stepM = line.lengthM / CROSSING_SAMPLE_COUNT;
  let lengthM = 0;
  for (let index = 0; index < CROSSING_SAMPLE_COUNT; index++) {
    lengthM += space.isInInnerField(advancePose(line, (index + 0.5) * stepM))
      ? stepM
      : 0;
  }
  return lengthM;
}

function hasShortGearRun(curve: Curve): boolean {
  return (
    curve.some(arc => arc.lengthM < 0) &&
    splitByGear(curve).some(run => computeCurveLength(run) < MIN_GEAR_RUN_M)
  );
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
    if (!hasShortGearRun(curve) && curve.every(space.freeSpace.isArcClear)) {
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
  return findMinimum(listManoeuvres(start, end, steering), getCostM)!.costM;
}
