import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createFileName } from '../../domain/formats/names';
import type { RunTaskOptions } from '../../domain/tasks';
import { writeBackup } from '../../services/export/writeBackup';
import { Banner } from '../components/Banner';
import { ListRow } from '../components/ListRow';
import { usePlatform } from '../context/platform';
import { useServices } from '../context/services';
import { useAction } from '../hooks/useAction';
import { ProgressCard } from './ProgressCard';
import { appendDate } from './useExport';
import { useProgressTask } from './useProgressTask';

/** Shares a backup of the account, with progress. */
export function ExportBackupRow(): ReactElement {
  const { t } = useTranslation();
  const { files, clock } = usePlatform();
  const services = useServices();
  const task = useProgressTask();
  const [omittedJobCount, setOmittedJobCount] = useState(0);

  function shareBackup(options: RunTaskOptions): Promise<void> {
    const createdAt = new Date(clock.getWallTimeMs()).toISOString();
    return files.shareFile({
      name: createFileName(
        appendDate(t('export.backup.fileName'), createdAt),
        'jsonl',
      ),
      mimeType: 'application/octet-stream',
      async writeContent(appendText) {
        const result = await writeBackup(services, {
          ...options,
          createdAt,
          appendText,
        });
        setOmittedJobCount(result.omittedJobCount);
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
      {omittedJobCount > 0 && (
        <Banner
          tone="warning"
          message={t('export.backup.omitted', { count: omittedJobCount })}
        />
      )}
    </>
  );
}

export function RestoreBackupRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="database-import-outline"
      title={t('export.backup.restore')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
