import type { Clock } from '../../src/platform/ports/common';
import {
  LinkError,
  type TerminalConnection,
} from '../../src/platform/ports/terminalLink';
import type { StatusReport } from '../../src/services/terminal/protocol/messages';
import type { ProtocolServer } from './protocolServer';
import type { Random } from './random';

/** Android reports a silent link as disconnected after this long at the earliest. */
const SUPERVISION_TIMEOUT_MS = 5000;

/** Rates are probabilities per packet, in each direction. */
export interface LinkConditions {
  /** Applies from the next connection. */
  mtu: number;
  writeLatencyMs: number;
  lossRate: number;
  duplicateRate: number;
  corruptRate: number;
  delayRate: number;
  maxDelayMs: number;
}

export const DEFAULT_LINK_CONDITIONS: LinkConditions = {
  mtu: 185,
  writeLatencyMs: 0,
  lossRate: 0,
  duplicateRate: 0,
  corruptRate: 0,
  delayRate: 0,
  maxDelayMs: 1000,
};

type PacketListener = (packet: Uint8Array) => void;

/** The Bluetooth channel of one terminal, which holds one connection at a time. */
export interface Radio {
  conditions: LinkConditions;
  isReachable(): boolean;
  isConnected(): boolean;
  openConnection(): TerminalConnection;
  /** Ends the connection with a disconnect event. */
  closeConnection(): void;
  /** Silences both directions for `durationMs`, as when out of range. */
  dropLink(durationMs: number): void;
  sendReport(report: StatusReport): void;
}

interface ConnectionState {
  server?: ProtocolServer;
  onBytes?: PacketListener;
  onDisconnect?: () => void;
}

export function createRadio(
  clock: Clock,
  { nextUniform }: Random,
  createServer: (mtu: number, sendPacket: PacketListener) => ProtocolServer,
): Radio {
  const conditions = { ...DEFAULT_LINK_CONDITIONS };
  let current: ConnectionState | null = null;
  let silenceEndTimeMs = 0;

  function isReachable(): boolean {
    return clock.getMonotonicTimeMs() >= silenceEndTimeMs;
  }

  function sampleEvent(rate: number): boolean {
    return rate > 0 && nextUniform() < rate;
  }

  function flipRandomBit(packet: Uint8Array): Uint8Array {
    const bitIndex = Math.floor(nextUniform() * packet.length * 8);
    const corrupted = packet.slice();
    corrupted[bitIndex >> 3] ^= 1 << (bitIndex & 7);
    return corrupted;
  }

  function transmitPacket(packet: Uint8Array, deliver: PacketListener): void {
    if (!isReachable() || sampleEvent(conditions.lossRate)) {
      return;
    }
    const copyCount = sampleEvent(conditions.duplicateRate) ? 2 : 1;
    for (let index = 0; index < copyCount; index += 1) {
      const copy = sampleEvent(conditions.corruptRate)
        ? flipRandomBit(packet)
        : packet;
      if (sampleEvent(conditions.delayRate)) {
        clock.setTimeout(
          () => isReachable() && deliver(copy),
          nextUniform() * conditions.maxDelayMs,
        );
      } else {
        deliver(copy);
      }
    }
  }

  function closeConnection(): void {
    const onDisconnect = current?.onDisconnect;
    current = null;
    onDisconnect?.();
  }

  function openConnection(): TerminalConnection {
    closeConnection();
    const state: ConnectionState = {};
    const deliverToApp: PacketListener = packet =>
      current === state && state.onBytes?.(packet);
    const deliverToTerminal: PacketListener = packet =>
      current === state && state.server?.receivePacket(packet);
    state.server = createServer(conditions.mtu, packet =>
      transmitPacket(packet, deliverToApp),
    );
    current = state;

    return {
      mtu: conditions.mtu,
      async write(packet) {
        await (conditions.writeLatencyMs > 0 &&
          new Promise<void>(resolve =>
            clock.setTimeout(resolve, conditions.writeLatencyMs),
          ));
        if (current !== state) {
          throw new LinkError('unreachable');
        }
        transmitPacket(packet, deliverToTerminal);
      },
      subscribe(onBytes, onDisconnect) {
        Object.assign(state, { onBytes, onDisconnect });
        return () => {
          state.onBytes = undefined;
          state.onDisconnect = undefined;
        };
      },
      async disconnect() {
        if (current === state) {
          current = null;
        }
      },
    };
  }

  return {
    conditions,
    isReachable,
    isConnected: () => current !== null,
    openConnection,
    closeConnection,
    dropLink(durationMs) {
      silenceEndTimeMs = clock.getMonotonicTimeMs() + durationMs;
      if (durationMs > SUPERVISION_TIMEOUT_MS) {
        clock.setTimeout(
          () => isReachable() || closeConnection(),
          SUPERVISION_TIMEOUT_MS,
        );
      }
    },
    sendReport: report => current?.server?.sendReport(report),
  };
}
