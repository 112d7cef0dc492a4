import type { RouteSegment } from '@furrowline/contracts';
import { createManualSegment } from '../planner/route/segments';
import type { Task } from '../tasks';
import type { FittedPass, PassFitter } from './passFitting';
import type { RouteModel } from './routeModel';
import { connectPasses } from './steeringPlan';

/** Returns every pass and turn, in planned order, as it would be steered under the nudge of `fitPass`. */
export function* fitRoute(
  model: RouteModel,
  fitPass: PassFitter,
): Task<RouteSegment[]> {
  const { workingIndexes } = model;
  const segments: RouteSegment[] = [];
  let previous: FittedPass | null = null;
  for (const [index, segmentIndex] of workingIndexes.entries()) {
    const pass = fitPass({ segmentIndex, isOpposite: false })!;
    yield index / workingIndexes.length;
    if (previous) {
      const { points } = previous.line;
      const connection = connectPasses(model, previous, pass) ?? [
        createManualSegment(points[points.length - 1], pass.line.points[0]),
      ];
      segments.push(...connection);
      yield index / workingIndexes.length;
    }
    segments.push(pass.segment);
    previous = pass;
  }
  return segments;
}
