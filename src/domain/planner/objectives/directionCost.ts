import type { Region } from '../../geometry';
import { computeCurveLength, type Curve } from '../curves/curve';
import type { Workspace } from '../workspace';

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

/** A metre of pass is driven faster than a metre of turn, and works the ground. */
const PASS_LENGTH_COST_FACTOR = 0.3;

export function computePassCostM(lines: Curve): number {
  return PASS_LENGTH_COST_FACTOR * computeCurveLength(lines);
}

/** Estimates the cost of parallel `lines`, listed from side to side, without ordering them. */
export function estimateLayoutCostM(
  lines: Curve,
  workspace: Workspace,
): number {
  const { turnRadiusM } = workspace;
  const skipCount = computeSkipCount(workspace);
  const cos = Math.cos(lines[0]?.angleRad);
  const sin = Math.sin(lines[0]?.angleRad);
  const starts = lines.map(line => line.x * cos + line.y * sin);
  // An end with no neighbour nearby needs one transit, however many passes each turn skips.
  const computeStaggerCostM = (staggerM: number): number =>
    Math.min(
      (skipCount * staggerM) / 2,
      2 * skipCount * turnRadiusM + staggerM / 2,
    );
  let costM = computePassCostM(lines);
  for (let index = 1; index < lines.length; index++) {
    let startStaggerM = Infinity;
    let endStaggerM = Infinity;
    for (let other = Math.max(0, index - 3); other < index; other++) {
      const offsetM = starts[index] - starts[other];
      startStaggerM = Math.min(startStaggerM, Math.abs(offsetM));
      endStaggerM = Math.min(
        endStaggerM,
        Math.abs(offsetM + lines[index].lengthM - lines[other].lengthM),
      );
    }
    costM +=
      Math.PI * turnRadiusM +
      computeStaggerCostM(startStaggerM) +
      computeStaggerCostM(endStaggerM);
  }
  return costM;
}
