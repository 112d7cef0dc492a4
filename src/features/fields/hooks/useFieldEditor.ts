import {
  fieldSchema,
  type Field,
  type FieldGeometry,
} from '@furrowline/contracts';
import { useMemo, useReducer, useState, type Dispatch } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  computeFieldAreaHa,
  estimateFieldAreaHa,
} from '../../../domain/boundary/fieldRings';
import {
  validateFieldRings,
  type BoundaryProblem,
} from '../../../domain/boundary/validateFieldRings';
import type { NewRecord } from '../../../services/database/AccountDatabase';
import { refreshPathPreviews } from '../../../services/paths/pathPreview';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';
import { useEditorExit } from '../../../shared/fields/useEditorExit';
import { useRecordForm } from '../../../shared/forms/useRecordForm';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { deriveFieldGeometry, rebaseFieldDraft } from '../state/fieldDraft';
import {
  createFieldEditorState,
  reduceFieldEditor,
  type FieldEditorAction,
  type FieldEditorState,
} from '../state/fieldEditorReducer';
import { useEdgeRecording, type EdgeRecording } from './useEdgeRecording';

const nameFormSchema = fieldSchema.pick({ name: true });

export interface FieldEditor {
  state: FieldEditorState;
  dispatch: Dispatch<FieldEditorAction>;
  geometry: FieldGeometry;
  problem: BoundaryProblem | null;
  /** Null while the geometry has a problem. */
  areaHa: number | null;
  nameControl: Control<{ name: string }>;
  recording: EdgeRecording;
  save: Action;
}

export function useFieldEditor(
  fieldId: string | undefined,
  field: Field | null,
  initialName: string,
): FieldEditor {
  const { t } = useTranslation();
  const { database } = useServices();
  const { crashReporter } = usePlatform();
  const { showToast } = useFeedback();
  const [state, dispatch] = useReducer(
    reduceFieldEditor,
    field,
    createFieldEditorState,
  );
  const { draft } = state;
  const [initialDraft] = useState(draft);
  const [openedField] = useState(field ?? undefined);
  const form = useRecordForm(nameFormSchema, {
    name: field?.name ?? initialName,
  });
  const recording = useEdgeRecording(fieldId, state, dispatch);

  const geometry = useMemo(() => deriveFieldGeometry(draft), [draft]);
  const problem = useMemo(() => validateFieldRings(geometry), [geometry]);
  const areaHa = useMemo(
    () => (problem ? null : estimateFieldAreaHa(geometry)),
    [geometry, problem],
  );

  const isRenamed = form.formState.isDirty;
  const isReshaped = draft !== initialDraft;
  const closeEditor = useEditorExit(isRenamed || isReshaped, recording);

  /** Keeps what another device has changed meanwhile, unless this editor changed it too. */
  function buildShape(): Omit<NewRecord<Field>, 'name'> {
    const savedDraft =
      field && field !== openedField
        ? rebaseFieldDraft(draft, initialDraft, field)
        : draft;
    const savedGeometry =
      savedDraft === draft ? geometry : deriveFieldGeometry(savedDraft);
    return {
      ...savedDraft,
      ...savedGeometry,
      areaHa: computeFieldAreaHa(savedGeometry),
    };
  }

  async function saveField({ name }: { name: string }): Promise<void> {
    if (problem) {
      showToast(t(`fields.problem.${problem.code}`), 'danger');
      return;
    }
    const { id } = field
      ? await database.fields.update(
          field.id,
          {
            ...(isRenamed && { name }),
            ...(isReshaped && buildShape()),
          },
          openedField,
        )
      : await database.fields.create({ name, ...buildShape() });
    if (field && isReshaped) {
      refreshPathPreviews(database, id).catch(crashReporter.captureError);
    }
    closeEditor(id);
  }

  const save = useAction<[]>(
    // A collapsed panel hides the error under the name.
    form.handleSubmit(saveField, errors =>
      showToast(`${t('common.name')}: ${errors.name?.message}`, 'danger'),
    ),
  );
  return {
    state,
    dispatch,
    geometry,
    problem,
    areaHa,
    nameControl: form.control,
    recording,
    save,
  };
}
