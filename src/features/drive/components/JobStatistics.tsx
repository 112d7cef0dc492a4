import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { Formatter } from '../../../shared/utils/formatter';
import type { JobProgress } from '../../../services/job/JobController';
import type { DriveState } from '../../../store/driveStore';
import { useDriveState } from '../hooks/useDriveState';

type FormatStatistic = (
  formatter: Formatter,
  progress: JobProgress,
  state: DriveState,
) => string;

const STATISTICS = {
  pass: (_formatter, _progress, { passNumber, passCount }) =>
    `${passNumber} / ${passCount}`,
  passCount: (_formatter, _progress, { passCount }) => String(passCount),
  distance: ({ formatQuantity }, { distanceWorkedM }) =>
    formatQuantity('distance', distanceWorkedM),
  area: ({ formatQuantity }, { areaHa }) => formatQuantity('area', areaHa),
  fieldArea: ({ formatQuantity }, { fieldAreaHa }) =>
    formatQuantity('area', fieldAreaHa),
  estimate: ({ formatDuration }, { remainingTimeMs }) =>
    formatDuration(remainingTimeMs),
  duration: ({ formatDuration }, { durationMs }) => formatDuration(durationMs),
  averageError: ({ formatQuantity }, { avgErrorCm }) =>
    formatQuantity('offset', avgErrorCm),
} satisfies Record<string, FormatStatistic>;

export type StatisticName = keyof typeof STATISTICS;

function LiveStatistic({ name }: { name: StatisticName }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatStatistic: FormatStatistic = STATISTICS[name];
  const value = useDriveState(state =>
    state.progress ? formatStatistic(formatter, state.progress, state) : '–',
  );
  return (
    <Statistic
      isCentered
      label={t(`drive.statistic.${name}`)}
      value={value}
      testID={`drive-${name}`}
    />
  );
}

/** A row of values of the job, each of which re-renders only when its text changes. */
export function JobStatistics({
  names,
}: {
  names: StatisticName[];
}): ReactElement {
  return (
    <Row gap="none" align="flex-start">
      {names.map(name => (
        <LiveStatistic key={name} name={name} />
      ))}
    </Row>
  );
}
