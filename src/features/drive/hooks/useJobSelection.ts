import type { Field, Machine, Path, WorkPreset } from '@furrowline/contracts';
import { useMemo, useState } from 'react';
import {
  useDatabaseQuery,
  useFieldPaths,
  useFields,
  useMachines,
} from '../../../shared/hooks/useRecords';
import {
  createFieldLocator,
  findLastPresetId,
  selectRecord,
} from '../utils/suggestion';
import { useDriveState } from './useDriveState';

const RECENT_JOB_COUNT = 50;

/** What the user has picked. An absent attribute is suggested. */
export interface JobChoice {
  machineId?: string;
  presetId?: string | null;
  fieldId?: string;
  pathId?: string;
}

export interface SelectedRecords {
  isLoading: boolean;
  machine: Machine | null;
  preset: WorkPreset | null;
  field: Field | null;
  path: Path | null;
}

const NO_RECORDS: SelectedRecords = {
  isLoading: false,
  machine: null,
  preset: null,
  field: null,
  path: null,
};

/** Returns the id of the field that the machine is in, or was in last. */
function useMachineFieldId(
  fields: Field[] | undefined,
  isEnabled: boolean,
): string | null {
  const findFieldId = useMemo(() => createFieldLocator(fields ?? []), [fields]);
  const fieldId = useDriveState(({ pose }) =>
    isEnabled && pose ? findFieldId(pose) : null,
  );
  const [lastFieldId, setLastFieldId] = useState(fieldId);
  if (fieldId !== null && fieldId !== lastFieldId) {
    setLastFieldId(fieldId);
  }
  return fieldId ?? lastFieldId;
}

/** Completes `choice` with the last machine, the field that it is in, and the path last driven there. */
export function useJobSelection(
  choice: JobChoice,
  isEnabled: boolean,
): SelectedRecords {
  const machines = useMachines();
  const fields = useFields();
  const jobs = useDatabaseQuery(['jobs', 'recent'], database =>
    database.jobs.list({}, { offset: 0, limit: RECENT_JOB_COUNT }),
  );
  const recentJobs = jobs.data ?? [];
  const machineFieldId = useMachineFieldId(fields.data, isEnabled);

  const machine = selectRecord(machines.data ?? [], [
    choice.machineId,
    ...recentJobs.map(job => job.machineId),
    machines.data?.find(({ calibrated }) => calibrated)?.id,
  ]);
  const { presetId = findLastPresetId(recentJobs, machine?.id) } = choice;
  const field = selectRecord(fields.data ?? [], [
    choice.fieldId,
    machineFieldId,
    ...recentJobs.map(job => job.fieldId),
  ]);
  const paths = useFieldPaths(field?.id);
  if (!isEnabled) {
    return NO_RECORDS;
  }
  return {
    isLoading: [machines, fields, jobs, paths].some(query => query.isPending),
    machine,
    preset: machine?.presets.find(preset => preset.id === presetId) ?? null,
    field,
    path: selectRecord(paths.data ?? [], [
      choice.pathId,
      ...recentJobs.map(job => job.pathId),
    ]),
  };
}
