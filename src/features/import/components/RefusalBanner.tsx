import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeImportError } from '../../../services/import/importMessages';
import { Banner } from '../../../shared/components/Banner';
import type { ImportSource } from '../hooks/useImportSource';

export function RefusalBanner({
  source,
}: {
  source: ImportSource;
}): ReactElement | null {
  const { t } = useTranslation();
  if (source.result?.kind !== 'refusal') {
    return null;
  }
  const { error } = source.result;
  const { fileName } = error.location;
  const assumeWgs84 = {
    label: t('import.assumeWgs84'),
    onPress: () => source.changeOptions({ assumeWgs84: true }),
  };
  return (
    <Banner
      testID="import-error"
      tone="danger"
      title={
        fileName ? t('import.fileRefused', { fileName }) : t('import.refused')
      }
      message={describeImportError(error, t)}
      action={error.code === 'missingProjection' ? assumeWgs84 : undefined}
    />
  );
}
