import type { Task } from '../../tasks';
import {
  computeCurveLength,
  computeEndPose,
  type Curve,
  invertCurve,
  type Pose,
} from '../curves/curve';
import { createTaper } from '../footprint/taper';
import { canSteer, SIDES } from '../passes/passEnds';
import type { Workspace } from '../workspace';
import type { ConnectionLimits, Connector } from './connector';
import type { Connection } from './directConnection';

/** Returns the taper that the machine needs before it can steer freely from `exit`; usually none. */
function findLeadOut(exit: Pose, workspace: Workspace): Curve {
  const { freeSpace } = workspace;
  if (canSteer(exit, workspace)) {
    return [];
  }
  return (
    SIDES.map(side => createTaper(exit, side, workspace)).find(taper =>
      taper.every(freeSpace.isArcClear),
    ) ?? []
  );
}

/** Like `Connector.connectExits`, for poses that may be too close to an edge to steer away from it. */
export function* connectAlongEdges(
  exit: Pose,
  otherExit: Pose,
  workspace: Workspace,
  connector: Connector,
  limits?: ConnectionLimits,
): Task<Connection | null> {
  const leadOut = findLeadOut(exit, workspace);
  const otherLeadOut = findLeadOut(otherExit, workspace);
  const connection = yield* connector.connectExits(
    leadOut.length > 0 ? computeEndPose(leadOut) : exit,
    otherLeadOut.length > 0 ? computeEndPose(otherLeadOut) : otherExit,
    limits,
  );
  return (
    connection && {
      ...connection,
      curve: leadOut.concat(connection.curve, invertCurve(otherLeadOut)),
      costM:
        connection.costM +
        computeCurveLength(leadOut) +
        computeCurveLength(otherLeadOut),
    }
  );
}
