import type {
  FieldGeometry,
  JobSnapshot,
  Point,
  Route,
} from '@furrowline/contracts';
import { movePoint } from '../geometry';
import type { PauseCause } from '../job/jobStatus';
import {
  computeApproach,
  findTarget,
  getMachinePoseAt,
  type PassPosition,
} from './approach';
import {
  createCrossingPredictor,
  type CrossingPredictor,
} from './crossingPrediction';
import { findCue } from './cues';
import type { Guidance, MachineMotion } from './guidance';
import { measureRightward, translatePoints } from './measuredLine';
import type { NavigationView } from './navigationView';
import { findNextIndex, type RouteContext } from './nextPass';
import { type EngageLimits, findPassEntry, type PassEntry } from './passEntry';
import {
  createPassFitter,
  type PassFitter,
  scaleVector,
  toFittedStation,
  toPlannedStation,
} from './passFitting';
import {
  computeRemainingDistanceM,
  isNearPlanEnd,
  recordPlanProgress,
} from './planProgress';
import {
  createRouteModel,
  isWorkingSegment,
  type RouteModel,
} from './routeModel';
import {
  buildSteeringPlan,
  type PlanPosition,
  type SteeringPlan,
} from './steeringPlan';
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
  remainingDistanceM = 0;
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
  }

  getView(): NavigationView {
    const { pass } = this.active;
    const leg = this.position?.plan.legs[this.position.legIndex];
    return {
      ...this.passSummary,
      route: this.route,
      activeSegment: (leg ?? pass).segment,
      passNumber: pass.segment.passNumber,
      selectedPassNumber: this.selectedPassNumber,
      // Whole millimetres, so that the value is steady on a straight pass.
      lateralOffsetM:
        Math.round(
          measureRightward(this.progress.offset, this.getForwardRad()) * 1000,
        ) / 1000 || 0,
      isNudgeClamped: pass.isClamped,
      guidance: this.guidance,
    };
  }

  /** Updates the guidance of a machine that is not being steered. */
  locateMachine(motion: MachineMotion | null): void {
    const { selectedPassNumber } = this;
    const entry =
      motion && findPassEntry(this, motion, this.limits, selectedPassNumber);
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
    const { entry } = this;
    this.isPlanStale = false;
    return entry?.isAligned
      ? buildSteeringPlan(this, entry.pass, Math.max(0, entry.stationM))
      : null;
  }

  /** Returns a new plan when the current one is stale or about to run out. A turn is never changed midway. */
  createReplacementPlan(): SteeringPlan | null {
    if (!this.position) {
      return null;
    }
    const { plan, legIndex, stationM } = this.position;
    const { pass, segment } = plan.legs[legIndex];
    const isDue = this.isPlanStale || (legIndex > 0 && !plan.isComplete);
    if (!isDue || !isWorkingSegment(segment)) {
      return null;
    }
    const refitted = this.fitPass(pass) ?? pass;
    const startM = toFittedStation(refitted, toPlannedStation(pass, stationM));
    this.isPlanStale = false;
    return buildSteeringPlan(this, refitted, Math.max(0, startM));
  }

  nudgeRoute(deltaM: number): void {
    const rightRad = this.getForwardRad() - Math.PI / 2;
    const offset = movePoint(this.progress.offset, rightRad, deltaM);
    const maxRatio =
      this.model.vehicle.implementWidthM / Math.hypot(offset.x, offset.y);
    this.setOffset(scaleVector(offset, Math.min(1, maxRatio)));
  }

  moveRouteToMachine(): void {
    const { motion, position } = this;
    const entry =
      motion &&
      findPassEntry(
        this,
        motion,
        {
          ...this.limits,
          engageCrossTrackM: Math.max(
            this.limits.engageCrossTrackM,
            this.model.vehicle.implementWidthM,
          ),
        },
        position
          ? this.active.pass.segment.passNumber
          : this.selectedPassNumber,
      );
    if (entry?.isAligned) {
      const rightRad = getMachinePoseAt(entry).directionRad - Math.PI / 2;
      this.setOffset(movePoint(entry.pass.shift, rightRad, entry.crossTrackM));
    }
  }

  setOffset(offset: Point): void {
    this.editProgress({ ...this.progress, offset });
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
    this.remainingDistanceM = computeRemainingDistanceM(this.model, progress);
  }

  /** Returns the direction along the active pass that the machine faces. */
  private getForwardRad(): number {
    const { directionRad } = getMachinePoseAt(this.active);
    const isFacingBack =
      this.motion && Math.cos(this.motion.directionRad - directionRad) < 0;
    return isFacingBack ? directionRad + Math.PI : directionRad;
  }
}
