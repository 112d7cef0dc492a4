import type {
  JobSnapshot,
  LatLon,
  Path,
  PathDefinition,
} from '@furrowline/contracts';
import { createLocalPlane } from '../../geodesy/localPlane';
import { isGeneratedMode, isReplayedPath } from '../../planner/pathKinds';

/** A path reduced to the one line that a file or another field can take. */
export interface PathLine {
  name: string;
  points: LatLon[];
  replayAsRecorded: boolean;
}

function createPathLine(
  name: string,
  path: PathDefinition,
  getRoutePoints: () => LatLon[],
): PathLine {
  const { mode, pointA, pointB, sourcePoints } = path;
  if (isGeneratedMode(mode)) {
    return { name, points: getRoutePoints(), replayAsRecorded: true };
  }
  if (mode === 'straight' || mode === 'aplus') {
    return {
      name,
      points: [pointA, pointB].filter(point => point !== null),
      replayAsRecorded: false,
    };
  }
  return {
    name,
    points: sourcePoints,
    replayAsRecorded: isReplayedPath(path),
  };
}

/** Returns the reference or recorded line of `path`, or its generated route as last previewed. */
export function getPathLine(path: Path): PathLine {
  return createPathLine(path.name, path, () => path.polyline);
}

/** Returns the line that a job was driven with. */
export function getSnapshotLine(
  name: string,
  { path, route }: JobSnapshot,
): PathLine {
  return createPathLine(name, path, () =>
    route.segments
      .flatMap(({ points }, index) => (index === 0 ? points : points.slice(1)))
      .map(createLocalPlane(route.origin).toLatLon),
  );
}
