import type { Machine } from '@furrowline/contracts';
import type { Clock, Unsubscribe } from '../../platform/ports/common';
import type { Permissions } from '../../platform/ports/device';
import { ignoreTerminalError } from '../terminal/TerminalError';
import type { TerminalService } from '../terminal/TerminalService';
import {
  isSteerableFix,
  type TerminalStatus,
} from '../terminal/terminalStatus';

// A fix beside trees changes several times a second; its warnings are held so that they stay steady.
const FIX_DEGRADED_HOLD_MS = 5000;
const FIX_LOST_HOLD_MS = 1000;
/** Well beyond the heartbeat timeout, after which the terminal has disengaged by itself. */
const UNCONFIRMED_HOLD_MS = 15_000;

export interface TerminalMonitorDependencies {
  terminal: TerminalService;
  permissions: Pick<Permissions, 'requestPermission'>;
  clock: Clock;
}

/** What a job knows about its own terminal, while the service may be connected to another. */
export class TerminalMonitor {
  isBluetoothPermitted = true;
  isDisengageUnconfirmed = false;
  /** Resolves when the latest disengage command is acknowledged or has failed. */
  pendingDisengagement = Promise.resolve();

  private terminalId: string | null = null;
  private degradedFixTimeMs = -Infinity;
  private lostFixTimeMs = -Infinity;
  private isAwaitingDisengagement = false;
  /** A status with this token precedes the disengage command, and an engage command may still follow it. */
  private revokedToken: number | undefined;
  private cancelUnconfirmedHold: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: TerminalMonitorDependencies,
    private readonly onChange: () => void,
  ) {}

  selectMachine(machine: Machine | null): void {
    this.terminalId = machine && machine.terminalId;
  }

  getStatus(): TerminalStatus | null {
    const { status } = this.dependencies.terminal.store.getState();
    return status?.terminalId === this.terminalId ? status : null;
  }

  isFixDegraded(): boolean {
    return this.getTimeMs() - this.degradedFixTimeMs < FIX_DEGRADED_HOLD_MS;
  }

  wasFixJustLost(): boolean {
    return this.getTimeMs() - this.lostFixTimeMs < FIX_LOST_HOLD_MS;
  }

  /** Asks for Bluetooth and starts connecting. It does not wait for the connection. */
  async connect(): Promise<void> {
    const { permissions, terminal } = this.dependencies;
    this.isBluetoothPermitted = await permissions.requestPermission(
      'bluetooth',
    );
    if (this.isBluetoothPermitted && this.terminalId !== null) {
      terminal.connect(this.terminalId).catch(ignoreTerminalError);
    }
    this.onChange();
  }

  /** Sends the disengage command, and sets `isDisengageUnconfirmed` when nothing confirms it. */
  disengage(): void {
    const { terminal, clock } = this.dependencies;
    this.isAwaitingDisengagement = true;
    this.revokedToken = this.getStatus()?.engageToken;
    this.pendingDisengagement = terminal.disengage().catch(() => {
      if (this.isAwaitingDisengagement) {
        this.isDisengageUnconfirmed = true;
        this.cancelUnconfirmedHold?.();
        this.cancelUnconfirmedHold = clock.setTimeout(() => {
          this.clearDisengageWarning();
          this.onChange();
        }, UNCONFIRMED_HOLD_MS);
        this.onChange();
      }
    });
  }

  handleStatus(): void {
    const status = this.getStatus();
    if (!status) {
      return;
    }
    const { fix, engaged, engageToken } = status;
    if (fix !== 'fixed') {
      this.degradedFixTimeMs = this.getTimeMs();
    }
    if (!isSteerableFix(fix)) {
      this.lostFixTimeMs = this.getTimeMs();
    }
    if (
      this.isAwaitingDisengagement &&
      !engaged &&
      engageToken !== this.revokedToken
    ) {
      this.clearDisengageWarning();
    }
  }

  clearDisengageWarning(): void {
    this.isAwaitingDisengagement = false;
    this.isDisengageUnconfirmed = false;
    this.cancelUnconfirmedHold?.();
  }

  private getTimeMs(): number {
    return this.dependencies.clock.getMonotonicTimeMs();
  }
}
