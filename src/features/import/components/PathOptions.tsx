import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportedPath } from '../../../domain/formats/types';
import { Picker } from '../../../shared/forms/Picker';
import { SegmentedControl } from '../../../shared/forms/SegmentedControl';
import type { ImportDraft } from '../hooks/useImportDraft';

interface PathOptionsProps {
  path: ImportedPath;
  draft: ImportDraft;
}

export function PathOptions({ path, draft }: PathOptionsProps): ReactElement {
  const { t } = useTranslation();
  const placement = draft.placements.get(path.id);
  const isReplayed = draft.isReplayed(path);
  return (
    <>
      <SegmentedControl
        label={t('import.driving.label')}
        hint={t(
          isReplayed
            ? 'import.driving.replayHint'
            : 'import.driving.repeatHint',
        )}
        options={[
          { value: false, label: t('import.driving.repeat') },
          { value: true, label: t('import.driving.replay') },
        ]}
        value={isReplayed}
        onChange={value => draft.setIsReplayed(path.id, value)}
      />
      {placement && (
        <Picker
          label={t('import.targetField')}
          options={draft.targets.map(target => ({
            value: target.id,
            label: draft.getName(target),
          }))}
          value={placement.field.id}
          onChange={targetId => draft.setTargetId(path.id, targetId)}
        />
      )}
    </>
  );
}
