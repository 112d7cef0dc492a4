import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { hashConfiguration } from '../configuration';
import { REFUSAL_CODES } from '../TerminalError';
import { DISENGAGE_REASONS } from '../terminalStatus';
import { computeChecksum, decodeFrame, encodeFrame } from './frames';
import { createPacketDecoder, encodePackets } from './packets';

const configurationHash = 0x77c58914;
const engageToken = 0xdeadbeef;
const origin = { lat: 43.21, lon: 141.72 };
const specification = readFileSync('docs/terminal-protocol.md', 'utf8');

const FRAMES = [
  ['identify', 1, null],
  [
    'configure',
    2,
    {
      steeringGain: 1.2,
      lookAheadM: 3,
      maxSpeedKmh: 6,
      wheelbaseM: 2,
      minTurnRadiusM: 3.5,
      antennaOffsetXM: -0.1,
      antennaOffsetYM: 0.5,
      antennaOffsetZM: 2.5,
      steerCentreDeg: 1.8,
      headingBiasDeg: -1.3,
      leftLimitDeg: 52,
      rightLimitDeg: 50,
    },
  ],
  [
    'routeWindow',
    3,
    {
      routeRevision: 7,
      firstWaypointIndex: 0,
      isFinal: true,
      origin,
      waypoints: [
        { x: 0, y: 0, reverse: false },
        { x: -1.5, y: 100, reverse: true },
      ],
    },
  ],
  [
    'engage',
    4,
    { engageToken, routeRevision: 7, configurationHash, statusTimeMs: 60_000 },
  ],
  ['disengage', 5, null],
  ['heartbeat', 6, { engageToken, statusTimeMs: 60_100 }],
  [
    'acknowledgement',
    1,
    { commandSequenceNumber: 1, refusal: null, terminalId: 'FL-1001' },
  ],
  [
    'status',
    258,
    {
      ...origin,
      fix: 'fixed',
      engaged: true,
      reverse: false,
      fault: null,
      disengageReason: null,
      timeMs: 60_100,
      headingDeg: 359.9,
      speedKmh: 6,
      crossTrackCm: -1.2,
      wheelAngleDeg: -2.5,
      engageToken,
      configurationHash,
      routeRevision: 7,
      waypointIndex: 0,
      edgeDistanceM: 12.345,
    },
  ],
].map(([type, sequenceNumber, payload]) => ({ type, sequenceNumber, payload }));

function getFrame(type) {
  return FRAMES.find(frame => frame.type === type);
}

function readVector(name) {
  const [, hex] = specification.match(
    new RegExp(`^${name}:((\\r?\\n  .+)+)`, 'm'),
  );
  return [...Buffer.from(hex.replace(/\s/g, ''), 'hex')];
}

function appendChecksum(bytes) {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(computeChecksum(bytes));
  return [...bytes, ...checksum];
}

function decodeFrames(packets) {
  return packets.map(createPacketDecoder()).filter(result => result?.type);
}

describe('the specification', () => {
  test.each(FRAMES)('holds the bytes of $type', frame => {
    expect(encodeFrame(frame)).toEqual(readVector(frame.type));
    expect(decodeFrame(readVector(frame.type))).toEqual(frame);
  });

  test('holds the packets, the hash and the codes', () => {
    const packets = encodePackets(getFrame('engage'), 23);
    expect(packets.flatMap(packet => [...packet])).toEqual(
      readVector('engagePackets'),
    );
    expect(hashConfiguration(getFrame('configure').payload)).toBe(
      configurationHash,
    );
    for (const [codes, firstCode] of [
      [REFUSAL_CODES, 1],
      [DISENGAGE_REASONS, 0],
    ]) {
      codes.forEach((name, index) =>
        expect(specification).toMatch(
          new RegExp(`\\| ${index + firstCode} +\\| \`${name}\``),
        ),
      );
    }
  });
});

test('interleaved packets reassemble in any order at any MTU', () => {
  const shuffledPackets = fc
    .oneof(fc.integer({ min: 23, max: 60 }), fc.constantFrom(185, 517))
    .chain(mtu => {
      const packets = FRAMES.flatMap((frame, sequenceNumber) =>
        encodePackets({ ...frame, sequenceNumber }, mtu),
      );
      return fc.tuple(
        fc.constant(mtu),
        fc.shuffledSubarray(packets, { minLength: packets.length }),
      );
    });
  const property = fc.property(shuffledPackets, ([mtu, packets]) => {
    const frames = decodeFrames(packets).sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    );
    expect(packets.every(packet => packet.length <= mtu - 3)).toBe(true);
    expect(frames.map(frame => frame.payload)).toEqual(
      FRAMES.map(frame => frame.payload),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('every flipped bit is detected, and a retransmission repairs it', () => {
  const frame = getFrame('engage');
  const packets = encodePackets(frame, 23);
  packets.forEach((packet, packetIndex) => {
    for (let bitIndex = 0; bitIndex < packet.length * 8; bitIndex += 1) {
      const corrupted = packets.map(original => original.slice());
      corrupted[packetIndex][bitIndex >> 3] ^= 1 << (bitIndex & 7);
      expect(decodeFrames(corrupted)).toEqual([]);
      expect(decodeFrames([...corrupted, ...packets])).toEqual([frame]);
    }
  });
});

test('random packets never crash the decoder, form a frame or block a later one', () => {
  const frame = getFrame('status');
  // Small header values make fragments collide with each other and with the frame.
  const packet = fc
    .tuple(
      fc.nat(3),
      fc.constantFrom(0, 1, 2, 0x80, 0x81, 0x82, 0xff),
      fc.uint8Array({ maxLength: 60, size: 'max' }),
    )
    .map(([frameId, index, bytes]) => Uint8Array.of(frameId, index, ...bytes));
  const property = fc.property(
    fc.array(fc.oneof(packet, fc.uint8Array()), { maxLength: 40, size: 'max' }),
    packets => {
      expect(decodeFrames([...packets, ...encodePackets(frame, 23)])).toEqual([
        frame,
      ]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a random payload with a valid checksum is malformed or encodes again', () => {
  const property = fc.property(
    fc.constantFrom(0, 1, 2, 3, 4, 5, 6, 0x81, 0x82),
    fc.uint8Array({ maxLength: 80, size: 'max' }),
    (typeCode, payload) => {
      const result = decodeFrame(
        appendChecksum([1, typeCode, 0, 0, 0, 0, ...payload]),
      );
      expect(result).toEqual(
        result.type ? decodeFrame(encodeFrame(result)) : 'malformed',
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('another protocol version is reported', () => {
  expect(decodeFrame(appendChecksum([2, 1, 0, 0, 0, 0]))).toBe(
    'unsupportedVersion',
  );
});

test.each([NaN, -1, 66])('steeringGain %d is never encoded', steeringGain => {
  const frame = getFrame('configure');
  expect(() =>
    encodeFrame({ ...frame, payload: { ...frame.payload, steeringGain } }),
  ).toThrow('steeringGain must be within 0..65.535');
});
