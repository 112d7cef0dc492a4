import { TrackFlag, type Track } from '@furrowline/contracts';

export interface PassError {
  passNumber: number;
  /** Mean absolute cross-track error. */
  avgErrorCm: number;
}

/** Returns the error of each pass and headland lap that `track` worked, by ascending number. */
export function computePassErrors({
  pointCount,
  flags,
  passNumber,
  crossTrackCm,
}: Track): PassError[] {
  const totals = new Map<number, { sumCm: number; count: number }>();
  for (let index = 0; index < pointCount; index++) {
    if (flags[index] & TrackFlag.working) {
      let total = totals.get(passNumber[index]);
      if (!total) {
        total = { sumCm: 0, count: 0 };
        totals.set(passNumber[index], total);
      }
      total.sumCm += Math.abs(crossTrackCm[index]);
      total.count++;
    }
  }
  return Array.from(totals, ([number, { sumCm, count }]) => ({
    passNumber: number,
    avgErrorCm: sumCm / count,
  })).sort((first, second) => first.passNumber - second.passNumber);
}
