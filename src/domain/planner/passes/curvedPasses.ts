import type { Point } from '@furrowline/contracts';
import {
  computeDirectionRad,
  computeDistance,
  computeRegionArea,
  movePoint,
} from '../../geometry';
import { scaleProgress, type Task } from '../../tasks';
import {
  computeCurveLength,
  computeEndPose,
  createArc,
  type Curve,
  invertCurve,
} from '../curves/curve';
import { samplePoses } from '../curves/sampling';
import { clipCurve } from '../footprint/clipCurve';
import { PlanningError } from '../PlanningError';
import { fitSmoothCurve } from '../recording/smoothing';
import { widenTightBends } from '../recording/tightBends';
import { assertCurvedLength, assertPassLineCount } from '../limits';
import type { Workspace } from '../workspace';
import {
  measureOffsetLimits,
  offsetCurve,
  type OffsetSample,
  RADIUS_RESERVE,
} from './curveOffset';

const SMOOTHING_HALF_WINDOW_M = 4;
/** The direction of an extension is measured over this much of the line's end. */
const END_CHORD_M = 4;
/** Straight length that is smoothed together with the line, so that the extension joins it without a kink. */
const LEAD_LENGTH_RADII = 4;
const SAMPLE_STEP_RADII = 0.25;

function appendLead(line: readonly Point[], lengthM: number): Point[] {
  const end = line[line.length - 1];
  let index = line.length - 2;
  while (index > 0 && computeDistance(line[index], end) < END_CHORD_M) {
    index--;
  }
  return line.concat(
    movePoint(end, computeDirectionRad(line[index], end), lengthM),
  );
}

/** Continues `curve` straight on until the whole field is behind it. */
function extendPastField(curve: Curve, { region }: Workspace): Curve {
  const end = computeEndPose(curve);
  const cos = Math.cos(end.angleRad);
  const sin = Math.sin(end.angleRad);
  const lengthM = region[0].reduce(
    (maxM, { x, y }) => Math.max(maxM, (x - end.x) * cos + (y - end.y) * sin),
    1,
  );
  return curve.concat(createArc(end, 0, lengthM));
}

function* prepareReference(
  line: readonly Point[],
  workspace: Workspace,
): Task<OffsetSample[]> {
  const { turnRadiusM } = workspace;
  const leadM = LEAD_LENGTH_RADII * turnRadiusM;
  const lineWithLeads = appendLead(
    appendLead(line, leadM).reverse(),
    leadM,
  ).reverse();
  const smoothCurve = yield* fitSmoothCurve(
    lineWithLeads,
    SMOOTHING_HALF_WINDOW_M,
  );
  const pieces = yield* widenTightBends(
    smoothCurve,
    RADIUS_RESERVE * turnRadiusM,
  );
  if (pieces.length !== 1) {
    throw new PlanningError(
      'bendTooTight',
      `line has a bend that cannot be widened to turnRadiusM ${turnRadiusM}`,
    );
  }
  const curve = extendPastField(
    invertCurve(extendPastField(invertCurve(pieces[0]), workspace)),
    workspace,
  );
  yield 0;
  const sampleCount = Math.ceil(
    computeCurveLength(curve) / (SAMPLE_STEP_RADII * turnRadiusM),
  );
  return yield* measureOffsetLimits(samplePoses(curve, sampleCount));
}

/** Returns the passes at each multiple of `stepM` from `firstOffsetM` on, until they leave the field. */
function* listRows(
  samples: OffsetSample[],
  firstOffsetM: number,
  stepM: number,
  workspace: Workspace,
): Task<Curve[][]> {
  const { region, turnRadiusM, freeSpace } = workspace;
  const middle = samples[samples.length >> 1];
  const maxOffsetM = region[0].reduce(
    (maxM, point) => Math.max(maxM, computeDistance(middle, point)),
    0,
  );
  const rows: Curve[][] = [];
  for (
    let offsetM = firstOffsetM;
    Math.abs(offsetM) < maxOffsetM;
    offsetM += stepM
  ) {
    const progress = Math.abs(offsetM) / maxOffsetM;
    yield progress;
    const curves = yield* offsetCurve(samples, offsetM, turnRadiusM);
    const row: Curve[] = [];
    for (const curve of curves) {
      row.push(
        ...(yield* scaleProgress(
          clipCurve(curve, freeSpace),
          progress,
          progress,
        )),
      );
    }
    if (row.length > 0) {
      assertPassLineCount(rows.push(row));
    } else if (
      rows.length > 0 &&
      curves.every(curve => curve.every(freeSpace.isArcClear))
    ) {
      break;
    }
  }
  return rows;
}

/** Smooths `line`, extends it at both ends and repeats it across the field, beginning at the side nearer to it. */
export function* repeatCurve(
  line: readonly Point[],
  workspace: Workspace,
): Task<Curve[]> {
  const { region, spacingM } = workspace;
  assertCurvedLength(computeRegionArea(region) / spacingM);
  const samples = yield* scaleProgress(
    prepareReference(line, workspace),
    0,
    0.1,
  );
  const leftRows = yield* scaleProgress(
    listRows(samples, 0, spacingM, workspace),
    0.1,
    0.55,
  );
  const rightRows = yield* scaleProgress(
    listRows(samples, -spacingM, -spacingM, workspace),
    0.55,
    1,
  );
  const rows = rightRows.reverse().concat(leftRows);
  return (rightRows.length < leftRows.length ? rows : rows.reverse()).flat();
}
