import {
  computeCurveLength,
  type Arc,
  type Curve,
  type Pose,
  splitByGear,
} from '../curves/curve';
import type { FreeSpace } from '../footprint/freeSpace';
import { memoizeByIdentity } from '../memoize';
import { expandManoeuvre, type Manoeuvre } from './manoeuvres';

/** Returns the curve of `manoeuvre`, or null if the machine cannot drive it inside the field. */
export type ManoeuvreFitter = (
  start: Pose,
  end: Pose,
  manoeuvre: Manoeuvre,
) => Curve | null;

/** The longest clear and the shortest blocked forward arc found at one pose, at full lock to one side. */
interface ArcBounds {
  clearM: number;
  blockedM: number;
}

/** A machine cannot change gear and stop again within a shorter distance. */
const MIN_GEAR_RUN_M = 0.6;

function hasShortGearRun(curve: Curve): boolean {
  return splitByGear(curve).some(
    run => computeCurveLength(run) < MIN_GEAR_RUN_M,
  );
}

function createBoundsBySide(): Record<'left' | 'right', ArcBounds> {
  return {
    left: { clearM: 0, blockedM: Infinity },
    right: { clearM: 0, blockedM: Infinity },
  };
}

/** The manoeuvres at one pose share its two turning circles, so earlier tests decide most of their end arcs. */
export function createManoeuvreFitter(
  { isArcClear }: FreeSpace,
  turnRadiusM: number,
): ManoeuvreFitter {
  const getStartBounds = memoizeByIdentity(createBoundsBySide);
  const getEndBounds = memoizeByIdentity(createBoundsBySide);

  function isEndArcClear(arc: Arc, bounds: ArcBounds): boolean {
    if (arc.lengthM > bounds.clearM) {
      bounds[isArcClear(arc) ? 'clearM' : 'blockedM'] = arc.lengthM;
    }
    return arc.lengthM <= bounds.clearM;
  }

  return function fitManoeuvre(start, end, manoeuvre) {
    const { firstSide, lastSide, firstM, middleM, lastM } = manoeuvre;
    const first = getStartBounds(start)[firstSide > 0 ? 'left' : 'right'];
    const last = getEndBounds(end)[lastSide > 0 ? 'left' : 'right'];
    if (firstM >= first.blockedM || lastM >= last.blockedM) {
      return null;
    }
    const curve = expandManoeuvre(start, manoeuvre, turnRadiusM);
    const isForward = firstM >= 0 && middleM >= 0 && lastM >= 0;
    // The middle part is tested last, because it can be a long line.
    const isDrivable =
      isForward && curve.length === 3
        ? isEndArcClear(curve[0], first) &&
          isEndArcClear(curve[2], last) &&
          isArcClear(curve[1])
        : (isForward || !hasShortGearRun(curve)) && curve.every(isArcClear);
    return isDrivable ? curve : null;
  };
}
