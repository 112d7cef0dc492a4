import type { Coverage } from '../coverage/coverage';
import { type Interval, movePoint } from '../geometry';
import type { Task } from '../tasks';
import { getPoseAt, type MeasuredLine, translatePoints } from './measuredLine';
import type { RouteContext } from './nextPass';
import type { RouteModel } from './routeModel';
import { addDrivenIntervals, type WorkProgress } from './workProgress';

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

/** Derives the progress on a route, as nudged, from ground that was covered on another route or by another job. */
export function* inferProgress(
  context: RouteContext,
  coverage: Coverage,
): Task<WorkProgress> {
  const { model, fitPass } = context;
  let { progress } = context;
  if (coverage.getAreaM2() === 0) {
    return progress;
  }
  for (const index of model.workingIndexes) {
    const line = model.lines[index];
    const { shift } = fitPass({ segmentIndex: index, isOpposite: false })!;
    const shiftedLine = {
      ...line,
      points: translatePoints(line.points, shift),
    };
    const intervals = findCoveredIntervals(model, shiftedLine, coverage);
    progress = addDrivenIntervals(model, progress, index, intervals);
    yield index / model.segments.length;
  }
  return progress;
}
