import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../platform/ports/common';
import type { TerminalLink } from '../../platform/ports/terminalLink';
import { buildConfiguration } from './configuration';
import { startConnector, type Connector } from './connector';
import type { StatusReport } from './protocol/messages';
import { createRouteUploader } from './routeUploader';
import { createScanner } from './scanner';
import { createSteeringSupervisor } from './steeringSupervisor';
import { TerminalClient } from './TerminalClient';
import { TerminalError } from './TerminalError';
import { TerminalLimits } from './terminalLimits';
import type {
  TerminalEvents,
  TerminalService,
  TerminalState,
} from './TerminalService';
import { waitForConnection } from './waitForConnection';
import { createWatchdog } from './watchdog';

const DISCONNECTED_STATE: TerminalState = {
  terminalId: null,
  connectionState: 'disconnected',
  connectionError: null,
  status: null,
};

export function createTerminalService({
  link,
  clock,
}: {
  link: TerminalLink;
  clock: Clock;
}): TerminalService {
  const store = createStore(() => DISCONNECTED_STATE);
  const events = new EventEmitter<TerminalEvents>();
  const client = new TerminalClient(clock);
  const scanner = createScanner(link);
  const uploader = createRouteUploader(client);
  const supervisor = createSteeringSupervisor(client, clock);
  const watchdog = createWatchdog(clock, TerminalLimits.linkTimeoutMs, () => {
    connector?.dropConnection();
    resetLink({ connectionState: 'reconnecting' });
  });
  let connector: Connector | null = null;

  function resetLink(changes: Partial<TerminalState>): void {
    watchdog.stop();
    supervisor.handleLinkLoss();
    uploader.reset();
    client.cancelCommands('notConnected');
    store.setState({ ...changes, status: null });
  }

  function handleReport(terminalId: string, report: StatusReport): void {
    if (watchdog.isOverdue()) {
      // The connection evidently works, so the next report restores the state.
      resetLink({ connectionState: 'reconnecting' });
      watchdog.restart();
      return;
    }
    watchdog.restart();
    supervisor.handleReport(report);
    uploader.handleReport(report);
    const routeProgress = uploader.getProgress(report);
    const status = Object.assign(report, { terminalId, routeProgress });
    store.setState({
      connectionState: 'connected',
      connectionError: null,
      status,
    });
    events.emit('status', status);
  }

  function selectTerminal(terminalId: string): void {
    connector?.stop();
    connector = startConnector({
      terminalId,
      link,
      scanner,
      client,
      clock,
      onReport: report => handleReport(terminalId, report),
      onError(connectionError) {
        if (!store.getState().status) {
          store.setState({ connectionError });
        }
      },
    });
    resetLink({
      terminalId,
      connectionState: 'connecting',
      connectionError: null,
    });
  }

  function disconnect(): void {
    connector?.stop();
    connector = null;
    resetLink(DISCONNECTED_STATE);
  }

  return {
    store,
    events,
    scan: scanner.scan,
    async connect(terminalId) {
      const state = store.getState();
      if (state.terminalId === terminalId) {
        connector?.retryNow();
      } else if (state.status?.engaged) {
        throw new TerminalError('connect', 'engaged');
      } else {
        selectTerminal(terminalId);
      }
      await waitForConnection(store, clock, terminalId);
    },
    disconnect,
    async writeConfiguration(machine) {
      if (store.getState().status?.terminalId !== machine.terminalId) {
        throw new TerminalError('writeConfiguration', 'notConnected');
      }
      await client.sendCommand('configure', buildConfiguration(machine));
    },
    async uploadRoute(route, start) {
      if (!store.getState().status) {
        throw new TerminalError('uploadRoute', 'notConnected');
      }
      return uploader.uploadRoute(route, start);
    },
    engage: supervisor.engage,
    disengage: supervisor.disengage,
    dispose() {
      events.removeAllListeners();
      disconnect();
    },
  };
}
