import type { Job } from '@furrowline/contracts';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { Text } from '../../../shared/components/Text';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { Formatter } from '../../../shared/utils/formatter';
import { JobChips } from './JobChips';

function formatTimeSpan(
  { startedAt, endedAt }: Job,
  { formatDateTime, formatTime }: Formatter,
): string {
  if (!endedAt) {
    return formatDateTime(startedAt);
  }
  const formatEnd = isSameDay(startedAt, endedAt) ? formatTime : formatDateTime;
  return `${formatDateTime(startedAt)} – ${formatEnd(endedAt)}`;
}

export function JobOverview({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDuration, formatQuantity } = formatter;
  return (
    <>
      <Column gap="none">
        <Text variant="bodyStrong">{formatTimeSpan(job, formatter)}</Text>
        <Text variant="caption" color="secondaryText">
          {job.pathName} · {t('history.implementWidth')}{' '}
          {formatQuantity('dimension', job.implementWidthM)}
        </Text>
      </Column>
      <JobChips job={job} />
      <Row align="flex-start">
        <Statistic
          testID="job-area"
          label={t('history.area')}
          value={formatQuantity('area', job.areaHa)}
        />
        <Statistic
          testID="job-distance"
          label={t('history.distance')}
          value={formatQuantity('distance', job.distanceWorkedM)}
        />
      </Row>
      <Row align="flex-start">
        <Statistic
          testID="job-duration"
          label={t('history.duration')}
          value={formatDuration(job.durationMs)}
        />
        <Statistic
          testID="job-error"
          label={t('history.averageError')}
          value={formatQuantity('offset', job.avgErrorCm)}
        />
      </Row>
    </>
  );
}
