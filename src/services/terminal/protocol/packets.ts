import { decodeFrame, encodeFrame, type FrameErrorCode } from './frames';
import type { Frame, MessageType } from './messages';

const ATT_HEADER_BYTE_COUNT = 3;
const MAX_ATTRIBUTE_BYTE_COUNT = 512;
const PACKET_HEADER_BYTE_COUNT = 2;
const LAST_FRAGMENT_FLAG = 0x80;
const FRAGMENT_INDEX_MASK = 0x7f;
const FRAME_ID_COUNT = 256;

/** Encodes `frame` as the packets that a link with ATT MTU `mtu` carries. */
export function encodePackets<Type extends MessageType>(
  frame: Frame<Type>,
  mtu: number,
): Uint8Array[] {
  const bytes = encodeFrame(frame);
  const capacity =
    Math.min(mtu - ATT_HEADER_BYTE_COUNT, MAX_ATTRIBUTE_BYTE_COUNT) -
    PACKET_HEADER_BYTE_COUNT;
  const packets: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += capacity) {
    const fragment = bytes.slice(offset, offset + capacity);
    const isLast = offset + capacity >= bytes.length;
    const packet = new Uint8Array(PACKET_HEADER_BYTE_COUNT + fragment.length);
    packet[0] = frame.sequenceNumber % FRAME_ID_COUNT;
    packet[1] = packets.length | (isLast ? LAST_FRAGMENT_FLAG : 0);
    packet.set(fragment, PACKET_HEADER_BYTE_COUNT);
    packets.push(packet);
  }
  return packets;
}

/** Returns the frame bytes in `packets`, or null while a fragment is missing. */
function joinFragments(
  packets: readonly (Uint8Array | undefined)[],
): number[] | null {
  const bytes: number[] = [];
  for (const packet of packets) {
    if (!packet) {
      return null;
    }
    for (let index = PACKET_HEADER_BYTE_COUNT; index < packet.length; index++) {
      bytes.push(packet[index]);
    }
    if (packet[1] & LAST_FRAGMENT_FLAG) {
      return bytes;
    }
  }
  return null;
}

/** Takes one packet, and returns the frame that it completes, an error, or null. */
export type PacketDecoder = (
  packet: Uint8Array,
) => Frame | FrameErrorCode | null;

/**
 * Creates the decoder of one direction of one connection. Packets may arrive
 * interleaved or out of order, and a retransmission fills earlier gaps.
 */
export function createPacketDecoder(): PacketDecoder {
  const packetsByFrameId = new Map<number, (Uint8Array | undefined)[]>();

  return packet => {
    if (packet.length <= PACKET_HEADER_BYTE_COUNT) {
      return 'malformed';
    }
    const frameId = packet[0];
    const packets = packetsByFrameId.get(frameId) ?? [];
    packets[packet[1] & FRAGMENT_INDEX_MASK] = packet;
    packetsByFrameId.set(frameId, packets);
    packetsByFrameId.delete((frameId + FRAME_ID_COUNT / 2) % FRAME_ID_COUNT);

    const bytes = joinFragments(packets);
    const result = bytes && decodeFrame(bytes);
    if (result && result !== 'checksum') {
      packetsByFrameId.delete(frameId);
    }
    return result;
  };
}
