import type { Coverage } from '../coverage/coverage';
import { type Interval, movePoint } from '../geometry';
import type { Task } from '../tasks';
import { getPoseAt, type MeasuredLine } from './measuredLine';
import type { RouteModel } from './routeModel';
import {
  addDrivenIntervals,
  INITIAL_PROGRESS,
  type WorkProgress,
} from './workProgress';

const SAMPLE_COUNT = 40;
/** Positions across a swath, as fractions of its width, that must all be covered. */
const LATERAL_FRACTIONS = [0, -0.4, 0.4];

function findCoveredIntervals(
  { plane, vehicle }: RouteModel,
  line: MeasuredLine,
  coverage: Coverage,
): Interval[] {
  const stepM = line.lengthM / SAMPLE_COUNT;
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    start: index * stepM,
    end: (index + 1) * stepM,
  })).filter(({ start }) => {
    const pose = getPoseAt(line, start + stepM / 2);
    return LATERAL_FRACTIONS.every(fraction =>
      coverage.isCovered(
        plane.toLatLon(
          movePoint(
            pose,
            pose.directionRad + Math.PI / 2,
            fraction * vehicle.implementWidthM,
          ),
        ),
      ),
    );
  });
}

/** Derives the progress on a route from ground that was covered on another route or by another job. */
export function* inferProgress(
  model: RouteModel,
  coverage: Coverage,
): Task<WorkProgress> {
  let progress = INITIAL_PROGRESS;
  if (coverage.getAreaM2() === 0) {
    return progress;
  }
  for (const index of model.workingIndexes) {
    const intervals = findCoveredIntervals(model, model.lines[index], coverage);
    progress = addDrivenIntervals(model, progress, index, intervals);
    yield index / model.segments.length;
  }
  return progress;
}
