import type {
  LatLon,
  Point,
  RouteSegment,
  VehicleProfile,
} from '@furrowline/contracts';
import { runTaskSync } from '../../tasks';
import type { Pose } from '../curves/curve';
import { toAngleRad } from '../curves/heading';
import { computeTurnDepthM } from '../headland/headlandWidth';
import { erodeOutline } from '../headland/outline';
import type { FieldOutline } from '../projectField';
import { createConnectionLeg } from '../route/leg';
import { createManualSegment, sampleLeg } from '../route/segments';
import { createWorkspace } from '../workspace';
import { createConnector } from './connector';
import { createEdgeConnector } from './edgeConnection';

/** The rear axle's centre, and the direction that the machine faces, clockwise from north. */
export interface MachinePose {
  position: Point;
  headingDeg: number;
}

/** Returns the segments of one turn or transit, or one `manual` segment where none fits. */
export type ConnectionPlanner = (
  start: MachinePose,
  end: MachinePose,
) => RouteSegment[];

function toPose({ position, headingDeg }: MachinePose): Pose {
  return { x: position.x, y: position.y, angleRad: toAngleRad(headingDeg) };
}

/** Plans connections during a job, in the plane whose tangent point is `origin`. */
export function createConnectionPlanner(
  field: FieldOutline,
  origin: LatLon,
  vehicle: VehicleProfile,
): ConnectionPlanner {
  const workspace = runTaskSync(
    createWorkspace({ ...field, entrance: null }, origin, vehicle),
  );
  const headlandWidthM = computeTurnDepthM(workspace) + workspace.turnRadiusM;
  const innerRegion = runTaskSync(
    erodeOutline(workspace.outline, headlandWidthM),
  );
  const connectAlongEdges = createEdgeConnector(
    workspace,
    createConnector(workspace, innerRegion, headlandWidthM),
  );
  return (start, end) => {
    const connection =
      workspace.freeSpace.containsPoint(start.position) &&
      runTaskSync(connectAlongEdges(toPose(start), toPose(end)));
    return connection
      ? runTaskSync(
          sampleLeg(createConnectionLeg(connection.curve, workspace), 0),
        )
      : [createManualSegment(start.position, end.position)];
  };
}
