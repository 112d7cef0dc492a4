import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoutePlan } from '../../domain/planner';
import { Column, Row } from '../components/Stack';
import { Statistic } from '../components/Statistic';
import { useFormatter } from '../hooks/useFormatter';

export function RouteSummary({ plan }: { plan: RoutePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatDuration } = useFormatter();
  const { summary, spacingM, passHeadingDeg } = plan;
  // Passes run both ways, so 180° reads as 0°.
  const passAngleDeg = Number((passHeadingDeg ?? 0).toFixed(1)) % 180;
  return (
    <Column>
      <Row align="flex-end">
        {summary.referenceLengthM === null ? (
          <Statistic
            label={t('paths.summary.passAngle')}
            value={formatQuantity('angle', passAngleDeg)}
            testID="pass-angle"
          />
        ) : (
          <Statistic
            label={t('paths.summary.lineLength')}
            value={formatQuantity('length', summary.referenceLengthM)}
            testID="line-length"
          />
        )}
        <Statistic
          label={t('paths.summary.passes')}
          value={formatQuantity('scalar', summary.passCount)}
          testID="pass-count"
        />
        <Statistic
          label={t('paths.summary.spacing')}
          value={formatQuantity('dimension', spacingM)}
          testID="pass-spacing"
        />
      </Row>
      <Row align="flex-end">
        <Statistic
          label={t('paths.summary.totalLength')}
          value={formatQuantity('distance', summary.totalLengthM)}
          testID="total-length"
        />
        <Statistic
          label={t('paths.summary.covered')}
          value={formatQuantity('ratio', summary.coverageRatio)}
          testID="coverage-ratio"
        />
        <Statistic
          label={t('paths.summary.time')}
          value={formatDuration(summary.estimatedDurationMs)}
          testID="estimated-time"
        />
      </Row>
    </Column>
  );
}
