import type { Point } from '@furrowline/contracts';
import {
  computeDirectionRad,
  computeDistance,
  movePoint,
} from '../../src/domain/geometry/point';
import { computePolylineLength } from '../../src/domain/geometry/polyline';
import type { PlanePose } from './tractor';

const CHORD_M = 0.3;

function sampleArc(
  centre: Point,
  radiusM: number,
  side: number,
  startRad: number,
  endRad: number,
): Point[] {
  const fullRad = 2 * Math.PI;
  const sweepRad =
    (((((endRad - startRad) * side + 0.01) % fullRad) + fullRad) % fullRad) -
    0.01;
  const count = Math.max(1, Math.ceil((sweepRad * radiusM) / CHORD_M));
  return Array.from({ length: count + 1 }, (_, index) =>
    movePoint(
      centre,
      startRad + side * ((sweepRad * index) / count - Math.PI / 2),
      radiusM,
    ),
  );
}

/** Returns the shortest forward arc-line-arc path from `start` to `end`. */
export function planManoeuvre(
  start: PlanePose,
  end: PlanePose,
  radiusM: number,
): Point[] {
  const candidates = [1, -1].flatMap(startSide =>
    [1, -1].flatMap(endSide => {
      const from = movePoint(
        start,
        start.directionRad + Math.PI / 2,
        startSide * radiusM,
      );
      const to = movePoint(
        end,
        end.directionRad + Math.PI / 2,
        endSide * radiusM,
      );
      const lineRad =
        computeDirectionRad(from, to) +
        Math.asin(
          ((startSide - endSide) * radiusM) / computeDistance(from, to),
        );
      return Number.isNaN(lineRad)
        ? []
        : [
            [
              ...sampleArc(
                from,
                radiusM,
                startSide,
                start.directionRad,
                lineRad,
              ),
              ...sampleArc(to, radiusM, endSide, lineRad, end.directionRad),
            ],
          ];
    }),
  );
  return candidates.sort(
    (first, second) =>
      computePolylineLength(first) - computePolylineLength(second),
  )[0];
}
