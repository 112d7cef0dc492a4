import {
  advancePose,
  type Arc,
  createArc,
  hasLength,
  type Pose,
} from '../curves/curve';
import { computeManoeuvreCostM } from '../objectives/connectionCost';

/** An arc, then a line or an opposite arc, then an arc, all at full steering lock. */
export interface Manoeuvre {
  /** 1 steers left, -1 right and 0 straight. */
  firstSide: number;
  middleSide: number;
  lastSide: number;
  /** Lengths are negative in reverse gear. */
  firstM: number;
  middleM: number;
  lastM: number;
  costM: number;
}

export interface Steering {
  turnRadiusM: number;
  allowReverse: boolean;
}

interface EndArcs extends Steering, Pick<Manoeuvre, 'firstSide' | 'lastSide'> {
  start: Pose;
  end: Pose;
}

const FULL_TURN_RAD = 2 * Math.PI;
/** Keeps a sweep that rounding made slightly negative from becoming a full circle. */
const SWEEP_TOLERANCE_RAD = 1e-6;
const COINCIDENT_CENTRE_DISTANCE_M = 1e-5;
const MAX_REVERSE_LINE_RADII = 3;

function wrapForward(sweepRad: number): number {
  const wrappedRad =
    sweepRad - FULL_TURN_RAD * Math.floor(sweepRad / FULL_TURN_RAD);
  return wrappedRad > FULL_TURN_RAD - SWEEP_TOLERANCE_RAD ? 0 : wrappedRad;
}

/** Returns `manoeuvre` with each arc longer than a half circle replaced by its complement in reverse gear. */
function createReverseVariant(
  manoeuvre: Manoeuvre,
  radiusM: number,
): Manoeuvre | null {
  const { firstSide, middleSide, lastSide } = manoeuvre;
  const halfCircleM = Math.PI * radiusM;
  let { firstM, middleM, lastM } = manoeuvre;
  firstM -= firstM > halfCircleM ? 2 * halfCircleM : 0;
  middleM -= middleSide !== 0 && middleM > halfCircleM ? 2 * halfCircleM : 0;
  lastM -= lastM > halfCircleM ? 2 * halfCircleM : 0;
  if (firstM >= 0 && middleM >= 0 && lastM >= 0) {
    return null;
  }
  const gearChangeCount = firstM < 0 && middleM > 0 && lastM < 0 ? 4 : 2;
  const costM = computeManoeuvreCostM(
    Math.abs(firstM) + Math.abs(middleM) + Math.abs(lastM),
    gearChangeCount,
  );
  return { firstSide, middleSide, lastSide, firstM, middleM, lastM, costM };
}

/** Adds a manoeuvre and its reverse variant. `entryRad` and `exitRad` are the headings at the two ends of its middle part. */
function addManoeuvre(
  manoeuvres: Manoeuvre[],
  { start, end, firstSide, lastSide, turnRadiusM, allowReverse }: EndArcs,
  middleSide: number,
  entryRad: number,
  exitRad: number,
  middleM: number,
): void {
  const firstM =
    turnRadiusM * wrapForward(firstSide * (entryRad - start.angleRad));
  const lastM = turnRadiusM * wrapForward(lastSide * (end.angleRad - exitRad));
  const costM = firstM + middleM + lastM;
  const manoeuvre = {
    firstSide,
    middleSide,
    lastSide,
    firstM,
    middleM,
    lastM,
    costM,
  };
  if (middleM >= 0) {
    manoeuvres.push(manoeuvre);
  }
  const variant = allowReverse && createReverseVariant(manoeuvre, turnRadiusM);
  if (variant) {
    manoeuvres.push(variant);
  }
}

/** Returns the Dubins paths from `start` to `end` and, with reverse, the three-part Reeds-Shepp paths. */
export function listManoeuvres(
  start: Pose,
  end: Pose,
  { turnRadiusM, allowReverse }: Steering,
): Manoeuvre[] {
  const manoeuvres: Manoeuvre[] = [];

  const startNormalX = -turnRadiusM * Math.sin(start.angleRad);
  const startNormalY = turnRadiusM * Math.cos(start.angleRad);
  const endNormalX = -turnRadiusM * Math.sin(end.angleRad);
  const endNormalY = turnRadiusM * Math.cos(end.angleRad);
  for (let firstSide = 1; firstSide >= -1; firstSide -= 2) {
    for (let lastSide = 1; lastSide >= -1; lastSide -= 2) {
      const ends = {
        start,
        end,
        firstSide,
        lastSide,
        turnRadiusM,
        allowReverse,
      };
      // The vector between the centres of the first and the last arc.
      const dx =
        end.x + lastSide * endNormalX - start.x - firstSide * startNormalX;
      const dy =
        end.y + lastSide * endNormalY - start.y - firstSide * startNormalY;
      const distanceM = Math.sqrt(dx * dx + dy * dy);
      const directionRad =
        distanceM < COINCIDENT_CENTRE_DISTANCE_M
          ? start.angleRad
          : Math.atan2(dy, dx);
      const offsetM = (lastSide - firstSide) * turnRadiusM;
      const lineM = Math.sqrt(distanceM * distanceM - offsetM * offsetM);
      if (lineM >= 0) {
        const tiltRad = offsetM === 0 ? 0 : Math.atan2(offsetM, lineM);
        const forwardRad = directionRad - tiltRad;
        addManoeuvre(manoeuvres, ends, 0, forwardRad, forwardRad, lineM);
        if (allowReverse && lineM <= MAX_REVERSE_LINE_RADII * turnRadiusM) {
          const reverseRad = directionRad + tiltRad + Math.PI;
          addManoeuvre(manoeuvres, ends, 0, reverseRad, reverseRad, -lineM);
        }
      }
      if (offsetM === 0 && distanceM < 4 * turnRadiusM) {
        const spreadRad = Math.acos(distanceM / (4 * turnRadiusM));
        for (let sign = 1; sign >= -1; sign -= 2) {
          const halfRad = sign * spreadRad + (firstSide * Math.PI) / 2;
          const middleM = turnRadiusM * wrapForward(2 * firstSide * halfRad);
          addManoeuvre(
            manoeuvres,
            ends,
            -firstSide,
            directionRad + halfRad,
            directionRad - halfRad,
            middleM,
          );
        }
      }
    }
  }
  return manoeuvres;
}

export function expandManoeuvre(
  start: Pose,
  manoeuvre: Manoeuvre,
  turnRadiusM: number,
): Arc[] {
  const first = createArc(
    start,
    manoeuvre.firstSide / turnRadiusM,
    manoeuvre.firstM,
  );
  const middle = createArc(
    advancePose(first),
    manoeuvre.middleSide / turnRadiusM,
    manoeuvre.middleM,
  );
  const last = createArc(
    advancePose(middle),
    manoeuvre.lastSide / turnRadiusM,
    manoeuvre.lastM,
  );
  return [first, middle, last].filter(hasLength);
}
