import type { Path } from '@furrowline/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NewRecord } from '../../../services/database/AccountDatabase';
import { Button } from '../../../shared/components/Button';
import { useServices } from '../../../shared/context/services';
import { NameDialog } from '../../../shared/fields/NameDialog';
import { suggestName } from '../../../shared/fields/suggestName';
import { useBoundaryAccuracyNotice } from '../../../shared/fields/useBoundaryAccuracyNotice';
import { useAction } from '../../../shared/hooks/useAction';
import { useSaveMachineChoice } from '../../../shared/machines/useMachineSuggestion';
import type { PathEditor } from '../hooks/usePathEditor';

type PathAttributes = Omit<NewRecord<Path>, 'name' | 'fieldId' | 'source'>;

interface SavePathButtonProps {
  editor: PathEditor;
  onSaved: (fieldId: string) => void;
}

export function SavePathButton({
  editor: {
    field,
    mode,
    path,
    openedPath,
    paths,
    definition,
    preview,
    tractor,
  },
  onSaved,
}: SavePathButtonProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const saveMachineChoice = useSaveMachineChoice();
  const confirmAccuracy = useBoundaryAccuracyNotice();
  // The attributes as previewed at the tap on Save, while they wait for a name.
  const [unnamedPath, setUnnamedPath] = useState<PathAttributes | null>(null);

  async function savePath(
    attributes: PathAttributes,
    name: string,
  ): Promise<void> {
    const fieldId = field.id;
    await (path
      ? database.paths.update(path.id, attributes, openedPath)
      : database.paths.create({ ...attributes, name, fieldId, source: null }));
    onSaved(fieldId);
    setUnnamedPath(null);
    if (attributes.previewMachineId) {
      await saveMachineChoice({
        machineId: attributes.previewMachineId,
        presetId: attributes.previewPresetId,
      });
    }
  }

  const save = useAction(async () => {
    const { plan } = preview;
    if (!definition || !plan || !(await confirmAccuracy(field, definition))) {
      return;
    }
    const attributes = {
      ...definition,
      polyline: plan.polyline,
      spacingM: plan.spacingM,
      previewMachineId: tractor.machine?.id ?? null,
      previewPresetId: tractor.presetId,
    };
    await (path ? savePath(attributes, path.name) : setUnnamedPath(attributes));
  });

  return (
    <>
      <Button
        label={t('common.save')}
        isDisabled={preview.status !== 'ready'}
        isLoading={save.isPending}
        onPress={save.run}
      />
      {unnamedPath && (
        <NameDialog
          title={t('paths.editor.nameTitle')}
          initialName={suggestName(
            paths,
            number => `${t(`paths.mode.${mode}`)} ${number}`,
          )}
          onSave={name => savePath(unnamedPath, name)}
          onClose={() => setUnnamedPath(null)}
        />
      )}
    </>
  );
}
