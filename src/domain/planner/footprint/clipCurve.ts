import type { Task } from '../../tasks';
import {
  advancePose,
  type Arc,
  computeCurveLength,
  createArc,
  type Curve,
  splitArc,
} from '../curves/curve';
import type { FreeSpace } from './freeSpace';

const PRECISION_M = 0.1;
const ARCS_PER_STEP = 50;
/** An arc this short that is blocked at both ends is discarded without subdivision. */
const MAX_BLOCKED_LENGTH_M = 2;
/** Just below the shortest A+ line. */
export const MIN_PASS_LENGTH_M = 0.99;

/** Returns the parts of `curve` along which the footprint is inside `freeSpace`. */
export function* clipCurve(curve: Curve, freeSpace: FreeSpace): Task<Curve[]> {
  const parts: Arc[][] = [[]];

  function isBlockedThroughout(arc: Arc): boolean {
    return (
      Math.abs(arc.lengthM) < PRECISION_M ||
      (Math.abs(arc.lengthM) < MAX_BLOCKED_LENGTH_M &&
        !freeSpace.isArcClear(createArc(arc, 0, 0)) &&
        !freeSpace.isArcClear(createArc(advancePose(arc), 0, 0)))
    );
  }

  function visitArc(arc: Arc): void {
    const part = parts[parts.length - 1];
    const last: Arc | undefined = part[part.length - 1];
    if (freeSpace.isArcClear(arc)) {
      if (last?.curvature === arc.curvature && last.lengthM * arc.lengthM > 0) {
        part[part.length - 1] = createArc(
          last,
          last.curvature,
          last.lengthM + arc.lengthM,
        );
      } else {
        part.push(arc);
      }
    } else if (!isBlockedThroughout(arc)) {
      splitArc(arc, 2).forEach(visitArc);
    } else if (last) {
      parts.push([]);
    }
  }

  for (let index = 0; index < curve.length; index++) {
    if (index % ARCS_PER_STEP === 0) {
      yield index / curve.length;
    }
    visitArc(curve[index]);
  }
  return parts.filter(
    part =>
      computeCurveLength(part) >= MIN_PASS_LENGTH_M &&
      freeSpace.containsPoint(part[0]),
  );
}
