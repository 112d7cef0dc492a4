import type { PathMode } from '@furrowline/contracts';

/** Returns whether the planner fills an area in `mode`, instead of following a reference line. */
export function isGeneratedMode(mode: PathMode): boolean {
  return mode === 'auto' || mode === 'rectangle';
}
