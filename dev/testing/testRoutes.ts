import type { Point, Route, RouteSegment } from '@furrowline/contracts';
import { movePoint } from '../../src/domain/geometry/point';
import { TERMINAL_DEFINITIONS } from '../simulator/terminalDefinitions';

const MAX_CHORD_M = 0.5;

/** A straight or an arc. `lengthM` is negative in reverse, and `radiusM` is negative with the wheels to the right. */
export interface RoutePiece {
  lengthM: number;
  radiusM?: number;
}

/** Builds one segment per piece, heading north from `start` relative to the first simulated tractor. */
export function buildTestRoute(
  pieces: readonly RoutePiece[],
  start: Point = { x: 0, y: 0 },
): Route {
  const { lat, lon } = TERMINAL_DEFINITIONS[0].pose;
  let point = start;
  let directionRad = Math.PI / 2;
  const segments = pieces.map(({ lengthM, radiusM }): RouteSegment => {
    const chordCount = radiusM ? Math.ceil(Math.abs(lengthM) / MAX_CHORD_M) : 1;
    const turnRad = radiusM ? lengthM / radiusM / chordCount : 0;
    const chordM = radiusM ? 2 * radiusM * Math.sin(turnRad / 2) : lengthM;
    const points = [point];
    for (let index = 0; index < chordCount; index += 1) {
      point = movePoint(point, directionRad + turnRad / 2, chordM);
      directionRad += turnRad;
      points.push(point);
    }
    return {
      kind: radiusM ? 'turn' : 'pass',
      passNumber: radiusM ? 0 : 1,
      reverse: lengthM < 0,
      points,
    };
  });
  return { origin: { lat, lon }, segments };
}
