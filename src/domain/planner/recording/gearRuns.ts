import type { Point } from '@furrowline/contracts';
import {
  computeDirectionRad,
  computeDistance,
  wrapAngleRad,
} from '../../geometry';
import type { Task } from '../../tasks';

/** A part of a recording that was driven in one gear. */
export interface GearRun {
  points: Point[];
  reverse: boolean;
}

/** Smaller steps are position noise of a standing machine. */
const MIN_STEP_M = 0.3;
/** No steered machine changes direction by this much between two points. */
const MIN_CUSP_ANGLE_RAD = (140 * Math.PI) / 180;

/** Splits `points` where the travel direction flips. The gear that covers more distance is forward. */
export function* splitIntoGearRuns(points: readonly Point[]): Task<GearRun[]> {
  const runs = [[points[0]]];
  let firstGearSurplusM = 0;
  let last = points[0];
  let lastDirectionRad = NaN;
  for (let index = 1; index < points.length; index++) {
    if (index % 1000 === 0) {
      yield 0;
    }
    const point = points[index];
    const stepM = computeDistance(last, point);
    const directionRad = computeDirectionRad(last, point);
    const deflectionRad = Math.abs(
      wrapAngleRad(directionRad - lastDirectionRad),
    );
    const run = runs[runs.length - 1];
    if (stepM >= MIN_STEP_M) {
      if (deflectionRad > MIN_CUSP_ANGLE_RAD) {
        runs.push([last, point]);
      } else {
        run.push(point);
      }
      firstGearSurplusM += runs.length % 2 === 1 ? stepM : -stepM;
      last = point;
      lastDirectionRad = directionRad;
    } else if (index === points.length - 1 && deflectionRad < Math.PI / 2) {
      run[run.length - 1] = point;
    }
  }
  return runs.map((run, index) => ({
    points: run,
    reverse: (index % 2 === 0) === firstGearSurplusM < 0,
  }));
}

/** Joins the forward runs into one line, without the ground that was driven again after reversing. */
export function joinForwardRuns(runs: readonly GearRun[]): Point[] {
  return runs
    .filter(run => !run.reverse)
    .map(run => run.points)
    .reduce((line, points) => {
      const last = line[line.length - 1];
      const directionRad = computeDirectionRad(line[line.length - 2], last);
      const firstAheadIndex = points.findIndex(
        point =>
          Math.cos(computeDirectionRad(last, point) - directionRad) *
            computeDistance(last, point) >
          MIN_STEP_M,
      );
      return firstAheadIndex < 0
        ? line
        : line.concat(points.slice(firstAheadIndex));
    });
}
