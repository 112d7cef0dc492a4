import type { Point, RouteSegment } from '@furrowline/contracts';
import {
  type MeasuredLine,
  measureLine,
  sliceLine,
  translatePoints,
} from './measuredLine';
import type { RouteModel } from './routeModel';
import type { PassReference } from './workProgress';

/** A pass as it is driven: oriented, shifted and trimmed so that the footprint stays in the field. */
export interface FittedPass extends PassReference {
  segment: RouteSegment;
  line: MeasuredLine;
  /** The part of the requested offset that fits. */
  shift: Point;
  isClamped: boolean;
  /** Station on the planned segment at which `line` starts. */
  plannedStartM: number;
}

/** Returns null when the footprint does not fit in the requested direction. */
export type PassFitter = (reference: PassReference) => FittedPass | null;

const BISECTION_STEP_COUNT = 7;
/** Shortening allowed per metre of shift: enough for a boundary that meets the pass at 14°. */
const TRIM_PER_SHIFT = 4;
const MAX_TRIM_RATIO = 0.4;
/** A long line is tested in parts, so that a bisection repeats only the part that fails. */
const PART_POINT_COUNT = 128;

/** Returns the largest fraction in 0..1 that `isAccepted`, or 0 when none is. */
export function findLargestFraction(
  isAccepted: (fraction: number) => boolean,
): number {
  if (isAccepted(1)) {
    return 1;
  }
  let fraction = 0;
  for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
    if (isAccepted(fraction + 2 ** -step)) {
      fraction += 2 ** -step;
    }
  }
  return fraction;
}

export function scaleVector({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

export function toPlannedStation(pass: FittedPass, stationM: number): number {
  return pass.plannedStartM + (pass.isOpposite ? -stationM : stationM);
}

export function toFittedStation(pass: FittedPass, plannedM: number): number {
  return (plannedM - pass.plannedStartM) * (pass.isOpposite ? -1 : 1);
}

interface Fit {
  /** Part of the offset that is applied. */
  shiftFraction: number;
  startM: number;
  endM: number;
}

/** Finds the largest shift of `line` less `maxTrimM` at each end, then restores as much of each end as fits. */
function findFit(
  line: MeasuredLine,
  maxTrimM: number,
  isInside: (points: Point[], shiftFraction: number) => boolean,
): Fit | null {
  const { lengthM } = line;
  const innerEndM = lengthM - maxTrimM;
  const partCount = Math.ceil(line.points.length / PART_POINT_COUNT);
  const partLengthM = (innerEndM - maxTrimM) / partCount;
  let shiftFraction = 1;
  for (let index = 0; index < partCount; index++) {
    const startM = maxTrimM + index * partLengthM;
    const part = sliceLine(line, startM, startM + partLengthM);
    const limit = shiftFraction;
    shiftFraction *= findLargestFraction(fraction =>
      isInside(part, limit * fraction),
    );
    if (shiftFraction === 0 && !isInside(part, 0)) {
      return null;
    }
  }
  const startFraction = findLargestFraction(fraction =>
    isInside(
      sliceLine(line, maxTrimM * (1 - fraction), maxTrimM + partLengthM),
      shiftFraction,
    ),
  );
  const endFraction = findLargestFraction(fraction =>
    isInside(
      sliceLine(line, innerEndM - partLengthM, innerEndM + maxTrimM * fraction),
      shiftFraction,
    ),
  );
  return {
    shiftFraction,
    startM: maxTrimM * (1 - startFraction),
    endM: innerEndM + maxTrimM * endFraction,
  };
}

function fitPass(
  { segments, lines, containment }: RouteModel,
  { segmentIndex, isOpposite }: PassReference,
  offset: Point,
): FittedPass | null {
  const segment = segments[segmentIndex];
  const offsetM = Math.hypot(offset.x, offset.y);
  const asPlanned: FittedPass = {
    segmentIndex,
    isOpposite: false,
    segment,
    line: lines[segmentIndex],
    shift: { x: 0, y: 0 },
    isClamped: offsetM > 0,
    plannedStartM: 0,
  };
  if (!isOpposite && offsetM === 0) {
    return asPlanned;
  }
  const line = isOpposite
    ? measureLine(segment.points.slice().reverse())
    : asPlanned.line;
  const fit = findFit(
    line,
    Math.min(line.lengthM * MAX_TRIM_RATIO, TRIM_PER_SHIFT * offsetM),
    (part, fraction) =>
      containment.containsPolyline(
        translatePoints(part, scaleVector(offset, fraction)),
        segment.reverse,
      ),
  );
  if (!fit) {
    return isOpposite ? null : asPlanned;
  }
  const shift = scaleVector(offset, fit.shiftFraction);
  const points = translatePoints(sliceLine(line, fit.startM, fit.endM), shift);
  return {
    segmentIndex,
    isOpposite,
    segment: { ...segment, points },
    line: measureLine(points),
    shift,
    isClamped: fit.shiftFraction < 1,
    plannedStartM: isOpposite ? line.lengthM - fit.startM : fit.startM,
  };
}

/** Fits passes to `offset` on demand, and caches each result. */
export function createPassFitter(model: RouteModel, offset: Point): PassFitter {
  const cache = new Map<number, FittedPass | null>();
  return reference => {
    const { segmentIndex, isOpposite } = reference;
    if (isOpposite && model.isReplay) {
      return null;
    }
    const key = segmentIndex * 2 + Number(isOpposite);
    let pass = cache.get(key);
    if (pass === undefined) {
      pass = fitPass(model, reference, offset);
      cache.set(key, pass);
    }
    return pass;
  };
}
