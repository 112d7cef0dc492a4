import type { Clock, Unsubscribe } from '../../platform/ports/common';
import type { TerminalConnection } from '../../platform/ports/terminalLink';
import { createFrameQueue, type FrameQueue } from './frameQueue';
import type {
  CommandType,
  Frame,
  Payloads,
  StatusReport,
} from './protocol/messages';
import { createPacketDecoder } from './protocol/packets';
import { TerminalError, type TerminalErrorCode } from './TerminalError';
import { TerminalLimits } from './terminalLimits';

type Acknowledgement = Payloads['acknowledgement'];

const RETRY_POLICIES: Record<
  CommandType,
  { attemptCount: number; timeoutMs: number }
> = {
  identify: { attemptCount: 8, timeoutMs: 500 },
  configure: {
    attemptCount: TerminalLimits.attemptCount,
    timeoutMs: TerminalLimits.acknowledgementTimeoutMs,
  },
  routeWindow: { attemptCount: 10, timeoutMs: 800 },
  engage: { attemptCount: 5, timeoutMs: 400 },
  disengage: { attemptCount: 8, timeoutMs: 250 },
};

interface PendingCommand {
  frame: Frame;
  cancelTimeout?: Unsubscribe;
  resolve(acknowledgement: Acknowledgement): void;
  reject(error: TerminalError): void;
}

export interface ConnectionListeners {
  /** Called in the order of `timeMs`: late and duplicated reports are dropped. */
  onReport(report: StatusReport): void;
  onUnsupportedVersion(): void;
  onDisconnect(): void;
}

/** Frames, acknowledges and retransmits messages. Pending commands carry over to the next connection. */
export class TerminalClient {
  private readonly clock: Clock;
  private readonly pendingCommands = new Map<number, PendingCommand>();
  private queue: FrameQueue | null = null;
  private lastSequenceNumber = 0;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Uses `connection` until the returned function is called. */
  attachConnection(
    connection: TerminalConnection,
    listeners: ConnectionListeners,
  ): Unsubscribe {
    const decodePacket = createPacketDecoder();
    const queue = createFrameQueue(connection);
    let lastReportTimeMs = -1;
    this.queue = queue;

    const unsubscribe = connection.subscribe(packet => {
      const frame = decodePacket(packet);
      if (frame === 'unsupportedVersion') {
        listeners.onUnsupportedVersion();
      }
      if (frame === null || typeof frame === 'string') {
        return;
      }
      if (frame.type === 'acknowledgement') {
        this.handleAcknowledgement(frame.payload);
      } else if (
        frame.type === 'status' &&
        frame.payload.timeMs > lastReportTimeMs
      ) {
        lastReportTimeMs = frame.payload.timeMs;
        listeners.onReport(frame.payload);
      }
    }, listeners.onDisconnect);

    return () => {
      unsubscribe();
      queue.remove(() => true);
      if (this.queue === queue) {
        this.queue = null;
      }
    };
  }

  /** Sends a command, which supersedes a pending one of its type unless that type is `disengage`. */
  sendCommand<Type extends CommandType>(
    type: Type,
    payload: Payloads[Type],
  ): Promise<Acknowledgement> {
    if (type !== 'disengage') {
      this.cancelCommands('cancelled', type);
    }
    const sequenceNumber = ++this.lastSequenceNumber;
    const frame = { type, sequenceNumber, payload } as Frame;
    const { attemptCount, timeoutMs } = RETRY_POLICIES[type];

    return new Promise((resolve, reject) => {
      const command: PendingCommand = { frame, resolve, reject };
      const transmit = (attemptIndex: number): void => {
        if (attemptIndex === attemptCount) {
          this.rejectCommand(command, 'timeout');
          return;
        }
        this.queue?.enqueue(frame);
        command.cancelTimeout = this.clock.setTimeout(
          () => transmit(attemptIndex + 1),
          timeoutMs,
        );
      };
      transmit(0);
      this.pendingCommands.set(sequenceNumber, command);
    });
  }

  /** Sends a heartbeat, which replaces one that is still queued. */
  sendHeartbeat(payload: Payloads['heartbeat']): void {
    this.cancelHeartbeat();
    this.queue?.enqueue({
      type: 'heartbeat',
      sequenceNumber: ++this.lastSequenceNumber,
      payload,
    });
  }

  cancelHeartbeat(): void {
    this.queue?.remove(frame => frame.type === 'heartbeat');
  }

  hasPendingCommand(type: CommandType): boolean {
    return [...this.pendingCommands.values()].some(
      command => command.frame.type === type,
    );
  }

  /** Rejects the pending commands of `type`, or all of them, with `code`. */
  cancelCommands(code: TerminalErrorCode, type?: CommandType): void {
    for (const command of this.pendingCommands.values()) {
      if (!type || command.frame.type === type) {
        this.rejectCommand(command, code);
      }
    }
  }

  private handleAcknowledgement(acknowledgement: Acknowledgement): void {
    const command = this.pendingCommands.get(
      acknowledgement.commandSequenceNumber,
    );
    if (command && acknowledgement.refusal) {
      this.rejectCommand(command, acknowledgement.refusal);
    } else if (command) {
      this.removeCommand(command);
      command.resolve(acknowledgement);
    }
  }

  private rejectCommand(
    command: PendingCommand,
    code: TerminalErrorCode,
  ): void {
    this.removeCommand(command);
    command.reject(new TerminalError(command.frame.type, code));
  }

  private removeCommand(command: PendingCommand): void {
    command.cancelTimeout?.();
    this.pendingCommands.delete(command.frame.sequenceNumber);
    this.queue?.remove(frame => frame === command.frame);
  }
}
