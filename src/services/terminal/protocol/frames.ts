import CRC32 from 'crc-32';
import type { Frame, MessageType } from './messages';
import { PAYLOAD_CODECS } from './payloads';
import { defineStruct, defineUnsigned } from './struct';

const PROTOCOL_VERSION = 1;

const TYPE_CODES: Record<MessageType, number> = {
  identify: 0x01,
  configure: 0x02,
  routeWindow: 0x03,
  engage: 0x04,
  disengage: 0x05,
  heartbeat: 0x06,
  acknowledgement: 0x81,
  status: 0x82,
};
const TYPES_BY_CODE = new Map(
  Object.entries(TYPE_CODES).map(([type, code]) => [code, type as MessageType]),
);

const HEADER = defineStruct({
  version: defineUnsigned(1),
  typeCode: defineUnsigned(1),
  sequenceNumber: defineUnsigned(4),
});
const TRAILER = defineStruct({ checksum: defineUnsigned(4) });

export type FrameErrorCode = 'checksum' | 'unsupportedVersion' | 'malformed';

export function computeChecksum(bytes: number[]): number {
  return CRC32.buf(bytes) >>> 0;
}

export function encodeFrame<Type extends MessageType>({
  type,
  sequenceNumber,
  payload,
}: Frame<Type>): number[] {
  const bytes: number[] = [];
  HEADER.write(bytes, {
    version: PROTOCOL_VERSION,
    typeCode: TYPE_CODES[type],
    sequenceNumber,
  });
  PAYLOAD_CODECS[type].write(bytes, payload);
  TRAILER.write(bytes, { checksum: computeChecksum(bytes) });
  return bytes;
}

/** Decodes `bytes`, or returns why they are not a frame. Never throws. */
export function decodeFrame(bytes: readonly number[]): Frame | FrameErrorCode {
  const trailerOffset = bytes.length - TRAILER.byteCount;
  if (
    trailerOffset < HEADER.byteCount ||
    TRAILER.read(bytes, trailerOffset).checksum !==
      computeChecksum(bytes.slice(0, trailerOffset))
  ) {
    return 'checksum';
  }
  const { version, typeCode, sequenceNumber } = HEADER.read(bytes, 0);
  if (version !== PROTOCOL_VERSION) {
    return 'unsupportedVersion';
  }
  const type = TYPES_BY_CODE.get(typeCode);
  const result =
    type &&
    PAYLOAD_CODECS[type].read(bytes.slice(HEADER.byteCount, trailerOffset));
  return result
    ? ({ type, sequenceNumber, payload: result.payload } as Frame)
    : 'malformed';
}
