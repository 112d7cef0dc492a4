import type { Point } from '@furrowline/contracts';
import {
  computeBounds,
  computeDirectionRad,
  computeDistance,
  findCentreIntervals,
  type Interval,
  intersectIntervals,
  mergeIntervals,
  rotatePoints,
  scanBands,
  sumIntervalLengths,
} from '../../geometry';
import type { Task } from '../../tasks';
import { alignRegion } from '../passes/alignedFrame';
import type { Workspace } from '../workspace';

const SCAN_LINE_COUNT = 120;
/** Scan lines cross the passes at this angle, so that they do not alias with the spacing. */
const SCAN_ANGLE_RAD = 0.2;
const CHORDS_PER_STEP = 2000;

/** Estimates the share of the field that is under the swaths along `polylines`, on parallel scan lines. */
export function* estimateCoverageRatio(
  polylines: readonly (readonly Point[])[],
  passDirectionRad: number,
  { region: fieldRegion, halfWidthM }: Workspace,
): Task<number> {
  const scanRad = passDirectionRad + SCAN_ANGLE_RAD;
  const region = alignRegion(fieldRegion, scanRad);
  const { minY, maxY } = computeBounds(region[0]);
  const spacingM = (maxY - minY) / SCAN_LINE_COUNT;
  const firstY = minY + spacingM / 2;
  yield 0;
  const lines = scanBands(region, {
    firstY,
    spacingM,
    count: SCAN_LINE_COUNT,
    halfWidthM: 0,
  });
  const swathIntervals: Interval[][] = lines.map(() => []);

  /** Adds the rectangle along a chord, lengthened backward by `leadM`. */
  function addChord(start: Point, end: Point, leadM: number): void {
    const lengthM = computeDistance(start, end);
    const cos = (end.x - start.x) / lengthM;
    const sin = (end.y - start.y) / lengthM;
    const reachM = halfWidthM * Math.abs(cos) + leadM;
    const lastIndex = Math.min(
      SCAN_LINE_COUNT - 1,
      (Math.max(start.y, end.y) + reachM - firstY) / spacingM,
    );
    let index = Math.max(
      0,
      Math.ceil((Math.min(start.y, end.y) - reachM - firstY) / spacingM),
    );
    // The rectangle is the intersection of one slab along the chord and one across it.
    const halfAcrossM = Math.abs(halfWidthM / sin);
    const halfAlongM = Math.abs((lengthM + leadM) / 2 / cos);
    for (; index <= lastIndex; index++) {
      const y = lines[index].y - start.y;
      const acrossX = start.x + (y * cos) / sin;
      const alongX = start.x + ((lengthM - leadM) / 2 - y * sin) / cos;
      const lowX = Math.max(acrossX - halfAcrossM, alongX - halfAlongM);
      const highX = Math.min(acrossX + halfAcrossM, alongX + halfAlongM);
      if (lowX < highX) {
        swathIntervals[index].push({ start: lowX, end: highX });
      }
    }
  }

  for (const polyline of polylines) {
    let previousRad = NaN;
    for (
      let offset = 0;
      offset < polyline.length - 1;
      offset += CHORDS_PER_STEP
    ) {
      yield 0;
      const points = rotatePoints(
        polyline.slice(offset, offset + CHORDS_PER_STEP + 1),
        -scanRad,
      );
      for (let index = 1; index < points.length; index++) {
        const directionRad = computeDirectionRad(
          points[index - 1],
          points[index],
        );
        // The lead closes the wedge that a bend opens between two rectangles.
        addChord(
          points[index - 1],
          points[index],
          halfWidthM * Math.abs(Math.sin(directionRad - previousRad)) || 0,
        );
        previousRad = directionRad;
      }
    }
  }
  let fieldLengthM = 0;
  let coveredLengthM = 0;
  for (let index = 0; index < SCAN_LINE_COUNT; index++) {
    yield index / SCAN_LINE_COUNT;
    const fieldIntervals = findCentreIntervals(lines[index]);
    fieldLengthM += sumIntervalLengths(fieldIntervals);
    coveredLengthM += sumIntervalLengths(
      intersectIntervals(fieldIntervals, mergeIntervals(swathIntervals[index])),
    );
  }
  return coveredLengthM / fieldLengthM;
}
