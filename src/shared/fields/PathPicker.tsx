import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker } from '../forms/Picker';
import { useFieldPaths } from '../hooks/useRecords';
import { createPathOption } from './pathModes';

interface PathPickerProps {
  fieldId: string | null | undefined;
  pathId: string | null | undefined;
  onChange: (pathId: string) => void;
  isDisabled?: boolean;
}

/** Selects one of the paths of `fieldId`. It is disabled while the field has none. */
export function PathPicker({
  fieldId,
  pathId,
  onChange,
  isDisabled,
}: PathPickerProps): ReactElement {
  const { t } = useTranslation();
  const paths = useFieldPaths(fieldId).data ?? [];
  return (
    <Picker
      label={t('paths.path')}
      options={paths.map(path => createPathOption(path, t))}
      value={pathId ?? undefined}
      onChange={onChange}
      isDisabled={isDisabled || paths.length === 0}
    />
  );
}
