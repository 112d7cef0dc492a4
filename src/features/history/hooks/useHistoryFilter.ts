import { useMemo, useState } from 'react';
import {
  resolvePreset,
  toStartTimeBounds,
  type DateRange,
  type PeriodPreset,
} from '../../../domain/history/period';
import type { JobFilter } from '../../../services/database/AccountDatabase';
import { useRecord } from '../../../shared/hooks/useRecords';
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

interface FilterChoice extends Pick<JobFilter, 'machineId' | 'fieldId'> {
  period?: Period;
}

/** Returns `recordId`, or undefined once that record is deleted. */
function useExistingId(
  table: 'machines' | 'fields',
  recordId: string | undefined,
): string | undefined {
  return useRecord(table, recordId).data === null ? undefined : recordId;
}

/** The params with which a machine or field opens History replace the whole filter. */
export function useHistoryFilter({
  route: { params },
}: ScreenProps<'History'>): HistoryFilter {
  const todayMs = useTodayMs();
  const [choice, setChoice] = useState<FilterChoice>({ ...params });
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setChoice({ ...params });
  }
  const machineId = useExistingId('machines', choice.machineId);
  const fieldId = useExistingId('fields', choice.fieldId);
  const { period = null } = choice;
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
    setMachineId: id => setChoice({ ...choice, machineId: id }),
    setFieldId: id => setChoice({ ...choice, fieldId: id }),
    setPeriod: value => setChoice({ ...choice, period: value }),
    clearFilter: () => setChoice({}),
  };
}
