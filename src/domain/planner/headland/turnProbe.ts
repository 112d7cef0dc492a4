import { splitRegion } from '../../geometry';
import { findMinimum } from '../../selection';
import type { Task } from '../../tasks';
import {
  createConnectionSpace,
  estimateConnectionCostM,
  findDirectConnection,
} from '../connections/directConnection';
import { advancePose, type Arc, flipPose, type Pose } from '../curves/curve';
import { listLayouts, shortlistDirections } from '../passes/innerPasses';
import type { Workspace } from '../workspace';
import { MIN_DETOUR_RADII } from './headlandWidth';
import { erodeOutline } from './outline';

/** In a smaller field, ordering is cheap and a wider headland can cost coverage, so every width is planned. */
const MIN_PROBED_LINE_COUNT = 20;
/** The lines of parallel arms of a field alternate in the list. */
const MAX_ARM_COUNT = 6;
const MAX_SAMPLE_COUNT = 24;
const MAX_BLOCKED_TURN_RATIO = 0.15;

/** Tests a sample of the cheapest turns between `lines`, which are listed from one side to the other. */
function doTurnsFit(lines: readonly Arc[], workspace: Workspace): boolean {
  const { turnRadiusM, spacingM } = workspace;
  const space = createConnectionSpace(workspace, () => false);
  const reachCount = Math.ceil((2 * turnRadiusM) / spacingM);
  const results: boolean[] = [];
  for (const exits of [
    lines.map(flipPose),
    lines.map(line => advancePose(line)),
  ]) {
    for (
      let index = 0;
      index + reachCount < lines.length;
      index += Math.ceil(lines.length / MAX_SAMPLE_COUNT)
    ) {
      const estimateCostM = (entry: Pose): number =>
        estimateConnectionCostM(exits[index], entry, space);
      const entry = findMinimum(
        exits
          .slice(index + 1, index + 1 + MAX_ARM_COUNT * reachCount)
          .map(flipPose),
        estimateCostM,
      )!;
      results.push(
        findDirectConnection(
          exits[index],
          entry,
          space,
          estimateCostM(entry) + MIN_DETOUR_RADII * turnRadiusM,
        ) !== null,
      );
    }
  }
  return (
    results.filter(fits => !fits).length <=
    MAX_BLOCKED_TURN_RATIO * results.length
  );
}

/** Drops the leading `lapCounts` in which too many turns are blocked. This is far cheaper than ordering their passes. */
export function* skipNarrowHeadlands(
  lapCounts: readonly number[],
  directionRad: number | null,
  workspace: Workspace,
): Task<number[]> {
  for (let index = 0; index < lapCounts.length - 1; index++) {
    const region = splitRegion(
      yield* erodeOutline(
        workspace.outline,
        lapCounts[index] * workspace.spacingM,
      ),
    ).pop();
    if (!region) {
      break;
    }
    directionRad ??= shortlistDirections(region, workspace)[0];
    yield 0;
    const [{ lines }] = listLayouts(region, directionRad, 0, workspace);
    yield 0;
    if (lines.length < MIN_PROBED_LINE_COUNT || doTurnsFit(lines, workspace)) {
      return lapCounts.slice(index);
    }
  }
  return lapCounts.slice();
}
