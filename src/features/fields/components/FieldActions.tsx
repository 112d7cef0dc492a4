import type { Field } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useAction } from '../../../shared/hooks/useAction';
import { useDatabaseQuery } from '../../../shared/hooks/useRecords';
import { useOpenTab } from '../../../shared/navigation/useOpenTab';
import { useRunningJobGuard } from '../hooks/useRunningJobGuard';

export function FieldActions({ field }: { field: Field }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { database } = useServices();
  const { requestConfirmation } = useFeedback();
  const fieldId = field.id;
  const checkNotInUse = useRunningJobGuard(fieldId);
  const totals = useDatabaseQuery(
    ['jobs', 'fieldTotals', fieldId],
    ({ jobs }) => jobs.getTotals({ fieldId }),
  ).data;

  const deleteField = useAction(async () => {
    const isConfirmed =
      checkNotInUse() &&
      (await requestConfirmation({
        title: t('fields.delete.title', { name: field.name }),
        message: t('fields.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await database.fields.delete(fieldId);
      navigation.goBack();
    }
  });

  return (
    <Section title={t('fields.field')}>
      <ListRow
        icon="history"
        title={t('fields.detail.history')}
        detail={
          totals && t('fields.detail.jobCount', { count: totals.jobCount })
        }
        onPress={() => openTab('History', { fieldId })}
      />
      <ListRow
        icon="cloud-download-outline"
        title={t('fields.detail.offlineMap')}
        onPress={() => navigation.navigate('OfflineMaps', { fieldId })}
      />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('fields.delete.action')}
        onPress={deleteField.run}
      />
    </Section>
  );
}
