import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components/ListRow';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useDatabaseQuery } from '../../../shared/hooks/useRecords';
import { useOpenTab } from '../../../shared/navigation/useOpenTab';

export function MachineJobsRow({
  machineId,
}: {
  machineId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatDuration } = useFormatter();
  const openTab = useOpenTab();
  const { data: totals } = useDatabaseQuery(
    ['jobs', 'machineTotals', machineId],
    ({ jobs }) => jobs.getTotals({ machineId }),
  );
  return (
    <ListRow
      icon="history"
      title={t('machines.jobs.title')}
      detail={
        totals?.jobCount
          ? [
              t('machines.jobs.count', { count: totals.jobCount }),
              formatQuantity('area', totals.areaHa),
              formatDuration(totals.durationMs),
            ].join(' · ')
          : totals && t('machines.jobs.none')
      }
      onPress={() => openTab('History', { machineId })}
    />
  );
}
