import type { VehicleProfile } from '@furrowline/contracts';
import type { RouteContext } from '../guidance/nextPass';
import { isWorkingSegment, type RouteModel } from '../guidance/routeModel';
import type { SteeringPlan } from '../guidance/steeringPlan';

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

/** Returns whether every leg of `plan` is inside the model's field. */
export function isPlanInside(
  { containment }: RouteModel,
  plan: SteeringPlan,
): boolean {
  return plan.legs.every(({ segment }) =>
    containment.containsPolyline(segment.points, segment.reverse),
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
