import type { Point } from '@furrowline/contracts';
import { movePoint } from '../../geometry';
import type { Task } from '../../tasks';
import {
  advancePose,
  type Arc,
  createArc,
  type Curve,
  hasLength,
  type Pose,
  splitArc,
} from '../curves/curve';
import { type Fillet, filletVertices, joinFillets } from '../curves/fillet';
import type { Edge } from '../footprint/edgeSearch';
import type { Workspace } from '../workspace';
import { computeShifts, type ShiftCell } from './shiftProfile';

interface Cell extends ShiftCell {
  /** Where the tangents at the two ends of the cell's arc meet. */
  vertex: Point;
  outwardRad: number;
  /** Displacement of `vertex` per metre of shift. */
  mitreRatio: number;
}

const MIN_CELL_LENGTH_M = 0.7;
const MAX_CELL_SWEEP_RAD = 0.25;
/** Cells on a line grow by this share of their distance from its nearer end. */
const CELL_GROWTH_RATIO = 0.1;
/** Limits how sharply the lap straightens out along the edge, so that a steering controller does not overshoot. */
const MAX_EASING_CURVATURE = 0.04;
const MAX_FILLET_TANGENT_M = 1.5;
const MAX_ATTEMPT_COUNT = 8;
const CELLS_PER_STEP = 80;

function splitIntoCells(arc: Arc): Arc[] {
  if (arc.curvature !== 0) {
    const maxLengthM = Math.min(
      2 * MIN_CELL_LENGTH_M,
      MAX_CELL_SWEEP_RAD / Math.abs(arc.curvature),
    );
    return splitArc(arc, Math.ceil(arc.lengthM / maxLengthM));
  }
  const parts: Arc[] = [];
  for (
    let startM = 0;
    startM < arc.lengthM - 1e-9;
    startM += parts[parts.length - 1].lengthM
  ) {
    const remainingM = arc.lengthM - startM;
    const lengthM =
      MIN_CELL_LENGTH_M + CELL_GROWTH_RATIO * Math.min(startM, remainingM);
    parts.push(
      createArc(
        advancePose(arc, startM),
        0,
        remainingM < 1.5 * lengthM ? remainingM : lengthM,
      ),
    );
  }
  return parts;
}

/** Returns the distance to the nearest edge on the right of `pose`, between `fromM` and `toM` ahead of it. */
function measureGap(
  pose: Pose,
  edges: readonly Edge[],
  fromM: number,
  toM: number,
): number {
  const cos = Math.cos(pose.angleRad);
  const sin = Math.sin(pose.angleRad);
  let gapM = Infinity;
  for (let index = 0; index < edges.length; index++) {
    const { start, end } = edges[index];
    const startAlong = (start.x - pose.x) * cos + (start.y - pose.y) * sin;
    const endAlong = (end.x - pose.x) * cos + (end.y - pose.y) * sin;
    const lowAlong = Math.max(fromM, Math.min(startAlong, endAlong));
    const highAlong = Math.min(toM, Math.max(startAlong, endAlong));
    if (lowAlong < highAlong) {
      const startRight = (start.x - pose.x) * sin - (start.y - pose.y) * cos;
      const slope =
        ((end.x - start.x) * sin - (end.y - start.y) * cos) /
        (endAlong - startAlong);
      const rightM =
        startRight + slope * ((slope > 0 ? lowAlong : highAlong) - startAlong);
      gapM = rightM > 0 && rightM < gapM ? rightM : gapM;
    }
  }
  return gapM;
}

function createCell(arc: Arc, maxShiftM: number, workspace: Workspace): Cell {
  const { halfWidthM, overhangM, turnRadiusM, edgeIndex } = workspace;
  const middle = advancePose(arc, arc.lengthM / 2);
  const halfSweepRad = (arc.curvature * arc.lengthM) / 2;
  const extentM =
    arc.curvature === 0
      ? overhangM + arc.lengthM / 2
      : Math.max(overhangM, arc.lengthM / 2);
  const reachM = extentM + halfWidthM + 2 * maxShiftM;
  const edges = edgeIndex.findEdges(
    middle.x - reachM,
    middle.y - reachM,
    middle.x + reachM,
    middle.y + reachM,
  );
  const tangentM =
    arc.curvature === 0
      ? arc.lengthM / 2
      : Math.tan(halfSweepRad) / arc.curvature;
  return {
    vertex: movePoint(arc, arc.angleRad, tangentM),
    outwardRad: middle.angleRad - Math.PI / 2,
    mitreRatio: 1 / Math.cos(halfSweepRad),
    lengthM: arc.lengthM,
    maxShiftM,
    frontGapM: measureGap(middle, edges, 0, extentM) - halfWidthM,
    rearGapM: measureGap(middle, edges, -extentM, 0) - halfWidthM,
    maxAddedCurvature: Math.min(
      MAX_EASING_CURVATURE,
      (1 / turnRadiusM - arc.curvature) / 2,
    ),
  };
}

function isSameArc(first: Arc, second: Arc): boolean {
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.angleRad === second.angleRad &&
    first.curvature === second.curvature &&
    first.lengthM === second.lengthM
  );
}

/** Arcs that are unchanged from `verifiedFillet` are not tested again. */
function isDrivable(
  fillet: Fillet,
  verifiedFillet: Fillet | undefined,
  { turnRadiusM, freeSpace }: Workspace,
): boolean {
  return fillet.every(
    (arc, index) =>
      (verifiedFillet && isSameArc(arc, verifiedFillet[index])) ||
      (Math.abs(arc.curvature) * turnRadiusM <= 1 &&
        (!hasLength(arc) || freeSpace.isArcClear(arc))),
  );
}

/**
 * Shifts a closed `contour` toward the edge on its right by up to `maxShiftM`. It keeps
 * its distance in bends, where the overhangs swing out, and eases in and out of them.
 */
export function* followEdge(
  contour: Curve,
  maxShiftM: number,
  workspace: Workspace,
): Task<Curve> {
  const cells: Cell[] = [];
  for (const arc of contour) {
    yield 0;
    cells.push(
      ...splitIntoCells(arc).map(part =>
        createCell(part, maxShiftM, workspace),
      ),
    );
  }
  const verifiedFillets = new Array<Fillet | undefined>(cells.length);
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    yield 0;
    const shifts = computeShifts(cells, workspace.overhangM);
    yield 0;
    const vertices = cells.map((cell, index) =>
      movePoint(cell.vertex, cell.outwardRad, shifts[index] * cell.mitreRatio),
    );
    yield 0;
    const fillets = filletVertices(vertices, true, MAX_FILLET_TANGENT_M);
    let isValid = true;
    for (let index = 0; index < cells.length; index++) {
      if (index % CELLS_PER_STEP === 0) {
        yield 0;
      }
      if (isDrivable(fillets[index], verifiedFillets[index], workspace)) {
        verifiedFillets[index] = fillets[index];
      } else {
        // The profile is a linear approximation: where the exact test fails, the shift is reduced.
        isValid = false;
        for (let offset = -attempt; offset <= attempt + 1; offset++) {
          const nearIndex =
            (index + offset + attempt * cells.length) % cells.length;
          cells[nearIndex].maxShiftM = Math.max(
            0,
            shifts[nearIndex] - 0.002 * 3 ** attempt,
          );
        }
      }
    }
    if (isValid) {
      return joinFillets(fillets);
    }
  }
  return contour;
}
