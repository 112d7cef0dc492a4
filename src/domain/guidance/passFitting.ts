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

function fitPass(
  { segments, lines, vehicle, containment }: RouteModel,
  { segmentIndex, isOpposite }: PassReference,
  offset: Point,
): FittedPass | null {
  const planned = segments[segmentIndex];
  const line = isOpposite
    ? measureLine(planned.points.slice().reverse())
    : lines[segmentIndex];
  // Turning round swaps the overhangs at each end.
  const maxTrimM = Math.min(
    line.lengthM * MAX_TRIM_RATIO,
    TRIM_PER_SHIFT * Math.hypot(offset.x, offset.y) +
      (isOpposite
        ? Math.abs(vehicle.frontOverhangM - vehicle.rearOverhangM)
        : 0),
  );
  const isAsPlanned = !isOpposite && maxTrimM === 0;

  /** Each argument is a fraction: of the offset, and of `maxTrimM` kept at each end. */
  function buildPoints(shift: number, start: number, end: number): Point[] {
    return translatePoints(
      sliceLine(
        line,
        maxTrimM * (1 - start),
        line.lengthM - maxTrimM * (1 - end),
      ),
      scaleVector(offset, shift),
    );
  }

  function isInside(shift: number, start: number, end: number): boolean {
    return (
      isAsPlanned ||
      containment.containsPolyline(
        buildPoints(shift, start, end),
        planned.reverse,
      )
    );
  }

  const shift = findLargestFraction(fraction => isInside(fraction, 0, 0));
  if (shift === 0 && isOpposite && !isInside(0, 0, 0)) {
    return null;
  }
  const start = findLargestFraction(fraction => isInside(shift, fraction, 0));
  const end = findLargestFraction(fraction => isInside(shift, start, fraction));
  const points = buildPoints(shift, start, end);
  const startTrimM = maxTrimM * (1 - start);
  return {
    segmentIndex,
    isOpposite,
    segment: { ...planned, points },
    line: measureLine(points),
    shift: scaleVector(offset, shift),
    isClamped: shift < 1,
    plannedStartM: isOpposite ? line.lengthM - startTrimM : startTrimM,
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
