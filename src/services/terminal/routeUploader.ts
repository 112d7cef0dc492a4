import type { LatLon, Route } from '@furrowline/contracts';
import {
  generateWaypoints,
  type RouteProgress,
  type RouteWaypoint,
} from '../../domain/steering/routeWaypoints';
import type { StatusReport } from './protocol/messages';
import type { TerminalClient } from './TerminalClient';
import { ignoreTerminalError, TerminalError } from './TerminalError';
import { TerminalLimits } from './terminalLimits';

const WINDOW_WAYPOINT_COUNT = 24;

interface Upload {
  routeRevision: number;
  origin: LatLon;
  source: Iterator<RouteWaypoint, void>;
  /** The waypoints read from `source` so far. */
  waypoints: RouteWaypoint[];
  acknowledgedCount: number;
}

export interface RouteUploader {
  uploadRoute(route: Route, start: RouteProgress): Promise<number>;
  /** Sends the next window of the revision in `report` when the terminal has room for it. */
  handleReport(report: StatusReport): void;
  getProgress(report: StatusReport): RouteProgress | null;
  /** Forgets every revision: another device may reuse their numbers while the link is down. */
  reset(): void;
}

/** Reads one waypoint beyond the next window, which shows whether that window is final. */
function readAhead({ source, waypoints, acknowledgedCount }: Upload): void {
  while (waypoints.length <= acknowledgedCount + WINDOW_WAYPOINT_COUNT) {
    const result = source.next();
    if (result.done) {
      return;
    }
    waypoints.push(result.value);
  }
}

export function createRouteUploader(client: TerminalClient): RouteUploader {
  let uploads: Upload[] = [];
  let lastRevision = 0;

  function findUpload({ routeRevision }: StatusReport): Upload | undefined {
    return uploads.find(upload => upload.routeRevision === routeRevision);
  }

  async function sendWindow(upload: Upload): Promise<void> {
    const { routeRevision, origin, waypoints, acknowledgedCount } = upload;
    const endIndex = Math.min(
      acknowledgedCount + WINDOW_WAYPOINT_COUNT,
      waypoints.length,
    );
    await client.sendCommand('routeWindow', {
      routeRevision,
      firstWaypointIndex: acknowledgedCount,
      isFinal: endIndex === waypoints.length,
      origin,
      waypoints: waypoints.slice(acknowledgedCount, endIndex),
    });
    upload.acknowledgedCount = endIndex;
    readAhead(upload);
  }

  return {
    async uploadRoute(route, start) {
      const upload: Upload = {
        routeRevision: ++lastRevision,
        origin: route.origin,
        source: generateWaypoints(route.segments, start),
        waypoints: [],
        acknowledgedCount: 0,
      };
      readAhead(upload);
      if (upload.waypoints.length < 2) {
        throw new TerminalError('uploadRoute', 'offRoute');
      }
      uploads.push(upload);
      await sendWindow(upload);
      return upload.routeRevision;
    },
    handleReport(report) {
      lastRevision = Math.max(lastRevision, report.routeRevision);
      while (uploads[0]?.routeRevision < report.routeRevision) {
        uploads.shift();
      }
      const upload = findUpload(report);
      if (
        upload &&
        upload.acknowledgedCount < upload.waypoints.length &&
        upload.acknowledgedCount + WINDOW_WAYPOINT_COUNT <=
          report.waypointIndex + TerminalLimits.routeCapacityCount &&
        !client.hasPendingCommand('routeWindow')
      ) {
        // The next report repeats a window that failed.
        sendWindow(upload).catch(ignoreTerminalError);
      }
    },
    getProgress(report) {
      const waypoints = findUpload(report)?.waypoints;
      const edgeStart = waypoints?.[report.waypointIndex];
      if (!edgeStart) {
        return null;
      }
      const edgeEnd = waypoints[report.waypointIndex + 1];
      const { segmentIndex, endDistanceM } = edgeEnd ?? edgeStart;
      const distanceM = edgeEnd
        ? Math.min(edgeEnd.startDistanceM + report.edgeDistanceM, endDistanceM)
        : endDistanceM;
      return { segmentIndex, distanceM };
    },
    reset() {
      uploads = [];
    },
  };
}
