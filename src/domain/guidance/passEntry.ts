import { toRadians } from '../geodesy/angles';
import { computeDirectionRad, movePoint, wrapAngleRad } from '../geometry';
import { computeSpacingM } from '../planner';
import { getPoseAt, type Pose } from './measuredLine';
import type { RouteContext } from './nextPass';
import { type FittedPass, toFittedStation } from './passFitting';
import type { ChordReference, RouteModel } from './routeModel';
import type { Leg } from './steeringPlan';

/** How far from a pass the terminal accepts an engage command. */
export interface EngageLimits {
  engageCrossTrackM: number;
  engageLeadInM: number;
  engageHeadingErrorDeg: number;
}

/** The point at which steering would join a pass. */
export interface PassEntry {
  pass: FittedPass;
  /** Negative before the start of the pass. */
  stationM: number;
  /** Positive when the machine is right of the line, seen from its seat. */
  crossTrackM: number;
  isAligned: boolean;
  /** The rest of an interrupted automatic turn onto the pass, and the station on its first leg. */
  turn?: { legs: Leg[]; stationM: number };
}

// Costs are in metres of cross-track error.
const COST_PER_RADIAN = 1.5;
const MISALIGNED_COST = 1000;
/** In pass spacings: a finished pass wins only with the machine right on it. */
const FINISHED_PASS_COST = 0.75;
/** Separates the branches of a pass that crosses or overlaps itself. */
const MAX_BRANCH_COST = 0.5;
const BRANCH_COST_PER_METRE = 0.01;

const ON_LINE_TOLERANCE_M = 0.5;
const CHORD_MARGIN_M = 0.5;
const MIN_REMAINING_M = 0.2;
/** Travel that the machine needs to close each metre of cross-track error. */
const ACQUISITION_RATIO = 4;

function isCandidate(
  { model, progress: { cursor, segmentStates } }: RouteContext,
  segmentIndex: number,
  passNumber: number | null,
): boolean {
  const segment = model.segments[segmentIndex];
  if (passNumber !== null) {
    return segment.passNumber === passNumber;
  }
  // A lap ends at its own start, where Resume must not drive it again.
  return !(
    segment.kind === 'headland' &&
    segmentStates[segmentIndex] &&
    cursor?.segmentIndex === segmentIndex &&
    cursor.hasEnded
  );
}

function locateOnChord(
  { model, progress, fitPass }: RouteContext,
  { segmentIndex, chordIndex }: ChordReference,
  pose: Pose,
  limits: EngageLimits,
): PassEntry | null {
  const { points, stationsM } = model.lines[segmentIndex];
  const start = points[chordIndex];
  const end = points[chordIndex + 1];
  const lengthM = stationsM[chordIndex + 1] - stationsM[chordIndex];
  const cos = (end.x - start.x) / lengthM;
  const sin = (end.y - start.y) / lengthM;
  const plannedRightM = (pose.x - start.x) * sin - (pose.y - start.y) * cos;
  const maxShiftM = Math.abs(progress.offset.x * sin - progress.offset.y * cos);
  if (!(Math.abs(plannedRightM) <= limits.engageCrossTrackM + maxShiftM)) {
    return null;
  }
  const angleRad = Math.abs(
    wrapAngleRad(pose.directionRad - computeDirectionRad(start, end)),
  );
  const isFacingBack = angleRad > Math.PI / 2;
  const isOpposite = isFacingBack !== model.segments[segmentIndex].reverse;
  const pass =
    fitPass({ segmentIndex, isOpposite }) ??
    fitPass({ segmentIndex, isOpposite: false })!;
  const x = pose.x - pass.shift.x - start.x;
  const y = pose.y - pass.shift.y - start.y;
  const alongM = x * cos + y * sin;
  // Only the end chords extend beyond their points; the margin closes the gap outside a bend.
  if (
    (alongM < -CHORD_MARGIN_M && chordIndex > 0) ||
    (alongM > lengthM + CHORD_MARGIN_M && chordIndex < points.length - 2)
  ) {
    return null;
  }
  return {
    pass,
    stationM: toFittedStation(pass, stationsM[chordIndex] + alongM),
    crossTrackM: (x * sin - y * cos) * (isFacingBack ? -1 : 1),
    isAligned:
      pass.isOpposite === isOpposite &&
      (isFacingBack ? Math.PI - angleRad : angleRad) <=
        toRadians(limits.engageHeadingErrorDeg),
  };
}

function isWithinReach(
  { pass, stationM, crossTrackM }: PassEntry,
  limits: EngageLimits,
): boolean {
  const distanceM = Math.abs(crossTrackM);
  return (
    distanceM <= limits.engageCrossTrackM &&
    stationM >= -limits.engageLeadInM &&
    pass.line.lengthM - stationM >=
      MIN_REMAINING_M + distanceM * ACQUISITION_RATIO
  );
}

/** The way onto the pass is steered too: the lead-in to its start, and the run beside it before the error closes. */
function isWayClear(
  { containment, vehicle }: RouteModel,
  { pass: { line, segment }, stationM, crossTrackM }: PassEntry,
): boolean {
  const isBeside = Math.abs(crossTrackM) > ON_LINE_TOLERANCE_M;
  const rightM = isBeside ? crossTrackM * (segment.reverse ? -1 : 1) : 0;
  // The ground under the implement is where the machine already stands.
  const startM = stationM + vehicle.rearOverhangM + ON_LINE_TOLERANCE_M;
  const endM = Math.max(0, startM + Math.abs(rightM));
  const points = [startM, endM].map(wayStationM => {
    const pose = getPoseAt(line, wayStationM);
    return movePoint(pose, pose.directionRad - Math.PI / 2, rightM);
  });
  return (
    endM === startM || containment.containsPolyline(points, segment.reverse)
  );
}

function computeCost(
  { model, progress }: RouteContext,
  { pass, stationM, crossTrackM, isAligned }: PassEntry,
  pose: Pose,
): number {
  const { cursor, segmentStates } = progress;
  const isInterruptedPass =
    cursor?.hasEnded === false &&
    cursor.segmentIndex === pass.segmentIndex &&
    cursor.isOpposite === pass.isOpposite;
  const expectedStationM = isInterruptedPass
    ? toFittedStation(pass, cursor.stationM)
    : 0;
  const { directionRad } = getPoseAt(pass.line, stationM);
  return (
    Math.abs(crossTrackM) +
    Math.abs(Math.sin(pose.directionRad - directionRad)) * COST_PER_RADIAN +
    Math.min(
      MAX_BRANCH_COST,
      Math.abs(stationM - expectedStationM) * BRANCH_COST_PER_METRE,
    ) +
    (segmentStates[pass.segmentIndex] && !isInterruptedPass
      ? FINISHED_PASS_COST * computeSpacingM(model.vehicle)
      : 0) +
    (isAligned ? 0 : MISALIGNED_COST)
  );
}

/**
 * Returns the best entry within reach of `pose`, in either direction of any
 * pass, or of pass `passNumber` alone. An aligned entry always wins.
 */
export function findPassEntry(
  context: RouteContext,
  pose: Pose,
  limits: EngageLimits,
  passNumber: number | null,
): PassEntry | null {
  const { model, progress } = context;
  const radiusM =
    Math.hypot(limits.engageCrossTrackM, limits.engageLeadInM) +
    Math.hypot(progress.offset.x, progress.offset.y);
  let bestEntry: PassEntry | null = null;
  let minCost = Infinity;
  for (const chord of model.findChords(pose, radiusM)) {
    const entry =
      isCandidate(context, chord.segmentIndex, passNumber) &&
      locateOnChord(context, chord, pose, limits);
    if (entry && isWithinReach(entry, limits)) {
      const cost = computeCost(context, entry, pose);
      if (cost < minCost && isWayClear(model, entry)) {
        bestEntry = entry;
        minCost = cost;
      }
    }
  }
  return bestEntry;
}
