import type { Field, PathDefinition } from '@furrowline/contracts';

type PathKind = Pick<PathDefinition, 'mode' | 'options'>;

export function isReplayedPath({ mode, options }: PathKind): boolean {
  return mode === 'memory' || (mode === 'imported' && options.replayAsRecorded);
}

/** Returns whether the planner adds turns, which rely on the boundary's accuracy. */
export function hasAutomaticTurns(path: PathKind): boolean {
  return (
    path.mode === 'auto' ||
    path.mode === 'rectangle' ||
    (path.options.automaticTurns && !isReplayedPath(path))
  );
}

export function isAccuracyNoticeRequired(
  field: Pick<Field, 'isAccuracyAcknowledged'>,
  path: PathKind,
): boolean {
  return hasAutomaticTurns(path) && !field.isAccuracyAcknowledged;
}
