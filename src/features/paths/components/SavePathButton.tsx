import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useServices } from '../../../shared/context/services';
import { NameDialog } from '../../../shared/fields/NameDialog';
import { suggestName } from '../../../shared/fields/suggestName';
import { useBoundaryAccuracyNotice } from '../../../shared/fields/useBoundaryAccuracyNotice';
import { useAction } from '../../../shared/hooks/useAction';
import type { PathEditor } from '../hooks/usePathEditor';

interface SavePathButtonProps {
  editor: PathEditor;
  onSaved: (fieldId: string) => Promise<void>;
}

export function SavePathButton({
  editor: { field, mode, path, paths, definition, preview, tractor },
  onSaved,
}: SavePathButtonProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const confirmAccuracy = useBoundaryAccuracyNotice();
  const [isNaming, setIsNaming] = useState(false);

  async function savePath(name: string): Promise<void> {
    const fieldId = field.id;
    const { polyline, spacingM } = preview.plan!;
    const attributes = {
      ...definition!,
      name,
      polyline,
      spacingM,
      previewMachineId: tractor.machine?.id ?? null,
      previewPresetId: tractor.presetId,
    };
    await (path
      ? database.paths.update(path.id, attributes)
      : database.paths.create({ ...attributes, fieldId, source: null }));
    await onSaved(fieldId);
    setIsNaming(false);
  }

  const save = useAction(async () => {
    if (definition && (await confirmAccuracy(field, definition))) {
      await (path ? savePath(path.name) : setIsNaming(true));
    }
  });

  return (
    <>
      <Button
        label={t('common.save')}
        isDisabled={preview.status !== 'ready'}
        isLoading={save.isPending}
        onPress={save.run}
      />
      {isNaming && (
        <NameDialog
          title={t('paths.editor.nameTitle')}
          initialName={suggestName(
            paths,
            number => `${t(`paths.mode.${mode}`)} ${number}`,
          )}
          onSave={savePath}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
