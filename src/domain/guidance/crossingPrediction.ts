import type { FieldGeometry } from '@furrowline/contracts';
import { createFootprintContainment } from '../planner';
import { toHeadingDeg } from '../planner/curves/heading';
import type { Guidance, MachineMotion } from './guidance';
import { getPoseAt, type Pose } from './measuredLine';
import type { RouteModel } from './routeModel';
import type { PlanPosition } from './steeringPlan';

const PREDICTION_TIMES_S = [1, 2, 3];
/** The outermost pass runs with the implement on the boundary, so steering error alone must not raise the alarm. */
const CROSSING_TOLERANCE_M = 0.29;

export type CrossingPredictor = (
  position: PlanPosition,
  motion: MachineMotion,
) => Guidance['predictedCrossing'];

/** Follows the plan for `distanceM`: up to a change of gear, or straight on where steering ends. */
function predictPose(
  { plan, legIndex, stationM }: PlanPosition,
  distanceM: number,
): Pose {
  const { legs } = plan;
  let index = legIndex;
  let aheadM = stationM + distanceM;
  while (index + 1 < legs.length && aheadM > legs[index].line.lengthM) {
    const { line, segment } = legs[index];
    if (legs[index + 1].segment.reverse !== segment.reverse) {
      return getPoseAt(line, line.lengthM);
    }
    aheadM -= line.lengthM;
    index += 1;
  }
  return getPoseAt(legs[index].line, aheadM);
}

/** Predicts the footprint along the plan at the current speed, keeping the current position error. */
export function createCrossingPredictor(
  { plane, vehicle }: RouteModel,
  field: FieldGeometry,
): CrossingPredictor {
  const [wholeField, boundaryOnly] = [field, { ...field, obstacles: [] }].map(
    outline =>
      createFootprintContainment(
        outline,
        plane.origin,
        vehicle,
        CROSSING_TOLERANCE_M,
      ),
  );

  return (position, motion) => {
    const current = predictPose(position, 0);
    const { reverse } = position.plan.legs[position.legIndex].segment;
    const sign = motion.reverse === reverse ? 1 : -1;
    for (const timeS of PREDICTION_TIMES_S) {
      // The tolerance must not delay the alarm for an edge straight ahead.
      const distanceM = motion.speedMps * timeS + CROSSING_TOLERANCE_M;
      const { x, y, directionRad } = predictPose(position, sign * distanceM);
      const point = {
        x: x + motion.x - current.x,
        y: y + motion.y - current.y,
      };
      const headingDeg = toHeadingDeg(directionRad) + (reverse ? 180 : 0);
      if (!wholeField.containsPose(point, headingDeg)) {
        return boundaryOnly.containsPose(point, headingDeg)
          ? 'obstacle'
          : 'boundary';
      }
    }
    return null;
  };
}
