import {
  computeCurveLength,
  computeEndPose,
  createArc,
  type Curve,
  invertCurve,
  sliceCurve,
  splitByGear,
} from '../curves/curve';
import { measureFreeRun } from '../passes/passEnds';
import type { Workspace } from '../workspace';
import type { Leg } from './leg';

/** Beyond this distance into a turn, the swath has left the line of its pass. */
const MAX_LENGTH_RADII = 0.8;

/** Splits up to `lengthM` of forward travel off the start of `curve`. */
function splitOffStart(curve: Curve, lengthM: number): [Curve, Curve] {
  const [firstRun, ...otherRuns] = splitByGear(curve);
  if (!firstRun || firstRun[0].lengthM < 0) {
    return [[], curve];
  }
  const cutM = Math.min(lengthM, computeCurveLength(firstRun) / 2);
  return [
    sliceCurve(firstRun, 0, cutM),
    sliceCurve(firstRun, cutM, Infinity).concat(...otherRuns),
  ];
}

/**
 * Keeps working for up to `shortfallM` into each turn, or straight on at an end
 * without one, where the passes stop that far short of the innermost lap.
 */
export function workIntoTurns(
  source: readonly Leg[],
  shortfallM: number,
  workspace: Workspace,
): Leg[] {
  const legs = source.map(leg => ({ ...leg }));
  const lengthM = Math.min(
    shortfallM,
    MAX_LENGTH_RADII * workspace.turnRadiusM,
  );
  function extendCurve(curve: Curve): Curve {
    const exit = computeEndPose(curve);
    const runM = measureFreeRun(exit, shortfallM, workspace);
    return runM > 0 ? [...curve, createArc(exit, 0, runM)] : curve;
  }
  legs.forEach((pass, index) => {
    if (pass.kind !== 'pass') {
      return;
    }
    const [before, after] = [legs[index - 1], legs[index + 1]];
    if (after && after.kind !== 'manual') {
      const [tail, rest] = splitOffStart(after.curve, lengthM);
      [pass.curve, after.curve] = [pass.curve.concat(tail), rest];
    } else {
      pass.curve = extendCurve(pass.curve);
    }
    if (before && before.kind !== 'manual') {
      const [head, rest] = splitOffStart(
        invertCurve(before.curve),
        lengthM,
      ).map(invertCurve);
      [before.curve, pass.curve] = [rest, head.concat(pass.curve)];
    } else {
      pass.curve = invertCurve(extendCurve(invertCurve(pass.curve)));
    }
  });
  return legs;
}
