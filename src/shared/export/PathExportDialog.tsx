import type { Path } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionDialog } from '../forms/OptionDialog';
import { useExportPath, type PathFileFormat } from './useExport';

interface PathExportDialogProps {
  path: Path;
  onClose: () => void;
}

/** Asks for a format, and shares `path` in it. */
export function PathExportDialog({
  path,
  onClose,
}: PathExportDialogProps): ReactElement {
  const { t } = useTranslation();
  const exportPath = useExportPath();
  return (
    <OptionDialog<PathFileFormat>
      title={t('export.path')}
      options={[
        {
          value: 'json',
          label: 'JSON',
          detail: t('export.jsonHint'),
          icon: 'code-json',
        },
        {
          value: 'csv',
          label: 'CSV',
          detail: t('export.csvHint'),
          icon: 'file-delimited-outline',
        },
      ]}
      onSelect={format => exportPath.run(path, format)}
      onClose={onClose}
    />
  );
}
