import type { Point } from '@furrowline/contracts';
import { wrapAngleRad } from '../../geometry';
import { findMinimum } from '../../selection';
import {
  advancePose,
  computeSweepRad,
  type Curve,
  type Pose,
} from '../curves/curve';
import {
  computeCrossingCostM,
  computeUTurnLengthM,
} from '../objectives/connectionCost';
import type { Workspace } from '../workspace';
import {
  createManoeuvreFitter,
  type ManoeuvreFitter,
} from './manoeuvreFitting';
import { listManoeuvres, type Manoeuvre, type Steering } from './manoeuvres';

export interface Connection {
  curve: Curve;
  costM: number;
  /** Distance driven across the passes instead of along the headland. */
  crossingLengthM: number;
}

export interface ConnectionSpace extends Steering {
  fitManoeuvre: ManoeuvreFitter;
  isInInnerField: (point: Point) => boolean;
}

const MAX_CROSSING_SAMPLE_COUNT = 12;
const MAX_ORDINARY_SWEEP_RAD = 1.25 * Math.PI;

export function createConnectionSpace(
  { turnRadiusM, vehicle, freeSpace }: Workspace,
  isInInnerField: ConnectionSpace['isInInnerField'],
): ConnectionSpace {
  return {
    turnRadiusM,
    allowReverse: vehicle.allowReverse,
    fitManoeuvre: createManoeuvreFitter(freeSpace, turnRadiusM),
    isInInnerField,
  };
}

/** Stops measuring once the crossing costs more than `maxCostM`. */
function measureCrossingLength(
  curve: Curve,
  space: ConnectionSpace,
  maxCostM: number,
): number {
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
        if (space.isInInnerField(advancePose(arc, (index + 0.5) * stepM))) {
          lengthM += stepM;
          if (computeCrossingCostM(lengthM) > maxCostM) {
            return lengthM;
          }
        }
      }
    }
  }
  return lengthM;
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
    const curve = space.fitManoeuvre(start, end, manoeuvre);
    if (curve) {
      const crossingLengthM = measureCrossingLength(
        curve,
        space,
        limitM - manoeuvre.costM,
      );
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
