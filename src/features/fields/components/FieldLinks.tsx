import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { useDatabaseQuery } from '../../../shared/hooks/useRecords';
import { useOpenTab } from '../../../shared/navigation/useOpenTab';

export function FieldLinks({ fieldId }: { fieldId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const totals = useDatabaseQuery(
    ['jobs', 'fieldTotals', fieldId],
    ({ jobs }) => jobs.getTotals({ fieldId }),
  ).data;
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
    </Section>
  );
}
