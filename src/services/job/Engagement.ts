import {
  getSteeredRoute,
  type PlanPosition,
  type SteeringPlan,
  toLegStation,
} from '../../domain/guidance/steeringPlan';
import type { JobBlocker } from '../../domain/job/blockers';
import { isPlanInside } from '../../domain/job/routeValidity';
import type { Clock } from '../../platform/ports/common';
import type { AccountDatabase } from '../database/AccountDatabase';
import { syncMachineConfiguration } from '../terminal/syncConfiguration';
import {
  TerminalError,
  type TerminalErrorCode,
} from '../terminal/TerminalError';
import type { TerminalService } from '../terminal/TerminalService';
import type { TerminalStatus } from '../terminal/terminalStatus';
import { waitForConnection } from '../terminal/waitForConnection';
import type { JobSession } from './jobSession';

/** A tap that has not led to an engage command by then is void: the operator no longer expects steering. */
export const TAP_VALIDITY_MS = 3000;

const REFUSAL_BLOCKERS: Partial<Record<TerminalErrorCode, JobBlocker>> = {
  notConnected: 'terminalDisconnected',
  noFix: 'noFix',
  fault: 'terminalFault',
  offRoute: 'tooFarFromRoute',
  tooFast: 'tooFast',
};

export interface EngagementDependencies {
  terminal: TerminalService;
  database: AccountDatabase;
  clock: Clock;
}

/** The steering that one tap asked for, and the plans that the terminal is given during it. */
export class Engagement {
  private isCancelled = false;
  private readonly deadlineMs: number;
  private held: { routeRevision: number; plan: SteeringPlan } | null = null;
  private pendingPlan: SteeringPlan | null = null;
  /** Null until the first command is sent. */
  private configurationHash: number | null = null;

  /** `tapStatus` is the status that the operator saw when tapping. */
  constructor(
    private readonly dependencies: EngagementDependencies,
    private readonly session: JobSession,
    private readonly tapStatus: TerminalStatus | null,
  ) {
    this.deadlineMs = dependencies.clock.getMonotonicTimeMs() + TAP_VALIDITY_MS;
  }

  /** Writes the settings if needed, uploads the plan and engages. Resolves to null once the terminal steers. */
  async engage(): Promise<JobBlocker | null> {
    try {
      return await this.sendCommands();
    } catch (error) {
      if (error instanceof TerminalError) {
        return REFUSAL_BLOCKERS[error.code] ?? 'engageFailed';
      }
      throw error;
    }
  }

  cancel(): void {
    this.isCancelled = true;
  }

  /** Returns whether `session.current` no longer permits the configuration or the plans in use. */
  isOutdated(): boolean {
    const { configurationHash, isRouteOutdated } = this.session.current;
    return (
      this.configurationHash !== null &&
      (configurationHash !== this.configurationHash ||
        isRouteOutdated ||
        [this.held?.plan, this.pendingPlan].some(
          plan => plan && this.isOutsideField(plan),
        ))
    );
  }

  /** Uploads a replacement plan when one is due and no upload is in flight. */
  refreshPlan(onError: (error: unknown) => void): void {
    const plan =
      !this.pendingPlan && this.session.navigator.createReplacementPlan();
    if (plan) {
      this.uploadPlan(plan).catch(error => this.isCancelled || onError(error));
    }
  }

  /** Maps the progress in `status` onto the plan that it refers to. */
  locateStatus(status: TerminalStatus): PlanPosition | null {
    const { held, pendingPlan } = this;
    const { routeRevision, routeProgress } = status;
    if (!held || !routeProgress || routeRevision < held.routeRevision) {
      return null;
    }
    // The terminal switches revision before its acknowledgement arrives.
    const plan = routeRevision === held.routeRevision ? held.plan : pendingPlan;
    return (
      plan && {
        plan,
        routeProgress,
        legIndex: routeProgress.segmentIndex,
        stationM: toLegStation(
          plan,
          routeProgress.segmentIndex,
          routeProgress.distanceM,
        ),
      }
    );
  }

  private async sendCommands(): Promise<JobBlocker | null> {
    const { terminal, database, clock } = this.dependencies;
    const { navigator, current } = this.session;
    const { machine, configurationHash } = current;
    this.configurationHash = configurationHash;
    if (!machine || this.tapStatus?.terminalId !== machine.terminalId) {
      return 'terminalDisconnected';
    }
    if (this.tapStatus.configurationHash !== configurationHash) {
      if (!(await syncMachineConfiguration(terminal, database, machine))) {
        return 'settingsRejected';
      }
      // The join must start from a pose that the new antenna offsets and calibration have corrected.
      await waitForConnection(
        terminal.store,
        clock,
        machine.terminalId,
        status =>
          status.configurationHash === configurationHash || !this.isTapValid(),
      );
    }
    this.assertTapIsValid();
    const plan = navigator.createInitialPlan();
    if (typeof plan === 'string') {
      return plan;
    }
    if (this.isOutsideField(plan)) {
      return 'routeOutdated';
    }
    const routeRevision = await this.uploadPlan(plan);
    this.assertTapIsValid();
    const { engageToken } = this.tapStatus;
    await terminal.engage({ engageToken, routeRevision, configurationHash });
    return null;
  }

  /** `isRouteOutdated` covers only the remaining route as planned, and `plan` may be nudged or on a worked pass. */
  private isOutsideField(plan: SteeringPlan): boolean {
    const { current, navigator } = this.session;
    return current.isFieldEdited && !isPlanInside(navigator.model, plan);
  }

  /** The terminal's time counts too, because the monotonic clock stops while the device sleeps. */
  private isTapValid(): boolean {
    const { clock, terminal } = this.dependencies;
    const { status } = terminal.store.getState();
    const terminalAgeMs =
      status && this.tapStatus ? status.timeMs - this.tapStatus.timeMs : 0;
    return (
      !this.isCancelled &&
      clock.getMonotonicTimeMs() <= this.deadlineMs &&
      terminalAgeMs <= TAP_VALIDITY_MS
    );
  }

  private assertTapIsValid(): void {
    if (!this.isTapValid()) {
      throw new TerminalError('engage', 'cancelled');
    }
  }

  private async uploadPlan(plan: SteeringPlan): Promise<number> {
    this.pendingPlan = plan;
    const { segments, distanceM } = getSteeredRoute(plan);
    const routeRevision = await this.dependencies.terminal.uploadRoute(
      { origin: this.session.job.snapshot.route.origin, segments },
      { segmentIndex: 0, distanceM },
    );
    this.held = { routeRevision, plan };
    this.pendingPlan = null;
    return routeRevision;
  }
}
