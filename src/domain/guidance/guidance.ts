import type { LatLon } from '@furrowline/contracts';
import type { VehicleState } from '../steering/bicycleModel';
import type { Pose } from './measuredLine';

/** The machine in the plane of a route. `directionRad` is that of its front. */
export interface MachineMotion extends Pose {
  speedMps: number;
  reverse: boolean;
  /** Positive to the right. */
  wheelAngleDeg: number;
  /** The fix is `fixed`. */
  hasFixedPosition: boolean;
}

export function toVehicleState(
  { x, y, directionRad, speedMps, reverse, wheelAngleDeg }: MachineMotion,
  { wheelbaseM }: { wheelbaseM: number },
): VehicleState {
  return {
    x,
    y,
    angleRad: directionRad,
    speedMps: reverse ? -speedMps : speedMps,
    wheelAngleDeg,
    wheelbaseM,
  };
}

export type CueKind =
  /** Steering ends ahead, and the operator turns by hand. */
  'endOfPass' | 'liftImplement' | 'lowerImplement' | 'reverse' | 'forward';

/** An action that the operator takes `distanceM` ahead. */
export interface Cue {
  kind: CueKind;
  distanceM: number;
}

/** The pose at which the next pass begins, and the way to it from the machine. */
export interface Approach {
  passNumber: number;
  position: LatLon;
  /** Heading of the machine at `position`. */
  headingDeg: number;
  distanceM: number;
  /** Direction of `position` from the machine's heading, in [-180, 180), positive to the right. */
  relativeBearingDeg: number;
}

/** Values derived from one terminal status. */
export interface Guidance {
  /** Positive when the machine is right of the line. Null when no pass is within reach. */
  crossTrackCm: number | null;
  /** Distance left on the active segment. Null when no pass is within reach. */
  distanceToSegmentEndM: number | null;
  cue: Cue | null;
  /** Set while the machine is over an edge, or is predicted to cross one within 3 s. */
  predictedCrossing: 'boundary' | 'obstacle' | null;
  /** Set while steering is off and no pass is within reach and aligned. */
  approach: Approach | null;
}
