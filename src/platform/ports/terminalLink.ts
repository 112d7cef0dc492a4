import type { Unsubscribe } from './common';

export type LinkErrorCode =
  | 'bluetoothOff'
  | 'bluetoothDenied'
  | 'locationOff'
  | 'bondingRequired'
  | 'unreachable';

export class LinkError extends Error {
  readonly code: LinkErrorCode;

  constructor(code: LinkErrorCode) {
    super(`Terminal link failed with code ${code}`);
    this.name = 'LinkError';
    this.code = code;
  }
}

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
  /** Never rejects. */
  disconnect(): Promise<void>;
}

/** Carries bytes to and from a terminal. Framing belongs to `TerminalClient`. No listener is called synchronously. */
export interface TerminalLink {
  scan(
    onAdvertisement: (advertisement: TerminalAdvertisement) => void,
    onError: (code: LinkErrorCode) => void,
  ): Unsubscribe;
  /** Rejects with `LinkError`. */
  connect(deviceId: string): Promise<TerminalConnection>;
}
