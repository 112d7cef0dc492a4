import type { Task } from '../../tasks';
import {
  computeCurveLength,
  computeEndPose,
  type Curve,
  flipPose,
  invertCurve,
  type Pose,
} from '../curves/curve';
import { createTaper } from '../footprint/taper';
import { memoizeByIdentity } from '../memoize';
import { canSteer, SIDES } from '../passes/passEnds';
import type { Workspace } from '../workspace';
import type { Connector } from './connector';
import { type Connection, findDirectConnection } from './directConnection';

interface ConnectionLimits {
  allowTransit: boolean;
  /** Direct connections that cost more are not tested. */
  maxCostM: number;
}

/** Connects `start` to `end`, both facing the travel direction; null when the operator has to. */
type EdgeConnector = (
  start: Pose,
  end: Pose,
  limits?: ConnectionLimits,
) => Task<Connection | null>;

/** Returns the taper that the machine needs before it can steer freely from `exit`, usually none, and the pose after it. */
function findLeadOut(
  exit: Pose,
  workspace: Workspace,
): { curve: Curve; exit: Pose } {
  const curve =
    !canSteer(exit, workspace) &&
    SIDES.map(side => createTaper(exit, side, workspace)).find(
      taper => taper.length > 0 && taper.every(workspace.freeSpace.isArcClear),
    );
  return curve ? { curve, exit: computeEndPose(curve) } : { curve: [], exit };
}

/** Extends `connector` to poses that may be too close to an edge to steer away from it. */
export function createEdgeConnector(
  workspace: Workspace,
  connector: Connector,
): EdgeConnector {
  // The transit planner caches by pose identity, so a repeated pose must yield the same `exit`.
  const getLeadOut = memoizeByIdentity((start: Pose) =>
    findLeadOut(start, workspace),
  );
  const getLeadIn = memoizeByIdentity((end: Pose) =>
    findLeadOut(flipPose(end), workspace),
  );
  return function* connectAlongEdges(
    start,
    end,
    { allowTransit, maxCostM } = { allowTransit: true, maxCostM: Infinity },
  ) {
    const leadOut = getLeadOut(start);
    const leadIn = getLeadIn(end);
    const direct = findDirectConnection(
      leadOut.exit,
      flipPose(leadIn.exit),
      connector,
      maxCostM,
    );
    const connection = allowTransit
      ? yield* connector.improveConnection(leadOut.exit, leadIn.exit, direct)
      : direct;
    return (
      connection && {
        curve: leadOut.curve.concat(
          connection.curve,
          invertCurve(leadIn.curve),
        ),
        costM:
          connection.costM +
          computeCurveLength(leadOut.curve) +
          computeCurveLength(leadIn.curve),
        crossingLengthM: connection.crossingLengthM,
      }
    );
  };
}
