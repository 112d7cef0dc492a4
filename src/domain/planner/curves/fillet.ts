import type { Point } from '@furrowline/contracts';
import { wrapAngleRad } from '../../geometry';
import {
  advancePose,
  type Arc,
  createArc,
  createLine,
  hasLength,
} from './curve';

/** The arc that rounds one vertex, and the line from it to the next vertex's arc. */
export type Fillet = readonly [Arc, Arc];

const MIN_DEFLECTION_RAD = 1e-8;

/**
 * Rounds each vertex of `points` with the largest radius that its two edges have
 * room for, using at most `maxTangentM` of either. Returns one fillet per edge.
 */
export function filletVertices(
  points: readonly Point[],
  isClosed: boolean,
  maxTangentM = Infinity,
): Fillet[] {
  const count = points.length;
  const edges = points.map((point, index) =>
    createLine(point, points[(index + 1) % count]),
  );
  const deflections = edges.map((edge, index) => {
    const deflectionRad = wrapAngleRad(
      edge.angleRad - edges[(index + count - 1) % count].angleRad,
    );
    const isEnd = !isClosed && (index === 0 || index === count - 1);
    return isEnd || Math.abs(deflectionRad) < MIN_DEFLECTION_RAD
      ? 0
      : deflectionRad;
  });
  const tangentRatios = deflections.map(deflectionRad =>
    Math.tan(Math.abs(deflectionRad) / 2),
  );
  const maxRadii = edges.map(
    (edge, index) =>
      edge.lengthM /
      (tangentRatios[index] + tangentRatios[(index + 1) % count]),
  );
  const tangents = tangentRatios.map((ratio, index) =>
    ratio === 0
      ? 0
      : Math.min(
          maxTangentM,
          ratio *
            Math.min(maxRadii[index], maxRadii[(index + count - 1) % count]),
        ),
  );
  return edges.slice(0, isClosed ? count : -1).map((edge, index) => {
    const tangentM = tangents[index];
    const curvature =
      tangentM === 0
        ? 0
        : (Math.sign(deflections[index]) * tangentRatios[index]) / tangentM;
    const previousEdge = edges[(index + count - 1) % count];
    return [
      curvature === 0
        ? createArc(edge, 0, 0)
        : createArc(
            advancePose(previousEdge, previousEdge.lengthM - tangentM),
            curvature,
            deflections[index] / curvature,
          ),
      createArc(
        advancePose(edge, tangentM),
        0,
        Math.max(0, edge.lengthM - tangentM - tangents[(index + 1) % count]),
      ),
    ];
  });
}

/** Concatenates `fillets` into a curve, merging consecutive lines. */
export function joinFillets(fillets: readonly Fillet[]): Arc[] {
  const curve: Arc[] = [];
  function appendArc(arc: Arc): void {
    const last = curve[curve.length - 1];
    if (last?.curvature === 0 && arc.curvature === 0) {
      curve[curve.length - 1] = createArc(last, 0, last.lengthM + arc.lengthM);
    } else if (hasLength(arc)) {
      curve.push(arc);
    }
  }
  fillets.forEach(fillet => fillet.forEach(appendArc));
  return curve;
}
