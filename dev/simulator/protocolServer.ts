import type {
  CommandType,
  Frame,
  Payloads,
  StatusReport,
} from '../../src/services/terminal/protocol/messages';
import {
  createPacketDecoder,
  encodePackets,
} from '../../src/services/terminal/protocol/packets';
import type { RefusalCode } from '../../src/services/terminal/TerminalError';
import type { Firmware } from './Firmware';

/** `refuse` and `ignore` spare `identify`, and `refuse` spares `disengage` too. */
export type CommandMode = 'acknowledge' | 'refuse' | 'ignore';

/** The terminal's end of one connection. */
export interface ProtocolServer {
  receivePacket(packet: Uint8Array): void;
  sendReport(report: StatusReport): void;
}

interface ProtocolServerOptions {
  terminalId: string;
  firmware: Firmware;
  mtu: number;
  getCommandMode(): CommandMode;
  sendPacket(packet: Uint8Array): void;
  onFrame(frame: Frame): void;
}

export function createProtocolServer({
  terminalId,
  firmware,
  mtu,
  getCommandMode,
  sendPacket,
  onFrame,
}: ProtocolServerOptions): ProtocolServer {
  const decodePacket = createPacketDecoder();
  const lastResults = new Map<CommandType, Payloads['acknowledgement']>();
  let sequenceNumber = 0;

  function sendMessage<Type extends 'acknowledgement' | 'status'>(
    type: Type,
    payload: Payloads[Type],
  ): void {
    sequenceNumber += 1;
    encodePackets<Type>({ type, sequenceNumber, payload }, mtu).forEach(
      sendPacket,
    );
  }

  function executeCommand(frame: Frame<CommandType>): RefusalCode | null {
    const isRefusable = frame.type !== 'identify' && frame.type !== 'disengage';
    return isRefusable && getCommandMode() === 'refuse'
      ? 'invalidCommand'
      : firmware.executeCommand(frame);
  }

  function handleCommand(frame: Frame<CommandType>): void {
    const commandSequenceNumber = frame.sequenceNumber;
    let result = lastResults.get(frame.type);
    if (!result || commandSequenceNumber > result.commandSequenceNumber) {
      result = {
        commandSequenceNumber,
        refusal: executeCommand(frame),
        terminalId: frame.type === 'identify' ? terminalId : '',
      };
      lastResults.set(frame.type, result);
    }
    if (
      commandSequenceNumber === result.commandSequenceNumber ||
      frame.type === 'disengage'
    ) {
      sendMessage('acknowledgement', { ...result, commandSequenceNumber });
    }
  }

  return {
    receivePacket(packet) {
      const frame = decodePacket(packet);
      if (frame === null || typeof frame === 'string') {
        return;
      }
      onFrame(frame);
      if (frame.type === 'heartbeat') {
        firmware.handleHeartbeat(frame.payload);
      } else if (
        frame.type !== 'status' &&
        frame.type !== 'acknowledgement' &&
        (frame.type === 'identify' || getCommandMode() !== 'ignore')
      ) {
        handleCommand(frame);
      }
    },
    sendReport: report => sendMessage('status', report),
  };
}
