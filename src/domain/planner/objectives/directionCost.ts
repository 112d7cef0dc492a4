import { type Region, rotatePoints } from '../../geometry';
import { selectLowest } from '../../selection';
import { computeCurveLength, type Curve } from '../curves/curve';
import type { Workspace } from '../workspace';
import { computeUTurnLengthM } from './connectionCost';

/** Returns how many spacings the cheapest turn spans. */
function computeSkipCount({
  spacingM,
  turnRadiusM,
  vehicle,
}: Workspace): number {
  return vehicle.allowReverse ? 1 : Math.ceil((2 * turnRadiusM) / spacingM);
}

/**
 * Estimates the turning distance of passes along `directionRad` without generating them:
 * each pass end costs half a turn, and an oblique edge adds the stagger between the ends.
 */
export function estimateDirectionCostM(
  region: Region,
  directionRad: number,
  workspace: Workspace,
): number {
  const { spacingM, turnRadiusM } = workspace;
  const cos = Math.cos(directionRad);
  const sin = Math.sin(directionRad);
  const skipCount = computeSkipCount(workspace);
  let costM = 0;
  for (const ring of region) {
    let start = ring[ring.length - 1];
    for (let index = 0; index < ring.length; index++) {
      const dx = ring[index].x - start.x;
      const dy = ring[index].y - start.y;
      const endCount = Math.abs(dy * cos - dx * sin) / spacingM;
      const staggerM =
        Math.min(skipCount, endCount) * Math.abs(dx * cos + dy * sin);
      costM += (endCount * Math.PI * turnRadiusM + staggerM) / 2;
      start = ring[index];
    }
  }
  return costM;
}

/** Between layouts with similar turning, prefers the one that overlaps the headland less. */
const PASS_LENGTH_COST_FACTOR = 0.05;

export function computePassCostM(lines: Curve): number {
  return PASS_LENGTH_COST_FACTOR * computeCurveLength(lines);
}

/** Returns, for pass ends at `alongs` and `laterals`, the likely length of the turn at each. */
function estimateTurnLengthsM(
  alongs: readonly number[],
  laterals: readonly number[],
  workspace: Workspace,
): number[] {
  const { turnRadiusM, vehicle } = workspace;
  const count = alongs.length;
  const maxLateralM = (computeSkipCount(workspace) + 0.5) * workspace.spacingM;
  const backwardM = new Array<number>(count).fill(Infinity);
  const lengthsM: number[] = [];
  for (let index = 0; index < count; index++) {
    let forwardM = Infinity;
    for (
      let other = index + 1;
      other < count && laterals[other] - laterals[index] < maxLateralM;
      other++
    ) {
      const lateralM = Math.max(
        laterals[other] - laterals[index],
        vehicle.allowReverse ? 2 * turnRadiusM : 0,
      );
      const lengthM = computeUTurnLengthM(
        lateralM,
        Math.abs(alongs[other] - alongs[index]),
        turnRadiusM,
      );
      forwardM = lengthM < forwardM ? lengthM : forwardM;
      backwardM[other] =
        lengthM < backwardM[other] ? lengthM : backwardM[other];
    }
    // Not every end can turn to its cheaper side.
    const cheaperM = Math.min(forwardM, backwardM[index]);
    const penaltyM = Math.min(
      Math.abs(forwardM - backwardM[index]) / 2,
      turnRadiusM,
    );
    lengthsM.push(cheaperM < Infinity ? cheaperM + penaltyM : 0);
  }
  return lengthsM;
}

/** Estimates the cost of parallel `lines`, listed from right to left, without ordering them. */
export function estimateLayoutCostM(
  lines: Curve,
  workspace: Workspace,
): number {
  const starts = rotatePoints(lines, -lines[0]?.angleRad);
  const laterals = starts.map(({ y }) => y);
  const turnLengthsM = [
    starts.map(({ x }) => x),
    starts.map(({ x }, index) => x + lines[index].lengthM),
  ].flatMap(alongs => estimateTurnLengthsM(alongs, laterals, workspace));
  // The route's first and last end need no turn.
  const [longestM = 0, secondLongestM = 0] = selectLowest(
    turnLengthsM,
    2,
    lengthM => -lengthM,
  );
  return (
    computePassCostM(lines) +
    turnLengthsM.reduce(
      (sumM, lengthM) => sumM + lengthM,
      -longestM - secondLongestM,
    ) /
      2
  );
}
