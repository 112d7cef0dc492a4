import { implementWidthSchema } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveImport } from '../../../services/import/saveImport';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useUnsavedChangesGuard } from '../../../shared/hooks/useUnsavedChangesGuard';
import type { ImportDraft } from './useImportDraft';

export const oldSpacingSchema = z
  .number()
  .min(0)
  .max(implementWidthSchema.maxValue!);
const spacingFormSchema = z.object({ oldSpacingM: oldSpacingSchema });

export type SpacingControl = Control<z.infer<typeof spacingFormSchema>>;

interface SaveImport extends Action {
  /** Null unless a selected line marks a swath edge. */
  spacingControl: SpacingControl | null;
  /** The valid old spacing, or 0. */
  oldSpacingM: number;
}

export function useSaveImport(draft: ImportDraft, source: string): SaveImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const { database } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const { formatQuantity } = useFormatter();
  const { control, handleSubmit } = useZodForm(spacingFormSchema, {
    oldSpacingM: NaN,
  });
  const oldSpacingM =
    oldSpacingSchema.safeParse(useWatch({ control, name: 'oldSpacingM' }))
      .data ?? 0;
  const disableGuard = useUnsavedChangesGuard(draft.isEdited);
  const needsSpacing = draft.selectedPaths.some(({ swathEdge }) => swathEdge);

  async function confirmPlacements(): Promise<boolean> {
    const distancesM = Array.from(
      draft.placements.values(),
      placement => placement?.farDistanceM ?? 0,
    );
    const maxDistanceM = distancesM.reduce(
      (max, value) => Math.max(max, value),
      0,
    );
    return (
      maxDistanceM === 0 ||
      requestConfirmation({
        title: t('import.far.title'),
        message: t('import.far.message', {
          distance: formatQuantity('distance', maxDistanceM),
        }),
        confirmLabel: t('import.far.confirm'),
      })
    );
  }

  async function saveSelection(): Promise<void> {
    if (!(await confirmPlacements())) {
      return;
    }
    await saveImport(
      { database, clock },
      {
        source,
        oldSpacingM,
        fields: draft.selectedFields.map(field => ({
          ...field,
          name: draft.getName(field),
        })),
        paths: draft.selectedPaths.map(path => ({
          ...path,
          name: draft.getName(path),
          replayAsRecorded: draft.isReplayed(path),
          targetId: draft.placements.get(path.id)!.field.id,
        })),
      },
    );
    showToast(t('import.imported', { count: draft.selectedIds.size }));
    disableGuard();
    navigation.goBack();
  }

  const action = useAction(() =>
    needsSpacing ? handleSubmit(saveSelection)() : saveSelection(),
  );
  return {
    ...action,
    spacingControl: needsSpacing ? control : null,
    oldSpacingM,
  };
}
