import type { PathDefinition, PathMode } from '@furrowline/contracts';

export type PathKind = Pick<PathDefinition, 'mode' | 'options'>;

/** Returns whether the planner fills an area in `mode`, instead of following a reference line. */
export function isGeneratedMode(mode: PathMode): boolean {
  return mode === 'auto' || mode === 'rectangle';
}

export function isReplayedPath({ mode, options }: PathKind): boolean {
  return mode === 'memory' || (mode === 'imported' && options.replayAsRecorded);
}

export function hasAutomaticTurns(path: PathKind): boolean {
  return (
    isGeneratedMode(path.mode) ||
    (path.options.automaticTurns && !isReplayedPath(path))
  );
}
