import type { Field, PathDefinition } from '@furrowline/contracts';

/** Returns whether `path` turns automatically near a boundary whose accuracy is unconfirmed. */
export function isAccuracyNoticeRequired(
  field: Pick<Field, 'isAccuracyAcknowledged'>,
  { mode, options }: Pick<PathDefinition, 'mode' | 'options'>,
): boolean {
  const isReplayed = mode === 'memory' || options.replayAsRecorded;
  const hasAutomaticTurns =
    mode === 'auto' ||
    mode === 'rectangle' ||
    (options.automaticTurns && !isReplayed);
  return hasAutomaticTurns && !field.isAccuracyAcknowledged;
}
