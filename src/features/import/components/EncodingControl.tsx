import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_ENCODINGS } from '../../../domain/formats/types';
import { SegmentedControl } from '../../../shared/forms/SegmentedControl';
import type { ImportSource } from '../hooks/useImportSource';

const ENCODING_OPTIONS = TEXT_ENCODINGS.map(value => ({ value, label: value }));

export function EncodingControl({
  source,
}: {
  source: ImportSource;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('import.encoding.label')}
      hint={t('import.encoding.hint')}
      options={ENCODING_OPTIONS}
      value={source.options.encoding}
      onChange={encoding => source.changeOptions({ encoding })}
    />
  );
}
