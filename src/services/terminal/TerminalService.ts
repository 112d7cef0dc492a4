import type { Machine, Route } from '@furrowline/contracts';
import type EventEmitter from 'eventemitter3';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/ports/common';
import type {
  LinkErrorCode,
  TerminalAdvertisement,
} from '../../platform/ports/terminalLink';
import type { RouteProgress } from '../../domain/steering/routeWaypoints';
import type { TerminalStatus } from './terminalStatus';

/** `connected` means that a status arrived within the last 3 s. */
export type ConnectionState =
  | 'disconnected'
  | 'connecting'
  | 'connected'
  | 'reconnecting';

export type ConnectionErrorCode = LinkErrorCode | 'unsupportedVersion';

export interface TerminalState {
  /** The terminal that the service is connected or connecting to. */
  terminalId: string | null;
  connectionState: ConnectionState;
  /** Cause of the latest failed connection attempt; null while `connected`. */
  connectionError: ConnectionErrorCode | null;
  /** The latest status; null unless `connected`. */
  status: TerminalStatus | null;
}

export interface TerminalEvents {
  /** Emitted in order and without duplicates, after `store` holds the status. */
  status: (status: TerminalStatus) => void;
}

export interface EngageRequest {
  /** From the status seen at the operator's tap. */
  engageToken: number;
  routeRevision: number;
  configurationHash: number;
}

/** The app's one connection to a terminal. Every promise rejects with `TerminalError`. */
export interface TerminalService {
  store: Omit<StoreApi<TerminalState>, 'setState'>;
  events: Pick<EventEmitter<TerminalEvents>, 'on' | 'off'>;
  scan(
    onAdvertisement: (advertisement: TerminalAdvertisement) => void,
    onError: (code: LinkErrorCode) => void,
  ): Unsubscribe;
  /**
   * Connects to `terminalId`, and reconnects until `disconnect`. Resolves at
   * the first status, or at once when already connected. Rejects after 10 s,
   * while the attempts continue, and at once while another terminal is engaged.
   */
  connect(terminalId: string): Promise<void>;
  disconnect(): void;
  /**
   * Writes the settings, antenna offsets and calibration of `machine`: four
   * attempts of 2 s. The terminal holds them when `status.configurationHash`
   * equals `computeConfigurationHash(machine)`.
   */
  writeConfiguration(machine: Machine): Promise<void>;
  /**
   * Uploads `route` from `start` up to its next `manual` segment or its end,
   * where the terminal disengages with `routeEnd`. Resolves to the new
   * `routeRevision` once the first window is acknowledged; later windows follow
   * the machine by themselves. An engaged terminal switches revision atomically.
   * The terminal locates the machine by searching forwards from 5 m before `start`.
   */
  uploadRoute(route: Route, start: RouteProgress): Promise<number>;
  /**
   * Engages steering, and resolves after emitting the first status with
   * `engaged`. Heartbeats run from this call until `disengage`, a rejection,
   * link loss or a disengagement. At any other time the service disengages a
   * terminal that reports `engaged`.
   */
  engage(request: EngageRequest): Promise<void>;
  /**
   * Stops heartbeats and cancels a pending `engage` synchronously, then sends
   * the command ahead of the queue. Rejects when it is not acknowledged within 2 s.
   */
  disengage(): Promise<void>;
  dispose(): void;
}
