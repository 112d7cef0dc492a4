import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

export const PERIOD_PRESETS = [
  'today',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Calendar days in the device's time zone, both included. */
export interface DateRange {
  firstDay: Date;
  lastDay: Date;
}

export function resolvePreset(preset: PeriodPreset, now: Date): DateRange {
  const year = now.getFullYear();
  const month = now.getMonth();
  const createMonthRange = (
    firstMonth: number,
    monthCount: number,
  ): DateRange => ({
    firstDay: new Date(year, firstMonth, 1),
    lastDay: new Date(year, firstMonth + monthCount, 0),
  });
  const ranges: Record<PeriodPreset, DateRange> = {
    today: { firstDay: now, lastDay: now },
    last7Days: { firstDay: addDays(now, -6), lastDay: now },
    thisMonth: createMonthRange(month, 1),
    lastMonth: createMonthRange(month - 1, 1),
    thisYear: createMonthRange(0, 12),
    lastYear: createMonthRange(-12, 12),
  };
  return ranges[preset];
}

/** Returns the inclusive and exclusive timestamps that bound `range`. */
export function toStartTimeBounds({ firstDay, lastDay }: DateRange): {
  startedFrom: string;
  startedBefore: string;
} {
  return {
    startedFrom: startOfDay(firstDay).toISOString(),
    startedBefore: startOfDay(addDays(lastDay, 1)).toISOString(),
  };
}
