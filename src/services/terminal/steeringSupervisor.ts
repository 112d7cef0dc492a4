import type { Clock, Unsubscribe } from '../../platform/ports/common';
import type { StatusReport } from './protocol/messages';
import type { TerminalClient } from './TerminalClient';
import {
  ignoreTerminalError,
  TerminalError,
  type TerminalErrorCode,
} from './TerminalError';
import { TerminalLimits } from './terminalLimits';
import type { EngageRequest } from './TerminalService';

const HEARTBEAT_INTERVAL_MS = 200;

/** The steering that one tap asked for. Heartbeats are sent only while one exists. */
interface Engagement {
  engageToken: number;
  lastHeartbeatTimeMs: number;
  cancelExpiry: Unsubscribe;
  isConfirmed: boolean;
  resolve(): void;
  reject(error: TerminalError): void;
}

export interface SteeringSupervisor {
  engage(request: EngageRequest): Promise<void>;
  disengage(): Promise<void>;
  handleReport(report: StatusReport): void;
  handleLinkLoss(): void;
}

/** Keeps the terminal engaged for exactly as long as an operator's tap authorises it. */
export function createSteeringSupervisor(
  client: TerminalClient,
  clock: Clock,
): SteeringSupervisor {
  let engagement: Engagement | null = null;
  let lastReport: StatusReport | null = null;
  /** A token that must never engage again, although the terminal may still accept it. */
  let revokedToken: number | null = null;

  function endEngagement(code: TerminalErrorCode): void {
    engagement?.cancelExpiry();
    engagement?.reject(new TerminalError('engage', code));
    engagement = null;
    client.cancelHeartbeat();
    client.cancelCommands(code, 'engage');
  }

  async function disengage(): Promise<void> {
    endEngagement('cancelled');
    if (!lastReport) {
      throw new TerminalError('disengage', 'notConnected');
    }
    revokedToken = lastReport.engageToken;
    await client.sendCommand('disengage', null);
  }

  function expireEngagement(): void {
    endEngagement('timeout');
    disengage().catch(ignoreTerminalError);
  }

  function startEngagement(
    request: EngageRequest,
    statusTimeMs: number,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      const newEngagement: Engagement = {
        engageToken: request.engageToken,
        lastHeartbeatTimeMs: statusTimeMs,
        cancelExpiry: clock.setTimeout(
          expireEngagement,
          TerminalLimits.engageExpiryMs,
        ),
        isConfirmed: false,
        resolve,
        reject,
      };
      engagement = newEngagement;
      client
        .sendCommand('engage', { ...request, statusTimeMs })
        .catch((error: TerminalError) => {
          if (engagement === newEngagement && !engagement.isConfirmed) {
            endEngagement(error.code);
          }
        });
    });
  }

  function sustainEngagement(current: Engagement, statusTimeMs: number): void {
    if (!current.isConfirmed) {
      current.isConfirmed = true;
      current.cancelExpiry();
      current.resolve();
      client.cancelCommands('cancelled', 'engage');
    }
    if (statusTimeMs - current.lastHeartbeatTimeMs >= HEARTBEAT_INTERVAL_MS) {
      current.lastHeartbeatTimeMs = statusTimeMs;
      client.sendHeartbeat({ engageToken: current.engageToken, statusTimeMs });
    }
  }

  return {
    async engage(request) {
      if (!lastReport) {
        throw new TerminalError('engage', 'notConnected');
      }
      if (engagement || lastReport.engaged) {
        throw new TerminalError('engage', 'engaged');
      }
      if (request.engageToken === revokedToken) {
        throw new TerminalError('engage', 'staleToken');
      }
      await startEngagement(request, lastReport.timeMs);
    },
    disengage,
    handleReport(report) {
      lastReport = report;
      if (engagement && engagement.engageToken !== report.engageToken) {
        endEngagement('staleToken');
      }
      if (engagement && report.engaged) {
        sustainEngagement(engagement, report.timeMs);
      } else if (
        (report.engaged || report.engageToken === revokedToken) &&
        !client.hasPendingCommand('disengage')
      ) {
        disengage().catch(ignoreTerminalError);
      }
    },
    handleLinkLoss() {
      revokedToken = engagement?.engageToken ?? revokedToken;
      lastReport = null;
      endEngagement('notConnected');
    },
  };
}
