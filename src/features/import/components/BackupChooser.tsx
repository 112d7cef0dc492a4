import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ScrollScreen } from '../../../shared/components/Screen';
import type { ImportSource } from '../hooks/useImportSource';
import { RefusalBanner } from './RefusalBanner';

export function BackupChooser({
  source,
}: {
  source: ImportSource;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <RefusalBanner source={source} />
      <EmptyState
        icon="database-import-outline"
        title={t('import.restore.chooseTitle')}
        message={t('import.restore.chooseMessage')}
      >
        <Button
          icon="folder-open-outline"
          label={t('import.chooseFiles')}
          onPress={source.pickFiles}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
