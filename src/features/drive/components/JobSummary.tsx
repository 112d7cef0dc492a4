import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActiveJob } from '../../../services/job/JobController';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useJobContinuation } from '../../../shared/jobs/jobContinuation';
import { useDriveState } from '../hooks/useDriveState';
import { useJobLoader } from '../hooks/useJobLoader';
import { JobStatistics } from './JobStatistics';

export function JobSummary({ job }: { job: ActiveJob }): ReactElement {
  const { t } = useTranslation();
  const { continueJob } = useJobLoader();
  const isCompleted = useDriveState(drive => drive.state === 'completed');
  const { canContinue } = useJobContinuation(job);
  return (
    <>
      <Row>
        <Icon
          name={isCompleted ? 'check-circle' : 'stop-circle'}
          size={40}
          color={isCompleted ? 'successText' : 'secondaryText'}
        />
        <Column isFlexible gap="none">
          <Text role="heading" variant="subheading">
            {t(
              isCompleted ? 'drive.summary.completed' : 'drive.summary.stopped',
            )}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {`${job.fieldName} · ${job.pathName}`}
          </Text>
        </Column>
      </Row>
      <JobStatistics names={['area', 'distance']} />
      <JobStatistics names={['duration', 'averageError']} />
      {!isCompleted && canContinue && (
        <Button
          variant="link"
          icon="backup-restore"
          label={t('drive.summary.continue')}
          onPress={() => continueJob(job.id)}
        />
      )}
    </>
  );
}

interface JobSummaryActionsProps {
  jobId: string;
  onClose: () => void;
}

/** "View job" takes the position of Stop, so a repeated tap on Stop changes nothing. */
export function JobSummaryActions({
  jobId,
  onClose,
}: JobSummaryActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        isLarge
        isFlexible
        variant="secondary"
        label={t('drive.summary.next')}
        onPress={onClose}
      />
      <Button
        isLarge
        isFlexible
        label={t('drive.summary.view')}
        onPress={() => navigation.navigate('JobDetail', { jobId })}
      />
    </Row>
  );
}
