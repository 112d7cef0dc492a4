import {
  type Bounds,
  computeBounds,
  findInsideIntervals,
  intersectIntervals,
  type Interval,
  rotatePoints,
  scanBands,
} from '../../geometry';
import type { Task } from '../../tasks';
import type { Arc, Curve } from '../curves/curve';
import { clipCurve } from '../footprint/clipCurve';
import { CONTACT_TOLERANCE_M } from '../footprint/freeSpace';
import { assertPassLineCount } from '../limits';
import type { Workspace } from '../workspace';
import { alignRegion, createAlignedLine } from './alignedFrame';

/** Equally spaced lines, in the frame whose x axis points along `directionRad`. */
export interface LineSeries {
  directionRad: number;
  firstY: number;
  count: number;
  extent: Interval;
}

/** Returns the parts of the lines along which the footprint is inside the field, by ascending y. */
export function* clipLineSeries(
  { directionRad, firstY, count, extent }: LineSeries,
  workspace: Workspace,
): Task<Curve[][]> {
  const { region, spacingM, halfWidthM, overhangM, freeSpace } = workspace;
  assertPassLineCount(count);
  const marginM = Math.max(overhangM, halfWidthM);
  const rows: Curve[][] = [];
  const bandLayout = {
    firstY,
    spacingM,
    count,
    halfWidthM: halfWidthM - 0.9 * CONTACT_TOLERANCE_M,
  };
  yield 0;
  for (const band of scanBands(alignRegion(region, directionRad), bandLayout)) {
    const drivable = findInsideIntervals(band)
      .map(({ start, end }) => ({ start: start + marginM, end: end - marginM }))
      .filter(({ start, end }) => end > start);
    const row: Curve[] = [];
    for (const interval of intersectIntervals(drivable, [extent])) {
      row.push(
        ...(yield* clipCurve(
          [createAlignedLine(interval, band.y, directionRad)],
          freeSpace,
        )),
      );
    }
    rows.push(row);
  }
  return rows;
}

/**
 * Repeats `line` across the field, beginning at the side nearer to it. A line too
 * near that side for the implement becomes the outer edge of the first swath.
 * With `keepLength`, no pass is longer than `line`.
 */
export function* repeatLine(
  line: Arc,
  keepLength: boolean,
  workspace: Workspace,
): Task<Curve[]> {
  const { region, spacingM, halfWidthM } = workspace;
  const [{ x, y }] = rotatePoints([line], -line.angleRad);
  const { minY, maxY } = computeBounds(rotatePoints(region[0], -line.angleRad));
  const isNearMaxY = maxY - y < y - minY;
  const series = {
    directionRad: line.angleRad,
    extent: keepLength
      ? { start: x, end: x + line.lengthM }
      : { start: -Infinity, end: Infinity },
  };
  function* isDrivable(firstY: number): Task<boolean> {
    const single = { ...series, firstY, count: 1 };
    return (yield* clipLineSeries(single, workspace)).flat().length > 0;
  }
  const insetY = y + (isNearMaxY ? -halfWidthM : halfWidthM);
  const passY =
    !(yield* isDrivable(y)) && (yield* isDrivable(insetY)) ? insetY : y;
  const rows = yield* clipLineSeries(
    {
      ...series,
      firstY: passY + Math.ceil((minY - passY) / spacingM) * spacingM,
      count: Math.ceil((maxY - minY) / spacingM),
    },
    workspace,
  );
  return (isNearMaxY ? rows.reverse() : rows).flat();
}

/** A narrower remainder is closed by no extra pass. */
const MIN_REMAINDER_M = 0.05;

/** Covers `bounds`, which are aligned with `directionRad`, so that the first and the last swath are flush with its sides. */
export function* coverBounds(
  bounds: Bounds,
  directionRad: number,
  workspace: Workspace,
): Task<Curve[]> {
  const { halfWidthM, spacingM } = workspace;
  const firstY = bounds.minY + halfWidthM;
  const lastY = bounds.maxY - halfWidthM;
  const count = Math.max(
    0,
    1 + Math.floor((lastY - firstY + CONTACT_TOLERANCE_M / 2) / spacingM),
  );
  const series = {
    directionRad,
    firstY,
    count,
    extent: { start: bounds.minX, end: bounds.maxX },
  };
  const rows = yield* clipLineSeries(series, workspace);
  if (count > 0 && lastY - firstY - (count - 1) * spacingM > MIN_REMAINDER_M) {
    rows.push(
      ...(yield* clipLineSeries(
        { ...series, firstY: lastY, count: 1 },
        workspace,
      )),
    );
  }
  return rows.flat();
}
