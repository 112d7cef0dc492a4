import type { PlanPosition } from '../../domain/guidance/steeringPlan';
import { listRemainingIndexes } from '../../domain/guidance/workProgress';
import type { JobBlocker } from '../../domain/job/blockers';
import {
  isEngageable,
  isFaultCause,
  type PauseCause,
} from '../../domain/job/jobStatus';
import { type JobEvent, reduceJobStatus } from '../../domain/job/stateMachine';
import type { CrashReporter, Sound } from '../../platform/ports/device';
import { TerminalError } from '../terminal/TerminalError';
import {
  isSteerableFix,
  type TerminalStatus,
} from '../terminal/terminalStatus';
import { DisplayedRoute } from './DisplayedRoute';
import { Engagement, type EngagementDependencies } from './Engagement';
import type { JobSession } from './jobSession';
import type { JobWriter } from './jobStorage';
import {
  findPauseCause,
  toMachineMotion,
  toTrackSample,
} from './statusMapping';
import type { TerminalMonitor } from './TerminalMonitor';

export interface JobRunnerDependencies extends EngagementDependencies {
  crashReporter: CrashReporter;
  sound: Sound;
  monitor: TerminalMonitor;
  writer: JobWriter;
  onChange(): void;
}

/** Runs the state machine of one job against the terminal, and records its track. */
export class JobRunner {
  readonly displayedRoute: DisplayedRoute;
  /** Exists from a tap on Start or Resume until steering ends or is refused. */
  private engagement: Engagement | null = null;
  private position: PlanPosition | null = null;
  private crossTrackCm = 0;
  private hasReportedFailure = false;

  constructor(
    private readonly dependencies: JobRunnerDependencies,
    readonly session: JobSession,
  ) {
    this.displayedRoute = new DisplayedRoute(
      session.job.snapshot.route,
      dependencies.onChange,
      error => dependencies.crashReporter.captureError(error),
    );
  }

  get isRunning(): boolean {
    return this.session.status.state === 'running';
  }

  get isEngaging(): boolean {
    return this.engagement !== null && !this.isRunning;
  }

  /** The only caller of `Engagement.engage`. Call it for a tap on Start or Resume, and for nothing else. */
  async handleTap(
    checkConditions: () => Promise<JobBlocker | null>,
  ): Promise<JobBlocker | null> {
    const { dependencies, session } = this;
    if (this.engagement || !isEngageable(session.status.state)) {
      return null;
    }
    const tapStatus = dependencies.monitor.getStatus();
    const engagement = new Engagement(dependencies, session, tapStatus);
    this.engagement = engagement;
    dependencies.onChange();
    let unmetCondition: JobBlocker | null = null;
    let blocker: JobBlocker | null;
    try {
      unmetCondition = await checkConditions();
      blocker = unmetCondition ?? (await engagement.engage());
    } catch (error) {
      dependencies.crashReporter.captureError(error);
      blocker = 'engageFailed';
    }
    if (this.engagement !== engagement) {
      return null;
    }
    if (blocker) {
      this.engagement = null;
      if (!unmetCondition) {
        this.raiseEngageAlarm();
      }
    } else {
      this.dispatch({ type: 'engaged' });
      dependencies.onChange();
    }
    this.handleTerminalChange();
    return blocker;
  }

  /** Ends steering from the app's side, or cancels a tap that has not engaged yet. */
  pause(cause: PauseCause): void {
    const isTapVoided = this.isEngaging && isFaultCause(cause);
    this.disengage({ type: 'disengaged', cause });
    if (isTapVoided) {
      this.raiseEngageAlarm();
    }
  }

  /** Completes a job whose last pass ended, or was skipped, while steering was off. */
  stop(): void {
    const isComplete = !this.isRunning && !this.hasRemainingPasses();
    this.disengage({ type: isComplete ? 'lastPassEnded' : 'stopRequested' });
  }

  /** Call after `session.current` is refreshed. */
  handleRecordChange(): void {
    if (this.engagement?.isOutdated()) {
      this.pause('recordsChanged');
    }
  }

  /** Handles the terminal's latest status, or its absence after link loss. */
  handleTerminalChange(): void {
    const status = this.dependencies.monitor.getStatus();
    const { navigator } = this.session;
    try {
      if (this.isRunning) {
        this.superviseSteering(status);
      }
      if (!this.isRunning) {
        navigator.locateMachine(toMachineMotion(status, navigator.model.plane));
      }
    } catch (error) {
      this.handleFailure(error);
    }
    this.dependencies.onChange();
  }

  /** Steering must not go on unrecorded, or on a line that the operator has changed. */
  private readonly handleFailure = (error: unknown): void => {
    this.pause('guidanceFailed');
    // A defect in guidance would otherwise be reported with every status.
    if (!(error instanceof TerminalError) && !this.hasReportedFailure) {
      this.hasReportedFailure = true;
      this.dependencies.crashReporter.captureError(error);
    }
  };

  /** The operator expects steering, and the terminal may have steered briefly without a status to show it. */
  private raiseEngageAlarm(): void {
    this.dependencies.sound.playSound('alarm');
  }

  private hasRemainingPasses(): boolean {
    const { model, progress } = this.session.navigator;
    return listRemainingIndexes(model, progress).length > 0;
  }

  private superviseSteering(status: TerminalStatus | null): void {
    if (!status) {
      this.handleDisengagement('linkLost');
      return;
    }
    const cause = findPauseCause(status);
    if (cause === null) {
      this.crossTrackCm = status.crossTrackCm;
      this.recordStatus(status);
    } else if (cause === 'endOfPass') {
      // A disengaged terminal reports an error of 0, which would lower the average.
      this.recordStatus({ ...status, crossTrackCm: this.crossTrackCm });
    }
    if (cause) {
      if (status.engaged) {
        this.dependencies.monitor.disengage();
      }
      this.handleDisengagement(cause);
    } else {
      this.engagement?.refreshPlan(this.handleFailure);
    }
  }

  private recordStatus(status: TerminalStatus): void {
    const { navigator, recorder } = this.session;
    const motion = toMachineMotion(status, navigator.model.plane);
    const position = this.engagement?.locateStatus(status) ?? this.position;
    this.position = position;
    if (position && motion && isSteerableFix(status.fix)) {
      recorder.addSample(
        toTrackSample(status, motion, position, this.dependencies.clock),
      );
      navigator.followPlan(position, motion, status.crossTrackCm);
    }
  }

  private handleDisengagement(cause: PauseCause): void {
    if (!this.endEngagement(cause)) {
      this.dispatch({ type: 'disengaged', cause });
    } else if (this.hasRemainingPasses()) {
      this.dispatch({ type: 'disengaged', cause: 'endOfPass' });
    } else {
      this.dispatch({ type: 'lastPassEnded' });
    }
  }

  private disengage(event: JobEvent): void {
    if (this.engagement) {
      this.dependencies.monitor.disengage();
      this.endEngagement('operator');
    }
    this.dispatch(event);
    this.dependencies.onChange();
  }

  /** Returns whether the pass has ended. */
  private endEngagement(cause: PauseCause): boolean {
    const { navigator, recorder } = this.session;
    this.engagement?.cancel();
    this.engagement = null;
    this.position = null;
    recorder.endRun(this.dependencies.clock.getMonotonicTimeMs());
    return navigator.leavePlan(cause);
  }

  private dispatch(event: JobEvent): void {
    const { session } = this;
    const { writer, clock, crashReporter } = this.dependencies;
    const previous = session.status;
    session.status = reduceJobStatus(previous, event);
    if (session.status === previous) {
      return;
    }
    const timestamp = new Date(clock.getWallTimeMs()).toISOString();
    if (previous.state === 'ready') {
      writer.createJob(session, timestamp);
    }
    writer.saveState(session, timestamp);
    crashReporter.addJobBreadcrumb({
      from: previous.state,
      to: session.status.state,
      cause: session.status.pauseCause,
    });
  }
}
