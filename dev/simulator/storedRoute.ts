import { toDegrees } from '../../src/domain/geodesy/angles';
import {
  createLocalPlane,
  type LocalPlane,
} from '../../src/domain/geodesy/localPlane';
import {
  PathTracker,
  type PathLocation,
} from '../../src/domain/steering/PathTracker';
import type { RouteWindow } from '../../src/services/terminal/protocol/messages';
import { TerminalLimits } from '../../src/services/terminal/terminalLimits';
import type { DisengageReason } from '../../src/services/terminal/terminalStatus';
import { toPlanePose, type Pose } from './tractor';

const ACQUIRED_CROSS_TRACK_M = 0.3;
const ACQUIRED_HEADING_ERROR_DEG = 10;

/** One route revision in a terminal's memory. */
export interface StoredRoute {
  routeRevision: number;
  plane: LocalPlane;
  tracker: PathTracker;
  location: PathLocation;
  isFinal: boolean;
  /** The machine has reached the route since steering began on this revision. */
  isAcquired: boolean;
}

/** Starts a revision from its first `window`, which holds at least two waypoints. */
export function createStoredRoute(
  window: RouteWindow,
  pose: Pose,
): StoredRoute {
  const plane = createLocalPlane(window.origin);
  const tracker = new PathTracker();
  window.waypoints.forEach(waypoint => tracker.appendWaypoint(waypoint));
  return {
    routeRevision: window.routeRevision,
    plane,
    tracker,
    location: tracker.locatePose(toPlanePose(plane, pose)),
    isFinal: window.isFinal,
    isAcquired: false,
  };
}

/** Adds the new waypoints of `window`. Returns false when it leaves a gap or exceeds the capacity. */
export function appendWindow(route: StoredRoute, window: RouteWindow): boolean {
  const { tracker } = route;
  const heldCount = tracker.waypointCount - window.firstWaypointIndex;
  const endIndex = window.firstWaypointIndex + window.waypoints.length;
  if (
    heldCount < 0 ||
    endIndex > tracker.edgeIndex + TerminalLimits.routeCapacityCount
  ) {
    return false;
  }
  for (const waypoint of window.waypoints.slice(heldCount)) {
    tracker.appendWaypoint(waypoint);
  }
  route.isFinal ||= window.isFinal;
  return true;
}

function isWithinLimits(
  { crossTrackM, headingErrorRad }: PathLocation,
  crossTrackLimitM: number,
  headingErrorLimitDeg: number,
): boolean {
  return (
    Math.abs(crossTrackM) <= crossTrackLimitM &&
    Math.abs(toDegrees(headingErrorRad)) <= headingErrorLimitDeg
  );
}

export function updateLocation(route: StoredRoute, pose: Pose): void {
  route.location = route.tracker.locatePose(toPlanePose(route.plane, pose));
  route.isAcquired ||= isWithinLimits(
    route.location,
    ACQUIRED_CROSS_TRACK_M,
    ACQUIRED_HEADING_ERROR_DEG,
  );
}

export function canEngageOnRoute({ location }: StoredRoute): boolean {
  return (
    !location.isPastEnd &&
    location.edgeDistanceM >= -TerminalLimits.engageLeadInM &&
    isWithinLimits(
      location,
      TerminalLimits.engageCrossTrackM,
      TerminalLimits.engageHeadingErrorDeg,
    )
  );
}

export function findRouteDisengageReason({
  location,
  isFinal,
  isAcquired,
}: StoredRoute): DisengageReason | null {
  const crossTrackLimitM = isAcquired
    ? TerminalLimits.disengageCrossTrackM
    : TerminalLimits.acquisitionCrossTrackM;
  if (!isWithinLimits(location, crossTrackLimitM, Infinity)) {
    return 'crossTrackLimit';
  }
  if (
    !isWithinLimits(location, Infinity, TerminalLimits.disengageHeadingErrorDeg)
  ) {
    return 'directionLimit';
  }
  if (location.isPastEnd) {
    return isFinal ? 'routeEnd' : 'routeUnderrun';
  }
  return null;
}
