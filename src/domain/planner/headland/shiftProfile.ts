import { CONTACT_TOLERANCE_M } from '../footprint/freeSpace';

/** A short part of a closed lap, with the limits on shifting it to the right. */
export interface ShiftCell {
  lengthM: number;
  maxShiftM: number;
  /** Free distance beside the front and the rear half of the footprint. */
  frontGapM: number;
  rearGapM: number;
  /** Left curvature that the shift may add. */
  maxAddedCurvature: number;
}

/** Without it, the lap would approach the edge only asymptotically. */
const SWING_TOLERANCE_M = CONTACT_TOLERANCE_M / 2;
/** The lap is unrolled by this many cells at both ends, so that the profile is periodic. */
const MAX_OVERLAP_CELL_COUNT = 80;

/** Lowers `shifts` so that `shift + overhangM * slope` stays within the gap at the leading end, for either `direction`. */
function limitSwing(
  shifts: number[],
  cells: readonly ShiftCell[],
  overhangM: number,
  direction: number,
): void {
  for (
    let index = direction > 0 ? 1 : cells.length - 2;
    index >= 0 && index < cells.length;
    index += direction
  ) {
    const cell = cells[index];
    const previous = cells[index - direction];
    const previousShiftM = shifts[index - direction];
    const stepM = (cell.lengthM + previous.lengthM) / 2;
    const gapM =
      direction > 0
        ? Math.min(cell.frontGapM, previous.frontGapM)
        : Math.min(cell.rearGapM, previous.rearGapM);
    const maxSlope =
      Math.max(0, gapM + SWING_TOLERANCE_M - previousShiftM) /
      (overhangM + stepM);
    shifts[index] = Math.min(shifts[index], previousShiftM + maxSlope * stepM);
  }
}

/**
 * Lowers `shifts` so that their second derivative is at least `-maxAddedCurvature`: adding
 * the double integral of that curvature turns the constraint into a lower convex hull.
 */
function limitConcavity(shifts: number[], cells: readonly ShiftCell[]): void {
  const distances = [0];
  const integrals = [0];
  let slope = 0;
  for (let index = 1; index < cells.length; index++) {
    const stepM = (cells[index - 1].lengthM + cells[index].lengthM) / 2;
    slope += cells[index - 1].maxAddedCurvature * cells[index - 1].lengthM;
    distances.push(distances[index - 1] + stepM);
    integrals.push(integrals[index - 1] + slope * stepM);
  }
  const computeSlope = (from: number, to: number): number =>
    (shifts[to] - shifts[from] + (integrals[to] - integrals[from])) /
    (distances[to] - distances[from]);
  const hull: number[] = [];
  for (let index = 0; index < cells.length; index++) {
    while (
      hull.length > 1 &&
      computeSlope(hull[hull.length - 2], hull[hull.length - 1]) >
        computeSlope(hull[hull.length - 1], index)
    ) {
      hull.pop();
    }
    hull.push(index);
  }
  for (let hullIndex = 1; hullIndex < hull.length; hullIndex++) {
    const from = hull[hullIndex - 1];
    for (let index = from + 1; index < hull[hullIndex]; index++) {
      const riseM =
        computeSlope(from, hull[hullIndex]) *
        (distances[index] - distances[from]);
      shifts[index] =
        shifts[from] + riseM - (integrals[index] - integrals[from]);
    }
  }
}

/** Returns the largest smooth shift of each cell that keeps the footprint within its gaps. */
export function computeShifts(
  cells: readonly ShiftCell[],
  overhangM: number,
): number[] {
  const overlapCount = Math.min(cells.length, MAX_OVERLAP_CELL_COUNT);
  const unrolled = cells
    .slice(-overlapCount)
    .concat(cells, cells.slice(0, overlapCount));
  const shifts = unrolled.map(cell =>
    Math.max(0, Math.min(cell.maxShiftM, cell.frontGapM, cell.rearGapM)),
  );
  limitSwing(shifts, unrolled, overhangM, 1);
  limitSwing(shifts, unrolled, overhangM, -1);
  limitConcavity(shifts, unrolled);
  return shifts.slice(overlapCount, -overlapCount);
}
