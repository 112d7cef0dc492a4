import type { LatLon } from '@furrowline/contracts';
import type { Waypoint } from '../../../domain/steering/routeWaypoints';
import type { RefusalCode } from '../TerminalError';
import type { TerminalStatus } from '../terminalStatus';

export interface TerminalConfiguration {
  steeringGain: number;
  lookAheadM: number;
  maxSpeedKmh: number;
  wheelbaseM: number;
  minTurnRadiusM: number;
  antennaOffsetXM: number;
  antennaOffsetYM: number;
  antennaOffsetZM: number;
  steerCentreDeg: number;
  headingBiasDeg: number;
  /** Both limits are 0 on a machine that is not calibrated. */
  leftLimitDeg: number;
  rightLimitDeg: number;
}

export interface RouteWindow {
  routeRevision: number;
  firstWaypointIndex: number;
  /** The last waypoint of this window ends the revision. */
  isFinal: boolean;
  origin: LatLon;
  waypoints: Waypoint[];
}

/** A status as it is on the wire, where progress refers to waypoints. */
export interface StatusReport
  extends Omit<TerminalStatus, 'terminalId' | 'routeProgress'> {
  /** The last waypoint that the machine has passed. */
  waypointIndex: number;
  edgeDistanceM: number;
}

export interface Payloads {
  identify: null;
  configure: TerminalConfiguration;
  routeWindow: RouteWindow;
  engage: {
    engageToken: number;
    routeRevision: number;
    configurationHash: number;
    statusTimeMs: number;
  };
  disengage: null;
  heartbeat: { engageToken: number; statusTimeMs: number };
  acknowledgement: {
    commandSequenceNumber: number;
    refusal: RefusalCode | null;
    /** Empty unless the command was `identify`. */
    terminalId: string;
  };
  status: StatusReport;
}

export type MessageType = keyof Payloads;

/** The messages that a terminal acknowledges. */
export type CommandType = Exclude<
  MessageType,
  'heartbeat' | 'acknowledgement' | 'status'
>;

export type Frame<Type extends MessageType = MessageType> = {
  [T in Type]: { type: T; sequenceNumber: number; payload: Payloads[T] };
}[Type];
