import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../shared/components/QueryView';
import { ScrollScreen } from '../../../shared/components/Screen';
import { ProgressCard } from '../../../shared/export/ProgressCard';
import { useFields } from '../../../shared/hooks/useRecords';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { BackupChooser } from '../components/BackupChooser';
import { ImportPreview } from '../components/ImportPreview';
import { RestorePreview } from '../components/RestorePreview';
import { SourceChooser } from '../components/SourceChooser';
import { useImportSource } from '../hooks/useImportSource';

export function ImportScreen({
  route,
}: ScreenProps<'Import'> | ScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const source = useImportSource();
  const fieldsQuery = useFields();
  const openFieldId = route.params?.fieldId;
  const { result, progress } = source;

  if (progress !== null) {
    return (
      <ScrollScreen>
        <ProgressCard
          title={t('import.reading')}
          progress={progress}
          onCancel={source.cancelReading}
        />
      </ScrollScreen>
    );
  }
  if (result?.kind === 'backup') {
    return <RestorePreview backup={result.backup} />;
  }
  if (result?.kind === 'items') {
    return (
      <QueryView query={fieldsQuery}>
        {savedFields => (
          <ImportPreview
            source={source}
            content={result.content}
            sourceName={result.sourceName}
            savedFields={savedFields}
            openFieldId={openFieldId}
          />
        )}
      </QueryView>
    );
  }
  return route.name === 'Restore' ? (
    <BackupChooser source={source} />
  ) : (
    <SourceChooser source={source} openFieldId={openFieldId} />
  );
}
