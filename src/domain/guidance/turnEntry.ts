import {
  computeDirectionRad,
  computeSegmentDistance,
  projectOntoSegment,
  wrapAngleRad,
} from '../geometry';
import { measureRightward, type Pose } from './measuredLine';
import type { RouteContext } from './nextPass';
import type { PassEntry } from './passEntry';
import { isWorkingSegment } from './routeModel';
import { buildSteeringPlan, type Leg } from './steeringPlan';

// A turn has no room to acquire its line, so the machine must still be on it.
const MAX_DISTANCE_M = 0.4;
const MAX_ANGLE_RAD = 0.3;

/** Returns the legs of the automatic turn after the pass last finished, if there is one. */
export function findPendingTurn(context: RouteContext): Leg[] {
  const { cursor, segmentStates } = context.progress;
  const pass =
    cursor &&
    (cursor.hasEnded || segmentStates[cursor.segmentIndex] === 'worked') &&
    context.fitPass(cursor);
  const legs = pass ? buildSteeringPlan(context, pass, 0).legs.slice(1) : [];
  return legs.filter(
    leg => leg.pass === legs[0].pass && !isWorkingSegment(leg.segment),
  );
}

/** Returns the entry that continues `turn` from `pose`, or null when the machine has left it. */
export function findTurnEntry(turn: Leg[], pose: Pose): PassEntry | null {
  let entry: PassEntry | null = null;
  let minCost = Infinity;
  turn.forEach(({ line: { points, stationsM }, segment, pass }, legIndex) => {
    for (let index = 1; index < points.length; index++) {
      const start = points[index - 1];
      const end = points[index];
      const distanceM = computeSegmentDistance(pose, start, end);
      if (distanceM > MAX_DISTANCE_M) {
        continue;
      }
      const forwardRad =
        computeDirectionRad(start, end) + (segment.reverse ? Math.PI : 0);
      const angleRad = Math.abs(wrapAngleRad(pose.directionRad - forwardRad));
      if (angleRad <= MAX_ANGLE_RAD && distanceM + angleRad < minCost) {
        const alongM =
          projectOntoSegment(pose, start, end) *
          (stationsM[index] - stationsM[index - 1]);
        minCost = distanceM + angleRad;
        entry = {
          pass,
          stationM: 0,
          crossTrackM: measureRightward(
            { x: pose.x - start.x, y: pose.y - start.y },
            forwardRad,
          ),
          isAligned: true,
          turn: {
            legs: turn.slice(legIndex),
            stationM: stationsM[index - 1] + alongM,
          },
        };
      }
    }
  });
  return entry;
}
