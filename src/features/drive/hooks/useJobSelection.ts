import type { Field, Machine, Path, WorkPreset } from '@furrowline/contracts';
import { useMemo, useState } from 'react';
import {
  useFieldPaths,
  useFields,
  useRecentJobs,
} from '../../../shared/hooks/useRecords';
import type { MachineChoice } from '../../../shared/machines/machineSuggestion';
import { useMachineSuggestion } from '../../../shared/machines/useMachineSuggestion';
import { createFieldLocator, selectRecord } from '../utils/suggestion';
import { useDriveState } from './useDriveState';

/** What the user has picked. An absent attribute is suggested. */
export interface JobChoice extends MachineChoice {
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

/** Completes `choice` with the suggested machine, the field that it is in, and the path last driven there. */
export function useJobSelection(
  choice: JobChoice,
  isEnabled: boolean,
): SelectedRecords {
  const { machine, preset, isLoading } = useMachineSuggestion(choice);
  const fields = useFields();
  const jobs = useRecentJobs();
  const recentJobs = jobs.data ?? [];
  const machineFieldId = useMachineFieldId(fields.data, isEnabled);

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
    isLoading:
      isLoading || [fields, jobs, paths].some(query => query.isPending),
    machine,
    preset,
    field,
    path: selectRecord(paths.data ?? [], [
      choice.pathId,
      ...recentJobs.map(job => job.pathId),
    ]),
  };
}
