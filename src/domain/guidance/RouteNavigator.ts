import type {
  FieldGeometry,
  JobSnapshot,
  Point,
  Route,
} from '@furrowline/contracts';
import type { PauseCause } from '../job/jobStatus';
import { computeApproach, findTarget, type PassPosition } from './approach';
import {
  createCrossingPredictor,
  type CrossingPredictor,
} from './crossingPrediction';
import { findCue } from './cues';
import type { Guidance, MachineMotion } from './guidance';
import { translatePoints } from './measuredLine';
import type { NavigationView } from './navigationView';
import { findNextIndex, type RouteContext } from './nextPass';
import {
  addNudge,
  clampOffset,
  findOffsetToMachine,
  measureLateralOffsetM,
} from './nudge';
import {
  type EngageLimits,
  findPassEntry,
  type PassEntry,
  validateEntry,
} from './passEntry';
import {
  createPassFitter,
  type PassFitter,
  toFittedStation,
  toPlannedStation,
} from './passFitting';
import { planJoin } from './passJoin';
import { isNearPlanEnd, recordPlanProgress } from './planProgress';
import { measureRemainingWork, type RemainingWork } from './remainingTime';
import {
  createRouteModel,
  isWorkingSegment,
  type RouteModel,
} from './routeModel';
import {
  buildSteeringPlan,
  type Leg,
  type PlanPosition,
  type SteeringPlan,
} from './steeringPlan';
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
  /** While steering is off: the best pass within reach. */
  entry: PassEntry | null = null;

  private predictCrossing!: CrossingPredictor;
  private route: Route;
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
    this.route = snapshot.route;
    this.setField(snapshot.field);
    this.passSummary = summarizePasses(this.model, this.progress);
    this.editProgress(this.progress);
  }

  /** Sets the geometry that nudges, new turns and the crossing alarm respect. */
  setField(field: FieldGeometry): void {
    this.model = createRouteModel(this.snapshot, field);
    this.fitPass = createPassFitter(this.model, this.progress.offset);
    this.predictCrossing = createCrossingPredictor(this.model, field);
    this.pendingTurn = null;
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
      route: this.route,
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
    const aligned = entry?.isAligned ? entry : null;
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
    this.active = { pass, stationM: isWorkingSegment(segment) ? stationM : 0 };
    this.guidance = {
      crossTrackCm: segment.reverse ? -crossTrackCm : crossTrackCm,
      distanceToSegmentEndM: line.lengthM - stationM,
      cue: findCue(position, motion, this.guidance?.cue?.kind),
      predictedCrossing: this.predictCrossing(position, motion),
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
    this.editProgress(
      recordPlanProgress(model, this.progress, position, hasPassEnded),
    );
    return hasPassEnded;
  }

  /** Returns the plan with which to engage, or null when no pass is within reach and aligned. */
  createInitialPlan(): SteeringPlan | null {
    const { entry, motion } = this;
    this.isPlanStale = false;
    if (!entry?.isAligned || !motion) {
      return null;
    }
    const { pass, stationM, turn } = entry;
    const plan = buildSteeringPlan(this, pass, Math.max(0, stationM));
    if (turn) {
      const legs = turn.legs.concat(plan.legs);
      return { ...plan, legs, startStationM: turn.stationM };
    }
    const join = planJoin(this.model, entry, motion);
    return join === 'passTooShort' ? plan : { ...plan, join };
  }

  /** Returns a new plan when the current one is stale or about to run out. A turn is never changed midway. */
  createReplacementPlan(): SteeringPlan | null {
    if (!this.position || !this.motion) {
      return null;
    }
    const { plan, legIndex, stationM } = this.position;
    const { pass, segment } = plan.legs[legIndex];
    const isDue = this.isPlanStale || (legIndex > 0 && !plan.isComplete);
    if (!isDue || !isWorkingSegment(segment)) {
      return null;
    }
    this.isPlanStale = false;
    const plannedM = toPlannedStation(pass, stationM);
    // Without room for a join, a new offset applies from the next pass.
    for (const candidate of [this.fitPass(pass) ?? pass, pass]) {
      const startM = Math.max(0, toFittedStation(candidate, plannedM));
      const target = { pass: candidate, stationM: startM };
      const join = planJoin(this.model, target, this.motion);
      if (join !== 'passTooShort') {
        return { ...buildSteeringPlan(this, candidate, startM), join };
      }
    }
    return buildSteeringPlan(this, pass, stationM);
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
    const turnEntry = findTurnEntry(this.pendingTurn, motion);
    if (turnEntry) {
      return turnEntry;
    }
    const entry = findPassEntry(this, motion, this.limits, selectedPassNumber);
    return entry && validateEntry(this.model, entry, motion);
  }

  private setProgress(progress: WorkProgress): void {
    const { offset, segmentStates } = progress;
    if (offset !== this.progress.offset) {
      this.fitPass = createPassFitter(this.model, offset);
      this.route = {
        origin: this.route.origin,
        segments: this.model.segments.map(segment => ({
          ...segment,
          points: translatePoints(segment.points, offset),
        })),
      };
    }
    if (segmentStates !== this.progress.segmentStates) {
      this.passSummary = summarizePasses(this.model, progress);
    }
    this.progress = progress;
    this.pendingTurn = null;
    this.remainingWork = measureRemainingWork(this.model, progress);
  }
}
