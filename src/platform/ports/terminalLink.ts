import type { Unsubscribe } from './common';

export interface TerminalAdvertisement {
  /** Bluetooth device id, which differs from phone to phone. */
  deviceId: string;
  terminalId: string;
  rssiDbm: number;
}

export interface TerminalConnection {
  /** Negotiated ATT MTU. A write or notification carries at most `mtu - 3` bytes. */
  mtu: number;
  write(bytes: Uint8Array): Promise<void>;
  subscribe(
    onBytes: (bytes: Uint8Array) => void,
    onDisconnect: () => void,
  ): Unsubscribe;
  disconnect(): Promise<void>;
}

/** Carries bytes to and from a terminal. Framing belongs to `TerminalClient`. */
export interface TerminalLink {
  scan(
    onAdvertisement: (advertisement: TerminalAdvertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  connect(deviceId: string): Promise<TerminalConnection>;
}
