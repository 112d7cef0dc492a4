import type { Route } from '@furrowline/contracts';
import { createLocalPlane } from '../../src/domain/geodesy/localPlane';
import {
  computeDistance,
  computeSegmentDistance,
} from '../../src/domain/geometry';
import type {
  DisengageReason,
  TerminalStatus,
} from '../../src/services/terminal/terminalStatus';
import { engageOnRoute, type TerminalFixture } from './terminalFixture';

interface DriveResult {
  statuses: TerminalStatus[];
  errorsCm: number[];
  reason: DisengageReason | null;
  maxErrorCm: number;
  meanErrorCm: number;
  /** Distance from the route's last point at disengagement. */
  endErrorM: number;
}

/** Drives `route` to its end, and measures the true distance from it at each step. */
export async function driveRoute(
  fixture: TerminalFixture,
  route: Route,
): Promise<DriveResult> {
  const { clock, terminal, service } = fixture;
  const plane = createLocalPlane(route.origin);
  const points = route.segments.flatMap(segment => segment.points);
  const errorsCm: number[] = [];
  const statuses: TerminalStatus[] = [];
  await engageOnRoute(fixture, route);
  service.events.on('status', status => {
    const point = plane.toPoint(terminal.getPose());
    const distancesM = points
      .slice(1)
      .map((end, index) => computeSegmentDistance(point, points[index], end));
    errorsCm.push(100 * Math.min(...distancesM));
    statuses.push(status);
  });
  await clock.advanceUntil(() => !terminal.isEngaged(), 900_000);
  return {
    statuses,
    errorsCm,
    reason: statuses.at(-1)!.disengageReason,
    maxErrorCm: Math.max(...errorsCm),
    meanErrorCm: errorsCm.reduce((sum, value) => sum + value) / errorsCm.length,
    endErrorM: computeDistance(
      plane.toPoint(terminal.getPose()),
      points.at(-1)!,
    ),
  };
}
