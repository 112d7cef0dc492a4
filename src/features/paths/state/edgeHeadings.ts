import { aPlusLengthSchema, type LatLon } from '@furrowline/contracts';
import { findNearestEdge } from '../../../domain/boundary/nearestEdge';
import { simplifyOutline } from '../../../domain/boundary/outline';
import {
  computeDistanceM,
  computeHeadingDeg,
} from '../../../domain/geodesy/geodesic';
import type { APlusValues } from './pathDraft';

export type Edge = [start: LatLon, end: LatLon];

/** A side of a recorded boundary has many short edges, so sides come from its outline. */
function listSides(boundary: readonly LatLon[]): Edge[] {
  return simplifyOutline(boundary).map((start, index, outline) => [
    start,
    outline[(index + 1) % outline.length],
  ]);
}

export function findLongestSide(boundary: readonly LatLon[]): Edge {
  return listSides(boundary).reduce((longest, side) =>
    computeDistanceM(...side) > computeDistanceM(...longest) ? side : longest,
  );
}

export function findNearestSide(
  boundary: readonly LatLon[],
  position: LatLon,
): Edge {
  const sides = listSides(boundary);
  return sides[
    findNearestEdge(
      sides.map(([start]) => start),
      position,
    ).edgeIndex
  ];
}

/** Returns the heading of `edge` within [0, 180). */
export function computePassHeadingDeg(edge: Edge): number {
  return computeHeadingDeg(...edge) % 180;
}

/** Rounds to the 0.1° resolution of the heading input. */
export function roundHeadingDeg(headingDeg: number): number {
  return (Math.round(headingDeg * 10) % 3600) / 10;
}

/** Returns a line from `pointA`, parallel to the longest side and as far as that side's farther end, in whole `lengthStepM`. */
export function suggestAPlusValues(
  boundary: readonly LatLon[],
  lengthStepM: number,
  pointA = boundary[0],
): APlusValues {
  const [nearEnd, farEnd] = findLongestSide(boundary).sort(
    (first, second) =>
      computeDistanceM(pointA, first) - computeDistanceM(pointA, second),
  );
  const { position } = findNearestEdge([nearEnd, farEnd], pointA);
  const lengthM =
    lengthStepM * Math.round(computeDistanceM(position, farEnd) / lengthStepM);
  return {
    headingDeg: roundHeadingDeg(computeHeadingDeg(nearEnd, farEnd)),
    lengthM: Math.min(
      Math.max(lengthM, aPlusLengthSchema.minValue!),
      aPlusLengthSchema.maxValue!,
    ),
  };
}
