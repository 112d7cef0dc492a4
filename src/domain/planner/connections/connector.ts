import type { Region } from '../../geometry';
import type { Task } from '../../tasks';
import type { Pose } from '../curves/curve';
import { createEdgeIndex } from '../footprint/edgeIndex';
import { simplifyRing } from '../simplification';
import type { Workspace } from '../workspace';
import {
  type Connection,
  type ConnectionSpace,
  createConnectionSpace,
} from './directConnection';
import { createTransitPlanner, type TransitPlanner } from './transits';

export interface Connector extends ConnectionSpace {
  /**
   * Returns a transit between two poses that both face out of their passes, where it is
   * cheaper than their `direct` connection; otherwise `direct`. Null means a manual connection.
   */
  improveConnection: (
    exit: Pose,
    otherExit: Pose,
    direct: Connection | null,
  ) => Task<Connection | null>;
}

const INNER_FIELD_TOLERANCE_M = 1;

/** `innerRegion` is the ground that connections avoid; the headland around it is `headlandWidthM` wide. */
export function createConnector(
  workspace: Workspace,
  innerRegion: Region,
  headlandWidthM: number,
): Connector {
  const space = createConnectionSpace(
    workspace,
    createEdgeIndex(
      innerRegion.map(ring => simplifyRing(ring, INNER_FIELD_TOLERANCE_M)),
    ).containsPoint,
  );
  // Most fields need no transit, so the lanes are laid on first use.
  let planTransit: TransitPlanner | undefined;

  function* improveConnection(
    exit: Pose,
    otherExit: Pose,
    direct: Connection | null,
  ): Task<Connection | null> {
    if (direct && direct.crossingLengthM <= space.turnRadiusM) {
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

  return { ...space, improveConnection };
}
