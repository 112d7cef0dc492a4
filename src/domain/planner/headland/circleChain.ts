import type { Point } from '@furrowline/contracts';
import {
  computeDirectionRad,
  computeDistance,
  movePoint,
  wrapAngleRad,
} from '../../geometry';
import type { Task } from '../../tasks';
import {
  advancePose,
  type Arc,
  createArc,
  type Curve,
  hasLength,
} from '../curves/curve';

export interface ChainCircle {
  centre: Point;
  /** Positive where the curve turns left around the circle. */
  radiusM: number;
  /** Approximate change of direction around the circle, which selects the number of whole turns. */
  deflectionRad: number;
}

/** Returns the common tangent from `from` to `to`; its length is NaN when there is none. */
function createTangent(from: ChainCircle, to: ChainCircle): Arc {
  const offsetM = to.radiusM - from.radiusM;
  const lengthM = Math.sqrt(
    computeDistance(from.centre, to.centre) ** 2 - offsetM ** 2,
  );
  const angleRad =
    computeDirectionRad(from.centre, to.centre) - Math.atan2(offsetM, lengthM);
  const { x, y } = movePoint(from.centre, angleRad - Math.PI / 2, from.radiusM);
  return { x, y, angleRad, curvature: 0, lengthM };
}

/** Returns the arc around each circle; its length is negative or NaN where the curve does not touch the circle. */
function createBends(
  circles: readonly ChainCircle[],
  tangents: readonly Arc[],
): Arc[] {
  return circles.map(({ radiusM, deflectionRad }, index) => {
    const incoming = tangents[(index + circles.length - 1) % circles.length];
    const errorRad = wrapAngleRad(
      tangents[index].angleRad - incoming.angleRad - deflectionRad,
    );
    // Nearly concentric circles in the wrong order have a tangent that points backward.
    const isMisordered = radiusM < 0 && Math.abs(errorRad) > Math.PI / 2;
    return createArc(
      advancePose(incoming),
      1 / radiusM,
      isMisordered ? NaN : (deflectionRad + errorRad) * radiusM,
    );
  });
}

/** Right circles keep the curve inside the field, so they are removed only when no left one is detached. */
function selectCirclesToRemove(bends: readonly Arc[]): number[] {
  const detachedIndices = [...bends.keys()].filter(
    index => !(bends[index].lengthM >= 0),
  );
  const detachedLeftIndices = detachedIndices.filter(
    index => bends[index].curvature > 0,
  );
  return detachedLeftIndices.length > 0 ? detachedLeftIndices : detachedIndices;
}

/** Returns the circles of `chain` that are not `removed`. The deflection of each removed one passes to its nearer neighbour. */
function listRemainingCircles(
  chain: readonly ChainCircle[],
  removed: ReadonlySet<number>,
): (ChainCircle & { chainIndex: number })[] {
  const circles = chain
    .map((circle, chainIndex) => ({ ...circle, chainIndex }))
    .filter((_, index) => !removed.has(index));
  let nextIndex = 0;
  chain.forEach(({ centre, deflectionRad }, index) => {
    if (!removed.has(index)) {
      nextIndex++;
    } else if (circles.length > 0) {
      const previous =
        circles[(nextIndex + circles.length - 1) % circles.length];
      const next = circles[nextIndex % circles.length];
      const isNextNearer =
        computeDistance(next.centre, centre) <
        computeDistance(previous.centre, centre);
      (isNextNearer ? next : previous).deflectionRad += deflectionRad;
    }
  });
  return circles;
}

/** Returns the closed curve of arcs on the circles of `chain` and their common tangents, or null if the circles admit none. */
export function* wrapCircleChain(
  chain: readonly ChainCircle[],
): Task<Curve | null> {
  let removed = new Set<number>();
  let circles = listRemainingCircles(chain, removed);
  while (circles.length > 1) {
    yield 0;
    const tangents = circles.map((circle, index, all) =>
      createTangent(circle, all[(index + 1) % all.length]),
    );
    const bends = createBends(circles, tangents);
    const removals = selectCirclesToRemove(bends);
    if (removals.length === 0) {
      return bends
        .flatMap((bend, index) => [bend, tangents[index]])
        .filter(hasLength);
    }
    if (circles[removals[0]].radiusM > 0) {
      // Without a left circle, the curve can touch right circles that were detached.
      removed = new Set([...removed].filter(index => chain[index].radiusM > 0));
    }
    // Each removal changes the bends of both neighbours, which are therefore kept for now.
    for (const index of removals.filter(
      (removal, rank) => removals[rank - 1] !== removal - 1,
    )) {
      removed.add(circles[index].chainIndex);
    }
    circles = listRemainingCircles(chain, removed);
  }
  if (circles.length === 0) {
    return null;
  }
  const { centre, radiusM } = circles[0];
  return [
    createArc(
      { x: centre.x, y: centre.y - radiusM, angleRad: 0 },
      1 / radiusM,
      2 * Math.PI * Math.abs(radiusM),
    ),
  ];
}
