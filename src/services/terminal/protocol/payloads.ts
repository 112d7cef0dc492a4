import type { Waypoint } from '../../../domain/steering/routeWaypoints';
import type { LatLon } from '@furrowline/contracts';
import { REFUSAL_CODES } from '../TerminalError';
import {
  DISENGAGE_REASONS,
  FIX_TYPES,
  TERMINAL_FAULTS,
} from '../terminalStatus';
import type { MessageType, Payloads } from './messages';
import {
  defineSigned,
  defineStruct,
  defineUnsigned,
  type IntegerFormat,
} from './struct';

export interface PayloadCodec<Payload> {
  write(bytes: number[], payload: Payload): void;
  /** Returns null when `bytes` is malformed. */
  read(bytes: readonly number[]): { payload: Payload } | null;
}

const UINT8 = defineUnsigned(1);
const UINT24 = defineUnsigned(3);
const UINT32 = defineUnsigned(4);
const NANODEGREES = defineSigned(5, 1e9);
const FIX_MASK = 0x03;
const ENGAGED_FLAG = 0x04;
const REVERSE_FLAG = 0x08;

const WINDOW_HEADER = defineStruct({
  routeRevision: UINT32,
  firstWaypointIndex: UINT24,
  flags: UINT8,
  lat: NANODEGREES,
  lon: NANODEGREES,
});
const WAYPOINT = defineStruct({
  x: defineSigned(4, 1000),
  y: defineSigned(4, 1000),
  flags: UINT8,
});
const ACKNOWLEDGEMENT = defineStruct({
  commandSequenceNumber: UINT32,
  resultCode: UINT8,
});
const STATUS_CODES = defineStruct({
  flags: UINT8,
  faultCode: UINT8,
  reasonCode: UINT8,
});
const STATUS_VALUES = defineStruct({
  timeMs: UINT32,
  lat: NANODEGREES,
  lon: NANODEGREES,
  headingDeg: defineUnsigned(2, 100),
  speedKmh: defineUnsigned(2, 100),
  crossTrackCm: defineSigned(2, 10),
  wheelAngleDeg: defineSigned(2, 100),
  engageToken: UINT32,
  configurationHash: UINT32,
  routeRevision: UINT32,
  waypointIndex: UINT24,
  edgeDistanceM: defineUnsigned(4, 1000),
});

function isValidPosition({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function createStructCodec<Name extends string>(
  formats: Record<Name, IntegerFormat>,
): PayloadCodec<Record<Name, number>> {
  const struct = defineStruct(formats);
  return {
    write: struct.write,
    read: bytes =>
      bytes.length < struct.byteCount
        ? null
        : { payload: struct.read(bytes, 0) },
  };
}

const emptyCodec: PayloadCodec<null> = {
  write: () => undefined,
  read: () => ({ payload: null }),
};

const routeWindowCodec: PayloadCodec<Payloads['routeWindow']> = {
  write(bytes, window) {
    WINDOW_HEADER.write(bytes, {
      ...window,
      ...window.origin,
      flags: Number(window.isFinal),
    });
    for (const { x, y, reverse } of window.waypoints) {
      WAYPOINT.write(bytes, { x, y, flags: Number(reverse) });
    }
  },
  read(bytes) {
    const waypointByteCount = bytes.length - WINDOW_HEADER.byteCount;
    if (waypointByteCount <= 0 || waypointByteCount % WAYPOINT.byteCount > 0) {
      return null;
    }
    const waypoints: Waypoint[] = [];
    for (
      let offset = WINDOW_HEADER.byteCount;
      offset < bytes.length;
      offset += WAYPOINT.byteCount
    ) {
      const { x, y, flags } = WAYPOINT.read(bytes, offset);
      waypoints.push({ x, y, reverse: (flags & 1) > 0 });
    }
    const { flags, lat, lon, ...header } = WINDOW_HEADER.read(bytes, 0);
    const origin = { lat, lon };
    return isValidPosition(origin)
      ? { payload: { ...header, isFinal: (flags & 1) > 0, origin, waypoints } }
      : null;
  },
};

const acknowledgementCodec: PayloadCodec<Payloads['acknowledgement']> = {
  write(bytes, { commandSequenceNumber, refusal, terminalId }) {
    ACKNOWLEDGEMENT.write(bytes, {
      commandSequenceNumber,
      resultCode: refusal ? REFUSAL_CODES.indexOf(refusal) + 1 : 0,
    });
    bytes.push(...Array.from(terminalId, character => character.charCodeAt(0)));
  },
  read(bytes) {
    if (bytes.length < ACKNOWLEDGEMENT.byteCount) {
      return null;
    }
    const { commandSequenceNumber, resultCode } = ACKNOWLEDGEMENT.read(
      bytes,
      0,
    );
    const refusal = REFUSAL_CODES[resultCode - 1] ?? 'invalidCommand';
    return {
      payload: {
        commandSequenceNumber,
        refusal: resultCode === 0 ? null : refusal,
        terminalId: String.fromCharCode(
          ...bytes.slice(ACKNOWLEDGEMENT.byteCount),
        ),
      },
    };
  },
};

const statusCodec: PayloadCodec<Payloads['status']> = {
  write(bytes, report) {
    STATUS_CODES.write(bytes, {
      flags:
        FIX_TYPES.indexOf(report.fix) |
        (report.engaged ? ENGAGED_FLAG : 0) |
        (report.reverse ? REVERSE_FLAG : 0),
      faultCode: report.fault ? TERMINAL_FAULTS.indexOf(report.fault) + 1 : 0,
      reasonCode: DISENGAGE_REASONS.indexOf(report.disengageReason ?? 'boot'),
    });
    STATUS_VALUES.write(bytes, report);
  },
  read(bytes) {
    if (bytes.length < STATUS_CODES.byteCount + STATUS_VALUES.byteCount) {
      return null;
    }
    const { flags, faultCode, reasonCode } = STATUS_CODES.read(bytes, 0);
    const values = STATUS_VALUES.read(bytes, STATUS_CODES.byteCount);
    if (!isValidPosition(values) || values.headingDeg > 360) {
      return null;
    }
    const engaged = (flags & ENGAGED_FLAG) > 0;
    const fault = TERMINAL_FAULTS[faultCode - 1] ?? 'unknown';
    const disengageReason = DISENGAGE_REASONS[reasonCode] ?? 'fault';
    const payload = Object.assign(values, {
      headingDeg: values.headingDeg % 360,
      fix: FIX_TYPES[flags & FIX_MASK],
      engaged,
      reverse: (flags & REVERSE_FLAG) > 0,
      fault: faultCode === 0 ? null : fault,
      disengageReason: engaged ? null : disengageReason,
    });
    return { payload };
  },
};

export const PAYLOAD_CODECS: {
  [Type in MessageType]: PayloadCodec<Payloads[Type]>;
} = {
  identify: emptyCodec,
  configure: createStructCodec({
    steeringGain: defineUnsigned(2, 1000),
    lookAheadM: defineUnsigned(2, 1000),
    maxSpeedKmh: defineUnsigned(2, 100),
    wheelbaseM: defineUnsigned(2, 1000),
    minTurnRadiusM: defineUnsigned(2, 1000),
    antennaOffsetXM: defineSigned(2, 1000),
    antennaOffsetYM: defineSigned(2, 1000),
    antennaOffsetZM: defineSigned(2, 1000),
    steerCentreDeg: defineSigned(2, 100),
    headingBiasDeg: defineSigned(2, 100),
    leftLimitDeg: defineUnsigned(2, 100),
    rightLimitDeg: defineUnsigned(2, 100),
  }),
  routeWindow: routeWindowCodec,
  engage: createStructCodec({
    engageToken: UINT32,
    routeRevision: UINT32,
    configurationHash: UINT32,
    statusTimeMs: UINT32,
  }),
  disengage: emptyCodec,
  heartbeat: createStructCodec({ engageToken: UINT32, statusTimeMs: UINT32 }),
  acknowledgement: acknowledgementCodec,
  status: statusCodec,
};
