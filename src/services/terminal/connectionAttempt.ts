import type { Clock, Unsubscribe } from '../../platform/ports/common';
import type {
  LinkError,
  TerminalConnection,
  TerminalLink,
} from '../../platform/ports/terminalLink';
import type { StatusReport } from './protocol/messages';
import type { Scanner } from './scanner';
import type { TerminalClient } from './TerminalClient';
import type { ConnectionErrorCode } from './TerminalService';

const SCAN_TIMEOUT_MS = 8000;
const FIRST_REPORT_TIMEOUT_MS = 5000;

export interface ConnectionOptions {
  terminalId: string;
  link: TerminalLink;
  scanner: Scanner;
  client: TerminalClient;
  clock: Clock;
  /** Called only after the terminal has identified itself as `terminalId`. */
  onReport(report: StatusReport): void;
  onError(code: ConnectionErrorCode): void;
}

/**
 * Scans unless `knownDeviceId` is given, connects and identifies the terminal.
 * The attempt lasts until its one `onError` call, or until the returned function closes it.
 */
export function startConnectionAttempt(
  options: ConnectionOptions,
  knownDeviceId: string | undefined,
): Unsubscribe {
  const { terminalId, link, scanner, client, clock } = options;
  let cleanups: Unsubscribe[] = [];
  let isClosed = false;

  function runCleanups(): void {
    cleanups.forEach(cleanup => cleanup());
    cleanups = [];
  }

  function closeAttempt(): void {
    isClosed = true;
    runCleanups();
  }

  function failAttempt(code: ConnectionErrorCode = 'unreachable'): void {
    if (!isClosed) {
      closeAttempt();
      options.onError(code);
    }
  }

  function identifyTerminal(connection: TerminalConnection): void {
    if (isClosed) {
      void connection.disconnect();
      return;
    }
    let isIdentified = false;
    const cancelTimeout = clock.setTimeout(
      () => failAttempt(),
      FIRST_REPORT_TIMEOUT_MS,
    );
    const detachConnection = client.attachConnection(connection, {
      onReport(report) {
        if (isIdentified) {
          cancelTimeout();
          options.onReport(report);
        }
      },
      onUnsupportedVersion: () => failAttempt('unsupportedVersion'),
      onDisconnect: () => failAttempt(),
    });
    cleanups.push(cancelTimeout, detachConnection, () => {
      client.cancelCommands('cancelled', 'identify');
      void connection.disconnect();
    });
    client.sendCommand('identify', null).then(
      acknowledgement => {
        isIdentified = acknowledgement.terminalId === terminalId;
        if (!isIdentified) {
          failAttempt();
        }
      },
      () => failAttempt(),
    );
  }

  function connectDevice(deviceId: string): void {
    link
      .connect(deviceId)
      .then(identifyTerminal, (error: LinkError) => failAttempt(error.code));
  }

  if (knownDeviceId) {
    connectDevice(knownDeviceId);
  } else {
    cleanups.push(
      clock.setTimeout(() => failAttempt(), SCAN_TIMEOUT_MS),
      scanner.scan(advertisement => {
        if (advertisement.terminalId === terminalId) {
          runCleanups();
          connectDevice(advertisement.deviceId);
        }
      }, failAttempt),
    );
  }
  return closeAttempt;
}
