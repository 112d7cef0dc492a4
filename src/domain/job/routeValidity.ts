import type { VehicleProfile } from '@furrowline/contracts';
import type { RouteContext } from '../guidance/nextPass';
import { isWorkingSegment } from '../guidance/routeModel';

/** Returns whether `current` can drive a route that was planned for `planned`. */
export function isVehicleCompatible(
  planned: VehicleProfile,
  current: VehicleProfile,
): boolean {
  return (
    current.implementWidthM === planned.implementWidthM &&
    current.overlapM === planned.overlapM &&
    current.turnRadiusM <= planned.turnRadiusM &&
    current.frontOverhangM <= planned.frontOverhangM &&
    current.rearOverhangM <= planned.rearOverhangM &&
    (current.allowReverse || !planned.allowReverse)
  );
}

/** Tests the remaining passes, and the connections that lead to them, against the model's field. */
export function isRemainingRouteInside({
  model,
  progress,
}: RouteContext): boolean {
  let isRemaining = false;
  for (let index = model.segments.length - 1; index >= 0; index--) {
    const segment = model.segments[index];
    if (isWorkingSegment(segment)) {
      isRemaining = !progress.segmentStates[index];
    }
    if (
      isRemaining &&
      segment.kind !== 'manual' &&
      !model.containment.containsPolyline(segment.points, segment.reverse)
    ) {
      return false;
    }
  }
  return true;
}
