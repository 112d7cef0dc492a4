import type { Job } from '@furrowline/contracts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { QueryView } from '../../../shared/components/QueryView';
import { useExportTrack } from '../../../shared/export/useExport';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useRecord } from '../../../shared/hooks/useRecords';
import { useJobContinuation } from '../../../shared/jobs/jobContinuation';
import { MapScreen } from '../../../shared/map';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { AnnotationFields } from '../components/AnnotationFields';
import { JobOverview } from '../components/JobOverview';
import { PassErrorChart } from '../components/PassErrorChart';
import { useContinueAction } from '../hooks/useContinueAction';
import { useJobActions } from '../hooks/useJobActions';
import { useJobContent } from '../hooks/useJobContent';

function ExportButton({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const exportTrack = useExportTrack();
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('history.exportTrack')}
      isDisabled={exportTrack.isPending}
      onPress={() => exportTrack.run(job)}
    />
  );
}

function LinkedJobRow({
  jobId,
  title,
}: {
  jobId: string;
  title: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const job = useRecord('jobs', jobId).data;
  return job ? (
    <ListRow
      icon="history"
      title={title}
      detail={formatDateTime(job.startedAt)}
      onPress={() =>
        navigation.dispatch(StackActions.push('JobDetail', { jobId }))
      }
    />
  ) : null;
}

function JobDetailView({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { scene, passErrors, status, reload } = useJobContent(job);
  const { control, hasChanges, saveAnnotation, deleteJob } = useJobActions(job);
  const { continuingJob } = useJobContinuation(job);
  const continueAction = useContinueAction(job);
  const mainAction = hasChanges
    ? {
        label: t('common.save'),
        isLoading: saveAnnotation.isPending,
        onPress: saveAnnotation.run,
      }
    : continueAction;
  return (
    <MapScreen
      scene={scene}
      fitPositions={job.outline}
      pills={
        status === 'loading' && (
          <Chip icon="progress-download" label={t('history.track.loading')} />
        )
      }
      footer={mainAction && <Button {...mainAction} />}
    >
      {(status === 'failed' || status === 'uploading') && (
        <Banner
          tone="info"
          message={t(`history.track.${status}`)}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      <JobOverview job={job} />
      {passErrors.length > 0 && (
        <PassErrorChart passErrors={passErrors} avgErrorCm={job.avgErrorCm} />
      )}
      {job.continuedJobId && (
        <LinkedJobRow
          jobId={job.continuedJobId}
          title={t('history.continuedJob')}
        />
      )}
      {continuingJob && (
        <LinkedJobRow
          jobId={continuingJob.id}
          title={t('history.continuingJob')}
        />
      )}
      <AnnotationFields control={control} />
      {deleteJob && (
        <Button
          variant="destructive"
          icon="delete-outline"
          label={t('history.delete.action')}
          onPress={deleteJob.run}
        />
      )}
    </MapScreen>
  );
}

export function JobDetailScreen({
  navigation,
  route,
}: ScreenProps<'JobDetail'>): ReactElement {
  const jobQuery = useRecord('jobs', route.params.jobId);
  const job = jobQuery.data;

  useLayoutEffect(() => {
    const exportButton = job && <ExportButton job={job} />;
    navigation.setOptions({
      title: job?.fieldName,
      headerRight: () => exportButton,
    });
  }, [navigation, job]);

  return (
    <QueryView query={jobQuery}>
      {record => <JobDetailView key={record.id} job={record} />}
    </QueryView>
  );
}
