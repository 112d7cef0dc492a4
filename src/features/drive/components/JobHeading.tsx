import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useDriveState } from '../hooks/useDriveState';

/** The job's field, its worked share and the time left. `children` trail them. */
export function JobHeading({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatQuantity } = useFormatter();
  const title = useDriveState(
    ({ job }) => job && `${job.fieldName} · ${job.machineName}`,
  );
  const timeLeft = useDriveState(({ progress }) =>
    formatDuration(progress?.remainingTimeMs ?? 0),
  );
  const workedPercent = useDriveState(({ progress }) =>
    progress?.fieldAreaHa
      ? Math.round((100 * progress.coveredAreaHa) / progress.fieldAreaHa)
      : 0,
  );
  const workedRatio = Math.min(1, workedPercent / 100);
  return (
    <Row gap="md">
      <Column isFlexible gap="none">
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Column gap="xs">
          <Text variant="caption" color="secondaryText" testID="drive-progress">
            {t('drive.progress', {
              share: formatQuantity('ratio', workedRatio),
              timeLeft,
            })}
          </Text>
          <ProgressBar ratio={workedRatio} label={t('drive.statistic.area')} />
        </Column>
      </Column>
      {children}
    </Row>
  );
}
