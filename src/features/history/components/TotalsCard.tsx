import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobTotals } from '../../../services/database/AccountDatabase';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { createStyles } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

export function TotalsCard({ totals }: { totals: JobTotals }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatQuantity } = useFormatter();
  return (
    <Card isHighlighted testID="job-totals">
      <Row isWrapping>
        <Row align="flex-start" style={styles.pair}>
          <Statistic
            testID="total-job-count"
            label={t('history.jobCount')}
            value={formatQuantity('scalar', totals.jobCount)}
          />
          <Statistic
            testID="total-area"
            label={t('history.area')}
            value={formatQuantity('area', totals.areaHa)}
          />
        </Row>
        <Row align="flex-start" style={styles.pair}>
          <Statistic
            label={t('history.distance')}
            value={formatQuantity('distance', totals.distanceWorkedM)}
          />
          <Statistic
            label={t('history.duration')}
            value={formatDuration(totals.durationMs)}
          />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ scale }) => ({
  pair: { flexGrow: 1, flexBasis: 240 * scale },
}));
