import {
  computeBounds,
  computeDistance,
  findSegmentIntersection,
  type Region,
} from '../../geometry';
import type { Task } from '../../tasks';
import {
  advancePose,
  type Arc,
  computeCurveLength,
  createArc,
  invertCurve,
} from '../curves/curve';
import { createEdgeIndex, type EdgeIndex } from '../footprint/edgeIndex';
import type { Leg } from '../route/leg';
import { type ConnectionSpace, findDirectConnection } from './directConnection';

const MIN_TRIM_M = 0.05;
/** The corner of a swath that a turn may leave to the headland, as a share of the swath's area. */
const MAX_CORNER_AREA_RATIO = 0.0015;

/** Returns how much of the start of `pass` works only a corner of the inner field, at most `maxTrimM`. */
function measureCornerLength(
  pass: Arc,
  maxTrimM: number,
  halfWidthM: number,
  innerIndex: EdgeIndex,
): number {
  if (maxTrimM < MIN_TRIM_M || innerIndex.containsPoint(pass)) {
    return 0;
  }
  const middle = advancePose(pass, pass.lengthM / 2);
  const { minX, minY, maxX, maxY } = computeBounds([pass, middle]);
  // Over this distance, the worked width grows from zero to half the swath.
  const entryM = innerIndex
    .findEdges(minX, minY, maxX, maxY)
    .reduce((minM, { start, end }) => {
      const crossing = findSegmentIntersection(pass, middle, start, end);
      return crossing ? Math.min(minM, computeDistance(pass, crossing)) : minM;
    }, pass.lengthM / 4);
  return Math.min(
    maxTrimM,
    entryM,
    Math.sqrt(4 * MAX_CORNER_AREA_RATIO * pass.lengthM * entryM),
  );
}

/**
 * At an oblique headland, shortens the longer pass of each turn, which shortens the turn as
 * well. It applies where the headland is worked separately, and takes the corners with it.
 */
export function* squareTurns(
  source: readonly Leg[],
  innerRegion: Region,
  halfWidthM: number,
  space: ConnectionSpace,
): Task<Leg[]> {
  const innerIndex = createEdgeIndex(innerRegion);
  const legs = source.slice();
  for (let index = 1; index < legs.length; index += 2) {
    const [[before], [after]] = [
      invertCurve(legs[index - 1].curve),
      legs[index + 1].curve,
    ];
    const staggerM =
      (after.x - before.x) * Math.cos(after.angleRad) +
      (after.y - before.y) * Math.sin(after.angleRad);
    const longer = staggerM > 0 ? before : after;
    const trimM =
      legs[index].kind === 'turn'
        ? measureCornerLength(
            longer,
            Math.abs(staggerM),
            halfWidthM,
            innerIndex,
          )
        : 0;
    if (trimM < MIN_TRIM_M) {
      continue;
    }
    yield index / legs.length;
    const trimmed = createArc(
      advancePose(longer, trimM),
      0,
      longer.lengthM - trimM,
    );
    const [newBefore] = invertCurve([longer === before ? trimmed : before]);
    const newAfter = longer === after ? trimmed : after;
    const turn = findDirectConnection(
      advancePose(newBefore),
      newAfter,
      space,
      computeCurveLength(legs[index].curve) - trimM / 4,
    );
    if (turn) {
      legs.splice(
        index - 1,
        3,
        { kind: 'pass', curve: [newBefore] },
        { kind: 'turn', curve: turn.curve },
        { kind: 'pass', curve: [newAfter] },
      );
    }
  }
  return legs;
}
