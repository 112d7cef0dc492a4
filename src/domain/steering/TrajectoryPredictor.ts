import type { RouteSegment } from '@furrowline/contracts';
import { stepVehicle, type VehicleState } from './bicycleModel';
import { type PathLocation, PathTracker } from './PathTracker';
import { computePursuitControls, type PursuitSettings } from './purePursuit';
import {
  generateWaypoints,
  type RouteProgress,
  type RouteWaypoint,
} from './routeWaypoints';

/** Covers the braking distance from the highest speed, at the closest waypoint spacing. */
const READ_AHEAD_COUNT = 64;

/** Receives each control cycle, and returns whether to continue. */
export type TrajectoryVisitor = (
  location: PathLocation,
  stepIndex: number,
) => boolean;

/** Runs the terminal's steering law on the waypoints that it is given for a route. */
export class TrajectoryPredictor {
  private readonly tracker = new PathTracker();
  private readonly source: Iterator<RouteWaypoint, void>;
  private readonly waypoints: RouteWaypoint[] = [];
  private edgeIndex = 0;

  /** The route starts `distanceM` along the first of `segments`. */
  constructor(
    { segments, distanceM }: { segments: RouteSegment[]; distanceM: number },
    private readonly settings: PursuitSettings,
  ) {
    this.source = generateWaypoints(segments, { segmentIndex: 0, distanceM });
  }

  /** Makes later predictions start at the progress that the terminal reports. */
  advanceTo({ segmentIndex, distanceM }: RouteProgress): void {
    for (; ; this.edgeIndex += 1) {
      this.readAhead(this.edgeIndex);
      const end = this.waypoints[this.edgeIndex + 1];
      if (
        this.edgeIndex + 2 >= this.waypoints.length ||
        end.segmentIndex > segmentIndex ||
        (end.segmentIndex === segmentIndex && end.endDistanceM >= distanceM)
      ) {
        return;
      }
    }
  }

  /** Advances `state` cycle by cycle, up to the route's end. `throttleMps` overrides the law's speed. */
  predictTrajectory(
    state: VehicleState,
    visit: TrajectoryVisitor,
    throttleMps?: number,
  ): void {
    const { tracker, settings } = this;
    tracker.edgeIndex = this.edgeIndex;
    this.readAhead(tracker.edgeIndex);
    for (let stepIndex = 0; this.waypoints.length > 1; stepIndex++) {
      const location = tracker.locatePose(state);
      if (!visit(location, stepIndex) || location.isPastEnd) {
        return;
      }
      const controls = computePursuitControls(
        tracker,
        location,
        state,
        settings,
      );
      controls.speedMps = throttleMps ?? controls.speedMps;
      stepVehicle(state, controls);
      this.readAhead(tracker.edgeIndex);
    }
  }

  private readAhead(edgeIndex: number): void {
    while (this.waypoints.length < edgeIndex + READ_AHEAD_COUNT) {
      const result = this.source.next();
      if (result.done) {
        return;
      }
      this.waypoints.push(result.value);
      this.tracker.appendWaypoint(result.value);
    }
  }
}
