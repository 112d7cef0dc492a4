import type { Point } from '@furrowline/contracts';
import { computeSegmentDistance } from '../../geometry';
import { advancePose, type Arc, type Pose } from '../curves/curve';
import type { Dimensions } from './dimensions';
import { type EdgeIndex, intersectsEdge, type OrientedBox } from './edgeIndex';
import { intersectsRotationSweep, type RotationSweep } from './rotationSweep';

export interface FreeSpace {
  containsPoint: (point: Point) => boolean;
  /** Tests that the footprint touches no edge along `arc`; it is then wholly inside or wholly outside. */
  isArcClear: (arc: Arc) => boolean;
}

/** Lets an implement run exactly along an edge despite rounding. */
export const CONTACT_TOLERANCE_M = 0.008;
/** An arc that moves the footprint sideways by less than this is tested as a line. */
const MAX_LINE_DEVIATION_M = 0.0005;

/** The footprint is the vehicle's rectangle, plus a disc of half the implement width about the axle. */
export function createFreeSpace(
  edgeIndex: EdgeIndex,
  dimensions: Dimensions,
): FreeSpace {
  const halfWidthM = dimensions.halfWidthM - CONTACT_TOLERANCE_M;
  const halfLengthM = Math.max(0, dimensions.overhangM - CONTACT_TOLERANCE_M);
  const halfDiagonalM = Math.hypot(halfWidthM, halfLengthM);

  function createBox({ x, y, angleRad }: Pose, lengthM: number): OrientedBox {
    return {
      x,
      y,
      cos: Math.cos(angleRad),
      sin: Math.sin(angleRad),
      aheadM: halfLengthM + Math.max(0, lengthM),
      behindM: halfLengthM - Math.min(0, lengthM),
      halfWidthM,
    };
  }

  function areEndDiscsClear(arc: Arc): boolean {
    return (
      halfLengthM >= halfWidthM ||
      (edgeIndex.measureClearance(arc, halfWidthM) >= halfWidthM &&
        edgeIndex.measureClearance(advancePose(arc), halfWidthM) >= halfWidthM)
    );
  }

  function isBendClear(arc: Arc): boolean {
    const { angleRad, curvature, lengthM } = arc;
    const radiusM = Math.abs(1 / curvature);
    const centre = {
      x: arc.x - Math.sin(angleRad) / curvature,
      y: arc.y + Math.cos(angleRad) / curvature,
    };
    const outerRadiusM = Math.sqrt(
      (radiusM + halfWidthM) * (radiusM + halfWidthM) +
        halfLengthM * halfLengthM,
    );
    const reachM = Math.min(outerRadiusM, Math.abs(lengthM) + halfDiagonalM);
    const { x, y } = reachM === outerRadiusM ? centre : arc;
    const edges = edgeIndex.findEdges(
      x - reachM,
      y - reachM,
      x + reachM,
      y + reachM,
    );
    // Most bends are near no edge, and need neither of these.
    let sweep: RotationSweep | undefined;
    let startBox: OrientedBox | undefined;
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index];
      if (
        computeSegmentDistance(centre, edge.start, edge.end) >= outerRadiusM
      ) {
        continue;
      }
      startBox ??= createBox(arc, 0);
      sweep ??= {
        centre,
        radiusM,
        outerRadiusM,
        middleRad:
          angleRad + (curvature * lengthM - Math.sign(curvature) * Math.PI) / 2,
        halfSweepRad: Math.abs(curvature * lengthM) / 2,
        halfWidthM,
        halfLengthM,
      };
      if (
        intersectsRotationSweep(sweep, edge) ||
        intersectsEdge(startBox, edge)
      ) {
        return false;
      }
    }
    return !sweep || areEndDiscsClear(arc);
  }

  function isArcClear(arc: Arc): boolean {
    const deviationM =
      Math.abs(arc.curvature * arc.lengthM) *
      (Math.abs(arc.lengthM) + halfDiagonalM);
    return deviationM > MAX_LINE_DEVIATION_M
      ? isBendClear(arc)
      : !edgeIndex.intersectsBox(createBox(arc, arc.lengthM)) &&
          areEndDiscsClear(arc);
  }

  return { containsPoint: edgeIndex.containsPoint, isArcClear };
}
