import type { FieldGeometry, JobSnapshot, Point } from '@furrowline/contracts';
import type { PauseCause } from '../job/jobStatus';
import type { PursuitSettings } from '../steering/purePursuit';
import { computeApproach, findTarget, type PassPosition } from './approach';
import { CrossingPredictor } from './CrossingPredictor';
import { findCue } from './cues';
import type { Guidance, MachineMotion } from './guidance';
import type { NavigationView } from './navigationView';
import { findNextIndex, type RouteContext } from './nextPass';
import {
  addNudge,
  clampOffset,
  findOffsetToMachine,
  measureLateralOffsetM,
} from './nudge';
import { type EngageLimits, findPassEntry, type PassEntry } from './passEntry';
import { createPassFitter, type PassFitter } from './passFitting';
import { isNearPlanEnd, recordPlanProgress } from './planProgress';
import {
  type JoinRefusal,
  selectInitialPlan,
  selectReplacementPlan,
} from './planSelection';
import { createRefusalPreview, type RefusalPreview } from './refusalPreview';
import { measureRemainingWork, type RemainingWork } from './remainingTime';
import {
  createRouteModel,
  isWorkingSegment,
  type RouteModel,
} from './routeModel';
import type { Leg, PlanPosition, SteeringPlan } from './steeringPlan';
import { findPendingTurn, findTurnEntry } from './turnEntry';
import {
  INITIAL_PROGRESS,
  markPassSkipped,
  summarizePasses,
  type WorkProgress,
} from './workProgress';

/** Travel between two updates of `progress`, and so the most that a crash sets the cursor back. */
const PROGRESS_INTERVAL_M = 5;

/** Follows a machine over a job's route: which pass it is on or should take, and what is done. */
export class RouteNavigator implements RouteContext {
  model!: RouteModel;
  fitPass!: PassFitter;
  progress = INITIAL_PROGRESS;
  remainingWork!: RemainingWork;
  /** While steering is off: why the machine cannot join the route from where it is. */
  refusal: JoinRefusal | null = null;

  /** While steering is off: the best pass within reach. */
  private entry: PassEntry | null = null;
  private settings: PursuitSettings | null = null;
  private previewRefusal: RefusalPreview | null = null;
  private crossingPredictor: CrossingPredictor | null = null;
  private passSummary: ReturnType<typeof summarizePasses>;
  private selectedPassNumber: number | null = null;
  private motion: MachineMotion | null = null;
  private guidance: Guidance | null = null;
  private active!: PassPosition;
  /** While steering: the latest position, and the one that `progress` reflects. */
  private position: PlanPosition | null = null;
  private recordedPosition: PlanPosition | null = null;
  private isPlanStale = false;
  private pendingTurn: Leg[] | null = null;

  constructor(
    private readonly snapshot: JobSnapshot,
    private readonly limits: EngageLimits,
  ) {
    this.setField(snapshot.field);
    this.passSummary = summarizePasses(this.model, this.progress);
    this.editProgress(this.progress);
  }

  /** Sets the geometry that nudges, new turns and the crossing alarm respect. */
  setField(field: FieldGeometry): void {
    this.model = createRouteModel(this.snapshot, field);
    this.fitPass = createPassFitter(this.model, this.progress.offset);
    this.pendingTurn = null;
  }

  /** Sets what the terminal steers with; null for a machine that cannot be steered. */
  setSettings(settings: PursuitSettings | null): void {
    this.settings = settings;
    this.previewRefusal = settings && createRefusalPreview(this, settings);
  }

  getView(): NavigationView {
    const { pass } = this.active;
    const { passCount, workedPassNumbers, skippedPassNumbers } =
      this.passSummary;
    const leg =
      this.position?.plan.legs[this.position.legIndex] ??
      this.entry?.turn?.legs[0];
    return {
      passCount,
      workedPassNumbers,
      skippedPassNumbers,
      activeSegment: (leg ?? pass).segment,
      passNumber: pass.segment.passNumber,
      selectedPassNumber: this.selectedPassNumber,
      lateralOffsetM: measureLateralOffsetM(
        this.progress.offset,
        this.active,
        this.motion,
      ),
      isNudgeClamped: pass.isClamped,
      guidance: this.guidance,
    };
  }

  /** Updates the guidance of a machine that is not being steered. */
  locateMachine(motion: MachineMotion | null): void {
    const { selectedPassNumber } = this;
    const entry = motion && this.findEntry(motion);
    this.refusal = this.findRefusal(entry, motion);
    const aligned =
      !this.refusal || this.refusal === 'settingsUnsuitable' ? entry : null;
    this.motion = motion;
    this.entry = entry;
    this.active = aligned ?? findTarget(this, selectedPassNumber, motion);
    this.guidance = motion && {
      crossTrackCm: aligned && aligned.crossTrackM * 100,
      distanceToSegmentEndM:
        aligned && aligned.pass.line.lengthM - aligned.stationM,
      cue: null,
      predictedCrossing: null,
      approach: aligned
        ? null
        : computeApproach(this.model, this.active, motion),
    };
  }

  /** Updates the guidance and progress of a machine that is steered at `position`. */
  followPlan(
    position: PlanPosition,
    motion: MachineMotion,
    crossTrackCm: number,
  ): void {
    const { plan, legIndex, stationM } = position;
    const { pass, line, segment } = plan.legs[legIndex];
    const recorded = this.recordedPosition;
    if (
      recorded?.plan !== plan ||
      recorded.legIndex !== legIndex ||
      stationM - recorded.stationM >= PROGRESS_INTERVAL_M
    ) {
      this.setProgress(recordPlanProgress(this.model, this.progress, position));
      this.recordedPosition = position;
    }
    this.position = position;
    this.motion = motion;
    this.entry = null;
    this.selectedPassNumber = null;
    this.crossingPredictor ??=
      this.settings && new CrossingPredictor(this.settings, motion);
    this.active = { pass, stationM: isWorkingSegment(segment) ? stationM : 0 };
    this.guidance = {
      crossTrackCm: segment.reverse ? -crossTrackCm : crossTrackCm,
      distanceToSegmentEndM: line.lengthM - stationM,
      cue: findCue(position, motion, this.guidance?.cue?.kind),
      predictedCrossing:
        this.crossingPredictor &&
        this.crossingPredictor.predictCrossing(this.model, position, motion),
      approach: null,
    };
  }

  /** Ends `followPlan`, and returns whether the pass has ended: by itself, or with a turn by hand near its end. */
  leavePlan(cause: PauseCause): boolean {
    const { model, position } = this;
    if (!position) {
      return false;
    }
    const hasPassEnded =
      cause === 'endOfPass' ||
      (cause === 'manualOverride' && isNearPlanEnd(model, position));
    this.position = null;
    this.recordedPosition = null;
    this.crossingPredictor = null;
    this.editProgress(
      recordPlanProgress(model, this.progress, position, hasPassEnded),
    );
    return hasPassEnded;
  }

  /** Returns the plan with which to engage, or why there is none. */
  createInitialPlan(): SteeringPlan | JoinRefusal {
    const { entry, motion, settings } = this;
    this.isPlanStale = false;
    return entry?.isAligned && motion && settings
      ? selectInitialPlan(this, { settings, motion }, entry)
      : 'tooFarFromRoute';
  }

  /** Returns a new plan when the current one is stale or about to run out. A turn is never changed midway. */
  createReplacementPlan(): SteeringPlan | null {
    const { position, motion, settings } = this;
    if (!position || !motion || !settings) {
      return null;
    }
    const { plan, legIndex, stationM } = position;
    const { pass, segment } = plan.legs[legIndex];
    const isDue = this.isPlanStale || (legIndex > 0 && !plan.isComplete);
    if (!isDue || !isWorkingSegment(segment)) {
      return null;
    }
    this.isPlanStale = false;
    return selectReplacementPlan(
      this,
      { settings, motion },
      { pass, stationM },
    );
  }

  nudgeRoute(deltaM: number): void {
    this.setOffset(addNudge(this, this.active, this.motion, deltaM));
  }

  moveRouteToMachine(): void {
    const passNumber = this.position
      ? this.active.pass.segment.passNumber
      : this.selectedPassNumber;
    const offset =
      this.motion &&
      findOffsetToMachine(this, this.motion, this.limits, passNumber);
    if (offset) {
      this.setOffset(offset);
    }
  }

  setOffset(offset: Point): void {
    this.editProgress({ ...this.progress, offset: clampOffset(this, offset) });
  }

  skipPass(): void {
    const { model, progress } = this;
    const { segmentIndex, segment } = this.active.pass;
    const skippedIndex = this.position
      ? findNextIndex(
          this,
          segmentIndex,
          index => model.segments[index].passNumber === segment.passNumber,
        )
      : segmentIndex;
    if (skippedIndex !== null) {
      const { passNumber } = model.segments[skippedIndex];
      this.selectedPassNumber = null;
      this.editProgress(markPassSkipped(model, progress, passNumber));
    }
  }

  selectPass(passNumber: number | null): void {
    this.selectedPassNumber = passNumber;
    this.editProgress(this.progress);
  }

  /** Replaces `progress` by other means than driving. */
  editProgress(progress: WorkProgress): void {
    this.setProgress(progress);
    this.isPlanStale = true;
    if (!this.position) {
      this.locateMachine(this.motion);
    }
  }

  private findEntry(motion: MachineMotion): PassEntry | null {
    const { selectedPassNumber } = this;
    this.pendingTurn ??=
      selectedPassNumber === null ? findPendingTurn(this) : [];
    return (
      findTurnEntry(this.pendingTurn, motion) ??
      findPassEntry(this, motion, this.limits, selectedPassNumber)
    );
  }

  private findRefusal(
    entry: PassEntry | null,
    motion: MachineMotion | null,
  ): JoinRefusal | null {
    if (!entry || !motion) {
      return 'tooFarFromRoute';
    }
    return entry.isAligned
      ? this.previewRefusal?.(entry, motion) ?? null
      : 'notAligned';
  }

  private setProgress(progress: WorkProgress): void {
    const { offset, segmentStates } = progress;
    if (offset !== this.progress.offset) {
      this.fitPass = createPassFitter(this.model, offset);
    }
    if (segmentStates !== this.progress.segmentStates) {
      this.passSummary = summarizePasses(this.model, progress);
    }
    this.progress = progress;
    this.pendingTurn = null;
    this.remainingWork = measureRemainingWork(this.model, progress);
  }
}
