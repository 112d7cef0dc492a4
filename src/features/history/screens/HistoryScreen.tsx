import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobFilter } from '../../../services/database/AccountDatabase';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Column } from '../../../shared/components/Stack';
import { useExportJobList } from '../../../shared/export/useExport';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOpenTab } from '../../../shared/navigation/useOpenTab';
import { usePullToRefresh } from '../../../shared/sync/usePullToRefresh';
import { FilterBar } from '../components/FilterBar';
import { JobCard } from '../components/JobCard';
import { TotalsCard } from '../components/TotalsCard';
import { useHistoryFilter } from '../hooks/useHistoryFilter';
import { useJobList, useJobTotals } from '../hooks/useJobList';

function ExportButton({
  jobFilter,
}: {
  jobFilter: JobFilter;
}): ReactElement | null {
  const { t } = useTranslation();
  const exportJobList = useExportJobList();
  if (!useJobTotals(jobFilter)?.jobCount) {
    return null;
  }
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('history.exportList')}
      isDisabled={exportJobList.isPending}
      onPress={() => exportJobList.run(jobFilter)}
    />
  );
}

function createHeaderRight(jobFilter: JobFilter): () => ReactElement {
  return () => <ExportButton jobFilter={jobFilter} />;
}

function NoJobs(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="history"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
    >
      <Button
        icon="steering"
        label={t('history.empty.action')}
        onPress={() => openTab('Drive')}
      />
    </EmptyState>
  );
}

export function HistoryScreen(props: ScreenProps<'History'>): ReactElement {
  const { navigation } = props;
  const { t } = useTranslation();
  const filter = useHistoryFilter(props);
  const { jobFilter } = filter;
  const jobsQuery = useJobList(jobFilter);
  const totals = useJobTotals(jobFilter);
  const refreshProps = usePullToRefresh();
  const hasJobs = !!totals?.jobCount;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: createHeaderRight(jobFilter) });
  }, [navigation, jobFilter]);

  return (
    <Screen>
      <QueryView query={jobsQuery}>
        {jobs =>
          jobs.length === 0 &&
          !filter.isActive &&
          !jobsQuery.isPlaceholderData ? (
            <NoJobs />
          ) : (
            <CardList
              {...refreshProps}
              items={jobs}
              renderCard={job => <JobCard job={job} />}
              onEndReached={() =>
                jobsQuery.hasNextPage &&
                jobsQuery.fetchNextPage({ cancelRefetch: false })
              }
              ListHeaderComponent={
                <Column>
                  <FilterBar filter={filter} />
                  {hasJobs && <TotalsCard totals={totals} />}
                </Column>
              }
              ListEmptyComponent={
                <EmptyState
                  icon="filter-off-outline"
                  title={t('history.noMatch.title')}
                  message={t('history.noMatch.message')}
                >
                  <Button
                    variant="secondary"
                    label={t('history.filter.clear')}
                    onPress={filter.clearFilter}
                  />
                </EmptyState>
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
