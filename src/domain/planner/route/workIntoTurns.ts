import {
  advancePose,
  type Arc,
  computeCurveLength,
  createArc,
  type Curve,
  invertCurve,
  sliceCurve,
  splitByGear,
} from '../curves/curve';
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

/** Keeps working for up to `shortfallM` into each turn, where the passes stop that far short of the innermost lap. */
export function workIntoTurns(
  source: readonly Leg[],
  shortfallM: number,
  { turnRadiusM, freeSpace }: Workspace,
): Leg[] {
  const legs = source.map(leg => ({ ...leg }));
  const lengthM = Math.min(shortfallM, MAX_LENGTH_RADII * turnRadiusM);
  legs.forEach((pass, index) => {
    if (pass.kind !== 'pass') {
      return;
    }
    const [before, after] = [legs[index - 1], legs[index + 1]];
    if (after) {
      const [tail, rest] = splitOffStart(after.curve, lengthM);
      [pass.curve, after.curve] = [pass.curve.concat(tail), rest];
    }
    if (before) {
      const [head, rest] = splitOffStart(
        invertCurve(before.curve),
        lengthM,
      ).map(invertCurve);
      [before.curve, pass.curve] = [rest, head.concat(pass.curve)];
    } else {
      const head: Arc = createArc(
        advancePose(createArc(pass.curve[0], 0, -shortfallM)),
        0,
        shortfallM,
      );
      pass.curve = freeSpace.isArcClear(head)
        ? [head, ...pass.curve]
        : pass.curve;
    }
  });
  return legs;
}
