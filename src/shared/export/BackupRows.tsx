import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createFileName } from '../../domain/formats/names';
import type { RunTaskOptions } from '../../domain/tasks';
import {
  writeBackup,
  type BackupOptions,
  type BackupResult,
} from '../../services/export/writeBackup';
import { Banner } from '../components/Banner';
import { ListRow } from '../components/ListRow';
import { usePlatform } from '../context/platform';
import { useServices } from '../context/services';
import { useAction } from '../hooks/useAction';
import { ProgressCard } from './ProgressCard';
import { appendDate } from './useExport';
import { useProgressTask } from './useProgressTask';

interface ShareBackupRowProps {
  writeContent: (options: BackupOptions) => Promise<BackupResult>;
  formatWarning: (incompleteJobCount: number) => string;
}

/** Shares a backup, with progress. */
export function ShareBackupRow({
  writeContent,
  formatWarning,
}: ShareBackupRowProps): ReactElement {
  const { t } = useTranslation();
  const { files, clock } = usePlatform();
  const task = useProgressTask();
  const [incompleteJobCount, setIncompleteJobCount] = useState(0);

  function shareBackup(options: RunTaskOptions): Promise<void> {
    const createdAt = new Date(clock.getWallTimeMs()).toISOString();
    return files.shareFile({
      name: createFileName(
        appendDate(t('export.backup.fileName'), createdAt),
        'jsonl',
      ),
      mimeType: 'application/octet-stream',
      async writeContent(appendText) {
        const result = await writeContent({
          ...options,
          createdAt,
          appendText,
        });
        setIncompleteJobCount(result.incompleteJobCount);
      },
    });
  }
  const exportBackup = useAction(() => task.run(shareBackup));

  return (
    <>
      {task.progress === null ? (
        <ListRow
          icon="database-export-outline"
          trailingIcon="share-variant-outline"
          title={t('export.backup.title')}
          detail={t('export.backup.hint')}
          onPress={exportBackup.run}
        />
      ) : (
        <ProgressCard
          title={t('export.backup.progress')}
          progress={task.progress}
          onCancel={task.cancel}
        />
      )}
      {incompleteJobCount > 0 && (
        <Banner tone="warning" message={formatWarning(incompleteJobCount)} />
      )}
    </>
  );
}

export function ExportBackupRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <ShareBackupRow
      writeContent={options => writeBackup(services, options)}
      formatWarning={count => t('export.backup.incomplete', { count })}
    />
  );
}

export function RestoreBackupRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="database-import-outline"
      title={t('export.backup.restore')}
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
