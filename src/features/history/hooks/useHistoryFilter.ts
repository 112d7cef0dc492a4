import { useMemo, useState } from 'react';
import {
  resolvePreset,
  toStartTimeBounds,
  type DateRange,
  type PeriodPreset,
} from '../../../domain/history/period';
import type { JobFilter } from '../../../services/database/AccountDatabase';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useTodayMs } from './useTodayMs';

export type Period = PeriodPreset | DateRange | null;

export interface HistoryFilter {
  jobFilter: JobFilter;
  period: Period;
  /** The days that `period` spans. */
  range: DateRange | null;
  isActive: boolean;
  setMachineId: (machineId: string | undefined) => void;
  setFieldId: (fieldId: string | undefined) => void;
  setPeriod: (period: Period) => void;
  clearFilter: () => void;
}

/** The machine and field are route parameters, so that their cards can open History filtered. */
export function useHistoryFilter({
  route,
  navigation,
}: ScreenProps<'History'>): HistoryFilter {
  const todayMs = useTodayMs();
  const { machineId, fieldId } = route.params ?? {};
  const [period, setPeriod] = useState<Period>(null);
  const range =
    typeof period === 'string'
      ? resolvePreset(period, new Date(todayMs))
      : period;
  const { startedFrom, startedBefore }: JobFilter = range
    ? toStartTimeBounds(range)
    : {};
  const jobFilter = useMemo(
    () => ({ machineId, fieldId, startedFrom, startedBefore }),
    [machineId, fieldId, startedFrom, startedBefore],
  );
  return {
    jobFilter,
    range,
    period,
    isActive: !!(machineId || fieldId || period),
    setMachineId: id => navigation.setParams({ machineId: id }),
    setFieldId: id => navigation.setParams({ fieldId: id }),
    setPeriod,
    clearFilter() {
      navigation.setParams({ machineId: undefined, fieldId: undefined });
      setPeriod(null);
    },
  };
}
