import type { TerminalConnection } from '../../platform/ports/terminalLink';
import type { Frame, MessageType } from './protocol/messages';
import { encodePackets } from './protocol/packets';

/** Highest priority first. */
const PRIORITY_ORDER: readonly MessageType[] = [
  'disengage',
  'identify',
  'engage',
  'heartbeat',
  'configure',
  'routeWindow',
];

interface QueueEntry {
  frame: Frame;
  priority: number;
  packets: Uint8Array[];
}

export interface FrameQueue {
  /** Queues `frame` unless it is queued already. It preempts a frame of lower priority between two packets. */
  enqueue(frame: Frame): void;
  /** Discards the unwritten packets of the frames that match `predicate`. */
  remove(predicate: (frame: Frame) => boolean): void;
}

/** Creates the queue that writes to `connection`, one packet at a time. */
export function createFrameQueue(connection: TerminalConnection): FrameQueue {
  let entries: QueueEntry[] = [];
  let isWriting = false;

  function writeNextPacket(): void {
    isWriting = entries.length > 0;
    if (isWriting) {
      const { packets } = entries[0];
      const packet = packets.shift()!;
      if (packets.length === 0) {
        entries.shift();
      }
      // A failed write is a lost packet, which retransmission covers.
      connection.write(packet).then(writeNextPacket, writeNextPacket);
    }
  }

  return {
    enqueue(frame) {
      if (entries.some(entry => entry.frame === frame)) {
        return;
      }
      entries.push({
        frame,
        priority: PRIORITY_ORDER.indexOf(frame.type),
        packets: encodePackets(frame, connection.mtu),
      });
      entries.sort(
        (first, second) =>
          first.priority - second.priority ||
          first.frame.sequenceNumber - second.frame.sequenceNumber,
      );
      if (!isWriting) {
        writeNextPacket();
      }
    },
    remove(predicate) {
      entries = entries.filter(entry => !predicate(entry.frame));
    },
  };
}
