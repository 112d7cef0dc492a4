import type { RouteSegment } from '@furrowline/contracts';
import type { Guidance } from './guidance';

/** What the operator is shown of a route. */
export interface NavigationView {
  /** The segment being steered, or the pass that Start or Resume would take, in the plane of the route. */
  activeSegment: RouteSegment | null;
  /** Number of the active pass; on a connection, of the pass that it leads to. */
  passNumber: number;
  passCount: number;
  workedPassNumbers: readonly number[];
  skippedPassNumbers: readonly number[];
  selectedPassNumber: number | null;
  /** The requested nudge, positive when the line is shifted to the machine's right. */
  lateralOffsetM: number;
  /** The active pass is shifted by less than `lateralOffsetM`, to keep the implement in the field. */
  isNudgeClamped: boolean;
  /** Updated with each status. Null without a position. */
  guidance: Guidance | null;
}

export const EMPTY_NAVIGATION_VIEW: NavigationView = {
  activeSegment: null,
  passNumber: 0,
  passCount: 0,
  workedPassNumbers: [],
  skippedPassNumbers: [],
  selectedPassNumber: null,
  lateralOffsetM: 0,
  isNudgeClamped: false,
  guidance: null,
};
