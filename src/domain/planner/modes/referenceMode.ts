import type { PathOptions } from '@furrowline/contracts';
import type { Task } from '../../tasks';
import { createConnector } from '../connections/connector';
import type { Curve } from '../curves/curve';
import { listLapCounts, selectHeadland } from '../headland/headlandWidth';
import { erodeOutline } from '../headland/outline';
import { orderPasses } from '../order/orderPasses';
import { trimPassesForTurns, trimPasses } from '../passes/passEnds';
import { PlanningError } from '../PlanningError';
import type { Itinerary } from '../route/leg';
import type { Workspace } from '../workspace';

type TurnOptions = Pick<PathOptions, 'automaticTurns' | 'headlandLapCount'>;

/** Connects `fullPasses`, which reach the field's edges, leaving a headland only at their ends. */
export function* planFixedPasses(
  fullPasses: readonly Curve[],
  passDirectionRad: number | null,
  workspace: Workspace,
  { automaticTurns, headlandLapCount }: TurnOptions,
): Task<Itinerary> {
  function* planWithLapCount(
    lapCount: number,
    hasTurns = true,
  ): Task<Itinerary | null> {
    const headlandWidthM = lapCount * workspace.spacingM;
    const passes = hasTurns
      ? yield* trimPassesForTurns(fullPasses, headlandWidthM, workspace, true)
      : yield* trimPasses(fullPasses, headlandWidthM, workspace);
    if (passes.length === 0) {
      return null;
    }
    const connector = hasTurns
      ? createConnector(
          workspace,
          yield* erodeOutline(workspace.outline, headlandWidthM),
          headlandWidthM,
        )
      : null;
    const { legs } = yield* orderPasses([passes], workspace, {
      connector,
      isStartFixed: true,
    });
    return { legs, passDirectionRad, headlandWidthM, headlandLapCount: 0 };
  }

  const automatic = automaticTurns
    ? yield* selectHeadland(
        listLapCounts(headlandLapCount, workspace),
        workspace,
        planWithLapCount,
      )
    : null;
  // Where no turn fits, the passes need not leave room for one.
  const itinerary = automatic?.legs.some(
    ({ kind }) => kind === 'turn' || kind === 'transit',
  )
    ? automatic
    : yield* planWithLapCount(headlandLapCount ?? 0, false);
  if (!itinerary) {
    throw new PlanningError(
      'headlandConsumesField',
      `headlandLapCount ${headlandLapCount} leaves no pass`,
    );
  }
  return itinerary;
}
