import type { Job } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Card } from '../../../shared/components/Card';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { FieldThumbnail } from '../../../shared/fields/FieldThumbnail';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { JobChips } from './JobChips';

export const JobCard = memo(function JobListCard({
  job,
}: {
  job: Job;
}): ReactElement {
  const navigation = useNavigation();
  const { formatDateTime, formatDuration, formatQuantity } = useFormatter();
  return (
    <Card
      testID="job-card"
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    >
      <Row gap="md">
        <FieldThumbnail outline={job.outline} />
        <Column isFlexible gap="none">
          <Text variant="subheading" numberOfLines={1}>
            {job.fieldName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatDateTime(job.startedAt)}
          </Text>
          <Row isWrapping align="baseline">
            <Text variant="numeralSmall">
              {formatQuantity('area', job.areaHa)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatQuantity('distance', job.distanceWorkedM)} ·{' '}
              {formatDuration(job.durationMs)}
            </Text>
          </Row>
        </Column>
      </Row>
      <JobChips job={job} />
    </Card>
  );
});
