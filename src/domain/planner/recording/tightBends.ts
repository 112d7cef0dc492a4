import type { Point } from '@furrowline/contracts';
import { computeDistance } from '../../geometry';
import { findMinimum } from '../../selection';
import type { Task } from '../../tasks';
import { expandManoeuvre, listManoeuvres } from '../connections/manoeuvres';
import {
  type Arc,
  computeCurveLength,
  computeEndPose,
  type Curve,
  splitArc,
} from '../curves/curve';
import { samplePoses } from '../curves/sampling';

const MAX_PART_LENGTH_M = 0.6;
const MAX_SETBACK_RADII = 5;
const ARCS_PER_STEP = 500;
/** A replacement may differ in length from the original by this share of its setback. */
const LENGTH_TOLERANCE_RATIO = 0.3;

function findMidpoint(curve: Curve): Point {
  return samplePoses(curve, 2)[1];
}

function appendParts(parts: Arc[], arc: Arc): void {
  splitArc(arc, Math.ceil(Math.abs(arc.lengthM) / MAX_PART_LENGTH_M)).forEach(
    part => parts.push(part),
  );
}

function* splitIntoShortArcs(curve: Curve): Task<Arc[]> {
  const parts: Arc[] = [];
  for (let index = 0; index < curve.length; index++) {
    if (index % ARCS_PER_STEP === 0) {
      yield 0;
    }
    appendParts(parts, curve[index]);
  }
  return parts;
}

/** Returns a manoeuvre between the ends of `stretch` that is about as long. It reverses only if `stretch` does. */
function findReplacement(
  stretch: Curve,
  turnRadiusM: number,
  toleranceM: number,
): Curve | null {
  const lengthM = computeCurveLength(stretch);
  const allowReverse = stretch.some(arc => arc.lengthM < 0);
  const candidates = listManoeuvres(stretch[0], computeEndPose(stretch), {
    turnRadiusM,
    allowReverse,
  })
    .map(manoeuvre => expandManoeuvre(stretch[0], manoeuvre, turnRadiusM))
    .filter(
      curve => Math.abs(computeCurveLength(curve) - lengthM) <= toleranceM,
    );
  const middle = findMidpoint(stretch);
  return (
    findMinimum(candidates, curve =>
      curve.length > 0
        ? computeDistance(findMidpoint(curve), middle)
        : Infinity,
    ) ?? null
  );
}

/**
 * Widens each bend of `curve` that is tighter than `turnRadiusM`, changing as little
 * on either side as possible. The curve is cut where a bend cannot be widened.
 */
export function* widenTightBends(
  curve: Curve,
  turnRadiusM: number,
): Task<Curve[]> {
  const isTight = (arc: Arc): boolean =>
    Math.abs(arc.curvature) * turnRadiusM > 1;
  if (!curve.some(isTight)) {
    return [curve];
  }
  const source = yield* splitIntoShortArcs(curve);

  /** Returns the index that is `setbackM` past the tight arcs that begin at `startIndex`. */
  function findStretchEnd(startIndex: number, setbackM: number): number {
    let index = startIndex;
    for (
      let distanceM = 0;
      index < source.length && distanceM < setbackM;
      index++
    ) {
      distanceM += isTight(source[index]) ? 0 : Math.abs(source[index].lengthM);
    }
    return index;
  }

  const pieces: Arc[][] = [[]];
  let index = 0;
  while (index < source.length) {
    const piece = pieces[pieces.length - 1];
    if (!isTight(source[index])) {
      piece.push(source[index++]);
      continue;
    }
    let replacement: Curve | null = null;
    let retainedCount = piece.length;
    let removedM = 0;
    for (
      let setbackM = 0.5;
      !replacement && setbackM <= MAX_SETBACK_RADII * turnRadiusM;
      setbackM += 0.5
    ) {
      yield index / source.length;
      while (retainedCount > 0 && removedM < setbackM) {
        removedM += Math.abs(piece[--retainedCount].lengthM);
      }
      const endIndex = findStretchEnd(index, setbackM);
      const stretch = piece
        .slice(retainedCount)
        .concat(source.slice(index, endIndex));
      replacement = findReplacement(
        stretch,
        turnRadiusM,
        LENGTH_TOLERANCE_RATIO * setbackM,
      );
      if (replacement) {
        piece.length = retainedCount;
        replacement.forEach(arc => appendParts(piece, arc));
        index = endIndex;
      }
    }
    if (!replacement) {
      pieces.push([]);
      index = findStretchEnd(index, MAX_PART_LENGTH_M);
    }
  }
  return pieces.filter(piece => piece.length > 0);
}
