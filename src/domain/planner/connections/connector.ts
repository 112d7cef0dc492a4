import type { Region } from '../../geometry';
import type { Task } from '../../tasks';
import { flipPose, type Pose } from '../curves/curve';
import { createEdgeIndex } from '../footprint/edgeIndex';
import { simplifyRing } from '../headland/outline';
import type { Workspace } from '../workspace';
import {
  type Connection,
  type ConnectionSpace,
  findDirectConnection,
} from './directConnection';
import { createTransitPlanner, type TransitPlanner } from './transits';

export interface ConnectionLimits {
  allowTransit: boolean;
  /** Direct connections that cost more are not tested. */
  maxCostM: number;
}

export interface Connector extends ConnectionSpace {
  /** Connects two poses that both face out of their passes; null when the operator has to. */
  connectExits: (
    exit: Pose,
    otherExit: Pose,
    limits?: ConnectionLimits,
  ) => Task<Connection | null>;
}

const INNER_FIELD_TOLERANCE_M = 1;

/** `innerRegion` is the ground that connections avoid; the headland around it is `headlandWidthM` wide. */
export function createConnector(
  workspace: Workspace,
  innerRegion: Region,
  headlandWidthM: number,
): Connector {
  const { turnRadiusM, freeSpace, vehicle } = workspace;
  const space: ConnectionSpace = {
    turnRadiusM,
    allowReverse: vehicle.allowReverse,
    freeSpace,
    isInInnerField: createEdgeIndex(
      innerRegion.map(ring => simplifyRing(ring, INNER_FIELD_TOLERANCE_M)),
    ).containsPoint,
  };
  // Most fields need no transit, so the lanes are laid on first use.
  let planTransit: TransitPlanner | undefined;

  function* connectExits(
    exit: Pose,
    otherExit: Pose,
    { allowTransit, maxCostM } = { allowTransit: true, maxCostM: Infinity },
  ): Task<Connection | null> {
    const direct = findDirectConnection(
      exit,
      flipPose(otherExit),
      space,
      maxCostM,
    );
    if (!allowTransit || (direct && direct.crossingLengthM <= turnRadiusM)) {
      return direct;
    }
    planTransit ??= yield* createTransitPlanner(
      workspace,
      headlandWidthM,
      space,
    );
    const transit = yield* planTransit(exit, otherExit);
    return transit && (!direct || transit.costM < direct.costM)
      ? transit
      : direct;
  }

  return { ...space, connectExits };
}
