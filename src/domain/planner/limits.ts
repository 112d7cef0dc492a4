import { MAX_FIELD_EXTENT_M } from '../boundary/validateFieldRings';
import { PlanningError, type PlanningErrorCode } from './PlanningError';

// The text of `fieldTooLarge` states the same count.
const MAX_PASS_LINE_COUNT = 3000;
export const MAX_CURVED_LENGTH_M = 200_000;

function assertAtMost(
  code: PlanningErrorCode,
  name: string,
  value: number,
  maxValue: number,
): void {
  if (value > maxValue) {
    throw new PlanningError(
      code,
      `${name} must be at most ${maxValue}, received ${value}`,
    );
  }
}

export function assertFieldExtent(extentM: number): void {
  assertAtMost('fieldTooLarge', 'extentM', extentM, MAX_FIELD_EXTENT_M);
}

export function assertPassLineCount(lineCount: number): void {
  assertAtMost('fieldTooLarge', 'lineCount', lineCount, MAX_PASS_LINE_COUNT);
}

/** Curved passes are stored point by point, so their total length bounds the size of a route. */
export function assertCurvedLength(lengthM: number): void {
  assertAtMost('routeTooLong', 'lengthM', lengthM, MAX_CURVED_LENGTH_M);
}
