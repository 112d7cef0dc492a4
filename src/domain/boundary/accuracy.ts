import type { Field } from '@furrowline/contracts';
import { hasAutomaticTurns, type PathKind } from '../planner/pathKinds';

/** Automatic turns rely on the boundary's accuracy. */
export function isAccuracyNoticeRequired(
  field: Pick<Field, 'isAccuracyAcknowledged'>,
  path: PathKind,
): boolean {
  return hasAutomaticTurns(path) && !field.isAccuracyAcknowledged;
}
