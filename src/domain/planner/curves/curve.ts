import type { Point } from '@furrowline/contracts';
import { computeDirectionRad, computeDistance } from '../../geometry';

/** The rear axle's centre, and the direction that the machine faces, counter-clockwise from east. */
export interface Pose extends Point {
  angleRad: number;
}

/** A motion at constant steering from a start pose. */
export interface Arc extends Pose {
  /** In 1/m: positive steers left, 0 is a straight line. */
  curvature: number;
  /** Negative in reverse gear. */
  lengthM: number;
}

/** Arcs in travel order, each starting at the end pose of the previous one. */
export type Curve = readonly Arc[];

const MIN_ARC_LENGTH_M = 1e-7;

export function createArc(
  { x, y, angleRad }: Pose,
  curvature: number,
  lengthM: number,
): Arc {
  return { x, y, angleRad, curvature, lengthM };
}

export function createLine(start: Point, end: Point): Arc {
  return {
    x: start.x,
    y: start.y,
    angleRad: computeDirectionRad(start, end),
    curvature: 0,
    lengthM: computeDistance(start, end),
  };
}

/** Returns the pose at the signed `distanceM` along `arc`; by default, its end pose. */
export function advancePose(arc: Arc, distanceM = arc.lengthM): Pose {
  const halfSweepRad = (arc.curvature * distanceM) / 2;
  const chordM =
    halfSweepRad === 0
      ? distanceM
      : (distanceM * Math.sin(halfSweepRad)) / halfSweepRad;
  return {
    x: arc.x + chordM * Math.cos(arc.angleRad + halfSweepRad),
    y: arc.y + chordM * Math.sin(arc.angleRad + halfSweepRad),
    angleRad: arc.angleRad + 2 * halfSweepRad,
  };
}

export function flipPose({ x, y, angleRad }: Pose): Pose {
  return { x, y, angleRad: angleRad + Math.PI };
}

export function computeEndPose(curve: Curve): Pose {
  return advancePose(curve[curve.length - 1]);
}

export function computeCurveLength(curve: Curve): number {
  let lengthM = 0;
  for (let index = 0; index < curve.length; index++) {
    lengthM += Math.abs(curve[index].lengthM);
  }
  return lengthM;
}

/** Returns the total change of direction along `curve`, left and right alike. */
export function computeSweepRad(curve: Curve): number {
  let sweepRad = 0;
  for (let index = 0; index < curve.length; index++) {
    sweepRad += Math.abs(curve[index].curvature * curve[index].lengthM);
  }
  return sweepRad;
}

export function hasLength(arc: Arc): boolean {
  return Math.abs(arc.lengthM) > MIN_ARC_LENGTH_M;
}

/** Returns `curve` as driven from its other end, in the same gears. */
export function invertCurve(curve: Curve): Arc[] {
  return curve
    .map(arc =>
      createArc(flipPose(advancePose(arc)), -arc.curvature, arc.lengthM),
    )
    .reverse();
}

/** Returns the part of a forward `curve` between two distances from its start. */
export function sliceCurve(curve: Curve, startM: number, endM: number): Arc[] {
  const arcs: Arc[] = [];
  let offsetM = 0;
  for (let index = 0; index < curve.length && offsetM < endM; index++) {
    const arc = curve[index];
    const fromM = Math.max(0, startM - offsetM);
    const lengthM = Math.min(arc.lengthM, endM - offsetM) - fromM;
    if (lengthM > MIN_ARC_LENGTH_M) {
      arcs.push(createArc(advancePose(arc, fromM), arc.curvature, lengthM));
    }
    offsetM += arc.lengthM;
  }
  return arcs;
}

export function splitArc(arc: Arc, partCount: number): Arc[] {
  const lengthM = arc.lengthM / partCount;
  const parts: Arc[] = [];
  for (let index = 0; index < partCount; index++) {
    parts.push(
      createArc(advancePose(arc, index * lengthM), arc.curvature, lengthM),
    );
  }
  return parts;
}

/** Splits `curve` wherever it changes between forward and reverse gear. */
export function splitByGear(curve: Curve): Curve[] {
  const runs: Arc[][] = [];
  curve.forEach((arc, index) => {
    if (index === 0 || arc.lengthM < 0 !== curve[index - 1].lengthM < 0) {
      runs.push([]);
    }
    runs[runs.length - 1].push(arc);
  });
  return runs;
}
