// Connection costs are in metres of non-working travel.

const GEAR_CHANGE_COST_M = 0.25;
const STEERING_COST_FACTOR = 5;

/** Added for each metre driven across the passes, which compacts worked ground. */
const CROSSING_COST_FACTOR = 8;
/** Exceeds any detour that a farmer would accept instead of turning by hand. */
const MANUAL_CONNECTION_COST_M = 5000;
/** Among equally long turns, prefers the nearest pass. */
const SEPARATION_COST_FACTOR = 0.005;

export function computeManoeuvreCostM(
  lengthM: number,
  gearChangeCount: number,
): number {
  return lengthM + gearChangeCount * GEAR_CHANGE_COST_M;
}

export function computeCrossingCostM(crossingLengthM: number): number {
  return crossingLengthM * CROSSING_COST_FACTOR;
}

/** Makes the machine merge into a lap instead of looping onto it. */
export function computeSteeringCostM(
  sweepRad: number,
  turnRadiusM: number,
): number {
  return STEERING_COST_FACTOR * turnRadiusM * Math.min(sweepRad, 2 * Math.PI);
}

export function computeManualCostM(separationM: number): number {
  return MANUAL_CONNECTION_COST_M + separationM;
}

export function computeSeparationCostM(separationM: number): number {
  return separationM * SEPARATION_COST_FACTOR;
}

/** Returns the length of the Dubins path between the ends of two parallel passes, in closed form. */
export function computeUTurnLengthM(
  lateralM: number,
  staggerM: number,
  turnRadiusM: number,
): number {
  const diameterM = 2 * turnRadiusM;
  const staggerM2 = staggerM * staggerM;
  if (lateralM >= diameterM) {
    return (
      Math.PI * turnRadiusM +
      Math.sqrt((lateralM - diameterM) * (lateralM - diameterM) + staggerM2)
    );
  }
  const lineM2 = staggerM2 + lateralM * lateralM - diameterM * diameterM;
  if (lineM2 >= 0) {
    const lineM = Math.sqrt(lineM2);
    const swingRad = Math.atan2(
      diameterM * staggerM - lineM * lateralM,
      lineM * staggerM + diameterM * lateralM,
    );
    return turnRadiusM * (Math.PI + 2 * swingRad) + lineM;
  }
  const centreDistanceM = Math.sqrt(
    (lateralM + diameterM) * (lateralM + diameterM) + staggerM2,
  );
  return (
    turnRadiusM * (Math.PI + 4 * Math.acos(centreDistanceM / (2 * diameterM)))
  );
}
