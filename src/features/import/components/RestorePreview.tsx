import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  planRestore,
  type RestorePlan,
  type TablePlan,
} from '../../../services/import/planRestore';
import type { Backup } from '../../../services/import/readBackup';
import { restoreBackup } from '../../../services/import/restoreBackup';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconTile } from '../../../shared/components/IconTile';
import { QueryView } from '../../../shared/components/QueryView';
import { ScrollScreen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Column, Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { Text } from '../../../shared/components/Text';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { ProgressCard } from '../../../shared/export/ProgressCard';
import { useProgressTask } from '../../../shared/export/useProgressTask';
import { SwitchRow } from '../../../shared/forms/SwitchRow';
import { useAction } from '../../../shared/hooks/useAction';
import { useFormatter } from '../../../shared/hooks/useFormatter';

const TABLE_ROWS = [
  ['machines', 'fields'],
  ['paths', 'jobs'],
] as const;

function sumCounts(
  plan: RestorePlan,
  name: keyof TablePlan & `${string}Count`,
): number {
  return Object.values(plan).reduce((sum, table) => sum + table[name], 0);
}

function AddedCounts({ plan }: { plan: RestorePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <Section title={t('import.restore.toAdd')}>
      <Card isHighlighted>
        {TABLE_ROWS.map(tables => (
          <Row key={tables[0]}>
            {tables.map(table => (
              <Statistic
                key={table}
                isLarge
                testID={`restore-${table}`}
                label={t(`import.restore.table.${table}`)}
                value={formatQuantity('scalar', plan[table].addedCount)}
              />
            ))}
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function RestorePreview({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, sync } = useServices();
  const { showToast } = useFeedback();
  const { formatDateTime } = useFormatter();
  const task = useProgressTask();
  const [includeDeleted, setIncludeDeleted] = useState(false);
  const planQuery = useQuery({
    queryKey: ['restorePlan', backup.createdAt, includeDeleted],
    queryFn: () => planRestore(database, backup, includeDeleted),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const restore = useAction(() =>
    task.run(async ({ signal, onProgress }) => {
      // A record that only the backend has so far must not be taken for a missing one.
      await sync.synchronize();
      await restoreBackup(database, backup, { includeDeleted, onProgress });
      showToast(t('import.restore.done'));
      if (!signal?.aborted) {
        navigation.goBack();
      }
    }),
  );

  function renderPlan(plan: RestorePlan): ReactElement {
    const presentCount = sumCounts(plan, 'presentCount');
    const deletedCount = sumCounts(plan, 'deletedCount');
    const addedCount = sumCounts(plan, 'addedCount');
    if (addedCount === 0 && deletedCount === 0) {
      return (
        <EmptyState
          icon="database-check-outline"
          title={t('import.restore.completeTitle')}
          message={t('import.restore.completeMessage')}
        >
          <Button
            variant="secondary"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      );
    }
    return (
      <ScrollScreen
        footer={
          <Button
            label={t('import.restore.action')}
            isDisabled={addedCount === 0}
            isLoading={restore.isPending}
            onPress={restore.run}
          />
        }
      >
        <Row gap="md">
          <IconTile icon="database-import-outline" />
          <Column isFlexible gap="none">
            <Text variant="subheading">{t('export.backup.fileName')}</Text>
            <Text color="secondaryText">
              {formatDateTime(backup.createdAt)}
            </Text>
          </Column>
        </Row>
        {task.progress !== null && (
          <ProgressCard
            title={t('import.restore.progress')}
            progress={task.progress}
          />
        )}
        <AddedCounts plan={plan} />
        {presentCount > 0 && (
          <Banner
            tone="info"
            message={t('import.restore.present', { count: presentCount })}
          />
        )}
        {deletedCount > 0 && (
          <SwitchRow
            label={t('import.restore.includeDeleted', { count: deletedCount })}
            value={includeDeleted}
            onChange={setIncludeDeleted}
          />
        )}
      </ScrollScreen>
    );
  }

  return <QueryView query={planQuery}>{renderPlan}</QueryView>;
}
